from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_row
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.applications.models import ApplicationState, UserApplication
from dealerlane.applications.schemas import (
    ApplicationAction,
    ApplicationOutput,
    ApplicationQuery,
    ApplicationRowOutput,
)
from dealerlane.core.database import fetch_rows
from dealerlane.core.paging import Page, fetch_page
from dealerlane.core.search import build_search_filter, remove_hyphens
from dealerlane.core.tables import get_columns
from dealerlane.master_data.organisation import User, UserStatus
from dealerlane.organisation.authority import can_manage_user
from dealerlane.processes.models import HistoryAction, Process, ProcessHistory

Handler = aliased(User)


def build_account_taken_filter(mobile: SQLColumnExpression[str] | str) -> ColumnElement[bool]:
    return select(col(User.id)).where(remove_hyphens(col(User.account)) == mobile).exists()


REJECTION_REASON = select(col(ProcessHistory.comment)).where(
    col(ProcessHistory.process_id) == Process.id, col(ProcessHistory.action) == HistoryAction.REJECT
)
APPLICATIONS = (
    select(
        *get_columns(UserApplication),
        col(Process.id).label("process_id"),
        col(Process.decided_at),
        col(Handler.name).label("handled_by_name"),
    )
    .join_from(UserApplication, Process, col(Process.ref_id) == UserApplication.id)
    .outerjoin(Handler, col(Handler.id) == UserApplication.handled_by)
)
APPLICATION_DETAILS = APPLICATIONS.add_columns(
    REJECTION_REASON.label("reason"),
    build_account_taken_filter(col(UserApplication.mobile)).label("is_account_taken"),
)


async def list_applications(
    context: Context, query: ApplicationQuery
) -> Page[ApplicationRowOutput]:
    statement = APPLICATIONS.where(get_scope_filter(context.user, UserApplication))
    if query.state:
        statement = statement.where(col(UserApplication.state) == query.state)
    if query.search:
        names = [col(UserApplication.name), col(UserApplication.company)]
        codes = [col(UserApplication.mobile)]
        statement = statement.where(build_search_filter(query.search, names, codes))
    page = await fetch_page(
        context.session, statement, query, [col(UserApplication.id)], is_descending=True
    )
    return Page[ApplicationRowOutput].model_validate(page)


async def can_reissue_password(context: Context, application: UserApplication, user: User) -> bool:
    """The approver may, until the password changes or the user is given more than they hold."""
    return (
        application.handled_by == context.user.id
        and user.status is UserStatus.ACTIVE
        and user.password_expires_at == application.issued_password_expires_at
        and await can_manage_user(context, user.id)
    )


async def list_allowed_actions(
    context: Context, application: UserApplication
) -> list[ApplicationAction]:
    if application.state is ApplicationState.PENDING:
        return ["edit", "approve", "reject"]
    user = await context.session.get(User, application.user_id) if application.user_id else None
    if user and await can_reissue_password(context, application, user):
        return ["reissuePassword"]
    return []


async def get_application(context: Context, application_id: UUID) -> ApplicationOutput:
    row = await load_row(context, APPLICATION_DETAILS, UserApplication, application_id)
    allowed_actions = await list_allowed_actions(context, UserApplication(**row))
    return ApplicationOutput(**row, allowed_actions=allowed_actions)


async def load_process_record(context: Context, process: Process) -> ApplicationRowOutput:
    statement = APPLICATIONS.where(col(UserApplication.id) == process.ref_id)
    (row,) = await fetch_rows(context.session, statement)
    return ApplicationRowOutput.model_validate(row)
