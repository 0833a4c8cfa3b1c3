from datetime import datetime
from uuid import UUID

from pydantic import Field

from dealerlane.core.fields import (
    Address,
    Amount,
    BusinessDate,
    Name,
    OptionalName,
    SignedAmount,
    TaxId,
    TermDays,
)
from dealerlane.core.money import ZERO
from dealerlane.core.schemas import ApiModel, InputModel, Money


class DealerInput(InputModel):
    name: Name
    tax_id: TaxId
    region: Name
    contact_name: OptionalName = ""
    contact_phone: OptionalName = ""
    addresses: list[Address] = Field(default=[], max_length=20)
    owner_id: UUID | None = None
    credit_limit: Amount = ZERO
    term_days: TermDays = 0
    opening_balance: SignedAmount = ZERO
    opening_date: BusinessDate | None = None


class DealerOutput(ApiModel):
    id: UUID
    name: str
    tax_id: str
    region: str
    owner_id: UUID
    credit_limit: Money
    term_days: int
    outstanding: Money
    created_at: datetime
