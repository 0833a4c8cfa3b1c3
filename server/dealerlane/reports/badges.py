"""The counts on tabs and tiles: the things that wait for this user."""

from sqlalchemy import ColumnElement, Label, func, literal, select
from sqlmodel import SQLModel, col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Principal
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.schemas import ApiModel
from dealerlane.notifications.models import Message
from dealerlane.orders.models import Order, OrderStatus
from dealerlane.processes.models import Process, ProcessState, ProcessType
from dealerlane.processes.visibility import build_awaiting_filter

# The app shows "99+" from here, so counting further would be wasted work.
MAX_BADGE_COUNT = 100


class BadgesOutput(ApiModel):
    """Each count stops at 100."""

    pending_reviews: int = 0
    unread_messages: int = 0
    orders: int = 0
    applications: int = 0


def build_badge_columns(user: Principal) -> list[Label[int]]:
    def count_rows(name: str, model: type[SQLModel], *filters: ColumnElement[bool]) -> Label[int]:
        rows = select(literal(1)).select_from(model).limit(MAX_BADGE_COUNT)
        rows = rows.where(get_scope_filter(user, model), *filters)
        return select(func.count()).select_from(rows.subquery()).label(name)

    columns = [
        count_rows("pending_reviews", Process, build_awaiting_filter(user)),
        count_rows("unread_messages", Message, ~col(Message.is_read)),
    ]
    if user.has_permission(Permission.ORDER_CREATE):
        columns.append(count_rows("orders", Order, col(Order.status) == OrderStatus.DRAFT))
    if user.has_permission(Permission.APPLICATION_REVIEW):
        is_application = col(Process.type) == ProcessType.USER_APP
        is_pending = col(Process.state) == ProcessState.PENDING
        columns.append(count_rows("applications", Process, is_application, is_pending))
    return columns
