"""Reads statements, and moves one between issued, disputed and confirmed."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal, load_active_staff
from dealerlane.access_control.records import load_row, lock_dealer_record
from dealerlane.core.database import fetch_rows, save_records
from dealerlane.core.errors import WrongStateError
from dealerlane.core.paging import Page, fetch_page
from dealerlane.core.tables import get_columns
from dealerlane.finance.filters import build_list_filters
from dealerlane.finance.models import Statement, StatementEvent, StatementEventKind, StatementState
from dealerlane.finance.statement_messages import send_statement_message
from dealerlane.finance.statement_schemas import (
    StatementAction,
    StatementOutput,
    StatementQuery,
    StatementRowOutput,
)
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import User
from dealerlane.notifications.models import MessageKind
from dealerlane.notifications.service import find_dealer_recipients

STATEMENT_ROWS = select(*get_columns(Statement), col(Dealer.name).label("dealer_name")).join_from(
    Statement, Dealer
)
HISTORY = (
    select(*get_columns(StatementEvent), col(User.name).label("user_name"))
    .join_from(StatementEvent, User)
    .where(col(StatementEvent.statement_id) == bindparam("statement_id"))
    .order_by(col(StatementEvent.id))
)
# event -> (the state that it needs, the state that it gives)
TRANSITIONS = {
    StatementEventKind.CONFIRMED: (StatementState.ISSUED, StatementState.CONFIRMED),
    StatementEventKind.DISPUTED: (StatementState.ISSUED, StatementState.DISPUTED),
    StatementEventKind.REPLIED: (StatementState.DISPUTED, StatementState.ISSUED),
}


async def list_statements(context: Context, query: StatementQuery) -> Page[StatementRowOutput]:
    filters = await build_list_filters(context, Statement, query)
    if query.month:
        filters.append(col(Statement.month) == query.month)
    if query.state:
        filters.append(col(Statement.state) == query.state)
    sort_keys = (col(Statement.month), col(Statement.id))
    page = await fetch_page(
        context.session, STATEMENT_ROWS.where(*filters), query, sort_keys, is_descending=True
    )
    return Page[StatementRowOutput].model_validate(page)


def list_allowed_actions(user: Principal, state: StatementState) -> list[StatementAction]:
    if state is StatementState.ISSUED and user.has_permission(Permission.STATEMENT_CONFIRM):
        return ["confirm", "dispute"]
    if state is StatementState.DISPUTED and user.has_permission(Permission.STATEMENT_ISSUE):
        return ["reply"]
    return []


async def get_statement(context: Context, statement_id: UUID) -> StatementOutput:
    row = await load_row(context, STATEMENT_ROWS, Statement, statement_id)
    row["history"] = await fetch_rows(context.session, HISTORY, {"statement_id": statement_id})
    row["allowed_actions"] = list_allowed_actions(context.user, row["state"])
    return StatementOutput.model_validate(row)


async def advance_statement(
    context: Context, statement_id: UUID, kind: StatementEventKind, comment: str = ""
) -> tuple[Dealer, Statement]:
    dealer, statement = await lock_dealer_record(context, Statement, statement_id)
    expected_state, next_state = TRANSITIONS[kind]
    if statement.state is not expected_state:
        raise WrongStateError(
            f"statement_id={statement_id} has state={statement.state}; expected {expected_state}"
        )
    statement.state = next_state
    event = StatementEvent(
        statement_id=statement_id, kind=kind, user_id=context.user.id, comment=comment
    )
    await save_records(context.session, event)
    return dealer, statement


async def confirm_statement(context: Context, statement_id: UUID) -> None:
    await advance_statement(context, statement_id, StatementEventKind.CONFIRMED)


async def dispute_statement(context: Context, statement_id: UUID, reason: str) -> None:
    dealer, statement = await advance_statement(
        context, statement_id, StatementEventKind.DISPUTED, reason
    )
    is_concerned = col(User.id).in_([dealer.owner_id, statement.issued_by_id])
    user_ids = [user.id for user in await load_active_staff(context.session, is_concerned)]
    await send_statement_message(
        context, user_ids, MessageKind.STATEMENT_DISPUTED, statement, dealer.name
    )


async def reply_to_dispute(context: Context, statement_id: UUID, comment: str) -> None:
    dealer, statement = await advance_statement(
        context, statement_id, StatementEventKind.REPLIED, comment
    )
    user_ids = await find_dealer_recipients(context.session, dealer.id, Permission.FINANCE_READ)
    await send_statement_message(context, user_ids, MessageKind.STATEMENT_REPLIED, statement)
