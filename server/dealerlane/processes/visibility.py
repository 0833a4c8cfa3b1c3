"""Who may see and decide a process."""

from sqlalchemy import ColumnElement, ScalarSelect, false, func, or_, select
from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Principal
from dealerlane.access_control.scope import build_dealer_filter, declare_scope
from dealerlane.core.database import AnySelect, build_array_filter
from dealerlane.core.errors import NoPermissionError
from dealerlane.processes.models import (
    HistoryAction,
    Process,
    ProcessHistory,
    ProcessState,
    ProcessType,
)

# A process embeds its record, so whoever took no part in it needs the right to read that record.
READ_PERMISSIONS = {
    ProcessType.USER_APP: Permission.APPLICATION_REVIEW,
    ProcessType.CUSTOMER_APP: Permission.CUSTOMER_READ,
    ProcessType.CUSTOMER_REG: Permission.CUSTOMER_READ,
    ProcessType.PRODUCT_REG: Permission.CUSTOMER_READ,
    ProcessType.SECONDARY_REG: Permission.CUSTOMER_READ,
    ProcessType.TERM_CHANGE: Permission.DEALER_READ,
    ProcessType.PRICE: Permission.PRICE_READ,
    ProcessType.SPECIAL: Permission.PRICE_READ,
    ProcessType.CONTRACT: Permission.CONTRACT_READ,
    ProcessType.ORDER_CHANGE: Permission.ORDER_READ,
    ProcessType.OVER_LIMIT: Permission.ORDER_READ,
    ProcessType.RETURN: Permission.RETURN_READ,
}
REVIEW_ACTIONS = (HistoryAction.APPROVE, HistoryAction.REJECT, HistoryAction.TRANSFER)


def build_application_filter(user: Principal) -> ColumnElement[bool]:
    if not user.has_permission(Permission.APPLICATION_REVIEW):
        return false()
    return col(Process.current_reviewer_id).is_(None)


def build_awaiting_filter(user: Principal) -> ColumnElement[bool]:
    """Match the pending processes that `user` can decide."""
    is_reviewer = or_(col(Process.current_reviewer_id) == user.id, build_application_filter(user))
    return (col(Process.state) == ProcessState.PENDING) & is_reviewer


def select_step_process_ids(user: Principal, *actions: HistoryAction) -> AnySelect:
    return select(col(ProcessHistory.process_id)).where(
        col(ProcessHistory.user_id) == user.id, col(ProcessHistory.action).in_(actions)
    )


def build_reviewed_filter(user: Principal) -> ColumnElement[bool]:
    return col(Process.id).in_(select_step_process_ids(user, *REVIEW_ACTIONS))


def count_review_steps(user: Principal) -> ScalarSelect[int]:
    """Read one process's history, where `build_reviewed_filter` can read all of the user's."""
    steps = select_step_process_ids(user, *REVIEW_ACTIONS).where(
        col(ProcessHistory.process_id) == Process.id
    )
    return steps.with_only_columns(func.count()).correlate(Process).scalar_subquery()


def build_related_filter(user: Principal) -> ColumnElement[bool]:
    """Match the processes that `user` took part in or that concern a dealer in their scope."""
    readable_types = [
        process_type
        for process_type, permission in READ_PERMISSIONS.items()
        if user.has_permission(permission)
    ]
    is_readable = col(Process.type).in_(readable_types)
    is_initiator = col(Process.initiator_id) == user.id
    is_in_scope = build_dealer_filter(user, col(Process.dealer_id), is_inside_or=True)
    if user.is_dealer:
        return is_in_scope & col(Process.is_dealer_initiated) & (is_readable | is_initiator)
    return or_(
        is_in_scope & is_readable,
        is_initiator,
        col(Process.current_reviewer_id) == user.id,
        # Whoever decided a process is still its reviewer, unless it is an application. So most
        # requests need not read the user's whole history.
        build_array_filter(col(Process.id), select_step_process_ids(user, HistoryAction.TRANSFER)),
        col(Process.current_reviewer_id).is_(None) & (count_review_steps(user) > 0),
    )


def can_decide_process(user: Principal, process: Process) -> bool:
    if process.type is ProcessType.USER_APP:
        return user.has_permission(Permission.APPLICATION_REVIEW)
    return process.current_reviewer_id == user.id and user.has_permission(Permission.PROCESS_REVIEW)


def check_reviewer(user: Principal, process: Process) -> None:
    if not can_decide_process(user, process):
        raise NoPermissionError(f"user_id={user.id} does not review process_id={process.id}")


declare_scope(Process, lambda user: build_related_filter(user) | build_application_filter(user))
