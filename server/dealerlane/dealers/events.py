"""What staff did to a dealer, for its activity timeline."""

from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from dealerlane.access_control.principals import Context
from dealerlane.access_control.scope import scope_to_dealer_staff
from dealerlane.core.database import save_records
from dealerlane.core.search_text import declare_search_text
from dealerlane.core.tables import Record, declare_enum, declare_json


class DealerEventKind(StrEnum):
    CREATED = "created"
    EDITED = "edited"
    SUSPENDED = "suspended"
    RESUMED = "resumed"
    TRANSFERRED = "transferred"
    NOTE = "note"
    LINE_AUTHORISED = "lineAuthorised"
    LINE_RENEWED = "lineRenewed"
    LINE_REVOKED = "lineRevoked"
    PRODUCT_EXCLUDED = "productExcluded"
    PRODUCT_RESTORED = "productRestored"


@scope_to_dealer_staff
class DealerEvent(Record, table=True):
    __tablename__ = "dealer_event"
    __table_args__ = (Index(None, "dealer_id", "id"),)

    dealer_id: UUID = Field(foreign_key="dealer.id")
    kind: DealerEventKind = declare_enum(DealerEventKind)
    user_id: UUID = Field(foreign_key="app_user.id")
    # The name of the product line, the product or the new owner.
    subject: str = ""
    # A note's text, or the reason for the action.
    comment: str = ""
    params: dict[str, Any] = declare_json(default_factory=dict)
    search_text: str = declare_search_text("subject", "comment")


async def record_dealer_event(
    context: Context,
    dealer_id: UUID,
    kind: DealerEventKind,
    *,
    subject: str = "",
    comment: str = "",
    params: dict[str, Any] | None = None,
) -> DealerEvent:
    event = DealerEvent(
        dealer_id=dealer_id,
        kind=kind,
        user_id=context.user.id,
        subject=subject,
        comment=comment,
        params=params or {},
    )
    await save_records(context.session, event)
    return event
