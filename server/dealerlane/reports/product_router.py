from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlmodel import col

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.core.paging import Page, PageQuery
from dealerlane.core.routing import create_router
from dealerlane.master_data.dealer import Dealer
from dealerlane.orders.models import OrderLine
from dealerlane.pricing.models import PriceRequest
from dealerlane.reports import product_catalog, product_detail, product_expiry
from dealerlane.reports.product_catalog import CatalogQuery, CatalogRowOutput
from dealerlane.reports.product_detail import DealerProductDetailOutput
from dealerlane.reports.product_expiry import ExpiryPage, ExpiryQuery
from dealerlane.reports.product_purchases import PurchaseOutput, list_purchases

router = create_router("reports")

PriceContext = Annotated[Context, require_permission(Permission.PRICE_READ)]
OrderContext = Annotated[Context, require_permission(Permission.ORDER_READ)]
RenewContext = Annotated[Context, require_permission(Permission.AUTHORISATION_MANAGE)]


@router.get("/dealers/{dealer_id}/catalog")
async def list_dealer_catalog(
    context: PriceContext, dealer_id: UUID, query: Annotated[CatalogQuery, Query()]
) -> Page[CatalogRowOutput]:
    """The dealer's products by authorised line, the line that ends first at the top."""
    return await product_catalog.list_catalog(context, dealer_id, query)


@router.get("/dealers/{dealer_id}/products/{product_id}")
async def get_dealer_product(
    context: PriceContext, dealer_id: UUID, product_id: UUID
) -> DealerProductDetailOutput:
    return await product_detail.get_dealer_product(context, dealer_id, product_id)


@router.get("/dealers/{dealer_id}/products/{product_id}/purchases")
async def list_product_purchases(
    context: OrderContext, dealer_id: UUID, product_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[PurchaseOutput]:
    await load_record(context, Dealer, dealer_id)
    return await list_purchases(context, dealer_id, product_id, query)


@router.get("/price-requests/{price_id}/purchases")
async def list_price_purchases(
    context: OrderContext, price_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[PurchaseOutput]:
    """The order lines that took this price."""
    price = await load_record(context, PriceRequest, price_id)
    has_price = col(OrderLine.price_request_id) == price.id
    return await list_purchases(context, price.dealer_id, price.product_id, query, has_price)


@router.get("/expiries")
async def list_expiries(
    context: RenewContext, query: Annotated[ExpiryQuery, Query()]
) -> ExpiryPage:
    """Authorisations and prices that end within 30 days, the earliest first."""
    return await product_expiry.list_expiries(context, query)
