from sqlalchemy import select
from sqlmodel import col

from dealerlane.access_control.dealer_filters import build_dealer_name_filter, build_list_scope
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.catalog.models import Product
from dealerlane.catalog.search import build_product_filter
from dealerlane.core.history_paging import fetch_history_page
from dealerlane.core.paging import Page, PageQuery
from dealerlane.core.search import build_number_filter
from dealerlane.core.tables import get_columns
from dealerlane.master_data.dealer import select_dealer_name
from dealerlane.orders.models import Order
from dealerlane.orders.queries import ORDER_ROWS, fetch_order_page
from dealerlane.orders.schemas import OrderRowOutput
from dealerlane.returns.models import Return
from dealerlane.returns.schemas import ReturnQuery, ReturnRowOutput

RETURN_ROWS = select(
    *get_columns(Return),
    select_dealer_name(col(Return.dealer_id)),
    col(Product.name).label("product_name"),
    col(Product.code).label("product_code"),
    col(Product.unit),
).join_from(Return, Product)
SEARCHED_CODES = [col(Return.return_number), col(Return.order_number)]


async def list_returns(context: Context, query: ReturnQuery) -> Page[ReturnRowOutput]:
    scope = await build_list_scope(context, Return, query.dealer_id, is_search=bool(query.search))
    statement = RETURN_ROWS.where(scope)
    if query.order_id:
        await load_record(context, Order, query.order_id)
        statement = statement.where(col(Return.order_id) == query.order_id)
    if query.state:
        statement = statement.where(col(Return.state) == query.state)
    if query.search:
        is_match = build_number_filter(query.search, SEARCHED_CODES)
        is_match |= await build_product_filter(
            context.session, col(Return.product_id), query.search
        )
        if not context.user.is_dealer:
            is_match |= await build_dealer_name_filter(context, col(Return.dealer_id), query.search)
        statement = statement.where(is_match)
    page = await fetch_history_page(context.session, statement, query, [col(Return.id)])
    return Page[ReturnRowOutput].model_validate(page)


async def list_returnable_orders(context: Context, query: PageQuery) -> Page[OrderRowOutput]:
    scope = await build_list_scope(context, Order, None, is_search=bool(query.search))
    page = await fetch_order_page(context, ORDER_ROWS.where(scope, col(Order.is_returnable)), query)
    return Page[OrderRowOutput].model_validate(page)
