"""Search in the free text of large tables, through a generated column named `search_text`.

The column holds a row's texts in lower case and without hyphens, so a match is one LIKE. A space
follows each Chinese character, so that a trigram index can look up a word of two characters.
"""

import re
from typing import Any

from sqlalchemy import (
    ColumnElement,
    ColumnExpressionArgument,
    Computed,
    Index,
    SQLColumnExpression,
    String,
    func,
    or_,
    select,
)
from sqlmodel import Field, col

from dealerlane.core.normalization import compact_code
from dealerlane.core.search import TRIGRAM_LENGTH, build_indexed_match, escape_like, list_term_forms
from dealerlane.core.tables import Record

CHINESE_CHARACTER = r"([\u3400-\u9fff])"


def declare_search_text(*sql_expressions: str) -> Any:
    """Each of `sql_expressions` is a text of the row, and is not null."""
    # A term is one line, so it cannot match across two of the texts.
    text = " || chr(10) || ".join(sql_expressions)
    expression = (
        rf"regexp_replace(lower(replace({text}, '-', '')), '{CHINESE_CHARACTER}', '\1 ', 'g')"
    )
    return Field(
        default=None, sa_column_args=[Computed(expression, persisted=True)], nullable=False
    )


def declare_owner_index(owner_column: str, name: str | None = None, **options: Any) -> Index:
    """Lists one owner's rows by id, and searches them without reading the table.

    An index entry holds 2,700 bytes, which is enough for 600 characters of `search_text`.
    """
    return Index(name, owner_column, "id", postgresql_include=["search_text"], **options)


def separate_chinese_characters(text: str) -> str:
    return re.sub(CHINESE_CHARACTER, r"\1 ", text)


def build_text_filter(term: str, search_text: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    forms = {
        separate_chinese_characters(form.replace("-", "") or form) for form in list_term_forms(term)
    }
    return or_(*(build_indexed_match(search_text, form, func.lower) for form in sorted(forms)))


def build_indexed_text_filter(
    term: str, search_text: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """For a column with a trigram index, where a term without a trigram must start a word."""
    code_term = compact_code(term)
    has_trigram = len(separate_chinese_characters(code_term)) >= TRIGRAM_LENGTH
    if has_trigram or not code_term or code_term.isdecimal():
        return build_text_filter(term, search_text)
    start = func.lower(f"{escape_like(code_term)}%", type_=String)
    return search_text.like(start) | search_text.like("% " + start)


def build_owned_text_filter(
    term: str, model: type[Record], *owner_filters: ColumnExpressionArgument[bool]
) -> ColumnElement[bool]:
    """Search one owner's rows in a subquery, which reads `declare_owner_index` alone."""
    is_match = build_text_filter(term, vars(model)["search_text"])
    ids = select(col(model.id)).where(*owner_filters, is_match)
    return col(model.id).in_(ids.correlate(None))
