from dealerlane.access_control.principals import Context
from dealerlane.applications.queries import load_process_record
from dealerlane.applications.service import decline_application
from dealerlane.core.errors import InvalidInputError
from dealerlane.processes.handlers import ProcessHandler, ProcessHandlers
from dealerlane.processes.models import Process, ProcessType
from dealerlane.processes.schemas import ApprovalInput


async def refuse_approval_without_roles(_: Context, process: Process, __: ApprovalInput) -> None:
    message = f"Approval needs roleIds: use POST /applications/{process.ref_id}/approve"
    raise InvalidInputError("rolesRequired", message)


PROCESS_HANDLERS: ProcessHandlers = {
    ProcessType.USER_APP: ProcessHandler(
        load_process_record, refuse_approval_without_roles, decline_application
    ),
}
