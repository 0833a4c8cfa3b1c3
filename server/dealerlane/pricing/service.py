"""Requests, decides and revokes prices."""

from uuid import UUID

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.records import load_record, lock_record, lock_unscoped_record
from dealerlane.catalog.models import Product
from dealerlane.catalog.offer import load_products_with_offer
from dealerlane.core.clock import get_business_date, get_current_time
from dealerlane.core.database import Session, save_records
from dealerlane.core.date_checks import check_not_past
from dealerlane.core.errors import (
    ConflictError,
    InvalidInputError,
    NoPermissionError,
    NotFoundError,
    WrongStateError,
)
from dealerlane.core.money import calculate_discount_percent
from dealerlane.core.tables import generate_id
from dealerlane.master_data.dealer import Dealer, check_not_suspended
from dealerlane.notifications.models import MessageKind, RecordType
from dealerlane.notifications.schemas import MessageParams
from dealerlane.notifications.service import find_dealer_recipients, send_message
from dealerlane.pricing.models import PriceKind, PriceRequest, PriceState
from dealerlane.pricing.schemas import PriceRequestInput
from dealerlane.processes.models import Process, ProcessType
from dealerlane.processes.schemas import ApprovalInput
from dealerlane.processes.service import start_process


def require_dealer_id(user: Principal, dealer_id: UUID | None) -> UUID:
    if resolved_id := dealer_id or user.dealer_id:
        return resolved_id
    raise InvalidInputError("required", "dealerId is required for staff", field="dealerId")


async def load_offered_product(session: Session, dealer_id: UUID, product_id: UUID) -> Product:
    products, offered_ids = await load_products_with_offer(session, dealer_id, [product_id])
    if product_id not in products:
        raise NotFoundError(Product, product_id, field="productId")
    if product_id not in offered_ids:
        message = f"productId={product_id} is not on offer to dealer_id={dealer_id}"
        raise InvalidInputError("pricedProductNotOnOffer", message, field="productId")
    return products[product_id]


def check_price_terms(body: PriceRequestInput, product: Product) -> None:
    if body.kind is PriceKind.SPECIAL and body.price > product.list_price:
        message = f"A special price={body.price} exceeds listPrice={product.list_price}"
        params = {"listPrice": product.list_price}
        raise InvalidInputError("specialAboveList", message, params, field="price")
    if body.valid_to < body.valid_from:
        message = f"validTo={body.valid_to} is before validFrom={body.valid_from}"
        raise InvalidInputError("validToBeforeValidFrom", message, field="validTo")
    check_not_past(body.valid_to, "validTo")


async def request_price(context: Context, body: PriceRequestInput) -> PriceRequest:
    dealer_id = require_dealer_id(context.user, body.dealer_id)
    check_not_suspended(await lock_record(context, Dealer, dealer_id, field="dealerId"))
    product = await load_offered_product(context.session, dealer_id, body.product_id)
    check_price_terms(body, product)

    process = await start_process(
        context,
        ProcessType(body.kind),
        generate_id(),
        dealer_id=dealer_id,
        subject=product.name,
        amount=body.price,
        summary={"discountPercent": calculate_discount_percent(product.list_price, body.price)},
    )
    price = PriceRequest(
        **body.get_sent_values() | {"dealer_id": dealer_id},
        id=process.ref_id,
        list_price=product.list_price,
        process_id=process.id,
        is_dealer_initiated=context.user.is_dealer,
    )
    await save_records(context.session, price)
    return price


async def approve_price(context: Context, process: Process, _: ApprovalInput) -> None:
    price = await lock_unscoped_record(context.session, PriceRequest, process.ref_id)
    if price.valid_to < get_business_date():
        message = f"price_request_id={price.id} expired on valid_to={price.valid_to}"
        raise ConflictError("priceExpired", message)
    price.state = PriceState.APPROVED
    price.approved_at = get_current_time()
    price.approved_by_id = context.user.id
    # A dealer hears of its own request from the review, but never sees one that staff started.
    if not process.is_dealer_initiated:
        await send_message(
            context.session,
            await find_dealer_recipients(context.session, price.dealer_id, Permission.PRICE_READ),
            MessageKind.PRICE_GRANTED,
            RecordType.PRICE,
            price.id,
            MessageParams(subject=process.subject, amount=price.price),
        )


async def decline_price(context: Context, process: Process) -> None:
    price = await lock_unscoped_record(context.session, PriceRequest, process.ref_id)
    price.state = PriceState(process.state)


def may_revoke_price(user: Principal, price: PriceRequest) -> bool:
    is_approver = price.approved_by_id == user.id and user.has_permission(Permission.PROCESS_REVIEW)
    return is_approver or user.has_permission(Permission.PRICE_REVOKE)


def is_price_revocable(price: PriceRequest) -> bool:
    return price.state is PriceState.APPROVED and price.valid_to >= get_business_date()


async def revoke_price(context: Context, price_id: UUID, reason: str) -> None:
    """Orders that are already submitted keep the price, since their lines store it."""
    session, user = context.session, context.user
    dealer_id = (await load_record(context, PriceRequest, price_id)).dealer_id
    dealer = await lock_unscoped_record(session, Dealer, dealer_id)
    price = await lock_unscoped_record(session, PriceRequest, price_id)
    if not may_revoke_price(user, price):
        raise NoPermissionError(f"user_id={user.id} did not approve price_request_id={price_id}")
    if not is_price_revocable(price):
        raise WrongStateError(f"price_request_id={price_id} is not approved, or has expired")

    price.state = PriceState.REVOKED
    price.revoked_at = get_current_time()
    price.revoked_by_id = user.id
    price.revocation_reason = reason

    product = await session.get_one(Product, price.product_id)
    dealer_user_ids = await find_dealer_recipients(session, dealer.id, Permission.PRICE_READ)
    await send_message(
        session,
        {dealer.owner_id, *dealer_user_ids} - {user.id},
        MessageKind.PRICE_REVOKED,
        RecordType.PRICE,
        price.id,
        MessageParams(
            actor_name=user.name, subject=product.name, dealer_name=dealer.name, amount=price.price
        ),
    )
