from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from dealerlane.access_control.permissions import Permission, expand_grants
from dealerlane.core.fields import Account, Mobile, Name
from dealerlane.core.schemas import ApiModel, InputModel
from dealerlane.master_data.organisation import Side, UserStatus


def check_grant(grant: str) -> str:
    if not expand_grants([grant]):
        raise PydanticCustomError("unknownPermission", "Value is no permission, module.* or *")
    return grant


Grant = Annotated[str, Field(max_length=64), AfterValidator(check_grant)]


class RoleInput(InputModel):
    name: Name
    permissions: list[Grant] = Field(max_length=100)


class RoleOutput(ApiModel):
    id: UUID
    name: str
    permissions: list[str]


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


class UserInput(InputModel):
    account: Account
    name: Name
    mobile: Mobile
    side: Side
    role_ids: list[UUID] = Field(max_length=20)
    superior_id: UUID | None = None
    dealer_id: UUID | None = None


class NewUserOutput(ApiModel):
    id: UUID
    account: str
    name: str
    mobile: str
    side: Side
    status: UserStatus
    superior_id: UUID | None
    dealer_id: UUID | None
    temporary_password: str | None = Field(description="Null when an Idempotency-Key is repeated")
