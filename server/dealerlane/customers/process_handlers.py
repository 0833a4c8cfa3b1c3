from dealerlane.customers.registrations import approve_registration, decline_registration
from dealerlane.customers.reviews import approve_customer_review, decline_customer_review
from dealerlane.customers.snapshots import load_snapshot_output
from dealerlane.processes.handlers import ProcessHandler, ProcessHandlers
from dealerlane.processes.models import ProcessType

CUSTOMER_HANDLER = ProcessHandler(
    load_snapshot_output, approve_customer_review, decline_customer_review
)
REGISTRATION_HANDLER = ProcessHandler(
    load_snapshot_output, approve_registration, decline_registration
)

PROCESS_HANDLERS: ProcessHandlers = {
    ProcessType.CUSTOMER_APP: CUSTOMER_HANDLER,
    ProcessType.CUSTOMER_REG: CUSTOMER_HANDLER,
    ProcessType.PRODUCT_REG: REGISTRATION_HANDLER,
    ProcessType.SECONDARY_REG: REGISTRATION_HANDLER,
}
