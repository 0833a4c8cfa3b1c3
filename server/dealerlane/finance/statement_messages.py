from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal
from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, load_principals
from dealerlane.finance.models import Statement
from dealerlane.master_data.organisation import User
from dealerlane.notifications.models import MessageKind, RecordType
from dealerlane.notifications.schemas import MessageParams
from dealerlane.notifications.service import build_message, deliver_messages, send_message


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
            kind = MessageKind.STATEMENT_ISSUED
            messages.append(
                build_message(user.id, kind, RecordType.STATEMENT, statement.id, params)
            )
    await deliver_messages(context.session, messages)
