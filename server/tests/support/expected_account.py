"""One dealer's account as the business rules define it, computed without the server's code."""

from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import Decimal

CREDIT_LIMIT = Decimal("4000.00")
TERM_DAYS = 30
LIST_PRICE = Decimal("100.01")
SPECIAL_PRICE = Decimal("79.99")
QUOTA = 25
COUNTED_STATUSES = ("confirmed", "changePending", "shipped")


@dataclass(eq=False)
class Line:
    qty: int
    unit_price: Decimal

    @property
    def amount(self):
        return self.qty * self.unit_price

    @property
    def quota_qty(self):
        return self.qty if self.unit_price == SPECIAL_PRICE else 0


@dataclass(eq=False)
class ExpectedOrder:
    """An order of one line. Each `record` is the JSON that identifies it to the API."""

    record: dict
    line: Line
    status: str
    change: dict | None = None
    new_line: Line | None = None
    shipped_qty: int = 0
    returned_qty: int = 0
    # Closing a remainder also lowers `line.qty` to what has shipped.
    is_closed: bool = False

    @property
    def quota_qty(self):
        if self.status in ("draft", "cancelled"):
            return 0
        return max(line.quota_qty for line in (self.line, self.new_line) if line)


@dataclass(eq=False)
class ExpectedShipment:
    record: dict
    order: ExpectedOrder
    qty: int
    is_invoiced: bool = False

    @property
    def amount(self):
        return self.qty * self.order.line.unit_price


@dataclass(eq=False)
class ExpectedReturn:
    record: dict
    order: ExpectedOrder
    qty: int


@dataclass(eq=False)
class Entry:
    day: date
    amount: Decimal
    term_days: int = 0
    is_in_voided_pair: bool = False


@dataclass
class ExpectedAccount:
    orders: list[ExpectedOrder] = field(default_factory=list)
    shipments: list[ExpectedShipment] = field(default_factory=list)
    entries: list[Entry] = field(default_factory=list)

    def count_remaining_quota(self):
        return QUOTA - sum(order.quota_qty for order in self.orders)

    def price_line(self, qty, own_quota_qty=0):
        has_quota = qty <= self.count_remaining_quota() + own_quota_qty
        return Line(qty, SPECIAL_PRICE if has_quota else LIST_PRICE)

    def add_entry(self, day, amount, term_days=0):
        self.entries.append(Entry(day, amount, term_days))
        return self.entries[-1]

    def reverse_entry(self, entry, today):
        entry.is_in_voided_pair = True
        self.entries.append(Entry(today, -entry.amount, is_in_voided_pair=True))

    def calculate_outstanding(self):
        ordered = sum(item.line.amount for item in self.orders if item.status in COUNTED_STATUSES)
        invoiced = sum(shipment.amount for shipment in self.shipments if shipment.is_invoiced)
        return sum(entry.amount for entry in self.entries) + ordered - invoiced

    def calculate_overdue(self, today):
        entries = [entry for entry in self.entries if not entry.is_in_voided_pair]
        unused_credit = -sum(entry.amount for entry in entries if entry.amount < 0)
        overdue = 0
        for debt in sorted(
            (item for item in entries if item.amount > 0), key=lambda item: item.day
        ):
            settled = min(unused_credit, debt.amount)
            unused_credit -= settled
            if debt.day + timedelta(days=debt.term_days) < today:
                overdue += debt.amount - settled
        return overdue

    def calculate_statement(self, month):
        """Return (opening, debits, credits, closing), or None where no statement is due."""
        opening = sum(entry.amount for entry in self.entries if f"{entry.day:%Y-%m}" < month)
        amounts = [entry.amount for entry in self.entries if f"{entry.day:%Y-%m}" == month]
        if not opening and not amounts:
            return None
        debits = sum(amount for amount in amounts if amount > 0)
        return opening, debits, debits - sum(amounts), opening + sum(amounts)
