import re
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from dealerlane.core.fields import (
    Address,
    Amount,
    BusinessDate,
    Name,
    OptionalName,
    Reason,
    SearchTerm,
    SignedAmount,
    TaxId,
    TermDays,
    normalize_with,
    trimmed,
)
from dealerlane.core.money import ZERO
from dealerlane.core.normalization import find_mobile, normalize_token
from dealerlane.core.paging import PageQuery
from dealerlane.core.schemas import ApiModel, InputModel, Money, NamedReference, declare_omittable
from dealerlane.ledger.credit import CreditOutput

DealerAction = Literal[
    "edit", "suspend", "resume", "transfer", "addNote", "requestTerms", "authorise", "requestPrice"
]


def normalize_phone(value: str) -> str:
    """Accept a mobile, a landline or nothing."""
    phone = find_mobile(value) or normalize_token(value).replace("(", "").replace(")", "-")
    if phone and not re.fullmatch(r"\+?[0-9](-?[0-9]){4,19}", phone):
        raise PydanticCustomError("invalidPhone", "A phone number is 5 to 20 digits")
    return phone


def remove_duplicates(values: list[str]) -> list[str]:
    return list(dict.fromkeys(values))


Phone = Annotated[str, Field(max_length=40), normalize_with(normalize_phone)]
Addresses = Annotated[list[Address], Field(max_length=20), AfterValidator(remove_duplicates)]


class DealerInput(InputModel):
    name: Name
    tax_id: TaxId
    region: Name
    contact_name: OptionalName = ""
    contact_phone: Phone = ""
    addresses: Addresses = Field(default_factory=list)
    owner_id: UUID | None = None
    credit_limit: Amount = ZERO
    term_days: TermDays = 0
    opening_balance: SignedAmount = ZERO
    opening_date: BusinessDate | None = None


class DealerUpdate(InputModel):
    name: Name = declare_omittable()
    tax_id: TaxId = declare_omittable()
    region: Name = declare_omittable()
    contact_name: OptionalName = declare_omittable()
    contact_phone: Phone = declare_omittable()
    addresses: Addresses = declare_omittable()


class SuspensionInput(InputModel):
    reason: Reason


class DealerTransferInput(InputModel):
    owner_id: UUID
    reason: Reason


class DealerNoteInput(InputModel):
    text: Annotated[str, Field(min_length=1, max_length=1000), trimmed]


class DealerNoteOutput(ApiModel):
    id: UUID
    comment: str = Field(alias="text")
    created_at: datetime


class DealerFilter(StrEnum):
    OVERDUE = "overdue"
    NEAR_LIMIT = "nearLimit"
    EXPIRING = "expiring"
    INACTIVE = "inactive"
    SUSPENDED = "suspended"


class DealerSort(StrEnum):
    NAME = "name"
    OUTSTANDING = "outstanding"
    OVERDUE = "overdue"
    LAST_ORDER = "lastOrder"


class DealerCountQuery(ApiModel):
    search: SearchTerm = ""
    owner_id: UUID | None = None


class DealerQuery(PageQuery, DealerCountQuery):
    filter: DealerFilter | None = None
    sort: DealerSort = DealerSort.NAME


class OwnerQuery(PageQuery):
    is_assignable: bool = Field(
        default=False, description="List who can take a dealer, instead of who owns one"
    )


class OwnerOutput(NamedReference):
    dealer_count: int


class DealerCountsOutput(ApiModel):
    total: int
    overdue: int
    near_limit: int
    expiring: int
    inactive: int
    suspended: int


class DealerSummary(ApiModel):
    id: UUID
    name: str
    tax_id: str
    region: str
    contact_name: str
    owner_id: UUID
    owner_name: str
    credit_limit: Money
    term_days: int
    outstanding: Money
    used_percent: int | None = Field(description="Rounded down. Null when the limit is 0")
    is_near_limit: bool
    is_over_limit: bool
    is_suspended: bool
    is_inactive: bool
    last_order_at: datetime | None
    expiry_dates: list[date] = Field(
        description="The last day of each authorisation that ends within 30 days, soonest first"
    )
    has_terms_in_review: bool = Field(description="Always false for a dealer's own user")


class DealerRowOutput(DealerSummary):
    overdue: Money


class DealerOutput(DealerSummary):
    contact_phone: str
    addresses: list[str]
    owner_mobile: str
    suspension_reason: str | None = Field(description="Always null for a dealer's own user")
    has_authorisation: bool = Field(description="Whether any product line is authorised today")
    created_at: datetime
    credit: CreditOutput
    allowed_actions: list[DealerAction]
