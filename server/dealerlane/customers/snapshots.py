from sqlalchemy import select
from sqlmodel import col

from dealerlane.access_control.principals import Context
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.database import Session, fetch_rows, save_records
from dealerlane.customers.models import CustomerSnapshot, ProductRegistration
from dealerlane.customers.registration_schemas import RegistrationValues
from dealerlane.customers.schemas import CustomerSnapshotOutput, CustomerValues
from dealerlane.master_data.customer import Customer, CustomerState
from dealerlane.processes.models import Process, ProcessState


async def save_snapshot(
    session: Session,
    process: Process,
    customer: Customer,
    previous_state: CustomerState,
    registration: RegistrationValues | None = None,
) -> None:
    snapshot = CustomerSnapshot(
        process_id=process.id,
        customer_id=customer.id,
        previous_state=previous_state,
        customer=CustomerValues.model_validate(customer).model_dump(mode="json"),
        registration=registration.model_dump(mode="json") if registration else None,
    )
    await save_records(session, snapshot)


async def resolve_declined_state(session: Session, process: Process) -> CustomerState:
    if process.state is ProcessState.REJECTED:
        return CustomerState.REJECTED
    return (await session.get_one(CustomerSnapshot, process.id)).previous_state


async def load_snapshot_output(context: Context, process: Process) -> CustomerSnapshotOutput:
    is_visible_customer = (col(Customer.id) == CustomerSnapshot.customer_id) & get_scope_filter(
        context.user, Customer
    )
    is_reviewed_registration = (col(ProductRegistration.id) == process.ref_id) & (
        col(ProductRegistration.customer_id) == Customer.id
    )
    statement = (
        select(
            col(CustomerSnapshot.customer),
            col(CustomerSnapshot.registration),
            col(Customer.id).label("customer_id"),
            col(ProductRegistration.id).label("registration_id"),
        )
        .outerjoin_from(CustomerSnapshot, Customer, is_visible_customer)
        .outerjoin(ProductRegistration, is_reviewed_registration)
        .where(col(CustomerSnapshot.process_id) == process.id)
    )
    (row,) = await fetch_rows(context.session, statement)
    return CustomerSnapshotOutput.model_validate(row)
