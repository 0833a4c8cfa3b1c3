from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Query, Request

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.applications import approval, queries, service
from dealerlane.applications.process_handlers import PROCESS_HANDLERS
from dealerlane.applications.schemas import (
    ApplicationApprovalInput,
    ApplicationInput,
    ApplicationOutput,
    ApplicationPatch,
    ApplicationQuery,
    ApplicationReceiptOutput,
    ApplicationRejectionInput,
    ApplicationRowOutput,
)
from dealerlane.core.paging import Page
from dealerlane.core.rate_limit import RateLimit, count_attempt, get_client_address
from dealerlane.core.routing import create_router, get_database, get_session
from dealerlane.organisation.schemas import UserWithPasswordOutput
from dealerlane.organisation.user_queries import describe_user_with_password
from dealerlane.processes.service import reject_process

router = create_router("applications")

ReviewContext = Annotated[Context, require_permission(Permission.APPLICATION_REVIEW)]

# By address only: a limit by mobile would reveal that someone else applied with it.
APPLICATION_LIMIT = RateLimit("application", 20, timedelta(hours=1))


@router.post("/applications", status_code=201)
async def submit_application(request: Request, body: ApplicationInput) -> ApplicationReceiptOutput:
    """Public. The answer is the same whether or not the mobile is known."""
    await count_attempt(get_database(request), APPLICATION_LIMIT, get_client_address(request))
    await service.submit_application(get_session(request), body)
    return ApplicationReceiptOutput(mobile=body.mobile)


@router.get("/applications")
async def list_applications(
    context: ReviewContext, query: Annotated[ApplicationQuery, Query()]
) -> Page[ApplicationRowOutput]:
    return await queries.list_applications(context, query)


@router.get("/applications/{application_id}")
async def get_application(context: ReviewContext, application_id: UUID) -> ApplicationOutput:
    return await queries.get_application(context, application_id)


@router.patch("/applications/{application_id}")
async def update_application(
    context: ReviewContext, application_id: UUID, patch: ApplicationPatch
) -> ApplicationOutput:
    await service.update_application(context, application_id, patch)
    return await queries.get_application(context, application_id)


@router.post("/applications/{application_id}/approve")
async def approve_application(
    context: ReviewContext, application_id: UUID, body: ApplicationApprovalInput
) -> UserWithPasswordOutput:
    user, temporary_password = await approval.approve_application(context, application_id, body)
    return await describe_user_with_password(context, user.id, temporary_password)


@router.post("/applications/{application_id}/reject")
async def reject_application(
    context: ReviewContext, application_id: UUID, body: ApplicationRejectionInput
) -> ApplicationOutput:
    process_id = await service.load_process_id(context.session, application_id)
    await reject_process(context, PROCESS_HANDLERS, process_id, body.reason)
    return await queries.get_application(context, application_id)


@router.post("/applications/{application_id}/reset-password")
async def reissue_applicant_password(
    context: ReviewContext, application_id: UUID
) -> UserWithPasswordOutput:
    """For the approver, until the new user first changes their password."""
    user, temporary_password = await approval.reissue_applicant_password(context, application_id)
    return await describe_user_with_password(context, user.id, temporary_password)
