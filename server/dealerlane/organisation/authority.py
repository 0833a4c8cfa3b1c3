"""Keeps whoever manages users or roles, other than an administrator, within their own access."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, or_
from sqlmodel import col, select

from dealerlane.access_control.permissions import (
    ALL_PERMISSIONS,
    EVERY_SIDE,
    PERMISSIONS_BY_SIDE,
    Permission,
    expand_grants,
    resolve_permissions,
)
from dealerlane.access_control.principals import Context, Principal, load_principals
from dealerlane.access_control.scope import build_dealer_filter, get_scope_filter
from dealerlane.core.errors import ForbiddenError
from dealerlane.master_data.customer import Customer
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import Role, Side, User, UserCustomer
from dealerlane.organisation.hierarchy import load_ancestor_ids
from dealerlane.processes.models import Process, ProcessState

# No salesperson can hold these, yet a dealer's user whom they approve needs them.
DEALER_ACTIONS = PERMISSIONS_BY_SIDE[Side.DEALER] - EVERY_SIDE


class AuthorityError(ForbiddenError):
    def __init__(self, actor: Principal, target: str, *, field: str | None = None) -> None:
        message = f"{target} exceeds the permissions or row scope of user_id={actor.id}"
        super().__init__("beyondAuthority", message, field=field)


def can_grant_permissions(actor: Principal, side: Side, permissions: frozenset[Permission]) -> bool:
    return side is not Side.ADMIN and permissions <= actor.permissions | DEALER_ACTIONS


def can_grant_role(actor: Principal, side: Side, role: Role) -> bool:
    """A role counts for what it gives a user of `side`, which never changes."""
    if actor.is_administrator:
        return True
    if ALL_PERMISSIONS in role.permissions:
        return False
    permissions = resolve_permissions(side, frozenset(role.permissions))
    return can_grant_permissions(actor, side, permissions)


def can_define_role(actor: Principal, grants: Iterable[str]) -> bool:
    """Wildcards count in full here, because a user of any side may be given the role later."""
    return actor.is_administrator or expand_grants(grants) <= actor.permissions


def shares_crm_department(actor: Principal, user: Principal) -> bool:
    """Only the sales side takes row scope from a CRM department."""
    are_both_sales = actor.side is Side.SALES and user.side is Side.SALES
    return not are_both_sales or actor.crm_dept_id == user.crm_dept_id


async def has_rows_beyond_actor(context: Context, users: Sequence[Principal]) -> bool:
    """Look for a dealer, a customer or a pending review that only `users` can act on."""
    user_ids = [user.id for user in users]
    dealer_ids = {user.dealer_id for user in users if user.dealer_id}
    linked_ids = select(UserCustomer.customer_id).where(col(UserCustomer.user_id).in_(user_ids))
    dealers = select(Dealer.id).where(
        or_(col(Dealer.owner_id).in_(user_ids), col(Dealer.id).in_(dealer_ids)),
        ~get_scope_filter(context.user, Dealer),
    )
    customers = select(Customer.id).where(
        or_(col(Customer.owner_id).in_(user_ids), col(Customer.id).in_(linked_ids)),
        ~get_scope_filter(context.user, Customer),
    )
    reviews = select(Process.id).where(
        Process.state == ProcessState.PENDING,
        col(Process.current_reviewer_id).in_(user_ids),
        or_(
            col(Process.initiator_id) == context.user.id,
            col(Process.dealer_id).is_not(None)
            & ~build_dealer_filter(context.user, col(Process.dealer_id)),
        ),
    )
    has_rows = or_(dealers.exists(), customers.exists(), reviews.exists())
    return (await context.session.exec(select(has_rows))).one()


async def can_manage_users(context: Context, user_filter: ColumnElement[bool]) -> bool:
    """Return whether signing in as any matching user would give the actor nothing new."""
    actor = context.user
    if actor.is_administrator:
        return True
    users = await load_principals(context.session, user_filter)
    # A superior's account could approve the actor's own requests.
    actor_and_superior_ids = await load_ancestor_ids(context.session, User, actor.id)
    return all(
        user.id not in actor_and_superior_ids
        and can_grant_permissions(actor, user.side, user.permissions)
        and shares_crm_department(actor, user)
        for user in users
    ) and not await has_rows_beyond_actor(context, users)


async def can_manage_user(context: Context, user_id: UUID) -> bool:
    return await can_manage_users(context, col(User.id) == user_id)


async def check_can_manage_user(context: Context, user_id: UUID) -> None:
    if not await can_manage_user(context, user_id):
        raise AuthorityError(context.user, f"user_id={user_id}")
