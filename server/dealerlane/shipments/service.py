"""Records, tracks, delivers and voids shipments."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlmodel import select

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import lock_dealer_record, lock_unscoped_record
from dealerlane.core.clock import get_current_time
from dealerlane.core.database import Session, insert_rows, save_records
from dealerlane.core.errors import ConflictError, InvalidInputError
from dealerlane.core.numbering import generate_document_number
from dealerlane.notifications.models import MessageKind, RecordType
from dealerlane.notifications.schemas import MessageParams
from dealerlane.notifications.service import find_dealer_recipients, send_message
from dealerlane.orders import fulfilment
from dealerlane.orders.lifecycle import check_status
from dealerlane.orders.lines import calculate_total, load_lines
from dealerlane.orders.models import Order, OrderStatus
from dealerlane.orders.schemas import LineInput, OrderLineOutput, PricedLine
from dealerlane.shipments.models import (
    SHIPMENT_NUMBER_SEQUENCE,
    LogisticsEvent,
    LogisticsEventKind,
    Shipment,
    ShipmentLine,
    ShipmentStatus,
)
from dealerlane.shipments.schemas import LogisticsEventInput, ShipmentInput

MAX_CLOCK_SKEW = timedelta(minutes=5)


def match_order_lines(
    order_lines: Sequence[OrderLineOutput], line_inputs: Sequence[LineInput]
) -> list[PricedLine]:
    """Return the order's lines with the quantities of `line_inputs`."""
    lines_by_product = {line.product_id: line for line in order_lines}
    matched_lines: list[PricedLine] = []
    for index, line_input in enumerate(line_inputs):
        line = lines_by_product.get(line_input.product_id)
        if line is None:
            message = f"productId={line_input.product_id} is not in the order"
            raise InvalidInputError("productNotInOrder", message, field=f"lines.{index}.productId")
        if line_input.qty > line.remaining_qty:
            raise InvalidInputError(
                "exceedsRemaining",
                f"qty={line_input.qty} exceeds remaining_qty={line.remaining_qty}",
                {"max": line.remaining_qty},
                field=f"lines.{index}.qty",
            )
        matched_lines.append(line.model_copy(update={"qty": line_input.qty}))
    return matched_lines


async def insert_shipment(
    session: Session, order: Order, body: ShipmentInput, lines: Sequence[PricedLine]
) -> Shipment:
    shipment = Shipment(
        shipment_number=await generate_document_number(session, "SH", SHIPMENT_NUMBER_SEQUENCE),
        dealer_id=order.dealer_id,
        order_id=order.id,
        order_number=order.order_number,
        carrier=body.carrier,
        tracking_number=body.tracking_number,
        amount=calculate_total(lines),
        line_count=len(lines),
        first_product_name=lines[0].product_name,
    )
    await save_records(session, shipment)
    rows = [
        line.model_dump(include={"product_id", "qty", "unit_price"}, by_alias=False)
        | {"shipment_id": shipment.id, "line_index": index}
        for index, line in enumerate(lines)
    ]
    await insert_rows(session, ShipmentLine, rows)
    return shipment


async def record_event(
    context: Context, shipment: Shipment, kind: LogisticsEventKind, **fields: Any
) -> None:
    event = LogisticsEvent(shipment_id=shipment.id, kind=kind, user_id=context.user.id, **fields)
    await save_records(context.session, event)


async def create_shipment(context: Context, body: ShipmentInput) -> Shipment:
    session = context.session
    dealer, order = await lock_dealer_record(context, Order, body.order_id, field="orderId")
    check_status(order, OrderStatus.CONFIRMED, OrderStatus.SHIPPED)
    lines = match_order_lines(await load_lines(session, order.id), body.lines)
    shipment = await insert_shipment(session, order, body, lines)
    await record_event(context, shipment, LogisticsEventKind.SHIPPED)

    quantities = {line.product_id: line.qty for line in lines}
    comment = f"{shipment.carrier} {shipment.tracking_number}"
    await fulfilment.apply_shipment(context, order, quantities, comment)
    await send_message(
        session,
        await find_dealer_recipients(session, dealer.id, Permission.SHIPMENT_READ),
        MessageKind.ORDER_SHIPPED,
        RecordType.SHIPMENT,
        shipment.id,
        MessageParams(
            actor_name=context.user.name, subject=order.order_number, amount=shipment.amount
        ),
    )
    return shipment


async def lock_shipment_in_transit(context: Context, shipment_id: UUID) -> Shipment:
    _, shipment = await lock_dealer_record(context, Shipment, shipment_id)
    if shipment.status is not ShipmentStatus.IN_TRANSIT:
        message = f"shipment_id={shipment.id} has status={shipment.status}; expected inTransit"
        raise ConflictError("wrongState", message, {"status": shipment.status})
    return shipment


async def load_quantities(session: Session, shipment_id: UUID) -> dict[UUID, int]:
    statement = select(ShipmentLine.product_id, ShipmentLine.qty)
    return dict((await session.exec(statement.filter_by(shipment_id=shipment_id))).all())


async def add_logistics_event(
    context: Context, shipment_id: UUID, body: LogisticsEventInput
) -> None:
    shipment = await lock_shipment_in_transit(context, shipment_id)
    now = get_current_time()
    occurred_at = body.occurred_at or now
    if not shipment.created_at - MAX_CLOCK_SKEW <= occurred_at <= now + MAX_CLOCK_SKEW:
        message = f"time={occurred_at} is not between created_at={shipment.created_at} and now"
        raise InvalidInputError("eventTimeOutOfRange", message, field="time")
    await record_event(
        context,
        shipment,
        LogisticsEventKind.UPDATE,
        occurred_at=min(max(occurred_at, shipment.created_at), now),
        location=body.location,
        description=body.description,
    )


async def deliver_shipment(context: Context, shipment_id: UUID) -> None:
    shipment = await lock_shipment_in_transit(context, shipment_id)
    order = await lock_unscoped_record(context.session, Order, shipment.order_id)
    shipment.status, shipment.delivered_at = ShipmentStatus.DELIVERED, get_current_time()
    await record_event(context, shipment, LogisticsEventKind.DELIVERED)
    quantities = await load_quantities(context.session, shipment.id)
    await fulfilment.apply_delivery(context, order, quantities)


async def void_shipment(context: Context, shipment_id: UUID, reason: str) -> None:
    shipment = await lock_shipment_in_transit(context, shipment_id)
    if shipment.invoice_id:
        message = f"shipment_id={shipment.id} is on invoice_id={shipment.invoice_id}"
        raise ConflictError("shipmentInvoiced", message)
    order = await lock_unscoped_record(context.session, Order, shipment.order_id)
    quantities = await load_quantities(context.session, shipment.id)
    await fulfilment.revert_shipment(context, order, quantities, reason)
    shipment.status, shipment.voided_at = ShipmentStatus.VOIDED, get_current_time()
    await record_event(context, shipment, LogisticsEventKind.VOIDED, description=reason)
