"""Sets a requested price beside what the dealer pays today, for the form and the reviewer."""

from collections.abc import Collection
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.catalog.models import Product
from dealerlane.core.clock import get_business_date
from dealerlane.core.database import Session
from dealerlane.core.money import calculate_discount_percent
from dealerlane.master_data.dealer import Dealer, check_not_suspended
from dealerlane.pricing.models import PriceKind, PriceRequest, PriceState
from dealerlane.pricing.resolution import load_prices_in_force, resolve_unit_price
from dealerlane.pricing.schemas import (
    PriceComparisonOutput,
    PricePreviewOutput,
    PricePreviewQuery,
    PriceTerms,
)
from dealerlane.pricing.service import load_offered_product, require_dealer_id


async def compare_price(
    session: Session, dealer_id: UUID, product: Product, terms: PriceTerms
) -> PriceComparisonOutput:
    async def load_prices(day: date) -> list[PriceRequest]:
        return (await load_prices_in_force(session, dealer_id, [product.id], day))[product.id]

    today = get_business_date()
    first_day = max(terms.valid_from or today, today)
    prices_today = await load_prices(today)
    # A renewal starts after the price that it follows, so it competes with other prices.
    prices_at_start = prices_today if first_day == today else await load_prices(first_day)

    is_standing = terms.kind is PriceKind.STANDING
    # A quota spans orders, so a special price is compared with the price of a single unit.
    line_qty = terms.qty if is_standing and terms.qty else 1
    current = resolve_unit_price(product.list_price, prices_today, line_qty)
    price_at_start = resolve_unit_price(product.list_price, prices_at_start, line_qty).unit_price
    prices_by_minimum = {
        item.qty: item.price for item in prices_at_start if item.kind is PriceKind.STANDING
    }
    comparison = PriceComparisonOutput(
        list_price=product.list_price,
        current_price=current.unit_price,
        current_price_source=current.price_source,
        replaced_price=prices_by_minimum.get(line_qty) if is_standing else None,
    )
    if terms.price is None:
        return comparison

    comparison.discount_percent = calculate_discount_percent(product.list_price, terms.price)
    comparison.difference = terms.price - current.unit_price
    comparison.is_above_list = terms.price > product.list_price
    if terms.price >= price_at_start:
        comparison.prevailing_price = price_at_start
    elif terms.qty and not is_standing:
        comparison.quota_saving = (price_at_start - terms.price) * terms.qty
    return comparison


async def load_pending_prices(
    context: Context, dealer_id: UUID, product_ids: Collection[UUID]
) -> dict[UUID, Decimal]:
    """Return the price of each product's latest request in review that the user may see."""
    statement = (
        select(col(PriceRequest.product_id), col(PriceRequest.price))
        .where(
            get_scope_filter(context.user, PriceRequest),
            PriceRequest.dealer_id == dealer_id,
            col(PriceRequest.product_id).in_(product_ids),
            PriceRequest.state == PriceState.PENDING,
        )
        .order_by(col(PriceRequest.id))
    )
    return dict((await context.session.exec(statement)).all())


async def preview_price(context: Context, query: PricePreviewQuery) -> PricePreviewOutput:
    dealer_id = require_dealer_id(context.user, query.dealer_id)
    dealer = await load_record(context, Dealer, dealer_id, field="dealerId")
    check_not_suspended(dealer)
    product = await load_offered_product(context.session, dealer_id, query.product_id)
    comparison = await compare_price(context.session, dealer_id, product, query)
    pending_price = (await load_pending_prices(context, dealer_id, [product.id])).get(product.id)
    return PricePreviewOutput.model_validate(
        dict(comparison, dealer=dealer, product=product, pending_price=pending_price)
    )
