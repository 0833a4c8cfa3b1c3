from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from dealerlane.access_control.scope import scope_by_dealer, scope_to_everyone
from dealerlane.core.search import declare_search_index
from dealerlane.core.search_text import declare_search_text
from dealerlane.core.tables import Record, declare_money, declare_unique


@scope_to_everyone
class ProductLine(Record, table=True):
    __tablename__ = "product_line"
    __table_args__ = (declare_unique("uq_product_line_name", text("lower(name)"), field="name"),)

    name: str
    is_archived: bool = False


@scope_to_everyone
class Product(Record, table=True):
    __table_args__ = (
        declare_unique("uq_product_code", text("replace(code, '-', '')"), field="code"),
        Index(None, "name", "id"),
        declare_search_index("product", ["search_text"]),
        CheckConstraint("list_price > 0", name="list_price"),
    )

    code: str
    name: str
    product_line_id: UUID = Field(foreign_key="product_line.id", index=True)
    list_price: Decimal = declare_money()
    unit: str
    is_archived: bool = False
    search_text: str = declare_search_text("name", "code")


@scope_by_dealer
class Authorisation(Record, table=True):
    __table_args__ = (
        declare_unique(
            "uq_authorisation_line",
            "dealer_id",
            "product_line_id",
            field="productLineId",
            code="lineAlreadyAuthorised",
            where="revoked_at IS NULL",
        ),
        Index(None, "valid_to", "id"),
        Index(None, "dealer_id", "valid_to"),
    )

    dealer_id: UUID = Field(foreign_key="dealer.id")
    product_line_id: UUID = Field(foreign_key="product_line.id")
    region: str
    valid_to: date
    revoked_at: datetime | None = None


@scope_by_dealer
class ProductExclusion(Record, table=True):
    __tablename__ = "product_exclusion"
    __table_args__ = (declare_unique("uq_product_exclusion", "dealer_id", "product_id"),)

    dealer_id: UUID = Field(foreign_key="dealer.id")
    product_id: UUID = Field(foreign_key="product.id")
