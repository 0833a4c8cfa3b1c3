"""Saves, submits and decides product registrations."""

from uuid import UUID

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record, lock_unscoped_record
from dealerlane.core.database import Session, save_records
from dealerlane.core.errors import WrongStateError
from dealerlane.customers.access import can_request_reviews, check_customer_right, lock_customer
from dealerlane.customers.models import UNCLAIMED_STATES, ProductRegistration, RegistrationKind
from dealerlane.customers.registration_rules import load_predecessor, load_registrable_product
from dealerlane.customers.registration_schemas import (
    ProjectValues,
    RegistrationInput,
    RegistrationPatch,
    RegistrationSubmitInput,
    RegistrationValues,
)
from dealerlane.customers.snapshots import resolve_declined_state, save_snapshot
from dealerlane.master_data.customer import Customer, CustomerState
from dealerlane.processes.models import Process, ProcessType
from dealerlane.processes.schemas import ApprovalInput
from dealerlane.processes.service import start_process

EDITABLE_FIELDS = set(RegistrationPatch.model_fields)
SUMMARY_FIELDS = {"product_name", "qty_per_year", "unit"}
PROCESS_TYPES = {
    RegistrationKind.FIRST: ProcessType.PRODUCT_REG,
    RegistrationKind.SECONDARY: ProcessType.SECONDARY_REG,
}


async def lock_own_customer(context: Context, customer_id: UUID) -> Customer:
    user = context.user
    customer = await lock_customer(context, customer_id, field="customerId")
    check_customer_right(can_request_reviews(user, customer.dealer_id), user, customer)
    return customer


async def lock_editable_registration(
    context: Context, registration_id: UUID
) -> tuple[Customer, ProductRegistration]:
    registration = await load_record(context, ProductRegistration, registration_id)
    customer = await lock_own_customer(context, registration.customer_id)
    registration = await lock_unscoped_record(context.session, ProductRegistration, registration_id)
    if registration.state not in UNCLAIMED_STATES:
        raise WrongStateError(f"registration_id={registration_id} has state={registration.state}")
    return customer, registration


async def validate_registration(
    session: Session, customer: Customer, registration: ProductRegistration
) -> RegistrationValues:
    """Return the values that a reviewer would see."""
    product = await load_registrable_product(session, customer, registration.product_id)
    predecessor = None
    if registration.kind is RegistrationKind.SECONDARY:
        predecessor = ProjectValues.model_validate(await load_predecessor(session, registration))
    return RegistrationValues(
        **registration.model_dump(include={*EDITABLE_FIELDS, "kind"}),
        product_name=product.name,
        product_code=product.code,
        unit=product.unit,
        predecessor=predecessor,
    )


async def start_registration_review(
    context: Context,
    customer: Customer,
    registration: ProductRegistration,
    values: RegistrationValues,
    comment: str,
) -> None:
    process = await start_process(
        context,
        PROCESS_TYPES[registration.kind],
        registration.id,
        dealer_id=customer.dealer_id,
        subject=customer.name,
        summary=values.model_dump(include=SUMMARY_FIELDS),
        comment=comment,
    )
    await save_snapshot(context.session, process, customer, registration.state, values)
    registration.state = CustomerState.APPLIED
    registration.process_id = process.id
    await save_records(context.session, registration)


async def create_registration(context: Context, body: RegistrationInput) -> ProductRegistration:
    customer = await lock_own_customer(context, body.customer_id)
    registration = ProductRegistration(
        **body.model_dump(exclude={"comment", "is_draft"}, by_alias=False)
    )
    values = await validate_registration(context.session, customer, registration)
    await save_records(context.session, registration)
    if not body.is_draft:
        await start_registration_review(context, customer, registration, values, body.comment)
    return registration


async def update_registration(
    context: Context, registration_id: UUID, patch: RegistrationPatch
) -> tuple[Customer, ProductRegistration, RegistrationValues]:
    customer, registration = await lock_editable_registration(context, registration_id)
    registration.sqlmodel_update(
        patch.model_dump(include=EDITABLE_FIELDS, exclude_unset=True, by_alias=False)
    )
    # An automatic flush would write an unknown product_id before it is checked.
    with context.session.no_autoflush:
        values = await validate_registration(context.session, customer, registration)
    await save_records(context.session, registration)
    return customer, registration, values


async def submit_registration(
    context: Context, registration_id: UUID, body: RegistrationSubmitInput
) -> None:
    customer, registration, values = await update_registration(context, registration_id, body)
    await start_registration_review(context, customer, registration, values, body.comment)


async def delete_registration(context: Context, registration_id: UUID) -> None:
    _, registration = await lock_editable_registration(context, registration_id)
    await context.session.delete(registration)


async def lock_reviewed_registration(
    session: Session, process: Process
) -> tuple[Customer, ProductRegistration]:
    registration = await session.get_one(ProductRegistration, process.ref_id)
    customer = await lock_unscoped_record(session, Customer, registration.customer_id)
    return customer, await lock_unscoped_record(session, ProductRegistration, process.ref_id)


async def approve_registration(context: Context, process: Process, _: ApprovalInput) -> None:
    customer, registration = await lock_reviewed_registration(context.session, process)
    registration.state = CustomerState.REGISTERED
    if customer.dealer_id:
        customer.state = CustomerState.REGISTERED


async def decline_registration(context: Context, process: Process) -> None:
    _, registration = await lock_reviewed_registration(context.session, process)
    registration.state = await resolve_declined_state(context.session, process)
