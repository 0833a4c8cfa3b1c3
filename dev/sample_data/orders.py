"""A year of routine orders, ending with some that wait for review."""

from datetime import timedelta
from decimal import Decimal

from dealerlane.master_data.dealer import Dealer
from dealerlane.orders.changes import request_change
from dealerlane.orders.models import Order, OrderStatus
from dealerlane.orders.schemas import ChangeInput, LineInput, OrderInput
from dealerlane.orders.service import cancel_order, create_order
from dev.sample_data.reviews import approve_request, reject_request
from dev.sample_data.sample import Sample, SampleDealer

# The day, counted back from today, of the last order of a dealer that has gone quiet.
LAST_ORDER_DAYS_AGO = {"Hefei": 70, "Changzhou": 45}
# A dealer that has used more of its limit than this waits with its next routine order.
MAX_ROUTINE_CREDIT_USAGE = Decimal("0.55")


def build_lines(sample: Sample, quantities: dict[str, int]) -> list[LineInput]:
    return [
        LineInput(product_id=sample.product_ids[code], qty=qty) for code, qty in quantities.items()
    ]


async def submit_order(
    sample: Sample, dealer: SampleDealer, quantities: dict[str, int], **fields: object
) -> Order:
    body = OrderInput(
        lines=build_lines(sample, quantities),
        delivery_address=dealer.address,
        requested_date=sample.day + timedelta(days=sample.random.randint(5, 12)),
        **fields,
    )
    return await create_order(await sample.act_as(dealer.account), body)


async def submit_confirmed_order(
    sample: Sample, dealer: SampleDealer, quantities: dict[str, int]
) -> Order:
    order = await submit_order(sample, dealer, quantities)
    if order.status is OrderStatus.OVER_LIMIT_PENDING:
        await approve_request(sample, order.process_id, "Payment is on its way.")
    return order


async def submit_over_limit_order(sample: Sample, dealer: SampleDealer, reason: str) -> Order:
    record = await sample.session.get_one(Dealer, dealer.id)
    available = max(record.credit_limit - record.outstanding, Decimal(0))
    quantities = {"SD-750": int(available / 1600) + 1, "PX-32": 12, "HM-070": 10}
    return await submit_order(sample, dealer, quantities, reason=reason)


async def submit_routine_orders(sample: Sample) -> None:
    for town, dealer in sample.dealers.items():
        is_active = sample.days_ago >= LAST_ORDER_DAYS_AGO.get(town, 1)
        if is_active and sample.random.random() < dealer.order_probability:
            record = await sample.session.get_one(Dealer, dealer.id)
            if record.outstanding > record.credit_limit * MAX_ROUTINE_CREDIT_USAGE:
                continue
            codes = sample.random.sample(dealer.product_codes, sample.random.randint(1, 5))
            quantities = {code: 2 * sample.random.randint(1, dealer.typical_qty) for code in codes}
            await submit_confirmed_order(sample, dealer, quantities)


async def submit_changed_order(sample: Sample, dealer: SampleDealer) -> None:
    order = await submit_confirmed_order(sample, dealer, {"SM-400": 20, "PX-16": 12, "RX-16": 30})
    body = ChangeInput(
        order_id=order.id,
        new_lines=build_lines(sample, {"SM-400": 28, "PX-16": 12, "RX-16": 24, "HM-070": 4}),
        reason="The customer added a second packing station.",
    )
    await request_change(await sample.act_as(dealer.account), body)


async def simulate_day(sample: Sample) -> None:
    dealers = sample.dealers
    if sample.day.weekday() < 5:
        await submit_routine_orders(sample)
    if sample.days_ago == 20:
        order = await submit_confirmed_order(sample, dealers["Shanghai"], {"HM-100": 6})
        reason = "Entered twice; the dealer asked us to drop this one."
        await cancel_order(await sample.act_as("chen.wei"), order.id, reason)
    if sample.days_ago == 6:
        order = await submit_over_limit_order(sample, dealers["Wuxi"], "Stock for the holiday.")
        comment = "Please settle the open invoices first, then send it again."
        await reject_request(sample, order.process_id, comment)
    if sample.days_ago == 0:
        await submit_order(sample, dealers["Shanghai"], {"SM-750": 8, "EC-05": 16}, is_draft=True)
        await submit_confirmed_order(sample, dealers["Shanghai"], {"PX-32": 10, "RX-16": 20})
        await submit_changed_order(sample, dealers["Suzhou"])
        reason = "Our customer's line starts in two weeks. We are paying ¥100,000 this Friday."
        await submit_over_limit_order(sample, dealers["Shanghai"], reason)
