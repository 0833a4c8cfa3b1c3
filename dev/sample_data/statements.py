"""Monthly statements. All are confirmed, apart from a few of the last month."""

from sqlmodel import select

from dealerlane.core.clock import add_months
from dealerlane.finance.entries import post_adjustment
from dealerlane.finance.models import Statement
from dealerlane.finance.schemas import AdjustmentInput
from dealerlane.finance.statement_issue import issue_statements
from dealerlane.finance.statements import confirm_statement, dispute_statement, reply_to_dispute
from dev.sample_data.sample import Sample, SampleDealer

FINANCE_ACCOUNT = "xu.lan"
ANSWER_DAY_OF_MONTH = 4
UNANSWERED_TOWNS = ("Shanghai", "Hefei")
DISPUTING_TOWN = "Wuxi"


async def settle_dispute(sample: Sample, dealer: SampleDealer, statement: Statement) -> None:
    reason = "We paid ¥1,280 freight on delivery, which the contract puts on your side."
    await dispute_statement(await sample.act_as(dealer.account), statement.id, reason)
    body = AdjustmentInput(dealer_id=dealer.id, amount="-1280", reason="Freight paid by the dealer")
    await post_adjustment(await sample.act_as(FINANCE_ACCOUNT), body)
    comment = "You are right. We have credited ¥1,280, which will be on your next statement."
    await reply_to_dispute(await sample.act_as(FINANCE_ACCOUNT), statement.id, comment)


async def answer_statements(sample: Sample, month: str) -> None:
    is_last_month = month == f"{add_months(sample.today, -1):%Y-%m}"
    is_month_before_last = month == f"{add_months(sample.today, -2):%Y-%m}"
    towns = {dealer.id: town for town, dealer in sample.dealers.items()}
    query = select(Statement).where(Statement.month == month).order_by(Statement.dealer_id)
    for statement in (await sample.session.exec(query)).all():
        town = towns.get(statement.dealer_id)
        if town is None or (is_last_month and town in UNANSWERED_TOWNS):
            continue
        dealer = sample.dealers[town]
        if is_last_month and town == DISPUTING_TOWN:
            reason = "Our transfer of ¥20,000 on the 28th is missing."
            await dispute_statement(await sample.act_as(dealer.account), statement.id, reason)
            continue
        if is_month_before_last and town == "Shanghai":
            await settle_dispute(sample, dealer, statement)
        await confirm_statement(await sample.act_as(dealer.account), statement.id)


async def simulate_day(sample: Sample) -> None:
    month = f"{add_months(sample.day, -1):%Y-%m}"
    if sample.day.day == 1:
        await issue_statements(await sample.act_as(FINANCE_ACCOUNT), month)
    is_today_before_answer_day = sample.days_ago == 0 and sample.day.day < ANSWER_DAY_OF_MONTH
    if sample.day.day == ANSWER_DAY_OF_MONTH or is_today_before_answer_day:
        await answer_statements(sample, month)
