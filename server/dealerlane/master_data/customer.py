from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from dealerlane.core.search import declare_search_index
from dealerlane.core.search_text import declare_search_text
from dealerlane.core.tables import Record, declare_enum, declare_unique


class CustomerState(StrEnum):
    DRAFT = "draft"
    APPLIED = "applied"
    REGISTERED = "registered"
    REJECTED = "rejected"


class Customer(Record, table=True):
    __table_args__ = (
        declare_unique(
            "uq_customer_tax_id",
            "tax_id",
            field="taxId",
            code="customerAlreadyRegistered",
            message="Customer already registered",
        ),
        Index(None, "name", "id"),
        declare_search_index("customer", ["search_text"]),
    )

    name: str
    tax_id: str
    region: str
    industry: str
    contact: str
    # For a second-tier customer, the owner of its dealer.
    owner_id: UUID = Field(foreign_key="app_user.id", index=True)
    dealer_id: UUID | None = Field(default=None, foreign_key="dealer.id", index=True)
    state: CustomerState = declare_enum(CustomerState, default=CustomerState.DRAFT)
    search_text: str = declare_search_text("name", "contact", "region", "tax_id")
