"""Creates, edits, deletes and reassigns customers."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, load_active_staff
from dealerlane.access_control.records import load_record, lock_record
from dealerlane.core.database import save_records
from dealerlane.core.errors import (
    ConflictError,
    InvalidInputError,
    WrongStateError,
)
from dealerlane.customers.access import (
    can_delete_customer,
    can_edit_customer,
    check_customer_right,
    lock_customer,
)
from dealerlane.customers.models import UNCLAIMED_STATES
from dealerlane.customers.review_status import (
    IS_IDENTITY_CLAIMED,
    check_not_in_review,
    is_matching_customer,
)
from dealerlane.customers.reviews import start_customer_review
from dealerlane.customers.schemas import (
    CustomerInput,
    CustomerPatch,
    CustomerReassignInput,
    CustomerReviewInput,
)
from dealerlane.master_data.customer import Customer, CustomerState
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import Side, User
from dealerlane.processes.models import Process, ProcessType

EDITABLE_FIELDS = set(CustomerPatch.model_fields)
IDENTITY_FIELDS = {"name": "name", "tax_id": "taxId"}
ORDER_FOREIGN_KEY = "fk_sales_order_customer_id"


async def create_customer(context: Context, body: CustomerInput) -> Customer:
    """A dealer's user creates a second-tier customer, and anyone else a direct one."""
    user = context.user
    dealer = await lock_record(context, Dealer, user.dealer_id) if user.dealer_id else None
    customer = Customer(
        **body.model_dump(include=EDITABLE_FIELDS, by_alias=False),
        owner_id=dealer.owner_id if dealer else user.id,
        dealer_id=user.dealer_id,
    )
    await save_records(context.session, customer)
    if body.process_type:
        await start_customer_review(context, customer, body.process_type, body.comment)
    return customer


async def check_identity_unchanged(
    context: Context, customer: Customer, values: dict[str, str]
) -> None:
    for name, field in IDENTITY_FIELDS.items():
        is_changed = name in values and values[name] != getattr(customer, name)
        if is_changed and await is_matching_customer(
            context.session, customer.id, IS_IDENTITY_CLAIMED
        ):
            message = f"Only side=admin may change {field} of customer_id={customer.id}"
            raise ConflictError("customerIdentityLocked", message, field=field)


async def update_customer(context: Context, customer_id: UUID, patch: CustomerPatch) -> Customer:
    user = context.user
    customer = await lock_customer(context, customer_id)
    check_customer_right(can_edit_customer(user, customer.dealer_id), user, customer)
    await check_not_in_review(context.session, customer)
    values = patch.model_dump(include=EDITABLE_FIELDS, exclude_unset=True, by_alias=False)
    if values:
        user.check_permission(Permission.CUSTOMER_MANAGE)
    if user.side is not Side.ADMIN:
        await check_identity_unchanged(context, customer, values)
    await save_records(context.session, customer.sqlmodel_update(values))
    return customer


async def request_customer_review(
    context: Context, customer_id: UUID, process_type: ProcessType, body: CustomerReviewInput
) -> Process:
    customer = await update_customer(context, customer_id, body)
    return await start_customer_review(context, customer, process_type, body.comment)


async def delete_customer(context: Context, customer_id: UUID) -> None:
    """Its registrations are deleted with it. Its decided processes remain."""
    customer = await lock_customer(context, customer_id)
    check_customer_right(can_delete_customer(context.user, customer), context.user, customer)
    await check_not_in_review(context.session, customer, includes_registrations=True)
    if customer.dealer_id is None and customer.state not in UNCLAIMED_STATES:
        raise WrongStateError(f"customer_id={customer_id} has state={customer.state}")
    try:
        await context.session.delete(customer)
        await context.session.flush()
    except IntegrityError as error:
        # `orders` is in a higher layer, so only its foreign key can report them.
        if ORDER_FOREIGN_KEY not in str(error.orig):
            raise
        raise ConflictError("customerHasOrders", f"customer_id={customer_id} has orders") from error


async def reassign_customer(
    context: Context, customer_id: UUID, body: CustomerReassignInput
) -> None:
    customer = await load_record(context, Customer, customer_id)
    # In id order, so that two opposite moves cannot deadlock.
    dealers = {
        dealer_id: await lock_record(context, Dealer, dealer_id, field="dealerId")
        for dealer_id in sorted(filter(None, {customer.dealer_id, body.dealer_id}))
    }
    customer = await lock_record(context, Customer, customer_id)
    if customer.dealer_id != body.dealer_id:
        # A pending process belongs to the dealer, or the side, that started it.
        await check_not_in_review(context.session, customer, includes_registrations=True)

    if body.dealer_id:
        customer.owner_id = dealers[body.dealer_id].owner_id
        # `applied` and `rejected` come from reviews that a second-tier customer does not have.
        if customer.state is not CustomerState.REGISTERED:
            customer.state = CustomerState.DRAFT
    else:
        owners = await load_active_staff(context.session, col(User.id) == body.owner_id)
        if not owners or not owners[0].has_permission(Permission.CUSTOMER_READ):
            message = f"ownerId={body.owner_id} is not an active staff user with customer.read"
            raise InvalidInputError("invalidCustomerOwner", message, field="ownerId")
        customer.owner_id = owners[0].id
    customer.dealer_id = body.dealer_id
