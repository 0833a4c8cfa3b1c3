"""The review of an order that passes the credit limit."""

from collections.abc import Sequence
from typing import Any

from dealerlane.access_control.principals import Context
from dealerlane.core.database import save_records
from dealerlane.ledger.credit import calculate_excess
from dealerlane.master_data.dealer import Dealer, check_not_suspended
from dealerlane.orders.lifecycle import advance_order, confirm_order
from dealerlane.orders.lines import count_quota
from dealerlane.orders.models import Order, OrderEventKind, OrderRevision, OrderStatus
from dealerlane.orders.revisions import dump_lines, lock_reviewed_order, parse_lines
from dealerlane.orders.schemas import PricedLine
from dealerlane.pricing.quota import release_quota
from dealerlane.processes.models import Process, ProcessState, ProcessType
from dealerlane.processes.schemas import ApprovalInput
from dealerlane.processes.service import start_process


async def request_over_limit_approval(
    context: Context, dealer: Dealer, order: Order, lines: Sequence[PricedLine]
) -> None:
    process = await start_process(
        context,
        ProcessType.OVER_LIMIT,
        order.id,
        dealer_id=dealer.id,
        subject=order.order_number,
        amount=order.total,
        summary={"excess": calculate_excess(dealer, order.total)},
    )
    revision = OrderRevision(
        order_id=order.id,
        dealer_id=dealer.id,
        process_id=process.id,
        old_lines=[],
        new_lines=dump_lines(lines),
        reason=order.reason,
    )
    await save_records(context.session, revision)
    order.process_id = process.id
    kind = OrderEventKind.OVER_LIMIT_REQUESTED
    advance_order(context, order, OrderStatus.OVER_LIMIT_PENDING, kind, order.reason, process.id)


async def approve_over_limit(
    context: Context, process: Process, _: ApprovalInput
) -> dict[str, Any]:
    dealer, order, revision = await lock_reviewed_order(context.session, process)
    check_not_suspended(dealer)
    excess = calculate_excess(dealer, order.total)
    await confirm_order(context, dealer, order, parse_lines(revision.new_lines), process.id)
    return {"excess": excess} if excess else {}


async def decline_over_limit(context: Context, process: Process) -> None:
    _, order, revision = await lock_reviewed_order(context.session, process)
    await release_quota(context.session, count_quota(parse_lines(revision.new_lines)))
    is_rejected = process.state is ProcessState.REJECTED
    kind = (
        OrderEventKind.OVER_LIMIT_REJECTED if is_rejected else OrderEventKind.OVER_LIMIT_WITHDRAWN
    )
    advance_order(context, order, OrderStatus.DRAFT, kind, process_id=process.id)
