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

OPEN_AMOUNT = select(col(OpenDebt.amount)).where(col(OpenDebt.entry_id) == Invoice.ledger_entry_id)
INVOICE_ROWS = select_documents(Invoice).add_columns(
    func.coalesce(OPEN_AMOUNT.correlate(Invoice).scalar_subquery(), 0).label("open_amount")
)
UNPAID_INVOICE_ROWS = INVOICE_ROWS.join(OpenDebt, col(OpenDebt.reference_id) == Invoice.id)
SHIPMENT_ROWS = select(*get_columns(Shipment))
IS_UNINVOICED = col(Shipment.invoice_id).is_(None) & col(Shipment.voided_at).is_(None)


async def list_invoices(context: Context, query: InvoiceQuery) -> Page[InvoiceRowOutput]:
    if query.is_unpaid:
        sort_keys = (col(OpenDebt.entry_date), col(OpenDebt.reference_id))
        statement = UNPAID_INVOICE_ROWS
        if dealer_id := query.dealer_id or context.user.dealer_id:
            statement = statement.where(col(OpenDebt.dealer_id) == dealer_id)
        page = await fetch_document_page(context, statement, Invoice, query, sort_keys)
    else:
        page = await fetch_document_page(context, INVOICE_ROWS, Invoice, query)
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
    shipments = (
        select(func.count().label("shipment_count"), func.sum(Shipment.amount).label("amount"))
        .where(col(Shipment.dealer_id) == Dealer.id, IS_UNINVOICED)
        .lateral()
    )
    statement = (
        select(col(Dealer.id), col(Dealer.name), shipments)
        .join_from(Dealer, shipments, shipments.c.shipment_count > 0)
        .where(get_scope_filter(context.user, Dealer))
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
