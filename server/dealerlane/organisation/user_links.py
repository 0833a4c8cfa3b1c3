"""Validates and stores a user's roles, customers, dealer, superior and departments."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete
from sqlmodel import col, select

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.database import insert_rows
from dealerlane.core.errors import InvalidInputError, NotFoundError
from dealerlane.master_data.customer import Customer
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import (
    CrmDepartment,
    Department,
    Role,
    Side,
    User,
    UserCustomer,
    UserRole,
    UserStatus,
)
from dealerlane.organisation.authority import AuthorityError, can_grant_role
from dealerlane.organisation.hierarchy import check_no_cycle

STAFF_SIDES = (Side.SALES, Side.ADMIN)


def check_side(user: User, field: str, *sides: Side) -> None:
    if user.side not in sides:
        message = f"{field} does not apply to side={user.side}"
        raise InvalidInputError("notForSide", message, field=field)


async def check_active_staff(context: Context, user_id: UUID, field: str) -> None:
    user = await load_record(context, User, user_id, field=field)
    if user.side is Side.DEALER or user.status is not UserStatus.ACTIVE:
        message = f"{field}={user_id} is not an active member of staff"
        raise InvalidInputError("notActiveStaff", message, field=field)


async def check_dealer(context: Context, user: User, dealer_id: UUID | None) -> None:
    if dealer_id:
        check_side(user, "dealerId", Side.DEALER)
        await load_record(context, Dealer, dealer_id, field="dealerId")
    elif user.side is Side.DEALER:
        message = "dealerId is required for side=dealer"
        raise InvalidInputError("required", message, field="dealerId")


async def check_references(context: Context, user: User, values: dict[str, Any]) -> None:
    """Check the ids among `values`, the columns that are about to be written to `user`."""
    if "dealer_id" in values:
        await check_dealer(context, user, values["dealer_id"])
    if superior_id := values.get("superior_id"):
        await check_no_cycle(context.session, user, superior_id, "superiorId")
        await check_active_staff(context, superior_id, "superiorId")
    if dept_id := values.get("dept_id"):
        check_side(user, "deptId", *STAFF_SIDES)
        await load_record(context, Department, dept_id, field="deptId")
    if crm_dept_id := values.get("crm_dept_id"):
        check_side(user, "crmDeptId", *STAFF_SIDES)
        await load_record(context, CrmDepartment, crm_dept_id, field="crmDeptId")


async def replace_roles(context: Context, user: User, role_ids: list[UUID]) -> None:
    session = context.session
    roles = (await session.exec(select(Role).where(col(Role.id).in_(role_ids)))).all()
    if missing_ids := set(role_ids) - {role.id for role in roles}:
        raise NotFoundError(Role, min(missing_ids), field="roleIds")
    for role in roles:
        if not can_grant_role(context.user, user.side, role):
            raise AuthorityError(context.user, f"role_id={role.id}", field="roleIds")
    await session.exec(delete(UserRole).where(col(UserRole.user_id) == user.id))
    await insert_rows(session, UserRole, [{"user_id": user.id, "role_id": r.id} for r in roles])


async def replace_customers(context: Context, user: User, customer_ids: list[UUID]) -> None:
    session = context.session
    if customer_ids:
        check_side(user, "customerIds", Side.SALES)
    statement = select(Customer.id).where(
        col(Customer.id).in_(customer_ids), get_scope_filter(context.user, Customer)
    )
    visible_ids = set(await session.exec(statement))
    if missing_ids := set(customer_ids) - visible_ids:
        raise NotFoundError(Customer, min(missing_ids), field="customerIds")
    await session.exec(delete(UserCustomer).where(col(UserCustomer.user_id) == user.id))
    rows = [{"user_id": user.id, "customer_id": customer_id} for customer_id in visible_ids]
    await insert_rows(session, UserCustomer, rows)
