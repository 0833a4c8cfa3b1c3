"""What a dealer ordered in the current month and the 11 before it."""

from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col

from dealerlane.catalog.models import Product
from dealerlane.core.database import AnySelect, Row, Session, fetch_rows
from dealerlane.core.money import ZERO
from dealerlane.core.schemas import ApiModel, Money, NamedReference
from dealerlane.orders.sales import MonthlyProductSales, MonthlySales
from dealerlane.reports.product_purchases import (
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


async def list_monthly_sales(session: Session, dealer_id: UUID) -> list[MonthSalesOutput]:
    months = list_recent_months()
    statement: AnySelect = select(
        col(MonthlySales.month),
        col(MonthlySales.amount).label("total"),
        col(MonthlySales.order_count),
    ).where(col(MonthlySales.dealer_id) == dealer_id, col(MonthlySales.month).in_(months))
    rows_by_month = {row["month"]: row for row in await fetch_rows(session, statement)}
    return [MonthSalesOutput(**rows_by_month.get(month, {"month": month})) for month in months]


async def list_top_products(session: Session, dealer_id: UUID) -> list[Row]:
    product_id = col(MonthlyProductSales.product_id)
    qty = func.sum(MonthlyProductSales.qty).label("qty")
    amount = func.sum(MonthlyProductSales.amount).label("amount")
    purchases = (
        select_recent_purchases(dealer_id, product_id, qty, amount)
        .group_by(product_id)
        .order_by(amount.desc(), product_id)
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
    months = await list_monthly_sales(session, dealer_id)
    return SalesOutput(
        total=sum(month.total for month in months),
        order_count=sum(month.order_count for month in months),
        months=months,
        top_products=await list_top_products(session, dealer_id),
    )
