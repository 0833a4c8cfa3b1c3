"""The reviews of a direct customer: applying for it, and registering it."""

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import lock_unscoped_record
from dealerlane.core.errors import NoPermissionError, WrongStateError
from dealerlane.customers.models import UNCLAIMED_STATES
from dealerlane.customers.snapshots import resolve_declined_state, save_snapshot
from dealerlane.master_data.customer import Customer, CustomerState
from dealerlane.processes.models import Process, ProcessType
from dealerlane.processes.schemas import ApprovalInput
from dealerlane.processes.service import start_process

STARTING_STATES = {
    ProcessType.CUSTOMER_APP: UNCLAIMED_STATES,
    ProcessType.CUSTOMER_REG: (*UNCLAIMED_STATES, CustomerState.APPLIED),
}


async def start_customer_review(
    context: Context, customer: Customer, process_type: ProcessType, comment: str
) -> Process:
    """The caller holds the lock on `customer`, and has checked that it is not in review."""
    context.user.check_permission(Permission.CUSTOMER_REGISTER)
    if customer.dealer_id:
        raise NoPermissionError(f"A second-tier customer cannot have a {process_type} process")
    if customer.state not in STARTING_STATES[process_type]:
        raise WrongStateError(f"{process_type} cannot start from state={customer.state}")
    process = await start_process(
        context,
        process_type,
        customer.id,
        dealer_id=None,
        subject=customer.name,
        summary={"region": customer.region, "industry": customer.industry},
        comment=comment,
    )
    await save_snapshot(context.session, process, customer, customer.state)
    customer.state = CustomerState.APPLIED
    return process


async def approve_customer_review(context: Context, process: Process, _: ApprovalInput) -> None:
    """An approved application leaves the customer `applied`."""
    if process.type is ProcessType.CUSTOMER_REG:
        customer = await lock_unscoped_record(context.session, Customer, process.ref_id)
        customer.state = CustomerState.REGISTERED


async def decline_customer_review(context: Context, process: Process) -> None:
    customer = await lock_unscoped_record(context.session, Customer, process.ref_id)
    customer.state = await resolve_declined_state(context.session, process)
