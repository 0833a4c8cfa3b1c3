"""What a dealer has bought of a product: committed order lines, net of closed quantities.

Callers check that the user may see the dealer, or reviews a request of theirs.
"""

from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlmodel import col

from dealerlane.access_control.principals import Context
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.clock import add_months, get_business_date
from dealerlane.core.database import AnySelect, Session, fetch_rows
from dealerlane.core.money import ZERO, round_money
from dealerlane.core.paging import Page, PageQuery, fetch_page
from dealerlane.core.schemas import ApiModel, Money
from dealerlane.core.tables import get_columns
from dealerlane.orders.models import COMMITTED_STATUSES, Order, OrderLine
from dealerlane.orders.sales import MonthlyProductSales
from dealerlane.pricing.models import PriceSource

MONTH_COUNT = 12
PURCHASED_QTY = col(OrderLine.qty) - col(OrderLine.closed_qty)
PURCHASES: AnySelect = (
    select(
        col(Order.id).label("order_id"),
        col(Order.order_number),
        col(Order.confirmed_at),
        col(OrderLine.unit_price),
        col(OrderLine.price_source),
        PURCHASED_QTY.label("qty"),
        (PURCHASED_QTY * col(OrderLine.unit_price)).label("amount"),
    )
    .join_from(Order, OrderLine)
    .where(col(Order.status).in_(COMMITTED_STATUSES), PURCHASED_QTY > 0)
)


class PurchaseOutput(ApiModel):
    order_id: UUID
    order_number: str = Field(alias="orderNo")
    confirmed_at: datetime
    qty: int
    unit_price: Money
    price_source: PriceSource
    amount: Money


class MonthlyQuantityOutput(ApiModel):
    month: str
    qty: int


class PurchaseSummaryOutput(ApiModel):
    """This month and the 11 before it."""

    qty: int
    amount: Money
    order_count: int
    average_price: Money | None
    months: list[MonthlyQuantityOutput]


def list_recent_months() -> list[str]:
    today = get_business_date()
    return [f"{add_months(today, -offset):%Y-%m}" for offset in reversed(range(MONTH_COUNT))]


def select_recent_purchases(dealer_id: UUID, *columns: SQLColumnExpression[Any]) -> AnySelect:
    """Select `columns` of `MonthlyProductSales`."""
    return select(*columns).where(
        col(MonthlyProductSales.dealer_id) == dealer_id,
        col(MonthlyProductSales.month) >= list_recent_months()[0],
        col(MonthlyProductSales.qty) > 0,
    )


async def sum_purchased_quantities(
    session: Session, dealer_id: UUID, product_ids: Collection[UUID]
) -> dict[UUID, int]:
    product_id = col(MonthlyProductSales.product_id)
    statement = (
        select_recent_purchases(
            dealer_id, product_id, func.sum(MonthlyProductSales.qty).label("qty")
        )
        .where(product_id.in_(product_ids))
        .group_by(product_id)
    )
    return {row["product_id"]: row["qty"] for row in await fetch_rows(session, statement)}


async def summarize_purchases(
    session: Session, dealer_id: UUID, product_id: UUID
) -> PurchaseSummaryOutput:
    statement = select_recent_purchases(dealer_id, *get_columns(MonthlyProductSales)).where(
        col(MonthlyProductSales.product_id) == product_id
    )
    rows = await fetch_rows(session, statement)
    qty_by_month = {row["month"]: row["qty"] for row in rows}
    qty, amount = sum(qty_by_month.values()), sum((row["amount"] for row in rows), ZERO)
    months = list_recent_months()
    return PurchaseSummaryOutput(
        qty=qty,
        amount=amount,
        order_count=sum(row["order_count"] for row in rows),
        average_price=round_money(amount / qty) if qty else None,
        months=[
            MonthlyQuantityOutput(month=month, qty=qty_by_month.get(month, 0)) for month in months
        ],
    )


async def list_purchases(
    context: Context,
    dealer_id: UUID,
    product_id: UUID,
    query: PageQuery,
    *filters: ColumnElement[bool],
) -> Page[PurchaseOutput]:
    statement = PURCHASES.where(
        get_scope_filter(context.user, Order),
        col(OrderLine.dealer_id) == dealer_id,
        col(OrderLine.product_id) == product_id,
        *filters,
    )
    sort_keys = [col(OrderLine.order_id)]
    page = await fetch_page(context.session, statement, query, sort_keys, is_descending=True)
    return Page[PurchaseOutput].model_validate(page)
