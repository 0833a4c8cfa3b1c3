from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from dealerlane.access_control.dealer_filters import build_dealer_name_filter
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.records import load_record, load_row
from dealerlane.access_control.scope import build_dealer_filter
from dealerlane.catalog.models import Product
from dealerlane.catalog.search import build_product_filter
from dealerlane.catalog.validity import count_days_left
from dealerlane.core.database import AnySelect, Row, fetch_rows
from dealerlane.core.money import calculate_discount_percent
from dealerlane.core.paging import fetch_page
from dealerlane.core.tables import get_columns
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import User
from dealerlane.pricing.models import PriceKind, PriceRequest, PriceState, build_listed_price_filter
from dealerlane.pricing.schemas import PriceAction, PriceOutput, PricePage, PriceQuery
from dealerlane.pricing.service import is_price_revocable, may_revoke_price
from dealerlane.pricing.status import PRICE_STATUS, STATUS_FILTERS
from dealerlane.processes.models import HistoryAction, Process, ProcessHistory

Initiator = aliased(User)
Reviewer = aliased(User)
Revoker = aliased(User)

PRICES = (
    select(
        *get_columns(PriceRequest),
        PRICE_STATUS.label("status"),
        count_days_left(col(PriceRequest.valid_to)).label("days_left"),
        col(Dealer.name).label("dealer_name"),
        col(Product.name).label("product_name"),
        col(Product.code).label("product_code"),
        col(Product.unit),
    )
    .join_from(PriceRequest, Dealer)
    .join_from(PriceRequest, Product)
)
DECISION_COMMENT = select(col(ProcessHistory.comment)).where(
    col(ProcessHistory.process_id) == PriceRequest.process_id,
    col(ProcessHistory.action).in_([HistoryAction.APPROVE, HistoryAction.REJECT]),
)
PRICE_DETAILS = (
    PRICES.add_columns(
        col(Process.decided_at),
        col(Initiator.name).label("initiator_name"),
        col(Reviewer.name).label("reviewer_name"),
        col(Revoker.name).label("revoked_by_name"),
        DECISION_COMMENT.label("decision_comment"),
    )
    .join_from(PriceRequest, Process)
    .join(Initiator, col(Initiator.id) == Process.initiator_id)
    .join(Reviewer, col(Reviewer.id) == Process.current_reviewer_id)
    .outerjoin(Revoker, col(Revoker.id) == PriceRequest.revoked_by_id)
)
REVIEW_FIELDS = ("process_id", "reason", "initiator_name", "reviewer_name", "decision_comment")


def add_price_figures(row: Row) -> Row:
    is_special = row["kind"] is PriceKind.SPECIAL
    return row | {
        "discount_percent": calculate_discount_percent(row["list_price"], row["price"]),
        "remaining_qty": row["qty"] - row["reserved_qty"] if is_special else None,
    }


async def build_price_filters(context: Context, query: PriceQuery) -> list[ColumnElement[bool]]:
    """Return the filters of `query` except `status`, which the counts leave out."""
    filters = [build_listed_price_filter(context.user)]
    if query.dealer_id:
        filters.append(col(PriceRequest.dealer_id) == query.dealer_id)
    if query.product_id:
        filters.append(col(PriceRequest.product_id) == query.product_id)
    if query.kind:
        filters.append(col(PriceRequest.kind) == query.kind)
    if query.search:
        term = query.search
        is_match = await build_product_filter(context.session, col(PriceRequest.product_id), term)
        if not (query.dealer_id or context.user.is_dealer):
            is_match |= await build_dealer_name_filter(context, col(PriceRequest.dealer_id), term)
        filters.append(is_match)
    return filters


async def count_by_status(context: Context, statement: AnySelect) -> dict[str, int]:
    status = statement.subquery().c.status
    counts = select(status, func.count().label("count")).group_by(status)
    return {row["status"]: row["count"] for row in await fetch_rows(context.session, counts)}


async def list_prices(context: Context, query: PriceQuery) -> PricePage:
    if query.dealer_id:
        await load_record(context, Dealer, query.dealer_id)
    matches = PRICES.where(*await build_price_filters(context, query))
    statement = matches.where(STATUS_FILTERS[query.status]) if query.status else matches
    page = await fetch_page(
        context.session, statement, query, [col(PriceRequest.id)], is_descending=True
    )
    page["items"] = [add_price_figures(row) for row in page["items"]]
    if (query.dealer_id or context.user.is_dealer) and not query.cursor:
        page["status_counts"] = await count_by_status(context, matches)
    return PricePage.model_validate(page)


def list_allowed_actions(
    user: Principal, price: PriceRequest, is_dealer_in_scope: bool
) -> list[PriceAction]:
    actions: list[PriceAction] = []
    if is_price_revocable(price) and may_revoke_price(user, price):
        actions.append("revoke")
    may_request = is_dealer_in_scope and user.has_permission(Permission.PRICE_REQUEST)
    if may_request and price.state is not PriceState.PENDING:
        actions.append("renew" if price.state is PriceState.APPROVED else "reopen")
    return actions


def select_price_details(user: Principal) -> AnySelect:
    is_in_scope = build_dealer_filter(user, col(PriceRequest.dealer_id))
    return PRICE_DETAILS.add_columns(is_in_scope.label("is_dealer_in_scope"))


def build_price_output(user: Principal, row: Row) -> PriceOutput:
    actions = list_allowed_actions(user, PriceRequest(**row), row["is_dealer_in_scope"])
    values = add_price_figures(row) | {"allowed_actions": actions}
    if user.is_dealer and not row["is_dealer_initiated"]:
        values |= dict.fromkeys(REVIEW_FIELDS)
    return PriceOutput.model_validate(values)


async def get_price(context: Context, price_id: UUID) -> PriceOutput:
    row = await load_row(context, select_price_details(context.user), PriceRequest, price_id)
    return build_price_output(context.user, row)
