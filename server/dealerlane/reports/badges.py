"""The counts on tabs and tiles: the things that wait for this user."""

from sqlalchemy import ColumnExpressionArgument, Label, literal, select, union_all
from sqlmodel import SQLModel, col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Principal
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.database import AnySelect
from dealerlane.core.schemas import ApiModel
from dealerlane.core.totals import select_capped_count
from dealerlane.finance.invoice_queries import IS_UNINVOICED
from dealerlane.finance.models import Statement, StatementState
from dealerlane.notifications.models import Message
from dealerlane.orders.models import IS_WAITING_TO_SHIP, Order, OrderStatus
from dealerlane.processes.models import Process, ProcessState
from dealerlane.processes.visibility import build_application_filter, build_awaiting_filter
from dealerlane.reports.product_expiry import select_expiries
from dealerlane.returns.models import Return, ReturnState
from dealerlane.shipments.models import Shipment, ShipmentStatus


class BadgesOutput(ApiModel):
    """Each count stops at 100."""

    pending_reviews: int = 0
    unread_messages: int = 0
    applications: int = 0
    expiring: int = 0
    orders: int = 0
    shipments: int = 0
    shipment_queue: int = 0
    returns: int = 0
    invoices: int = 0
    statements: int = 0


def select_waiting_rows(user: Principal) -> dict[str, AnySelect]:
    """Return a statement for each badge that applies to `user`."""

    def select_rows(model: type[SQLModel], *filters: ColumnExpressionArgument[bool]) -> AnySelect:
        return select(literal(1)).select_from(model).where(get_scope_filter(user, model), *filters)

    rows = {
        "pending_reviews": select_rows(Process, build_awaiting_filter(user)),
        "unread_messages": select_rows(Message, ~col(Message.is_read)),
    }
    if user.has_permission(Permission.APPLICATION_REVIEW):
        is_pending = col(Process.state) == ProcessState.PENDING
        rows["applications"] = select_rows(Process, is_pending, build_application_filter(user))
    if user.has_permission(Permission.AUTHORISATION_MANAGE):
        rows["expiring"] = select(union_all(*select_expiries(user).values()).subquery())
    if user.has_permission(Permission.ORDER_CREATE):
        rows["orders"] = select_rows(Order, col(Order.status) == OrderStatus.DRAFT)
    if user.is_dealer and user.has_permission(Permission.SHIPMENT_CONFIRM):
        rows["shipments"] = select_rows(Shipment, col(Shipment.status) == ShipmentStatus.IN_TRANSIT)
    if user.has_permission(Permission.SHIPMENT_MANAGE):
        rows["shipment_queue"] = select_rows(Order, IS_WAITING_TO_SHIP)
    if user.has_permission(Permission.RETURN_RECEIVE):
        rows["returns"] = select_rows(Return, col(Return.state) == ReturnState.APPROVED)
    if user.has_permission(Permission.FINANCE_RECORD):
        rows["invoices"] = select_rows(Shipment, IS_UNINVOICED)
    if user.has_permission(Permission.STATEMENT_CONFIRM):
        rows["statements"] = select_rows(Statement, col(Statement.state) == StatementState.ISSUED)
    elif user.has_permission(Permission.FINANCE_READ):
        rows["statements"] = select_rows(Statement, col(Statement.state) == StatementState.DISPUTED)
    return rows


def build_badge_columns(user: Principal) -> list[Label[int]]:
    return [select_capped_count(rows, name) for name, rows in select_waiting_rows(user).items()]
