from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from dealerlane.access_control.principals import load_principal
from dealerlane.auth.schemas import ProfileOutput
from dealerlane.core.database import AnySelect, Session, fetch_rows
from dealerlane.core.settings import get_settings
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import CrmDepartment, Department, Role, User, UserRole

Superior = aliased(User)

ROLE_NAMES = func.array(
    select(col(Role.name))
    .join_from(UserRole, Role)
    .where(col(UserRole.user_id) == User.id)
    .order_by(col(Role.name))
    .scalar_subquery()
)
PROFILES: AnySelect = (
    select(
        col(User.id),
        col(User.account),
        col(User.name),
        col(User.mobile),
        col(User.side),
        col(User.dealer_id),
        col(User.push_token),
        col(Dealer.name).label("dealer_name"),
        func.coalesce(CrmDepartment.name, Department.name).label("department_name"),
        col(Superior.name).label("superior_name"),
        ROLE_NAMES.label("role_names"),
    )
    .outerjoin(Dealer, col(Dealer.id) == User.dealer_id)
    .outerjoin(CrmDepartment, col(CrmDepartment.id) == User.crm_dept_id)
    .outerjoin(Department, col(Department.id) == User.dept_id)
    .outerjoin(Superior, col(Superior.id) == User.superior_id)
)


async def load_profile(session: Session, user_id: UUID) -> ProfileOutput:
    principal = await load_principal(session, user_id)
    (row,) = await fetch_rows(session, PROFILES.where(col(User.id) == user_id))
    return ProfileOutput(
        **row,
        permissions=sorted(principal.permissions),
        is_administrator=principal.is_administrator,
        must_change_password=principal.must_change_password,
        time_zone=get_settings().business_time_zone.key,
    )
