"""The warehouse's year: most orders ship within days, some in parts."""

from sqlmodel import col, select

from dealerlane.access_control.records import lock_dealer_record
from dealerlane.core.clock import to_business_date
from dealerlane.orders.fulfilment import close_remainder
from dealerlane.orders.lines import load_lines
from dealerlane.orders.models import IS_WAITING_TO_SHIP, Order, OrderStatus
from dealerlane.orders.schemas import LineInput
from dealerlane.shipments import service
from dealerlane.shipments.models import Shipment, ShipmentStatus
from dealerlane.shipments.schemas import LogisticsEventInput, ShipmentInput
from dev.sample_data.orders import submit_confirmed_order
from dev.sample_data.sample import Sample

WAREHOUSE_ACCOUNT = "ma.qiang"
TRACKING_PREFIXES = {"SF Express": "SF14", "Deppon": "DPK3", "JD Logistics": "JDV0"}
PICKING_DAY_COUNT = 3
BACKORDER_DAY_COUNT = 9
TRANSIT_DAY_COUNT = 3
PARTIAL_SHIPMENT_PROBABILITY = 0.12
# Older shipments have no carrier events, which keeps loading quick.
TRACKED_DAY_COUNT = 30


def get_age_in_days(sample: Sample, record: Order | Shipment) -> int:
    return (sample.day - to_business_date(record.created_at)).days


async def ship_order(sample: Sample, order: Order, *, is_partial: bool = False) -> Shipment:
    """Ship what remains, or with `is_partial` about half of each line."""
    carrier = sample.random.choice(list(TRACKING_PREFIXES))
    divisor = 2 if is_partial else 1
    body = ShipmentInput(
        order_id=order.id,
        carrier=carrier,
        tracking_number=f"{TRACKING_PREFIXES[carrier]}{sample.random.randrange(10**10):010d}",
        lines=[
            LineInput(product_id=line.product_id, qty=max(1, line.remaining_qty // divisor))
            for line in await load_lines(sample.session, order.id)
            if line.remaining_qty
        ],
    )
    shipment = await service.create_shipment(await sample.act_as(WAREHOUSE_ACCOUNT), body)
    await add_event(sample, shipment, "Kunshan", "Picked up by the carrier")
    return shipment


async def add_event(sample: Sample, shipment: Shipment, location: str, description: str) -> None:
    if sample.days_ago <= TRACKED_DAY_COUNT:
        body = LogisticsEventInput(location=location, description=description)
        await service.add_logistics_event(await sample.act_as(WAREHOUSE_ACCOUNT), shipment.id, body)


async def ship_waiting_orders(sample: Sample) -> None:
    statement = select(Order).where(IS_WAITING_TO_SHIP, Order.status != OrderStatus.CHANGE_PENDING)
    for order in (await sample.session.exec(statement.order_by(col(Order.id)))).all():
        day_count = BACKORDER_DAY_COUNT if order.is_partly_shipped else PICKING_DAY_COUNT
        if get_age_in_days(sample, order) >= day_count:
            is_partial = sample.random.random() < PARTIAL_SHIPMENT_PROBABILITY
            await ship_order(sample, order, is_partial=is_partial)


async def advance_shipments(sample: Sample) -> None:
    towns = {dealer.id: town for town, dealer in sample.dealers.items()}
    statement = select(Shipment).where(Shipment.status == ShipmentStatus.IN_TRANSIT)
    for shipment in (await sample.session.exec(statement.order_by(col(Shipment.id)))).all():
        town, age_in_days = towns.get(shipment.dealer_id), get_age_in_days(sample, shipment)
        if age_in_days >= TRANSIT_DAY_COUNT:
            account = sample.dealers[town].account if town else WAREHOUSE_ACCOUNT
            await service.deliver_shipment(await sample.act_as(account), shipment.id)
        elif age_in_days == TRANSIT_DAY_COUNT - 1:
            await add_event(sample, shipment, town or "", "Out for delivery")
        else:
            await add_event(sample, shipment, town or "", "Arrived at the sorting centre")


async def close_partial_order(sample: Sample) -> None:
    dealer = sample.dealers["Shanghai"]
    order = await submit_confirmed_order(sample, dealer, {"SM-750": 12, "EC-05": 24})
    await ship_order(sample, order, is_partial=True)
    context = await sample.act_as(dealer.owner_account)
    reason = "The customer halved the project, so the rest is not needed."
    await close_remainder(context, *await lock_dealer_record(context, Order, order.id), reason)


async def void_mistaken_shipment(sample: Sample) -> None:
    order = await submit_confirmed_order(sample, sample.dealers["Suzhou"], {"PX-16": 8})
    shipment = await ship_order(sample, order)
    reason = "Entered against the wrong order."
    await service.void_shipment(await sample.act_as(WAREHOUSE_ACCOUNT), shipment.id, reason)


async def simulate_day(sample: Sample) -> None:
    await advance_shipments(sample)
    if sample.day.weekday() < 5:
        await ship_waiting_orders(sample)
    if sample.days_ago == 16:
        await close_partial_order(sample)
    if sample.days_ago == 2:
        quantities = {"SM-400": 16, "SD-750": 8, "RX-16": 20}
        order = await submit_confirmed_order(sample, sample.dealers["Shanghai"], quantities)
        await ship_order(sample, order, is_partial=True)
    if sample.days_ago == 1:
        await void_mistaken_shipment(sample)
