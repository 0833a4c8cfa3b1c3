"""Writes company departments and CRM departments."""

from typing import Any
from uuid import UUID

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.core.database import save_records
from dealerlane.core.schemas import InputModel
from dealerlane.master_data.organisation import CrmDepartment, Department
from dealerlane.organisation.changes import begin_change, get_changed_values
from dealerlane.organisation.hierarchy import check_no_cycle
from dealerlane.organisation.user_links import check_active_staff

AnyDepartment = Department | CrmDepartment


async def check_references(
    context: Context, department: AnyDepartment, values: dict[str, Any]
) -> None:
    if parent_id := values.get("parent_id"):
        await load_record(context, type(department), parent_id, field="parentId")
        await check_no_cycle(context.session, department, parent_id, "parentId")
    if crm_dept_id := values.get("crm_dept_id"):
        await load_record(context, CrmDepartment, crm_dept_id, field="crmDeptId")
    if manager_id := values.get("manager_id"):
        await check_active_staff(context, manager_id, "managerId")


async def create_department(context: Context, model: type[AnyDepartment], body: InputModel) -> UUID:
    context = await begin_change(context, Permission.DEPT_MANAGE)
    values = body.get_sent_values()
    department = model(**values)
    await check_references(context, department, values)
    await save_records(context.session, department)
    return department.id


async def update_department(
    context: Context, model: type[AnyDepartment], department_id: UUID, patch: InputModel
) -> None:
    context = await begin_change(context, Permission.DEPT_MANAGE)
    department: AnyDepartment = await load_record(context, model, department_id)
    changed_values = get_changed_values(department, patch)
    await check_references(context, department, changed_values)
    department.sqlmodel_update(changed_values)
    await save_records(context.session, department)
