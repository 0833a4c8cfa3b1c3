"""The authorisations and prices that end within 30 days, across the user's dealers."""

from enum import StrEnum
from uuid import UUID

from pydantic import Field
from sqlalchemy import false, select, union_all
from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.authorisations.queries import get_authorisations
from dealerlane.authorisations.schemas import AuthorisationOutput
from dealerlane.catalog.models import Authorisation, ProductLine
from dealerlane.catalog.search import build_product_filter
from dealerlane.catalog.validity import build_expiring_filter
from dealerlane.core.database import AnySelect, Row, fetch_rows
from dealerlane.core.paging import Page, PageQuery, build_cursor_filter, fetch_page
from dealerlane.core.schemas import ApiModel
from dealerlane.core.search import build_id_filter, build_search_filter, find_ids
from dealerlane.core.totals import select_capped_count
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
    kind_counts: dict[ExpiryKind, int] | None = Field(
        description="On the first page. Each count stops at 100"
    )


def select_expiries(user: Principal) -> dict[ExpiryKind, AnySelect]:
    """Select the `valid_to` and `id` of each, by kind. A renewed price no longer counts."""
    authorisations: AnySelect = select(col(Authorisation.valid_to), col(Authorisation.id)).where(
        get_scope_filter(user, Authorisation),
        col(Authorisation.revoked_at).is_(None),
        build_expiring_filter(col(Authorisation.valid_to)),
    )
    prices: AnySelect = select(col(PriceRequest.valid_to), col(PriceRequest.id)).where(
        build_listed_price_filter(user) if user.has_permission(Permission.PRICE_READ) else false(),
        build_expiring_filter(col(PriceRequest.valid_to)),
        STATUS_FILTERS[PriceStatus.IN_FORCE],
        ~IS_RENEWED,
    )
    return {ExpiryKind.AUTHORISATION: authorisations, ExpiryKind.PRICE: prices}


async def search_expiries(context: Context, term: str) -> dict[ExpiryKind, AnySelect]:
    session, expiries = context.session, select_expiries(context.user)
    if not term:
        return expiries
    dealer_ids = await find_ids(session, Dealer, build_search_filter(term, [col(Dealer.name)]))
    line_ids = select(col(ProductLine.id)).where(build_search_filter(term, [col(ProductLine.name)]))
    matches = {
        ExpiryKind.AUTHORISATION: build_id_filter(col(Authorisation.dealer_id), dealer_ids)
        | col(Authorisation.product_line_id).in_(line_ids),
        ExpiryKind.PRICE: build_id_filter(col(PriceRequest.dealer_id), dealer_ids)
        | await build_product_filter(session, col(PriceRequest.product_id), term),
    }
    return {kind: rows.where(matches[kind]) for kind, rows in expiries.items()}


def select_first_rows(rows: AnySelect, query: ExpiryQuery) -> AnySelect:
    """Limit each kind by itself, because PostgreSQL pushes no LIMIT into a UNION."""
    sort_keys = list(rows.selected_columns)
    if query.cursor:
        rows = rows.where(build_cursor_filter(query.cursor, sort_keys))
    return rows.order_by(*sort_keys).limit(query.limit + 1)


async def load_expiring_prices(context: Context, ids: list[UUID]) -> list[ExpiringPriceOutput]:
    statement = PRICES.add_columns(IS_RENEWAL_IN_REVIEW.label("is_renewal_in_review"))
    rows = await fetch_rows(context.session, statement.where(col(PriceRequest.id).in_(ids)))
    return [ExpiringPriceOutput.model_validate(add_price_figures(row)) for row in rows]


async def count_by_kind(context: Context, expiries: dict[ExpiryKind, AnySelect]) -> Row:
    columns = [select_capped_count(rows, kind.value) for kind, rows in expiries.items()]
    (counts,) = await fetch_rows(context.session, select(*columns))
    return counts


async def list_expiries(context: Context, query: ExpiryQuery) -> ExpiryPage:
    expiries = await search_expiries(context, query.search)
    kinds = [query.kind] if query.kind else list(ExpiryKind)
    rows = union_all(*(select_first_rows(expiries[kind], query) for kind in kinds)).subquery()
    page = await fetch_page(context.session, select(rows.c.id), query, list(rows.c))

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
