"""Makes a repeated POST return its first result. Keys commit with the write that they guard."""

import hashlib
import hmac
import json
from datetime import datetime, timedelta
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy import bindparam, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field, SQLModel, col

from dealerlane.core.clock import get_current_time
from dealerlane.core.database import Session, execute_statement
from dealerlane.core.errors import ConflictError, InvalidInputError

KEY_LIFETIME = timedelta(days=7)
MAX_KEY_LENGTH = 200
SECRET_FIELDS = ("token", "temporaryPassword")


class IdempotencyKey(SQLModel, table=True):
    __tablename__ = "idempotency_key"

    key_hash: bytes = Field(primary_key=True)
    body_hash: bytes
    status_code: int | None = None
    response_body: bytes | None = None
    expires_at: datetime = Field(index=True)


class RepeatedRequestError(Exception):
    def __init__(self, response: Response) -> None:
        self.response = response


# A concurrent repeat waits in this insert until the first request commits or rolls back.
CLAIM_KEY = insert(IdempotencyKey).on_conflict_do_nothing().returning(col(IdempotencyKey.key_hash))
STORE_RESPONSE = (
    update(IdempotencyKey)
    .where(col(IdempotencyKey.key_hash) == bindparam("claimed_hash"))
    .values(status_code=bindparam("status"), response_body=bindparam("body"))
)


def get_idempotency_key(request: Request) -> str | None:
    is_upload = request.headers.get("content-type", "").startswith("multipart/")
    is_guarded = request.method == "POST" and not is_upload
    return request.headers.get("idempotency-key") if is_guarded else None


async def claim_idempotency_key(session: Session, request: Request, user_id: UUID) -> None:
    """Claim the request's key, or raise `RepeatedRequestError` with the stored response."""
    key = get_idempotency_key(request)
    if not key:
        return
    if len(key) > MAX_KEY_LENGTH:
        message = f"Idempotency-Key exceeds {MAX_KEY_LENGTH} characters"
        raise InvalidInputError("invalidInput", message)

    key_hash = hashlib.sha256(f"{user_id} {request.scope['path']} {key}".encode()).digest()
    # Keyed with a value that is not stored, because a body can hold a password.
    body_hash = hmac.digest(key.encode(), await request.body(), "sha256")
    expires_at = get_current_time() + KEY_LIFETIME
    claim = {"key_hash": key_hash, "body_hash": body_hash, "expires_at": expires_at}
    if (await execute_statement(session, CLAIM_KEY, claim)).first():
        request.state.idempotency_key_hash = key_hash
        return

    stored = await session.get_one(IdempotencyKey, key_hash)
    if stored.body_hash != body_hash:
        message = "Idempotency-Key was used with another body; params.result is its response"
        result = json.loads(stored.response_body or "null")
        raise ConflictError("idempotencyKeyReused", message, {"result": result})
    raise RepeatedRequestError(
        Response(stored.response_body, stored.status_code or 200, media_type="application/json")
    )


def remove_secrets(body: bytes) -> bytes:
    if not any(f'"{field}":'.encode() in body for field in SECRET_FIELDS):
        return body
    content = json.loads(body)
    cleared_fields = {field: None for field in SECRET_FIELDS if field in content}
    return json.dumps(content | cleared_fields).encode()


async def store_idempotent_response(session: Session, request: Request, response: Response) -> None:
    if key_hash := getattr(request.state, "idempotency_key_hash", None):
        body = remove_secrets(bytes(response.body))
        params = {"claimed_hash": key_hash, "status": response.status_code, "body": body}
        await execute_statement(session, STORE_RESPONSE, params)
