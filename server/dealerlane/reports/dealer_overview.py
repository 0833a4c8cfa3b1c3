"""The Overview tab of a dealer: ageing, orders, top products, users and customers."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.clock import get_business_date
from dealerlane.core.database import Row, fetch_rows
from dealerlane.core.schemas import ApiModel, Money, NamedReference
from dealerlane.ledger.models import OpenDebt
from dealerlane.master_data.customer import Customer, CustomerState
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import User, UserStatus
from dealerlane.reports.dealer_sales import SalesOutput, summarize_sales

USER_ROW_COUNT = 20
CUSTOMER_ROW_COUNT = 3
# The first and last day overdue of each ageing bucket. The last bucket has no end.
AGEING_BUCKETS = [(1, 30), (31, 60), (61, 90), (91, None)]


class AgeingBucketOutput(ApiModel):
    from_days: int
    to_days: int | None
    amount: Money


class DealerUserOutput(NamedReference):
    mobile: str
    status: UserStatus


class DealerUsersOutput(ApiModel):
    total: int
    items: list[DealerUserOutput]


class DealerCustomerOutput(NamedReference):
    region: str
    industry: str
    state: CustomerState


class DealerCustomersOutput(ApiModel):
    total: int
    items: list[DealerCustomerOutput]


class DealerOverviewOutput(ApiModel):
    """A section is null when the user lacks the permission to read it."""

    ageing: list[AgeingBucketOutput]
    users: DealerUsersOutput
    sales: SalesOutput | None = None
    customers: DealerCustomersOutput | None = None


async def load_ageing(context: Context, dealer_id: UUID) -> list[AgeingBucketOutput]:
    today = get_business_date()
    totals = [
        func.sum(OpenDebt.amount)
        .filter(
            col(OpenDebt.due_date).between(
                today - timedelta(days=to_days) if to_days else date.min,
                today - timedelta(days=from_days),
            )
        )
        .label(f"from_{from_days}")
        for from_days, to_days in AGEING_BUCKETS
    ]
    statement = select(*totals).where(col(OpenDebt.dealer_id) == dealer_id)
    (amounts,) = await fetch_rows(context.session, statement)
    return [
        AgeingBucketOutput(from_days=from_days, to_days=to_days, amount=amount or 0)
        for (from_days, to_days), amount in zip(AGEING_BUCKETS, amounts.values(), strict=True)
    ]


def summarize_rows(rows: list[Row]) -> Row:
    return {"total": rows[0]["total"] if rows else 0, "items": rows}


async def load_users(context: Context, dealer_id: UUID) -> Row:
    statement = (
        select(col(User.id), col(User.name), col(User.mobile), col(User.status))
        .add_columns(func.count().over().label("total"))
        .where(get_scope_filter(context.user, User), col(User.dealer_id) == dealer_id)
        .order_by(col(User.status), col(User.id))
        .limit(USER_ROW_COUNT)
    )
    return summarize_rows(await fetch_rows(context.session, statement))


async def load_newest_customers(context: Context, dealer_id: UUID) -> Row:
    statement = (
        select(col(Customer.id), col(Customer.name), col(Customer.region), col(Customer.industry))
        .add_columns(col(Customer.state), func.count().over().label("total"))
        .where(get_scope_filter(context.user, Customer), col(Customer.dealer_id) == dealer_id)
        .order_by(col(Customer.id).desc())
        .limit(CUSTOMER_ROW_COUNT)
    )
    return summarize_rows(await fetch_rows(context.session, statement))


async def get_overview(context: Context, dealer_id: UUID) -> DealerOverviewOutput:
    await load_record(context, Dealer, dealer_id)
    overview: Row = {
        "ageing": await load_ageing(context, dealer_id),
        "users": await load_users(context, dealer_id),
    }
    if context.user.has_permission(Permission.ORDER_READ):
        overview["sales"] = await summarize_sales(context.session, dealer_id)
    if context.user.has_permission(Permission.CUSTOMER_READ):
        overview["customers"] = await load_newest_customers(context, dealer_id)
    return DealerOverviewOutput.model_validate(overview)
