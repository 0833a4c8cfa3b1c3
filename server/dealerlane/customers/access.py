"""Who may change a customer that is in their scope, and the locks for doing so."""

from uuid import UUID

from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.records import load_record, lock_record, lock_unscoped_record
from dealerlane.core.errors import NoPermissionError
from dealerlane.master_data.customer import Customer
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import Side


def can_request_reviews(user: Principal, dealer_id: UUID | None) -> bool:
    """A dealer acts for its second-tier customers, and staff for the direct ones."""
    return user.dealer_id == dealer_id


def can_edit_customer(user: Principal, dealer_id: UUID | None) -> bool:
    return user.side is Side.ADMIN or can_request_reviews(user, dealer_id)


def can_delete_customer(user: Principal, customer: Customer) -> bool:
    if customer.dealer_id:
        return can_edit_customer(user, customer.dealer_id)
    return user.side is Side.ADMIN or user.id == customer.owner_id


def check_customer_right(has_right: bool, user: Principal, customer: Customer) -> None:
    if not has_right:
        raise NoPermissionError(f"user_id={user.id} does not manage customer_id={customer.id}")


async def lock_customer(
    context: Context, customer_id: UUID, *, field: str | None = None
) -> Customer:
    """Lock the customer, after its dealer if it has one. The lock covers its registrations."""
    customer = await load_record(context, Customer, customer_id, field=field)
    if customer.dealer_id:
        # A linked user sees the customer without seeing its dealer.
        await lock_unscoped_record(context.session, Dealer, customer.dealer_id)
    return await lock_record(context, Customer, customer_id, field=field)
