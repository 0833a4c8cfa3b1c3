from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_
from sqlmodel import SQLModel, col

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.search import build_reference_filter, build_search_filter
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import Side


async def build_list_scope(
    context: Context, model: type[SQLModel], dealer_id: UUID | None, *, is_search: bool = False
) -> ColumnElement[bool]:
    """Match the rows in scope, or only those of `dealer_id`. A dealer out of scope answers 404.

    Set `is_search` for a search in a large table that is scoped by dealer.
    """
    column, is_in_scope = vars(model)["dealer_id"], get_scope_filter(context.user, model)
    if dealer_id:
        await load_record(context, Dealer, dealer_id)
        return and_(is_in_scope, column == dealer_id)
    if is_search and context.user.side is Side.SALES:
        # With a subquery, PostgreSQL may repeat the search in the trigram index for each dealer.
        dealer_scope = get_scope_filter(context.user, Dealer)
        return await build_reference_filter(context.session, column, Dealer, dealer_scope)
    return is_in_scope


async def build_dealer_name_filter(
    context: Context, dealer_id: SQLColumnExpression[Any], term: str
) -> ColumnElement[bool]:
    """Match the rows whose `dealer_id` is a dealer in scope with `term` in its name."""
    filters = (
        get_scope_filter(context.user, Dealer),
        build_search_filter(term, [col(Dealer.name)]),
    )
    return await build_reference_filter(context.session, dealer_id, Dealer, *filters)
