"""What a product registration must satisfy when it is saved or submitted."""

from uuid import UUID

from sqlmodel import col, select

from dealerlane.catalog.models import Product
from dealerlane.catalog.offer import load_products_with_offer
from dealerlane.core.database import Session
from dealerlane.core.errors import ConflictError, InvalidInputError, NotFoundError
from dealerlane.customers.models import UNCLAIMED_STATES, ProductRegistration
from dealerlane.master_data.customer import Customer, CustomerState


async def load_registrable_product(
    session: Session, customer: Customer, product_id: UUID
) -> Product:
    """A dealer registers the products that it may order, and staff any active product."""
    product = await session.get(Product, product_id)
    if product is None:
        raise NotFoundError(Product, product_id, field="productId")
    is_available = not product.is_archived
    if customer.dealer_id:
        _, offered_ids = await load_products_with_offer(session, customer.dealer_id, [product_id])
        is_available = product_id in offered_ids
    if not is_available:
        message = f"productId={product_id} is archived or not on offer"
        raise InvalidInputError("productNotRegistrable", message, field="productId")
    return product


async def load_predecessor(session: Session, secondary: ProductRegistration) -> ProductRegistration:
    """Return the latest approved registration of the same project, or else of the same product.

    Refuse a secondary registration that has none, or that repeats its project's latest quantity.
    """
    statement = (
        select(ProductRegistration)
        .where(
            ProductRegistration.customer_id == secondary.customer_id,
            ProductRegistration.product_id == secondary.product_id,
            col(ProductRegistration.state).not_in(UNCLAIMED_STATES),
        )
        .order_by(col(ProductRegistration.process_id).desc())
    )
    earlier = (await session.exec(statement)).all()
    project_key = secondary.project_name.casefold()
    same_project = [item for item in earlier if item.project_name.casefold() == project_key]
    approved = [
        item for item in (*same_project, *earlier) if item.state is CustomerState.REGISTERED
    ]
    if not approved:
        message = f"productId={secondary.product_id} has no registered registration to follow"
        raise ConflictError("firstRegistrationRequired", message, field="productId")
    if same_project and same_project[0].qty_per_year == secondary.qty_per_year:
        message = f"qtyPerYear={secondary.qty_per_year} repeats the project's latest registration"
        raise ConflictError("registrationUnchanged", message, field="qtyPerYear")
    return approved[0]
