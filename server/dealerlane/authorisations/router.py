from typing import Annotated
from uuid import UUID

from fastapi import Query

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.authorisations import offered_products, service
from dealerlane.authorisations.schemas import (
    AuthorisationInput,
    AuthorisationOutput,
    OfferedProductOutput,
)
from dealerlane.core.paging import Page, PageQuery
from dealerlane.core.routing import create_router

router = create_router("authorisations")

ManageContext = Annotated[Context, require_permission(Permission.AUTHORISATION_MANAGE)]
OfferContext = Annotated[
    Context,
    require_permission(
        Permission.PRICE_READ,
        Permission.PRICE_REQUEST,
        Permission.ORDER_CREATE,
        Permission.ORDER_CHANGE,
    ),
]


@router.post("/authorisations", status_code=201)
async def authorise_product_line(
    context: ManageContext, body: AuthorisationInput
) -> AuthorisationOutput:
    return AuthorisationOutput.model_validate(await service.authorise_product_line(context, body))


@router.get("/dealers/{dealer_id}/products")
async def list_offered_products(
    context: OfferContext, dealer_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[OfferedProductOutput]:
    """The products that the dealer may order today."""
    return await offered_products.list_offered_products(context, dealer_id, query)
