"""What a dealer ordered in the current month and the 11 before it."""

from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col

from dealerlane.catalog.models import Product
from dealerlane.core.clock import get_day_start
from dealerlane.core.database import Row, Session, fetch_rows
from dealerlane.core.money import ZERO
from dealerlane.core.schemas import ApiModel, Money, NamedReference
from dealerlane.orders.models import COMMITTED_STATUSES, Order, OrderLine
from dealerlane.reports.product_purchases import (
    PURCHASED_AMOUNT,
    PURCHASED_QTY,
    build_order_month,
    list_recent_months,
    select_recent_purchases,
)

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


async def sum_orders_by_month(session: Session, dealer_id: UUID) -> list[MonthSalesOutput]:
    first_days = list_recent_months()
    statement = (
        select(
            build_order_month(),
            func.sum(Order.total).label("total"),
            func.count().label("order_count"),
        )
        .where(
            col(Order.dealer_id) == dealer_id,
            col(Order.status).in_(COMMITTED_STATUSES),
            col(Order.confirmed_at) >= get_day_start(first_days[0]),
        )
        .group_by("month")
    )
    rows_by_month = {row["month"]: row for row in await fetch_rows(session, statement)}
    months = [f"{first_day:%Y-%m}" for first_day in first_days]
    return [MonthSalesOutput(**rows_by_month.get(month, {"month": month})) for month in months]


async def list_top_products(session: Session, dealer_id: UUID) -> list[Row]:
    amount = func.sum(PURCHASED_AMOUNT).label("amount")
    purchases = (
        select_recent_purchases(dealer_id)
        .with_only_columns(col(OrderLine.product_id), func.sum(PURCHASED_QTY).label("qty"), amount)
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
    months = await sum_orders_by_month(session, dealer_id)
    return SalesOutput(
        total=sum(month.total for month in months),
        order_count=sum(month.order_count for month in months),
        months=months,
        top_products=await list_top_products(session, dealer_id),
    )
