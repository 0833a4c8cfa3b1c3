"""The warehouse's list of orders to ship, and the form that ships one."""

from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_row
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.clock import get_business_date
from dealerlane.core.database import fetch_rows
from dealerlane.core.paging import Page, PageQuery, fetch_page
from dealerlane.orders.lines import load_lines
from dealerlane.orders.models import IS_WAITING_TO_SHIP, Order
from dealerlane.orders.queries import ORDER_ROWS, build_order_search_filter
from dealerlane.shipments.models import Shipment
from dealerlane.shipments.schemas import ShipmentFormOutput, WaitingOrderOutput

RECENT_SHIPMENT_COUNT = 100
SUGGESTED_CARRIER_COUNT = 4

ORDERS_WITH_DELIVERY = ORDER_ROWS.add_columns(
    col(Order.delivery_address), col(Order.requested_date)
)


async def list_waiting_orders(context: Context, query: PageQuery) -> Page[WaitingOrderOutput]:
    is_late = col(Order.requested_date) < get_business_date()
    statement = ORDERS_WITH_DELIVERY.add_columns(is_late.label("is_late")).where(
        get_scope_filter(context.user, Order), IS_WAITING_TO_SHIP
    )
    if query.search:
        statement = statement.where(await build_order_search_filter(context, query.search))
    sort_keys = (col(Order.requested_date), col(Order.id))
    page = await fetch_page(context.session, statement, query, sort_keys)
    return Page[WaitingOrderOutput].model_validate(page)


async def list_recent_carriers(context: Context) -> list[str]:
    statement = (
        select(col(Shipment.carrier))
        .where(get_scope_filter(context.user, Shipment), col(Shipment.voided_at).is_(None))
        .order_by(col(Shipment.id).desc())
        .limit(RECENT_SHIPMENT_COUNT)
    )
    rows = await fetch_rows(context.session, statement)
    return list(dict.fromkeys(row["carrier"] for row in rows))[:SUGGESTED_CARRIER_COUNT]


async def prepare_shipment_form(context: Context, order_id: UUID) -> ShipmentFormOutput:
    form = await load_row(context, ORDERS_WITH_DELIVERY, Order, order_id)
    lines = await load_lines(context.session, order_id)
    form["order_id"] = order_id
    form["lines"] = [line for line in lines if line.remaining_qty]
    form["recent_carriers"] = await list_recent_carriers(context)
    return ShipmentFormOutput.model_validate(form)
