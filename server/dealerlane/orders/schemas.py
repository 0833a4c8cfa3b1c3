from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field
from pydantic_core import PydanticCustomError

from dealerlane.core.fields import Address, Amount, BusinessDate, Month, Note, Quantity, Reason
from dealerlane.core.paging import PageQuery
from dealerlane.core.schemas import ApiModel, InputModel, Money, NamedReference, declare_omittable
from dealerlane.ledger.credit import CreditOutput, CreditProjectionOutput
from dealerlane.orders.models import OrderEventKind, OrderStatus
from dealerlane.pricing.models import PriceSource

OrderAction = Literal[
    "edit", "submit", "cancel", "change", "reorder", "close", "ship", "return", "contract"
]


class LineInput(InputModel):
    product_id: UUID
    qty: Quantity


def check_distinct_products(lines: list[LineInput]) -> list[LineInput]:
    if len({line.product_id for line in lines}) < len(lines):
        raise PydanticCustomError("duplicateProduct", "A productId may appear in one line only")
    return lines


LinesInput = Annotated[
    list[LineInput], Field(min_length=1, max_length=200), AfterValidator(check_distinct_products)
]


class OrderInput(InputModel):
    lines: LinesInput
    delivery_address: Address
    requested_date: BusinessDate
    customer_id: UUID | None = None
    reason: Note = ""
    expected_total: Amount | None = None
    is_draft: bool = False


class QuoteInput(OrderInput):
    """An order's body, of which only `lines` is needed."""

    delivery_address: Address = declare_omittable()
    requested_date: BusinessDate = declare_omittable()


class DraftPatch(InputModel):
    lines: LinesInput = declare_omittable()
    delivery_address: Address = declare_omittable()
    requested_date: BusinessDate = declare_omittable()
    customer_id: UUID | None = None
    reason: Note = ""


class SubmitInput(DraftPatch):
    """May edit the draft in the same transaction."""

    expected_total: Amount | None = None


class CancelInput(InputModel):
    reason: Reason | None = None


class ChangeQuoteInput(InputModel):
    order_id: UUID
    new_lines: LinesInput


class ChangeInput(ChangeQuoteInput):
    reason: Reason
    expected_total: Amount | None = None


class OrderQuery(PageQuery):
    status: list[OrderStatus] = Field(default=[], max_length=len(OrderStatus))
    dealer_id: UUID | None = None
    customer_id: UUID | None = None
    month: Month | None = None


class PricedLine(ApiModel):
    product_id: UUID
    product_name: str
    product_code: str
    unit: str
    qty: int
    unit_price: Money
    list_price: Money
    price_source: PriceSource
    price_request_id: UUID | None
    minimum_qty: int

    @computed_field(return_type=Money)  # type: ignore[prop-decorator]
    @property
    def amount(self) -> Decimal:
        return self.unit_price * self.qty


class OrderLineOutput(PricedLine):
    shipped_qty: int
    delivered_qty: int
    closed_qty: int
    returned_qty: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def remaining_qty(self) -> int:
        return self.qty - self.shipped_qty - self.closed_qty

    @computed_field  # type: ignore[prop-decorator]
    @property
    def returnable_qty(self) -> int:
        return self.shipped_qty - self.returned_qty


class OrderRowOutput(ApiModel):
    id: UUID
    order_number: str = Field(alias="no")
    dealer_id: UUID
    dealer_name: str
    customer_id: UUID | None
    status: OrderStatus
    is_partly_shipped: bool
    total: Money
    line_count: int
    first_product_name: str
    created_at: datetime


class OrderEventOutput(ApiModel):
    kind: OrderEventKind
    status: OrderStatus
    user_name: str
    comment: str
    process_id: UUID | None
    created_at: datetime = Field(alias="time")


class OrderOutput(OrderRowOutput):
    customer_name: str | None
    delivery_address: str
    requested_date: date
    reason: str
    process_id: UUID | None = Field(description="The latest over-limit or change review")
    contract_id: UUID | None
    lines: list[OrderLineOutput]
    timeline: list[OrderEventOutput]
    allowed_actions: list[OrderAction]


class QuoteOutput(ApiModel):
    lines: list[PricedLine]
    total: Money
    credit: CreditProjectionOutput
    is_over_limit: bool
    reviewer: NamedReference | None = Field(description="Set when submitting starts a review")


class OrderFormOutput(ApiModel):
    """Everything that the order form shows when it opens."""

    credit: CreditOutput
    addresses: list[str] = Field(description="The most recently used one first")
    has_customers: bool
    source: OrderOutput | None
    lines: list[PricedLine] = Field(description="The source's lines on offer, at today's prices")
    unavailable_product_names: list[str]


class RevisionOutput(ApiModel):
    """An order change, and the record of an `overLimit` or `orderChange` process."""

    id: UUID
    order_id: UUID
    order_number: str = Field(alias="no")
    status: OrderStatus = Field(description="The order's status now")
    dealer_id: UUID
    process_id: UUID
    delivery_address: str
    requested_date: date
    customer_name: str | None
    reason: str
    old_lines: list[PricedLine]
    new_lines: list[PricedLine]
    old_total: Money
    total: Money
    difference: Money
    credit: CreditProjectionOutput | None = Field(description="Live, while the review is pending")
