"""What a price request amounts to today, as SQL expressions on `PriceRequest`."""

from enum import StrEnum

from sqlalchemy import ColumnElement, case, exists, tuple_
from sqlalchemy.orm import aliased
from sqlmodel import col

from dealerlane.catalog.validity import TODAY
from dealerlane.pricing.models import PriceKind, PriceRequest, PriceState


class PriceStatus(StrEnum):
    IN_REVIEW = "inReview"
    IN_FORCE = "inForce"
    UPCOMING = "upcoming"
    EXPIRED = "expired"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    USED_UP = "usedUp"
    REPLACED = "replaced"
    REVOKED = "revoked"


Successor = aliased(PriceRequest)


def build_valid_today_filter(price: type[PriceRequest]) -> ColumnElement[bool]:
    is_approved = col(price.state) == PriceState.APPROVED
    return is_approved & TODAY.between(col(price.valid_from), col(price.valid_to))


def build_successor_filter(*filters: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match a price with a `Successor` of its kind and, if it is standing, of its minimum."""
    return (
        exists()
        .where(
            col(Successor.dealer_id) == PriceRequest.dealer_id,
            col(Successor.product_id) == PriceRequest.product_id,
            col(Successor.kind) == PriceRequest.kind,
            (col(Successor.kind) == PriceKind.SPECIAL) | (col(Successor.qty) == PriceRequest.qty),
            *filters,
        )
        .correlate(PriceRequest)
    )


IS_VALID_TODAY = build_valid_today_filter(PriceRequest)
# While valid, a standing price replaces those of the same minimum that were approved before it.
IS_REPLACED = build_successor_filter(
    col(Successor.kind) == PriceKind.STANDING,
    build_valid_today_filter(Successor),
    tuple_(col(Successor.approved_at), col(Successor.id))
    > tuple_(col(PriceRequest.approved_at), col(PriceRequest.id)),
)
HAS_QUOTA_LEFT = col(PriceRequest.reserved_qty) < PriceRequest.qty

STATUS_BY_STATE = {
    PriceState.PENDING: PriceStatus.IN_REVIEW,
    PriceState.REJECTED: PriceStatus.REJECTED,
    PriceState.WITHDRAWN: PriceStatus.WITHDRAWN,
    PriceState.REVOKED: PriceStatus.REVOKED,
}
IS_APPROVED = col(PriceRequest.state) == PriceState.APPROVED
# Mutually exclusive, and each starts with the indexed `state`.
STATUS_FILTERS = {
    **{status: col(PriceRequest.state) == state for state, status in STATUS_BY_STATE.items()},
    PriceStatus.EXPIRED: IS_APPROVED & (col(PriceRequest.valid_to) < TODAY),
    PriceStatus.UPCOMING: IS_APPROVED & (col(PriceRequest.valid_from) > TODAY),
    PriceStatus.USED_UP: IS_VALID_TODAY & ~HAS_QUOTA_LEFT,
    PriceStatus.REPLACED: IS_VALID_TODAY & IS_REPLACED,
    PriceStatus.IN_FORCE: IS_VALID_TODAY & HAS_QUOTA_LEFT & ~IS_REPLACED,
}
PRICE_STATUS = case(*((is_match, status.value) for status, is_match in STATUS_FILTERS.items()))
