from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.catalog.models import Product, ProductLine
from dealerlane.catalog.schemas import ProductInput, ProductLineInput
from dealerlane.core.database import save_records


async def create_product_line(context: Context, body: ProductLineInput) -> ProductLine:
    product_line = ProductLine(name=body.name)
    await save_records(context.session, product_line)
    return product_line


async def create_product(context: Context, body: ProductInput) -> Product:
    await load_record(context, ProductLine, body.product_line_id, field="productLineId")
    product = Product(**body.get_sent_values())
    await save_records(context.session, product)
    return product
