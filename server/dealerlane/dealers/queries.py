from collections.abc import Collection
from datetime import UTC, datetime
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, String, bindparam, func, select
from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.records import load_record, load_row
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.access_control.templates import get_template, get_template_params
from dealerlane.catalog.models import Authorisation
from dealerlane.core.database import Row, fetch_rows
from dealerlane.core.paging import Page, PageStatement, fetch_selected_page, select_page
from dealerlane.core.search import build_pattern_filter, list_search_patterns
from dealerlane.core.tables import get_columns
from dealerlane.dealers.attention import (
    ATTENTION_FILTERS,
    EXPIRING_AUTHORISATIONS,
    HAS_TERMS_IN_REVIEW,
    OVERDUE_AMOUNT,
    VALID_AUTHORISATIONS,
)
from dealerlane.dealers.schemas import (
    DealerAction,
    DealerCountQuery,
    DealerCountsOutput,
    DealerFilter,
    DealerOutput,
    DealerQuery,
    DealerRowOutput,
    DealerSort,
    DealerSummary,
)
from dealerlane.ledger.credit import load_credit
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import User

EXPIRY_DATES = EXPIRING_AUTHORISATIONS.order_by(col(Authorisation.valid_to)).scalar_subquery()
DERIVED_COLUMNS = [
    col(User.name).label("owner_name"),
    ATTENTION_FILTERS[DealerFilter.NEAR_LIMIT].label("is_near_limit"),
    ATTENTION_FILTERS[DealerFilter.SUSPENDED].label("is_suspended"),
    ATTENTION_FILTERS[DealerFilter.INACTIVE].label("is_inactive"),
    func.array(EXPIRY_DATES).label("expiry_dates"),
    HAS_TERMS_IN_REVIEW.label("has_terms_in_review"),
]
IS_OWNER = col(User.id) == Dealer.owner_id
DEALER_ROWS = select(
    *(column for column in get_columns(Dealer) if column.name in DealerSummary.model_fields),
    *DERIVED_COLUMNS,
    OVERDUE_AMOUNT.label("overdue"),
).join_from(Dealer, User, IS_OWNER)
DEALER_DETAILS = select(
    *get_columns(Dealer),
    *DERIVED_COLUMNS,
    col(User.mobile).label("owner_mobile"),
    VALID_AUTHORISATIONS.exists().label("has_authorisation"),
).join_from(Dealer, User, IS_OWNER)
DEALER_COUNTS = select(
    func.count().label("total"),
    *(func.count().filter(rule).label(name.value) for name, rule in ATTENTION_FILTERS.items()),
).select_from(Dealer)

# Names ascend and the other keys descend, so a dealer without an order comes last.
SORT_KEYS: dict[DealerSort, SQLColumnExpression[Any]] = {
    DealerSort.NAME: col(Dealer.name),
    DealerSort.OUTSTANDING: col(Dealer.outstanding),
    DealerSort.OVERDUE: OVERDUE_AMOUNT,
    DealerSort.LAST_ORDER: func.coalesce(Dealer.last_order_at, datetime(1970, 1, 1, tzinfo=UTC)),
}


async def load_filter_params(context: Context, query: DealerCountQuery) -> Row:
    patterns = list_search_patterns(query.search) if query.search else []
    params: Row = {f"pattern_{index}": pattern for index, pattern in enumerate(patterns)}
    if query.owner_id:
        await load_record(context, User, query.owner_id)
        params["owner_id"] = query.owner_id
    return params


def build_dealer_filters(
    user: Principal, param_names: Collection[str]
) -> list[ColumnElement[bool]]:
    """`param_names` are the keys from `load_filter_params`."""
    filters = [get_scope_filter(user, Dealer)]
    if "owner_id" in param_names:
        filters.append(col(Dealer.owner_id) == bindparam("owner_id"))
    if patterns := [bindparam(name, type_=String) for name in param_names if name != "owner_id"]:
        names = [col(Dealer.name), col(Dealer.contact_name)]
        codes = [col(Dealer.tax_id), col(Dealer.contact_phone)]
        filters.append(build_pattern_filter(patterns, names, codes))
    return filters


@lru_cache(maxsize=128)
def select_dealer_page(
    template: Principal,
    param_names: tuple[str, ...],
    attention_filter: DealerFilter | None,
    sort: DealerSort,
    has_cursor: bool,
) -> PageStatement:
    statement = DEALER_ROWS.where(*build_dealer_filters(template, param_names))
    if attention_filter:
        statement = statement.where(ATTENTION_FILTERS[attention_filter])
    sort_keys, is_descending = [SORT_KEYS[sort], col(Dealer.id)], sort is not DealerSort.NAME
    return select_page(statement, sort_keys, is_descending=is_descending, has_cursor=has_cursor)


def complete_summary(user: Principal, dealer: Row) -> None:
    credit_limit, outstanding = dealer["credit_limit"], dealer["outstanding"]
    dealer["used_percent"] = max(0, outstanding * 100 // credit_limit) if credit_limit else None
    dealer["is_over_limit"] = outstanding > credit_limit
    if user.is_dealer:
        dealer.update(has_terms_in_review=False, suspension_reason=None)


async def list_dealers(context: Context, query: DealerQuery) -> Page[DealerRowOutput]:
    params = await load_filter_params(context, query)
    statement = select_dealer_page(
        get_template(context.user), tuple(params), query.filter, query.sort, bool(query.cursor)
    )
    params |= get_template_params(context.user)
    page = await fetch_selected_page(context.session, statement, query, params)
    for dealer in page["items"]:
        complete_summary(context.user, dealer)
    return Page[DealerRowOutput].model_validate(page)


async def count_dealers(context: Context, query: DealerCountQuery) -> DealerCountsOutput:
    params = await load_filter_params(context, query)
    statement = DEALER_COUNTS.where(*build_dealer_filters(context.user, params))
    (counts,) = await fetch_rows(context.session, statement, params)
    return DealerCountsOutput.model_validate(counts)


def list_allowed_actions(user: Principal, dealer: Row) -> list[DealerAction]:
    is_suspended = dealer["is_suspended"]
    rules: list[tuple[DealerAction, Permission, bool]] = [
        ("edit", Permission.DEALER_MANAGE, True),
        ("addNote", Permission.DEALER_MANAGE, True),
        ("suspend", Permission.DEALER_MANAGE, not is_suspended),
        ("resume", Permission.DEALER_MANAGE, is_suspended),
        ("transfer", Permission.DEALER_TRANSFER, True),
        ("authorise", Permission.AUTHORISATION_MANAGE, True),
        ("requestTerms", Permission.TERMS_REQUEST, not dealer["has_terms_in_review"]),
        ("requestPrice", Permission.PRICE_REQUEST, not is_suspended),
    ]
    return user.filter_actions(rules)


async def get_dealer(context: Context, dealer_id: UUID) -> DealerOutput:
    dealer = await load_row(context, DEALER_DETAILS, Dealer, dealer_id)
    dealer["credit"] = await load_credit(context.session, Dealer(**dealer))
    dealer["allowed_actions"] = list_allowed_actions(context.user, dealer)
    complete_summary(context.user, dealer)
    return DealerOutput.model_validate(dealer)
