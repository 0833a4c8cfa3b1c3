"""A dealer's timeline, merged from four tables. Ids are time-ordered, so one cursor pages all."""

from datetime import datetime
from enum import StrEnum
from typing import Any, Literal, NamedTuple
from uuid import UUID

from pydantic import Field
from sqlalchemy import (
    Numeric,
    SQLColumnExpression,
    String,
    Uuid,
    cast,
    func,
    literal,
    null,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.database import AnySelect
from dealerlane.core.errors import NoPermissionError
from dealerlane.core.paging import Page, PageQuery, decode_cursor, fetch_page
from dealerlane.core.schemas import ApiModel, Money
from dealerlane.core.search import build_search_filter
from dealerlane.dealers.events import DealerEvent, DealerEventKind
from dealerlane.ledger.models import LedgerEntry
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import User
from dealerlane.orders.models import IS_DEALER_ACTIVITY, Order, OrderEvent
from dealerlane.processes.models import Process, ProcessHistory

ActivitySource = Literal["dealer", "order", "process", "ledger"]


class ActivityCategory(StrEnum):
    NOTES = "notes"
    ORDERS = "orders"
    REVIEWS = "reviews"
    PAYMENTS = "payments"
    CHANGES = "changes"


class ActivityQuery(PageQuery):
    category: ActivityCategory | None = None


class ActivityOutput(ApiModel):
    id: UUID
    created_at: datetime
    source: ActivitySource
    kind: str = Field(description="The kind of event, review step or ledger entry in `source`")
    user_id: UUID
    user_name: str
    subject: str
    comment: str
    amount: Money | None
    record_id: UUID | None = Field(description="The order, process, invoice, receipt or return")
    params: dict[str, Any] | None


def select_activity(
    source: ActivitySource,
    model: type[DealerEvent | OrderEvent | ProcessHistory | LedgerEntry],
    **columns: SQLColumnExpression[Any],
) -> AnySelect:
    """Give every source the same columns. `amount`, `record_id` and `params` are optional."""
    return select(
        col(model.id),
        col(model.created_at),
        col(model.dealer_id),
        literal(source).label("source"),
        cast(columns["kind"], String).label("kind"),
        *(columns[name].label(name) for name in ("user_id", "subject", "comment")),
        cast(columns.get("amount", null()), Numeric(18, 2)).label("amount"),
        cast(columns.get("record_id", null()), Uuid).label("record_id"),
        cast(columns.get("params", null()), JSONB).label("params"),
    )


DEALER_EVENTS = select_activity(
    "dealer",
    DealerEvent,
    kind=col(DealerEvent.kind),
    user_id=col(DealerEvent.user_id),
    subject=col(DealerEvent.subject),
    comment=col(DealerEvent.comment),
    params=col(DealerEvent.params),
)
ORDER_EVENTS = (
    select_activity(
        "order",
        OrderEvent,
        kind=col(OrderEvent.kind),
        user_id=col(OrderEvent.user_id),
        subject=col(Order.order_number),
        comment=col(OrderEvent.comment),
        amount=col(Order.total),
        record_id=col(Order.id),
    )
    .join_from(OrderEvent, Order)
    .where(IS_DEALER_ACTIVITY, col(Order.confirmed_at).is_not(None))
)
REVIEW_STEPS = select_activity(
    "process",
    ProcessHistory,
    kind=col(ProcessHistory.action),
    user_id=col(ProcessHistory.user_id),
    subject=col(Process.subject),
    comment=col(ProcessHistory.comment),
    amount=col(Process.amount),
    record_id=col(Process.id),
    params=col(ProcessHistory.params).op("||")(
        func.jsonb_build_object("processType", Process.type)
    ),
).join_from(ProcessHistory, Process)
LEDGER_ENTRIES = select_activity(
    "ledger",
    LedgerEntry,
    kind=col(LedgerEntry.kind),
    user_id=col(LedgerEntry.created_by_id),
    subject=col(LedgerEntry.reference_number),
    comment=col(LedgerEntry.note),
    amount=col(LedgerEntry.amount),
    record_id=col(LedgerEntry.reference_id),
)
IS_NOTE = col(DealerEvent.kind) == DealerEventKind.NOTE


class CategoryRows(NamedTuple):
    statement: AnySelect
    # The table that has the row scope.
    model: type[DealerEvent | Process | OrderEvent | LedgerEntry]
    permission: Permission = Permission.DEALER_READ


CATEGORIES = {
    ActivityCategory.NOTES: CategoryRows(DEALER_EVENTS.where(IS_NOTE), DealerEvent),
    ActivityCategory.CHANGES: CategoryRows(DEALER_EVENTS.where(~IS_NOTE), DealerEvent),
    ActivityCategory.REVIEWS: CategoryRows(REVIEW_STEPS, Process),
    ActivityCategory.ORDERS: CategoryRows(ORDER_EVENTS, OrderEvent, Permission.ORDER_READ),
    ActivityCategory.PAYMENTS: CategoryRows(LEDGER_ENTRIES, LedgerEntry, Permission.FINANCE_READ),
}


def select_category_page(
    user: Principal, dealer_id: UUID, category: ActivityCategory, query: ActivityQuery
) -> AnySelect:
    """Limit each category by itself, because PostgreSQL pushes no LIMIT into a UNION."""
    statement, model, _ = CATEGORIES[category]
    columns = statement.selected_columns
    # COALESCE hides the scope from the planner, which must start from the one dealer's index.
    is_in_scope = func.coalesce(get_scope_filter(user, model), False)
    statement = statement.where(is_in_scope, columns.dealer_id == dealer_id)
    if query.cursor:
        (last_id,) = decode_cursor(query.cursor, [Uuid()])
        statement = statement.where(columns.id < last_id)
    if query.search:
        # A search may read to the end, so it must not join the processes of all dealers.
        statement = statement.where(col(model.dealer_id) == dealer_id)
        texts = [columns.subject, columns.comment]
        statement = statement.where(build_search_filter(query.search, texts, [columns.subject]))
    return statement.order_by(columns.id.desc()).limit(query.limit + 1)


async def list_activity(
    context: Context, dealer_id: UUID, query: ActivityQuery
) -> Page[ActivityOutput]:
    user = context.user
    if user.is_dealer:
        raise NoPermissionError("The activity timeline is internal: side=dealer cannot read it")
    if query.category:
        user.check_permission(CATEGORIES[query.category].permission)
    await load_record(context, Dealer, dealer_id)

    category_pages = [
        select_category_page(user, dealer_id, category, query)
        for category, rows in CATEGORIES.items()
        if query.category in (None, category) and user.has_permission(rows.permission)
    ]
    activity = union_all(*category_pages).subquery()
    user_name = select(col(User.name)).where(col(User.id) == activity.c.user_id)
    statement = select(activity, user_name.label("user_name"))
    page = await fetch_page(context.session, statement, query, [activity.c.id], is_descending=True)
    return Page[ActivityOutput].model_validate(page)
