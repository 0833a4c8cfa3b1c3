"""Creates, edits, submits and cancels orders."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record, lock_dealer_record, lock_record
from dealerlane.access_control.scope import get_own_dealer_id
from dealerlane.core.date_checks import check_not_past
from dealerlane.core.errors import InvalidInputError
from dealerlane.core.numbering import generate_document_number
from dealerlane.ledger.credit import calculate_excess
from dealerlane.master_data.customer import Customer
from dealerlane.master_data.dealer import Dealer, check_not_suspended
from dealerlane.notifications.models import MessageKind, RecordType
from dealerlane.notifications.schemas import MessageParams
from dealerlane.notifications.service import find_dealer_recipients, send_message
from dealerlane.orders.lifecycle import advance_order, check_status, confirm_order
from dealerlane.orders.lines import (
    check_expected_total,
    count_quota,
    insert_lines,
    load_lines,
    price_lines,
    replace_lines,
    summarize_lines,
    to_line_inputs,
)
from dealerlane.orders.models import (
    ORDER_NUMBER_PREFIX,
    ORDER_NUMBER_SEQUENCE,
    Order,
    OrderEventKind,
    OrderStatus,
)
from dealerlane.orders.over_limit import request_over_limit_approval
from dealerlane.orders.sales import change_committed_lines
from dealerlane.orders.schemas import DraftPatch, OrderInput, PricedLine, SubmitInput
from dealerlane.pricing.quota import release_quota, reserve_quota

DRAFT_FIELDS = {"delivery_address", "requested_date", "customer_id", "reason"}


async def check_delivery(context: Context, requested_date: date, customer_id: UUID | None) -> None:
    check_not_past(requested_date, "requestedDate")
    if customer_id:
        await load_record(context, Customer, customer_id, field="customerId")


async def submit_priced_order(
    context: Context, dealer: Dealer, order: Order, lines: Sequence[PricedLine]
) -> None:
    await reserve_quota(context.session, count_quota(lines))
    if calculate_excess(dealer, order.total) > 0:
        await request_over_limit_approval(context, dealer, order, lines)
    else:
        advance_order(context, order, OrderStatus.SUBMITTED, OrderEventKind.SUBMITTED)
        await confirm_order(context, dealer, order, lines)


async def create_order(context: Context, body: OrderInput) -> Order:
    dealer = await lock_record(context, Dealer, get_own_dealer_id(context.user))
    check_not_suspended(dealer)
    await check_delivery(context, body.requested_date, body.customer_id)
    lines = await price_lines(context.session, dealer.id, body.lines)
    if not body.is_draft:
        check_expected_total(lines, body.expected_total)

    order = Order(
        order_number=await generate_document_number(
            context.session, ORDER_NUMBER_PREFIX, ORDER_NUMBER_SEQUENCE
        ),
        dealer_id=dealer.id,
        **body.model_dump(include=DRAFT_FIELDS, by_alias=False),
        **summarize_lines(lines),
    )
    # Written at the next flush, so a confirmed order needs no update after its insert.
    context.session.add(order)
    if body.is_draft:
        advance_order(context, order, OrderStatus.DRAFT, OrderEventKind.DRAFTED)
    else:
        await submit_priced_order(context, dealer, order, lines)
    await insert_lines(context.session, order, lines)
    return order


async def update_draft(
    context: Context, order_id: UUID, patch: DraftPatch
) -> tuple[Dealer, Order, list[PricedLine]]:
    """Apply `patch` and bring the draft to today's prices."""
    dealer, order = await lock_dealer_record(context, Order, order_id)
    check_status(order, OrderStatus.DRAFT)
    check_not_suspended(dealer)
    values = patch.model_dump(include=DRAFT_FIELDS, exclude_unset=True, by_alias=False)
    await check_delivery(context, patch.requested_date or order.requested_date, patch.customer_id)
    order.sqlmodel_update(values)

    line_inputs = patch.lines or to_line_inputs(await load_lines(context.session, order.id))
    lines = await price_lines(context.session, dealer.id, line_inputs)
    await replace_lines(context.session, order, lines)
    return dealer, order, lines


async def submit_draft(context: Context, order_id: UUID, body: SubmitInput) -> Order:
    dealer, order, lines = await update_draft(context, order_id, body)
    check_expected_total(lines, body.expected_total)
    await submit_priced_order(context, dealer, order, lines)
    return order


async def cancel_order(context: Context, order_id: UUID, reason: str | None) -> None:
    """A dealer cancels a draft. The sales side cancels a confirmed order, with a reason."""
    dealer, order = await lock_dealer_record(context, Order, order_id)
    if context.user.is_dealer:
        check_status(order, OrderStatus.DRAFT)
    else:
        check_status(order, OrderStatus.CONFIRMED)
        if reason is None:
            raise InvalidInputError("required", "reason is required", field="reason")
        lines = await load_lines(context.session, order.id)
        await change_committed_lines(context.session, dealer, order, old_lines=lines)
        await release_quota(context.session, count_quota(lines))
        await send_message(
            context.session,
            await find_dealer_recipients(context.session, dealer.id, Permission.ORDER_READ),
            MessageKind.ORDER_CANCELLED,
            RecordType.ORDER,
            order.id,
            MessageParams(
                actor_name=context.user.name, subject=order.order_number, amount=order.total
            ),
        )
    advance_order(context, order, OrderStatus.CANCELLED, OrderEventKind.CANCELLED, reason or "")
