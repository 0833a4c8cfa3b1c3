from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, update
from sqlalchemy.orm import Mapped
from sqlmodel import col, select

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.errors import InvalidInputError, NoPermissionError
from dealerlane.core.tables import Record
from dealerlane.dealers.ownership import load_new_owner, transfer_dealer
from dealerlane.dealers.schemas import DealerTransferInput
from dealerlane.handover.schemas import HandoverInput, HoldingOutput, HoldingsOutput
from dealerlane.master_data.customer import Customer
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import User, UserStatus
from dealerlane.organisation.changes import begin_change
from dealerlane.organisation.schemas import UserPatch
from dealerlane.organisation.users import lock_managed_user, update_user
from dealerlane.processes.models import Process, ProcessState

NAMED_RECORD_COUNT = 3


def build_direct_customer_filter(owner_id: UUID) -> ColumnElement[bool]:
    return (col(Customer.owner_id) == owner_id) & col(Customer.dealer_id).is_(None)


async def summarize_holding(
    context: Context, model: type[Record], name: Mapped[str], is_held: ColumnElement[bool]
) -> HoldingOutput:
    statement = (
        select(name, func.count().over())
        .where(is_held, get_scope_filter(context.user, model))
        .order_by(name)
        .limit(NAMED_RECORD_COUNT)
    )
    rows = (await context.session.exec(statement)).all()
    return HoldingOutput(count=rows[0][1] if rows else 0, names=[row[0] for row in rows])


async def get_holdings(context: Context, user_id: UUID) -> HoldingsOutput:
    await load_record(context, User, user_id)
    is_dealer = col(Dealer.owner_id) == user_id
    is_customer = build_direct_customer_filter(user_id)
    is_review = (col(Process.current_reviewer_id) == user_id) & (
        col(Process.state) == ProcessState.PENDING
    )
    return HoldingsOutput(
        dealers=await summarize_holding(context, Dealer, col(Dealer.name), is_dealer),
        customers=await summarize_holding(context, Customer, col(Customer.name), is_customer),
        pending_reviews=await summarize_holding(context, Process, col(Process.subject), is_review),
    )


async def lock_held_ids(
    context: Context, model: type[Record], is_held: ColumnElement[bool]
) -> Sequence[UUID]:
    statement = (
        select(model.id)
        .where(is_held, get_scope_filter(context.user, model))
        .order_by(col(model.id))
        .with_for_update(of=model, key_share=True)
    )
    return (await context.session.exec(statement)).all()


async def hand_over_user(context: Context, user_id: UUID, body: HandoverInput) -> None:
    """Transfer whichever of the dealers and customers the actor may, then disable the user."""
    # Before the organisation lock, in the order of every request that starts a review.
    dealer_ids = await lock_held_ids(context, Dealer, col(Dealer.owner_id) == user_id)
    await lock_held_ids(context, Customer, build_direct_customer_filter(user_id))
    context = await begin_change(context, Permission.USER_MANAGE)
    can_transfer_dealers = context.user.has_permission(Permission.DEALER_TRANSFER)
    can_transfer_customers = context.user.has_permission(Permission.CUSTOMER_REASSIGN)
    if not (can_transfer_dealers or can_transfer_customers):
        raise NoPermissionError("A handover needs dealer.transfer or customer.reassign")
    await lock_managed_user(context, user_id)
    if body.owner_id == user_id:
        message = f"ownerId={user_id} is the user who is leaving"
        raise InvalidInputError("invalidOwner", message, field="ownerId")
    await load_new_owner(context, body.owner_id)

    if can_transfer_dealers:
        transfer = DealerTransferInput(owner_id=body.owner_id, reason=body.reason)
        for dealer_id in dealer_ids:
            await transfer_dealer(context, dealer_id, transfer)
    if can_transfer_customers:
        owned_customers = update(Customer).where(build_direct_customer_filter(user_id))
        await context.session.exec(owned_customers.values(owner_id=body.owner_id))
    await update_user(context, user_id, UserPatch(status=UserStatus.DISABLED))
