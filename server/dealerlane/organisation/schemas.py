from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from dealerlane.access_control.permissions import Permission, expand_grants
from dealerlane.core.fields import Account, Mobile, Name
from dealerlane.core.paging import PageQuery
from dealerlane.core.schemas import ApiModel, InputModel, NamedReference, declare_omittable
from dealerlane.master_data.organisation import Side, UserStatus


def check_grant(grant: str) -> str:
    if not expand_grants([grant]):
        raise PydanticCustomError("unknownPermission", "Value is no permission, module.* or *")
    return grant


Grant = Annotated[str, Field(max_length=64), AfterValidator(check_grant)]
Grants = Annotated[list[Grant], Field(max_length=100)]
RoleIds = Annotated[list[UUID], Field(max_length=20)]
CustomerIds = Annotated[list[UUID], Field(max_length=200)]
TemporaryPassword = Annotated[
    str | None, Field(description="Null when an Idempotency-Key is repeated")
]
RoleAction = Literal["edit", "delete"]
UserAction = Literal["edit", "resetPassword", "disable", "enable"]


class PermissionOutput(ApiModel):
    key: Permission
    sides: list[Side]


class ModuleOutput(ApiModel):
    key: str
    permissions: list[PermissionOutput]


class PresetOutput(ApiModel):
    key: str
    side: Side
    permissions: list[Permission]


class PermissionCatalogOutput(ApiModel):
    modules: list[ModuleOutput]
    presets: list[PresetOutput]


class RoleInput(InputModel):
    name: Name
    permissions: Grants


class RolePatch(InputModel):
    name: Name = declare_omittable()
    permissions: Grants = declare_omittable()


class RoleQuery(PageQuery):
    side: Side | None = Field(
        default=None,
        description="The roles that the caller may grant on this side, suited first",
    )


class RoleRowOutput(ApiModel):
    id: UUID
    name: str
    permissions: list[str]
    permission_count: int = Field(description="With wildcards expanded")
    sides: list[Side] = Field(description="The sides on which every grant has an effect")
    user_count: int


class RoleOutput(RoleRowOutput):
    allowed_actions: list[RoleAction]


class UserInput(InputModel):
    account: Account
    name: Name
    mobile: Mobile
    side: Side
    role_ids: RoleIds
    superior_id: UUID | None = None
    dealer_id: UUID | None = None
    dept_id: UUID | None = None
    crm_dept_id: UUID | None = None
    customer_ids: CustomerIds = Field(default_factory=list)


class UserPatch(InputModel):
    name: Name = declare_omittable()
    mobile: Mobile = declare_omittable()
    status: UserStatus = declare_omittable()
    role_ids: RoleIds = declare_omittable()
    superior_id: UUID | None = None
    dealer_id: UUID | None = None
    dept_id: UUID | None = None
    crm_dept_id: UUID | None = None
    customer_ids: CustomerIds = declare_omittable()


class UserQuery(PageQuery):
    side: Side | None = None
    status: UserStatus | None = None
    role_id: UUID | None = None
    staff_only: bool = False


class UserRowOutput(ApiModel):
    id: UUID
    account: str
    name: str
    mobile: str
    side: Side
    status: UserStatus
    role_names: list[str]
    dealer_id: UUID | None
    dealer_name: str | None
    dept_id: UUID | None
    dept_name: str | None
    password_expires_at: datetime | None = Field(description="Set while the password is temporary")


class UserOutput(UserRowOutput):
    role_ids: list[UUID]
    roles: list[NamedReference]
    customer_ids: list[UUID]
    customers: list[NamedReference]
    superior_id: UUID | None
    superior_name: str | None
    crm_dept_id: UUID | None
    crm_dept_name: str | None = Field(description="The user's own, or else their department's")
    approved_by_name: str | None
    permissions: list[Permission]
    is_administrator: bool
    created_at: datetime
    allowed_actions: list[UserAction]


class UserWithPasswordOutput(UserOutput):
    temporary_password: TemporaryPassword
