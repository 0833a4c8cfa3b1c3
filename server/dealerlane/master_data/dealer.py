from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Label, SQLColumnExpression
from sqlmodel import Field, col, select

from dealerlane.core.errors import ConflictError
from dealerlane.core.money import ZERO
from dealerlane.core.search import declare_search_index
from dealerlane.core.tables import Record, declare_money, declare_text_list, declare_unique


class Dealer(Record, table=True):
    __table_args__ = (
        declare_unique("uq_dealer_tax_id", "tax_id", field="taxId", code="dealerAlreadyExists"),
        Index(None, "name", "id"),
        declare_search_index("dealer", ["name", "contact_name"], ["tax_id", "contact_phone"]),
        CheckConstraint("term_days BETWEEN 0 AND 180", name="term_days"),
        CheckConstraint("credit_limit >= 0", name="credit_limit"),
        CheckConstraint("outstanding >= ledger_balance", name="uninvoiced_amount"),
    )

    name: str
    tax_id: str
    region: str
    contact_name: str = ""
    contact_phone: str = ""
    addresses: list[str] = declare_text_list()
    owner_id: UUID = Field(foreign_key="app_user.id", index=True)
    suspension_reason: str | None = None
    last_order_at: datetime | None = None

    credit_limit: Decimal = declare_money(default=ZERO)
    term_days: int = 0
    # Only `ledger` writes the next three.
    outstanding: Decimal = declare_money(default=ZERO)
    ledger_balance: Decimal = declare_money(default=ZERO)
    # The first day on which a ledger entry may be dated: statements cover the days before it.
    ledger_open_from: date | None = None


def check_not_suspended(dealer: Dealer) -> None:
    if dealer.suspension_reason is not None:
        raise ConflictError("dealerSuspended", f"dealer_id={dealer.id} is suspended")


def select_dealer_name(dealer_id: SQLColumnExpression[Any]) -> Label[str]:
    """A column for a long list: a join would also run for the rows that the page leaves out."""
    name = select(Dealer.name).where(col(Dealer.id) == dealer_id).correlate_except(Dealer)
    return name.label("dealer_name")
