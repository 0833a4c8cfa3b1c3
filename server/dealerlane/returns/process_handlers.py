from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import lock_unscoped_record
from dealerlane.processes.handlers import ProcessHandler, ProcessHandlers
from dealerlane.processes.models import Process, ProcessType
from dealerlane.processes.schemas import ApprovalInput
from dealerlane.returns.details import load_reviewed_return
from dealerlane.returns.models import Return, ReturnState
from dealerlane.returns.service import release_quantity


async def approve_return(context: Context, process: Process, _: ApprovalInput) -> None:
    record = await lock_unscoped_record(context.session, Return, process.ref_id)
    record.state = ReturnState.APPROVED


async def decline_return(context: Context, process: Process) -> None:
    record = await lock_unscoped_record(context.session, Return, process.ref_id)
    record.state = ReturnState(process.state)
    await release_quantity(context.session, record)


PROCESS_HANDLERS: ProcessHandlers = {
    ProcessType.RETURN: ProcessHandler(load_reviewed_return, approve_return, decline_return)
}
