from datetime import datetime
from uuid import UUID

from pydantic import Field

from dealerlane.core.fields import Amount, Reason, TermDays
from dealerlane.core.paging import PageQuery
from dealerlane.core.schemas import ApiModel, InputModel, Money
from dealerlane.ledger.credit import CreditOutput
from dealerlane.processes.models import ProcessState


class TermChangeInput(InputModel):
    dealer_id: UUID
    term_days: TermDays
    credit_limit: Amount
    reason: Reason


class TermChangeQuery(PageQuery):
    dealer_id: UUID


class LimitPreviewQuery(ApiModel):
    dealer_id: UUID
    credit_limit: Amount


class LimitPreviewOutput(ApiModel):
    """What a dealer's position would be today under another limit."""

    available_after: Money
    excess: Money = Field(description="The amount by which `outstanding` would pass the limit")


class TermChangeOutput(ApiModel):
    id: UUID
    dealer_id: UUID
    process_id: UUID
    state: ProcessState
    old_term_days: int
    old_credit_limit: Money
    term_days: int
    credit_limit: Money
    reason: str
    initiator_name: str
    current_reviewer_name: str
    created_at: datetime
    decided_at: datetime | None


class TermChangeRecordOutput(TermChangeOutput, LimitPreviewOutput):
    """The record of a `termChange` process, with the dealer's live credit."""

    credit: CreditOutput
