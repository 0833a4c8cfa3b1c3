from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlmodel import col

from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.records import load_row
from dealerlane.access_control.scope import build_dealer_filter, get_scope_filter
from dealerlane.core.database import Session, fetch_rows
from dealerlane.core.history_paging import fetch_history_page
from dealerlane.core.search import build_reference_filter, build_search_filter
from dealerlane.core.search_text import build_indexed_text_filter
from dealerlane.core.tables import get_columns
from dealerlane.master_data.dealer import Dealer, select_dealer_name
from dealerlane.master_data.organisation import User, select_user_name
from dealerlane.processes.handlers import ProcessHandlers
from dealerlane.processes.models import Process, ProcessHistory, ProcessState, ProcessType
from dealerlane.processes.schemas import (
    ProcessAction,
    ProcessOutput,
    ProcessPage,
    ProcessQuery,
    ProcessTab,
)
from dealerlane.processes.visibility import (
    build_awaiting_filter,
    build_related_filter,
    build_reviewed_filter,
    can_decide_process,
)

PROCESSES = select(
    *get_columns(Process),
    select_dealer_name(col(Process.dealer_id)),
    select_user_name(col(Process.initiator_id), "initiator_name"),
    select_user_name(col(Process.current_reviewer_id), "current_reviewer_name"),
).select_from(Process)
HISTORY = (
    select(*get_columns(ProcessHistory), col(User.name).label("user_name"))
    .outerjoin_from(ProcessHistory, User)
    .order_by(col(ProcessHistory.id))
)


def build_tab_filter(user: Principal, tab: ProcessTab) -> ColumnElement[bool]:
    match tab:
        case ProcessTab.PENDING:
            return build_awaiting_filter(user)
        case ProcessTab.REVIEWED:
            return build_reviewed_filter(user)
        case ProcessTab.INITIATED:
            return col(Process.initiator_id) == user.id
        case ProcessTab.RELATED:
            return build_related_filter(user)


async def build_process_search_filter(session: Session, term: str) -> ColumnElement[bool]:
    """Match the subject, or the name of the initiator or the dealer, who may be out of scope."""
    is_dealer = build_search_filter(term, [col(Dealer.name)])
    is_initiator = build_search_filter(term, [col(User.name)])
    return or_(
        build_indexed_text_filter(term, col(Process.search_text)),
        await build_reference_filter(session, col(Process.dealer_id), Dealer, is_dealer),
        await build_reference_filter(session, col(Process.initiator_id), User, is_initiator),
    )


async def count_awaiting_by_type(context: Context) -> dict[ProcessType, int]:
    statement = (
        select(col(Process.type), func.count().label("count"))
        .where(build_awaiting_filter(context.user))
        .group_by(col(Process.type))
    )
    return {row["type"]: row["count"] for row in await fetch_rows(context.session, statement)}


async def list_processes(context: Context, query: ProcessQuery) -> ProcessPage:
    statement = PROCESSES.where(build_tab_filter(context.user, query.tab))
    # The filters of these two tabs are parts of the scope, which would only repeat them.
    if query.tab not in (ProcessTab.RELATED, ProcessTab.REVIEWED):
        statement = statement.where(get_scope_filter(context.user, Process))
    if query.type:
        statement = statement.where(col(Process.type) == query.type)
    if query.state:
        statement = statement.where(col(Process.state) == query.state)
    if query.search:
        statement = statement.where(
            await build_process_search_filter(context.session, query.search)
        )
    page = await fetch_history_page(context.session, statement, query, [col(Process.id)])
    if query.tab is ProcessTab.PENDING and not query.cursor:
        page["pending_counts"] = await count_awaiting_by_type(context)
    return ProcessPage.model_validate(page)


def list_allowed_actions(user: Principal, process: Process) -> list[ProcessAction]:
    is_initiator = process.initiator_id == user.id
    if process.state is not ProcessState.PENDING:
        return ["reopen"] if is_initiator and process.state is not ProcessState.APPROVED else []
    if not can_decide_process(user, process):
        return ["withdraw"] if is_initiator else []
    if process.type is ProcessType.USER_APP:
        return ["approve", "reject"]
    return ["approve", "reject", "transfer"]


async def get_process(
    context: Context, handlers: ProcessHandlers, process_id: UUID
) -> ProcessOutput:
    next_pending_id = (
        select(col(Process.id))
        .where(build_awaiting_filter(context.user), col(Process.id) != process_id)
        .order_by(col(Process.created_at))
        .limit(1)
        .correlate(None)
    )
    is_dealer_in_scope = build_dealer_filter(context.user, col(Process.dealer_id))
    statement = PROCESSES.add_columns(
        next_pending_id.label("next_pending_id"),
        (col(Process.dealer_id).is_(None) | is_dealer_in_scope).label("is_record_in_scope"),
    )
    row = await load_row(context, statement, Process, process_id)
    process = Process(**row)
    history = HISTORY.where(col(ProcessHistory.process_id) == process_id)
    return ProcessOutput.model_validate(
        {
            **row,
            "record": await handlers[process.type].load_record(context, process),
            "history": await fetch_rows(context.session, history),
            "allowed_actions": list_allowed_actions(context.user, process),
        }
    )
