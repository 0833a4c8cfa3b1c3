from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field, SQLModel

from dealerlane.access_control.scope import scope_by_dealer
from dealerlane.core.search import declare_search_index
from dealerlane.core.tables import Record, declare_enum, declare_money, declare_unique
from dealerlane.processes.models import ProcessState


@scope_by_dealer
class Contract(Record, table=True):
    """One submission for review. Sending a declined contract again creates another."""

    __table_args__ = (
        declare_unique(
            "uq_contract_number",
            text("replace(contract_number, '-', '')"),
            field="no",
            code="contractNumberTaken",
            where="state IN ('pending', 'approved')",
        ),
        Index(None, "dealer_id", "id"),
        Index(None, "state", "id"),
        declare_search_index("contract", code_columns=["contract_number"]),
        CheckConstraint("amount > 0", name="amount"),
    )

    contract_number: str
    dealer_id: UUID = Field(foreign_key="dealer.id")
    amount: Decimal = declare_money()
    payment_clause: str
    note: str
    state: ProcessState = declare_enum(ProcessState, default=ProcessState.PENDING)
    process_id: UUID = Field(foreign_key="process.id", unique=True)


class ContractOrder(SQLModel, table=True):
    """Read only through its contract. Unlike `Order.contract_id`, it outlives a declined review."""

    __tablename__ = "contract_order"

    contract_id: UUID = Field(foreign_key="contract.id", primary_key=True)
    order_id: UUID = Field(foreign_key="sales_order.id", primary_key=True)
    submitted_value: Decimal = declare_money()
