"""A dealer's products, grouped by authorised line."""

from enum import StrEnum
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, func, select, true
from sqlmodel import col

from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.authorisations.queries import get_authorisations
from dealerlane.authorisations.schemas import AuthorisationOutput
from dealerlane.catalog.models import Authorisation, Product, ProductLine
from dealerlane.catalog.validity import TODAY
from dealerlane.core.database import AnySelect
from dealerlane.core.paging import Page, PageQuery, fetch_page
from dealerlane.core.schemas import ApiModel
from dealerlane.core.search import build_search_filter
from dealerlane.core.tables import get_columns
from dealerlane.master_data.dealer import Dealer
from dealerlane.orders.sales import MonthlyProductSales
from dealerlane.pricing.models import PriceRequest
from dealerlane.pricing.status import STATUS_FILTERS, PriceStatus
from dealerlane.reports.product_figures import (
    DealerProductOutput,
    build_excluded_filter,
    describe_products,
)
from dealerlane.reports.product_purchases import select_recent_purchases

SORT_KEYS = [
    col(Authorisation.valid_to),
    col(ProductLine.name),
    func.coalesce(col(Product.name), ""),
    func.coalesce(col(Product.id), col(Authorisation.id)),
]


class CatalogFilter(StrEnum):
    OWN_PRICE = "ownPrice"
    IN_REVIEW = "inReview"
    PURCHASED = "purchased"
    EXCLUDED = "excluded"


class CatalogQuery(PageQuery):
    filter: CatalogFilter | None = None


class CatalogRowOutput(ApiModel):
    authorisation: AuthorisationOutput
    product: DealerProductOutput | None = Field(description="Null for an expired or empty line")


def build_catalog_filter(
    user: Principal, dealer_id: UUID, catalog_filter: CatalogFilter
) -> ColumnElement[bool]:
    priced_ids = select(col(PriceRequest.product_id)).where(
        get_scope_filter(user, PriceRequest), col(PriceRequest.dealer_id) == dealer_id
    )
    match catalog_filter:
        case CatalogFilter.OWN_PRICE:
            return col(Product.id).in_(priced_ids.where(STATUS_FILTERS[PriceStatus.IN_FORCE]))
        case CatalogFilter.IN_REVIEW:
            return col(Product.id).in_(priced_ids.where(STATUS_FILTERS[PriceStatus.IN_REVIEW]))
        case CatalogFilter.PURCHASED:
            purchased_ids = select_recent_purchases(dealer_id, col(MonthlyProductSales.product_id))
            return col(Product.id).in_(purchased_ids)
        case CatalogFilter.EXCLUDED:
            return build_excluded_filter(dealer_id)


def select_catalog(user: Principal, dealer_id: UUID, query: CatalogQuery) -> AnySelect:
    is_excluded = build_excluded_filter(dealer_id).correlate(Product)
    # An expired line is one row, unless the user is looking for certain products.
    is_line_open = true() if query.search or query.filter else col(Authorisation.valid_to) >= TODAY
    is_listed = (
        (col(Product.product_line_id) == Authorisation.product_line_id)
        & ~col(Product.is_archived)
        & is_line_open
        & (~is_excluded if user.is_dealer else true())
    )
    statement = (
        select(
            *get_columns(Product),
            is_excluded.label("is_excluded"),
            col(Authorisation.id).label("authorisation_id"),
        )
        .join_from(Authorisation, ProductLine)
        .outerjoin(Product, is_listed)
        .where(col(Authorisation.dealer_id) == dealer_id, col(Authorisation.revoked_at).is_(None))
    )
    if query.search:
        names = [col(Product.name), col(ProductLine.name)]
        statement = statement.where(build_search_filter(query.search, names, [col(Product.code)]))
    if query.filter:
        statement = statement.where(build_catalog_filter(user, dealer_id, query.filter))
    return statement


async def list_catalog(
    context: Context, dealer_id: UUID, query: CatalogQuery
) -> Page[CatalogRowOutput]:
    await load_record(context, Dealer, dealer_id)
    statement = select_catalog(context.user, dealer_id, query)
    page = await fetch_page(context.session, statement, query, SORT_KEYS)
    rows = page["items"]
    authorisations = await get_authorisations(context, {row["authorisation_id"] for row in rows})
    authorisations_by_id = {authorisation.id: authorisation for authorisation in authorisations}
    products = await describe_products(context, dealer_id, [row for row in rows if row["id"]])
    items = [
        CatalogRowOutput(authorisation=authorisation, product=products.get(row["id"]))
        for row in rows
        # A line may be revoked between the two statements.
        if (authorisation := authorisations_by_id.get(row["authorisation_id"]))
    ]
    return Page(items=items, next_cursor=page["next_cursor"])
