"""The summary on the Workbench."""

from datetime import datetime
from typing import Any

from sqlalchemy import Label, func, select
from sqlmodel import col

from dealerlane.access_control.dependencies import SignedInContext
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.clock import get_business_date, get_day_start
from dealerlane.core.database import Row, fetch_rows
from dealerlane.core.routing import create_router
from dealerlane.core.schemas import ApiModel, Money
from dealerlane.ledger.credit import CreditOutput, load_credit, select_overdue
from dealerlane.ledger.models import OpenDebt
from dealerlane.master_data.dealer import Dealer
from dealerlane.orders.models import COMMITTED_STATUSES, Order
from dealerlane.orders.queries import list_orders
from dealerlane.orders.schemas import OrderQuery, OrderRowOutput
from dealerlane.processes.models import Process
from dealerlane.processes.visibility import build_awaiting_filter
from dealerlane.reports.badges import BadgesOutput, build_badge_columns
from dealerlane.reports.setup_steps import SetupStepOutput, list_setup_steps

router = create_router("reports")

RECENT_ORDER_COUNT = 3


class WorkbenchOutput(ApiModel):
    """A figure is null when the user lacks the permission to read it."""

    month: str
    order_total: Money | None = None
    order_count: int | None = None
    outstanding: Money | None = None
    overdue: Money | None = None
    credit: CreditOutput | None = None
    recent_orders: list[OrderRowOutput] | None = None
    oldest_pending_review_at: datetime | None
    badges: BadgesOutput
    setup_steps: list[SetupStepOutput] | None


def build_figure_columns(user: Principal) -> list[Label[Any]]:
    oldest_review = select(func.min(Process.created_at)).where(build_awaiting_filter(user))
    columns = [oldest_review.label("oldest_pending_review_at")]
    if user.has_permission(Permission.DEALER_READ):
        outstanding = select(func.coalesce(func.sum(Dealer.outstanding), 0))
        overdue = select_overdue(get_business_date(), get_scope_filter(user, OpenDebt))
        columns.append(outstanding.where(get_scope_filter(user, Dealer)).label("outstanding"))
        columns.append(overdue.label("overdue"))
    return columns


async def summarize_month_orders(context: Context) -> Row:
    statement = select(
        func.coalesce(func.sum(Order.total), 0).label("order_total"),
        func.count().label("order_count"),
    ).where(
        get_scope_filter(context.user, Order),
        col(Order.status).in_(COMMITTED_STATUSES),
        col(Order.confirmed_at) >= get_day_start(get_business_date().replace(day=1)),
    )
    return (await fetch_rows(context.session, statement))[0]


@router.get("/workbench")
async def get_workbench(context: SignedInContext) -> WorkbenchOutput:
    session, user = context.session, context.user
    statement = select(*build_figure_columns(user), *build_badge_columns(user))
    (figures,) = await fetch_rows(session, statement)
    if user.has_permission(Permission.ORDER_READ):
        figures |= await summarize_month_orders(context)
    if user.dealer_id and user.has_permission(Permission.ORDER_READ):
        recent_query = OrderQuery(limit=RECENT_ORDER_COUNT, status=list(COMMITTED_STATUSES))
        figures["recent_orders"] = (await list_orders(context, recent_query)).items
    if user.dealer_id and user.has_permission(Permission.DEALER_READ):
        dealer = await load_record(context, Dealer, user.dealer_id)
        figures["credit"] = await load_credit(session, dealer)
    return WorkbenchOutput(
        **figures,
        month=f"{get_business_date():%Y-%m}",
        badges=BadgesOutput.model_validate(figures),
        setup_steps=await list_setup_steps(context),
    )
