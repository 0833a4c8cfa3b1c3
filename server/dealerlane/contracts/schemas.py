from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field

from dealerlane.core.fields import Code, Note, PositiveAmount, Reason
from dealerlane.core.paging import PageQuery
from dealerlane.core.schemas import ApiModel, InputModel, Money, NamedReference
from dealerlane.orders.schemas import OrderRowOutput
from dealerlane.processes.models import ProcessState
from dealerlane.processes.schemas import HistoryOutput

MAX_ORDER_COUNT = 100

ContractAction = Literal["reopen"]
DistinctOrderIds = Annotated[
    list[UUID],
    Field(min_length=1, max_length=MAX_ORDER_COUNT),
    AfterValidator(lambda order_ids: list(dict.fromkeys(order_ids))),
]


class ContractQuoteInput(InputModel):
    order_ids: DistinctOrderIds
    amount: PositiveAmount | None = Field(default=None, description="Defaults to the orders' sum")


class ContractInput(ContractQuoteInput):
    contract_number: Code = Field(alias="no")
    payment_clause: Reason
    note: Note = ""


class ContractQuery(PageQuery):
    state: ProcessState | None = None
    dealer_id: UUID | None = None


class LinkableOrderQuery(PageQuery):
    dealer_id: UUID


class ContractFormQuery(ApiModel):
    order_id: UUID | None = None
    source_process_id: UUID | None = None


class ValuedOrderOutput(OrderRowOutput):
    value: Money = Field(description="The total less closed quantities; 0 if draft or cancelled")


class LinkedOrderOutput(ValuedOrderOutput):
    submitted_value: Money = Field(description="`value` when the contract was submitted")


class ContractQuoteOutput(ApiModel):
    amount: Money
    orders_total: Money = Field(description="The sum of the orders' values now")

    @computed_field(return_type=Money)  # type: ignore[prop-decorator]
    @property
    def difference(self) -> Decimal:
        return self.amount - self.orders_total


class ContractRowOutput(ContractQuoteOutput):
    id: UUID
    contract_number: str = Field(alias="no")
    dealer_id: UUID
    dealer_name: str
    state: ProcessState
    process_id: UUID
    order_count: int
    created_at: datetime


class ContractRecordOutput(ContractRowOutput):
    """The record of a `contract` process."""

    payment_clause: str
    note: str
    dealer_term_days: int
    order_ids: list[UUID]
    orders: list[LinkedOrderOutput]


class ContractOutput(ContractRecordOutput):
    current_reviewer_id: UUID | None
    current_reviewer_name: str | None
    history: list[HistoryOutput]
    allowed_actions: list[ContractAction]


class ContractFormOutput(ApiModel):
    """What the contract form starts with."""

    dealer: NamedReference | None
    source: ContractRecordOutput | None
    orders: list[ValuedOrderOutput]
    unavailable_order_numbers: list[str] = Field(description="Orders that cannot be linked now")
