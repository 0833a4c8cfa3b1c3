from datetime import datetime
from uuid import UUID

from pydantic import computed_field

from dealerlane.core.paging import PageQuery
from dealerlane.core.schemas import ApiModel, Money
from dealerlane.notifications.models import MessageKind, RecordType


class MessageParams(ApiModel):
    """The values from which the app words a message."""

    actor_name: str | None = None
    process_type: str | None = None
    subject: str | None = None
    dealer_name: str | None = None
    amount: Money | None = None
    month: str | None = None


class MessageOutput(ApiModel):
    id: UUID
    kind: MessageKind
    params: MessageParams
    record_type: RecordType
    record_id: UUID
    is_read: bool
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def process_id(self) -> UUID | None:
        return self.record_id if self.record_type is RecordType.PROCESS else None


class MessageQuery(PageQuery):
    unread_only: bool = False
