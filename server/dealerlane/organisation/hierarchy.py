"""Queries on the tables whose rows refer to a parent: superiors and both kinds of department."""

from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Subquery, Text, cast, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Mapped
from sqlmodel import col

from dealerlane.core.database import AnySelect, Session, fetch_rows
from dealerlane.core.errors import InvalidInputError
from dealerlane.master_data.organisation import CrmDepartment, Department, User

Node = User | Department | CrmDepartment

PARENT_COLUMNS: dict[type[Node], Mapped[Any]] = {
    User: col(User.superior_id),
    Department: col(Department.parent_id),
    CrmDepartment: col(CrmDepartment.parent_id),
}


async def load_ancestor_ids(session: Session, model: type[Node], record_id: UUID) -> set[UUID]:
    """Return `record_id` and the ids of all rows above it."""
    nodes: AnySelect = select(col(model.id), PARENT_COLUMNS[model].label("parent_id"))
    chain = nodes.where(col(model.id) == record_id).cte(recursive=True)
    chain = chain.union(nodes.join(chain, chain.c.parent_id == model.id))
    return {row["id"] for row in await fetch_rows(session, select(chain.c.id))}


async def check_no_cycle(session: Session, record: Node, parent_id: UUID, field: str) -> None:
    if record.id in await load_ancestor_ids(session, type(record), parent_id):
        message = f"{field}={parent_id} is id={record.id} or one of its descendants"
        raise InvalidInputError("cycle", message, field=field)


def build_tree(model: type[Department | CrmDepartment]) -> Subquery:
    """Select each row's `id`, `depth` and depth-first `position`, with siblings by name."""
    segment = array([cast(col(model.name), Text), cast(col(model.id), Text)])
    roots = select(col(model.id), segment.label("path")).where(col(model.parent_id).is_(None))
    paths = roots.cte(recursive=True)
    children = select(col(model.id), paths.c.path + segment)
    paths = paths.union_all(children.join_from(model, paths, paths.c.id == model.parent_id))
    return select(
        paths.c.id,
        (func.cardinality(paths.c.path, type_=Integer) // 2 - 1).label("depth"),
        func.row_number(type_=Integer).over(order_by=paths.c.path).label("position"),
    ).subquery()
