"""One product of one dealer."""

from typing import Literal
from uuid import UUID

from sqlalchemy import exists, select
from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.records import load_record, load_row
from dealerlane.authorisations.queries import load_authorisations
from dealerlane.authorisations.schemas import AuthorisationOutput
from dealerlane.catalog.models import Authorisation, Product
from dealerlane.catalog.offer import IS_ON_OFFER, get_offer_params
from dealerlane.core.database import Row
from dealerlane.core.tables import get_columns
from dealerlane.master_data.dealer import Dealer
from dealerlane.reports.product_figures import (
    DealerProductOutput,
    build_excluded_filter,
    describe_products,
)
from dealerlane.reports.product_purchases import PurchaseSummaryOutput, summarize_purchases

ProductAction = Literal["order", "requestPrice", "renew", "exclude", "restore"]


class DealerProductDetailOutput(DealerProductOutput):
    dealer_id: UUID
    dealer_name: str
    is_archived: bool
    is_on_offer: bool
    authorisation: AuthorisationOutput | None
    purchases: PurchaseSummaryOutput
    allowed_actions: list[ProductAction]


def list_allowed_actions(
    user: Principal, dealer: Dealer, product: Row, has_authorisation: bool
) -> list[ProductAction]:
    is_orderable = product["is_on_offer"] and dealer.suspension_reason is None
    may_manage = user.has_permission(Permission.AUTHORISATION_MANAGE)
    is_allowed: dict[ProductAction, bool] = {
        "order": is_orderable and user.has_permission(Permission.ORDER_CREATE),
        "requestPrice": is_orderable and user.has_permission(Permission.PRICE_REQUEST),
        "renew": may_manage and has_authorisation,
        "exclude": may_manage and product["is_on_offer"],
        "restore": may_manage and product["is_excluded"],
    }
    return [action for action in is_allowed if is_allowed[action]]


async def load_dealer_product(context: Context, dealer_id: UUID, product_id: UUID) -> Row:
    statement = select(
        *get_columns(Product),
        IS_ON_OFFER.label("is_on_offer"),
        build_excluded_filter(dealer_id).label("is_excluded"),
    ).params(get_offer_params(dealer_id))
    if not context.user.is_dealer:
        return await load_row(context, statement, Product, product_id)
    # A dealer sees only lines that it has held, and is not told of an exclusion as such.
    was_authorised = exists().where(
        col(Authorisation.dealer_id) == dealer_id,
        col(Authorisation.product_line_id) == Product.product_line_id,
    )
    product = await load_row(context, statement.where(was_authorised), Product, product_id)
    return product | {"is_excluded": False}


async def get_dealer_product(
    context: Context, dealer_id: UUID, product_id: UUID
) -> DealerProductDetailOutput:
    dealer = await load_record(context, Dealer, dealer_id)
    product = await load_dealer_product(context, dealer_id, product_id)
    figures = (await describe_products(context, dealer_id, [product]))[product_id]
    authorisations = await load_authorisations(
        context,
        col(Authorisation.dealer_id) == dealer_id,
        col(Authorisation.product_line_id) == product["product_line_id"],
    )
    return DealerProductDetailOutput(
        **dict(figures),
        dealer_id=dealer.id,
        dealer_name=dealer.name,
        is_archived=product["is_archived"],
        is_on_offer=product["is_on_offer"],
        authorisation=authorisations[0] if authorisations else None,
        purchases=await summarize_purchases(context.session, dealer_id, product_id),
        allowed_actions=list_allowed_actions(context.user, dealer, product, bool(authorisations)),
    )
