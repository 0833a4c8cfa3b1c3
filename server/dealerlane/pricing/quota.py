"""Special-price quota, as quantities by price request id. Callers hold the dealer's lock."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import update
from sqlmodel import col

from dealerlane.core.database import Session
from dealerlane.pricing.models import PriceRequest


async def reserve_quota(session: Session, quantities: Mapping[UUID, int]) -> None:
    for price_request_id, qty in quantities.items():
        await session.exec(
            update(PriceRequest)
            .where(col(PriceRequest.id) == price_request_id)
            .values(reserved_qty=PriceRequest.reserved_qty + qty)
        )


async def release_quota(session: Session, quantities: Mapping[UUID, int]) -> None:
    await reserve_quota(session, {price_id: -qty for price_id, qty in quantities.items()})
