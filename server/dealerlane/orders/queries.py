from datetime import date, timedelta
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, func, select
from sqlmodel import col

from dealerlane.access_control.dealer_filters import build_dealer_name_filter, build_list_scope
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.access_control.templates import get_template, get_template_params
from dealerlane.catalog.search import build_product_filter
from dealerlane.core.clock import get_day_start, get_month_range
from dealerlane.core.database import AnySelect, Row, fetch_row, select_nested_rows
from dealerlane.core.errors import NotFoundError
from dealerlane.core.history_paging import fetch_history_page
from dealerlane.core.normalization import compact_code
from dealerlane.core.numbering import find_number_period
from dealerlane.core.paging import Page, PageQuery
from dealerlane.core.search import WHOLE_NUMBER_LENGTH, build_number_filter, remove_hyphens
from dealerlane.core.tables import get_columns, get_first_id_at
from dealerlane.master_data.customer import Customer
from dealerlane.master_data.dealer import Dealer, select_dealer_name
from dealerlane.master_data.organisation import User
from dealerlane.orders.lines import ORDER_LINES
from dealerlane.orders.models import ORDER_NUMBER_PREFIX, Order, OrderEvent, OrderLine, OrderStatus
from dealerlane.orders.schemas import OrderAction, OrderOutput, OrderQuery, OrderRowOutput

ORDER_ROWS = select(
    *(column for column in get_columns(Order) if column.name in OrderRowOutput.model_fields),
    select_dealer_name(col(Order.dealer_id)),
)
ORDER_DETAILS = (
    select(
        *get_columns(Order),
        col(Dealer.name).label("dealer_name"),
        col(Dealer.suspension_reason).is_not(None).label("is_dealer_suspended"),
        col(Customer.name).label("customer_name"),
    )
    .join_from(Order, Dealer)
    .outerjoin(Customer, col(Customer.id) == Order.customer_id)
)
TIMELINE = (
    select(*get_columns(OrderEvent), col(User.name).label("user_name"))
    .join_from(OrderEvent, User)
    .where(col(OrderEvent.order_id) == bindparam("order_id"))
    .order_by(col(OrderEvent.id))
)


def build_period_filter(first_day: date, end_day: date) -> ColumnElement[bool]:
    """Match the orders created from `first_day` until before `end_day`, by their indexed ids."""
    first_id, end_id = (get_first_id_at(get_day_start(day)) for day in (first_day, end_day))
    return (col(Order.id) >= first_id) & (col(Order.id) < end_id)


def build_order_number_filter(term: str) -> ColumnElement[bool]:
    period = find_number_period(term, ORDER_NUMBER_PREFIX)
    if period is None:
        return build_number_filter(term, [col(Order.order_number)])
    # Spares a scan of all newer orders. A number drawn at midnight can be a day early.
    is_in_period = build_period_filter(period[0], period[1] + timedelta(days=1))
    if len(compact_code(term)) >= WHOLE_NUMBER_LENGTH:
        return is_in_period & build_number_filter(term, [col(Order.order_number)])
    # The trigram index would collect every order of the period before the first is returned.
    return is_in_period & (
        func.strpos(remove_hyphens(col(Order.order_number)), compact_code(term)) > 0
    )


async def build_order_search_filter(context: Context, term: str) -> ColumnElement[bool]:
    """Match the order number, and for a dealer a product or for staff the dealer's name."""
    has_number = build_order_number_filter(term)
    if not context.user.is_dealer:
        return has_number | await build_dealer_name_filter(context, col(Order.dealer_id), term)
    is_product = await build_product_filter(context.session, col(OrderLine.product_id), term)
    is_own_line = col(OrderLine.dealer_id) == context.user.dealer_id
    return has_number | exists().where(col(OrderLine.order_id) == Order.id, is_own_line, is_product)


async def fetch_order_page(
    context: Context, statement: AnySelect, query: PageQuery, *, has_period: bool = False
) -> Row:
    """Search the orders of `statement`, newest first."""
    if query.search:
        statement = statement.where(await build_order_search_filter(context, query.search))
        has_period |= bool(find_number_period(query.search, ORDER_NUMBER_PREFIX))
    return await fetch_history_page(
        context.session, statement, query, [col(Order.id)], has_period=has_period
    )


async def list_orders(context: Context, query: OrderQuery) -> Page[OrderRowOutput]:
    scope = await build_list_scope(context, Order, query.dealer_id, is_search=bool(query.search))
    statement = ORDER_ROWS.where(scope)
    if query.status:
        statement = statement.where(col(Order.status).in_(query.status))
    if query.customer_id:
        await load_record(context, Customer, query.customer_id)
        statement = statement.where(col(Order.customer_id) == query.customer_id)
    if query.month:
        statement = statement.where(build_period_filter(*get_month_range(query.month)))
    page = await fetch_order_page(context, statement, query, has_period=bool(query.month))
    return Page[OrderRowOutput].model_validate(page)


def list_allowed_actions(user: Principal, order: Row) -> list[OrderAction]:
    status = order["status"]
    is_draft, is_confirmed = status is OrderStatus.DRAFT, status is OrderStatus.CONFIRMED
    has_remainder = status is OrderStatus.SHIPPED and order["is_partly_shipped"]
    has_shipped = status in (OrderStatus.SHIPPED, OrderStatus.COMPLETED)
    is_live = not is_draft and status is not OrderStatus.CANCELLED
    is_placed = not is_draft and status is not OrderStatus.OVER_LIMIT_PENDING
    can_order = not order["is_dealer_suspended"]
    rules: list[tuple[OrderAction, Permission, bool]] = [
        ("edit", Permission.ORDER_CREATE, is_draft and can_order),
        ("submit", Permission.ORDER_CREATE, is_draft and can_order),
        ("reorder", Permission.ORDER_CREATE, is_placed and can_order),
        ("cancel", Permission.ORDER_CREATE, is_draft),
        ("cancel", Permission.ORDER_CANCEL, is_confirmed),
        ("change", Permission.ORDER_CHANGE, is_confirmed),
        ("close", Permission.ORDER_CLOSE, has_remainder),
        ("ship", Permission.SHIPMENT_MANAGE, is_confirmed or has_remainder),
        ("return", Permission.RETURN_REQUEST, has_shipped),
        ("contract", Permission.CONTRACT_REQUEST, is_live and order["contract_id"] is None),
    ]
    return user.filter_actions(rules)


@lru_cache(maxsize=64)
def select_order(template: Principal) -> AnySelect:
    return ORDER_DETAILS.add_columns(
        select_nested_rows(ORDER_LINES, "lines"), select_nested_rows(TIMELINE, "timeline")
    ).where(col(Order.id) == bindparam("order_id"), get_scope_filter(template, Order))


async def get_order(context: Context, order_id: UUID) -> OrderOutput:
    params = {"order_id": order_id, **get_template_params(context.user)}
    order = await fetch_row(context.session, select_order(get_template(context.user)), params)
    if order is None:
        raise NotFoundError(Order, order_id)
    order["allowed_actions"] = list_allowed_actions(context.user, order)
    if not context.user.has_permission(Permission.CONTRACT_READ):
        order["contract_id"] = None
    return OrderOutput.model_validate(order)
