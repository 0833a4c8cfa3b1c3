"""The dealer, month and search filters that the finance lists and totals share."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression
from sqlmodel import SQLModel, col

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.clock import get_month_range
from dealerlane.core.search import build_search_filter
from dealerlane.finance.schemas import FinanceQuery
from dealerlane.master_data.dealer import Dealer


def build_month_filter(date_column: SQLColumnExpression[Any], month: str) -> ColumnElement[bool]:
    first_day, next_first_day = get_month_range(month)
    return (date_column >= first_day) & (date_column < next_first_day)


async def build_list_filters(
    context: Context,
    model: type[SQLModel],
    query: FinanceQuery,
    number_columns: Sequence[SQLColumnExpression[Any]] = (),
) -> list[ColumnElement[bool]]:
    """Apply scope, `dealer_id` and `search` to a statement that joins `model` to `Dealer`."""
    filters = [get_scope_filter(context.user, model)]
    if query.dealer_id:
        await load_record(context, Dealer, query.dealer_id)
        filters.append(col(Dealer.id) == query.dealer_id)
    if query.search:
        filters.append(build_search_filter(query.search, [col(Dealer.name)], number_columns))
    return filters
