"""Prices, stores and loads the lines of an order."""

from collections import Counter
from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlmodel import col

from dealerlane.catalog.models import Product
from dealerlane.catalog.offer import load_products_with_offer
from dealerlane.core.database import Session, fetch_rows, insert_rows
from dealerlane.core.errors import ConflictError, InvalidInputError, NotFoundError
from dealerlane.core.money import MAX_AMOUNT, ZERO
from dealerlane.core.tables import get_columns
from dealerlane.orders.models import Order, OrderLine
from dealerlane.orders.schemas import LineInput, OrderLineOutput, PricedLine
from dealerlane.pricing.models import PriceSource
from dealerlane.pricing.resolution import load_prices_in_force, resolve_unit_price

ORDER_LINES = (
    select(
        *get_columns(OrderLine),
        col(Product.name).label("product_name"),
        col(Product.code).label("product_code"),
        col(Product.unit),
    )
    .join_from(OrderLine, Product)
    .where(col(OrderLine.order_id) == bindparam("order_id"))
    .order_by(col(OrderLine.line_index))
)
STORED_LINE_FIELDS = PricedLine.model_fields.keys() & OrderLine.model_fields.keys()


def calculate_total(lines: Sequence[PricedLine]) -> Decimal:
    return sum((line.amount for line in lines), ZERO)


def count_quota(lines: Sequence[PricedLine]) -> Counter[UUID]:
    """Return the special-price quota that `lines` use, by price request id."""
    return Counter(
        {
            line.price_request_id: line.qty
            for line in lines
            if line.price_request_id and line.price_source is PriceSource.SPECIAL
        }
    )


def check_expected_total(lines: Sequence[PricedLine], expected_total: Decimal | None) -> None:
    total = calculate_total(lines)
    if expected_total is not None and expected_total != total:
        message = f"total={total} differs from expectedTotal={expected_total}"
        raise ConflictError("totalChanged", message, {"total": total})


async def price_lines(
    session: Session,
    dealer_id: UUID,
    lines: Sequence[LineInput],
    current_lines: Sequence[PricedLine] = (),
    field: str = "lines",
) -> list[PricedLine]:
    """Price `lines` at today's prices.

    In an order change, a line of `current_lines` that is unchanged or reduced keeps its price
    while it meets that price's minimum, and their reserved quota counts as available.
    """
    product_ids = [line.product_id for line in lines]
    products, offered_ids = await load_products_with_offer(session, dealer_id, product_ids)
    prices = await load_prices_in_force(session, dealer_id, product_ids)
    current_by_product = {line.product_id: line for line in current_lines}
    own_quota = count_quota(current_lines)

    priced_lines = []
    for index, line in enumerate(lines):
        current = current_by_product.get(line.product_id)
        if current and current.minimum_qty <= line.qty <= current.qty:
            priced_lines.append(PricedLine(**dict(current) | {"qty": line.qty}))
            continue
        product_field = f"{field}.{index}.productId"
        if line.product_id not in products:
            raise NotFoundError(Product, line.product_id, field=product_field)
        if line.product_id not in offered_ids:
            message = f"productId={line.product_id} is not on offer to dealer_id={dealer_id}"
            raise InvalidInputError("productNotOnOffer", message, field=product_field)
        product = products[line.product_id]
        price = resolve_unit_price(product.list_price, prices[product.id], line.qty, own_quota)
        priced_lines.append(
            PricedLine(
                product_id=product.id,
                product_name=product.name,
                product_code=product.code,
                unit=product.unit,
                qty=line.qty,
                list_price=product.list_price,
                unit_price=price.unit_price,
                price_source=price.price_source,
                price_request_id=price.price_request_id,
                minimum_qty=price.minimum_qty,
            )
        )

    if calculate_total(priced_lines) > MAX_AMOUNT:
        message = f"total exceeds max={MAX_AMOUNT}"
        raise InvalidInputError("totalTooLarge", message, {"max": MAX_AMOUNT}, field=field)
    return priced_lines


def summarize_lines(lines: Sequence[PricedLine]) -> dict[str, Any]:
    """Return the fields of `Order` that derive from its lines."""
    return {
        "total": calculate_total(lines),
        "line_count": len(lines),
        "first_product_name": lines[0].product_name,
    }


async def insert_lines(session: Session, order: Order, lines: Sequence[PricedLine]) -> None:
    rows = [
        {name: getattr(line, name) for name in STORED_LINE_FIELDS}
        | {"order_id": order.id, "dealer_id": order.dealer_id, "line_index": index}
        for index, line in enumerate(lines)
    ]
    await insert_rows(session, OrderLine, rows)


async def replace_lines(session: Session, order: Order, lines: Sequence[PricedLine]) -> None:
    order.sqlmodel_update(summarize_lines(lines))
    await session.exec(delete(OrderLine).where(col(OrderLine.order_id) == order.id))
    await insert_lines(session, order, lines)


async def load_lines(session: Session, order_id: UUID) -> list[OrderLineOutput]:
    rows = await fetch_rows(session, ORDER_LINES, {"order_id": order_id})
    return [OrderLineOutput.model_validate(row) for row in rows]


def to_line_inputs(lines: Sequence[PricedLine]) -> list[LineInput]:
    return [LineInput(product_id=line.product_id, qty=line.qty) for line in lines]
