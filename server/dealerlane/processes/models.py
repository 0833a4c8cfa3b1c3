from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from dealerlane.core.search import declare_search_index
from dealerlane.core.search_text import declare_owner_index, declare_search_text
from dealerlane.core.tables import Record, declare_enum, declare_json, declare_money, declare_unique


class ProcessType(StrEnum):
    USER_APP = "userApp"
    CUSTOMER_APP = "customerApp"
    CUSTOMER_REG = "customerReg"
    PRODUCT_REG = "productReg"
    SECONDARY_REG = "secondaryReg"
    TERM_CHANGE = "termChange"
    PRICE = "price"
    SPECIAL = "special"
    CONTRACT = "contract"
    ORDER_CHANGE = "orderChange"
    OVER_LIMIT = "overLimit"
    RETURN = "return"


class ProcessState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class HistoryAction(StrEnum):
    SUBMIT = "submit"
    APPROVE = "approve"
    REJECT = "reject"
    WITHDRAW = "withdraw"
    # The reviewer passed the process on.
    TRANSFER = "transfer"
    # A change to a user, a role or a dealer's owner moved the process.
    REASSIGN = "reassign"


class Process(Record, table=True):
    __table_args__ = (
        declare_unique(
            "uq_process_pending_ref", "ref_id", code="reviewPending", where="state = 'pending'"
        ),
        Index(
            "ix_process_pending_reviewer",
            "current_reviewer_id",
            "id",
            postgresql_where=text("state = 'pending'"),
        ),
        Index(None, "initiator_id", "id"),
        Index(None, "dealer_id", "id"),
        Index(None, "current_reviewer_id"),
        Index(None, "type", "id"),
        Index(None, "state", "id"),
        declare_search_index("process", ["search_text"]),
        CheckConstraint("current_reviewer_id <> initiator_id", name="reviewer"),
    )

    type: ProcessType = declare_enum(ProcessType)
    ref_id: UUID = Field(index=True)
    state: ProcessState = declare_enum(ProcessState, default=ProcessState.PENDING)
    dealer_id: UUID | None = Field(default=None, foreign_key="dealer.id")
    # Both are None for an account application, which has no initiator and no single reviewer.
    initiator_id: UUID | None = Field(default=None, foreign_key="app_user.id")
    current_reviewer_id: UUID | None = Field(default=None, foreign_key="app_user.id")
    is_dealer_initiated: bool = False
    decided_at: datetime | None = None

    # What a list row shows, frozen at submission.
    subject: str
    amount: Decimal | None = declare_money(default=None)
    summary: dict[str, Any] = declare_json(default_factory=dict)
    search_text: str = declare_search_text("subject")


class ProcessHistory(Record, table=True):
    __tablename__ = "process_history"
    __table_args__ = (
        Index(None, "user_id", "process_id", postgresql_include=["action"]),
        Index(None, "user_id", "action"),
        declare_owner_index("dealer_id"),
    )

    process_id: UUID = Field(foreign_key="process.id", index=True)
    # Both are copied from the process, so that a dealer's timeline reads one index.
    dealer_id: UUID | None = None
    subject: str
    user_id: UUID | None = Field(default=None, foreign_key="app_user.id")
    action: HistoryAction = declare_enum(HistoryAction)
    comment: str = ""
    params: dict[str, Any] = declare_json(default_factory=dict)
    search_text: str = declare_search_text("subject", "comment")
