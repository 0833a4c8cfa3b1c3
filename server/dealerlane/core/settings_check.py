from starlette.types import ASGIApp, Receive, Scope, Send

from dealerlane.core.settings import get_settings


class SettingsCheckMiddleware:
    """Fails startup with the settings' own message. FastAPI's lifespan would add a traceback."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            try:
                get_settings()
            except SystemExit as error:
                await receive()
                await send({"type": "lifespan.startup.failed", "message": str(error)})
                return
        await self.app(scope, receive, send)
