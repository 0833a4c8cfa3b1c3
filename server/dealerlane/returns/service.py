"""Requests, receives and cancels returns.

A return holds its quantity in the order line's `returned_qty` from the request on.
"""

from uuid import UUID

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import lock_dealer_record
from dealerlane.core.clock import get_business_date, get_current_time
from dealerlane.core.database import Session, save_records
from dealerlane.core.errors import ConflictError, InvalidInputError
from dealerlane.core.numbering import generate_document_number
from dealerlane.core.tables import generate_id
from dealerlane.ledger.models import EntryKind
from dealerlane.ledger.service import post_ledger_entry
from dealerlane.master_data.dealer import Dealer
from dealerlane.notifications.models import MessageKind, RecordType
from dealerlane.notifications.schemas import MessageParams
from dealerlane.notifications.service import find_dealer_recipients, send_message
from dealerlane.orders.fulfilment import change_returned_qty
from dealerlane.orders.lines import load_lines
from dealerlane.orders.models import Order
from dealerlane.orders.schemas import OrderLineOutput
from dealerlane.processes.models import ProcessType
from dealerlane.processes.service import start_process
from dealerlane.returns.models import RETURN_NUMBER_SEQUENCE, Return, ReturnState
from dealerlane.returns.photos import resolve_own_photo_id
from dealerlane.returns.schemas import GoodsReceivedInput, ReturnInput


async def load_returnable_line(session: Session, body: ReturnInput) -> OrderLineOutput:
    lines = await load_lines(session, body.order_id)
    line = next((line for line in lines if line.product_id == body.product_id), None)
    if line is None:
        message = f"productId={body.product_id} is not in order_id={body.order_id}"
        raise InvalidInputError("productNotInOrder", message, field="productId")
    if body.qty > line.returnable_qty:
        raise InvalidInputError(
            "exceedsReturnable",
            f"qty={body.qty} exceeds returnable_qty={line.returnable_qty} "
            f"for order_id={body.order_id}",
            {"max": line.returnable_qty},
            field="qty",
        )
    return line


async def request_return(context: Context, body: ReturnInput) -> Return:
    session = context.session
    dealer, order = await lock_dealer_record(context, Order, body.order_id, field="orderId")
    line = await load_returnable_line(session, body)
    photo_id = await resolve_own_photo_id(context, body.photo_path) if body.photo_path else None
    return_number = await generate_document_number(session, "RT", RETURN_NUMBER_SEQUENCE)
    process = await start_process(
        context,
        ProcessType.RETURN,
        generate_id(),
        dealer_id=dealer.id,
        subject=return_number,
        amount=line.unit_price * body.qty,
        summary={"productName": line.product_name, "qty": body.qty},
    )
    record = Return(
        id=process.ref_id,
        return_number=return_number,
        dealer_id=dealer.id,
        order_id=order.id,
        order_number=order.order_number,
        product_id=line.product_id,
        qty=body.qty,
        unit_price=line.unit_price,
        reason=body.reason,
        photo_id=photo_id,
        process_id=process.id,
    )
    await save_records(session, record)
    await change_returned_qty(session, order.id, line.product_id, body.qty)
    return record


async def release_quantity(session: Session, record: Return) -> None:
    """Make whatever was not received returnable again."""
    released_qty = record.qty - (record.received_qty or 0)
    await change_returned_qty(session, record.order_id, record.product_id, -released_qty)


async def lock_approved_return(context: Context, return_id: UUID) -> tuple[Dealer, Return]:
    dealer, record = await lock_dealer_record(context, Return, return_id)
    if record.state is not ReturnState.APPROVED:
        message = f"return_id={record.id} has state={record.state}; expected approved"
        raise ConflictError("wrongState", message, {"state": record.state})
    return dealer, record


async def close_return(context: Context, record: Return, state: ReturnState, note: str) -> None:
    record.state = state
    record.closed_at, record.closed_by_id = get_current_time(), context.user.id
    record.closing_note = note
    await release_quantity(context.session, record)


async def receive_return(context: Context, return_id: UUID, body: GoodsReceivedInput) -> None:
    dealer, record = await lock_approved_return(context, return_id)
    received_qty = body.received_qty or record.qty
    if received_qty > record.qty:
        message = f"receivedQty={received_qty} exceeds qty={record.qty}"
        raise InvalidInputError("tooLarge", message, {"max": record.qty}, field="receivedQty")
    record.received_qty = received_qty
    await close_return(context, record, ReturnState.CREDITED, body.note)

    credit = record.unit_price * received_qty
    await post_ledger_entry(
        context,
        dealer,
        EntryKind.RETURN_CREDIT,
        -credit,
        get_business_date(),
        reference_id=record.id,
        reference_number=record.return_number,
    )
    await send_message(
        context.session,
        await find_dealer_recipients(context.session, dealer.id, Permission.RETURN_READ),
        MessageKind.RETURN_CREDITED,
        RecordType.RETURN,
        record.id,
        MessageParams(actor_name=context.user.name, subject=record.return_number, amount=credit),
    )


async def cancel_return(context: Context, return_id: UUID, reason: str) -> None:
    _, record = await lock_approved_return(context, return_id)
    await close_return(context, record, ReturnState.CANCELLED, reason)
