from typing import Annotated
from uuid import UUID

from fastapi import Query

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.authorisations import exclusions, offered_products, queries, service
from dealerlane.authorisations.schemas import (
    AuthorisationBatchInput,
    AuthorisationInput,
    AuthorisationOutput,
    AuthorisationQuery,
    AuthorisationRevocationInput,
    ExclusionInput,
    OfferedProductOutput,
    RenewalInput,
)
from dealerlane.core.paging import Page, PageQuery
from dealerlane.core.routing import create_router

router = create_router("authorisations")

ManageContext = Annotated[Context, require_permission(Permission.AUTHORISATION_MANAGE)]
ReadContext = Annotated[
    Context, require_permission(Permission.DEALER_READ, Permission.AUTHORISATION_MANAGE)
]
OfferContext = Annotated[
    Context,
    require_permission(
        Permission.PRICE_READ,
        Permission.PRICE_REQUEST,
        Permission.ORDER_CREATE,
        Permission.ORDER_CHANGE,
    ),
]


@router.get("/authorisations")
async def list_authorisations(
    context: ReadContext, query: Annotated[AuthorisationQuery, Query()]
) -> Page[AuthorisationOutput]:
    """Valid and expired authorisations, the earliest end first."""
    return await queries.list_authorisations(context, query)


@router.post("/authorisations", status_code=201)
async def authorise_product_line(
    context: ManageContext, body: AuthorisationInput
) -> AuthorisationOutput:
    authorisation = await service.authorise_product_line(context, body)
    return (await queries.get_authorisations(context, [authorisation.id]))[0]


@router.post("/authorisations/batch", status_code=201)
async def authorise_product_lines(
    context: ManageContext, body: AuthorisationBatchInput
) -> list[AuthorisationOutput]:
    authorisations = await service.authorise_product_lines(context, body)
    return await queries.get_authorisations(context, [item.id for item in authorisations])


@router.post("/authorisations/renew")
async def renew_authorisations(
    context: ManageContext, body: RenewalInput
) -> list[AuthorisationOutput]:
    await service.renew_authorisations(context, body)
    return await queries.get_authorisations(context, body.authorisation_ids)


@router.post("/authorisations/{authorisation_id}/revoke", status_code=204)
async def revoke_authorisation(
    context: ManageContext, authorisation_id: UUID, body: AuthorisationRevocationInput
) -> None:
    await service.revoke_authorisation(context, authorisation_id, body.reason)


@router.get("/dealers/{dealer_id}/products")
async def list_offered_products(
    context: OfferContext, dealer_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[OfferedProductOutput]:
    """The products that the dealer may order today."""
    return await offered_products.list_offered_products(context, dealer_id, query)


@router.post("/dealers/{dealer_id}/products/{product_id}/exclude", status_code=204)
async def exclude_product(
    context: ManageContext, dealer_id: UUID, product_id: UUID, body: ExclusionInput | None = None
) -> None:
    await exclusions.exclude_product(context, dealer_id, product_id, body.reason if body else "")


@router.post("/dealers/{dealer_id}/products/{product_id}/restore", status_code=204)
async def restore_product(context: ManageContext, dealer_id: UUID, product_id: UUID) -> None:
    await exclusions.restore_product(context, dealer_id, product_id)
