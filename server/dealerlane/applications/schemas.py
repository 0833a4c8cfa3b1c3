from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from dealerlane.applications.models import ApplicationState
from dealerlane.core.fields import Mobile, Name, Note, Reason
from dealerlane.core.paging import PageQuery
from dealerlane.core.schemas import ApiModel, InputModel, declare_omittable
from dealerlane.master_data.organisation import Side
from dealerlane.organisation.schemas import RoleIds

ApplicantSide = Literal[Side.SALES, Side.DEALER]
ApplicationAction = Literal["edit", "approve", "reject", "reissuePassword"]


class ApplicationInput(InputModel):
    name: Name
    company: Name
    mobile: Mobile
    side: ApplicantSide
    note: Note = ""


class ApplicationPatch(InputModel):
    name: Name = declare_omittable()
    company: Name = declare_omittable()
    mobile: Mobile = declare_omittable()
    side: ApplicantSide = declare_omittable()
    note: Note = declare_omittable()


class ApplicationApprovalInput(InputModel):
    role_ids: RoleIds = Field(min_length=1)
    dealer_id: UUID | None = None


class ApplicationRejectionInput(InputModel):
    reason: Reason


class ApplicationQuery(PageQuery):
    state: ApplicationState | None = None


class ApplicationReceiptOutput(ApiModel):
    """Holds only what the applicant sent, so it reveals nothing about the mobile."""

    mobile: str


class ApplicationRowOutput(ApiModel):
    id: UUID
    name: str
    company: str
    mobile: str
    side: Side
    note: str
    state: ApplicationState
    handled_by: UUID | None
    handled_by_name: str | None
    process_id: UUID
    created_at: datetime
    decided_at: datetime | None


class ApplicationOutput(ApplicationRowOutput):
    reason: str | None = Field(description="Why it was rejected")
    user_id: UUID | None
    is_account_taken: bool = Field(description="A user already has the mobile as their account")
    allowed_actions: list[ApplicationAction]
