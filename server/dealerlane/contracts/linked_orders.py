"""Which orders a contract can link, and what they are worth."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import case, func, select
from sqlmodel import col

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.contracts.schemas import LinkableOrderQuery, ValuedOrderOutput
from dealerlane.core.database import Row, fetch_rows
from dealerlane.core.errors import ConflictError, InvalidInputError, NotFoundError
from dealerlane.core.money import ZERO
from dealerlane.core.paging import Page, fetch_page
from dealerlane.core.search_text import build_owned_text_filter
from dealerlane.master_data.dealer import Dealer
from dealerlane.orders.models import Order, OrderLine, OrderStatus
from dealerlane.orders.queries import ORDER_ROWS

IS_LIVE = col(Order.status).not_in([OrderStatus.DRAFT, OrderStatus.CANCELLED])
IS_LINKABLE = IS_LIVE & col(Order.contract_id).is_(None)
OPEN_LINE_VALUE = (
    select(func.sum((col(OrderLine.qty) - col(OrderLine.closed_qty)) * col(OrderLine.unit_price)))
    .where(col(OrderLine.order_id) == Order.id)
    .scalar_subquery()
)
ORDER_VALUE = case((IS_LIVE, OPEN_LINE_VALUE), else_=ZERO)
VALUED_ORDERS = ORDER_ROWS.add_columns(
    ORDER_VALUE.label("value"), IS_LIVE.label("is_live"), IS_LINKABLE.label("is_linkable")
)


def sum_order_values(orders: Sequence[Row]) -> Decimal:
    return sum((order["value"] for order in orders), ZERO)


async def load_valued_orders(context: Context, order_ids: Sequence[UUID]) -> list[Row]:
    statement = VALUED_ORDERS.where(
        col(Order.id).in_(order_ids), get_scope_filter(context.user, Order)
    ).order_by(col(Order.id))
    orders = await fetch_rows(context.session, statement)
    if missing_ids := set(order_ids) - {order["id"] for order in orders}:
        raise NotFoundError(Order, min(missing_ids), field="orderIds")
    return orders


def check_linkable(orders: Sequence[Row]) -> None:
    if len({order["dealer_id"] for order in orders}) > 1:
        message = "orderIds belong to more than one dealer"
        raise InvalidInputError("ordersOfSeveralDealers", message, field="orderIds")
    for order in orders:
        params = {"orderNumber": order["order_number"]}
        if not order["is_live"]:
            message = f"order_id={order['id']} has status={order['status']}"
            raise ConflictError("orderNotLinkable", message, params, field="orderIds")
        if not order["is_linkable"]:
            message = f"order_id={order['id']} is in a pending or approved contract"
            raise ConflictError("orderAlreadyInContract", message, params, field="orderIds")


async def list_linkable_orders(
    context: Context, query: LinkableOrderQuery
) -> Page[ValuedOrderOutput]:
    dealer = await load_record(context, Dealer, query.dealer_id)
    is_match = col(Order.dealer_id) == dealer.id
    if query.search:
        is_match = build_owned_text_filter(query.search, Order, is_match)
    statement = VALUED_ORDERS.where(is_match, IS_LINKABLE)
    page = await fetch_page(context.session, statement, query, [col(Order.id)], is_descending=True)
    return Page[ValuedOrderOutput].model_validate(page)
