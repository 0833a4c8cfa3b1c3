"""The dealer, month and search filters that the finance lists and totals share."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression
from sqlmodel import SQLModel

from dealerlane.access_control.dealer_filters import build_dealer_name_filter, build_list_scope
from dealerlane.access_control.principals import Context
from dealerlane.core.clock import get_month_range
from dealerlane.core.search import build_number_filter
from dealerlane.finance.schemas import FinanceQuery


def build_month_filter(date_column: SQLColumnExpression[Any], month: str) -> ColumnElement[bool]:
    first_day, next_first_day = get_month_range(month)
    return (date_column >= first_day) & (date_column < next_first_day)


async def build_list_filters(
    context: Context,
    model: type[SQLModel],
    query: FinanceQuery,
    number_columns: Sequence[SQLColumnExpression[Any]] = (),
) -> list[ColumnElement[bool]]:
    """Apply scope, `dealer_id` and `search` to a statement on `model`."""
    dealer_id = vars(model)["dealer_id"]
    filters = [
        await build_list_scope(context, model, query.dealer_id, is_search=bool(query.search))
    ]
    if query.search:
        is_match = await build_dealer_name_filter(context, dealer_id, query.search)
        if number_columns:
            is_match |= build_number_filter(query.search, number_columns)
        filters.append(is_match)
    return filters
