"""The figures above the finance lists and forms."""

from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, select
from sqlmodel import SQLModel, col

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.clock import add_months, get_business_date
from dealerlane.core.database import AnySelect, Row, fetch_rows
from dealerlane.core.tables import get_columns
from dealerlane.core.totals import sum_column
from dealerlane.finance.models import MonthlyBilling, Statement, StatementState
from dealerlane.finance.schemas import AccountOutput, FinanceFilter, TotalsOutput
from dealerlane.ledger.credit import load_credit, select_overdue
from dealerlane.ledger.models import OpenDebt
from dealerlane.master_data.dealer import Dealer

BILLING_SUMS = [
    sum_column(column, column.name)
    for column in get_columns(MonthlyBilling)
    if not column.primary_key
]


async def get_totals(context: Context, query: FinanceFilter) -> TotalsOutput:
    if query.dealer_id:
        await load_record(context, Dealer, query.dealer_id)
    today = get_business_date()
    month = query.month or f"{today:%Y-%m}"
    statement_month = query.month or f"{add_months(today, -1):%Y-%m}"

    billing = select(*BILLING_SUMS).where(col(MonthlyBilling.month) == month)
    statements = select(
        sum_column(col(Statement.closing), "statement_closing"),
        *(
            func.count().filter(col(Statement.state) == state).label(f"{state}_count")
            for state in StatementState
        ),
    ).where(col(Statement.month) == statement_month)
    balances = select(sum_column(col(Dealer.ledger_balance), "ledger_balance"))
    aggregates: list[tuple[AnySelect, type[SQLModel], SQLColumnExpression[UUID]]] = [
        (billing, MonthlyBilling, col(MonthlyBilling.dealer_id)),
        (statements, Statement, col(Statement.dealer_id)),
        (balances, Dealer, col(Dealer.id)),
        (select_overdue(today), OpenDebt, col(OpenDebt.dealer_id)),
    ]

    totals: Row = {"month": month, "statement_month": statement_month}
    for aggregate, model, dealer_id_column in aggregates:
        filters = [get_scope_filter(context.user, model)]
        if query.dealer_id:
            filters.append(dealer_id_column == query.dealer_id)
        (row,) = await fetch_rows(context.session, aggregate.where(*filters))
        totals |= row
    return TotalsOutput.model_validate(totals)


async def get_account(context: Context, dealer_id: UUID) -> AccountOutput:
    dealer = await load_record(context, Dealer, dealer_id)
    return AccountOutput(
        id=dealer.id,
        name=dealer.name,
        ledger_balance=dealer.ledger_balance,
        overdue=(await load_credit(context.session, dealer)).overdue,
        first_open_date=dealer.ledger_open_from,
    )
