"""The figures above the finance lists and forms."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Label, SQLColumnExpression, func, select
from sqlmodel import SQLModel, col

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.clock import add_months, get_business_date
from dealerlane.core.database import AnySelect, Row, fetch_rows
from dealerlane.finance.filters import build_month_filter
from dealerlane.finance.models import Document, Invoice, Receipt, Statement, StatementState
from dealerlane.finance.schemas import AccountOutput, FinanceFilter, TotalsOutput
from dealerlane.ledger.credit import load_credit, select_overdue
from dealerlane.ledger.models import OpenDebt
from dealerlane.master_data.dealer import Dealer


def sum_column(column: SQLColumnExpression[Any], name: str) -> Label[Any]:
    return func.coalesce(func.sum(column), 0).label(name)


def build_live_filter(model: type[Document], month: str) -> ColumnElement[bool]:
    return build_month_filter(col(model.document_date), month) & col(model.voided_at).is_(None)


async def get_totals(context: Context, query: FinanceFilter) -> TotalsOutput:
    if query.dealer_id:
        await load_record(context, Dealer, query.dealer_id)
    today = get_business_date()
    month = query.month or f"{today:%Y-%m}"
    statement_month = query.month or f"{add_months(today, -1):%Y-%m}"

    invoices = select(
        func.count().label("invoice_count"),
        sum_column(col(Invoice.amount), "invoiced"),
        sum_column(col(Invoice.tax_amount), "tax_amount"),
    ).where(build_live_filter(Invoice, month))
    receipts = select(
        func.count().label("receipt_count"), sum_column(col(Receipt.amount), "received")
    ).where(build_live_filter(Receipt, month))
    statements = select(
        sum_column(col(Statement.closing), "statement_closing"),
        *(
            func.count().filter(col(Statement.state) == state).label(f"{state}_count")
            for state in StatementState
        ),
    ).where(col(Statement.month) == statement_month)
    balances = select(sum_column(col(Dealer.ledger_balance), "ledger_balance"))
    aggregates: list[tuple[AnySelect, type[SQLModel], SQLColumnExpression[UUID]]] = [
        (invoices, Invoice, col(Invoice.dealer_id)),
        (receipts, Receipt, col(Receipt.dealer_id)),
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
