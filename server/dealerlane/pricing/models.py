from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field

from dealerlane.access_control.scope import scope_by_dealer
from dealerlane.core.tables import Record, declare_enum, declare_money


class PriceKind(StrEnum):
    STANDING = "price"
    SPECIAL = "special"


class PriceState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    REVOKED = "revoked"


class PriceSource(StrEnum):
    LIST = "list"
    STANDING = "price"
    SPECIAL = "special"


@scope_by_dealer
class PriceRequest(Record, table=True):
    __tablename__ = "price_request"
    __table_args__ = (
        Index(None, "dealer_id", "product_id"),
        CheckConstraint("price > 0", name="price"),
        CheckConstraint("valid_to >= valid_from", name="validity"),
        CheckConstraint("reserved_qty BETWEEN 0 AND qty", name="quota"),
    )

    kind: PriceKind = declare_enum(PriceKind)
    state: PriceState = declare_enum(PriceState, default=PriceState.PENDING)
    dealer_id: UUID = Field(foreign_key="dealer.id")
    product_id: UUID = Field(foreign_key="product.id")
    price: Decimal = declare_money()
    # The minimum per order line of a standing price, or the total quota of a special price.
    qty: int
    reserved_qty: int = 0
    valid_from: date
    valid_to: date
    reason: str
    process_id: UUID = Field(foreign_key="process.id")
    approved_at: datetime | None = None
