"""Base class and column helpers for tables."""

import secrets
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Enum, Index, Numeric, Text, inspect, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.sql.elements import KeyedColumnElement, TextClause
from sqlmodel import Field, SQLModel

from dealerlane.core.clock import get_current_time

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def generate_id() -> UUID:
    """Return a UUIDv7 from the business clock, so that ordering by id is ordering by creation."""
    milliseconds, fraction = divmod(get_current_time().timestamp() * 1000, 1)
    high_bits = int(milliseconds) << 16 | 0x7000 | int(fraction * 4096)
    return UUID(int=high_bits << 64 | 1 << 63 | secrets.randbits(62))


def get_first_id_at(instant: datetime) -> UUID:
    """Return the lower bound of the ids that are generated from `instant` on."""
    return UUID(int=int(instant.timestamp() * 1000) << 80)


class Record(SQLModel):
    id: UUID = Field(default_factory=generate_id, primary_key=True)
    created_at: datetime = Field(default_factory=get_current_time)


def declare_money(**options: Any) -> Any:
    return Field(sa_type=Numeric(18, 2), **options)


def declare_enum(enum_class: type[StrEnum], **options: Any) -> Any:
    """Store the API value as text, so that a new member needs no migration."""
    values = [member.value for member in enum_class]
    column_type = Enum(enum_class, native_enum=False, length=32, values_callable=lambda _: values)
    return Field(sa_type=column_type, **options)


def declare_text_list() -> Any:
    return Field(sa_type=ARRAY(Text), default_factory=list)


def declare_json(**options: Any) -> Any:
    return Field(sa_type=JSONB, **options)


def declare_unique(
    name: str,
    *columns: str | TextClause,
    field: str | None = None,
    code: str = "duplicate",
    message: str | None = None,
    where: str | None = None,
) -> Index:
    """Declare a unique index whose violation answers 409 with `code`, beside the JSON `field`."""
    return Index(
        name,
        *columns,
        unique=True,
        postgresql_where=text(where) if where else None,
        info={"field": field, "code": code, "message": message},
    )


def get_columns(model: type[SQLModel]) -> list[KeyedColumnElement[Any]]:
    return list(inspect(model, raiseerr=True).columns)
