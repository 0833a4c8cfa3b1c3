from datetime import timedelta

from fastapi import Request

from dealerlane.access_control.dependencies import (
    SignedInContext,
    TemporaryPasswordContext,
    get_bearer_token,
)
from dealerlane.auth import service
from dealerlane.auth.profile import load_profile
from dealerlane.auth.schemas import (
    LoginInput,
    LoginOutput,
    PasswordChangeInput,
    ProfileOutput,
    ProfilePatch,
    PushTokenInput,
)
from dealerlane.core.rate_limit import RateLimit, count_attempt, get_client_address, refund_attempt
from dealerlane.core.routing import create_router, get_database, get_session

router = create_router("auth")

# Both sign-in limits include the client address, so a stranger cannot lock a user out.
ACCOUNT_SIGN_IN_LIMIT = RateLimit("account_sign_in", 10, timedelta(minutes=15))
ADDRESS_SIGN_IN_LIMIT = RateLimit("address_sign_in", 300, timedelta(minutes=15))
PASSWORD_CHANGE_LIMIT = RateLimit("password_change", 10, timedelta(minutes=15))


@router.post("/auth/login")
async def sign_in(request: Request, credentials: LoginInput) -> LoginOutput:
    address = get_client_address(request)
    subjects = {
        ADDRESS_SIGN_IN_LIMIT: address,
        ACCOUNT_SIGN_IN_LIMIT: f"{address} {service.get_account_key(credentials.account)}",
    }
    for limit, subject in subjects.items():
        await count_attempt(get_database(request), limit, subject)
    output = await service.sign_in(get_session(request), credentials)
    for limit, subject in subjects.items():
        await refund_attempt(get_database(request), limit, subject)
    return output


@router.post("/auth/logout", status_code=204)
async def sign_out(context: TemporaryPasswordContext, request: Request) -> None:
    await service.sign_out(context, get_bearer_token(request))


@router.post("/auth/password")
async def change_password(
    context: TemporaryPasswordContext, request: Request, change: PasswordChangeInput
) -> ProfileOutput:
    await count_attempt(get_database(request), PASSWORD_CHANGE_LIMIT, str(context.user.id))
    await service.change_password(context, get_bearer_token(request), change)
    return await load_profile(context.session, context.user.id)


@router.get("/auth/me")
async def get_profile(context: TemporaryPasswordContext) -> ProfileOutput:
    return await load_profile(context.session, context.user.id)


@router.patch("/auth/me")
async def update_profile(context: SignedInContext, patch: ProfilePatch) -> ProfileOutput:
    await service.update_own_user(context, **patch.get_sent_values())
    return await load_profile(context.session, context.user.id)


@router.put("/auth/push-token", status_code=204)
async def set_push_token(context: SignedInContext, body: PushTokenInput) -> None:
    await service.update_own_user(context, push_token=body.push_token)
