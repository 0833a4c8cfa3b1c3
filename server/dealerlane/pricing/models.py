from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, Index, text
from sqlmodel import Field, col

from dealerlane.access_control.principals import Principal
from dealerlane.access_control.scope import build_dealer_filter, declare_scope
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


class PriceRequest(Record, table=True):
    __tablename__ = "price_request"
    __table_args__ = (
        # The lookup of a price's successors reads this index alone.
        Index(
            None,
            "product_id",
            "dealer_id",
            "valid_to",
            postgresql_include=["kind", "state", "qty", "valid_from", "approved_at", "id"],
        ),
        Index(None, "dealer_id", "valid_to"),
        Index(None, "dealer_id", "id"),
        Index(None, "state", "valid_to", "id"),
        Index(None, "kind", "id"),
        Index(None, "valid_from"),
        Index("ix_price_request_used_up", "id", postgresql_where=text("reserved_qty >= qty")),
        CheckConstraint("price > 0", name="price"),
        CheckConstraint("kind <> 'special' OR price <= list_price", name="special_price"),
        CheckConstraint("valid_to >= valid_from", name="validity"),
        CheckConstraint("reserved_qty BETWEEN 0 AND qty", name="quota"),
    )

    kind: PriceKind = declare_enum(PriceKind)
    state: PriceState = declare_enum(PriceState, default=PriceState.PENDING)
    dealer_id: UUID = Field(foreign_key="dealer.id")
    product_id: UUID = Field(foreign_key="product.id")
    price: Decimal = declare_money()
    # The product's list price at submission.
    list_price: Decimal = declare_money()
    # The minimum per order line of a standing price, or the total quota of a special price.
    qty: int
    reserved_qty: int = 0
    valid_from: date
    valid_to: date
    reason: str
    process_id: UUID = Field(foreign_key="process.id")
    is_dealer_initiated: bool
    approved_at: datetime | None = None
    approved_by_id: UUID | None = Field(default=None, foreign_key="app_user.id")
    revoked_at: datetime | None = None
    revoked_by_id: UUID | None = Field(default=None, foreign_key="app_user.id")
    revocation_reason: str | None = None


def build_listed_price_filter(user: Principal) -> ColumnElement[bool]:
    """A dealer learns of a request from the sales side only once it is approved."""
    is_in_scope = build_dealer_filter(user, col(PriceRequest.dealer_id))
    if not user.is_dealer:
        return is_in_scope
    was_approved = col(PriceRequest.approved_at).is_not(None)
    return is_in_scope & (col(PriceRequest.is_dealer_initiated) | was_approved)


# The approver may be outside the dealer's scope, and can still open and revoke the price.
declare_scope(
    PriceRequest,
    lambda user: build_listed_price_filter(user) | (col(PriceRequest.approved_by_id) == user.id),
)
