"""What the order forms show before anything is written."""

from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_own_dealer_id, get_scope_filter
from dealerlane.catalog.offer import load_products_with_offer
from dealerlane.core.money import ZERO
from dealerlane.core.schemas import NamedReference
from dealerlane.ledger.credit import load_credit, project_credit
from dealerlane.master_data.customer import Customer
from dealerlane.master_data.dealer import Dealer, check_not_suspended
from dealerlane.orders.changes import price_change
from dealerlane.orders.lines import calculate_total, price_lines, to_line_inputs
from dealerlane.orders.models import Order
from dealerlane.orders.queries import get_order
from dealerlane.orders.schemas import (
    ChangeQuoteInput,
    OrderFormOutput,
    PricedLine,
    QuoteInput,
    QuoteOutput,
)
from dealerlane.processes.reviewers import find_reviewer


async def build_quote(
    context: Context, dealer: Dealer, lines: list[PricedLine], old_total: Decimal | None = None
) -> QuoteOutput:
    """`old_total` is set for an order change, which is always reviewed."""
    total = calculate_total(lines)
    credit = await project_credit(context.session, dealer, total - (old_total or ZERO))
    needs_review = credit.excess > 0 or old_total is not None
    reviewer = await find_reviewer(context.session, context.user) if needs_review else None
    return QuoteOutput(
        lines=lines,
        total=total,
        credit=credit,
        is_over_limit=credit.excess > 0,
        reviewer=NamedReference.model_validate(reviewer) if reviewer else None,
    )


async def quote_order(context: Context, body: QuoteInput) -> QuoteOutput:
    dealer = await load_record(context, Dealer, get_own_dealer_id(context.user))
    check_not_suspended(dealer)
    if body.customer_id:
        await load_record(context, Customer, body.customer_id, field="customerId")
    lines = await price_lines(context.session, dealer.id, body.lines)
    return await build_quote(context, dealer, lines)


async def quote_change(context: Context, body: ChangeQuoteInput) -> QuoteOutput:
    order = await load_record(context, Order, body.order_id, field="orderId")
    dealer = await load_record(context, Dealer, order.dealer_id)
    _, new_lines = await price_change(context.session, dealer, order, body.new_lines)
    return await build_quote(context, dealer, new_lines, order.total)


async def list_delivery_addresses(context: Context, dealer: Dealer) -> list[str]:
    last_address = (
        select(Order.delivery_address)
        .where(get_scope_filter(context.user, Order))
        .order_by(col(Order.id).desc())
        .limit(1)
    )
    return list(dict.fromkeys([*await context.session.exec(last_address), *dealer.addresses]))


async def prepare_order_form(context: Context, source_order_id: UUID | None) -> OrderFormOutput:
    session = context.session
    dealer = await load_record(context, Dealer, get_own_dealer_id(context.user))
    source = await get_order(context, source_order_id) if source_order_id else None
    source_lines = source.lines if source else []
    product_ids = [line.product_id for line in source_lines]
    _, offered_ids = await load_products_with_offer(session, dealer.id, product_ids)
    offered_lines = [line for line in source_lines if line.product_id in offered_ids]
    any_customer = select(Customer.id).where(get_scope_filter(context.user, Customer)).limit(1)
    return OrderFormOutput(
        credit=await load_credit(session, dealer),
        addresses=await list_delivery_addresses(context, dealer),
        has_customers=(await session.exec(any_customer)).first() is not None,
        source=source,
        lines=await price_lines(session, dealer.id, to_line_inputs(offered_lines)),
        unavailable_product_names=[
            line.product_name for line in source_lines if line.product_id not in offered_ids
        ],
    )
