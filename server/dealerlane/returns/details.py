"""One return with its after-sales track, and the form that requests one."""

from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.records import load_record, load_row
from dealerlane.core.database import Row, fetch_rows
from dealerlane.core.errors import InvalidInputError
from dealerlane.master_data.organisation import User
from dealerlane.orders.lines import load_lines
from dealerlane.orders.models import Order, OrderLine
from dealerlane.orders.queries import ORDER_ROWS
from dealerlane.processes.models import HistoryAction, Process, ProcessHistory
from dealerlane.processes.queries import HISTORY
from dealerlane.returns.lists import RETURN_ROWS
from dealerlane.returns.models import Return, ReturnState
from dealerlane.returns.photos import format_photo_path
from dealerlane.returns.schemas import (
    ReturnAction,
    ReturnFormOutput,
    ReturnFormQuery,
    ReturnOutput,
    TrackStep,
    TrackStepOutput,
)

SHIPPED_QTY = select(col(OrderLine.shipped_qty)).filter_by(
    order_id=Return.order_id, product_id=Return.product_id
)
RETURN_DETAILS = RETURN_ROWS.join(Process, col(Process.id) == Return.process_id).add_columns(
    col(Process.initiator_id),
    col(Process.current_reviewer_id),
    col(Process.is_dealer_initiated),
    select(col(User.name)).filter_by(id=Process.current_reviewer_id).label("reviewer_name"),
    select(col(User.name)).filter_by(id=Return.closed_by_id).label("closed_by_name"),
    # An order change can remove the line of a declined return.
    func.coalesce(SHIPPED_QTY.scalar_subquery(), 0).label("shipped_qty"),
)
REVIEW_STEPS: dict[HistoryAction, TrackStep] = {
    HistoryAction.SUBMIT: "submitted",
    HistoryAction.APPROVE: "approved",
    HistoryAction.REJECT: "rejected",
    HistoryAction.WITHDRAW: "withdrawn",
}


async def load_review_steps(context: Context, process_id: UUID) -> list[TrackStepOutput]:
    statement = HISTORY.where(
        col(ProcessHistory.process_id) == process_id, col(ProcessHistory.action).in_(REVIEW_STEPS)
    )
    return [
        TrackStepOutput(
            step=REVIEW_STEPS[entry["action"]],
            occurred_at=entry["created_at"],
            user_name=entry["user_name"],
            comment=entry["comment"],
        )
        for entry in await fetch_rows(context.session, statement)
    ]


def build_closing_steps(row: Row) -> list[TrackStepOutput]:
    if row["closed_at"] is None:
        return []
    is_credited = row["state"] is ReturnState.CREDITED
    closing_step = TrackStepOutput(
        step="received" if is_credited else "cancelled",
        occurred_at=row["closed_at"],
        user_name=row["closed_by_name"],
        comment=row["closing_note"],
    )
    credit_step = TrackStepOutput(step="credited", occurred_at=row["closed_at"])
    return [closing_step, credit_step] if is_credited else [closing_step]


def list_allowed_actions(user: Principal, row: Row) -> list[ReturnAction]:
    state = row["state"]
    is_awaiting_user = state is ReturnState.PENDING and row["current_reviewer_id"] == user.id
    is_declined = state in (ReturnState.REJECTED, ReturnState.WITHDRAWN)
    rules: list[tuple[ReturnAction, Permission, bool]] = [
        ("review", Permission.PROCESS_REVIEW, is_awaiting_user),
        ("reopen", Permission.RETURN_REQUEST, is_declined and row["initiator_id"] == user.id),
        ("receive", Permission.RETURN_RECEIVE, state is ReturnState.APPROVED),
        ("cancel", Permission.RETURN_REQUEST, state is ReturnState.APPROVED),
    ]
    return user.filter_actions(rules)


async def build_return_output(context: Context, row: Row) -> ReturnOutput:
    review_steps = await load_review_steps(context, row["process_id"])
    if context.user.is_dealer and not row["is_dealer_initiated"]:
        row |= {"process_id": None, "reason": "", "reviewer_name": None}
        review_steps = [
            TrackStepOutput(step=step.step, occurred_at=step.occurred_at) for step in review_steps
        ]
    row["track"] = review_steps + build_closing_steps(row)
    row["photo_path"] = row["photo_id"] and format_photo_path(row["photo_id"])
    row["allowed_actions"] = list_allowed_actions(context.user, row)
    return ReturnOutput.model_validate(row)


async def get_return(context: Context, return_id: UUID) -> ReturnOutput:
    row = await load_row(context, RETURN_DETAILS, Return, return_id)
    return await build_return_output(context, row)


async def load_reviewed_return(context: Context, process: Process) -> ReturnOutput:
    statement = RETURN_DETAILS.where(col(Return.id) == process.ref_id)
    (row,) = await fetch_rows(context.session, statement)
    return await build_return_output(context, row)


async def prepare_return_form(context: Context, query: ReturnFormQuery) -> ReturnFormOutput:
    source = None
    if query.source_process_id:
        process = await load_record(context, Process, query.source_process_id)
        source = await get_return(context, process.ref_id)
    order_id = source.order_id if source else query.order_id
    if order_id is None:
        message = "orderId or sourceProcessId is required"
        raise InvalidInputError("required", message, field="orderId")
    order = await load_row(context, ORDER_ROWS, Order, order_id)
    lines = [line for line in await load_lines(context.session, order_id) if line.shipped_qty]
    return ReturnFormOutput.model_validate({"order": order, "lines": lines, "source": source})
