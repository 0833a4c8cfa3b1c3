from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlmodel import col

from dealerlane.access_control.dealer_filters import build_list_scope
from dealerlane.access_control.principals import Context
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.authorisations.schemas import AuthorisationOutput, AuthorisationQuery
from dealerlane.catalog.models import Authorisation, ProductLine
from dealerlane.catalog.validity import build_expiring_filter, count_days_left
from dealerlane.core.database import fetch_rows
from dealerlane.core.paging import Page, decode_cursor, fetch_page
from dealerlane.core.search import build_search_filter
from dealerlane.core.tables import get_columns
from dealerlane.master_data.dealer import Dealer

AUTHORISATIONS = (
    select(
        *get_columns(Authorisation),
        count_days_left(col(Authorisation.valid_to)).label("days_left"),
        col(Dealer.name).label("dealer_name"),
        col(ProductLine.name).label("product_line_name"),
    )
    .join_from(Authorisation, Dealer)
    .join_from(Authorisation, ProductLine)
    .where(col(Authorisation.revoked_at).is_(None))
)


async def load_authorisations(
    context: Context, *filters: ColumnElement[bool]
) -> list[AuthorisationOutput]:
    statement = AUTHORISATIONS.where(get_scope_filter(context.user, Authorisation), *filters)
    rows = await fetch_rows(context.session, statement.order_by(col(Authorisation.id)))
    return [AuthorisationOutput.model_validate(row) for row in rows]


async def get_authorisations(
    context: Context, authorisation_ids: Collection[UUID]
) -> list[AuthorisationOutput]:
    return await load_authorisations(context, col(Authorisation.id).in_(authorisation_ids))


async def list_authorisations(
    context: Context, query: AuthorisationQuery
) -> Page[AuthorisationOutput]:
    statement = AUTHORISATIONS.where(
        await build_list_scope(context, Authorisation, query.dealer_id)
    )
    if query.is_expiring:
        statement = statement.where(build_expiring_filter(col(Authorisation.valid_to)))
    if query.search:
        statement = statement.where(build_search_filter(query.search, [col(ProductLine.name)]))
    sort_keys = [col(Authorisation.valid_to), col(ProductLine.name), col(Authorisation.id)]
    if query.cursor:
        # The cursor spans two tables, so no index applies to it as a whole.
        last_valid_to, *_ = decode_cursor(query.cursor, sort_keys)
        statement = statement.where(col(Authorisation.valid_to) >= last_valid_to)
    page = await fetch_page(context.session, statement, query, sort_keys)
    return Page[AuthorisationOutput].model_validate(page)
