"""Lists ledger entries, and posts the adjustments among them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased
from sqlmodel import col

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record, load_row, lock_record
from dealerlane.core.history_paging import fetch_history_page
from dealerlane.core.paging import Page, PageQuery, fetch_page
from dealerlane.core.tables import get_columns
from dealerlane.finance.filters import build_list_filters, build_month_filter
from dealerlane.finance.models import Receipt, Statement
from dealerlane.finance.schemas import AdjustmentInput, FinanceQuery, LedgerEntryOutput
from dealerlane.ledger.models import EntryKind, LedgerEntry
from dealerlane.ledger.service import post_ledger_entry
from dealerlane.master_data.dealer import Dealer, select_dealer_name

ReversedEntry = aliased(LedgerEntry)
ENTRY_ROWS = select(
    *get_columns(LedgerEntry),
    select_dealer_name(col(LedgerEntry.dealer_id)),
    select(col(Receipt.method))
    .where(col(Receipt.ledger_entry_id) == LedgerEntry.id)
    .label("method"),
    select(col(ReversedEntry.kind))
    .where(col(ReversedEntry.id) == LedgerEntry.reversed_entry_id)
    .label("reversed_kind"),
)


async def post_adjustment(context: Context, body: AdjustmentInput) -> LedgerEntry:
    dealer = await lock_record(context, Dealer, body.dealer_id, field="dealerId")
    return await post_ledger_entry(
        context, dealer, EntryKind.ADJUSTMENT, body.amount, body.entry_date, note=body.reason
    )


async def get_entry(context: Context, entry_id: UUID) -> LedgerEntryOutput:
    row = await load_row(context, ENTRY_ROWS, LedgerEntry, entry_id)
    return LedgerEntryOutput.model_validate(row)


async def list_entries(
    context: Context, query: FinanceQuery, *, is_newest_first: bool = True
) -> Page[LedgerEntryOutput]:
    numbers = [col(LedgerEntry.reference_number)]
    filters = await build_list_filters(context, LedgerEntry, query, numbers)
    if query.month:
        filters.append(build_month_filter(col(LedgerEntry.entry_date), query.month))
    statement = ENTRY_ROWS.where(*filters)
    sort_keys = (col(LedgerEntry.entry_date), col(LedgerEntry.id))
    if is_newest_first:
        page = await fetch_history_page(
            context.session, statement, query, sort_keys, has_period=bool(query.month)
        )
    else:
        page = await fetch_page(context.session, statement, query, sort_keys)
    return Page[LedgerEntryOutput].model_validate(page)


async def list_statement_lines(
    context: Context, statement_id: UUID, query: PageQuery
) -> Page[LedgerEntryOutput]:
    statement = await load_record(context, Statement, statement_id)
    line_query = FinanceQuery(**dict(query), dealer_id=statement.dealer_id, month=statement.month)
    return await list_entries(context, line_query, is_newest_first=False)
