"""Status changes. Callers hold the locks on the dealer and the order."""

from uuid import UUID

from dealerlane.access_control.principals import Context
from dealerlane.core.clock import get_current_time
from dealerlane.core.errors import ConflictError
from dealerlane.ledger.service import change_uninvoiced_amount
from dealerlane.master_data.dealer import Dealer
from dealerlane.orders.models import Order, OrderEvent, OrderEventKind, OrderStatus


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
            kind=kind,
            status=status,
            user_id=context.user.id,
            comment=comment,
            process_id=process_id,
        )
    )


def confirm_order(
    context: Context, dealer: Dealer, order: Order, process_id: UUID | None = None
) -> None:
    change_uninvoiced_amount(dealer, order.total)
    order.confirmed_at = dealer.last_order_at = get_current_time()
    advance_order(
        context, order, OrderStatus.CONFIRMED, OrderEventKind.CONFIRMED, process_id=process_id
    )
