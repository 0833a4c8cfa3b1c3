"""Moves pending processes to another reviewer."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, or_
from sqlmodel import col, select

from dealerlane.access_control.principals import (
    Context,
    Principal,
    load_active_staff,
    load_principal,
)
from dealerlane.access_control.records import load_record
from dealerlane.core.database import Session
from dealerlane.core.errors import InvalidInputError, WrongStateError
from dealerlane.core.search import build_search_filter
from dealerlane.master_data.organisation import User
from dealerlane.processes.history import record_step
from dealerlane.processes.models import (
    HistoryAction,
    Process,
    ProcessHistory,
    ProcessState,
    ProcessType,
)
from dealerlane.processes.reviewers import (
    find_reviewer,
    is_eligible_reviewer,
    lock_organisation,
    require_reviewer,
)
from dealerlane.processes.schemas import TransferInput
from dealerlane.processes.service import lock_process_dealer, lock_process_for_review
from dealerlane.processes.visibility import check_reviewer


async def move_process(
    context: Context,
    process: Process,
    reviewer: Principal,
    action: HistoryAction,
    comment: str = "",
) -> None:
    process.current_reviewer_id = reviewer.id
    params = {"reviewerName": reviewer.name}
    await record_step(
        context.session, process, action, context.user, [reviewer.id], comment, params
    )


async def find_transfer_targets(
    session: Session, process: Process, *filters: ColumnElement[bool]
) -> list[Principal]:
    staff = await load_active_staff(session, col(User.id) != process.current_reviewer_id, *filters)
    return [user for user in staff if is_eligible_reviewer(user, process.initiator_id)]


async def list_transfer_targets(context: Context, process_id: UUID, search: str) -> list[Principal]:
    """Return the possible reviewers by name, with the user's own superior first."""
    process = await load_record(context, Process, process_id)
    check_reviewer(context.user, process)
    name_filter = build_search_filter(search, [col(User.name)])
    targets = await find_transfer_targets(context.session, process, name_filter)
    return sorted(targets, key=lambda user: (user.id != context.user.superior_id, user.name))


async def transfer_process(context: Context, process_id: UUID, transfer: TransferInput) -> None:
    await lock_process_dealer(context, process_id)
    await lock_organisation(context.session, is_shared=True)
    process = await lock_process_for_review(context, process_id)
    if process.type is ProcessType.USER_APP:
        raise WrongStateError("A userApp process has no single reviewer to transfer from")
    is_target = col(User.id) == transfer.reviewer_id
    targets = await find_transfer_targets(context.session, process, is_target)
    if not targets:
        message = f"reviewerId={transfer.reviewer_id} is not another eligible reviewer"
        raise InvalidInputError("invalidReviewer", message, field="reviewerId")
    await move_process(context, process, targets[0], HistoryAction.TRANSFER, transfer.comment)


async def lock_pending_processes(
    session: Session, *filters: ColumnElement[bool]
) -> Sequence[Process]:
    statement = (
        select(Process)
        .where(Process.state == ProcessState.PENDING, *filters)
        .order_by(col(Process.id))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return (await session.exec(statement)).all()


async def reroute_processes(context: Context, *filters: ColumnElement[bool]) -> None:
    """Give each matching process the reviewer that a new request of its initiator would get."""
    reviewers: dict[UUID, Principal] = {}
    for process in await lock_pending_processes(context.session, *filters):
        if process.initiator_id is None:
            continue
        if process.initiator_id not in reviewers:
            initiator = await load_principal(context.session, process.initiator_id)
            reviewer = await find_reviewer(context.session, initiator)
            reviewers[initiator.id] = require_reviewer(reviewer)
        reviewer = reviewers[process.initiator_id]
        if reviewer.id != process.current_reviewer_id:
            await move_process(context, process, reviewer, HistoryAction.REASSIGN)


async def reassign_orphaned_processes(context: Context) -> None:
    """Call after users or roles changed, under the exclusive `lock_organisation`."""
    staff = await load_active_staff(context.session)
    eligible_ids = [user.id for user in staff if is_eligible_reviewer(user, initiator_id=None)]
    await reroute_processes(context, col(Process.current_reviewer_id).not_in(eligible_ids))


async def reassign_dealer_processes(
    context: Context, dealer_id: UUID, previous_owner_id: UUID
) -> None:
    """Call after the locked dealer's owner changed. A process passed to a third person stays."""
    await lock_organisation(context.session, is_shared=True)
    was_transferred = (
        select(ProcessHistory.id)
        .where(ProcessHistory.process_id == Process.id)
        .where(ProcessHistory.action == HistoryAction.TRANSFER)
        .exists()
    )
    await reroute_processes(
        context,
        col(Process.dealer_id) == dealer_id,
        col(Process.is_dealer_initiated).is_(True),
        or_(col(Process.current_reviewer_id) == previous_owner_id, ~was_transferred),
    )
