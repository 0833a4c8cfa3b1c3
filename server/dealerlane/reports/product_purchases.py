"""What a dealer has bought of a product: committed order lines, net of closed quantities.

Callers check that the user may see the dealer, or reviews a request of theirs.
"""

from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, Label, func, select
from sqlmodel import col

from dealerlane.access_control.principals import Context
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.clock import add_months, get_business_date, get_day_start
from dealerlane.core.database import AnySelect, Session, fetch_rows
from dealerlane.core.money import ZERO, round_money
from dealerlane.core.paging import Page, PageQuery, fetch_page
from dealerlane.core.schemas import ApiModel, Money
from dealerlane.core.settings import get_settings
from dealerlane.orders.models import COMMITTED_STATUSES, Order, OrderLine
from dealerlane.pricing.models import PriceSource

MONTH_COUNT = 12
PURCHASED_QTY = col(OrderLine.qty) - col(OrderLine.closed_qty)
PURCHASED_AMOUNT = PURCHASED_QTY * col(OrderLine.unit_price)
PURCHASES: AnySelect = (
    select(
        col(Order.id).label("order_id"),
        col(Order.order_number),
        col(Order.confirmed_at),
        col(OrderLine.unit_price),
        col(OrderLine.price_source),
        PURCHASED_QTY.label("qty"),
        PURCHASED_AMOUNT.label("amount"),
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


def list_recent_months() -> list[date]:
    today = get_business_date()
    return [add_months(today, -offset) for offset in reversed(range(MONTH_COUNT))]


def build_order_month() -> Label[str]:
    """The business month, as YYYY-MM, in which an order was confirmed."""
    local_time = func.timezone(str(get_settings().business_time_zone), Order.confirmed_at)
    return func.to_char(local_time, "YYYY-MM").label("month")


def select_recent_purchases(dealer_id: UUID) -> AnySelect:
    period_start = get_day_start(list_recent_months()[0])
    return PURCHASES.where(
        col(Order.dealer_id) == dealer_id, col(Order.confirmed_at) >= period_start
    )


async def sum_purchased_quantities(
    session: Session, dealer_id: UUID, product_ids: Collection[UUID]
) -> dict[UUID, int]:
    statement = (
        select_recent_purchases(dealer_id)
        .with_only_columns(col(OrderLine.product_id), func.sum(PURCHASED_QTY).label("qty"))
        .where(col(OrderLine.product_id).in_(product_ids))
        .group_by(col(OrderLine.product_id))
    )
    return {row["product_id"]: row["qty"] for row in await fetch_rows(session, statement)}


async def summarize_purchases(
    session: Session, dealer_id: UUID, product_id: UUID
) -> PurchaseSummaryOutput:
    statement = (
        select_recent_purchases(dealer_id)
        .with_only_columns(
            build_order_month(),
            func.sum(PURCHASED_QTY).label("qty"),
            func.sum(PURCHASED_AMOUNT).label("amount"),
            func.count().label("order_count"),
        )
        .where(col(OrderLine.product_id) == product_id)
        .group_by("month")
    )
    rows = await fetch_rows(session, statement)
    qty_by_month = {row["month"]: row["qty"] for row in rows}
    qty, amount = sum(qty_by_month.values()), sum((row["amount"] for row in rows), ZERO)
    months = [f"{first_day:%Y-%m}" for first_day in list_recent_months()]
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
        col(Order.dealer_id) == dealer_id,
        col(OrderLine.product_id) == product_id,
        *filters,
    )
    page = await fetch_page(context.session, statement, query, [col(Order.id)], is_descending=True)
    return Page[PurchaseOutput].model_validate(page)
