"""What committed orders add up to: the dealer's credit in use, and the monthly sales totals."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, PrimaryKeyConstraint
from sqlmodel import Field, SQLModel

from dealerlane.access_control.scope import scope_by_dealer
from dealerlane.core.database import Session
from dealerlane.core.tables import declare_money
from dealerlane.core.totals import add_to_totals
from dealerlane.ledger.service import change_uninvoiced_amount
from dealerlane.master_data.dealer import Dealer
from dealerlane.orders.lines import calculate_total
from dealerlane.orders.models import Order
from dealerlane.orders.schemas import PricedLine


@scope_by_dealer
class MonthlySales(SQLModel, table=True):
    """A dealer's committed orders of one `Order.sales_month`, net of closed quantities."""

    __tablename__ = "monthly_sales"

    month: str = Field(primary_key=True)
    dealer_id: UUID = Field(foreign_key="dealer.id", primary_key=True)
    amount: Decimal = declare_money()
    order_count: int


class MonthlyProductSales(SQLModel, table=True):
    """`MonthlySales` by product. Read only through its dealer, whose scope it shares."""

    __tablename__ = "monthly_product_sales"
    __table_args__ = (
        PrimaryKeyConstraint(
            "dealer_id", "month", "product_id", postgresql_include=["qty", "amount", "order_count"]
        ),
    )

    dealer_id: UUID = Field(foreign_key="dealer.id", primary_key=True)
    month: str = Field(primary_key=True)
    product_id: UUID = Field(foreign_key="product.id", primary_key=True)
    qty: int = Field(sa_type=BigInteger)
    amount: Decimal = declare_money()
    order_count: int


async def change_committed_lines(
    session: Session,
    dealer: Dealer,
    order: Order,
    *,
    old_lines: Sequence[PricedLine] = (),
    new_lines: Sequence[PricedLine] = (),
) -> None:
    """Count `new_lines` of `order` in place of `old_lines`. Both are net of closed quantities."""
    increase = calculate_total(new_lines) - calculate_total(old_lines)
    change_uninvoiced_amount(dealer, increase)

    key = {"dealer_id": dealer.id, "month": order.sales_month}
    order_count_change = bool(new_lines) - bool(old_lines)
    await add_to_totals(
        session, MonthlySales, [key | {"amount": increase, "order_count": order_count_change}]
    )
    product_changes = [
        {
            **key,
            "product_id": line.product_id,
            "qty": sign * line.qty,
            "amount": sign * line.amount,
            "order_count": sign,
        }
        for sign, lines in ((-1, old_lines), (1, new_lines))
        for line in lines
    ]
    await add_to_totals(session, MonthlyProductSales, product_changes)
