from datetime import datetime
from enum import StrEnum
from typing import Any, Literal
from uuid import UUID

from pydantic import Field, SerializeAsAny

from dealerlane.core.fields import Note, Reason
from dealerlane.core.paging import Page, PageQuery
from dealerlane.core.schemas import ApiModel, InputModel, Money
from dealerlane.processes.models import HistoryAction, ProcessState, ProcessType

ProcessAction = Literal["approve", "reject", "transfer", "withdraw", "reopen"]


class ProcessTab(StrEnum):
    PENDING = "pending"
    REVIEWED = "reviewed"
    INITIATED = "initiated"
    RELATED = "related"


class ProcessQuery(PageQuery):
    tab: ProcessTab = ProcessTab.RELATED
    type: ProcessType | None = None
    state: ProcessState | None = None


class CommentInput(InputModel):
    comment: Note = ""


class ApprovalInput(CommentInput):
    accept_over_limit: bool = False


class RejectionInput(InputModel):
    comment: Reason


class TransferInput(InputModel):
    reviewer_id: UUID
    comment: Reason


class ProcessRowOutput(ApiModel):
    id: UUID
    type: ProcessType
    ref_id: UUID
    state: ProcessState
    subject: str
    amount: Money | None
    summary: dict[str, Any]
    dealer_id: UUID | None
    dealer_name: str | None
    initiator_id: UUID | None
    initiator_name: str | None
    current_reviewer_id: UUID | None
    current_reviewer_name: str | None
    created_at: datetime
    decided_at: datetime | None


class ProcessPage(Page[ProcessRowOutput]):
    pending_counts: dict[ProcessType, int] | None = Field(
        default=None, description="Count by type, on the first page of the pending tab"
    )


class HistoryOutput(ApiModel):
    user_id: UUID | None
    user_name: str | None
    action: HistoryAction
    comment: str
    params: dict[str, Any]
    created_at: datetime = Field(alias="time")


class ProcessOutput(ProcessRowOutput):
    record: SerializeAsAny[ApiModel] = Field(description="Its shape depends on `type`")
    history: list[HistoryOutput]
    allowed_actions: list[ProcessAction]
    next_pending_id: UUID | None = Field(description="The oldest other review waiting for the user")
    is_record_in_scope: bool = Field(
        description="False when the dealer is outside the user's scope"
    )
