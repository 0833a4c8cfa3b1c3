from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression
from sqlmodel import col

from dealerlane.access_control.principals import Context
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.search import build_reference_filter, build_search_filter
from dealerlane.master_data.dealer import Dealer


async def build_dealer_name_filter(
    context: Context, dealer_id: SQLColumnExpression[Any], term: str
) -> ColumnElement[bool]:
    """Match the rows whose `dealer_id` is a dealer in scope with `term` in its name."""
    filters = (
        get_scope_filter(context.user, Dealer),
        build_search_filter(term, [col(Dealer.name)]),
    )
    return await build_reference_filter(context.session, dealer_id, Dealer, *filters)
