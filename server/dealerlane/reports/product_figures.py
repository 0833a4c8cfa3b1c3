"""A product as one dealer has it: today's price, the other prices on offer, and purchases."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, exists
from sqlmodel import col

from dealerlane.access_control.principals import Context
from dealerlane.catalog.models import Product, ProductExclusion
from dealerlane.core.database import Row
from dealerlane.core.money import calculate_discount_percent
from dealerlane.core.schemas import ApiModel, Money, Percent
from dealerlane.pricing.comparison import load_pending_prices
from dealerlane.pricing.models import PriceKind, PriceRequest, PriceSource
from dealerlane.pricing.resolution import load_prices_in_force, resolve_unit_price
from dealerlane.reports.product_purchases import sum_purchased_quantities


class QuotaOutput(ApiModel):
    qty: int
    remaining_qty: int


class VolumePriceOutput(ApiModel):
    price: Money
    minimum_qty: int


class DealerProductOutput(ApiModel):
    id: UUID
    code: str
    name: str
    unit: str
    is_excluded: bool
    list_price: Money
    unit_price: Money = Field(description="Today's price of a line of one unit")
    price_source: PriceSource
    discount_percent: Percent
    quota: QuotaOutput | None = Field(description="When `priceSource` is special")
    volume_prices: list[VolumePriceOutput] = Field(description="Each is lower than the last")
    pending_price: Money | None = Field(description="The latest request that is in review")
    purchased_qty: int = Field(description="In this month and the 11 before it")


def build_excluded_filter(dealer_id: UUID) -> ColumnElement[bool]:
    return exists().where(
        col(ProductExclusion.dealer_id) == dealer_id, col(ProductExclusion.product_id) == Product.id
    )


def list_volume_prices(product: Row, prices: Sequence[PriceRequest]) -> list[VolumePriceOutput]:
    """Return the standing prices that a line gains by reaching their minimum."""
    volume_prices = []
    for price in sorted(prices, key=lambda item: item.qty):
        if price.kind is PriceKind.STANDING and price.qty > 1:
            resolved = resolve_unit_price(product["list_price"], prices, price.qty)
            if resolved.price_request_id == price.id:
                volume_prices.append(VolumePriceOutput(price=price.price, minimum_qty=price.qty))
    return volume_prices


def describe_prices(product: Row, prices: Sequence[PriceRequest]) -> Row:
    current = resolve_unit_price(product["list_price"], prices, qty=1)
    quota = None
    if current.price_source is PriceSource.SPECIAL:
        special = next(price for price in prices if price.id == current.price_request_id)
        quota = QuotaOutput(qty=special.qty, remaining_qty=special.qty - special.reserved_qty)
    return {
        "unit_price": current.unit_price,
        "price_source": current.price_source,
        "discount_percent": calculate_discount_percent(product["list_price"], current.unit_price),
        "quota": quota,
        "volume_prices": list_volume_prices(product, prices),
    }


async def describe_products(
    context: Context, dealer_id: UUID, products: Sequence[Row]
) -> dict[UUID, DealerProductOutput]:
    """`products` hold the columns of `Product` and `is_excluded`. It runs three statements."""
    product_ids = [product["id"] for product in products]
    prices = await load_prices_in_force(context.session, dealer_id, product_ids)
    pending_prices = await load_pending_prices(context, dealer_id, product_ids)
    quantities = await sum_purchased_quantities(context.session, dealer_id, product_ids)
    return {
        product["id"]: DealerProductOutput(
            **product,
            **describe_prices(product, prices[product["id"]]),
            pending_price=pending_prices.get(product["id"]),
            purchased_qty=quantities.get(product["id"], 0),
        )
        for product in products
    }
