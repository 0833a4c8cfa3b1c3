from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_row
from dealerlane.catalog.models import Product, ProductLine
from dealerlane.catalog.schemas import (
    ProductLineOutput,
    ProductLineQuery,
    ProductOutput,
    ProductQuery,
)
from dealerlane.core.paging import Page, fetch_page
from dealerlane.core.search import build_reference_filter, build_search_filter
from dealerlane.core.search_text import build_text_filter
from dealerlane.core.tables import get_columns

PRODUCT_LINES = select(
    *get_columns(ProductLine),
    select(func.count())
    .where(col(Product.product_line_id) == ProductLine.id, ~col(Product.is_archived))
    .label("product_count"),
)
PRODUCTS = select(
    *get_columns(Product), col(ProductLine.name).label("product_line_name")
).join_from(Product, ProductLine)


async def list_product_lines(context: Context, query: ProductLineQuery) -> Page[ProductLineOutput]:
    statement = PRODUCT_LINES.where(col(ProductLine.is_archived) == query.is_archived)
    if query.search:
        statement = statement.where(build_search_filter(query.search, [col(ProductLine.name)]))
    sort_keys = [col(ProductLine.name), col(ProductLine.id)]
    page = await fetch_page(context.session, statement, query, sort_keys)
    return Page[ProductLineOutput].model_validate(page)


async def get_product_line(context: Context, line_id: UUID) -> ProductLineOutput:
    row = await load_row(context, PRODUCT_LINES, ProductLine, line_id)
    return ProductLineOutput.model_validate(row)


async def list_products(context: Context, query: ProductQuery) -> Page[ProductOutput]:
    statement = PRODUCTS.where(col(Product.is_archived) == query.is_archived)
    if query.product_line_id:
        statement = statement.where(col(Product.product_line_id) == query.product_line_id)
    if query.search:
        is_line = build_search_filter(query.search, [col(ProductLine.name)])
        line_id = col(Product.product_line_id)
        statement = statement.where(
            build_text_filter(query.search, col(Product.search_text))
            | await build_reference_filter(context.session, line_id, ProductLine, is_line)
        )
    page = await fetch_page(context.session, statement, query, [col(Product.name), col(Product.id)])
    return Page[ProductOutput].model_validate(page)


async def get_product(context: Context, product_id: UUID) -> ProductOutput:
    return ProductOutput.model_validate(await load_row(context, PRODUCTS, Product, product_id))
