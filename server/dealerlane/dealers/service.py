from uuid import UUID

from pydantic.alias_generators import to_camel

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record, lock_record
from dealerlane.core.clock import get_business_date
from dealerlane.core.database import save_records
from dealerlane.core.errors import NoPermissionError, NotFoundError, WrongStateError
from dealerlane.dealers.events import DealerEvent, DealerEventKind, record_dealer_event
from dealerlane.dealers.ownership import load_new_owner
from dealerlane.dealers.schemas import DealerInput, DealerUpdate
from dealerlane.ledger.models import EntryKind
from dealerlane.ledger.service import post_ledger_entry
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import Side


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


async def update_dealer(context: Context, dealer_id: UUID, body: DealerUpdate) -> None:
    dealer = await lock_record(context, Dealer, dealer_id)
    changes = {
        name: value
        for name, value in body.get_sent_values().items()
        if value != getattr(dealer, name)
    }
    if changes:
        dealer.sqlmodel_update(changes)
        params = {"fields": [to_camel(name) for name in changes]}
        await record_dealer_event(context, dealer.id, DealerEventKind.EDITED, params=params)


async def suspend_dealer(context: Context, dealer_id: UUID, reason: str) -> None:
    dealer = await lock_record(context, Dealer, dealer_id)
    if dealer.suspension_reason is not None:
        raise WrongStateError(f"dealer_id={dealer_id} is already suspended")
    dealer.suspension_reason = reason
    await record_dealer_event(context, dealer.id, DealerEventKind.SUSPENDED, comment=reason)


async def resume_dealer(context: Context, dealer_id: UUID, reason: str) -> None:
    dealer = await lock_record(context, Dealer, dealer_id)
    if dealer.suspension_reason is None:
        raise WrongStateError(f"dealer_id={dealer_id} is not suspended")
    dealer.suspension_reason = None
    await record_dealer_event(context, dealer.id, DealerEventKind.RESUMED, comment=reason)


async def add_note(context: Context, dealer_id: UUID, text: str) -> DealerEvent:
    dealer = await load_record(context, Dealer, dealer_id)
    return await record_dealer_event(context, dealer.id, DealerEventKind.NOTE, comment=text)


async def delete_note(context: Context, dealer_id: UUID, note_id: UUID) -> None:
    note = await lock_record(context, DealerEvent, note_id)
    if note.dealer_id != dealer_id or note.kind is not DealerEventKind.NOTE:
        raise NotFoundError(DealerEvent, note_id)
    if note.user_id != context.user.id:
        raise NoPermissionError(f"user_id={context.user.id} did not write note_id={note_id}")
    await context.session.delete(note)
