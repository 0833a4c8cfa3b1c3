"""Changes to a confirmed order.

While a change is pending, the order holds the larger of its old and new quota of each special
price, so that either outcome can be applied.
"""

from collections.abc import Sequence
from typing import Any

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import lock_dealer_record
from dealerlane.core.database import Session, save_records
from dealerlane.core.errors import ConflictError, InvalidInputError
from dealerlane.core.tables import generate_id
from dealerlane.ledger.credit import calculate_excess
from dealerlane.master_data.dealer import Dealer, check_not_suspended
from dealerlane.orders.lifecycle import advance_order, check_status
from dealerlane.orders.lines import (
    calculate_total,
    check_expected_total,
    count_quota,
    load_lines,
    price_lines,
    replace_lines,
)
from dealerlane.orders.models import Order, OrderEventKind, OrderRevision, OrderStatus
from dealerlane.orders.revisions import dump_lines, lock_reviewed_order, parse_lines
from dealerlane.orders.sales import change_committed_lines
from dealerlane.orders.schemas import ChangeInput, LineInput, PricedLine
from dealerlane.pricing.quota import release_quota, reserve_quota
from dealerlane.processes.models import Process, ProcessState, ProcessType
from dealerlane.processes.schemas import ApprovalInput
from dealerlane.processes.service import start_process


def count_changed_lines(old_lines: Sequence[PricedLine], new_lines: Sequence[PricedLine]) -> int:
    old_items = {(line.product_id, line.qty) for line in old_lines}
    new_items = {(line.product_id, line.qty) for line in new_lines}
    return len({product_id for product_id, _ in old_items ^ new_items})


async def price_change(
    session: Session, dealer: Dealer, order: Order, line_inputs: Sequence[LineInput]
) -> tuple[Sequence[PricedLine], list[PricedLine]]:
    """Return the old and the new lines. A suspended dealer may only reduce an order."""
    check_status(order, OrderStatus.CONFIRMED)
    old_lines = await load_lines(session, order.id)
    old_quantities = {line.product_id: line.qty for line in old_lines}
    if any(line.qty > old_quantities.get(line.product_id, 0) for line in line_inputs):
        check_not_suspended(dealer)
    return old_lines, await price_lines(session, dealer.id, line_inputs, old_lines, "newLines")


async def request_change(context: Context, body: ChangeInput) -> Process:
    dealer, order = await lock_dealer_record(context, Order, body.order_id, field="orderId")
    old_lines, new_lines = await price_change(context.session, dealer, order, body.new_lines)
    changed_line_count = count_changed_lines(old_lines, new_lines)
    if changed_line_count == 0:
        raise InvalidInputError("noChange", "newLines equal the order's lines", field="newLines")
    check_expected_total(new_lines, body.expected_total)
    await reserve_quota(context.session, count_quota(new_lines) - count_quota(old_lines))

    process = await start_process(
        context,
        ProcessType.ORDER_CHANGE,
        generate_id(),
        dealer_id=dealer.id,
        subject=order.order_number,
        amount=calculate_total(new_lines) - order.total,
        summary={"changedLineCount": changed_line_count},
    )
    revision = OrderRevision(
        id=process.ref_id,
        order_id=order.id,
        dealer_id=dealer.id,
        process_id=process.id,
        old_lines=dump_lines(old_lines),
        new_lines=dump_lines(new_lines),
        reason=body.reason,
    )
    await save_records(context.session, revision)
    order.process_id = process.id
    kind = OrderEventKind.CHANGE_REQUESTED
    advance_order(context, order, OrderStatus.CHANGE_PENDING, kind, body.reason, process.id)
    return process


async def approve_change(
    context: Context, process: Process, approval: ApprovalInput
) -> dict[str, Any]:
    dealer, order, revision = await lock_reviewed_order(context.session, process)
    old_lines, new_lines = parse_lines(revision.old_lines), parse_lines(revision.new_lines)
    increase = calculate_total(new_lines) - order.total
    if increase > 0:
        check_not_suspended(dealer)
    excess = calculate_excess(dealer, increase)
    if excess and not approval.accept_over_limit:
        message = f"The change passes the credit limit by excess={excess}; send acceptOverLimit"
        raise ConflictError("overLimitNotAccepted", message, {"excess": excess})

    await change_committed_lines(
        context.session, dealer, order, old_lines=old_lines, new_lines=new_lines
    )
    await release_quota(context.session, count_quota(old_lines) - count_quota(new_lines))
    await replace_lines(context.session, order, new_lines)
    kind = OrderEventKind.CHANGE_APPROVED
    advance_order(context, order, OrderStatus.CONFIRMED, kind, process_id=process.id)
    return {"excess": excess} if excess else {}


async def decline_change(context: Context, process: Process) -> None:
    _, order, revision = await lock_reviewed_order(context.session, process)
    old_lines, new_lines = parse_lines(revision.old_lines), parse_lines(revision.new_lines)
    await release_quota(context.session, count_quota(new_lines) - count_quota(old_lines))
    is_rejected = process.state is ProcessState.REJECTED
    kind = OrderEventKind.CHANGE_REJECTED if is_rejected else OrderEventKind.CHANGE_WITHDRAWN
    advance_order(context, order, OrderStatus.CONFIRMED, kind, process_id=process.id)
