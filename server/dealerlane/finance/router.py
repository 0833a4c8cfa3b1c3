from typing import Annotated
from uuid import UUID

from fastapi import Query

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.core.paging import Page, PageQuery
from dealerlane.core.routing import create_router
from dealerlane.finance import entries, invoice_queries, invoices, receipts, totals
from dealerlane.finance.documents import void_document
from dealerlane.finance.models import Receipt
from dealerlane.finance.schemas import (
    AccountOutput,
    AdjustmentInput,
    FinanceFilter,
    FinanceQuery,
    InvoiceAmountsOutput,
    InvoiceInput,
    InvoiceOutput,
    InvoiceQuery,
    InvoiceQuoteInput,
    InvoiceRowOutput,
    InvoiceShipmentOutput,
    LedgerEntryOutput,
    ReceiptInput,
    ReceiptOutput,
    ReceiptRowOutput,
    TotalsOutput,
    UninvoicedDealerOutput,
    VoidInput,
)
from dealerlane.finance.statement_router import router as statement_router

router = create_router("finance")
router.include_router(statement_router)

ReadContext = Annotated[Context, require_permission(Permission.FINANCE_READ)]
RecordContext = Annotated[Context, require_permission(Permission.FINANCE_RECORD)]
AdjustContext = Annotated[Context, require_permission(Permission.FINANCE_ADJUST)]
AccountContext = Annotated[
    Context,
    require_permission(
        Permission.FINANCE_READ, Permission.FINANCE_RECORD, Permission.FINANCE_ADJUST
    ),
]


@router.get("/finance/totals")
async def get_finance_totals(
    context: ReadContext, query: Annotated[FinanceFilter, Query()]
) -> TotalsOutput:
    """`month` defaults to the current one."""
    return await totals.get_totals(context, query)


@router.get("/dealers/{dealer_id}/account")
async def get_dealer_account(context: AccountContext, dealer_id: UUID) -> AccountOutput:
    return await totals.get_account(context, dealer_id)


@router.get("/dealers/{dealer_id}/uninvoiced-shipments")
async def list_uninvoiced_shipments(
    context: RecordContext, dealer_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[InvoiceShipmentOutput]:
    """Oldest first."""
    return await invoice_queries.list_uninvoiced_shipments(context, dealer_id, query)


@router.get("/finance/uninvoiced-dealers")
async def list_uninvoiced_dealers(
    context: RecordContext, query: Annotated[PageQuery, Query()]
) -> Page[UninvoicedDealerOutput]:
    return await invoice_queries.list_uninvoiced_dealers(context, query)


@router.get("/invoices")
async def list_invoices(
    context: ReadContext, query: Annotated[InvoiceQuery, Query()]
) -> Page[InvoiceRowOutput]:
    return await invoice_queries.list_invoices(context, query)


@router.post("/invoices", status_code=201)
async def record_invoice(context: RecordContext, body: InvoiceInput) -> InvoiceOutput:
    invoice = await invoices.record_invoice(context, body)
    return await invoice_queries.get_invoice(context, invoice.id)


@router.post("/invoices/quote")
async def quote_invoice(context: RecordContext, body: InvoiceQuoteInput) -> InvoiceAmountsOutput:
    return await invoices.quote_invoice(context, body.shipment_ids)


@router.get("/invoices/{invoice_id}")
async def get_invoice(context: ReadContext, invoice_id: UUID) -> InvoiceOutput:
    return await invoice_queries.get_invoice(context, invoice_id)


@router.post("/invoices/{invoice_id}/void")
async def void_invoice(context: RecordContext, invoice_id: UUID, body: VoidInput) -> InvoiceOutput:
    await invoices.void_invoice(context, invoice_id, body.reason)
    return await invoice_queries.get_invoice(context, invoice_id)


@router.get("/receipts")
async def list_receipts(
    context: ReadContext, query: Annotated[FinanceQuery, Query()]
) -> Page[ReceiptRowOutput]:
    return await receipts.list_receipts(context, query)


@router.post("/receipts", status_code=201)
async def record_receipt(context: RecordContext, body: ReceiptInput) -> ReceiptOutput:
    receipt = await receipts.record_receipt(context, body)
    return await receipts.get_receipt(context, receipt.id)


@router.get("/receipts/{receipt_id}")
async def get_receipt(context: ReadContext, receipt_id: UUID) -> ReceiptOutput:
    return await receipts.get_receipt(context, receipt_id)


@router.post("/receipts/{receipt_id}/void")
async def void_receipt(context: RecordContext, receipt_id: UUID, body: VoidInput) -> ReceiptOutput:
    await void_document(context, Receipt, receipt_id, body.reason)
    return await receipts.get_receipt(context, receipt_id)


@router.get("/ledger-entries")
async def list_ledger_entries(
    context: ReadContext, query: Annotated[FinanceQuery, Query()]
) -> Page[LedgerEntryOutput]:
    return await entries.list_entries(context, query)


@router.post("/adjustments", status_code=201)
async def post_adjustment(context: AdjustContext, body: AdjustmentInput) -> LedgerEntryOutput:
    entry = await entries.post_adjustment(context, body)
    return await entries.get_entry(context, entry.id)
