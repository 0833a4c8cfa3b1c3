from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.records import load_record, load_row
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.catalog.models import Product
from dealerlane.catalog.search import build_product_filter
from dealerlane.core.database import AnySelect, Row, Session
from dealerlane.core.paging import Page, fetch_page
from dealerlane.core.search import build_reference_filter, build_search_filter
from dealerlane.core.search_text import build_text_filter
from dealerlane.core.tables import get_columns
from dealerlane.customers.access import can_request_reviews
from dealerlane.customers.models import UNCLAIMED_STATES, ProductRegistration
from dealerlane.customers.registration_schemas import (
    RegistrationAction,
    RegistrationOutput,
    RegistrationQuery,
)
from dealerlane.customers.review_status import REJECTION_COMMENT
from dealerlane.master_data.customer import Customer, CustomerState
from dealerlane.processes.models import Process

Successor = aliased(ProductRegistration)

IS_SUPERSEDED = (col(ProductRegistration.state) == CustomerState.REGISTERED) & (
    select(col(Successor.id))
    .where(
        col(Successor.customer_id) == ProductRegistration.customer_id,
        col(Successor.product_id) == ProductRegistration.product_id,
        func.lower(Successor.project_name) == func.lower(ProductRegistration.project_name),
        col(Successor.state) == CustomerState.REGISTERED,
        # Process ids are in submission order.
        col(Successor.process_id) > ProductRegistration.process_id,
    )
    .exists()
)
REGISTRATIONS = (
    select(
        *(column for column in get_columns(ProductRegistration) if column.name != "process_id"),
        col(Customer.name).label("customer_name"),
        col(Customer.dealer_id),
        col(Product.name).label("product_name"),
        col(Product.code).label("product_code"),
        col(Product.unit),
        IS_SUPERSEDED.label("is_superseded"),
    )
    .join_from(ProductRegistration, Customer)
    .join_from(ProductRegistration, Product)
)


def select_registrations(user: Principal) -> AnySelect:
    """After a reassignment, the previous holder's review is outside the new holder's scope."""
    is_latest_review = col(Process.id) == ProductRegistration.process_id
    return REGISTRATIONS.outerjoin(
        Process, is_latest_review & get_scope_filter(user, Process)
    ).add_columns(col(Process.id).label("process_id"), REJECTION_COMMENT)


def list_allowed_actions(user: Principal, row: Row) -> list[RegistrationAction]:
    has_permission = user.has_permission(Permission.CUSTOMER_REGISTER)
    if not has_permission or not can_request_reviews(user, row["dealer_id"]):
        return []
    if row["state"] in UNCLAIMED_STATES:
        return ["edit", "submit", "delete"]
    is_current = row["state"] is CustomerState.REGISTERED and not row["is_superseded"]
    return ["registerSecondary"] if is_current else []


def build_output(user: Principal, row: Row) -> RegistrationOutput:
    allowed_actions = list_allowed_actions(user, row)
    return RegistrationOutput.model_validate({**row, "allowed_actions": allowed_actions})


async def build_registration_search_filter(session: Session, term: str) -> ColumnElement[bool]:
    customer_id = col(ProductRegistration.customer_id)
    # The search text has the index, but holds more than the name.
    is_customer = build_text_filter(term, col(Customer.search_text))
    is_customer &= build_search_filter(term, [col(Customer.name)])
    return or_(
        build_text_filter(term, col(ProductRegistration.search_text)),
        await build_reference_filter(session, customer_id, Customer, is_customer),
        await build_product_filter(session, col(ProductRegistration.product_id), term),
    )


async def fetch_registration_page(
    context: Context, query: RegistrationQuery
) -> Page[RegistrationOutput]:
    user = context.user
    statement = select_registrations(user).where(get_scope_filter(user, ProductRegistration))
    if query.kind:
        statement = statement.where(col(ProductRegistration.kind) == query.kind)
    if query.state:
        statement = statement.where(col(ProductRegistration.state) == query.state)
    if query.state is CustomerState.REGISTERED:
        statement = statement.where(~IS_SUPERSEDED)
    if query.customer_id:
        statement = statement.where(col(ProductRegistration.customer_id) == query.customer_id)
    if query.is_second_tier is not None:
        statement = statement.where(col(Customer.dealer_id).is_not(None) == query.is_second_tier)
    if query.search:
        statement = statement.where(
            await build_registration_search_filter(context.session, query.search)
        )
    sort_keys = [col(ProductRegistration.id)]
    page = await fetch_page(context.session, statement, query, sort_keys, is_descending=True)
    items = [build_output(user, row) for row in page["items"]]
    return Page[RegistrationOutput](items=items, next_cursor=page["next_cursor"])


async def list_registrations(
    context: Context, query: RegistrationQuery
) -> Page[RegistrationOutput]:
    if query.customer_id:
        await load_record(context, Customer, query.customer_id)
    return await fetch_registration_page(context, query)


async def get_registration(context: Context, registration_id: UUID) -> RegistrationOutput:
    statement = select_registrations(context.user)
    row = await load_row(context, statement, ProductRegistration, registration_id)
    return build_output(context.user, row)
