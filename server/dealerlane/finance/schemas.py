"""The JSON of invoices, receipts, ledger entries and totals."""

from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field
from pydantic_core import PydanticCustomError

from dealerlane.core.clock import get_business_date
from dealerlane.core.fields import BusinessDate, Code, Month, PositiveAmount, Reason, SignedAmount
from dealerlane.core.paging import PageQuery
from dealerlane.core.schemas import ApiModel, InputModel, Money, Percent
from dealerlane.finance.models import PaymentMethod
from dealerlane.ledger.models import EntryKind

MAX_INVOICE_SHIPMENT_COUNT = 200

PaymentState = Literal["unpaid", "partlyPaid", "overdue", "paid", "voided"]


def check_not_zero(amount: Decimal) -> Decimal:
    if amount == 0:
        raise PydanticCustomError("amountZero", "An adjustment may not be 0")
    return amount


class FinanceFilter(ApiModel):
    dealer_id: UUID | None = None
    month: Month | None = None


class FinanceQuery(PageQuery, FinanceFilter):
    pass


class InvoiceQuery(FinanceQuery):
    is_unpaid: bool = False


class VoidInput(InputModel):
    reason: Reason


class DocumentInput(InputModel):
    document_number: Code = Field(alias="no")
    document_date: BusinessDate = Field(alias="date")


class ReceiptInput(DocumentInput):
    dealer_id: UUID
    amount: PositiveAmount
    method: PaymentMethod


class InvoiceQuoteInput(InputModel):
    shipment_ids: set[UUID] = Field(min_length=1, max_length=MAX_INVOICE_SHIPMENT_COUNT)


class InvoiceInput(DocumentInput, InvoiceQuoteInput):
    pass


class AdjustmentInput(InputModel):
    dealer_id: UUID
    amount: Annotated[SignedAmount, AfterValidator(check_not_zero)] = Field(
        description="Positive when the dealer owes more"
    )
    reason: Reason
    entry_date: BusinessDate = Field(alias="date", default_factory=get_business_date)


class DocumentRowOutput(ApiModel):
    id: UUID
    dealer_id: UUID
    dealer_name: str
    document_number: str = Field(alias="no")
    document_date: date = Field(alias="date")
    amount: Money
    voided_at: datetime | None


class DocumentOutput(DocumentRowOutput):
    created_at: datetime
    created_by_name: str
    voided_by_name: str | None
    void_reason: str
    allowed_actions: list[Literal["void"]]


class ReceiptRowOutput(DocumentRowOutput):
    method: PaymentMethod


class ReceiptOutput(ReceiptRowOutput, DocumentOutput):
    pass


class InvoiceRowOutput(DocumentRowOutput):
    tax_amount: Money
    due_date: date
    open_amount: Money

    @computed_field  # type: ignore[prop-decorator]
    @property
    def overdue_days(self) -> int:
        return max(0, (get_business_date() - self.due_date).days) if self.open_amount else 0

    @computed_field  # type: ignore[prop-decorator]
    @property
    def payment_state(self) -> PaymentState:
        if self.voided_at:
            return "voided"
        if not self.open_amount:
            return "paid"
        if self.overdue_days:
            return "overdue"
        return "partlyPaid" if self.open_amount < self.amount else "unpaid"


class InvoiceShipmentOutput(ApiModel):
    id: UUID
    shipment_number: str = Field(alias="no")
    order_id: UUID
    order_number: str
    amount: Money
    created_at: datetime


class InvoiceAmountsOutput(ApiModel):
    """amount = net_amount + tax_amount."""

    amount: Money
    net_amount: Money
    tax_amount: Money
    tax_percent: Percent


class InvoiceOutput(InvoiceRowOutput, InvoiceAmountsOutput, DocumentOutput):
    shipments: list[InvoiceShipmentOutput]


class UninvoicedDealerOutput(ApiModel):
    id: UUID
    name: str
    shipment_count: int
    amount: Money


class LedgerEntryOutput(ApiModel):
    id: UUID
    dealer_id: UUID
    dealer_name: str
    kind: EntryKind
    amount: Money
    entry_date: date = Field(alias="date")
    due_date: date
    reference_id: UUID | None
    reference_number: str
    note: str
    method: PaymentMethod | None = Field(description="Set for a receipt")
    reversed_kind: EntryKind | None = Field(description="Set for a reversal")


class AccountOutput(ApiModel):
    """What a form shows about the dealer whose ledger it writes to."""

    id: UUID
    name: str
    ledger_balance: Money
    overdue: Money
    first_open_date: date | None


class TotalsOutput(ApiModel):
    """The figures of `month`, voided documents excluded, and today's balance and overdue amount."""

    month: str
    invoice_count: int
    invoiced: Money
    tax_amount: Money
    receipt_count: int
    received: Money
    ledger_balance: Money
    overdue: Money
    statement_month: str = Field(description="The month asked for, or else the last finished one")
    statement_closing: Money
    issued_count: int
    disputed_count: int
    confirmed_count: int
