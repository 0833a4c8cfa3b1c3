"""Starts and decides processes."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, load_active_staff
from dealerlane.access_control.records import load_record, lock_unscoped_record
from dealerlane.core.clock import get_current_time
from dealerlane.core.database import Session, save_records
from dealerlane.core.errors import ConflictError, NoPermissionError, format_params
from dealerlane.master_data.dealer import Dealer
from dealerlane.notifications.models import Message
from dealerlane.notifications.service import mark_messages_read
from dealerlane.processes.handlers import ProcessHandlers
from dealerlane.processes.history import record_step
from dealerlane.processes.models import HistoryAction, Process, ProcessState, ProcessType
from dealerlane.processes.reviewers import find_reviewer, lock_organisation, require_reviewer
from dealerlane.processes.schemas import ApprovalInput
from dealerlane.processes.visibility import check_reviewer

OUTCOME_ACTIONS = {
    ProcessState.APPROVED: HistoryAction.APPROVE,
    ProcessState.REJECTED: HistoryAction.REJECT,
    ProcessState.WITHDRAWN: HistoryAction.WITHDRAW,
}


async def start_process(
    context: Context,
    process_type: ProcessType,
    ref_id: UUID,
    *,
    dealer_id: UUID | None,
    subject: str,
    amount: Decimal | None = None,
    summary: dict[str, Any] | None = None,
    comment: str = "",
) -> Process:
    """Route a request to its reviewer. The caller holds the lock on `dealer_id`, if there is one.

    `subject`, `amount` and `summary` (camelCase keys) are what the process's list row shows.
    """
    session, initiator = context.session, context.user
    await lock_organisation(session, is_shared=True)
    reviewer = require_reviewer(await find_reviewer(session, initiator))
    process = Process(
        type=process_type,
        ref_id=ref_id,
        dealer_id=dealer_id,
        initiator_id=initiator.id,
        is_dealer_initiated=initiator.is_dealer,
        current_reviewer_id=reviewer.id,
        subject=subject,
        amount=amount,
        summary=format_params(summary),
    )
    await save_records(session, process)
    await record_step(session, process, HistoryAction.SUBMIT, initiator, [reviewer.id], comment)
    return process


async def start_application_process(
    session: Session, application_id: UUID, subject: str, summary: dict[str, Any]
) -> Process:
    """Start a `userApp` process, which anyone with `application.review` may decide."""
    process = Process(
        type=ProcessType.USER_APP, ref_id=application_id, subject=subject, summary=summary
    )
    await save_records(session, process)
    staff = await load_active_staff(session)
    reviewer_ids = [user.id for user in staff if user.has_permission(Permission.APPLICATION_REVIEW)]
    await record_step(session, process, HistoryAction.SUBMIT, None, reviewer_ids)
    return process


async def lock_process_dealer(context: Context, process_id: UUID) -> None:
    process = await load_record(context, Process, process_id)
    if process.dealer_id:
        await lock_unscoped_record(context.session, Dealer, process.dealer_id)


async def lock_process(context: Context, process_id: UUID) -> Process:
    await lock_process_dealer(context, process_id)
    return await lock_unscoped_record(context.session, Process, process_id)


def check_pending(process: Process) -> None:
    if process.state is not ProcessState.PENDING:
        message = f"process_id={process.id} is already {process.state}"
        raise ConflictError("alreadyDecided", message, {"state": process.state})


async def lock_process_for_review(context: Context, process_id: UUID) -> Process:
    process = await lock_process(context, process_id)
    check_reviewer(context.user, process)
    check_pending(process)
    return process


async def record_outcome(
    context: Context, process: Process, comment: str, params: dict[str, Any] | None = None
) -> None:
    """Complete a process whose `state` the caller has set, and whose effect it has applied."""
    process.decided_at = get_current_time()
    is_withdrawn = process.state is ProcessState.WITHDRAWN
    recipient_id = process.current_reviewer_id if is_withdrawn else process.initiator_id
    action = OUTCOME_ACTIONS[process.state]
    await record_step(
        context.session, process, action, context.user, [recipient_id], comment, params
    )
    await mark_messages_read(context, col(Message.record_id) == process.id)


async def approve_process(
    context: Context, handlers: ProcessHandlers, process_id: UUID, approval: ApprovalInput
) -> None:
    process = await lock_process_for_review(context, process_id)
    process.state = ProcessState.APPROVED
    params = await handlers[process.type].approve(context, process, approval)
    await record_outcome(context, process, approval.comment, params)


async def reject_process(
    context: Context, handlers: ProcessHandlers, process_id: UUID, comment: str
) -> None:
    process = await lock_process_for_review(context, process_id)
    process.state = ProcessState.REJECTED
    await handlers[process.type].decline(context, process)
    await record_outcome(context, process, comment)


async def withdraw_process(
    context: Context, handlers: ProcessHandlers, process_id: UUID, comment: str
) -> None:
    process = await lock_process(context, process_id)
    if process.initiator_id != context.user.id:
        raise NoPermissionError(f"user_id={context.user.id} did not start process_id={process_id}")
    check_pending(process)
    process.state = ProcessState.WITHDRAWN
    await handlers[process.type].decline(context, process)
    await record_outcome(context, process, comment)
