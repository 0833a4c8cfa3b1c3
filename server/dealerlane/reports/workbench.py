"""The summary on the Workbench."""

from datetime import datetime
from functools import lru_cache

from sqlalchemy import bindparam, func, select
from sqlmodel import col

from dealerlane.access_control.dependencies import SignedInContext
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Principal
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.access_control.templates import get_template, get_template_params
from dealerlane.catalog.validity import TODAY
from dealerlane.core.clock import get_business_date
from dealerlane.core.database import AnySelect, fetch_rows
from dealerlane.core.routing import create_router
from dealerlane.core.schemas import ApiModel, Money
from dealerlane.core.totals import sum_column
from dealerlane.ledger.credit import CreditOutput, load_credit, select_overdue
from dealerlane.ledger.models import OpenDebt
from dealerlane.master_data.dealer import Dealer
from dealerlane.orders.models import COMMITTED_STATUSES
from dealerlane.orders.queries import list_orders
from dealerlane.orders.sales import MonthlySales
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


@lru_cache(maxsize=64)
def select_figures(user: Principal) -> AnySelect:
    """`user` is a template."""
    oldest_review = select(func.min(Process.created_at)).where(build_awaiting_filter(user))
    statement: AnySelect = select(
        oldest_review.label("oldest_pending_review_at"), *build_badge_columns(user)
    )
    if user.has_permission(Permission.DEALER_READ):
        outstanding = select(sum_column(col(Dealer.outstanding), "outstanding"))
        statement = statement.add_columns(
            outstanding.where(get_scope_filter(user, Dealer)).label("outstanding"),
            select_overdue(TODAY, get_scope_filter(user, OpenDebt)).label("overdue"),
        )
    if user.has_permission(Permission.ORDER_READ):
        month_orders = select(
            sum_column(col(MonthlySales.amount), "order_total"),
            sum_column(col(MonthlySales.order_count), "order_count"),
        ).where(get_scope_filter(user, MonthlySales), col(MonthlySales.month) == bindparam("month"))
        statement = statement.add_columns(month_orders.subquery())
    return statement


@router.get("/workbench")
async def get_workbench(context: SignedInContext) -> WorkbenchOutput:
    session, user = context.session, context.user
    month = f"{get_business_date():%Y-%m}"
    params = {"month": month, **get_template_params(user)}
    (figures,) = await fetch_rows(session, select_figures(get_template(user)), params)
    if user.dealer_id and user.has_permission(Permission.ORDER_READ):
        recent_query = OrderQuery(limit=RECENT_ORDER_COUNT, status=list(COMMITTED_STATUSES))
        figures["recent_orders"] = (await list_orders(context, recent_query)).items
    if user.dealer_id and user.has_permission(Permission.DEALER_READ):
        dealer = await load_record(context, Dealer, user.dealer_id)
        figures["credit"] = await load_credit(session, dealer)
    return WorkbenchOutput(
        **figures,
        month=month,
        badges=BadgesOutput.model_validate(figures),
        setup_steps=await list_setup_steps(context),
    )
