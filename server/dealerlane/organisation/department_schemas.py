from uuid import UUID

from pydantic import Field

from dealerlane.core.fields import Code, Name
from dealerlane.core.schemas import ApiModel, InputModel, declare_omittable


class DepartmentInput(InputModel):
    name: Name
    parent_id: UUID | None = None
    crm_dept_id: UUID | None = None


class DepartmentPatch(DepartmentInput):
    name: Name = declare_omittable()


class CrmDepartmentInput(InputModel):
    name: Name
    code: Code
    parent_id: UUID | None = None
    manager_id: UUID | None = None


class CrmDepartmentPatch(CrmDepartmentInput):
    name: Name = declare_omittable()
    code: Code = declare_omittable()


class TreeNodeOutput(ApiModel):
    id: UUID
    name: str
    parent_id: UUID | None
    parent_name: str | None
    depth: int = Field(description="0 for a row without a parent")
    user_count: int = Field(description="Active users, without those of the rows below")


class DepartmentOutput(TreeNodeOutput):
    crm_dept_id: UUID | None
    crm_dept_name: str | None


class CrmDepartmentOutput(TreeNodeOutput):
    code: str
    manager_id: UUID | None
    manager_name: str | None
