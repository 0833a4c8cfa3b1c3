from typing import Annotated

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.catalog import service
from dealerlane.catalog.schemas import (
    ProductInput,
    ProductLineInput,
    ProductLineOutput,
    ProductOutput,
)
from dealerlane.core.routing import create_router

router = create_router("catalog")

ManageContext = Annotated[Context, require_permission(Permission.PRODUCT_MANAGE)]


@router.post("/product-lines", status_code=201)
async def create_product_line(context: ManageContext, body: ProductLineInput) -> ProductLineOutput:
    return ProductLineOutput.model_validate(await service.create_product_line(context, body))


@router.post("/products", status_code=201)
async def create_product(context: ManageContext, body: ProductInput) -> ProductOutput:
    return ProductOutput.model_validate(await service.create_product(context, body))
