from typing import Annotated
from uuid import UUID

from fastapi import Query

from dealerlane.access_control.dependencies import StaffContext, require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.catalog import queries, service
from dealerlane.catalog.schemas import (
    ProductInput,
    ProductLineInput,
    ProductLineOutput,
    ProductLinePatch,
    ProductLineQuery,
    ProductOutput,
    ProductPatch,
    ProductQuery,
)
from dealerlane.core.paging import Page
from dealerlane.core.routing import create_router

router = create_router("catalog")

ManageContext = Annotated[Context, require_permission(Permission.PRODUCT_MANAGE)]


@router.get("/product-lines")
async def list_product_lines(
    context: StaffContext, query: Annotated[ProductLineQuery, Query()]
) -> Page[ProductLineOutput]:
    return await queries.list_product_lines(context, query)


@router.post("/product-lines", status_code=201)
async def create_product_line(context: ManageContext, body: ProductLineInput) -> ProductLineOutput:
    product_line = await service.create_product_line(context, body)
    return await queries.get_product_line(context, product_line.id)


@router.patch("/product-lines/{product_line_id}")
async def update_product_line(
    context: ManageContext, product_line_id: UUID, patch: ProductLinePatch
) -> ProductLineOutput:
    await service.update_product_line(context, product_line_id, patch)
    return await queries.get_product_line(context, product_line_id)


@router.get("/products")
async def list_products(
    context: StaffContext, query: Annotated[ProductQuery, Query()]
) -> Page[ProductOutput]:
    """The whole catalogue, for staff. A dealer reads `/dealers/{dealer_id}/products`."""
    return await queries.list_products(context, query)


@router.post("/products", status_code=201)
async def create_product(context: ManageContext, body: ProductInput) -> ProductOutput:
    product = await service.create_product(context, body)
    return await queries.get_product(context, product.id)


@router.get("/products/{product_id}")
async def get_product(context: StaffContext, product_id: UUID) -> ProductOutput:
    return await queries.get_product(context, product_id)


@router.patch("/products/{product_id}")
async def update_product(
    context: ManageContext, product_id: UUID, patch: ProductPatch
) -> ProductOutput:
    await service.update_product(context, product_id, patch)
    return await queries.get_product(context, product_id)
