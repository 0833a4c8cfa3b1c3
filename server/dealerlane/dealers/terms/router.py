from typing import Annotated

from fastapi import Query

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.core.paging import Page
from dealerlane.core.routing import create_router
from dealerlane.dealers.terms import queries, service
from dealerlane.dealers.terms.schemas import (
    LimitPreviewOutput,
    LimitPreviewQuery,
    TermChangeInput,
    TermChangeOutput,
    TermChangeQuery,
)
from dealerlane.master_data.dealer import Dealer

router = create_router("payment-terms")

ReadContext = Annotated[Context, require_permission(Permission.DEALER_READ)]
RequestContext = Annotated[Context, require_permission(Permission.TERMS_REQUEST)]


@router.get("/payment-terms")
async def list_term_changes(
    context: ReadContext, query: Annotated[TermChangeQuery, Query()]
) -> Page[TermChangeOutput]:
    """A dealer's requests, newest first. Empty for the dealer's own users."""
    return await queries.list_term_changes(context, query)


@router.get("/payment-terms/preview")
async def preview_credit_limit(
    context: RequestContext, query: Annotated[LimitPreviewQuery, Query()]
) -> LimitPreviewOutput:
    dealer = await load_record(context, Dealer, query.dealer_id)
    return queries.preview_limit(dealer, query.credit_limit)


@router.post("/payment-terms", status_code=201)
async def request_term_change(context: RequestContext, body: TermChangeInput) -> TermChangeOutput:
    change = await service.request_term_change(context, body)
    return await queries.get_term_change(context, change.id)
