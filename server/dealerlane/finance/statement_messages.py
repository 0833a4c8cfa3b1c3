import json
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, any_, literal
from sqlmodel import col, func, select

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, load_principals
from dealerlane.core.database import save_records
from dealerlane.core.user_events import USER_EVENT_CHANNEL
from dealerlane.finance.models import Statement
from dealerlane.master_data.organisation import User
from dealerlane.notifications.models import Message, MessageKind, RecordType
from dealerlane.notifications.schemas import MessageOutput, MessageParams
from dealerlane.notifications.service import send_message


def build_params(context: Context, statement: Statement, dealer_name: str | None) -> MessageParams:
    return MessageParams(
        actor_name=context.user.name,
        dealer_name=dealer_name,
        month=statement.month,
        amount=statement.closing,
    )


async def send_statement_message(
    context: Context,
    user_ids: Iterable[UUID],
    kind: MessageKind,
    statement: Statement,
    dealer_name: str | None = None,
) -> None:
    params = build_params(context, statement, dealer_name)
    await send_message(context.session, user_ids, kind, RecordType.STATEMENT, statement.id, params)


async def announce_statements(context: Context, statements: Sequence[Statement]) -> None:
    """Tell each dealer's users. `send_message` would take several SQL statements per dealer."""
    statements_by_dealer: dict[UUID | None, Statement] = {
        statement.dealer_id: statement for statement in statements
    }
    dealer_ids = literal(list(statements_by_dealer), ARRAY(Uuid))
    messages = []
    for user in await load_principals(context.session, col(User.dealer_id) == any_(dealer_ids)):
        if user.is_active and user.has_permission(Permission.FINANCE_READ):
            statement = statements_by_dealer[user.dealer_id]
            params = build_params(context, statement, None)
            message = Message(
                user_id=user.id,
                kind=MessageKind.STATEMENT_ISSUED,
                record_type=RecordType.STATEMENT,
                record_id=statement.id,
                params=params.model_dump(mode="json", exclude_none=True),
            )
            messages.append(message)
    await save_records(context.session, *messages)

    payloads = literal([format_push_payload(message) for message in messages], ARRAY(Text))
    await context.session.exec(select(func.pg_notify(USER_EVENT_CHANNEL, func.unnest(payloads))))


def format_push_payload(message: Message) -> str:
    output = MessageOutput.model_validate(message).model_dump(mode="json")
    return json.dumps({"userId": str(message.user_id), "message": output}, ensure_ascii=False)
