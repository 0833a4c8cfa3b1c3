from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, computed_field

from dealerlane.core.fields import Note, Quantity, Reason
from dealerlane.core.paging import PageQuery
from dealerlane.core.schemas import ApiModel, InputModel, Money
from dealerlane.orders.schemas import OrderLineOutput, OrderRowOutput
from dealerlane.returns.models import ReturnState
from dealerlane.returns.photos import PHOTOS_PATH

ReturnAction = Literal["review", "reopen", "receive", "cancel"]
TrackStep = Literal[
    "submitted", "approved", "rejected", "withdrawn", "cancelled", "received", "credited"
]

UUID_PATTERN = "[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"
PhotoPath = Annotated[str, Field(pattern=f"^{PHOTOS_PATH}/{UUID_PATTERN}$")]


class ReturnInput(InputModel):
    order_id: UUID
    product_id: UUID
    qty: Quantity
    reason: Reason
    photo_path: PhotoPath | None = None


class GoodsReceivedInput(InputModel):
    received_qty: Quantity | None = Field(None, description="Default: the return's `qty`")
    note: Note = ""


class ReturnQuery(PageQuery):
    order_id: UUID | None = None
    dealer_id: UUID | None = None
    state: ReturnState | None = None


class ReturnFormQuery(ApiModel):
    order_id: UUID | None = None
    source_process_id: UUID | None = Field(None, description="The request to reopen")


class PhotoOutput(ApiModel):
    photo_path: str


class ReturnRowOutput(ApiModel):
    id: UUID
    return_number: str = Field(alias="no")
    order_id: UUID
    order_number: str = Field(alias="orderNo")
    dealer_id: UUID
    dealer_name: str
    product_id: UUID
    product_name: str
    product_code: str
    unit: str
    qty: int
    received_qty: int | None
    unit_price: Money
    state: ReturnState
    created_at: datetime

    @computed_field(return_type=Money)  # type: ignore[prop-decorator]
    @property
    def amount(self) -> Decimal:
        """The credit: for the goods received, and until then for the goods requested."""
        return self.unit_price * (self.received_qty or self.qty)


class TrackStepOutput(ApiModel):
    step: TrackStep
    occurred_at: datetime = Field(alias="time")
    user_name: str | None = None
    comment: str = Field("", alias="text")


class ReturnOutput(ReturnRowOutput):
    """Also the record of a `return` process.

    Of a request that the sales side started, a dealer receives no `processId`, `reason` or
    `reviewerName`, and no name or comment from its review.
    """

    reason: str
    photo_path: str | None
    process_id: UUID | None
    reviewer_name: str | None
    shipped_qty: int = Field(description="Of this product on the order")
    track: list[TrackStepOutput]
    allowed_actions: list[ReturnAction]


class ReturnFormOutput(ApiModel):
    """Everything that the return form shows for one order."""

    order: OrderRowOutput
    lines: list[OrderLineOutput] = Field(description="The lines that have a shipped quantity")
    source: ReturnOutput | None
