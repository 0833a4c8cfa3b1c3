"""What shipments, deliveries, returns and closing do to an order.

Callers hold the locks on the dealer and the order. Quantities are keyed by product id.
"""

from collections.abc import Callable, Mapping, Sequence
from uuid import UUID

from sqlalchemy import case, update
from sqlmodel import col

from dealerlane.access_control.principals import Context
from dealerlane.core.database import Session
from dealerlane.core.errors import ConflictError
from dealerlane.master_data.dealer import Dealer
from dealerlane.orders.lifecycle import advance_order, check_status
from dealerlane.orders.lines import count_quota, load_lines
from dealerlane.orders.models import Order, OrderEventKind, OrderLine, OrderStatus
from dealerlane.orders.sales import change_committed_lines
from dealerlane.orders.schemas import OrderLineOutput
from dealerlane.pricing.quota import release_quota

Quantities = Mapping[UUID, int]


async def add_to_lines(
    session: Session, order_id: UUID, counter: int, quantities: Quantities
) -> None:
    """Add `quantities` to `counter`, a column of `OrderLine`, in one statement."""
    product_id = col(OrderLine.product_id)
    await session.exec(
        update(OrderLine)
        .where(col(OrderLine.order_id) == order_id, product_id.in_(quantities))
        .values({col(counter): col(counter) + case(dict(quantities), value=product_id)})
        .execution_options(synchronize_session=False)
    )


def has_remainder(lines: Sequence[OrderLineOutput]) -> bool:
    return any(line.remaining_qty for line in lines)


def has_returnable_qty(lines: Sequence[OrderLineOutput]) -> bool:
    return any(line.returnable_qty for line in lines)


def can_void_shipment(lines: Sequence[OrderLineOutput], quantities: Quantities) -> bool:
    """A return belongs to an order line, so the line's other shipments must cover its returns."""
    return all(quantities.get(line.product_id, 0) <= line.returnable_qty for line in lines)


async def complete_if_fulfilled(context: Context, order: Order) -> None:
    lines = await load_lines(context.session, order.id)
    if all(line.delivered_qty + line.closed_qty == line.qty for line in lines):
        advance_order(context, order, OrderStatus.COMPLETED, OrderEventKind.COMPLETED)


async def apply_shipment(
    context: Context, order: Order, quantities: Quantities, comment: str
) -> None:
    await add_to_lines(context.session, order.id, OrderLine.shipped_qty, quantities)
    order.is_returnable = True
    order.is_partly_shipped = has_remainder(await load_lines(context.session, order.id))
    advance_order(context, order, OrderStatus.SHIPPED, OrderEventKind.SHIPPED, comment)


async def revert_shipment(
    context: Context, order: Order, quantities: Quantities, reason: str
) -> None:
    if not can_void_shipment(await load_lines(context.session, order.id), quantities):
        message = f"shipped_qty would fall below returned_qty for order_id={order.id}"
        raise ConflictError("shipmentHasReturn", message)
    negated_quantities = {product_id: -qty for product_id, qty in quantities.items()}
    await add_to_lines(context.session, order.id, OrderLine.shipped_qty, negated_quantities)

    lines = await load_lines(context.session, order.id)
    order.is_returnable = has_returnable_qty(lines)
    order.is_partly_shipped = any(line.shipped_qty or line.closed_qty for line in lines)
    status = OrderStatus.SHIPPED if order.is_partly_shipped else OrderStatus.CONFIRMED
    advance_order(context, order, status, OrderEventKind.SHIPMENT_VOIDED, reason)


async def apply_delivery(context: Context, order: Order, quantities: Quantities) -> None:
    await add_to_lines(context.session, order.id, OrderLine.delivered_qty, quantities)
    await complete_if_fulfilled(context, order)


async def change_returned_qty(
    session: Session, order_id: UUID, product_id: UUID, change: int
) -> None:
    await add_to_lines(session, order_id, OrderLine.returned_qty, {product_id: change})
    lines = await load_lines(session, order_id)
    order = await session.get_one(Order, order_id)
    order.is_returnable = has_returnable_qty(lines)


def resize_lines(
    lines: Sequence[OrderLineOutput], get_qty: Callable[[OrderLineOutput], int]
) -> list[OrderLineOutput]:
    """Return copies of `lines` with `qty` from `get_qty`, without those for which it is 0."""
    return [line.model_copy(update={"qty": get_qty(line)}) for line in lines if get_qty(line)]


async def close_remainder(context: Context, dealer: Dealer, order: Order, reason: str) -> None:
    """Give up what has not shipped, which releases its credit and its special-price quota."""
    check_status(order, OrderStatus.SHIPPED)
    lines = await load_lines(context.session, order.id)
    remainder = resize_lines(lines, lambda line: line.remaining_qty)
    if not remainder:
        raise ConflictError("nothingToClose", f"order_id={order.id} has no unshipped quantity")

    quantities = {line.product_id: line.qty for line in remainder}
    await add_to_lines(context.session, order.id, OrderLine.closed_qty, quantities)
    await release_quota(context.session, count_quota(remainder))
    await change_committed_lines(
        context.session,
        dealer,
        order,
        old_lines=resize_lines(lines, lambda line: line.qty - line.closed_qty),
        new_lines=resize_lines(lines, lambda line: line.shipped_qty),
    )
    order.is_partly_shipped = False
    advance_order(context, order, OrderStatus.SHIPPED, OrderEventKind.REMAINDER_CLOSED, reason)
    await complete_if_fulfilled(context, order)
