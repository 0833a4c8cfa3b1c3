"""What invoices and receipts have in common: listing, reading, totalling and voiding."""

from collections.abc import Sequence
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import SQLColumnExpression, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_row, lock_dealer_record
from dealerlane.core.clock import get_current_time
from dealerlane.core.database import AnySelect, Row, Session
from dealerlane.core.errors import WrongStateError
from dealerlane.core.history_paging import fetch_history_page
from dealerlane.core.tables import get_columns
from dealerlane.core.totals import add_to_totals
from dealerlane.finance.filters import build_list_filters, build_month_filter
from dealerlane.finance.models import Document, Invoice, MonthlyBilling
from dealerlane.finance.schemas import FinanceQuery
from dealerlane.ledger.models import LedgerEntry
from dealerlane.ledger.service import reverse_ledger_entry
from dealerlane.master_data.dealer import select_dealer_name
from dealerlane.master_data.organisation import User

Creator = aliased(User)
Voider = aliased(User)


def select_documents(model: type[Document]) -> AnySelect:
    return select(*get_columns(model), select_dealer_name(col(model.dealer_id))).select_from(model)


async def fetch_document_page(
    context: Context,
    statement: AnySelect,
    model: type[Document],
    query: FinanceQuery,
    sort_keys: Sequence[SQLColumnExpression[Any]] = (),
) -> Row:
    """`sort_keys` are the document's date and id, if `statement` has them in another table."""
    sort_keys = sort_keys or (col(model.document_date), col(model.id))
    filters = await build_list_filters(context, model, query, [col(model.document_number)])
    if query.month:
        filters.append(build_month_filter(sort_keys[0], query.month))
    return await fetch_history_page(
        context.session, statement.where(*filters), query, sort_keys, has_period=bool(query.month)
    )


async def load_document_row(
    context: Context, statement: AnySelect, model: type[Document], document_id: UUID
) -> Row:
    statement = (
        statement.add_columns(
            col(Creator.name).label("created_by_name"), col(Voider.name).label("voided_by_name")
        )
        .join(Creator, col(Creator.id) == model.created_by_id)
        .outerjoin(Voider, col(Voider.id) == model.voided_by_id)
    )
    row = await load_row(context, statement, model, document_id)
    can_void = row["voided_at"] is None and context.user.has_permission(Permission.FINANCE_RECORD)
    return row | {"allowed_actions": ["void"] if can_void else []}


async def add_to_billing(session: Session, document: Document, sign: Literal[1, -1] = 1) -> None:
    amount = sign * document.amount
    if isinstance(document, Invoice):
        sums = {"invoice_count": sign, "invoiced": amount, "tax_amount": sign * document.tax_amount}
    else:
        sums = {"receipt_count": sign, "received": amount}
    key = {"month": f"{document.document_date:%Y-%m}", "dealer_id": document.dealer_id}
    await add_to_totals(session, MonthlyBilling, [key | sums])


async def void_document(
    context: Context, model: type[Document], document_id: UUID, reason: str
) -> None:
    dealer, document = await lock_dealer_record(context, model, document_id)
    if document.voided_at:
        raise WrongStateError(f"{model.__name__} id={document_id} is already voided")
    entry = await context.session.get_one(LedgerEntry, document.ledger_entry_id)
    await reverse_ledger_entry(context, dealer, entry, reason)
    await add_to_billing(context.session, document, sign=-1)
    document.voided_at = get_current_time()
    document.voided_by_id = context.user.id
    document.void_reason = reason
