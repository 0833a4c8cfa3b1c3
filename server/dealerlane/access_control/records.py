"""Loads and locks single records. An id outside the user's scope answers 404, like a missing one.

Writers lock the dealer first, then the process, then the record.
"""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from dealerlane.access_control.principals import Context
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.database import AnySelect, Row, Session, fetch_row
from dealerlane.core.errors import NotFoundError
from dealerlane.core.tables import Record
from dealerlane.master_data.dealer import Dealer

RecordType = TypeVar("RecordType", bound=Record)


async def load_record(
    context: Context, model: type[RecordType], record_id: UUID, *, field: str | None = None
) -> RecordType:
    """`field` names the body field that held `record_id`."""
    statement = select(model).where(model.id == record_id, get_scope_filter(context.user, model))
    record = (await context.session.exec(statement)).first()
    if record is None:
        raise NotFoundError(model, record_id, field=field)
    return record


async def load_row(
    context: Context, statement: AnySelect, model: type[Record], record_id: UUID
) -> Row:
    """Like `load_record`, for a `statement` that selects columns from `model` and its joins."""
    filters = (col(model.id) == record_id, get_scope_filter(context.user, model))
    row = await fetch_row(context.session, statement.where(*filters))
    if row is None:
        raise NotFoundError(model, record_id)
    return row


async def lock_unscoped_record(
    session: Session,
    model: type[RecordType],
    record_id: UUID,
    *filters: ColumnElement[bool],
    field: str | None = None,
) -> RecordType:
    """Lock and re-read a record that the caller has a right to, such as a reviewer's."""
    statement = (
        select(model)
        .where(model.id == record_id, *filters)
        # FOR NO KEY UPDATE lets other transactions insert rows that refer to this one.
        .with_for_update(of=model, key_share=True)
        .execution_options(populate_existing=True)
    )
    record = (await session.exec(statement)).first()
    if record is None:
        raise NotFoundError(model, record_id, field=field)
    return record


async def lock_record(
    context: Context, model: type[RecordType], record_id: UUID, *, field: str | None = None
) -> RecordType:
    scope_filter = get_scope_filter(context.user, model)
    return await lock_unscoped_record(context.session, model, record_id, scope_filter, field=field)


async def lock_dealer_record(
    context: Context, model: type[RecordType], record_id: UUID, *, field: str | None = None
) -> tuple[Dealer, RecordType]:
    """Lock a record's dealer and then the record."""
    record = await load_record(context, model, record_id, field=field)
    dealer = await lock_record(context, Dealer, vars(record)["dealer_id"], field=field)
    return dealer, await lock_unscoped_record(context.session, model, record_id)
