from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col

from dealerlane.access_control.dealer_filters import build_dealer_name_filter, build_list_scope
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record, load_row
from dealerlane.contracts.linked_orders import (
    ORDER_VALUE,
    VALUED_ORDERS,
    load_valued_orders,
)
from dealerlane.contracts.models import Contract, ContractOrder
from dealerlane.contracts.schemas import (
    ContractFormOutput,
    ContractFormQuery,
    ContractOutput,
    ContractQuery,
    ContractRecordOutput,
    ContractRowOutput,
)
from dealerlane.core.database import Row, Session, fetch_rows
from dealerlane.core.errors import NotFoundError
from dealerlane.core.paging import Page, fetch_page
from dealerlane.core.search import build_number_filter
from dealerlane.core.tables import get_columns
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import User
from dealerlane.orders.models import Order
from dealerlane.processes.models import Process, ProcessHistory, ProcessState, ProcessType
from dealerlane.processes.queries import HISTORY

DECLINED_STATES = (ProcessState.REJECTED, ProcessState.WITHDRAWN)
IS_LINK_OF_CONTRACT = col(ContractOrder.contract_id) == Contract.id
CONTRACTS = select(
    *get_columns(Contract),
    col(Dealer.name).label("dealer_name"),
    col(Dealer.term_days).label("dealer_term_days"),
    select(func.count()).where(IS_LINK_OF_CONTRACT).label("order_count"),
    select(func.sum(ORDER_VALUE))
    .join_from(ContractOrder, Order)
    .where(IS_LINK_OF_CONTRACT)
    .label("orders_total"),
).join_from(Contract, Dealer)
CONTRACT_DETAILS = (
    CONTRACTS.add_columns(
        col(Process.current_reviewer_id), col(User.name).label("current_reviewer_name")
    )
    .join(Process, col(Process.id) == Contract.process_id)
    .outerjoin(User, col(User.id) == Process.current_reviewer_id)
)
LINKED_ORDERS = (
    VALUED_ORDERS.add_columns(col(ContractOrder.submitted_value))
    .join(ContractOrder, col(ContractOrder.order_id) == Order.id)
    .order_by(col(Order.id))
)


async def list_contracts(context: Context, query: ContractQuery) -> Page[ContractRowOutput]:
    statement = CONTRACTS.where(await build_list_scope(context, Contract, query.dealer_id))
    if query.state:
        statement = statement.where(col(Contract.state) == query.state)
    if query.search:
        statement = statement.where(
            build_number_filter(query.search, [col(Contract.contract_number)])
            | await build_dealer_name_filter(context, col(Contract.dealer_id), query.search)
        )
    sort_keys = [col(Contract.id)]
    page = await fetch_page(context.session, statement, query, sort_keys, is_descending=True)
    return Page[ContractRowOutput].model_validate(page)


async def add_linked_orders(session: Session, contract: Row) -> Row:
    statement = LINKED_ORDERS.where(col(ContractOrder.contract_id) == contract["id"])
    orders = await fetch_rows(session, statement)
    return {**contract, "orders": orders, "order_ids": [order["id"] for order in orders]}


async def get_contract(context: Context, contract_id: UUID) -> ContractOutput:
    row = await load_row(context, CONTRACT_DETAILS, Contract, contract_id)
    contract = await add_linked_orders(context.session, row)
    history = HISTORY.where(col(ProcessHistory.process_id) == contract["process_id"])
    contract["history"] = await fetch_rows(context.session, history)
    can_reopen = (
        contract["state"] in DECLINED_STATES
        and context.user.has_permission(Permission.CONTRACT_REQUEST)
        and any(order["is_linkable"] for order in contract["orders"])
    )
    contract["allowed_actions"] = ["reopen"] if can_reopen else []
    return ContractOutput.model_validate(contract)


async def load_contract_record(context: Context, process: Process) -> ContractRecordOutput:
    (row,) = await fetch_rows(context.session, CONTRACTS.where(col(Contract.id) == process.ref_id))
    return ContractRecordOutput.model_validate(await add_linked_orders(context.session, row))


async def prepare_contract_form(context: Context, query: ContractFormQuery) -> ContractFormOutput:
    source = None
    order_ids = [query.order_id] if query.order_id else []
    if query.source_process_id:
        process = await load_record(context, Process, query.source_process_id)
        if process.type is not ProcessType.CONTRACT:
            raise NotFoundError(Contract, process.ref_id)
        source = await load_contract_record(context, process)
        order_ids = source.order_ids
    orders = await load_valued_orders(context, order_ids)
    dealer = {"id": orders[0]["dealer_id"], "name": orders[0]["dealer_name"]} if orders else None
    return ContractFormOutput.model_validate(
        {
            "dealer": dealer,
            "source": source,
            "orders": [order for order in orders if order["is_linkable"]],
            "unavailable_order_numbers": [
                order["order_number"] for order in orders if not order["is_linkable"]
            ],
        }
    )
