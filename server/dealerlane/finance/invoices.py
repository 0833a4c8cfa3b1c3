"""Records and voids invoices. The dealer's lock guards `Shipment.invoice_id`."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import update
from sqlmodel import col, select

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record, lock_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.clock import get_day_start
from dealerlane.core.database import Session, insert_rows, save_records
from dealerlane.core.errors import ConflictError, InvalidInputError, NotFoundError
from dealerlane.core.money import ZERO, round_money
from dealerlane.core.settings import get_settings
from dealerlane.core.tables import generate_id
from dealerlane.dealers.terms.models import TermChange
from dealerlane.finance.documents import add_to_billing, void_document
from dealerlane.finance.models import Invoice, InvoiceShipment
from dealerlane.finance.schemas import InvoiceAmountsOutput, InvoiceInput
from dealerlane.ledger.models import EntryKind
from dealerlane.ledger.service import post_ledger_entry
from dealerlane.master_data.dealer import Dealer
from dealerlane.processes.models import Process, ProcessState
from dealerlane.shipments.models import Shipment

SHIPMENTS_FIELD = "shipmentIds"


def calculate_amounts(shipments: Sequence[Shipment], tax_rate: Decimal) -> InvoiceAmountsOutput:
    """Prices include VAT. The tax is rounded once, on the total."""
    amount = sum((shipment.amount for shipment in shipments), ZERO)
    tax_amount = round_money(amount * tax_rate / (1 + tax_rate))
    return InvoiceAmountsOutput(
        amount=amount,
        net_amount=amount - tax_amount,
        tax_amount=tax_amount,
        tax_percent=tax_rate * 100,
    )


async def load_uninvoiced_shipments(
    context: Context, shipment_ids: set[UUID]
) -> Sequence[Shipment]:
    statement = (
        select(Shipment)
        .where(col(Shipment.id).in_(shipment_ids), get_scope_filter(context.user, Shipment))
        .execution_options(populate_existing=True)
    )
    shipments = (await context.session.exec(statement)).all()
    if missing_ids := shipment_ids - {shipment.id for shipment in shipments}:
        raise NotFoundError(Shipment, min(missing_ids), field=SHIPMENTS_FIELD)
    if len({shipment.dealer_id for shipment in shipments}) > 1:
        message = "shipmentIds belong to more than one dealer"
        raise InvalidInputError("shipmentsOfSeveralDealers", message, field=SHIPMENTS_FIELD)
    for shipment in shipments:
        if shipment.invoice_id or shipment.voided_at:
            message = f"shipment_id={shipment.id} is already invoiced or is voided"
            raise ConflictError("shipmentNotInvoiceable", message, field=SHIPMENTS_FIELD)
    return shipments


async def find_term_days(session: Session, dealer: Dealer, day: date) -> int:
    """Return the terms that held when `day` ended: those that the next approved change replaced."""
    statement = (
        select(TermChange.old_term_days)
        .join(Process)
        .where(
            TermChange.dealer_id == dealer.id,
            Process.state == ProcessState.APPROVED,
            col(Process.decided_at) >= get_day_start(day + timedelta(days=1)),
        )
        .order_by(col(Process.decided_at))
        .limit(1)
    )
    old_term_days = (await session.exec(statement)).first()
    return dealer.term_days if old_term_days is None else old_term_days


async def quote_invoice(context: Context, shipment_ids: set[UUID]) -> InvoiceAmountsOutput:
    shipments = await load_uninvoiced_shipments(context, shipment_ids)
    return calculate_amounts(shipments, get_settings().tax_rate)


async def record_invoice(context: Context, body: InvoiceInput) -> Invoice:
    first = await load_record(context, Shipment, min(body.shipment_ids), field=SHIPMENTS_FIELD)
    dealer = await lock_record(context, Dealer, first.dealer_id)
    shipments = await load_uninvoiced_shipments(context, body.shipment_ids)
    tax_rate = get_settings().tax_rate
    amounts = calculate_amounts(shipments, tax_rate)

    invoice_id = generate_id()
    entry = await post_ledger_entry(
        context,
        dealer,
        EntryKind.INVOICE,
        amounts.amount,
        body.document_date,
        reference_id=invoice_id,
        reference_number=body.document_number,
        term_days=await find_term_days(context.session, dealer, body.document_date),
    )
    invoice = Invoice(
        id=invoice_id,
        dealer_id=dealer.id,
        document_number=body.document_number,
        document_date=body.document_date,
        due_date=entry.due_date,
        amount=amounts.amount,
        tax_rate=tax_rate,
        tax_amount=amounts.tax_amount,
        ledger_entry_id=entry.id,
        created_by_id=context.user.id,
    )
    await save_records(context.session, invoice)
    await add_to_billing(context.session, invoice)
    links = [{"invoice_id": invoice.id, "shipment_id": shipment.id} for shipment in shipments]
    await insert_rows(context.session, InvoiceShipment, links)
    for shipment in shipments:
        shipment.invoice_id = invoice.id
    return invoice


async def void_invoice(context: Context, invoice_id: UUID, reason: str) -> None:
    await void_document(context, Invoice, invoice_id, reason)
    linked_ids = select(InvoiceShipment.shipment_id).where(InvoiceShipment.invoice_id == invoice_id)
    await context.session.exec(
        update(Shipment).where(col(Shipment.id).in_(linked_ids)).values(invoice_id=None)
    )
