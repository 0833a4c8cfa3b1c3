from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from dealerlane.core.fields import Name, Note, Quantity
from dealerlane.core.paging import PageQuery
from dealerlane.core.schemas import ApiModel, InputModel, declare_omittable
from dealerlane.customers.models import RegistrationKind
from dealerlane.master_data.customer import CustomerState

RegistrationAction = Literal["edit", "submit", "delete", "registerSecondary"]


class RegistrationInput(InputModel):
    customer_id: UUID
    product_id: UUID
    project_name: Name
    qty_per_year: Quantity
    kind: RegistrationKind = RegistrationKind.FIRST
    comment: Note = Field(default="", description="For the reviewer")
    is_draft: bool = False


class RegistrationPatch(InputModel):
    product_id: UUID = declare_omittable()
    project_name: Name = declare_omittable()
    qty_per_year: Quantity = declare_omittable()


class RegistrationSubmitInput(RegistrationPatch):
    """May edit the registration in the same transaction."""

    comment: Note = Field(default="", description="For the reviewer")


class RegistrationQuery(PageQuery):
    kind: RegistrationKind | None = None
    state: CustomerState | None = Field(
        default=None, description="`registered` leaves out superseded registrations"
    )
    customer_id: UUID | None = None
    is_second_tier: bool | None = None


class ProjectValues(ApiModel):
    project_name: str
    qty_per_year: int


class ProductProjectValues(ProjectValues):
    product_id: UUID
    product_name: str
    product_code: str
    unit: str
    kind: RegistrationKind


class RegistrationValues(ProductProjectValues):
    predecessor: ProjectValues | None = Field(description="What a secondary registration follows")


class RegistrationOutput(ProductProjectValues):
    id: UUID
    customer_id: UUID
    customer_name: str
    state: CustomerState
    is_superseded: bool = Field(description="A later quantity was approved for the same project")
    process_id: UUID | None = Field(description="The latest review, if the user may open it")
    rejection_comment: str | None
    created_at: datetime
    allowed_actions: list[RegistrationAction]
