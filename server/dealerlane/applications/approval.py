"""Turns an application into a user."""

from uuid import UUID

from sqlmodel import col, select

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal, load_principals
from dealerlane.access_control.records import lock_record, lock_unscoped_record
from dealerlane.applications.models import ApplicationState, UserApplication
from dealerlane.applications.queries import build_account_taken_filter, can_reissue_password
from dealerlane.applications.schemas import ApplicationApprovalInput
from dealerlane.applications.service import lock_pending_application
from dealerlane.core.database import Session
from dealerlane.core.errors import ConflictError, ForbiddenError, WrongStateError
from dealerlane.master_data.organisation import Side, User
from dealerlane.notifications.models import MessageKind, RecordType
from dealerlane.notifications.schemas import MessageParams
from dealerlane.notifications.service import send_message
from dealerlane.organisation.changes import begin_change
from dealerlane.organisation.user_links import check_dealer
from dealerlane.organisation.users import reissue_password, save_new_user
from dealerlane.processes.models import Process, ProcessState
from dealerlane.processes.service import record_outcome


def build_user(application: UserApplication, approver: Principal, dealer_id: UUID | None) -> User:
    user = User(
        account=application.mobile,
        name=application.name,
        mobile=application.mobile,
        side=application.side,
        dealer_id=dealer_id,
        approved_by_id=approver.id,
    )
    if user.side is Side.SALES and approver.side is Side.SALES:
        user.superior_id = approver.superior_id
        user.crm_dept_id = approver.crm_dept_id
    return user


async def check_account_available(session: Session, mobile: str) -> None:
    if (await session.exec(select(build_account_taken_filter(mobile)))).one():
        raise ConflictError("accountTaken", "A user has the application's mobile as their account")


async def notify_superior(context: Context, process: Process, user: User) -> None:
    """The message names the new user where the superior may not open the application's review."""
    session = context.session
    params = MessageParams(actor_name=context.user.name, subject=process.subject)
    for superior in await load_principals(session, col(User.id) == context.user.superior_id):
        if superior.has_permission(Permission.APPLICATION_REVIEW):
            record = (RecordType.PROCESS, process.id)
        else:
            record = (RecordType.USER, user.id)
        await send_message(session, [superior.id], MessageKind.USER_APPROVED, *record, params)


async def approve_application(
    context: Context, application_id: UUID, body: ApplicationApprovalInput
) -> tuple[User, str]:
    """Return the new user and their temporary password."""
    context = await begin_change(context, Permission.APPLICATION_REVIEW)
    process, application = await lock_pending_application(context, application_id)
    await check_account_available(context.session, application.mobile)
    user = build_user(application, context.user, body.dealer_id)
    await check_dealer(context, user, body.dealer_id)
    temporary_password = await save_new_user(context, user, body.role_ids)

    application.state = ApplicationState.APPROVED
    application.handled_by = context.user.id
    application.user_id = user.id
    application.issued_password_expires_at = user.password_expires_at
    process.state = ProcessState.APPROVED
    await record_outcome(context, process, comment="")
    await notify_superior(context, process, user)
    return user, temporary_password


async def reissue_applicant_password(context: Context, application_id: UUID) -> tuple[User, str]:
    """Return the user and their new temporary password."""
    context = await begin_change(context, Permission.APPLICATION_REVIEW)
    application = await lock_record(context, UserApplication, application_id)
    if application.user_id is None:
        raise WrongStateError(f"application_id={application_id} is {application.state}")
    user = await lock_unscoped_record(context.session, User, application.user_id)
    if not await can_reissue_password(context, application, user):
        message = f"user_id={context.user.id} may not reissue the password of user_id={user.id}"
        raise ForbiddenError("cannotReissuePassword", message)
    temporary_password = await reissue_password(context.session, user)
    application.issued_password_expires_at = user.password_expires_at
    return user, temporary_password
