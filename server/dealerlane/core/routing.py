"""The route class that gives each request one transaction, committed before the response."""

from asyncio import CancelledError
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.routing import APIRoute

from dealerlane.core.database import Database, Session
from dealerlane.core.database_errors import translate_database_errors
from dealerlane.core.errors import ErrorOutput
from dealerlane.core.idempotency import (
    RepeatedRequestError,
    get_idempotency_key,
    store_idempotent_response,
)


def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


def get_session(request: Request) -> Session:
    session: Session = request.state.session
    return session


class TransactionalRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_endpoint = super().get_route_handler()

        async def handle_read(request: Request) -> Response:
            with translate_database_errors():
                async with get_database(request).create_read_session() as session:
                    request.state.session = session
                    return await call_endpoint(request)

        async def handle_write(request: Request) -> Response:
            if get_idempotency_key(request):
                # The key covers the body. Read later, a slow one would hold a connection.
                await request.body()
            with translate_database_errors():
                async with get_database(request).create_session() as session:
                    request.state.session = session
                    try:
                        response = await call_endpoint(request)
                    except RepeatedRequestError as repeat:
                        return repeat.response
                    except CancelledError:
                        # The request timed out, and a ROLLBACK could hang as well.
                        await session.invalidate()
                        raise
                    await store_idempotent_response(session, request, response)
                    await session.commit()
                    return response

        return handle_read if self.methods == {"GET"} else handle_write


def create_router(tag: str) -> APIRouter:
    """An endpoint's function name is its operation id, so it must be unique in the API."""
    return APIRouter(
        tags=[tag],
        route_class=TransactionalRoute,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorOutput, "description": "The request was refused"}},
    )
