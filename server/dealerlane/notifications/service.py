from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, load_principals
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.database import Session, save_records
from dealerlane.core.paging import Page, fetch_page
from dealerlane.core.search_text import build_owned_text_filter
from dealerlane.core.tables import get_columns
from dealerlane.core.user_events import publish_user_events
from dealerlane.master_data.organisation import User
from dealerlane.notifications.models import Message, MessageKind, RecordType
from dealerlane.notifications.schemas import MessageOutput, MessageParams, MessageQuery

MESSAGES = select(*get_columns(Message))


def build_message(
    user_id: UUID,
    kind: MessageKind,
    record_type: RecordType,
    record_id: UUID,
    params: MessageParams,
) -> Message:
    return Message(
        user_id=user_id,
        kind=kind,
        record_type=record_type,
        record_id=record_id,
        params=params.model_dump(mode="json", exclude_none=True),
    )


async def deliver_messages(session: Session, messages: Sequence[Message]) -> None:
    """Store `messages`. They are pushed when the transaction commits."""
    await save_records(session, *messages)
    events = [
        (message.user_id, MessageOutput.model_validate(message).model_dump(mode="json"))
        for message in messages
    ]
    await publish_user_events(session, events)


async def send_message(
    session: Session,
    user_ids: Iterable[UUID],
    kind: MessageKind,
    record_type: RecordType,
    record_id: UUID,
    params: MessageParams,
) -> None:
    messages = [
        build_message(user_id, kind, record_type, record_id, params) for user_id in set(user_ids)
    ]
    await deliver_messages(session, messages)


async def find_dealer_recipients(
    session: Session, dealer_id: UUID, permission: Permission
) -> list[UUID]:
    """Return the dealer's active users who hold the `permission` to open the message's record."""
    users = await load_principals(session, col(User.dealer_id) == dealer_id)
    return [user.id for user in users if user.is_active and user.has_permission(permission)]


async def list_messages(context: Context, query: MessageQuery) -> Page[MessageOutput]:
    is_own = get_scope_filter(context.user, Message)
    statement = MESSAGES.where(is_own)
    if query.unread_only:
        statement = statement.where(~col(Message.is_read))
    if query.search:
        statement = statement.where(build_owned_text_filter(query.search, Message, is_own))
    page = await fetch_page(
        context.session, statement, query, [col(Message.id)], is_descending=True
    )
    return Page[MessageOutput].model_validate(page)


async def mark_messages_read(context: Context, *filters: ColumnElement[bool]) -> None:
    await context.session.exec(
        update(Message)
        .where(get_scope_filter(context.user, Message), ~col(Message.is_read), *filters)
        .values(is_read=True)
    )
