from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Numeric, text
from sqlmodel import Field, SQLModel

from dealerlane.access_control.scope import scope_by_dealer
from dealerlane.core.money import ZERO
from dealerlane.core.search import declare_search_index
from dealerlane.core.tables import Record, declare_enum, declare_money, declare_unique


class Document(Record):
    """An invoice or a receipt: a numbered record behind one ledger entry, which can be voided."""

    dealer_id: UUID = Field(foreign_key="dealer.id")
    document_number: str
    document_date: date
    amount: Decimal = declare_money()
    ledger_entry_id: UUID = Field(foreign_key="ledger_entry.id", unique=True)
    created_by_id: UUID = Field(foreign_key="app_user.id")
    voided_at: datetime | None = None
    voided_by_id: UUID | None = Field(default=None, foreign_key="app_user.id")
    void_reason: str = ""


def declare_document_constraints(table_name: str) -> tuple[Any, ...]:
    compact_number = text("replace(document_number, '-', '')")
    return (
        declare_unique(f"uq_{table_name}_number", compact_number, field="no", code="numberInUse"),
        Index(None, "document_date", "id"),
        Index(None, "dealer_id", "document_date", "id"),
        declare_search_index(table_name, code_columns=["document_number"]),
        CheckConstraint("amount > 0", name="amount"),
        CheckConstraint("(voided_at IS NULL) = (voided_by_id IS NULL)", name="voided"),
    )


@scope_by_dealer
class Invoice(Document, table=True):
    __table_args__ = declare_document_constraints("invoice")

    due_date: date
    tax_rate: Decimal = Field(sa_type=Numeric(5, 4))
    # The part of `amount` that is VAT.
    tax_amount: Decimal = declare_money()


class InvoiceShipment(SQLModel, table=True):
    """What an invoice covered. Unlike `Shipment.invoice_id`, it outlives voiding the invoice."""

    __tablename__ = "invoice_shipment"

    invoice_id: UUID = Field(foreign_key="invoice.id", primary_key=True)
    shipment_id: UUID = Field(foreign_key="shipment.id", primary_key=True)


class PaymentMethod(StrEnum):
    BANK_TRANSFER = "bankTransfer"
    ACCEPTANCE_BILL = "acceptanceBill"
    CHEQUE = "cheque"
    CASH = "cash"
    OTHER = "other"


@scope_by_dealer
class Receipt(Document, table=True):
    __table_args__ = declare_document_constraints("receipt")

    method: PaymentMethod = declare_enum(PaymentMethod)


@scope_by_dealer
class MonthlyBilling(SQLModel, table=True):
    """A dealer's invoices and receipts that are dated in `month` and are not voided."""

    __tablename__ = "monthly_billing"

    month: str = Field(primary_key=True)
    dealer_id: UUID = Field(foreign_key="dealer.id", primary_key=True)
    invoice_count: int = 0
    invoiced: Decimal = declare_money(default=ZERO)
    tax_amount: Decimal = declare_money(default=ZERO)
    receipt_count: int = 0
    received: Decimal = declare_money(default=ZERO)


class StatementState(StrEnum):
    ISSUED = "issued"
    CONFIRMED = "confirmed"
    DISPUTED = "disputed"


@scope_by_dealer
class Statement(Record, table=True):
    """Its lines are the dealer's ledger entries of the month, which issuing closes."""

    __table_args__ = (
        declare_unique("uq_statement_month", "dealer_id", "month"),
        Index(None, "month", "id"),
        Index(None, "state", "month", "id"),
        CheckConstraint("closing = opening + debits - credits", name="closing"),
        CheckConstraint("debits >= 0 AND credits >= 0", name="turnover"),
    )

    dealer_id: UUID = Field(foreign_key="dealer.id")
    # YYYY-MM
    month: str
    opening: Decimal = declare_money()
    debits: Decimal = declare_money()
    credits: Decimal = declare_money()
    closing: Decimal = declare_money()
    line_count: int
    state: StatementState = declare_enum(StatementState, default=StatementState.ISSUED)
    issued_by_id: UUID = Field(foreign_key="app_user.id")


class StatementEventKind(StrEnum):
    ISSUED = "issued"
    DISPUTED = "disputed"
    REPLIED = "replied"
    CONFIRMED = "confirmed"


class StatementEvent(Record, table=True):
    """A step of the statement's history. Read only through its statement."""

    __tablename__ = "statement_event"

    statement_id: UUID = Field(foreign_key="statement.id", index=True)
    kind: StatementEventKind = declare_enum(StatementEventKind)
    user_id: UUID = Field(foreign_key="app_user.id")
    comment: str = ""
