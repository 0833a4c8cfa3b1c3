"""Standing and special prices in every status."""

from datetime import timedelta
from typing import Literal, NamedTuple

from dealerlane.composition import PROCESS_HANDLERS
from dealerlane.pricing.models import PriceRequest
from dealerlane.pricing.schemas import PriceRequestInput
from dealerlane.pricing.service import request_price, revoke_price
from dealerlane.processes.service import withdraw_process
from dev.sample_data.orders import submit_confirmed_order
from dev.sample_data.reviews import act_as_reviewer, approve_request, reject_request
from dev.sample_data.sample import Sample

Outcome = Literal["approve", "reject", "withdraw", "revoke", "wait"]


class SamplePrice(NamedTuple):
    days_ago: int
    town: str
    code: str
    price: str
    # Days from today, negative in the past.
    end_offset: int
    reason: str
    minimum_qty: int = 1
    quota: int | None = None
    start_offset: int | None = None
    outcome: Outcome = "approve"
    is_from_dealer: bool = False
    # The quantity that the dealer orders on the day of approval.
    first_order_qty: int = 0


# fmt: off
PRICES = [
    SamplePrice(340, "Shanghai", "SD-750", "1760", -160, "First-half volume agreement."),
    SamplePrice(300, "Suzhou", "VF-075", "1540", 65, "Annual agreement for inverters."),
    SamplePrice(210, "Xiamen", "PX-16", "790", 155, "Standard panel for two port customers."),
    SamplePrice(170, "Shanghai", "SM-750", "1190", 20, "Bundled with the 750 W drive."),
    SamplePrice(159, "Shanghai", "SD-750", "1720", 205, "Second-half volume agreement."),
    SamplePrice(150, "Hangzhou", "SD-400", "1310", 9, "Matches a local competitor's quote."),
    SamplePrice(130, "Shanghai", "HM-100", "990", 50, "Launch of the 10-inch panel.",
                quota=12, first_order_qty=12),
    SamplePrice(95, "Shanghai", "SD-750", "1680", 270, "Volume is 20% ahead of the agreement."),
    SamplePrice(94, "Shanghai", "SD-750", "1620", 270, "Pallet price.", minimum_qty=200),
    SamplePrice(80, "Shanghai", "RX-16", "310", 100, "A rival offers ¥315 on this project.",
                outcome="reject", is_from_dealer=True),
    SamplePrice(60, "Shanghai", "SD-400", "1290", 120, "Trial batch for a new machine builder.",
                outcome="revoke"),
    SamplePrice(45, "Ningbo", "VF-150", "2590", 18, "Pump station tender.",
                quota=60, is_from_dealer=True, first_order_qty=8),
    SamplePrice(33, "Shanghai", "EC-05", "79", 150, "Sold with every motor.",
                outcome="withdraw", is_from_dealer=True),
    SamplePrice(8, "Shanghai", "PX-32", "1150", 72, "Bottling line retrofit, 100 stations.",
                quota=100, is_from_dealer=True, first_order_qty=18),
    SamplePrice(4, "Shanghai", "PX-16", "799", 200, "Agreed for the next quarter onwards.",
                start_offset=21),
    SamplePrice(1, "Ningbo", "PX-32", "1120", 60, "Textile mill tender. Two other brands bid.",
                quota=80, outcome="wait", is_from_dealer=True),
    SamplePrice(1, "Shanghai", "SM-400", "880", 180, "They will move all 400 W motors to us.",
                outcome="wait"),
]
# fmt: on


async def decide_price(sample: Sample, price: PriceRequest, outcome: Outcome, account: str) -> None:
    if outcome in ("approve", "revoke"):
        await approve_request(sample, price.process_id)
    if outcome == "reject":
        await reject_request(sample, price.process_id, "That is below our floor. ¥350 would pass.")
    if outcome == "withdraw":
        await withdraw_process(await sample.act_as(account), PROCESS_HANDLERS, price.process_id, "")
    if outcome == "revoke":
        reviewer = await act_as_reviewer(sample, price.process_id)
        await revoke_price(reviewer, price.id, "The machine builder cancelled the trial.")


async def add_price(sample: Sample, item: SamplePrice) -> None:
    dealer = sample.dealers[item.town]
    account = dealer.account if item.is_from_dealer else dealer.owner_account
    body = PriceRequestInput(
        kind="special" if item.quota else "price",
        dealer_id=dealer.id,
        product_id=sample.product_ids[item.code],
        price=item.price,
        qty=item.quota or item.minimum_qty,
        valid_from=sample.today + timedelta(days=item.start_offset or -item.days_ago),
        valid_to=sample.today + timedelta(days=item.end_offset),
        reason=item.reason,
    )
    price = await request_price(await sample.act_as(account), body)
    await decide_price(sample, price, item.outcome, account)
    if item.first_order_qty:
        await submit_confirmed_order(sample, dealer, {item.code: item.first_order_qty})


async def simulate_day(sample: Sample) -> None:
    for item in PRICES:
        if item.days_ago == sample.days_ago:
            await add_price(sample, item)
