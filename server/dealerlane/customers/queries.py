from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from dealerlane.access_control.dealer_filters import build_list_scope
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.records import load_row
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.database import Row, fetch_rows
from dealerlane.core.paging import Page, fetch_page
from dealerlane.core.search_text import build_text_filter
from dealerlane.core.tables import get_columns
from dealerlane.customers.access import can_delete_customer, can_edit_customer, can_request_reviews
from dealerlane.customers.models import UNCLAIMED_STATES, CustomerSnapshot
from dealerlane.customers.registration_queries import fetch_registration_page
from dealerlane.customers.registration_schemas import RegistrationQuery
from dealerlane.customers.review_status import (
    HAS_PENDING_REVIEW,
    IS_IDENTITY_CLAIMED,
    IS_IN_REVIEW,
    PENDING_REGISTRATION_COUNT,
    REJECTION_COMMENT,
    count_registrations,
)
from dealerlane.customers.reviews import STARTING_STATES
from dealerlane.customers.schemas import (
    CustomerAction,
    CustomerOutput,
    CustomerQuery,
    CustomerRowOutput,
)
from dealerlane.master_data.customer import Customer
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import Side, User
from dealerlane.processes.models import Process, ProcessType
from dealerlane.processes.queries import PROCESSES

EMBEDDED_ROW_LIMIT = 20
CUSTOMERS = (
    select(
        *get_columns(Customer),
        col(User.name).label("owner_name"),
        col(Dealer.name).label("dealer_name"),
        IS_IN_REVIEW.label("is_in_review"),
        count_registrations().label("registration_count"),
        PENDING_REGISTRATION_COUNT.label("pending_registration_count"),
    )
    .join_from(Customer, User, col(User.id) == Customer.owner_id)
    .outerjoin(Dealer, col(Dealer.id) == Customer.dealer_id)
)
REVIEWS = (
    PROCESSES.add_columns(REJECTION_COMMENT)
    .join(CustomerSnapshot, col(CustomerSnapshot.process_id) == Process.id)
    .order_by(col(Process.id).desc())
    .limit(EMBEDDED_ROW_LIMIT)
)


async def list_customers(context: Context, query: CustomerQuery) -> Page[CustomerRowOutput]:
    statement = CUSTOMERS.where(await build_list_scope(context, Customer, query.dealer_id))
    if query.state:
        statement = statement.where(col(Customer.state) == query.state)
    if query.has_pending_review:
        statement = statement.where(HAS_PENDING_REVIEW)
    if query.is_second_tier is not None:
        statement = statement.where(col(Customer.dealer_id).is_not(None) == query.is_second_tier)
    if query.search:
        statement = statement.where(build_text_filter(query.search, col(Customer.search_text)))
    sort_keys = [col(Customer.name), col(Customer.id)]
    page = await fetch_page(context.session, statement, query, sort_keys)
    return Page[CustomerRowOutput].model_validate(page)


def list_allowed_actions(user: Principal, row: Row) -> list[CustomerAction]:
    customer = Customer(**row)
    state, dealer_id = customer.state, customer.dealer_id
    is_editable = not row["is_in_review"] and can_edit_customer(user, dealer_id)
    is_reviewable = is_editable and dealer_id is None
    can_apply = is_reviewable and state in STARTING_STATES[ProcessType.CUSTOMER_APP]
    can_register = is_reviewable and state in STARTING_STATES[ProcessType.CUSTOMER_REG]
    # Orders and pending registrations do not hide this action: the refusal explains them.
    is_deletable = dealer_id is not None or state in UNCLAIMED_STATES
    rules: list[tuple[CustomerAction, Permission, bool]] = [
        ("edit", Permission.CUSTOMER_MANAGE, is_editable),
        (
            "delete",
            Permission.CUSTOMER_MANAGE,
            is_deletable and can_delete_customer(user, customer),
        ),
        ("apply", Permission.CUSTOMER_REGISTER, can_apply),
        ("register", Permission.CUSTOMER_REGISTER, can_register),
        ("registerProduct", Permission.CUSTOMER_REGISTER, can_request_reviews(user, dealer_id)),
        ("reassign", Permission.CUSTOMER_REASSIGN, True),
    ]
    return user.filter_actions(rules)


async def get_customer(context: Context, customer_id: UUID) -> CustomerOutput:
    user = context.user
    is_visible_process = get_scope_filter(user, Process)
    latest_process_id = (
        select(col(Process.id))
        .where(col(Process.ref_id) == customer_id, is_visible_process)
        .order_by(col(Process.id).desc())
        .limit(1)
    )
    statement = CUSTOMERS.add_columns(
        latest_process_id.label("process_id"), IS_IDENTITY_CLAIMED.label("is_identity_claimed")
    )
    row = await load_row(context, statement, Customer, customer_id)
    registration_query = RegistrationQuery(customer_id=customer_id, limit=EMBEDDED_ROW_LIMIT)
    reviews = REVIEWS.where(col(CustomerSnapshot.customer_id) == customer_id, is_visible_process)
    return CustomerOutput.model_validate(
        {
            **row,
            "is_identity_locked": row["is_identity_claimed"] and user.side is not Side.ADMIN,
            "registrations": (await fetch_registration_page(context, registration_query)).items,
            "reviews": await fetch_rows(context.session, reviews),
            "allowed_actions": list_allowed_actions(user, row),
        }
    )
