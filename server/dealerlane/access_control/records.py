"""Loads and locks single records. An id outside the user's scope answers 404, like a missing one.

Writers lock the dealer first, then the process, then the record.
"""

from functools import lru_cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.access_control.templates import get_template, get_template_params
from dealerlane.core.database import AnySelect, Row, Session, fetch_row
from dealerlane.core.errors import NotFoundError
from dealerlane.core.tables import Record
from dealerlane.master_data.dealer import Dealer

RecordType = TypeVar("RecordType", bound=Record)


@lru_cache(maxsize=512)
def select_record(
    model: type[Record], template: Principal | None, is_locking: bool
) -> SelectOfScalar[Any]:
    statement = select(model).where(model.id == bindparam("record_id"))
    if template:
        statement = statement.where(get_scope_filter(template, model))
    if not is_locking:
        return statement
    # FOR NO KEY UPDATE lets other transactions insert rows that refer to this one.
    locking_statement = statement.with_for_update(of=model, key_share=True)
    return locking_statement.execution_options(populate_existing=True)


async def fetch_record(
    session: Session,
    user: Principal | None,
    model: type[RecordType],
    record_id: UUID,
    *,
    field: str | None,
    is_locking: bool,
) -> RecordType:
    """Without a `user`, no row scope applies."""
    statement = select_record(model, user and get_template(user), is_locking)
    params = {"record_id": record_id, **(get_template_params(user) if user else {})}
    record: RecordType | None = (await session.exec(statement, params=params)).first()
    if record is None:
        raise NotFoundError(model, record_id, field=field)
    return record


async def load_record(
    context: Context, model: type[RecordType], record_id: UUID, *, field: str | None = None
) -> RecordType:
    """`field` names the body field that held `record_id`."""
    session, user = context.session, context.user
    return await fetch_record(session, user, model, record_id, field=field, is_locking=False)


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
    session: Session, model: type[RecordType], record_id: UUID
) -> RecordType:
    """Lock and re-read a record that the caller has a right to, such as a reviewer's."""
    return await fetch_record(session, None, model, record_id, field=None, is_locking=True)


async def lock_record(
    context: Context, model: type[RecordType], record_id: UUID, *, field: str | None = None
) -> RecordType:
    session, user = context.session, context.user
    return await fetch_record(session, user, model, record_id, field=field, is_locking=True)


async def lock_dealer_record(
    context: Context, model: type[RecordType], record_id: UUID, *, field: str | None = None
) -> tuple[Dealer, RecordType]:
    """Lock a record's dealer and then the record."""
    record = await load_record(context, model, record_id, field=field)
    dealer = await lock_record(context, Dealer, vars(record)["dealer_id"], field=field)
    return dealer, await lock_unscoped_record(context.session, model, record_id)
