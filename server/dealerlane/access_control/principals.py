"""A user as access control sees them: side, links and resolved permissions."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlmodel import col

from dealerlane.access_control.permissions import ALL_PERMISSIONS, Permission, resolve_permissions
from dealerlane.core.database import AnySelect, Row, Session, build_array_filter, fetch_rows
from dealerlane.core.errors import NoPermissionError
from dealerlane.master_data.organisation import Department, Role, Side, User, UserRole, UserStatus

Action = TypeVar("Action")


@dataclass(frozen=True, slots=True)
class Principal:
    id: UUID
    name: str
    side: Side
    is_active: bool
    is_administrator: bool
    must_change_password: bool
    dealer_id: UUID | None
    superior_id: UUID | None
    crm_dept_id: UUID | None
    permissions: frozenset[Permission]

    @property
    def is_dealer(self) -> bool:
        return self.side is Side.DEALER

    def has_permission(self, permission: Permission) -> bool:
        return permission in self.permissions

    def check_permission(self, permission: Permission) -> None:
        if permission not in self.permissions:
            raise NoPermissionError(f"user_id={self.id} lacks permission={permission}")

    def filter_actions(self, rules: Iterable[tuple[Action, Permission, bool]]) -> list[Action]:
        """Return the action of each (action, permission, applies now) rule that the user meets."""
        return [
            action for action, needed, applies in rules if applies and needed in self.permissions
        ]


@dataclass(frozen=True, slots=True)
class Context:
    """The transaction and the acting user: the first argument of a service function."""

    session: Session
    user: Principal


# A user without a CRM department takes the one that their company department maps to.
EFFECTIVE_CRM_DEPT_ID: ColumnElement[Any] = func.coalesce(
    User.crm_dept_id,
    select(col(Department.crm_dept_id)).where(col(Department.id) == User.dept_id).scalar_subquery(),
)
ROLE_GRANTS = (
    select(func.unnest(Role.permissions))
    .join_from(UserRole, Role)
    .where(col(UserRole.user_id) == User.id)
    .scalar_subquery()
)
PRINCIPALS = select(
    col(User.id),
    col(User.name),
    col(User.side),
    col(User.status),
    col(User.password_expires_at),
    col(User.dealer_id),
    col(User.superior_id),
    EFFECTIVE_CRM_DEPT_ID.label("crm_dept_id"),
    func.array(ROLE_GRANTS).label("grants"),
)


@lru_cache(maxsize=256)
def select_member_ids(crm_dept_id: UUID) -> AnySelect:
    """Select the users whose `EFFECTIVE_CRM_DEPT_ID` is `crm_dept_id`, through indexes."""
    dept_ids = select(col(Department.id)).where(col(Department.crm_dept_id) == crm_dept_id)
    is_in_mapped_dept = build_array_filter(col(User.dept_id), dept_ids)
    is_member = (col(User.crm_dept_id) == crm_dept_id) | (
        col(User.crm_dept_id).is_(None) & is_in_mapped_dept
    )
    return select(col(User.id)).where(is_member)


def build_principal(row: Row) -> Principal:
    grants = frozenset(row["grants"])
    return Principal(
        id=row["id"],
        name=row["name"],
        side=row["side"],
        is_active=row["status"] is UserStatus.ACTIVE,
        is_administrator=row["side"] is Side.ADMIN and ALL_PERMISSIONS in grants,
        must_change_password=row["password_expires_at"] is not None,
        dealer_id=row["dealer_id"],
        superior_id=row["superior_id"],
        crm_dept_id=row["crm_dept_id"],
        permissions=resolve_permissions(row["side"], grants),
    )


async def load_principals(session: Session, *filters: ColumnElement[bool]) -> list[Principal]:
    """Return the matching users, oldest first, regardless of row scope."""
    rows = await fetch_rows(session, PRINCIPALS.where(*filters).order_by(col(User.id)))
    return [build_principal(row) for row in rows]


async def load_principal(session: Session, user_id: UUID) -> Principal:
    (principal,) = await load_principals(session, col(User.id) == user_id)
    return principal


async def load_active_staff(session: Session, *filters: ColumnElement[bool]) -> list[Principal]:
    is_active_staff = (col(User.side) != Side.DEALER) & (col(User.status) == UserStatus.ACTIVE)
    return await load_principals(session, is_active_staff, *filters)


async def load_active_administrators(session: Session) -> list[Principal]:
    staff = await load_active_staff(session, col(User.side) == Side.ADMIN)
    return [user for user in staff if user.is_administrator]
