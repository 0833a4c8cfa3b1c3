from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, Index
from sqlmodel import Field, SQLModel, col, select

from dealerlane.access_control.principals import Principal
from dealerlane.access_control.scope import declare_scope, get_scope_filter
from dealerlane.core.database import build_array_filter
from dealerlane.core.search import declare_search_index
from dealerlane.core.search_text import declare_search_text
from dealerlane.core.tables import Record, declare_enum, declare_json, declare_unique
from dealerlane.master_data.customer import Customer, CustomerState
from dealerlane.master_data.organisation import Side

# A customer or a registration in one of these states is neither in review nor approved.
UNCLAIMED_STATES = (CustomerState.DRAFT, CustomerState.REJECTED)


class RegistrationKind(StrEnum):
    FIRST = "first"
    SECONDARY = "secondary"


class ProductRegistration(Record, table=True):
    __tablename__ = "product_registration"
    __table_args__ = (
        declare_unique(
            "uq_product_registration_first",
            "customer_id",
            "product_id",
            field="productId",
            code="productAlreadyRegistered",
            where="kind = 'first' AND state <> 'rejected'",
        ),
        Index(None, "customer_id", "id"),
        declare_search_index("product_registration", ["search_text"]),
        Index(None, "state", "id"),
        CheckConstraint("qty_per_year BETWEEN 1 AND 999999", name="qty_per_year"),
    )

    customer_id: UUID = Field(foreign_key="customer.id", ondelete="CASCADE")
    product_id: UUID = Field(foreign_key="product.id", index=True)
    project_name: str
    qty_per_year: int
    kind: RegistrationKind = declare_enum(RegistrationKind)
    # A registration is `applied` exactly while its review is pending.
    state: CustomerState = declare_enum(CustomerState, default=CustomerState.DRAFT)
    # The latest review.
    process_id: UUID | None = Field(default=None, foreign_key="process.id")
    search_text: str = declare_search_text("project_name")


class CustomerSnapshot(SQLModel, table=True):
    """What a review was about, frozen at submission. Read only through its process.

    It outlives edits to the customer or the registration, and their deletion.
    """

    __tablename__ = "customer_snapshot"

    process_id: UUID = Field(foreign_key="process.id", primary_key=True)
    customer_id: UUID | None = Field(foreign_key="customer.id", ondelete="SET NULL", index=True)
    # The state to which a withdrawal returns the reviewed record.
    previous_state: CustomerState = declare_enum(CustomerState)
    customer: dict[str, Any] = declare_json()
    # None in a review of the customer itself.
    registration: dict[str, Any] | None = declare_json(default=None)


def build_registration_scope(user: Principal) -> ColumnElement[bool]:
    customer_id = col(ProductRegistration.customer_id)
    customer_ids = select(Customer.id).where(get_scope_filter(user, Customer)).correlate(None)
    if user.side is Side.SALES:
        # With IN, PostgreSQL expects half of all customers to match and scans every registration.
        return build_array_filter(customer_id, customer_ids)
    return customer_id.in_(customer_ids)


declare_scope(ProductRegistration, build_registration_scope)
