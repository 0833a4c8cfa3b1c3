from uuid import UUID

from dealerlane.access_control.principals import Context
from dealerlane.composition import PROCESS_HANDLERS
from dealerlane.master_data.organisation import User
from dealerlane.processes.models import Process
from dealerlane.processes.schemas import ApprovalInput
from dealerlane.processes.service import approve_process, reject_process
from dev.sample_data.sample import Sample


async def act_as_reviewer(sample: Sample, process_id: UUID) -> Context:
    process = await sample.session.get_one(Process, process_id)
    reviewer = await sample.session.get_one(User, process.current_reviewer_id)
    return await sample.act_as(reviewer.account)


async def approve_request(sample: Sample, process_id: UUID, comment: str = "") -> None:
    context = await act_as_reviewer(sample, process_id)
    await approve_process(context, PROCESS_HANDLERS, process_id, ApprovalInput(comment=comment))


async def reject_request(sample: Sample, process_id: UUID, comment: str) -> None:
    context = await act_as_reviewer(sample, process_id)
    await reject_process(context, PROCESS_HANDLERS, process_id, comment)
