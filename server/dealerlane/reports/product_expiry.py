"""The authorisations and prices that end within 30 days, across the user's dealers."""

from enum import StrEnum
from uuid import UUID

from pydantic import Field
from sqlalchemy import Subquery, false, func, literal, select, union_all
from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.authorisations.queries import get_authorisations
from dealerlane.authorisations.schemas import AuthorisationOutput
from dealerlane.catalog.models import Authorisation, Product, ProductLine
from dealerlane.catalog.validity import build_expiring_filter
from dealerlane.core.database import fetch_rows
from dealerlane.core.paging import Page, PageQuery, fetch_page
from dealerlane.core.schemas import ApiModel
from dealerlane.core.search import build_search_filter
from dealerlane.master_data.dealer import Dealer
from dealerlane.pricing.models import PriceRequest, PriceState, build_listed_price_filter
from dealerlane.pricing.queries import PRICES, add_price_figures
from dealerlane.pricing.schemas import PriceRowOutput
from dealerlane.pricing.status import (
    STATUS_FILTERS,
    PriceStatus,
    Successor,
    build_successor_filter,
)

CONTINUES_PRICE = (col(Successor.valid_to) > PriceRequest.valid_to) & (
    col(Successor.id) > PriceRequest.id
)
IS_RENEWED = build_successor_filter(CONTINUES_PRICE, col(Successor.state) == PriceState.APPROVED)
IS_RENEWAL_IN_REVIEW = build_successor_filter(
    CONTINUES_PRICE, col(Successor.state) == PriceState.PENDING
)


class ExpiryKind(StrEnum):
    AUTHORISATION = "authorisation"
    PRICE = "price"


class ExpiryQuery(PageQuery):
    kind: ExpiryKind | None = None


class ExpiringPriceOutput(PriceRowOutput):
    is_renewal_in_review: bool


class ExpiryOutput(ApiModel):
    """Exactly one of `authorisation` and `price` is set."""

    id: UUID
    authorisation: AuthorisationOutput | None
    price: ExpiringPriceOutput | None


class ExpiryPage(Page[ExpiryOutput]):
    kind_counts: dict[ExpiryKind, int] | None = Field(description="On the first page")


def select_expiries(user: Principal, search: str = "") -> Subquery:
    """Select the `kind`, `id` and `valid_to` of each. A renewed price no longer counts."""
    authorisations = select(
        literal(ExpiryKind.AUTHORISATION.value).label("kind"),
        col(Authorisation.id),
        col(Authorisation.valid_to),
    ).where(
        get_scope_filter(user, Authorisation),
        col(Authorisation.revoked_at).is_(None),
        build_expiring_filter(col(Authorisation.valid_to)),
    )
    prices = select(
        literal(ExpiryKind.PRICE.value), col(PriceRequest.id), col(PriceRequest.valid_to)
    ).where(
        build_listed_price_filter(user) if user.has_permission(Permission.PRICE_READ) else false(),
        build_expiring_filter(col(PriceRequest.valid_to)),
        STATUS_FILTERS[PriceStatus.IN_FORCE],
        ~IS_RENEWED,
    )
    if search:
        line_names = [col(Dealer.name), col(ProductLine.name)]
        product_names = [col(Dealer.name), col(Product.name)]
        authorisations = (
            authorisations.join(Dealer)
            .join(ProductLine)
            .where(build_search_filter(search, line_names))
        )
        prices = (
            prices.join(Dealer)
            .join(Product)
            .where(build_search_filter(search, product_names, [col(Product.code)]))
        )
    return union_all(authorisations, prices).subquery()


async def load_expiring_prices(context: Context, ids: list[UUID]) -> list[ExpiringPriceOutput]:
    statement = PRICES.add_columns(IS_RENEWAL_IN_REVIEW.label("is_renewal_in_review"))
    rows = await fetch_rows(context.session, statement.where(col(PriceRequest.id).in_(ids)))
    return [ExpiringPriceOutput.model_validate(add_price_figures(row)) for row in rows]


async def count_by_kind(context: Context, expiries: Subquery) -> dict[ExpiryKind, int]:
    statement = select(expiries.c.kind, func.count().label("count")).group_by(expiries.c.kind)
    counts = {row["kind"]: row["count"] for row in await fetch_rows(context.session, statement)}
    return {kind: counts.get(kind, 0) for kind in ExpiryKind}


async def list_expiries(context: Context, query: ExpiryQuery) -> ExpiryPage:
    expiries = select_expiries(context.user, query.search)
    statement = select(expiries.c.id)
    if query.kind:
        statement = statement.where(expiries.c.kind == query.kind.value)
    page = await fetch_page(context.session, statement, query, [expiries.c.valid_to, expiries.c.id])

    ids = [row["id"] for row in page["items"]]
    authorisations = {item.id: item for item in await get_authorisations(context, ids)}
    prices = {item.id: item for item in await load_expiring_prices(context, ids)}
    return ExpiryPage(
        items=[
            ExpiryOutput(
                id=item_id, authorisation=authorisations.get(item_id), price=prices.get(item_id)
            )
            for item_id in ids
            # A line may be revoked between the statements.
            if item_id in authorisations or item_id in prices
        ],
        next_cursor=page["next_cursor"],
        kind_counts=None if query.cursor else await count_by_kind(context, expiries),
    )
