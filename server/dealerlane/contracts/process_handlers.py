from dealerlane.contracts.queries import load_contract_record
from dealerlane.contracts.service import approve_contract, decline_contract
from dealerlane.processes.handlers import ProcessHandler, ProcessHandlers
from dealerlane.processes.models import ProcessType

PROCESS_HANDLERS: ProcessHandlers = {
    ProcessType.CONTRACT: ProcessHandler(load_contract_record, approve_contract, decline_contract)
}
