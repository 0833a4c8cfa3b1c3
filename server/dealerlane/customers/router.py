from typing import Annotated
from uuid import UUID

from fastapi import Query

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.core.paging import Page
from dealerlane.core.routing import create_router
from dealerlane.customers import queries, registration_queries, registrations, service
from dealerlane.customers.registration_schemas import (
    RegistrationInput,
    RegistrationOutput,
    RegistrationPatch,
    RegistrationQuery,
    RegistrationSubmitInput,
)
from dealerlane.customers.schemas import (
    CustomerInput,
    CustomerOutput,
    CustomerPatch,
    CustomerQuery,
    CustomerReassignInput,
    CustomerReviewInput,
    CustomerRowOutput,
)
from dealerlane.processes.models import ProcessType

router = create_router("customers")

ReadContext = Annotated[Context, require_permission(Permission.CUSTOMER_READ)]
ManageContext = Annotated[Context, require_permission(Permission.CUSTOMER_MANAGE)]
RegisterContext = Annotated[Context, require_permission(Permission.CUSTOMER_REGISTER)]
ReassignContext = Annotated[Context, require_permission(Permission.CUSTOMER_REASSIGN)]
# The order form and the user editor also choose from the list.
ListContext = Annotated[
    Context,
    require_permission(Permission.CUSTOMER_READ, Permission.ORDER_CREATE, Permission.USER_MANAGE),
]


@router.get("/customers")
async def list_customers(
    context: ListContext, query: Annotated[CustomerQuery, Query()]
) -> Page[CustomerRowOutput]:
    return await queries.list_customers(context, query)


@router.post("/customers", status_code=201)
async def create_customer(context: ManageContext, body: CustomerInput) -> CustomerOutput:
    customer = await service.create_customer(context, body)
    return await queries.get_customer(context, customer.id)


@router.get("/customers/{customer_id}")
async def get_customer(context: ReadContext, customer_id: UUID) -> CustomerOutput:
    return await queries.get_customer(context, customer_id)


@router.patch("/customers/{customer_id}")
async def update_customer(
    context: ManageContext, customer_id: UUID, patch: CustomerPatch
) -> CustomerOutput:
    await service.update_customer(context, customer_id, patch)
    return await queries.get_customer(context, customer_id)


@router.delete("/customers/{customer_id}", status_code=204)
async def delete_customer(context: ManageContext, customer_id: UUID) -> None:
    await service.delete_customer(context, customer_id)


@router.post("/customers/{customer_id}/apply")
async def apply_for_customer(
    context: RegisterContext, customer_id: UUID, body: CustomerReviewInput | None = None
) -> CustomerOutput:
    await service.request_customer_review(
        context, customer_id, ProcessType.CUSTOMER_APP, body or CustomerReviewInput()
    )
    return await queries.get_customer(context, customer_id)


@router.post("/customers/{customer_id}/register")
async def register_customer(
    context: RegisterContext, customer_id: UUID, body: CustomerReviewInput | None = None
) -> CustomerOutput:
    await service.request_customer_review(
        context, customer_id, ProcessType.CUSTOMER_REG, body or CustomerReviewInput()
    )
    return await queries.get_customer(context, customer_id)


@router.post("/customers/{customer_id}/reassign")
async def reassign_customer(
    context: ReassignContext, customer_id: UUID, body: CustomerReassignInput
) -> CustomerOutput:
    await service.reassign_customer(context, customer_id, body)
    return await queries.get_customer(context, customer_id)


@router.get("/product-registrations")
async def list_registrations(
    context: ReadContext, query: Annotated[RegistrationQuery, Query()]
) -> Page[RegistrationOutput]:
    return await registration_queries.list_registrations(context, query)


@router.post("/product-registrations", status_code=201)
async def create_registration(
    context: RegisterContext, body: RegistrationInput
) -> RegistrationOutput:
    """Submits the registration unless `isDraft` is set."""
    registration = await registrations.create_registration(context, body)
    return await registration_queries.get_registration(context, registration.id)


@router.get("/product-registrations/{registration_id}")
async def get_registration(context: ReadContext, registration_id: UUID) -> RegistrationOutput:
    return await registration_queries.get_registration(context, registration_id)


@router.patch("/product-registrations/{registration_id}")
async def update_registration(
    context: RegisterContext, registration_id: UUID, patch: RegistrationPatch
) -> RegistrationOutput:
    await registrations.update_registration(context, registration_id, patch)
    return await registration_queries.get_registration(context, registration_id)


@router.delete("/product-registrations/{registration_id}", status_code=204)
async def delete_registration(context: RegisterContext, registration_id: UUID) -> None:
    await registrations.delete_registration(context, registration_id)


@router.post("/product-registrations/{registration_id}/submit")
async def submit_registration(
    context: RegisterContext, registration_id: UUID, body: RegistrationSubmitInput | None = None
) -> RegistrationOutput:
    await registrations.submit_registration(
        context, registration_id, body or RegistrationSubmitInput()
    )
    return await registration_queries.get_registration(context, registration_id)
