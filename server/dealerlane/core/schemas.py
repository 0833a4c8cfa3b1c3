"""Base classes for the JSON that the API reads and writes."""

from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, PlainSerializer
from pydantic.alias_generators import to_camel

from dealerlane.core.money import format_money

Money = Annotated[Decimal, PlainSerializer(format_money, return_type=str, when_used="json")]
Percent = Money


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class InputModel(ApiModel):
    """Refuses unknown fields: a misspelt `isDraft` must not submit an order."""

    model_config = ConfigDict(extra="forbid", from_attributes=False)

    def get_sent_values(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True, by_alias=False)


def declare_omittable(**options: Any) -> Any:
    """Declare a PATCH field that may be absent but not null. Read it with `get_sent_values`."""
    return Field(default_factory=lambda: None, **options)


class NamedReference(ApiModel):
    id: UUID
    name: str
