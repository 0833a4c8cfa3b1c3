from typing import Annotated
from uuid import UUID

from fastapi import Query

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import lock_dealer_record
from dealerlane.core.paging import Page, PageQuery
from dealerlane.core.routing import create_router
from dealerlane.orders.fulfilment import close_remainder
from dealerlane.orders.models import Order
from dealerlane.orders.queries import get_order
from dealerlane.orders.schemas import OrderOutput
from dealerlane.shipments import queries, queue, service
from dealerlane.shipments.schemas import (
    LogisticsEventInput,
    ReasonInput,
    ShipmentFormOutput,
    ShipmentInput,
    ShipmentOutput,
    ShipmentQuery,
    ShipmentRowOutput,
    WaitingOrderOutput,
)

router = create_router("shipments")

ReadContext = Annotated[Context, require_permission(Permission.SHIPMENT_READ)]
ManageContext = Annotated[Context, require_permission(Permission.SHIPMENT_MANAGE)]
ConfirmContext = Annotated[Context, require_permission(Permission.SHIPMENT_CONFIRM)]
CloseContext = Annotated[Context, require_permission(Permission.ORDER_CLOSE)]


@router.get("/shipments")
async def list_shipments(
    context: ReadContext, query: Annotated[ShipmentQuery, Query()]
) -> Page[ShipmentRowOutput]:
    return await queries.list_shipments(context, query)


@router.post("/shipments", status_code=201)
async def create_shipment(context: ManageContext, body: ShipmentInput) -> ShipmentOutput:
    shipment = await service.create_shipment(context, body)
    return await queries.get_shipment(context, shipment.id)


@router.get("/shipments/queue")
async def list_waiting_orders(
    context: ManageContext, query: Annotated[PageQuery, Query()]
) -> Page[WaitingOrderOutput]:
    """Orders with something left to ship, the earliest `requestedDate` first."""
    return await queue.list_waiting_orders(context, query)


@router.get("/shipments/form")
async def prepare_shipment_form(
    context: ManageContext, order_id: Annotated[UUID, Query(alias="orderId")]
) -> ShipmentFormOutput:
    return await queue.prepare_shipment_form(context, order_id)


@router.get("/shipments/{shipment_id}")
async def get_shipment(context: ReadContext, shipment_id: UUID) -> ShipmentOutput:
    return await queries.get_shipment(context, shipment_id)


@router.post("/shipments/{shipment_id}/events")
async def add_logistics_event(
    context: ManageContext, shipment_id: UUID, body: LogisticsEventInput
) -> ShipmentOutput:
    await service.add_logistics_event(context, shipment_id, body)
    return await queries.get_shipment(context, shipment_id)


@router.post("/shipments/{shipment_id}/deliver")
async def deliver_shipment(context: ConfirmContext, shipment_id: UUID) -> ShipmentOutput:
    await service.deliver_shipment(context, shipment_id)
    return await queries.get_shipment(context, shipment_id)


@router.post("/shipments/{shipment_id}/void")
async def void_shipment(
    context: ManageContext, shipment_id: UUID, body: ReasonInput
) -> ShipmentOutput:
    await service.void_shipment(context, shipment_id, body.reason)
    return await queries.get_shipment(context, shipment_id)


@router.post("/orders/{order_id}/close")
async def close_order(context: CloseContext, order_id: UUID, body: ReasonInput) -> OrderOutput:
    """Closes the unshipped remainder of a `shipped` order."""
    dealer, order = await lock_dealer_record(context, Order, order_id)
    await close_remainder(context, dealer, order, body.reason)
    return await get_order(context, order_id)
