"""The frozen lines behind an over-limit or change review."""

from collections.abc import Sequence
from typing import Any

from pydantic import TypeAdapter
from sqlmodel import select

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import lock_unscoped_record
from dealerlane.core.database import Session
from dealerlane.ledger.credit import project_credit
from dealerlane.master_data.customer import Customer
from dealerlane.master_data.dealer import Dealer
from dealerlane.orders.lines import calculate_total
from dealerlane.orders.models import Order, OrderRevision
from dealerlane.orders.schemas import PricedLine, RevisionOutput
from dealerlane.processes.models import Process, ProcessState

LINE_LIST = TypeAdapter(list[PricedLine])


def dump_lines(lines: Sequence[PricedLine]) -> list[dict[str, Any]]:
    dumped_lines: list[dict[str, Any]] = LINE_LIST.dump_python(list(lines), mode="json")
    return dumped_lines


def parse_lines(dumped_lines: list[dict[str, Any]]) -> list[PricedLine]:
    return LINE_LIST.validate_python(dumped_lines)


async def load_revision(session: Session, process: Process) -> OrderRevision:
    statement = select(OrderRevision).where(OrderRevision.process_id == process.id)
    return (await session.exec(statement)).one()


async def lock_reviewed_order(
    session: Session, process: Process
) -> tuple[Dealer, Order, OrderRevision]:
    revision = await load_revision(session, process)
    dealer = await lock_unscoped_record(session, Dealer, revision.dealer_id)
    return dealer, await lock_unscoped_record(session, Order, revision.order_id), revision


async def load_revision_output(context: Context, process: Process) -> RevisionOutput:
    session = context.session
    revision = await load_revision(session, process)
    order = await session.get_one(Order, revision.order_id)
    customer = await session.get(Customer, order.customer_id) if order.customer_id else None
    old_lines, new_lines = parse_lines(revision.old_lines), parse_lines(revision.new_lines)
    old_total, total = calculate_total(old_lines), calculate_total(new_lines)
    credit = None
    if process.state is ProcessState.PENDING:
        dealer = await session.get_one(Dealer, order.dealer_id)
        credit = await project_credit(session, dealer, total - old_total)
    return RevisionOutput(
        id=process.ref_id,
        order_id=order.id,
        order_number=order.order_number,
        status=order.status,
        dealer_id=order.dealer_id,
        process_id=process.id,
        delivery_address=order.delivery_address,
        requested_date=order.requested_date,
        customer_name=customer.name if customer else None,
        reason=revision.reason,
        old_lines=old_lines,
        new_lines=new_lines,
        old_total=old_total,
        total=total,
        difference=total - old_total,
        credit=credit,
    )
