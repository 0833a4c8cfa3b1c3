from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from dealerlane.access_control.scope import scope_by_dealer
from dealerlane.core.search import declare_search_index
from dealerlane.core.search_text import declare_owner_index, declare_search_text
from dealerlane.core.tables import Record, declare_enum, declare_money, declare_unique


class EntryKind(StrEnum):
    OPENING_BALANCE = "openingBalance"
    INVOICE = "invoice"
    RECEIPT = "receipt"
    RETURN_CREDIT = "returnCredit"
    ADJUSTMENT = "adjustment"
    REVERSAL = "reversal"


@scope_by_dealer
class LedgerEntry(Record, table=True):
    """Append-only: a database trigger refuses updates and deletes."""

    __tablename__ = "ledger_entry"
    __table_args__ = (
        # Each posting rebuilds the dealer's open debts, from this index alone.
        Index(
            None,
            "dealer_id",
            "entry_date",
            "id",
            postgresql_include=["kind", "amount", "due_date", "reference_id", "reversed_entry_id"],
        ),
        Index(None, "entry_date", "id"),
        declare_owner_index("dealer_id"),
        declare_search_index("ledger_entry", code_columns=["reference_number"]),
        declare_unique("uq_ledger_entry_reversal", "reversed_entry_id", code="wrongState"),
    )

    dealer_id: UUID = Field(foreign_key="dealer.id")
    kind: EntryKind = declare_enum(EntryKind)
    # Positive when the dealer owes more.
    amount: Decimal = declare_money()
    entry_date: date
    due_date: date
    # The invoice, receipt or return behind the entry.
    reference_id: UUID | None = None
    reference_number: str = ""
    note: str = ""
    reversed_entry_id: UUID | None = Field(default=None, foreign_key="ledger_entry.id")
    created_by_id: UUID = Field(foreign_key="app_user.id")
    search_text: str = declare_search_text("reference_number", "note")


@scope_by_dealer
class OpenDebt(SQLModel, table=True):
    """The unpaid part of a ledger entry. Derived, so that overdue amounts are cheap to read."""

    __tablename__ = "open_debt"
    __table_args__ = (
        Index(None, "dealer_id", "due_date", postgresql_include=["amount"]),
        Index(None, "entry_date", "reference_id"),
    )

    entry_id: UUID = Field(foreign_key="ledger_entry.id", primary_key=True)
    dealer_id: UUID = Field(foreign_key="dealer.id")
    reference_id: UUID | None = None
    entry_date: date
    due_date: date
    amount: Decimal = declare_money()
