"""Recomputes each dealer's stored credit figures and totals from the records behind them."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlmodel import col

from dealerlane.core.database import AnySelect, Session, fetch_rows
from dealerlane.finance.models import Invoice, MonthlyBilling, Receipt
from dealerlane.ledger.models import EntryKind, LedgerEntry, OpenDebt
from dealerlane.master_data.dealer import Dealer
from dealerlane.orders.models import COMMITTED_STATUSES, Order, OrderLine
from dealerlane.orders.sales import MonthlyProductSales, MonthlySales
from dealerlane.returns.models import Return
from dealerlane.shipments.models import Shipment, ShipmentLine

# The kinds of entry that have no other record behind them.
DIRECT_ENTRY_KINDS = (EntryKind.OPENING_BALANCE, EntryKind.ADJUSTMENT)


@dataclass(frozen=True)
class Difference:
    dealer_id: UUID
    dealer_name: str
    figure_name: str
    stored: Decimal
    expected: Decimal


def sum_by_dealer(
    dealer_id: SQLColumnExpression[UUID],
    amount: SQLColumnExpression[Any],
    *filters: ColumnElement[bool],
) -> AnySelect:
    sums: AnySelect = select(dealer_id.label("dealer_id"), func.sum(amount).label("total"))
    return sums.where(*filters).group_by(dealer_id)


SUMS = {
    "ordered": sum_by_dealer(
        col(Order.dealer_id),
        (col(OrderLine.qty) - OrderLine.closed_qty) * col(OrderLine.unit_price),
        col(OrderLine.order_id) == Order.id,
        col(Order.status).in_(COMMITTED_STATUSES),
    ),
    "invoiced_goods": sum_by_dealer(
        col(Shipment.dealer_id),
        col(ShipmentLine.qty) * col(ShipmentLine.unit_price),
        col(ShipmentLine.shipment_id) == Shipment.id,
        col(Shipment.invoice_id).is_not(None),
    ),
    "invoiced": sum_by_dealer(
        col(Invoice.dealer_id), col(Invoice.amount), col(Invoice.voided_at).is_(None)
    ),
    "received": sum_by_dealer(
        col(Receipt.dealer_id), col(Receipt.amount), col(Receipt.voided_at).is_(None)
    ),
    "returned": sum_by_dealer(
        col(Return.dealer_id), col(Return.received_qty) * col(Return.unit_price)
    ),
    "direct_entries": sum_by_dealer(
        col(LedgerEntry.dealer_id),
        col(LedgerEntry.amount),
        col(LedgerEntry.kind).in_(DIRECT_ENTRY_KINDS),
    ),
    "entry_total": sum_by_dealer(col(LedgerEntry.dealer_id), col(LedgerEntry.amount)),
    "open_debt_total": sum_by_dealer(col(OpenDebt.dealer_id), col(OpenDebt.amount)),
    "sales_total": sum_by_dealer(col(MonthlySales.dealer_id), col(MonthlySales.amount)),
    "product_sales_total": sum_by_dealer(
        col(MonthlyProductSales.dealer_id), col(MonthlyProductSales.amount)
    ),
    "invoice_total": sum_by_dealer(col(MonthlyBilling.dealer_id), col(MonthlyBilling.invoiced)),
    "receipt_total": sum_by_dealer(col(MonthlyBilling.dealer_id), col(MonthlyBilling.received)),
}


def select_dealer_sums() -> AnySelect:
    """One statement reads one snapshot, so the check is exact while the server takes writes."""
    statement: AnySelect = select(
        col(Dealer.id), col(Dealer.name), col(Dealer.ledger_balance), col(Dealer.outstanding)
    )
    for name, sums in SUMS.items():
        subquery = sums.subquery(name)
        total = func.coalesce(subquery.c.total, 0).label(name)
        statement = statement.add_columns(total).outerjoin_from(
            Dealer, subquery, subquery.c.dealer_id == Dealer.id
        )
    return statement.order_by(col(Dealer.id))


async def find_ledger_differences(session: Session) -> list[Difference]:
    differences = []
    for row in await fetch_rows(session, select_dealer_sums()):
        balance = row["direct_entries"] + row["invoiced"] - row["received"] - row["returned"]
        expected_figures = {
            "outstanding": balance + row["ordered"] - row["invoiced_goods"],
            "ledger_balance": balance,
            "entry_total": balance,
            "open_debt_total": max(balance, Decimal(0)),
            "sales_total": row["ordered"],
            "product_sales_total": row["ordered"],
            "invoice_total": row["invoiced"],
            "receipt_total": row["received"],
        }
        differences += [
            Difference(row["id"], row["name"], name, row[name], expected)
            for name, expected in expected_figures.items()
            if row[name] != expected
        ]
    return differences
