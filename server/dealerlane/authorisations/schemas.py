from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, computed_field

from dealerlane.catalog.validity import EXPIRY_NOTICE_DAYS
from dealerlane.core.fields import BusinessDate, Name, Note, Reason
from dealerlane.core.paging import PageQuery
from dealerlane.core.schemas import ApiModel, InputModel, Money
from dealerlane.pricing.models import PriceSource

IdList = Annotated[list[UUID], Field(min_length=1, max_length=100)]
AuthorisationStatus = Literal["valid", "expiring", "expired"]


class GrantInput(InputModel):
    dealer_id: UUID
    region: Name
    valid_to: BusinessDate


class AuthorisationInput(GrantInput):
    product_line_id: UUID


class AuthorisationBatchInput(GrantInput):
    product_line_ids: IdList


class RenewalInput(InputModel):
    authorisation_ids: IdList
    valid_to: BusinessDate


class AuthorisationRevocationInput(InputModel):
    reason: Reason


class ExclusionInput(InputModel):
    reason: Note = ""


class AuthorisationQuery(PageQuery):
    dealer_id: UUID | None = None
    is_expiring: bool = Field(default=False, description="Only those that end within 30 days")


class AuthorisationOutput(ApiModel):
    id: UUID
    dealer_id: UUID
    dealer_name: str
    product_line_id: UUID
    product_line_name: str
    region: str
    valid_to: date
    days_left: int = Field(description="0 on the last valid day, and negative once expired")

    @computed_field  # type: ignore[prop-decorator]
    @property
    def status(self) -> AuthorisationStatus:
        if self.days_left < 0:
            return "expired"
        return "expiring" if self.days_left <= EXPIRY_NOTICE_DAYS else "valid"


class OfferedProductOutput(ApiModel):
    """A product with the price that the dealer pays today for one unit."""

    id: UUID
    code: str
    name: str
    unit: str
    product_line_name: str
    list_price: Money
    unit_price: Money
    price_source: PriceSource
