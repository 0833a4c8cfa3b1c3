"""Tells every server process, once the transaction commits, that a user has news."""

import json
from typing import Any
from uuid import UUID

from sqlmodel import func, select

from dealerlane.core.database import Session

USER_EVENT_CHANNEL = "user_events"


async def publish_user_event(
    session: Session, user_id: UUID, message: dict[str, Any] | None = None
) -> None:
    """Push `message` to the user's sockets. With None they only check their sessions again."""
    payload = json.dumps({"userId": str(user_id), "message": message}, ensure_ascii=False)
    await session.exec(select(func.pg_notify(USER_EVENT_CHANNEL, payload)))
