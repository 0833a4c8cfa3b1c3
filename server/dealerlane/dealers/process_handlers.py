from dealerlane.dealers.terms.queries import load_term_change_record
from dealerlane.dealers.terms.service import approve_term_change, decline_term_change
from dealerlane.processes.handlers import ProcessHandler, ProcessHandlers
from dealerlane.processes.models import ProcessType

PROCESS_HANDLERS: ProcessHandlers = {
    ProcessType.TERM_CHANGE: ProcessHandler(
        load_term_change_record, approve_term_change, decline_term_change
    ),
}
