from dealerlane.orders.changes import approve_change, decline_change
from dealerlane.orders.over_limit import approve_over_limit, decline_over_limit
from dealerlane.orders.revisions import load_revision_output
from dealerlane.processes.handlers import ProcessHandler, ProcessHandlers
from dealerlane.processes.models import ProcessType

PROCESS_HANDLERS: ProcessHandlers = {
    ProcessType.OVER_LIMIT: ProcessHandler(
        load_revision_output, approve_over_limit, decline_over_limit
    ),
    ProcessType.ORDER_CHANGE: ProcessHandler(load_revision_output, approve_change, decline_change),
}
