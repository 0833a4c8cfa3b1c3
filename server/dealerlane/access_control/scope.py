"""Row scope: which rows of a table a user may see. Every scoped read uses `get_scope_filter`."""

from collections.abc import Callable
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, false, or_, true
from sqlmodel import SQLModel, col, select

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Principal, select_member_ids
from dealerlane.core.database import build_array_filter
from dealerlane.master_data.customer import Customer
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import (
    CrmDepartment,
    Department,
    Role,
    Side,
    User,
    UserCustomer,
)

ScopeRule = Callable[[Principal], ColumnElement[bool]]
Model = TypeVar("Model", bound=SQLModel)

_scope_rules: dict[type[SQLModel], ScopeRule] = {}


def get_scope_filter(user: Principal, model: type[SQLModel]) -> ColumnElement[bool]:
    if model not in _scope_rules:
        raise LookupError(f"{model.__name__} declares no row scope")
    return _scope_rules[model](user)


def declare_scope(model: type[SQLModel], rule: ScopeRule) -> None:
    _scope_rules[model] = rule


def scope_by_dealer(model: type[Model]) -> type[Model]:
    """Class decorator: a row is visible to whoever may see the dealer in its `dealer_id`."""
    dealer_id = vars(model)["dealer_id"]
    declare_scope(model, lambda user: build_dealer_filter(user, dealer_id))
    return model


def scope_to_dealer_staff(model: type[Model]) -> type[Model]:
    """Class decorator: like `scope_by_dealer`, but hidden from the dealer's own users."""
    dealer_id = vars(model)["dealer_id"]
    declare_scope(
        model, lambda user: false() if user.is_dealer else build_dealer_filter(user, dealer_id)
    )
    return model


def scope_to_everyone(model: type[Model]) -> type[Model]:
    """Class decorator for reference data, which only route permissions guard."""
    declare_scope(model, lambda _: true())
    return model


def build_owner_filter(user: Principal, owner_id: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """For a sales user: rows that they own, and with `dept.viewAll` those of their department."""
    if user.crm_dept_id is not None and user.has_permission(Permission.DEPT_VIEW_ALL):
        # With IN, the planner would spread the rows over all users, and expect far too few.
        return build_array_filter(owner_id, select_member_ids(user.crm_dept_id))
    return owner_id == user.id


def build_dealer_filter(
    user: Principal, dealer_id: SQLColumnExpression[Any], *, is_inside_or: bool = False
) -> ColumnElement[bool]:
    if user.side is Side.ADMIN:
        return true()
    if user.side is Side.DEALER:
        return dealer_id == user.dealer_id
    dealer_ids = select(Dealer.id).where(build_owner_filter(user, col(Dealer.owner_id)))
    if is_inside_or:
        # There, IN can use no index, and the planner assumes that it keeps half of the rows.
        return build_array_filter(dealer_id, dealer_ids)
    return dealer_id.in_(dealer_ids.correlate(None))


def build_dealer_scope(user: Principal) -> ColumnElement[bool]:
    if user.side is Side.SALES:
        return build_owner_filter(user, col(Dealer.owner_id))
    return build_dealer_filter(user, col(Dealer.id))


def build_customer_scope(user: Principal) -> ColumnElement[bool]:
    if user.side is not Side.SALES:
        return build_dealer_filter(user, col(Customer.dealer_id))
    linked_ids = select(UserCustomer.customer_id).where(UserCustomer.user_id == user.id)
    is_linked = build_array_filter(col(Customer.id), linked_ids)
    return build_owner_filter(user, col(Customer.owner_id)) | is_linked


def build_user_scope(user: Principal) -> ColumnElement[bool]:
    users_of_dealers = build_dealer_filter(user, col(User.dealer_id))
    if user.side is not Side.SALES:
        return users_of_dealers
    return or_(users_of_dealers, build_owner_filter(user, col(User.id)))


def get_own_dealer_id(user: Principal) -> UUID:
    """Return the dealer of a user who passed a permission that only the dealer side can hold."""
    if user.dealer_id is None:
        raise ValueError(f"user_id={user.id} has side={user.side}, so no dealer_id")
    return user.dealer_id


declare_scope(Dealer, build_dealer_scope)
declare_scope(Customer, build_customer_scope)
declare_scope(User, build_user_scope)
scope_to_everyone(Role)
scope_to_everyone(Department)
scope_to_everyone(CrmDepartment)
