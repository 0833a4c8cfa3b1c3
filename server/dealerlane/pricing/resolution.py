"""Finds the unit price of an order line."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import any_, bindparam
from sqlmodel import col, select

from dealerlane.catalog.validity import TODAY
from dealerlane.core.clock import get_business_date
from dealerlane.core.database import Session
from dealerlane.pricing.models import PriceKind, PriceRequest, PriceSource
from dealerlane.pricing.status import IS_REPLACED, IS_VALID_TODAY

VALID_PRICES = (
    select(PriceRequest)
    .where(
        PriceRequest.dealer_id == bindparam("dealer_id"),
        col(PriceRequest.product_id) == any_(bindparam("product_ids")),
        IS_VALID_TODAY,
        ~IS_REPLACED,
    )
    .order_by(col(PriceRequest.approved_at))
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True, slots=True)
class ResolvedPrice:
    unit_price: Decimal
    price_source: PriceSource
    price_request_id: UUID | None = None
    minimum_qty: int = 1


async def load_prices_in_force(
    session: Session, dealer_id: UUID, product_ids: Collection[UUID], day: date | None = None
) -> defaultdict[UUID, list[PriceRequest]]:
    """Return the prices of `day` (default today) by product, with used-up special prices."""
    params = {
        "dealer_id": dealer_id,
        "product_ids": list(product_ids),
        TODAY.key: day or get_business_date(),
    }
    prices_by_product: defaultdict[UUID, list[PriceRequest]] = defaultdict(list)
    for price in await session.exec(VALID_PRICES, params=params):
        prices_by_product[price.product_id].append(price)
    return prices_by_product


def resolve_unit_price(
    list_price: Decimal,
    prices: Sequence[PriceRequest],
    qty: int,
    own_reservations: Mapping[UUID, int] | None = None,
) -> ResolvedPrice:
    """Return the lowest price that applies to `qty`. `own_reservations` count as available quota.

    A tie goes to the price that uses no quota, and then to the quota that expires first.
    """
    candidates = [ResolvedPrice(list_price, PriceSource.LIST)]
    for price in sorted(prices, key=lambda item: (item.kind is PriceKind.SPECIAL, item.valid_to)):
        remaining_qty = price.qty - price.reserved_qty + (own_reservations or {}).get(price.id, 0)
        if price.kind is PriceKind.STANDING and qty >= price.qty:
            candidates.append(ResolvedPrice(price.price, PriceSource.STANDING, price.id, price.qty))
        elif price.kind is PriceKind.SPECIAL and qty <= remaining_qty:
            candidates.append(ResolvedPrice(price.price, PriceSource.SPECIAL, price.id))
    return min(candidates, key=lambda candidate: candidate.unit_price)
