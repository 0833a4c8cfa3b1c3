"""Which products a dealer may order today."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam
from sqlmodel import col, select

from dealerlane.catalog.models import Authorisation, Product, ProductExclusion
from dealerlane.core.clock import get_business_date
from dealerlane.core.database import Session

# A filter on `Product`. Execute it with the values from `get_offer_params`.
IS_ON_OFFER: ColumnElement[bool] = (
    ~col(Product.is_archived)
    & col(Product.product_line_id).in_(
        select(Authorisation.product_line_id)
        .where(
            Authorisation.dealer_id == bindparam("offer_dealer_id"),
            col(Authorisation.revoked_at).is_(None),
            Authorisation.valid_to >= bindparam("offer_date"),
        )
        .correlate(None)
    )
    & col(Product.id).not_in(
        select(ProductExclusion.product_id)
        .where(ProductExclusion.dealer_id == bindparam("offer_dealer_id"))
        .correlate(None)
    )
)
PRODUCTS_WITH_OFFER = select(Product, IS_ON_OFFER).where(
    col(Product.id) == any_(bindparam("product_ids"))
)


def get_offer_params(dealer_id: UUID) -> dict[str, object]:
    return {"offer_dealer_id": dealer_id, "offer_date": get_business_date()}


async def load_products_with_offer(
    session: Session, dealer_id: UUID, product_ids: Collection[UUID]
) -> tuple[dict[UUID, Product], set[UUID]]:
    """Return the products by id, and the ids of those that are on offer to the dealer."""
    params = {**get_offer_params(dealer_id), "product_ids": list(product_ids)}
    rows = (await session.exec(PRODUCTS_WITH_OFFER, params=params)).all()
    products = {product.id: product for product, _ in rows}
    return products, {product.id for product, is_on_offer in rows if is_on_offer}
