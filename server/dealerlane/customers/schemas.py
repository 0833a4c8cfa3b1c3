from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from dealerlane.core.fields import Name, Note, OptionalName, TaxId
from dealerlane.core.paging import PageQuery
from dealerlane.core.schemas import ApiModel, InputModel, declare_omittable
from dealerlane.customers.registration_schemas import RegistrationOutput, RegistrationValues
from dealerlane.master_data.customer import CustomerState
from dealerlane.processes.models import ProcessType
from dealerlane.processes.schemas import ProcessRowOutput

CustomerAction = Literal["edit", "delete", "apply", "register", "registerProduct", "reassign"]
CustomerProcessType = Literal[ProcessType.CUSTOMER_APP, ProcessType.CUSTOMER_REG]


class CustomerInput(InputModel):
    name: Name
    tax_id: TaxId
    region: Name
    industry: OptionalName = ""
    contact: OptionalName = ""
    process_type: CustomerProcessType | None = Field(
        default=None, description="The review to start at once; without it the customer is a draft"
    )
    comment: Note = Field(default="", description="For the reviewer")


class CustomerPatch(InputModel):
    name: Name = declare_omittable()
    tax_id: TaxId = declare_omittable()
    region: Name = declare_omittable()
    industry: OptionalName = declare_omittable()
    contact: OptionalName = declare_omittable()


class CustomerReviewInput(CustomerPatch):
    """May edit the customer in the same transaction."""

    comment: Note = Field(default="", description="For the reviewer")


class CustomerReassignInput(InputModel):
    """`ownerId` makes the customer a direct one, and `dealerId` a second-tier one."""

    owner_id: UUID | None = None
    dealer_id: UUID | None = None

    @model_validator(mode="after")
    def check_single_holder(self) -> Self:
        if (self.owner_id is None) == (self.dealer_id is None):
            raise PydanticCustomError("invalid", "Exactly one of ownerId and dealerId is required")
        return self


class CustomerQuery(PageQuery):
    state: CustomerState | None = None
    has_pending_review: bool = Field(default=False, description="Of the customer or a product")
    is_second_tier: bool | None = None
    dealer_id: UUID | None = None


class CustomerValues(ApiModel):
    name: str
    tax_id: str
    region: str
    industry: str
    contact: str


class CustomerRowOutput(CustomerValues):
    id: UUID
    state: CustomerState
    owner_id: UUID
    owner_name: str
    dealer_id: UUID | None
    dealer_name: str | None
    is_in_review: bool = Field(description="A customerApp or customerReg review is pending")
    registration_count: int
    pending_registration_count: int
    created_at: datetime


class CustomerReviewOutput(ProcessRowOutput):
    rejection_comment: str | None


class CustomerOutput(CustomerRowOutput):
    process_id: UUID | None = Field(description="The latest customerApp or customerReg review")
    is_identity_locked: bool = Field(description="The user may not change `name` or `taxId`")
    registrations: list[RegistrationOutput] = Field(description="The latest 20")
    reviews: list[CustomerReviewOutput] = Field(description="The latest 20 that the user may open")
    allowed_actions: list[CustomerAction]


class CustomerSnapshotOutput(ApiModel):
    """The record of a `customerApp`, `customerReg`, `productReg` or `secondaryReg` process."""

    customer_id: UUID | None = Field(description="None if deleted or outside the user's scope")
    registration_id: UUID | None = Field(description="None if deleted or outside the user's scope")
    customer: CustomerValues
    registration: RegistrationValues | None
