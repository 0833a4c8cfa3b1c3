from typing import Annotated
from uuid import UUID

from fastapi import Query

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.core.paging import Page
from dealerlane.core.routing import create_router
from dealerlane.orders import changes, queries, quotes, service
from dealerlane.orders.revisions import load_revision_output
from dealerlane.orders.schemas import (
    CancelInput,
    ChangeInput,
    ChangeQuoteInput,
    DraftPatch,
    OrderFormOutput,
    OrderInput,
    OrderOutput,
    OrderQuery,
    OrderRowOutput,
    QuoteInput,
    QuoteOutput,
    RevisionOutput,
    SubmitInput,
)

router = create_router("orders")

ReadContext = Annotated[Context, require_permission(Permission.ORDER_READ)]
CreateContext = Annotated[Context, require_permission(Permission.ORDER_CREATE)]
ChangeContext = Annotated[Context, require_permission(Permission.ORDER_CHANGE)]
CancelContext = Annotated[
    Context, require_permission(Permission.ORDER_CREATE, Permission.ORDER_CANCEL)
]


@router.get("/orders")
async def list_orders(
    context: ReadContext, query: Annotated[OrderQuery, Query()]
) -> Page[OrderRowOutput]:
    return await queries.list_orders(context, query)


@router.post("/orders", status_code=201)
async def create_order(context: CreateContext, body: OrderInput) -> OrderOutput:
    """Submits the order unless `isDraft` is set."""
    order = await service.create_order(context, body)
    return await queries.get_order(context, order.id)


@router.get("/orders/form")
async def prepare_order_form(
    context: CreateContext,
    source_order_id: Annotated[UUID | None, Query(alias="sourceOrderId")] = None,
) -> OrderFormOutput:
    """`sourceOrderId` is the draft to edit or the order to repeat."""
    return await quotes.prepare_order_form(context, source_order_id)


@router.get("/orders/{order_id}")
async def get_order(context: ReadContext, order_id: UUID) -> OrderOutput:
    return await queries.get_order(context, order_id)


@router.post("/orders/quote")
async def quote_order(context: CreateContext, body: QuoteInput) -> QuoteOutput:
    return await quotes.quote_order(context, body)


@router.patch("/orders/{order_id}")
async def update_draft(context: CreateContext, order_id: UUID, patch: DraftPatch) -> OrderOutput:
    await service.update_draft(context, order_id, patch)
    return await queries.get_order(context, order_id)


@router.post("/orders/{order_id}/submit")
async def submit_draft(
    context: CreateContext, order_id: UUID, body: SubmitInput | None = None
) -> OrderOutput:
    await service.submit_draft(context, order_id, body or SubmitInput())
    return await queries.get_order(context, order_id)


@router.post("/orders/{order_id}/cancel")
async def cancel_order(
    context: CancelContext, order_id: UUID, body: CancelInput | None = None
) -> OrderOutput:
    await service.cancel_order(context, order_id, body.reason if body else None)
    return await queries.get_order(context, order_id)


@router.post("/order-changes", status_code=201)
async def request_order_change(context: ChangeContext, body: ChangeInput) -> RevisionOutput:
    return await load_revision_output(context, await changes.request_change(context, body))


@router.post("/order-changes/quote")
async def quote_order_change(context: ChangeContext, body: ChangeQuoteInput) -> QuoteOutput:
    return await quotes.quote_change(context, body)
