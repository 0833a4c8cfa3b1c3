"""Takes single products of an authorised line off a dealer's offer, and puts them back."""

from uuid import UUID

from sqlmodel import select

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record, lock_record
from dealerlane.catalog.models import Product, ProductExclusion
from dealerlane.core.database import save_records
from dealerlane.core.errors import WrongStateError
from dealerlane.dealers.events import DealerEventKind, record_dealer_event
from dealerlane.master_data.dealer import Dealer


async def lock_exclusion(
    context: Context, dealer_id: UUID, product_id: UUID
) -> tuple[Product, ProductExclusion | None]:
    await lock_record(context, Dealer, dealer_id)
    product = await load_record(context, Product, product_id)
    statement = select(ProductExclusion).where(
        ProductExclusion.dealer_id == dealer_id, ProductExclusion.product_id == product_id
    )
    return product, (await context.session.exec(statement)).first()


async def exclude_product(context: Context, dealer_id: UUID, product_id: UUID, reason: str) -> None:
    product, exclusion = await lock_exclusion(context, dealer_id, product_id)
    if exclusion:
        raise WrongStateError(f"product_id={product_id} is already excluded")
    exclusion = ProductExclusion(dealer_id=dealer_id, product_id=product_id)
    await save_records(context.session, exclusion)
    kind = DealerEventKind.PRODUCT_EXCLUDED
    await record_dealer_event(context, dealer_id, kind, subject=product.name, comment=reason)


async def restore_product(context: Context, dealer_id: UUID, product_id: UUID) -> None:
    product, exclusion = await lock_exclusion(context, dealer_id, product_id)
    if exclusion is None:
        raise WrongStateError(f"product_id={product_id} is not excluded")
    await context.session.delete(exclusion)
    kind = DealerEventKind.PRODUCT_RESTORED
    await record_dealer_event(context, dealer_id, kind, subject=product.name)
