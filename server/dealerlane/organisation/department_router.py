from typing import Annotated
from uuid import UUID

from fastapi import Query

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.core.paging import Page, PageQuery
from dealerlane.core.routing import create_router
from dealerlane.master_data.organisation import CrmDepartment, Department
from dealerlane.organisation import department_queries as queries
from dealerlane.organisation import departments
from dealerlane.organisation.department_schemas import (
    CrmDepartmentInput,
    CrmDepartmentOutput,
    CrmDepartmentPatch,
    DepartmentInput,
    DepartmentOutput,
    DepartmentPatch,
)

router = create_router("departments")

ManageContext = Annotated[Context, require_permission(Permission.DEPT_MANAGE)]
ReadContext = Annotated[Context, require_permission(Permission.DEPT_MANAGE, Permission.USER_MANAGE)]


@router.get("/departments")
async def list_departments(
    context: ReadContext, query: Annotated[PageQuery, Query()]
) -> Page[DepartmentOutput]:
    """In depth-first order."""
    return await queries.list_departments(context, query)


@router.post("/departments", status_code=201)
async def create_department(context: ManageContext, body: DepartmentInput) -> DepartmentOutput:
    department_id = await departments.create_department(context, Department, body)
    return await queries.get_department(context, department_id)


@router.patch("/departments/{department_id}")
async def update_department(
    context: ManageContext, department_id: UUID, patch: DepartmentPatch
) -> DepartmentOutput:
    await departments.update_department(context, Department, department_id, patch)
    return await queries.get_department(context, department_id)


@router.get("/crm-departments")
async def list_crm_departments(
    context: ReadContext, query: Annotated[PageQuery, Query()]
) -> Page[CrmDepartmentOutput]:
    """In depth-first order."""
    return await queries.list_crm_departments(context, query)


@router.get("/crm-departments/{department_id}")
async def get_crm_department(context: ReadContext, department_id: UUID) -> CrmDepartmentOutput:
    return await queries.get_crm_department(context, department_id)


@router.post("/crm-departments", status_code=201)
async def create_crm_department(
    context: ManageContext, body: CrmDepartmentInput
) -> CrmDepartmentOutput:
    department_id = await departments.create_department(context, CrmDepartment, body)
    return await queries.get_crm_department(context, department_id)


@router.patch("/crm-departments/{department_id}")
async def update_crm_department(
    context: ManageContext, department_id: UUID, patch: CrmDepartmentPatch
) -> CrmDepartmentOutput:
    await departments.update_department(context, CrmDepartment, department_id, patch)
    return await queries.get_crm_department(context, department_id)
