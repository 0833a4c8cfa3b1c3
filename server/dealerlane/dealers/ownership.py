"""Who can own a dealer, and moving a dealer between owners."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal, load_active_staff
from dealerlane.access_control.records import load_record, lock_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.errors import InvalidInputError
from dealerlane.core.paging import Page, fetch_page
from dealerlane.core.search import build_search_filter
from dealerlane.dealers.events import DealerEventKind, record_dealer_event
from dealerlane.dealers.schemas import DealerTransferInput, OwnerOutput, OwnerQuery
from dealerlane.master_data.customer import Customer
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import Side, User
from dealerlane.notifications.models import MessageKind, RecordType
from dealerlane.notifications.schemas import MessageParams
from dealerlane.notifications.service import send_message
from dealerlane.processes.reassignment import reassign_dealer_processes
from dealerlane.processes.reviewers import lock_organisation

OWNED_DEALER_COUNT = select(func.count()).where(col(Dealer.owner_id) == User.id).scalar_subquery()
OWNERS = select(col(User.id), col(User.name), OWNED_DEALER_COUNT.label("dealer_count"))


def can_own_dealers(user: Principal) -> bool:
    return user.side is Side.SALES or user.has_permission(Permission.DEALER_MANAGE)


async def load_new_owner(context: Context, owner_id: UUID) -> Principal:
    await load_record(context, User, owner_id, field="ownerId")
    owners = await load_active_staff(context.session, col(User.id) == owner_id)
    if not owners or not can_own_dealers(owners[0]):
        message = f"ownerId={owner_id} is not an active user with side=sales or dealer.manage"
        raise InvalidInputError("invalidOwner", message, field="ownerId")
    return owners[0]


async def list_owners(context: Context, query: OwnerQuery) -> Page[OwnerOutput]:
    """Current owners include disabled users, whose dealers a manager has to find and transfer."""
    filters = [get_scope_filter(context.user, User), col(User.side) != Side.DEALER]
    if query.search:
        filters.append(build_search_filter(query.search, [col(User.name)]))
    if query.is_assignable:
        staff = await load_active_staff(context.session, *filters)
        filters.append(col(User.id).in_([user.id for user in staff if can_own_dealers(user)]))
    else:
        filters.append(OWNED_DEALER_COUNT > 0)
    sort_keys = [col(User.name), col(User.id)]
    page = await fetch_page(context.session, OWNERS.where(*filters), query, sort_keys)
    return Page[OwnerOutput].model_validate(page)


async def transfer_dealer(context: Context, dealer_id: UUID, body: DealerTransferInput) -> None:
    session = context.session
    dealer = await lock_record(context, Dealer, dealer_id)
    await lock_organisation(session, is_shared=True)
    owner = await load_new_owner(context, body.owner_id)
    if owner.id == dealer.owner_id:
        message = f"ownerId={owner.id} already owns dealer_id={dealer.id}"
        raise InvalidInputError("ownerUnchanged", message, field="ownerId")

    previous_owner = await session.get_one(User, dealer.owner_id)
    dealer.owner_id = owner.id
    await record_dealer_event(
        context,
        dealer.id,
        DealerEventKind.TRANSFERRED,
        subject=owner.name,
        comment=body.reason,
        params={"previousOwnerName": previous_owner.name},
    )
    await reassign_dealer_processes(context, dealer.id, previous_owner.id)
    await session.exec(
        update(Customer).where(col(Customer.dealer_id) == dealer.id).values(owner_id=owner.id)
    )
    await send_message(
        session,
        {owner.id} - {context.user.id},
        MessageKind.DEALER_TRANSFERRED,
        RecordType.DEALER,
        dealer.id,
        MessageParams(actor_name=context.user.name, subject=dealer.name, dealer_name=dealer.name),
    )
