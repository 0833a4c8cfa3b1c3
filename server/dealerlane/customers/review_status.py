"""SQL expressions that say how the reviews of a `Customer` row stand."""

from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, func, select, union_all
from sqlmodel import col

from dealerlane.core.database import Session
from dealerlane.core.errors import ConflictError
from dealerlane.customers.models import UNCLAIMED_STATES, ProductRegistration
from dealerlane.master_data.customer import Customer, CustomerState
from dealerlane.processes.models import HistoryAction, Process, ProcessHistory, ProcessState


def count_registrations(*filters: ColumnElement[bool]) -> ScalarSelect[int]:
    belongs_to_customer = col(ProductRegistration.customer_id) == Customer.id
    return select(func.count()).where(belongs_to_customer, *filters).scalar_subquery()


IS_IN_REVIEW = (
    select(col(Process.id))
    .where(col(Process.ref_id) == Customer.id, col(Process.state) == ProcessState.PENDING)
    .exists()
)
PENDING_REGISTRATION_COUNT = count_registrations(
    col(ProductRegistration.state) == CustomerState.APPLIED
)
# A union lets the list start from the few pending rows instead of testing every customer.
HAS_PENDING_REVIEW = col(Customer.id).in_(
    union_all(
        select(col(Process.ref_id)).where(col(Process.state) == ProcessState.PENDING),
        select(col(ProductRegistration.customer_id)).where(
            col(ProductRegistration.state) == CustomerState.APPLIED
        ),
    )
)
# Changing the name or tax ID would pass an approval on to another company.
IS_IDENTITY_CLAIMED = (col(Customer.state) == CustomerState.REGISTERED) | (
    count_registrations(col(ProductRegistration.state).not_in(UNCLAIMED_STATES)) > 0
)
# A column for a statement that selects from `Process`.
REJECTION_COMMENT = (
    select(col(ProcessHistory.comment))
    .where(col(ProcessHistory.process_id) == Process.id)
    .where(col(ProcessHistory.action) == HistoryAction.REJECT)
    .label("rejection_comment")
)


async def is_matching_customer(
    session: Session, customer_id: UUID, condition: ColumnElement[bool]
) -> bool:
    statement = select(col(Customer.id)).where(col(Customer.id) == customer_id, condition)
    return await session.scalar(statement) is not None


async def check_not_in_review(
    session: Session, customer: Customer, *, includes_registrations: bool = False
) -> None:
    condition = HAS_PENDING_REVIEW if includes_registrations else IS_IN_REVIEW
    if await is_matching_customer(session, customer.id, condition):
        raise ConflictError("customerInReview", f"customer_id={customer.id} has a pending review")
