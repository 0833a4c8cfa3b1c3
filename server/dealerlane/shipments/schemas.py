from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from dealerlane.core.fields import Code, Name, OptionalName, Reason
from dealerlane.core.paging import PageQuery
from dealerlane.core.schemas import ApiModel, InputModel, Money
from dealerlane.orders.models import OrderStatus
from dealerlane.orders.schemas import LinesInput, OrderLineOutput, OrderRowOutput
from dealerlane.shipments.models import LogisticsEventKind, ShipmentStatus

ShipmentAction = Literal["deliver", "addEvent", "void"]


class ShipmentInput(InputModel):
    order_id: UUID
    carrier: Name
    tracking_number: Code = Field(alias="trackingNo")
    lines: LinesInput


class LogisticsEventInput(InputModel):
    occurred_at: AwareDatetime | None = Field(None, alias="time", description="Default: now")
    location: OptionalName = Field("", alias="place")
    description: Reason = Field(alias="text")


class ReasonInput(InputModel):
    reason: Reason


class ShipmentQuery(PageQuery):
    order_id: UUID | None = None
    dealer_id: UUID | None = None
    status: ShipmentStatus | None = None


class ShipmentRowOutput(ApiModel):
    id: UUID
    shipment_number: str = Field(alias="no")
    order_id: UUID
    order_number: str = Field(alias="orderNo")
    dealer_id: UUID
    dealer_name: str
    carrier: str
    tracking_number: str = Field(alias="trackingNo")
    status: ShipmentStatus
    amount: Money
    line_count: int
    first_product_name: str
    created_at: datetime
    delivered_at: datetime | None


class ShipmentLineOutput(ApiModel):
    product_id: UUID
    product_name: str
    product_code: str
    unit: str
    qty: int
    unit_price: Money
    amount: Money


class LogisticsEventOutput(ApiModel):
    id: UUID
    kind: LogisticsEventKind
    occurred_at: datetime = Field(alias="time")
    location: str = Field(alias="place")
    description: str = Field(alias="text")
    user_name: str


class ShipmentOutput(ShipmentRowOutput):
    delivery_address: str
    requested_date: date
    voided_at: datetime | None
    invoice_id: UUID | None
    lines: list[ShipmentLineOutput]
    events: list[LogisticsEventOutput] = Field(description="Oldest first")
    allowed_actions: list[ShipmentAction]


class WaitingOrderOutput(OrderRowOutput):
    delivery_address: str
    requested_date: date
    is_late: bool = Field(description="`requestedDate` is before today")


class ShipmentFormOutput(ApiModel):
    """Everything that the shipment form shows when it opens."""

    order_id: UUID
    order_number: str = Field(alias="orderNo")
    status: OrderStatus
    dealer_name: str
    delivery_address: str
    requested_date: date
    lines: list[OrderLineOutput] = Field(description="The lines that have a remaining quantity")
    recent_carriers: list[str] = Field(description="The most recently used one first")
