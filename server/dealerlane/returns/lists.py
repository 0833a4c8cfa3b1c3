from sqlalchemy import select
from sqlmodel import col

from dealerlane.access_control.dealer_search import build_dealer_name_filter
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.catalog.models import Product
from dealerlane.catalog.search import build_product_filter
from dealerlane.core.paging import Page, PageQuery, fetch_page
from dealerlane.core.search import build_number_filter
from dealerlane.core.tables import get_columns
from dealerlane.master_data.dealer import Dealer
from dealerlane.orders.models import Order, OrderLine
from dealerlane.orders.queries import ORDER_ROWS, build_order_search_filter
from dealerlane.orders.schemas import OrderRowOutput
from dealerlane.returns.models import Return
from dealerlane.returns.schemas import ReturnQuery, ReturnRowOutput

RETURN_ROWS = (
    select(
        *get_columns(Return),
        col(Dealer.name).label("dealer_name"),
        col(Product.name).label("product_name"),
        col(Product.code).label("product_code"),
        col(Product.unit),
    )
    .join_from(Return, Dealer)
    .join(Product, col(Product.id) == Return.product_id)
)
SEARCHED_CODES = [col(Return.return_number), col(Return.order_number)]
HAS_RETURNABLE_LINE = (
    select(col(OrderLine.order_id))
    .where(col(OrderLine.order_id) == Order.id, col(OrderLine.shipped_qty) > OrderLine.returned_qty)
    .exists()
)


async def list_returns(context: Context, query: ReturnQuery) -> Page[ReturnRowOutput]:
    statement = RETURN_ROWS.where(get_scope_filter(context.user, Return))
    if query.order_id:
        await load_record(context, Order, query.order_id)
        statement = statement.where(col(Return.order_id) == query.order_id)
    if query.dealer_id:
        await load_record(context, Dealer, query.dealer_id)
        statement = statement.where(col(Return.dealer_id) == query.dealer_id)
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
    page = await fetch_page(context.session, statement, query, [col(Return.id)], is_descending=True)
    return Page[ReturnRowOutput].model_validate(page)


async def list_returnable_orders(context: Context, query: PageQuery) -> Page[OrderRowOutput]:
    statement = ORDER_ROWS.where(get_scope_filter(context.user, Order), HAS_RETURNABLE_LINE)
    if query.search:
        statement = statement.where(await build_order_search_filter(context, query.search))
    page = await fetch_page(context.session, statement, query, [col(Order.id)], is_descending=True)
    return Page[OrderRowOutput].model_validate(page)
