"""Contracts over recent orders, with every outcome."""

from decimal import Decimal
from typing import NamedTuple

from dealerlane.composition import PROCESS_HANDLERS
from dealerlane.contracts.linked_orders import list_linkable_orders
from dealerlane.contracts.schemas import ContractInput, LinkableOrderQuery
from dealerlane.contracts.service import submit_contract
from dealerlane.processes.models import ProcessState
from dealerlane.processes.service import withdraw_process
from dev.sample_data.reviews import approve_request, reject_request
from dev.sample_data.sample import Sample


class ContractPlan(NamedTuple):
    town: str
    order_count: int
    payment_clause: str
    outcome: ProcessState
    is_rounded_down: bool = False


STAGED_PAYMENT = "30% on signing, 70% within 45 days of the invoice."
MONTHLY_PAYMENT = "Bank transfer within 30 days of the monthly statement."
# Keyed by the number of days before today.
PLANS = {
    150: ContractPlan("Suzhou", 3, MONTHLY_PAYMENT, ProcessState.APPROVED),
    96: ContractPlan("Shanghai", 2, STAGED_PAYMENT, ProcessState.APPROVED),
    58: ContractPlan("Xiamen", 1, STAGED_PAYMENT, ProcessState.APPROVED),
    37: ContractPlan("Hangzhou", 1, MONTHLY_PAYMENT, ProcessState.WITHDRAWN),
    24: ContractPlan("Shanghai", 3, STAGED_PAYMENT, ProcessState.APPROVED),
    8: ContractPlan("Ningbo", 2, "Acceptance bill at 180 days.", ProcessState.REJECTED),
    1: ContractPlan("Suzhou", 3, STAGED_PAYMENT, ProcessState.PENDING, is_rounded_down=True),
}


async def simulate_day(sample: Sample) -> None:
    plan = PLANS.get(sample.days_ago)
    if plan is None:
        return
    dealer = sample.dealers[plan.town]
    context = await sample.act_as(dealer.owner_account)
    query = LinkableOrderQuery(dealer_id=dealer.id, limit=plan.order_count)
    orders = (await list_linkable_orders(context, query)).items
    total = sum((order.value for order in orders), Decimal(0))
    body = ContractInput(
        contract_number=f"HT-{sample.day:%Y%m%d}-01",
        order_ids=[order.id for order in orders],
        amount=total // 100 * 100 if plan.is_rounded_down else total,
        payment_clause=plan.payment_clause,
        note="Rounded down to the hundred, as their buyer asked." if plan.is_rounded_down else "",
    )
    process_id = (await submit_contract(context, body)).process_id
    if plan.outcome is ProcessState.APPROVED:
        await approve_request(sample, process_id)
    if plan.outcome is ProcessState.REJECTED:
        await reject_request(sample, process_id, "180 days is far past their 30-day terms.")
    if plan.outcome is ProcessState.WITHDRAWN:
        context = await sample.act_as(dealer.owner_account)
        await withdraw_process(context, PROCESS_HANDLERS, process_id, "They will add an order.")
