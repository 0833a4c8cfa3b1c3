from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, false, true
from sqlmodel import Field

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.scope import declare_scope
from dealerlane.core.tables import Record, declare_enum, declare_unique
from dealerlane.master_data.organisation import Side


class ApplicationState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class UserApplication(Record, table=True):
    __tablename__ = "user_application"
    __table_args__ = (
        declare_unique(
            "uq_user_application_pending_mobile",
            "mobile",
            field="mobile",
            code="applicationPending",
            where="state = 'pending'",
        ),
        Index(None, "state", "id"),
        CheckConstraint("side <> 'admin'", name="side"),
        CheckConstraint("(state = 'approved') = (user_id IS NOT NULL)", name="user"),
    )

    name: str
    company: str
    mobile: str
    side: Side = declare_enum(Side)
    note: str = ""
    state: ApplicationState = declare_enum(ApplicationState, default=ApplicationState.PENDING)
    handled_by: UUID | None = Field(default=None, foreign_key="app_user.id")
    user_id: UUID | None = Field(default=None, foreign_key="app_user.id")
    # Equals the user's `password_expires_at` while the approver's temporary password is current.
    issued_password_expires_at: datetime | None = None


declare_scope(
    UserApplication,
    lambda user: true() if user.has_permission(Permission.APPLICATION_REVIEW) else false(),
)
