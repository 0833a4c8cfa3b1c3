from datetime import date
from uuid import UUID

from dealerlane.core.fields import BusinessDate, Name
from dealerlane.core.schemas import ApiModel, InputModel, Money
from dealerlane.pricing.models import PriceSource


class AuthorisationInput(InputModel):
    dealer_id: UUID
    product_line_id: UUID
    region: Name
    valid_to: BusinessDate


class AuthorisationOutput(ApiModel):
    id: UUID
    dealer_id: UUID
    product_line_id: UUID
    region: str
    valid_to: date


class OfferedProductOutput(ApiModel):
    """A product with the price that the dealer pays today for one unit."""

    id: UUID
    code: str
    name: str
    unit: str
    product_line_name: str
    list_price: Money
    unit_price: Money
    price_source: PriceSource
