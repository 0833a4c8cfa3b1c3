from typing import Annotated
from uuid import UUID

from fastapi import Query

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.core.paging import Page
from dealerlane.core.routing import create_router
from dealerlane.organisation import user_queries, users
from dealerlane.organisation.schemas import (
    UserInput,
    UserOutput,
    UserPatch,
    UserQuery,
    UserRowOutput,
    UserWithPasswordOutput,
)

router = create_router("users")

ManageContext = Annotated[Context, require_permission(Permission.USER_MANAGE)]
# Whoever edits CRM departments chooses their managers from the list.
ListContext = Annotated[Context, require_permission(Permission.USER_MANAGE, Permission.DEPT_MANAGE)]


@router.get("/users")
async def list_users(
    context: ListContext, query: Annotated[UserQuery, Query()]
) -> Page[UserRowOutput]:
    return await user_queries.list_users(context, query)


@router.get("/users/{user_id}")
async def get_user(context: ManageContext, user_id: UUID) -> UserOutput:
    return await user_queries.get_user(context, user_id)


@router.post("/users", status_code=201)
async def create_user(context: ManageContext, body: UserInput) -> UserWithPasswordOutput:
    user, temporary_password = await users.create_user(context, body)
    return await user_queries.describe_user_with_password(context, user.id, temporary_password)


@router.patch("/users/{user_id}")
async def update_user(context: ManageContext, user_id: UUID, patch: UserPatch) -> UserOutput:
    await users.update_user(context, user_id, patch)
    return await user_queries.describe_user(context, user_id)


@router.post("/users/{user_id}/reset-password")
async def reset_user_password(context: ManageContext, user_id: UUID) -> UserWithPasswordOutput:
    """Ends the user's sessions."""
    temporary_password = await users.reset_password(context, user_id)
    return await user_queries.describe_user_with_password(context, user_id, temporary_password)
