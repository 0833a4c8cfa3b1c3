import unicodedata
from collections.abc import Callable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BindParameter,
    ColumnElement,
    Index,
    Label,
    SQLColumnExpression,
    Uuid,
    any_,
    false,
    func,
    literal,
    literal_column,
    or_,
    select,
)

from dealerlane.core.database import Session
from dealerlane.core.normalization import compact_code, find_mobile
from dealerlane.core.tables import Record

# Chinese company names hold brackets, such as （上海）, which keyboards type in either width.
FULL_WIDTH_BRACKETS = str.maketrans("()", "（）")
TRIGRAM_LENGTH = 3
# Of SO-202701-0148, without its hyphens.
WHOLE_NUMBER_LENGTH = 12
NUMBER_SUFFIX_LENGTH = 6


def escape_like(term: str) -> str:
    return term.replace("\\", "\\\\").replace("%", "\\%").replace("_", "\\_")


def build_like_pattern(term: str) -> str:
    return f"%{escape_like(term)}%"


def remove_hyphens(column: SQLColumnExpression[Any]) -> ColumnElement[str]:
    # Literals rather than parameters, so that an index on this expression applies.
    return func.replace(column, literal_column("'-'"), literal_column("''"))


def list_term_forms(term: str) -> list[str]:
    """Return `term` as a code, followed by its forms as text."""
    folded_term = unicodedata.normalize("NFKC", term)
    text_terms = sorted({term, folded_term, folded_term.translate(FULL_WIDTH_BRACKETS)})
    code_term = find_mobile(term) or compact_code(term) or term
    return [code_term, *text_terms]


def list_search_patterns(term: str) -> list[str]:
    return [build_like_pattern(form) for form in list_term_forms(term)]


def build_pattern_filter(
    patterns: Sequence[str | BindParameter[str]],
    text_columns: Sequence[SQLColumnExpression[Any]],
    code_columns: Sequence[SQLColumnExpression[Any]],
) -> ColumnElement[bool]:
    """`patterns` are from `list_search_patterns`, or are the parameters that will take them."""
    code_pattern, *text_patterns = patterns
    return or_(
        *(column.ilike(pattern) for column in text_columns for pattern in text_patterns),
        *(remove_hyphens(column).ilike(code_pattern) for column in code_columns),
    )


def build_search_filter(
    term: str,
    text_columns: Sequence[SQLColumnExpression[Any]],
    code_columns: Sequence[SQLColumnExpression[Any]] = (),
) -> ColumnElement[bool]:
    """Match `term` in any column, ignoring case; in `code_columns` also spaces and hyphens."""
    return build_pattern_filter(list_search_patterns(term), text_columns, code_columns)


def build_indexed_match(
    text: SQLColumnExpression[Any], term: str, to_sql: Callable[[str], Any] = literal
) -> ColumnElement[bool]:
    """Match `term` anywhere in `text`, which has a trigram index. `to_sql` can fold its case."""
    has_term = func.strpos(text, to_sql(term)) > 0
    if len(term) < TRIGRAM_LENGTH:
        # For LIKE, PostgreSQL would read the whole index before the whole table.
        return has_term
    suffix = term[-NUMBER_SUFFIX_LENGTH:]
    if len(term) < WHOLE_NUMBER_LENGTH or not suffix.isalnum():
        return text.like(to_sql(build_like_pattern(term)))
    # Most numbers start alike, so the index looks up only the end of a whole one.
    return text.like(to_sql(build_like_pattern(suffix))) & has_term


def build_number_filter(
    term: str, number_columns: Sequence[SQLColumnExpression[Any]]
) -> ColumnElement[bool]:
    """Match document numbers: codes in upper case, with an index from `declare_search_index`."""
    code_term = compact_code(term) or term
    numbers = map(remove_hyphens, number_columns)
    # Without a trigram, the index finds only the start of a number. Digits need no index,
    # since any one or two of them are in enough numbers to fill a page at once.
    if len(code_term) < TRIGRAM_LENGTH and not code_term.isdecimal():
        return or_(*(number.like(f"{escape_like(code_term)}%") for number in numbers))
    return or_(*(build_indexed_match(number, code_term) for number in numbers))


async def find_ids(
    session: Session, model: type[Record], *filters: ColumnElement[bool]
) -> list[UUID]:
    return await session.scalar(select(func.array_agg(model.id)).where(*filters)) or []


def build_id_filter(reference: SQLColumnExpression[Any], ids: list[UUID]) -> ColumnElement[bool]:
    return reference == any_(literal(ids, ARRAY(Uuid))) if ids else false()


async def build_reference_filter(
    session: Session,
    reference: SQLColumnExpression[Any],
    model: type[Record],
    *filters: ColumnElement[bool],
) -> ColumnElement[bool]:
    """Match the rows of a large table whose `reference` is a row of `model` that passes `filters`.

    The ids are fetched first: an OR across a join can use no index, and the ids tell the planner
    whether few or many rows match.
    """
    return build_id_filter(reference, await find_ids(session, model, *filters))


def declare_search_index(
    table_name: str, text_columns: Sequence[str] = (), code_columns: Sequence[str] = ()
) -> Index:
    """Declare the trigram index for `build_search_filter` on the same columns."""
    expressions = [*text_columns, *(f"replace({name}, '-', '')" for name in code_columns)]
    labels: list[Label[str]] = [
        literal_column(expression).label(f"key_{index}")
        for index, expression in enumerate(expressions)
    ]
    return Index(
        f"ix_{table_name}_search",
        *labels,
        postgresql_using="gin",
        postgresql_ops={label.name: "gin_trgm_ops" for label in labels},
        # Every search would scan the list of pending insertions.
        postgresql_with={"fastupdate": "off"},
    )
