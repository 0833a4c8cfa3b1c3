"""Route dependencies. Every route that is not public takes its `Context` from one of these."""

from typing import Annotated, Any

from fastapi import Request, Security
from fastapi.openapi.models import HTTPBearer
from fastapi.security.base import SecurityBase
from fastapi.security.utils import get_authorization_scheme_param

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.sessions import find_session_user
from dealerlane.core.errors import ForbiddenError, NoPermissionError, UnauthenticatedError
from dealerlane.core.idempotency import claim_idempotency_key
from dealerlane.core.routing import get_session


def get_bearer_token(request: Request) -> str:
    scheme, token = get_authorization_scheme_param(request.headers.get("authorization"))
    return token if scheme.lower() == "bearer" else ""


class Authorizer(SecurityBase):
    model = HTTPBearer()
    scheme_name = "session"

    def __init__(
        self,
        *permissions: Permission,
        is_staff_only: bool = False,
        allows_temporary_password: bool = False,
    ) -> None:
        self.is_staff_only = is_staff_only
        self.permissions = permissions
        self.allows_temporary_password = allows_temporary_password

    async def __call__(self, request: Request) -> Context:
        session = get_session(request)
        user = await find_session_user(session, get_bearer_token(request), is_activity=True)
        if user is None:
            raise UnauthenticatedError("unauthenticated", "Session token is missing or expired")
        if user.must_change_password and not self.allows_temporary_password:
            raise ForbiddenError("passwordChangeRequired", "Temporary password must be changed")
        if self.permissions and user.permissions.isdisjoint(self.permissions):
            raise NoPermissionError(f"Route needs permission {' or '.join(self.permissions)}")
        if self.is_staff_only and user.is_dealer:
            raise NoPermissionError("Route is closed to side=dealer")
        await claim_idempotency_key(session, request, user.id)
        return Context(session, user)


def require_permission(*permissions: Permission) -> Any:
    """Admit a user who holds any one of `permissions`. OpenAPI lists them as the route's scopes."""
    return Security(Authorizer(*permissions), scopes=[item.value for item in permissions])


SignedInContext = Annotated[Context, Security(Authorizer())]
StaffContext = Annotated[Context, Security(Authorizer(is_staff_only=True))]
TemporaryPasswordContext = Annotated[Context, Security(Authorizer(allows_temporary_password=True))]
