from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record, load_row
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.database import fetch_rows
from dealerlane.core.money import ZERO
from dealerlane.core.paging import Page, fetch_page
from dealerlane.core.search import build_search_filter
from dealerlane.core.tables import get_columns
from dealerlane.dealers.terms.models import TermChange
from dealerlane.dealers.terms.schemas import (
    LimitPreviewOutput,
    TermChangeOutput,
    TermChangeQuery,
    TermChangeRecordOutput,
)
from dealerlane.ledger.credit import load_credit
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import select_user_name
from dealerlane.processes.models import Process

TERM_CHANGES = select(
    *get_columns(TermChange),
    col(Process.state),
    col(Process.decided_at),
    select_user_name(col(Process.initiator_id), "initiator_name"),
    select_user_name(col(Process.current_reviewer_id), "current_reviewer_name"),
).join_from(TermChange, Process)


def preview_limit(dealer: Dealer, credit_limit: Decimal) -> LimitPreviewOutput:
    available = credit_limit - dealer.outstanding
    return LimitPreviewOutput(available_after=available, excess=max(ZERO, -available))


async def get_term_change(context: Context, change_id: UUID) -> TermChangeOutput:
    row = await load_row(context, TERM_CHANGES, TermChange, change_id)
    return TermChangeOutput.model_validate(row)


async def list_term_changes(context: Context, query: TermChangeQuery) -> Page[TermChangeOutput]:
    await load_record(context, Dealer, query.dealer_id)
    statement = TERM_CHANGES.where(
        get_scope_filter(context.user, TermChange), col(TermChange.dealer_id) == query.dealer_id
    )
    if query.search:
        statement = statement.where(build_search_filter(query.search, [col(TermChange.reason)]))
    sort_keys = [col(TermChange.id)]
    page = await fetch_page(context.session, statement, query, sort_keys, is_descending=True)
    return Page[TermChangeOutput].model_validate(page)


async def load_term_change_record(context: Context, process: Process) -> TermChangeRecordOutput:
    statement = TERM_CHANGES.where(col(TermChange.process_id) == process.id)
    (change,) = await fetch_rows(context.session, statement)
    dealer = await context.session.get_one(Dealer, change["dealer_id"])
    return TermChangeRecordOutput(
        **change,
        **dict(preview_limit(dealer, change["credit_limit"])),
        credit=await load_credit(context.session, dealer),
    )
