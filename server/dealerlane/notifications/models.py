from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, col

from dealerlane.access_control.scope import declare_scope
from dealerlane.core.search_text import declare_owner_index, declare_search_text
from dealerlane.core.tables import Record, declare_enum, declare_json


class MessageKind(StrEnum):
    REVIEW_REQUESTED = "reviewRequested"
    REVIEW_MOVED = "reviewMoved"
    REVIEW_APPROVED = "reviewApproved"
    REVIEW_REJECTED = "reviewRejected"
    REVIEW_WITHDRAWN = "reviewWithdrawn"
    ORDER_CANCELLED = "orderCancelled"
    ORDER_SHIPPED = "orderShipped"
    RETURN_CREDITED = "returnCredited"
    STATEMENT_ISSUED = "statementIssued"
    STATEMENT_DISPUTED = "statementDisputed"
    STATEMENT_REPLIED = "statementReplied"
    USER_APPROVED = "userApproved"
    DEALER_TRANSFERRED = "dealerTransferred"
    TERMS_CHANGED = "termsChanged"
    PRICE_GRANTED = "priceGranted"
    PRICE_REVOKED = "priceRevoked"
    RECEIPT_RECORDED = "receiptRecorded"


class RecordType(StrEnum):
    PROCESS = "process"
    ORDER = "order"
    SHIPMENT = "shipment"
    RETURN = "return"
    STATEMENT = "statement"
    USER = "user"
    DEALER = "dealer"
    PRICE = "price"
    RECEIPT = "receipt"


class Message(Record, table=True):
    __table_args__ = (
        declare_owner_index("user_id"),
        Index("ix_message_unread", "user_id", "id", postgresql_where=text("NOT is_read")),
    )

    user_id: UUID = Field(foreign_key="app_user.id")
    kind: MessageKind = declare_enum(MessageKind)
    params: dict[str, Any] = declare_json()
    record_type: RecordType = declare_enum(RecordType)
    record_id: UUID
    is_read: bool = False
    search_text: str = declare_search_text(
        *(f"coalesce(params ->> '{name}', '')" for name in ("subject", "dealerName", "actorName"))
    )


declare_scope(Message, lambda user: col(Message.user_id) == user.id)
