from uuid import UUID

from sqlmodel import select

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import lock_record
from dealerlane.core.database import save_records
from dealerlane.core.errors import InvalidInputError
from dealerlane.dealers.terms.models import TermChange
from dealerlane.dealers.terms.schemas import TermChangeInput
from dealerlane.master_data.dealer import Dealer
from dealerlane.notifications.models import MessageKind, RecordType
from dealerlane.notifications.schemas import MessageParams
from dealerlane.notifications.service import find_dealer_recipients, send_message
from dealerlane.processes.models import Process, ProcessType
from dealerlane.processes.schemas import ApprovalInput
from dealerlane.processes.service import start_process


async def request_term_change(context: Context, body: TermChangeInput) -> TermChange:
    dealer = await lock_record(context, Dealer, body.dealer_id, field="dealerId")
    if (body.term_days, body.credit_limit) == (dealer.term_days, dealer.credit_limit):
        message = f"termDays={body.term_days} and creditLimit={body.credit_limit} already apply"
        raise InvalidInputError("termsUnchanged", message, field="creditLimit")

    process = await start_process(
        context,
        ProcessType.TERM_CHANGE,
        dealer.id,
        dealer_id=dealer.id,
        subject=dealer.name,
        amount=body.credit_limit,
        summary={
            "oldTermDays": dealer.term_days,
            "oldCreditLimit": dealer.credit_limit,
            "termDays": body.term_days,
        },
    )
    change = TermChange(
        **body.get_sent_values(),
        process_id=process.id,
        old_term_days=dealer.term_days,
        old_credit_limit=dealer.credit_limit,
    )
    await save_records(context.session, change)
    return change


async def load_term_change(context: Context, process_id: UUID) -> TermChange:
    statement = select(TermChange).where(TermChange.process_id == process_id)
    return (await context.session.exec(statement)).one()


async def approve_term_change(context: Context, process: Process, _: ApprovalInput) -> None:
    change = await load_term_change(context, process.id)
    dealer = await context.session.get_one(Dealer, change.dealer_id)
    dealer.term_days = change.term_days
    dealer.credit_limit = change.credit_limit
    await send_message(
        context.session,
        await find_dealer_recipients(context.session, dealer.id, Permission.DEALER_READ),
        MessageKind.TERMS_CHANGED,
        RecordType.DEALER,
        dealer.id,
        MessageParams(subject=dealer.name, amount=dealer.credit_limit),
    )


async def decline_term_change(_context: Context, _process: Process) -> None:
    """A request changes nothing until it is approved, so there is nothing to undo."""
