"""Opaque session tokens, stored hashed."""

import hashlib
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, update
from sqlmodel import Field, SQLModel, col

from dealerlane.access_control.principals import PRINCIPALS, Principal, build_principal
from dealerlane.core.clock import get_current_time
from dealerlane.core.database import Session, fetch_row, save_records
from dealerlane.core.user_events import publish_user_events
from dealerlane.master_data.organisation import User, UserStatus

IDLE_TIMEOUT = timedelta(hours=2)
MAX_LIFETIME = timedelta(hours=12)
# Spares most requests a write.
RENEWAL_INTERVAL = timedelta(minutes=1)


class UserSession(SQLModel, table=True):
    __tablename__ = "user_session"

    token_hash: bytes = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="app_user.id", index=True)
    idle_expires_at: datetime
    expires_at: datetime = Field(index=True)


SESSION_PRINCIPAL = (
    PRINCIPALS.add_columns(col(UserSession.idle_expires_at))
    .join_from(User, UserSession)
    .where(
        col(UserSession.token_hash) == bindparam("token_hash"),
        col(UserSession.idle_expires_at) > bindparam("now"),
        col(UserSession.expires_at) > bindparam("now"),
        col(User.status) == UserStatus.ACTIVE,
    )
)


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


async def start_session(session: Session, user_id: UUID) -> str:
    token = secrets.token_urlsafe(32)
    now = get_current_time()
    user_session = UserSession(
        token_hash=hash_token(token),
        user_id=user_id,
        idle_expires_at=now + IDLE_TIMEOUT,
        expires_at=now + MAX_LIFETIME,
    )
    await save_records(session, user_session)
    return token


async def find_session_user(session: Session, token: str, *, is_activity: bool) -> Principal | None:
    """Return the user of a live session. With `is_activity`, also restart its idle timeout."""
    now = get_current_time()
    token_hash = hash_token(token)
    row = await fetch_row(session, SESSION_PRINCIPAL, {"token_hash": token_hash, "now": now})
    if row is None:
        return None
    if is_activity and row["idle_expires_at"] < now + IDLE_TIMEOUT - RENEWAL_INTERVAL:
        await session.exec(
            update(UserSession)
            .where(col(UserSession.token_hash) == token_hash)
            .values(idle_expires_at=now + IDLE_TIMEOUT)
        )
        # Holding this row for the rest of the request could deadlock with `end_sessions`.
        await session.commit()
    return build_principal(row)


async def end_sessions(session: Session, user_id: UUID, *filters: ColumnElement[bool]) -> None:
    """End the user's matching sessions, and with them their push sockets."""
    await session.exec(delete(UserSession).where(col(UserSession.user_id) == user_id, *filters))
    await publish_user_events(session, [(user_id, None)])
