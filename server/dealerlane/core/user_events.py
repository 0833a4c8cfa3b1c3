"""Tells every server process, once the transaction commits, that a user has news."""

import json
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam
from sqlmodel import func, select

from dealerlane.core.database import Session

USER_EVENT_CHANNEL = "user_events"
NOTIFY_ALL = select(
    func.pg_notify(USER_EVENT_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


async def publish_user_events(
    session: Session, events: Iterable[tuple[UUID, dict[str, Any] | None]]
) -> None:
    """Push each (user id, message). With None, the user's sockets only check their sessions."""
    payloads = [
        json.dumps({"userId": str(user_id), "message": message}, ensure_ascii=False)
        for user_id, message in events
    ]
    if payloads:
        await session.exec(NOTIFY_ALL, params={"payloads": payloads})
