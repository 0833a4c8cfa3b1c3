from typing import Annotated
from uuid import UUID

from fastapi import Query

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.core.routing import create_router
from dealerlane.pricing import comparison, queries, service
from dealerlane.pricing.schemas import (
    PriceOutput,
    PricePage,
    PricePreviewOutput,
    PricePreviewQuery,
    PriceQuery,
    PriceRequestInput,
    RevocationInput,
)

router = create_router("pricing")

ReadContext = Annotated[Context, require_permission(Permission.PRICE_READ)]
RequestContext = Annotated[Context, require_permission(Permission.PRICE_REQUEST)]
RevokeContext = Annotated[
    Context, require_permission(Permission.PRICE_REVOKE, Permission.PROCESS_REVIEW)
]


@router.get("/price-requests")
async def list_prices(context: ReadContext, query: Annotated[PriceQuery, Query()]) -> PricePage:
    return await queries.list_prices(context, query)


@router.post("/price-requests", status_code=201)
async def request_price(context: RequestContext, body: PriceRequestInput) -> PriceOutput:
    price = await service.request_price(context, body)
    return await queries.get_price(context, price.id)


@router.get("/price-requests/preview")
async def preview_price(
    context: RequestContext, query: Annotated[PricePreviewQuery, Query()]
) -> PricePreviewOutput:
    """The discount and effect of a price while it is being typed."""
    return await comparison.preview_price(context, query)


@router.get("/price-requests/{price_id}")
async def get_price(context: ReadContext, price_id: UUID) -> PriceOutput:
    return await queries.get_price(context, price_id)


@router.post("/price-requests/{price_id}/revoke")
async def revoke_price(
    context: RevokeContext, price_id: UUID, body: RevocationInput
) -> PriceOutput:
    """Open to the reviewer who approved the price, and to holders of `price.revoke`."""
    await service.revoke_price(context, price_id, body.reason)
    return await queries.get_price(context, price_id)
