from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Sequence, text
from sqlmodel import Field, Relationship, SQLModel

from dealerlane.access_control.scope import scope_by_dealer
from dealerlane.core.search import declare_search_index
from dealerlane.core.search_text import declare_owner_index, declare_search_text
from dealerlane.core.tables import Record, declare_enum, declare_json, declare_money, declare_unique
from dealerlane.pricing.models import PriceSource

ORDER_NUMBER_PREFIX = "SO"
ORDER_NUMBER_SEQUENCE = Sequence("order_number_sequence", metadata=SQLModel.metadata)


class OrderStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    OVER_LIMIT_PENDING = "overLimitPending"
    CONFIRMED = "confirmed"
    CHANGE_PENDING = "changePending"
    SHIPPED = "shipped"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


# The statuses in which an order counts against credit and as a sale.
COMMITTED_STATUSES = (
    OrderStatus.CONFIRMED,
    OrderStatus.CHANGE_PENDING,
    OrderStatus.SHIPPED,
    OrderStatus.COMPLETED,
)
# Literal SQL rather than parameters, so that a prepared statement can use the partial index.
IS_WAITING_TO_SHIP = text(
    "(sales_order.status IN ('confirmed', 'changePending') OR sales_order.is_partly_shipped)"
)


# On a dealer's timeline, an order within the limit shows as submitted, a reviewed one as confirmed.
IS_DEALER_ACTIVITY = text(
    "(order_event.kind IN ('submitted', 'remainderClosed', 'cancelled')"
    " OR order_event.kind = 'confirmed' AND order_event.process_id IS NOT NULL)"
)


class OrderEventKind(StrEnum):
    DRAFTED = "drafted"
    SUBMITTED = "submitted"
    OVER_LIMIT_REQUESTED = "overLimitRequested"
    OVER_LIMIT_REJECTED = "overLimitRejected"
    OVER_LIMIT_WITHDRAWN = "overLimitWithdrawn"
    CONFIRMED = "confirmed"
    CHANGE_REQUESTED = "changeRequested"
    CHANGE_APPROVED = "changeApproved"
    CHANGE_REJECTED = "changeRejected"
    CHANGE_WITHDRAWN = "changeWithdrawn"
    SHIPPED = "shipped"
    SHIPMENT_VOIDED = "shipmentVoided"
    REMAINDER_CLOSED = "remainderClosed"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


@scope_by_dealer
class Order(Record, table=True):
    __tablename__ = "sales_order"
    __table_args__ = (
        declare_unique("uq_sales_order_number", "order_number"),
        declare_owner_index("dealer_id"),
        Index(None, "status", "id"),
        Index(None, "dealer_id", "status", "id"),
        declare_search_index("sales_order", code_columns=["order_number"]),
        Index(
            "ix_sales_order_to_ship", "requested_date", "id", postgresql_where=IS_WAITING_TO_SHIP
        ),
        CheckConstraint("total > 0", name="total"),
    )

    order_number: str
    dealer_id: UUID = Field(foreign_key="dealer.id")
    customer_id: UUID | None = Field(default=None, foreign_key="customer.id", index=True)
    status: OrderStatus = declare_enum(OrderStatus, default=OrderStatus.DRAFT)
    total: Decimal = declare_money()
    delivery_address: str
    requested_date: date
    # The dealer's reason for ordering over the limit.
    reason: str = ""
    confirmed_at: datetime | None = None
    # YYYY-MM of the confirmation. Stored, so that a new business time zone moves no order.
    sales_month: str | None = None
    # The latest over-limit or change review.
    process_id: UUID | None = Field(default=None, foreign_key="process.id")
    # The pending or approved contract that holds this order.
    contract_id: UUID | None = Field(default=None, foreign_key="contract.id")

    # Derived from the lines, so that a list reads one table.
    line_count: int
    first_product_name: str
    is_partly_shipped: bool = False
    is_returnable: bool = False
    search_text: str = declare_search_text("order_number", "first_product_name")


class OrderLine(SQLModel, table=True):
    """Read only through its order, whose scope it shares."""

    __tablename__ = "order_line"
    __table_args__ = (
        Index(None, "dealer_id", "product_id", "order_id"),
        Index(None, "price_request_id", postgresql_where=text("price_request_id IS NOT NULL")),
        CheckConstraint("qty BETWEEN 1 AND 999999", name="qty"),
        CheckConstraint("delivered_qty BETWEEN 0 AND shipped_qty", name="delivered_qty"),
        CheckConstraint("closed_qty BETWEEN 0 AND qty - shipped_qty", name="closed_qty"),
        CheckConstraint("returned_qty BETWEEN 0 AND shipped_qty", name="returned_qty"),
    )

    order_id: UUID = Field(foreign_key="sales_order.id", primary_key=True)
    product_id: UUID = Field(foreign_key="product.id", primary_key=True)
    # Copied from the order, so that a dealer's orders of one product are in one index.
    dealer_id: UUID
    line_index: int
    qty: int
    unit_price: Decimal = declare_money()
    list_price: Decimal = declare_money()
    price_source: PriceSource = declare_enum(PriceSource)
    price_request_id: UUID | None = Field(default=None, foreign_key="price_request.id")
    # The least quantity for which `unit_price` holds.
    minimum_qty: int = 1
    shipped_qty: int = 0
    delivered_qty: int = 0
    closed_qty: int = 0
    # The sum of the returns that are pending, approved or received.
    returned_qty: int = 0


@scope_by_dealer
class OrderEvent(Record, table=True):
    """A step of the order's timeline."""

    __tablename__ = "order_event"
    __table_args__ = (
        declare_owner_index(
            "dealer_id", "ix_order_event_activity", postgresql_where=IS_DEALER_ACTIVITY
        ),
    )

    order_id: UUID = Field(foreign_key="sales_order.id", index=True)
    # Both are copied from the order, so that a dealer's timeline reads one index.
    dealer_id: UUID
    order_number: str
    kind: OrderEventKind = declare_enum(OrderEventKind)
    status: OrderStatus = declare_enum(OrderStatus)
    user_id: UUID = Field(foreign_key="app_user.id")
    comment: str = ""
    process_id: UUID | None = Field(default=None, foreign_key="process.id")
    search_text: str = declare_search_text("order_number", "comment")

    # Never read: it makes a flush insert a new order before its events.
    order: Order = Relationship(sa_relationship_kwargs={"lazy": "raise"})


@scope_by_dealer
class OrderRevision(Record, table=True):
    """The lines that a review was about, frozen at submission."""

    __tablename__ = "order_revision"

    order_id: UUID = Field(foreign_key="sales_order.id", index=True)
    dealer_id: UUID = Field(foreign_key="dealer.id")
    process_id: UUID = Field(foreign_key="process.id", unique=True)
    # Empty for an over-limit review.
    old_lines: list[dict[str, Any]] = declare_json()
    new_lines: list[dict[str, Any]] = declare_json()
    reason: str
