"""Issues a month's statements with a fixed number of SQL statements, however many dealers exist.

A statement's figures come from the ledger, not from the previous statement, and issuing closes the
dealer's ledger up to the month's end. So months may be issued in any order and still join up.
"""

from sqlalchemy import ColumnElement, func, or_
from sqlalchemy import select as select_columns
from sqlmodel import col, select

from dealerlane.access_control.principals import Context
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.clock import get_business_date, get_month_range
from dealerlane.core.database import AnySelect, fetch_rows, save_records
from dealerlane.core.errors import InvalidInputError
from dealerlane.finance.models import Statement, StatementEvent, StatementEventKind
from dealerlane.finance.statement_messages import announce_statements
from dealerlane.finance.statement_schemas import IssueOutput
from dealerlane.ledger.models import LedgerEntry
from dealerlane.ledger.service import close_ledger_before
from dealerlane.master_data.dealer import Dealer


def check_month_finished(month: str) -> None:
    _, next_first_day = get_month_range(month)
    if next_first_day > get_business_date():
        raise InvalidInputError("monthNotFinished", f"month={month} has not ended", field="month")


def build_unissued_filter(context: Context, month: str) -> ColumnElement[bool]:
    has_statement = select(Statement.id).where(
        Statement.dealer_id == Dealer.id, Statement.month == month
    )
    return get_scope_filter(context.user, Dealer) & ~has_statement.exists()


def select_new_statements(context: Context, month: str) -> AnySelect:
    """Select the figures of each unissued dealer that had a balance or an entry in `month`."""
    first_day, next_first_day = get_month_range(month)
    amount = col(LedgerEntry.amount)
    is_in_month = col(LedgerEntry.entry_date) < next_first_day

    # Counting back from today's balance reads recent entries only, not the whole ledger.
    opening = Dealer.ledger_balance - func.coalesce(func.sum(amount), 0)
    debits = func.coalesce(func.sum(amount).filter(is_in_month, amount > 0), 0)
    credits = func.coalesce(func.sum(-amount).filter(is_in_month, amount < 0), 0)
    line_count = func.count().filter(is_in_month)
    return (
        select_columns(
            col(Dealer.id).label("dealer_id"),
            opening.label("opening"),
            debits.label("debits"),
            credits.label("credits"),
            (opening + debits - credits).label("closing"),
            line_count.label("line_count"),
        )
        .outerjoin_from(
            Dealer,
            LedgerEntry,
            (col(LedgerEntry.dealer_id) == Dealer.id) & (col(LedgerEntry.entry_date) >= first_day),
        )
        .where(build_unissued_filter(context, month))
        .group_by(col(Dealer.id))
        .having(or_(opening != 0, line_count > 0))
    )


async def count_statements(context: Context, month: str) -> int:
    filters = (col(Statement.month) == month, get_scope_filter(context.user, Statement))
    return (await context.session.exec(select(func.count()).where(*filters))).one()


async def preview_issue(context: Context, month: str) -> IssueOutput:
    check_month_finished(month)
    new_statements = select_new_statements(context, month).subquery()
    new_count = (await context.session.exec(select(func.count()).select_from(new_statements))).one()
    existing_count = await count_statements(context, month)
    return IssueOutput(month=month, new_count=new_count, existing_count=existing_count)


async def lock_unissued_dealers(context: Context, month: str) -> list[Dealer]:
    """Lock in id order, so that two requests that lock several dealers cannot deadlock."""
    statement = (
        select(Dealer)
        .where(build_unissued_filter(context, month))
        .order_by(col(Dealer.id))
        .with_for_update(of=Dealer, key_share=True)
        .execution_options(populate_existing=True)
    )
    return list(await context.session.exec(statement))


async def issue_statements(context: Context, month: str) -> IssueOutput:
    check_month_finished(month)
    dealers = {dealer.id: dealer for dealer in await lock_unissued_dealers(context, month)}
    existing_count = await count_statements(context, month)
    statements = [
        Statement(**figures, month=month, issued_by_id=context.user.id)
        for figures in await fetch_rows(context.session, select_new_statements(context, month))
        # A dealer that was created since the locks were taken waits for the next request.
        if figures["dealer_id"] in dealers
    ]
    _, next_first_day = get_month_range(month)
    for statement in statements:
        close_ledger_before(dealers[statement.dealer_id], next_first_day)
    await save_records(context.session, *statements)
    context.session.add_all(
        StatementEvent(
            statement_id=item.id, kind=StatementEventKind.ISSUED, user_id=context.user.id
        )
        for item in statements
    )
    await announce_statements(context, statements)
    return IssueOutput(month=month, new_count=len(statements), existing_count=existing_count)
