from datetime import datetime
from typing import Literal
from uuid import UUID

from dealerlane.core.fields import Month, Reason
from dealerlane.core.schemas import ApiModel, InputModel, Money
from dealerlane.finance.models import StatementEventKind, StatementState
from dealerlane.finance.schemas import FinanceQuery

StatementAction = Literal["confirm", "dispute", "reply"]


class StatementQuery(FinanceQuery):
    state: StatementState | None = None


class IssueInput(InputModel):
    month: Month


class IssueOutput(ApiModel):
    month: str
    new_count: int
    existing_count: int


class DisputeInput(InputModel):
    reason: Reason


class ReplyInput(InputModel):
    comment: Reason


class StatementRowOutput(ApiModel):
    id: UUID
    dealer_id: UUID
    dealer_name: str
    month: str
    opening: Money
    debits: Money
    credits: Money
    closing: Money
    line_count: int
    state: StatementState


class StatementEventOutput(ApiModel):
    id: UUID
    kind: StatementEventKind
    user_name: str
    comment: str
    created_at: datetime


class StatementOutput(StatementRowOutput):
    history: list[StatementEventOutput]
    allowed_actions: list[StatementAction]
