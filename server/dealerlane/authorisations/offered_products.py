from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.authorisations.schemas import OfferedProductOutput
from dealerlane.catalog.models import Product, ProductLine
from dealerlane.catalog.offer import IS_ON_OFFER, get_offer_params
from dealerlane.core.paging import Page, PageQuery, fetch_page
from dealerlane.core.search import build_search_filter
from dealerlane.core.tables import get_columns
from dealerlane.master_data.dealer import Dealer
from dealerlane.pricing.resolution import load_prices_in_force, resolve_unit_price

OFFERED_PRODUCTS = (
    select(*get_columns(Product), col(ProductLine.name).label("product_line_name"))
    .join_from(Product, ProductLine)
    .where(IS_ON_OFFER)
)


async def list_offered_products(
    context: Context, dealer_id: UUID, query: PageQuery
) -> Page[OfferedProductOutput]:
    await load_record(context, Dealer, dealer_id)
    statement = OFFERED_PRODUCTS.params(get_offer_params(dealer_id))
    if query.search:
        names = [col(Product.name), col(ProductLine.name)]
        statement = statement.where(build_search_filter(query.search, names, [col(Product.code)]))
    page = await fetch_page(context.session, statement, query, [col(Product.name), col(Product.id)])

    product_ids = [product["id"] for product in page["items"]]
    prices = await load_prices_in_force(context.session, dealer_id, product_ids)
    for product in page["items"]:
        price = resolve_unit_price(product["list_price"], prices[product["id"]], qty=1)
        product.update(unit_price=price.unit_price, price_source=price.price_source)
    return Page[OfferedProductOutput].model_validate(page)
