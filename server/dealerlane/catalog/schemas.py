from typing import Annotated
from uuid import UUID

from pydantic import Field

from dealerlane.core.fields import Code, Name, PositiveAmount, single_line
from dealerlane.core.paging import PageQuery
from dealerlane.core.schemas import ApiModel, InputModel, Money, declare_omittable

Unit = Annotated[str, Field(min_length=1, max_length=12), single_line]


class ProductLineInput(InputModel):
    name: Name


class ProductLinePatch(InputModel):
    name: Name = declare_omittable()
    is_archived: bool = declare_omittable()


class ProductLineQuery(PageQuery):
    is_archived: bool = False


class ProductLineOutput(ApiModel):
    id: UUID
    name: str
    is_archived: bool
    product_count: int = Field(description="Products that are not archived")


class ProductInput(InputModel):
    code: Code
    name: Name
    product_line_id: UUID
    list_price: PositiveAmount
    unit: Unit


class ProductPatch(InputModel):
    code: Code = declare_omittable()
    name: Name = declare_omittable()
    product_line_id: UUID = declare_omittable()
    list_price: PositiveAmount = declare_omittable()
    unit: Unit = declare_omittable()
    is_archived: bool = declare_omittable()


class ProductQuery(ProductLineQuery):
    product_line_id: UUID | None = None


class ProductOutput(ApiModel):
    id: UUID
    code: str
    name: str
    product_line_id: UUID
    product_line_name: str
    list_price: Money
    unit: str
    is_archived: bool
