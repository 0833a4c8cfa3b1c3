from uuid import UUID

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import lock_record
from dealerlane.core.database import save_records
from dealerlane.core.paging import Page
from dealerlane.core.tables import generate_id
from dealerlane.finance.documents import (
    add_to_billing,
    fetch_document_page,
    load_document_row,
    select_documents,
)
from dealerlane.finance.models import Receipt
from dealerlane.finance.schemas import FinanceQuery, ReceiptInput, ReceiptOutput, ReceiptRowOutput
from dealerlane.ledger.models import EntryKind
from dealerlane.ledger.service import post_ledger_entry
from dealerlane.master_data.dealer import Dealer
from dealerlane.notifications.models import MessageKind, RecordType
from dealerlane.notifications.schemas import MessageParams
from dealerlane.notifications.service import find_dealer_recipients, send_message

RECEIPT_ROWS = select_documents(Receipt)


async def record_receipt(context: Context, body: ReceiptInput) -> Receipt:
    dealer = await lock_record(context, Dealer, body.dealer_id, field="dealerId")
    receipt_id = generate_id()
    entry = await post_ledger_entry(
        context,
        dealer,
        EntryKind.RECEIPT,
        -body.amount,
        body.document_date,
        reference_id=receipt_id,
        reference_number=body.document_number,
    )
    receipt = Receipt(
        id=receipt_id,
        **body.get_sent_values(),
        ledger_entry_id=entry.id,
        created_by_id=context.user.id,
    )
    await save_records(context.session, receipt)
    await add_to_billing(context.session, receipt)
    await send_message(
        context.session,
        await find_dealer_recipients(context.session, dealer.id, Permission.FINANCE_READ),
        MessageKind.RECEIPT_RECORDED,
        RecordType.RECEIPT,
        receipt.id,
        MessageParams(
            actor_name=context.user.name, subject=body.document_number, amount=body.amount
        ),
    )
    return receipt


async def list_receipts(context: Context, query: FinanceQuery) -> Page[ReceiptRowOutput]:
    page = await fetch_document_page(context, RECEIPT_ROWS, Receipt, query)
    return Page[ReceiptRowOutput].model_validate(page)


async def get_receipt(context: Context, receipt_id: UUID) -> ReceiptOutput:
    row = await load_document_row(context, RECEIPT_ROWS, Receipt, receipt_id)
    return ReceiptOutput.model_validate(row)
