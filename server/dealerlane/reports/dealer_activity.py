"""A dealer's timeline, merged from four tables. Ids are time-ordered, so one cursor pages all."""

from datetime import datetime
from enum import StrEnum
from typing import Any, Literal, NamedTuple
from uuid import UUID

from pydantic import Field
from sqlalchemy import (
    ColumnExpressionArgument,
    Numeric,
    SQLColumnExpression,
    String,
    Uuid,
    cast,
    func,
    literal,
    null,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import SQLModel, col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.database import AnySelect
from dealerlane.core.errors import NoPermissionError
from dealerlane.core.paging import Page, PageQuery, build_cursor_filter, fetch_page
from dealerlane.core.schemas import ApiModel, Money
from dealerlane.core.search_text import build_owned_text_filter
from dealerlane.dealers.events import DealerEvent, DealerEventKind
from dealerlane.ledger.models import LedgerEntry
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import User
from dealerlane.orders.models import IS_DEALER_ACTIVITY, Order, OrderEvent
from dealerlane.processes.models import Process, ProcessHistory

ActivitySource = Literal["dealer", "order", "process", "ledger"]
ActivityModel = type[DealerEvent | OrderEvent | ProcessHistory | LedgerEntry]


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
    model: ActivityModel,
    **columns: SQLColumnExpression[Any],
) -> AnySelect:
    """Give every source the same columns. `amount`, `record_id` and `params` are optional."""
    return select(
        col(model.id),
        col(model.created_at),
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
        subject=col(OrderEvent.order_number),
        comment=col(OrderEvent.comment),
        amount=col(Order.total),
        record_id=col(Order.id),
    )
    .join_from(OrderEvent, Order)
    .where(col(Order.confirmed_at).is_not(None))
)
REVIEW_STEPS = select_activity(
    "process",
    ProcessHistory,
    kind=col(ProcessHistory.action),
    user_id=col(ProcessHistory.user_id),
    subject=col(ProcessHistory.subject),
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
    model: ActivityModel
    # The table that has the row scope.
    scoped_model: type[SQLModel]
    permission: Permission = Permission.DEALER_READ
    # Chooses among the rows of `model`.
    condition: ColumnExpressionArgument[bool] = true()


CATEGORIES = {
    ActivityCategory.NOTES: CategoryRows(
        DEALER_EVENTS, DealerEvent, DealerEvent, condition=IS_NOTE
    ),
    ActivityCategory.CHANGES: CategoryRows(
        DEALER_EVENTS, DealerEvent, DealerEvent, condition=~IS_NOTE
    ),
    ActivityCategory.REVIEWS: CategoryRows(REVIEW_STEPS, ProcessHistory, Process),
    ActivityCategory.ORDERS: CategoryRows(
        ORDER_EVENTS, OrderEvent, OrderEvent, Permission.ORDER_READ, IS_DEALER_ACTIVITY
    ),
    ActivityCategory.PAYMENTS: CategoryRows(
        LEDGER_ENTRIES, LedgerEntry, LedgerEntry, Permission.FINANCE_READ
    ),
}


def select_category_page(
    user: Principal, dealer_id: UUID, rows: CategoryRows, query: ActivityQuery
) -> AnySelect:
    """Limit each category by itself, because PostgreSQL pushes no LIMIT into a UNION."""
    row_id = col(rows.model.id)
    filters = [col(rows.model.dealer_id) == dealer_id, rows.condition]
    if query.cursor:
        filters.append(build_cursor_filter(query.cursor, [row_id], is_descending=True))
    if query.search:
        filters = [build_owned_text_filter(query.search, rows.model, *filters)]
    # COALESCE hides the scope from the planner, which must start from the one dealer's index.
    is_in_scope = func.coalesce(get_scope_filter(user, rows.scoped_model), False)
    statement = rows.statement.where(is_in_scope, *filters)
    return statement.order_by(row_id.desc()).limit(query.limit + 1)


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
        select_category_page(user, dealer_id, rows, query)
        for category, rows in CATEGORIES.items()
        if query.category in (None, category) and user.has_permission(rows.permission)
    ]
    activity = union_all(*category_pages).subquery()
    user_name = select(col(User.name)).where(col(User.id) == activity.c.user_id)
    statement = select(activity, user_name.label("user_name"))
    page = await fetch_page(context.session, statement, query, [activity.c.id], is_descending=True)
    return Page[ActivityOutput].model_validate(page)
