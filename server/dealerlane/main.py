import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from dealerlane.composition import PROCESS_HANDLERS, ROUTERS
from dealerlane.core.body_limit import BodyLimitMiddleware
from dealerlane.core.database import REQUEST_LIMITS, Database
from dealerlane.core.error_responses import install_error_handlers
from dealerlane.core.request_log import RequestLogMiddleware, configure_logging
from dealerlane.core.request_timeout import RequestTimeoutMiddleware
from dealerlane.core.settings_check import SettingsCheckMiddleware
from dealerlane.notifications.push_hub import PushHub
from dealerlane.purge import purge_periodically
from dealerlane.returns.photos import MAX_UPLOAD_BYTES, PHOTOS_PATH


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    database = app.state.database = Database(**REQUEST_LIMITS)
    push_hub = app.state.push_hub = PushHub(database)
    # Otherwise every full collection walks the imported modules, and stalls the requests in flight.
    gc.freeze()
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(push_hub.run_listener())
        purger = tasks.create_task(purge_periodically(database))
        yield
        listener.cancel()
        purger.cancel()
    await database.close_connections()


def create_app() -> FastAPI:
    configure_logging()
    # The interactive documentation pages are off because they load scripts from another host.
    app = FastAPI(
        title="Dealerlane", version="1.0.0", lifespan=run_services, docs_url=None, redoc_url=None
    )
    app.state.process_handlers = PROCESS_HANDLERS
    for router in ROUTERS:
        app.include_router(router)
    install_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path={PHOTOS_PATH: MAX_UPLOAD_BYTES})
    app.add_middleware(RequestTimeoutMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(SettingsCheckMiddleware)
    return app


app = create_app()
