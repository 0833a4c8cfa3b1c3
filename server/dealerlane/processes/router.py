"""Any signed-in user may call these routes: each process says who may see or decide it."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Request

from dealerlane.access_control.dependencies import SignedInContext
from dealerlane.core.paging import Page, PageQuery
from dealerlane.core.routing import create_router
from dealerlane.core.schemas import NamedReference
from dealerlane.processes import queries, reassignment, service
from dealerlane.processes.handlers import ProcessHandlers
from dealerlane.processes.reviewers import find_reviewer, require_reviewer
from dealerlane.processes.schemas import (
    ApprovalInput,
    CommentInput,
    ProcessOutput,
    ProcessPage,
    ProcessQuery,
    RejectionInput,
    TransferInput,
)

router = create_router("processes")


async def get_process_handlers(request: Request) -> ProcessHandlers:
    handlers: ProcessHandlers = request.app.state.process_handlers
    return handlers


Handlers = Annotated[ProcessHandlers, Depends(get_process_handlers)]


@router.get("/processes")
async def list_processes(
    context: SignedInContext, query: Annotated[ProcessQuery, Query()]
) -> ProcessPage:
    return await queries.list_processes(context, query)


@router.get("/processes/reviewer")
async def get_own_reviewer(context: SignedInContext) -> NamedReference:
    """The user who would review a request that the caller sent now."""
    reviewer = require_reviewer(await find_reviewer(context.session, context.user))
    return NamedReference.model_validate(reviewer)


@router.get("/processes/{process_id}")
async def get_process(
    context: SignedInContext, handlers: Handlers, process_id: UUID
) -> ProcessOutput:
    return await queries.get_process(context, handlers, process_id)


@router.get("/processes/{process_id}/reviewers")
async def list_transfer_targets(
    context: SignedInContext, process_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[NamedReference]:
    """One page of up to 100 users who can take the process over. `search` narrows them."""
    targets = await reassignment.list_transfer_targets(context, process_id, query.search)
    return Page[NamedReference].model_validate({"items": targets[:100], "next_cursor": None})


@router.post("/processes/{process_id}/approve")
async def approve_process(
    context: SignedInContext,
    handlers: Handlers,
    process_id: UUID,
    body: ApprovalInput | None = None,
) -> ProcessOutput:
    await service.approve_process(context, handlers, process_id, body or ApprovalInput())
    return await queries.get_process(context, handlers, process_id)


@router.post("/processes/{process_id}/reject")
async def reject_process(
    context: SignedInContext, handlers: Handlers, process_id: UUID, body: RejectionInput
) -> ProcessOutput:
    await service.reject_process(context, handlers, process_id, body.comment)
    return await queries.get_process(context, handlers, process_id)


@router.post("/processes/{process_id}/withdraw")
async def withdraw_process(
    context: SignedInContext, handlers: Handlers, process_id: UUID, body: CommentInput | None = None
) -> ProcessOutput:
    await service.withdraw_process(context, handlers, process_id, body.comment if body else "")
    return await queries.get_process(context, handlers, process_id)


@router.post("/processes/{process_id}/transfer")
async def transfer_process(
    context: SignedInContext, handlers: Handlers, process_id: UUID, body: TransferInput
) -> ProcessOutput:
    await reassignment.transfer_process(context, process_id, body)
    return await queries.get_process(context, handlers, process_id)
