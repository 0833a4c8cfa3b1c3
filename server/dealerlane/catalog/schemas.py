from typing import Annotated
from uuid import UUID

from pydantic import Field

from dealerlane.core.fields import Code, Name, PositiveAmount, single_line
from dealerlane.core.schemas import ApiModel, InputModel, Money

Unit = Annotated[str, Field(min_length=1, max_length=12), single_line]


class ProductLineInput(InputModel):
    name: Name


class ProductLineOutput(ApiModel):
    id: UUID
    name: str
    is_archived: bool


class ProductInput(InputModel):
    code: Code
    name: Name
    product_line_id: UUID
    list_price: PositiveAmount
    unit: Unit


class ProductOutput(ApiModel):
    id: UUID
    code: str
    name: str
    product_line_id: UUID
    list_price: Money
    unit: str
    is_archived: bool
