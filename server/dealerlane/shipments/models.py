from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Sequence, text
from sqlmodel import Field, SQLModel

from dealerlane.access_control.scope import scope_by_dealer
from dealerlane.core.clock import get_current_time
from dealerlane.core.search import declare_search_index
from dealerlane.core.tables import Record, declare_enum, declare_money, declare_unique

SHIPMENT_NUMBER_SEQUENCE = Sequence("shipment_number_sequence", metadata=SQLModel.metadata)


class ShipmentStatus(StrEnum):
    IN_TRANSIT = "inTransit"
    DELIVERED = "delivered"
    VOIDED = "voided"


class LogisticsEventKind(StrEnum):
    SHIPPED = "shipped"
    # The only kind that the warehouse enters; the others follow from the shipment's status.
    UPDATE = "update"
    DELIVERED = "delivered"
    VOIDED = "voided"


@scope_by_dealer
class Shipment(Record, table=True):
    __table_args__ = (
        declare_unique("uq_shipment_number", "shipment_number"),
        Index(None, "dealer_id", "id"),
        Index(None, "status", "id"),
        Index(None, "dealer_id", "status", "id"),
        declare_search_index(
            "shipment", code_columns=["shipment_number", "order_number", "tracking_number"]
        ),
        Index(
            "ix_shipment_uninvoiced",
            "dealer_id",
            "id",
            postgresql_where=text("invoice_id IS NULL AND voided_at IS NULL"),
        ),
        CheckConstraint("amount > 0", name="amount"),
        CheckConstraint("(status = 'delivered') = (delivered_at IS NOT NULL)", name="delivered_at"),
        CheckConstraint("(status = 'voided') = (voided_at IS NOT NULL)", name="voided_at"),
        CheckConstraint("voided_at IS NULL OR invoice_id IS NULL", name="voided_invoice"),
    )

    shipment_number: str
    dealer_id: UUID = Field(foreign_key="dealer.id")
    order_id: UUID = Field(foreign_key="sales_order.id", index=True)
    carrier: str
    tracking_number: str
    status: ShipmentStatus = declare_enum(ShipmentStatus, default=ShipmentStatus.IN_TRANSIT)
    # The value of the lines at the order's unit prices.
    amount: Decimal = declare_money()
    delivered_at: datetime | None = None
    voided_at: datetime | None = None
    # Set and cleared by `finance`, under the dealer's lock.
    invoice_id: UUID | None = Field(default=None, foreign_key="invoice.id")

    # Copied from the order and the lines, so that a list and its search read one table.
    order_number: str
    line_count: int
    first_product_name: str


class ShipmentLine(SQLModel, table=True):
    """Read only through its shipment, whose scope it shares."""

    __tablename__ = "shipment_line"
    __table_args__ = (CheckConstraint("qty > 0", name="qty"),)

    shipment_id: UUID = Field(foreign_key="shipment.id", primary_key=True)
    product_id: UUID = Field(foreign_key="product.id", primary_key=True)
    line_index: int
    qty: int
    unit_price: Decimal = declare_money()


class LogisticsEvent(Record, table=True):
    """A step of the shipment's timeline. Read only through its shipment."""

    __tablename__ = "logistics_event"

    shipment_id: UUID = Field(foreign_key="shipment.id", index=True)
    kind: LogisticsEventKind = declare_enum(LogisticsEventKind)
    occurred_at: datetime = Field(default_factory=get_current_time)
    location: str = ""
    description: str = ""
    user_id: UUID = Field(foreign_key="app_user.id")
