"""Records each step of a process and tells the people concerned."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from dealerlane.access_control.principals import Principal
from dealerlane.core.database import Session, save_records
from dealerlane.core.errors import format_params
from dealerlane.master_data.dealer import Dealer
from dealerlane.notifications.models import MessageKind, RecordType
from dealerlane.notifications.schemas import MessageParams
from dealerlane.notifications.service import send_message
from dealerlane.processes.models import HistoryAction, Process, ProcessHistory

MESSAGE_KINDS = {
    HistoryAction.SUBMIT: MessageKind.REVIEW_REQUESTED,
    HistoryAction.APPROVE: MessageKind.REVIEW_APPROVED,
    HistoryAction.REJECT: MessageKind.REVIEW_REJECTED,
    HistoryAction.WITHDRAW: MessageKind.REVIEW_WITHDRAWN,
    HistoryAction.TRANSFER: MessageKind.REVIEW_MOVED,
    HistoryAction.REASSIGN: MessageKind.REVIEW_MOVED,
}


async def record_step(
    session: Session,
    process: Process,
    action: HistoryAction,
    actor: Principal | None,
    recipient_ids: Iterable[UUID | None],
    comment: str = "",
    params: dict[str, Any] | None = None,
) -> None:
    entry = ProcessHistory(
        process_id=process.id,
        dealer_id=process.dealer_id,
        subject=process.subject,
        user_id=actor.id if actor else None,
        action=action,
        comment=comment,
        params=format_params(params),
    )
    await save_records(session, entry)

    dealer = await session.get(Dealer, process.dealer_id) if process.dealer_id else None
    message_params = MessageParams(
        actor_name=actor.name if actor else None,
        process_type=process.type,
        subject=process.subject,
        dealer_name=dealer.name if dealer else None,
        amount=process.amount,
    )
    await send_message(
        session,
        filter(None, recipient_ids),
        MESSAGE_KINDS[action],
        RecordType.PROCESS,
        process.id,
        message_params,
    )
