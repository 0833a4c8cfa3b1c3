from uuid import UUID

from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal, load_active_staff
from dealerlane.access_control.records import load_record
from dealerlane.core.clock import get_business_date
from dealerlane.core.database import save_records
from dealerlane.core.errors import InvalidInputError, NoPermissionError
from dealerlane.dealers.events import DealerEventKind, record_dealer_event
from dealerlane.dealers.schemas import DealerInput
from dealerlane.ledger.models import EntryKind
from dealerlane.ledger.service import post_ledger_entry
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import Side, User


async def load_new_owner(context: Context, owner_id: UUID) -> Principal:
    await load_record(context, User, owner_id, field="ownerId")
    owners = await load_active_staff(context.session, col(User.id) == owner_id)
    if not owners:
        message = f"ownerId={owner_id} is not an active member of staff"
        raise InvalidInputError("invalidOwner", message, field="ownerId")
    return owners[0]


async def create_dealer(context: Context, body: DealerInput) -> Dealer:
    has_first_terms = body.credit_limit or body.term_days or body.opening_balance
    if has_first_terms and context.user.side is not Side.ADMIN:
        raise NoPermissionError("Only side=admin may set creditLimit, termDays or openingBalance")
    owner = await load_new_owner(context, body.owner_id or context.user.id)
    if owner.id != context.user.id and context.user.side is not Side.ADMIN:
        context.user.check_permission(Permission.DEALER_TRANSFER)

    values = body.model_dump(
        exclude={"owner_id", "opening_balance", "opening_date"}, by_alias=False
    )
    dealer = Dealer(**values, owner_id=owner.id)
    await save_records(context.session, dealer)
    await record_dealer_event(context, dealer.id, DealerEventKind.CREATED)
    if body.opening_balance:
        await post_ledger_entry(
            context,
            dealer,
            EntryKind.OPENING_BALANCE,
            body.opening_balance,
            body.opening_date or get_business_date(),
            date_field="openingDate",
        )
    return dealer
