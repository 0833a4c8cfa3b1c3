from uuid import UUID

from dealerlane.access_control.permissions import Permission
from dealerlane.core.fields import Mobile, Name, Password, TypedAccount, TypedPassword
from dealerlane.core.schemas import ApiModel, InputModel, declare_omittable
from dealerlane.master_data.organisation import Side


class LoginInput(InputModel):
    account: TypedAccount
    password: TypedPassword


class PasswordChangeInput(InputModel):
    current_password: TypedPassword
    new_password: Password


class ProfilePatch(InputModel):
    name: Name = declare_omittable()
    mobile: Mobile = declare_omittable()


class PushTokenInput(InputModel):
    push_token: Name | None


class ProfileOutput(ApiModel):
    id: UUID
    account: str
    name: str
    mobile: str
    side: Side
    permissions: list[Permission]
    is_administrator: bool
    must_change_password: bool
    dealer_id: UUID | None
    dealer_name: str | None
    department_name: str | None
    superior_name: str | None
    role_names: list[str]
    push_token: str | None
    time_zone: str


class LoginOutput(ApiModel):
    token: str
    user: ProfileOutput
