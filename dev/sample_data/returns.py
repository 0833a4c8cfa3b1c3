"""Returns through the year, ending with one in every state."""

from typing import NamedTuple
from uuid import UUID

from fastapi import UploadFile

from dealerlane.composition import PROCESS_HANDLERS
from dealerlane.processes.service import withdraw_process
from dealerlane.returns import service
from dealerlane.returns.models import Return, ReturnState
from dealerlane.returns.photos import format_photo_path, store_photo
from dealerlane.returns.schemas import GoodsReceivedInput, ReturnInput
from dev.sample_data.orders import submit_confirmed_order
from dev.sample_data.return_photo import draw_damaged_panel
from dev.sample_data.reviews import approve_request, reject_request
from dev.sample_data.sample import Sample
from dev.sample_data.shipments import WAREHOUSE_ACCOUNT, ship_order


class ReturnPlan(NamedTuple):
    days_ago: int
    town: str
    product_code: str
    qty: int
    final_state: ReturnState
    reason: str
    received_qty: int | None = None
    has_photo: bool = False


CRACKED_SCREENS = "Six screens arrived cracked. The carton was crushed at one corner."
PLANS = [
    ReturnPlan(250, "Suzhou", "SM-400", 2, ReturnState.CREDITED, "The encoders fail at start-up."),
    ReturnPlan(160, "Ningbo", "PX-16", 3, ReturnState.CREDITED, "The wrong voltage was sent."),
    ReturnPlan(95, "Shanghai", "SD-750", 2, ReturnState.CREDITED, "Both trip under light load."),
    ReturnPlan(52, "Shanghai", "PX-32", 4, ReturnState.REJECTED, "The customer over-ordered."),
    ReturnPlan(40, "Shanghai", "RX-16", 5, ReturnState.WITHDRAWN, "Some contacts seem to stick."),
    ReturnPlan(33, "Shanghai", "SM-750", 1, ReturnState.CANCELLED, "The shaft seal leaks oil."),
    ReturnPlan(24, "Shanghai", "EC-05", 8, ReturnState.CREDITED, "The plugs are miswired.", 7),
    ReturnPlan(4, "Shanghai", "SM-400", 2, ReturnState.APPROVED, "Loud bearing noise when new."),
    ReturnPlan(0, "Shanghai", "HM-070", 6, ReturnState.PENDING, CRACKED_SCREENS, has_photo=True),
]
SHIPPING_DAY_COUNT = 6
CLOSING_DAY_COUNT = 5

# The records made for each plan on earlier days.
order_ids: dict[ReturnPlan, UUID] = {}
return_ids: dict[ReturnPlan, UUID] = {}


async def submit_return(sample: Sample, plan: ReturnPlan) -> Return:
    context = await sample.act_as(sample.dealers[plan.town].account)
    photo_path = None
    if plan.has_photo:
        photo = await store_photo(context, UploadFile(draw_damaged_panel()))
        photo_path = format_photo_path(photo.id)
    body = ReturnInput(
        order_id=order_ids[plan],
        product_id=sample.product_ids[plan.product_code],
        qty=plan.qty,
        reason=plan.reason,
        photo_path=photo_path,
    )
    return await service.request_return(context, body)


async def decide_return(sample: Sample, plan: ReturnPlan, record: Return) -> None:
    if plan.final_state is ReturnState.REJECTED:
        await reject_request(sample, record.process_id, "We only take back faulty goods.")
    elif plan.final_state is ReturnState.WITHDRAWN:
        context = await sample.act_as(sample.dealers[plan.town].account)
        await withdraw_process(context, PROCESS_HANDLERS, record.process_id, "It was our wiring.")
    elif plan.final_state is not ReturnState.PENDING:
        await approve_request(sample, record.process_id, "Please send them to our warehouse.")


async def close_return(sample: Sample, plan: ReturnPlan) -> None:
    if plan.final_state is ReturnState.CREDITED:
        note = "One fewer in the carton than requested." if plan.received_qty else ""
        body = GoodsReceivedInput(received_qty=plan.received_qty, note=note)
        context = await sample.act_as(WAREHOUSE_ACCOUNT)
        await service.receive_return(context, return_ids[plan], body)
    elif plan.final_state is ReturnState.CANCELLED:
        context = await sample.act_as(sample.dealers[plan.town].account)
        await service.cancel_return(context, return_ids[plan], "Repaired on site.")


async def simulate_day(sample: Sample) -> None:
    for plan in PLANS:
        if sample.days_ago == plan.days_ago + SHIPPING_DAY_COUNT:
            quantities = {plan.product_code: plan.qty + 4}
            order = await submit_confirmed_order(sample, sample.dealers[plan.town], quantities)
            await ship_order(sample, order)
            order_ids[plan] = order.id
        elif sample.days_ago == plan.days_ago:
            record = await submit_return(sample, plan)
            await decide_return(sample, plan, record)
            return_ids[plan] = record.id
        elif sample.days_ago == plan.days_ago - CLOSING_DAY_COUNT:
            await close_return(sample, plan)
