from sqlmodel import col, select

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import lock_record
from dealerlane.access_control.sessions import UserSession, end_sessions, hash_token, start_session
from dealerlane.auth.passwords import set_password, verify_password
from dealerlane.auth.profile import load_profile
from dealerlane.auth.schemas import LoginInput, LoginOutput, PasswordChangeInput
from dealerlane.core.clock import get_current_time
from dealerlane.core.database import Session
from dealerlane.core.errors import InvalidInputError, UnauthenticatedError
from dealerlane.core.search import remove_hyphens
from dealerlane.master_data.organisation import User, UserStatus


def get_account_key(account: str) -> str:
    """Return the form in which accounts are compared."""
    return account.replace("-", "")


async def sign_in(session: Session, credentials: LoginInput) -> LoginOutput:
    has_account = remove_hyphens(col(User.account)) == get_account_key(credentials.account)
    # The share lock makes a concurrent password change or disabling end this session too.
    statement = select(User).where(has_account).with_for_update(read=True)
    user = (await session.exec(statement)).first()
    is_password_correct = await verify_password(user, credentials.password)
    if user is None or not is_password_correct or user.status is not UserStatus.ACTIVE:
        raise UnauthenticatedError("invalidCredentials", "account or password is incorrect")
    if user.password_expires_at and user.password_expires_at <= get_current_time():
        raise UnauthenticatedError("temporaryPasswordExpired", "Temporary password has expired")
    token = await start_session(session, user.id)
    return LoginOutput(token=token, user=await load_profile(session, user.id))


async def sign_out(context: Context, token: str) -> None:
    await update_own_user(context, push_token=None)
    is_this_session = col(UserSession.token_hash) == hash_token(token)
    await end_sessions(context.session, context.user.id, is_this_session)


async def change_password(context: Context, token: str, change: PasswordChangeInput) -> None:
    user = await lock_record(context, User, context.user.id)
    if not await verify_password(user, change.current_password):
        message = "currentPassword is incorrect"
        raise InvalidInputError("wrongPassword", message, field="currentPassword")
    if change.new_password == change.current_password:
        message = "newPassword equals currentPassword"
        raise InvalidInputError("samePassword", message, field="newPassword")
    await set_password(user, change.new_password)
    await end_sessions(context.session, user.id, col(UserSession.token_hash) != hash_token(token))


async def update_own_user(context: Context, **values: str | None) -> None:
    user = await lock_record(context, User, context.user.id)
    user.sqlmodel_update(values)
