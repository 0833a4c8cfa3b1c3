from sqlmodel import col, select

from dealerlane.access_control.permissions import ALL_PERMISSIONS
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.auth.passwords import set_password, set_temporary_password
from dealerlane.core.database import Session, save_records
from dealerlane.core.errors import InvalidInputError, NoPermissionError, NotFoundError
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import Role, Side, User, UserRole
from dealerlane.organisation.schemas import UserInput


async def create_user(context: Context, body: UserInput) -> tuple[User, str]:
    """Return the user and their temporary password."""
    if not context.user.is_administrator:
        raise NoPermissionError("Only an administrator creates users")
    if (body.side is Side.DEALER) != (body.dealer_id is not None):
        message = "dealerId is required for side=dealer, and only there"
        raise InvalidInputError("required", message, field="dealerId")
    if body.dealer_id:
        await load_record(context, Dealer, body.dealer_id, field="dealerId")
    if body.superior_id:
        await load_record(context, User, body.superior_id, field="superiorId")
    roles = (await context.session.exec(select(Role).where(col(Role.id).in_(body.role_ids)))).all()
    if len(roles) < len(set(body.role_ids)):
        raise NotFoundError(Role, body.role_ids, field="roleIds")

    user = User(**body.model_dump(exclude={"role_ids"}, by_alias=False))
    temporary_password = await set_temporary_password(user)
    await save_records(context.session, user)
    await save_records(context.session, *(UserRole(user_id=user.id, role_id=r.id) for r in roles))
    return user, temporary_password


async def create_administrator(session: Session, account: str, name: str, password: str) -> User:
    """Create an administrator outside any request, for the `create-admin` command."""
    has_all_permissions = col(Role.permissions) == [ALL_PERMISSIONS]
    role = (await session.exec(select(Role).where(has_all_permissions))).first()
    role = role or Role(name="Administrator", permissions=[ALL_PERMISSIONS])
    user = User(account=account, name=name, mobile="", side=Side.ADMIN)
    await set_password(user, password)
    await save_records(session, role, user)
    await save_records(session, UserRole(user_id=user.id, role_id=role.id))
    return user
