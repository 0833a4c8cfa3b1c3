from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from dealerlane.core.fields import BusinessDate, PositiveAmount, Quantity, Reason
from dealerlane.core.paging import Page, PageQuery
from dealerlane.core.schemas import ApiModel, InputModel, Money, NamedReference, Percent
from dealerlane.pricing.models import PriceKind, PriceSource
from dealerlane.pricing.status import PriceStatus

PriceAction = Literal["revoke", "renew", "reopen"]


class PriceRequestInput(InputModel):
    kind: PriceKind
    dealer_id: UUID | None = Field(default=None, description="A dealer's user may omit it")
    product_id: UUID
    price: PositiveAmount
    qty: Quantity = Field(description="The minimum per order line, or a special price's quota")
    valid_from: BusinessDate
    valid_to: BusinessDate
    reason: Reason


class RevocationInput(InputModel):
    reason: Reason


class PriceQuery(PageQuery):
    dealer_id: UUID | None = None
    product_id: UUID | None = None
    kind: PriceKind | None = None
    status: PriceStatus | None = None


class PriceTerms(ApiModel):
    """As much of a request as has been entered."""

    kind: PriceKind = PriceKind.STANDING
    price: PositiveAmount | None = None
    qty: Quantity | None = None
    valid_from: BusinessDate | None = None


class PricePreviewQuery(PriceTerms):
    dealer_id: UUID | None = None
    product_id: UUID


class PriceRowOutput(ApiModel):
    id: UUID
    kind: PriceKind
    status: PriceStatus
    dealer_id: UUID
    dealer_name: str
    product_id: UUID
    product_name: str
    product_code: str
    unit: str
    price: Money
    list_price: Money = Field(description="As it was at submission")
    discount_percent: Percent
    qty: int
    remaining_qty: int | None = Field(description="Null for a standing price")
    valid_from: date
    valid_to: date
    days_left: int
    created_at: datetime


class PricePage(Page[PriceRowOutput]):
    status_counts: dict[PriceStatus, int] | None = Field(
        default=None, description="On the first page of one dealer's prices"
    )


class PriceOutput(PriceRowOutput):
    """The review's fields are null for a dealer's user when the sales side started it."""

    process_id: UUID | None
    reason: str | None
    initiator_name: str | None
    reviewer_name: str | None
    decision_comment: str | None
    decided_at: datetime | None
    revoked_at: datetime | None
    revoked_by_name: str | None
    revocation_reason: str | None
    is_dealer_in_scope: bool
    allowed_actions: list[PriceAction]


class PriceComparisonOutput(ApiModel):
    """A requested price beside what the dealer pays today, and its effect on its first day."""

    list_price: Money
    current_price: Money
    current_price_source: PriceSource
    replaced_price: Money | None = Field(description="The standing price of the same minimum")
    discount_percent: Percent | None = None
    difference: Money | None = Field(default=None, description="Requested minus current price")
    quota_saving: Money | None = Field(default=None, description="What the whole quota saves")
    prevailing_price: Money | None = Field(
        default=None, description="The price that applies without it, if that is no higher"
    )
    is_above_list: bool = False


class PricedProductOutput(NamedReference):
    code: str
    unit: str


class PricePreviewOutput(PriceComparisonOutput):
    dealer: NamedReference
    product: PricedProductOutput
    pending_price: Money | None = Field(description="The latest request that is in review")
