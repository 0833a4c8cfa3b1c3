"""Submits and decides contracts. `Order.contract_id` changes only under the dealer's lock."""

from uuid import UUID

from sqlalchemy import update
from sqlmodel import col, select

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record, lock_record, lock_unscoped_record
from dealerlane.contracts.linked_orders import check_linkable, load_valued_orders, sum_order_values
from dealerlane.contracts.models import Contract, ContractOrder
from dealerlane.contracts.schemas import ContractInput, ContractQuoteInput, ContractQuoteOutput
from dealerlane.core.database import Session, insert_rows, save_records
from dealerlane.core.tables import generate_id
from dealerlane.master_data.dealer import Dealer
from dealerlane.orders.models import Order
from dealerlane.processes.models import Process, ProcessType
from dealerlane.processes.schemas import ApprovalInput
from dealerlane.processes.service import start_process


async def set_orders_linked(session: Session, contract_id: UUID, *, is_linked: bool) -> None:
    order_ids = select(ContractOrder.order_id).where(ContractOrder.contract_id == contract_id)
    await session.exec(
        update(Order)
        .where(col(Order.id).in_(order_ids))
        .values(contract_id=contract_id if is_linked else None)
    )


async def quote_contract(context: Context, body: ContractQuoteInput) -> ContractQuoteOutput:
    orders_total = sum_order_values(await load_valued_orders(context, body.order_ids))
    return ContractQuoteOutput(amount=body.amount or orders_total, orders_total=orders_total)


async def submit_contract(context: Context, body: ContractInput) -> Contract:
    first_order = await load_record(context, Order, body.order_ids[0], field="orderIds")
    dealer = await lock_record(context, Dealer, first_order.dealer_id, field="orderIds")
    orders = await load_valued_orders(context, body.order_ids)
    check_linkable(orders)

    contract_id = generate_id()
    amount = body.amount or sum_order_values(orders)
    process = await start_process(
        context,
        ProcessType.CONTRACT,
        contract_id,
        dealer_id=dealer.id,
        subject=body.contract_number,
        amount=amount,
        summary={"orderCount": len(orders)},
    )
    contract = Contract(
        id=contract_id,
        contract_number=body.contract_number,
        dealer_id=dealer.id,
        amount=amount,
        payment_clause=body.payment_clause,
        note=body.note,
        process_id=process.id,
    )
    await save_records(context.session, contract)
    links = [
        {"contract_id": contract_id, "order_id": order["id"], "submitted_value": order["value"]}
        for order in orders
    ]
    await insert_rows(context.session, ContractOrder, links)
    await set_orders_linked(context.session, contract_id, is_linked=True)
    return contract


async def approve_contract(context: Context, process: Process, _: ApprovalInput) -> None:
    contract = await lock_unscoped_record(context.session, Contract, process.ref_id)
    contract.state = process.state


async def decline_contract(context: Context, process: Process) -> None:
    """Frees the contract's orders and its number."""
    contract = await lock_unscoped_record(context.session, Contract, process.ref_id)
    contract.state = process.state
    await set_orders_linked(context.session, contract.id, is_linked=False)
