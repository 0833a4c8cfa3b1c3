from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.database import fetch_rows
from dealerlane.core.paging import Page, PageQuery, fetch_page
from dealerlane.core.search import build_search_filter
from dealerlane.core.tables import get_columns
from dealerlane.finance.documents import fetch_document_page, load_document_row, select_documents
from dealerlane.finance.models import Invoice, InvoiceShipment
from dealerlane.finance.schemas import (
    InvoiceOutput,
    InvoiceQuery,
    InvoiceRowOutput,
    InvoiceShipmentOutput,
    UninvoicedDealerOutput,
)
from dealerlane.ledger.models import OpenDebt
from dealerlane.master_data.dealer import Dealer
from dealerlane.shipments.models import Shipment

INVOICE_ROWS = (
    select_documents(Invoice)
    .add_columns(func.coalesce(OpenDebt.amount, 0).label("open_amount"))
    .outerjoin(OpenDebt, col(OpenDebt.entry_id) == Invoice.ledger_entry_id)
)
SHIPMENT_ROWS = select(*get_columns(Shipment))
IS_UNINVOICED = col(Shipment.invoice_id).is_(None) & col(Shipment.voided_at).is_(None)


async def list_invoices(context: Context, query: InvoiceQuery) -> Page[InvoiceRowOutput]:
    statement = INVOICE_ROWS
    if query.is_unpaid:
        statement = statement.where(
            col(OpenDebt.amount) > 0, get_scope_filter(context.user, OpenDebt)
        )
    page = await fetch_document_page(context, statement, Invoice, query)
    return Page[InvoiceRowOutput].model_validate(page)


async def get_invoice(context: Context, invoice_id: UUID) -> InvoiceOutput:
    invoice = await load_document_row(context, INVOICE_ROWS, Invoice, invoice_id)
    invoice["net_amount"] = invoice["amount"] - invoice["tax_amount"]
    invoice["tax_percent"] = invoice["tax_rate"] * 100
    invoice["shipments"] = await fetch_rows(
        context.session,
        SHIPMENT_ROWS.join(InvoiceShipment, col(InvoiceShipment.shipment_id) == Shipment.id)
        .where(col(InvoiceShipment.invoice_id) == invoice_id)
        .order_by(col(Shipment.id)),
    )
    return InvoiceOutput.model_validate(invoice)


async def list_uninvoiced_dealers(
    context: Context, query: PageQuery
) -> Page[UninvoicedDealerOutput]:
    statement = (
        select(
            col(Dealer.id),
            col(Dealer.name),
            func.count().label("shipment_count"),
            func.sum(Shipment.amount).label("amount"),
        )
        .join_from(Dealer, Shipment)
        .where(IS_UNINVOICED, get_scope_filter(context.user, Dealer))
        .group_by(col(Dealer.id))
    )
    if query.search:
        statement = statement.where(build_search_filter(query.search, [col(Dealer.name)]))
    page = await fetch_page(context.session, statement, query, [col(Dealer.name), col(Dealer.id)])
    return Page[UninvoicedDealerOutput].model_validate(page)


async def list_uninvoiced_shipments(
    context: Context, dealer_id: UUID, query: PageQuery
) -> Page[InvoiceShipmentOutput]:
    await load_record(context, Dealer, dealer_id)
    statement = SHIPMENT_ROWS.where(col(Shipment.dealer_id) == dealer_id, IS_UNINVOICED)
    if query.search:
        numbers = [col(Shipment.order_number), col(Shipment.shipment_number)]
        statement = statement.where(build_search_filter(query.search, [], numbers))
    page = await fetch_page(context.session, statement, query, [col(Shipment.id)])
    return Page[InvoiceShipmentOutput].model_validate(page)
