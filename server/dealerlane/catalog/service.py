"""Edits the catalogue. An archived line holds only archived products."""

from uuid import UUID

from sqlmodel import col, select

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import lock_record
from dealerlane.catalog.models import Product, ProductLine
from dealerlane.catalog.schemas import (
    ProductInput,
    ProductLineInput,
    ProductLinePatch,
    ProductPatch,
)
from dealerlane.core.database import save_records
from dealerlane.core.errors import ConflictError


async def create_product_line(context: Context, body: ProductLineInput) -> ProductLine:
    product_line = ProductLine(name=body.name)
    await save_records(context.session, product_line)
    return product_line


async def update_product_line(context: Context, line_id: UUID, patch: ProductLinePatch) -> None:
    product_line = await lock_record(context, ProductLine, line_id)
    active_products = select(Product.id).where(
        Product.product_line_id == line_id, ~col(Product.is_archived)
    )
    if patch.is_archived and (await context.session.exec(active_products.limit(1))).first():
        message = f"product_line_id={line_id} has products that are not archived"
        raise ConflictError("lineHasActiveProducts", message)
    product_line.sqlmodel_update(patch.get_sent_values())


async def lock_active_line(context: Context, line_id: UUID) -> None:
    product_line = await lock_record(context, ProductLine, line_id, field="productLineId")
    if product_line.is_archived:
        message = f"productLineId={line_id} is archived"
        raise ConflictError("lineArchived", message, field="productLineId")


async def create_product(context: Context, body: ProductInput) -> Product:
    await lock_active_line(context, body.product_line_id)
    product = Product(**body.get_sent_values())
    await save_records(context.session, product)
    return product


async def update_product(context: Context, product_id: UUID, patch: ProductPatch) -> None:
    product = await lock_record(context, Product, product_id)
    if patch.product_line_id or patch.is_archived is False:
        await lock_active_line(context, patch.product_line_id or product.product_line_id)
    product.sqlmodel_update(patch.get_sent_values())
