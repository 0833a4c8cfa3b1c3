import unicodedata
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func, literal_column, or_

from dealerlane.core.normalization import compact_code, find_mobile

# Chinese company names hold brackets, such as （上海）, which keyboards type in either width.
FULL_WIDTH_BRACKETS = str.maketrans("()", "（）")


def build_like_pattern(term: str) -> str:
    escaped = term.replace("\\", "\\\\").replace("%", "\\%").replace("_", "\\_")
    return f"%{escaped}%"


def remove_hyphens(column: SQLColumnExpression[Any]) -> ColumnElement[str]:
    # Literals rather than parameters, so that an index on this expression applies.
    return func.replace(column, literal_column("'-'"), literal_column("''"))


def build_search_filter(
    term: str,
    text_columns: Sequence[SQLColumnExpression[Any]],
    code_columns: Sequence[SQLColumnExpression[Any]] = (),
) -> ColumnElement[bool]:
    """Match `term` in any column, ignoring case; in `code_columns` also spaces and hyphens."""
    folded_term = unicodedata.normalize("NFKC", term)
    text_terms = sorted({term, folded_term, folded_term.translate(FULL_WIDTH_BRACKETS)})
    code_term = find_mobile(term) or compact_code(term) or term
    return or_(
        *(column.ilike(build_like_pattern(text)) for column in text_columns for text in text_terms),
        *(remove_hyphens(column).ilike(build_like_pattern(code_term)) for column in code_columns),
    )
