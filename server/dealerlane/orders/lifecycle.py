"""Status changes. Callers hold the locks on the dealer and the order."""

from collections.abc import Sequence
from uuid import UUID

from dealerlane.access_control.principals import Context
from dealerlane.core.clock import get_current_time, to_business_date
from dealerlane.core.errors import ConflictError
from dealerlane.master_data.dealer import Dealer
from dealerlane.orders.models import Order, OrderEvent, OrderEventKind, OrderStatus
from dealerlane.orders.sales import change_committed_lines
from dealerlane.orders.schemas import PricedLine


def check_status(order: Order, *expected_statuses: OrderStatus) -> None:
    if order.status not in expected_statuses:
        raise ConflictError(
            "wrongState",
            f"order_id={order.id} has status={order.status}; "
            f"expected {' or '.join(expected_statuses)}",
            {"status": order.status},
        )


def advance_order(
    context: Context,
    order: Order,
    status: OrderStatus,
    kind: OrderEventKind,
    comment: str = "",
    process_id: UUID | None = None,
) -> None:
    """Set the status of an order and add the step to its timeline."""
    order.status = status
    context.session.add(
        OrderEvent(
            order_id=order.id,
            dealer_id=order.dealer_id,
            order_number=order.order_number,
            kind=kind,
            status=status,
            user_id=context.user.id,
            comment=comment,
            process_id=process_id,
        )
    )


async def confirm_order(
    context: Context,
    dealer: Dealer,
    order: Order,
    lines: Sequence[PricedLine],
    process_id: UUID | None = None,
) -> None:
    order.confirmed_at = dealer.last_order_at = get_current_time()
    order.sales_month = f"{to_business_date(order.confirmed_at):%Y-%m}"
    advance_order(
        context, order, OrderStatus.CONFIRMED, OrderEventKind.CONFIRMED, process_id=process_id
    )
    await change_committed_lines(context.session, dealer, order, new_lines=lines)
