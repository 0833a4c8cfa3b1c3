from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, Index, Sequence, false, or_
from sqlmodel import Field, SQLModel, col, select

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Principal
from dealerlane.access_control.scope import declare_scope, get_scope_filter, scope_by_dealer
from dealerlane.core.search import declare_search_index
from dealerlane.core.tables import Record, declare_enum, declare_money, declare_unique
from dealerlane.processes.models import Process

RETURN_NUMBER_SEQUENCE = Sequence("return_number_sequence", metadata=SQLModel.metadata)


class ReturnState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    CANCELLED = "cancelled"
    # The goods arrived, and the dealer was credited in the same transaction.
    CREDITED = "credited"


class ReturnPhoto(Record, table=True):
    """Uploaded before its return. A reopened request shares the photo of the original."""

    __tablename__ = "return_photo"

    uploader_id: UUID = Field(foreign_key="app_user.id")
    jpeg_content: bytes


@scope_by_dealer
class Return(Record, table=True):
    __tablename__ = "sales_return"
    __table_args__ = (
        declare_unique("uq_sales_return_number", "return_number"),
        Index(None, "dealer_id", "id"),
        Index(None, "state", "id"),
        Index(None, "product_id"),
        declare_search_index("sales_return", code_columns=["return_number", "order_number"]),
        CheckConstraint("qty BETWEEN 1 AND 999999", name="qty"),
        CheckConstraint("received_qty BETWEEN 1 AND qty", name="received_qty"),
        CheckConstraint("(state = 'credited') = (received_qty IS NOT NULL)", name="credited"),
    )

    return_number: str
    dealer_id: UUID = Field(foreign_key="dealer.id")
    order_id: UUID = Field(foreign_key="sales_order.id", index=True)
    # Copied from the order, so that a list does not join that table.
    order_number: str
    product_id: UUID = Field(foreign_key="product.id")
    qty: int
    unit_price: Decimal = declare_money()
    reason: str
    photo_id: UUID | None = Field(default=None, foreign_key="return_photo.id", index=True)
    process_id: UUID = Field(foreign_key="process.id", unique=True)
    state: ReturnState = declare_enum(ReturnState, default=ReturnState.PENDING)

    # What ended an approved return: the receipt of its goods, or its cancellation.
    received_qty: int | None = None
    closed_at: datetime | None = None
    closed_by_id: UUID | None = Field(default=None, foreign_key="app_user.id")
    closing_note: str = ""


def build_photo_scope(user: Principal) -> ColumnElement[bool]:
    """A photo is visible to its uploader, and to whoever may open its return or that review."""
    can_read_returns = user.has_permission(Permission.RETURN_READ)
    is_return_visible = get_scope_filter(user, Return) if can_read_returns else false()
    visible_returns = (
        select(Return.id)
        .join(Process)
        .where(Return.photo_id == ReturnPhoto.id)
        .where(or_(is_return_visible, get_scope_filter(user, Process)))
    )
    return or_(col(ReturnPhoto.uploader_id) == user.id, visible_returns.exists())


declare_scope(ReturnPhoto, build_photo_scope)
