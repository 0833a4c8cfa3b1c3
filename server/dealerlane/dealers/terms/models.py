from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field

from dealerlane.access_control.scope import scope_to_dealer_staff
from dealerlane.core.tables import Record, declare_money


@scope_to_dealer_staff
class TermChange(Record, table=True):
    """Its process holds the state, and has the dealer as `ref_id`: one can be pending at a time."""

    __tablename__ = "term_change"
    __table_args__ = (
        Index(None, "dealer_id", "id"),
        CheckConstraint("term_days BETWEEN 0 AND 180", name="term_days"),
        CheckConstraint("credit_limit >= 0", name="credit_limit"),
    )

    dealer_id: UUID = Field(foreign_key="dealer.id")
    process_id: UUID = Field(foreign_key="process.id", unique=True)
    old_term_days: int
    old_credit_limit: Decimal = declare_money()
    term_days: int
    credit_limit: Decimal = declare_money()
    reason: str
