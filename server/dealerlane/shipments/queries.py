from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col

from dealerlane.access_control.dealer_filters import build_dealer_name_filter, build_list_scope
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record, load_row
from dealerlane.catalog.models import Product
from dealerlane.core.database import Row, fetch_rows
from dealerlane.core.history_paging import fetch_history_page
from dealerlane.core.paging import Page
from dealerlane.core.search import build_number_filter
from dealerlane.core.tables import get_columns
from dealerlane.master_data.dealer import select_dealer_name
from dealerlane.master_data.organisation import User
from dealerlane.orders.fulfilment import can_void_shipment
from dealerlane.orders.lines import load_lines
from dealerlane.orders.models import Order
from dealerlane.shipments.models import LogisticsEvent, Shipment, ShipmentLine, ShipmentStatus
from dealerlane.shipments.schemas import (
    ShipmentAction,
    ShipmentOutput,
    ShipmentQuery,
    ShipmentRowOutput,
)

SHIPMENT_ROWS = select(*get_columns(Shipment), select_dealer_name(col(Shipment.dealer_id)))
SHIPMENT_DETAILS = SHIPMENT_ROWS.add_columns(
    col(Order.delivery_address), col(Order.requested_date)
).join_from(Shipment, Order, col(Order.id) == Shipment.order_id)
SHIPMENT_LINES = (
    select(
        *get_columns(ShipmentLine),
        (col(ShipmentLine.unit_price) * ShipmentLine.qty).label("amount"),
        col(Product.name).label("product_name"),
        col(Product.code).label("product_code"),
        col(Product.unit),
    )
    .join_from(ShipmentLine, Product)
    .where(col(ShipmentLine.shipment_id) == bindparam("shipment_id"))
    .order_by(col(ShipmentLine.line_index))
)
EVENTS = (
    select(*get_columns(LogisticsEvent), col(User.name).label("user_name"))
    .join_from(LogisticsEvent, User)
    .where(col(LogisticsEvent.shipment_id) == bindparam("shipment_id"))
    .order_by(col(LogisticsEvent.occurred_at), col(LogisticsEvent.id))
)
SEARCHED_CODES = [
    col(Shipment.shipment_number),
    col(Shipment.order_number),
    col(Shipment.tracking_number),
]


async def list_shipments(context: Context, query: ShipmentQuery) -> Page[ShipmentRowOutput]:
    scope = await build_list_scope(context, Shipment, query.dealer_id, is_search=bool(query.search))
    statement = SHIPMENT_ROWS.where(scope)
    if query.order_id:
        await load_record(context, Order, query.order_id)
        statement = statement.where(col(Shipment.order_id) == query.order_id)
    if query.status:
        statement = statement.where(col(Shipment.status) == query.status)
    if query.search:
        is_match = build_number_filter(query.search, SEARCHED_CODES)
        if not context.user.is_dealer:
            is_match |= await build_dealer_name_filter(
                context, col(Shipment.dealer_id), query.search
            )
        statement = statement.where(is_match)
    page = await fetch_history_page(context.session, statement, query, [col(Shipment.id)])
    return Page[ShipmentRowOutput].model_validate(page)


async def list_allowed_actions(context: Context, shipment: Row) -> list[ShipmentAction]:
    if shipment["status"] is not ShipmentStatus.IN_TRANSIT:
        return []
    actions: list[ShipmentAction] = []
    if context.user.has_permission(Permission.SHIPMENT_CONFIRM):
        actions.append("deliver")
    if context.user.has_permission(Permission.SHIPMENT_MANAGE):
        actions.append("addEvent")
        order_lines = await load_lines(context.session, shipment["order_id"])
        quantities = {line["product_id"]: line["qty"] for line in shipment["lines"]}
        if shipment["invoice_id"] is None and can_void_shipment(order_lines, quantities):
            actions.append("void")
    return actions


async def get_shipment(context: Context, shipment_id: UUID) -> ShipmentOutput:
    shipment = await load_row(context, SHIPMENT_DETAILS, Shipment, shipment_id)
    params = {"shipment_id": shipment_id}
    shipment["lines"] = await fetch_rows(context.session, SHIPMENT_LINES, params)
    shipment["events"] = await fetch_rows(context.session, EVENTS, params)
    shipment["allowed_actions"] = await list_allowed_actions(context, shipment)
    return ShipmentOutput.model_validate(shipment)
