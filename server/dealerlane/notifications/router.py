from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlmodel import col

from dealerlane.access_control.dependencies import SignedInContext
from dealerlane.access_control.records import load_record
from dealerlane.core.paging import Page
from dealerlane.core.routing import create_router
from dealerlane.notifications import service
from dealerlane.notifications.models import Message
from dealerlane.notifications.push_socket import serve_push_socket
from dealerlane.notifications.schemas import MessageOutput, MessageQuery

router = create_router("messages")
router.add_api_websocket_route("/push", serve_push_socket)


@router.get("/messages")
async def list_messages(
    context: SignedInContext, query: Annotated[MessageQuery, Query()]
) -> Page[MessageOutput]:
    return await service.list_messages(context, query)


@router.post("/messages/read-all", status_code=204)
async def mark_all_messages_read(context: SignedInContext) -> None:
    await service.mark_messages_read(context)


@router.post("/messages/{message_id}/read", status_code=204)
async def mark_message_read(context: SignedInContext, message_id: UUID) -> None:
    await load_record(context, Message, message_id)
    await service.mark_messages_read(context, col(Message.id) == message_id)
