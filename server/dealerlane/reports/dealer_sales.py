"""What a dealer ordered in the current month and the 11 before it."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlmodel import col

from dealerlane.catalog.models import Product
from dealerlane.core.clock import add_months, get_business_date, get_day_start
from dealerlane.core.database import Row, Session, fetch_rows
from dealerlane.core.money import ZERO
from dealerlane.core.schemas import ApiModel, Money, NamedReference
from dealerlane.core.settings import get_settings
from dealerlane.orders.models import COMMITTED_STATUSES, Order, OrderLine

MONTH_COUNT = 12
TOP_PRODUCT_COUNT = 5


class MonthSalesOutput(ApiModel):
    month: str
    total: Money = ZERO
    order_count: int = 0


class TopProductOutput(NamedReference):
    code: str
    unit: str
    qty: int
    amount: Money


class SalesOutput(ApiModel):
    total: Money
    order_count: int
    months: list[MonthSalesOutput]
    top_products: list[TopProductOutput]


async def sum_orders_by_month(session: Session, is_sale: ColumnElement[bool]) -> dict[str, Row]:
    local_time = func.timezone(get_settings().business_time_zone.key, Order.confirmed_at)
    month = func.to_char(local_time, "YYYY-MM").label("month")
    totals = (func.sum(Order.total).label("total"), func.count().label("order_count"))
    rows = await fetch_rows(session, select(month, *totals).where(is_sale).group_by(month))
    return {row["month"]: row for row in rows}


async def list_top_products(session: Session, is_sale: ColumnElement[bool]) -> list[Row]:
    qty = col(OrderLine.qty) - col(OrderLine.closed_qty)
    amount = func.sum(qty * col(OrderLine.unit_price)).label("amount")
    purchases = (
        select(col(OrderLine.product_id), func.sum(qty).label("qty"), amount)
        .join_from(OrderLine, Order)
        .where(is_sale, qty > 0)
        .group_by(col(OrderLine.product_id))
        .order_by(amount.desc(), col(OrderLine.product_id))
        .limit(TOP_PRODUCT_COUNT)
        .subquery()
    )
    statement = (
        select(col(Product.id), col(Product.name), col(Product.code), col(Product.unit), purchases)
        .join_from(purchases, Product, col(Product.id) == purchases.c.product_id)
        .order_by(purchases.c.amount.desc(), col(Product.id))
    )
    return await fetch_rows(session, statement)


async def summarize_sales(session: Session, dealer_id: UUID) -> SalesOutput:
    first_day = add_months(get_business_date(), 1 - MONTH_COUNT)
    is_sale = (
        (col(Order.dealer_id) == dealer_id)
        & col(Order.status).in_(COMMITTED_STATUSES)
        & (col(Order.confirmed_at) >= get_day_start(first_day))
    )
    rows_by_month = await sum_orders_by_month(session, is_sale)
    month_keys = [f"{add_months(first_day, index):%Y-%m}" for index in range(MONTH_COUNT)]
    months = [MonthSalesOutput(**rows_by_month.get(key, {"month": key})) for key in month_keys]
    return SalesOutput(
        total=sum(month.total for month in months),
        order_count=sum(month.order_count for month in months),
        months=months,
        top_products=await list_top_products(session, is_sale),
    )
