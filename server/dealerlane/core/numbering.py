import re
from datetime import date
from functools import cache

from sqlalchemy import Sequence, select

from dealerlane.core.clock import add_months, get_business_date
from dealerlane.core.database import AnySelect, Session, execute_statement
from dealerlane.core.normalization import compact_code


@cache
def select_next_serial(sequence: Sequence) -> AnySelect:
    return select(sequence.next_value())


async def generate_document_number(session: Session, prefix: str, sequence: Sequence) -> str:
    """Return a number such as SO-202701-0148. A rolled-back transaction leaves a gap."""
    serial = (await execute_statement(session, select_next_serial(sequence))).scalar_one()
    return f"{prefix}-{get_business_date():%Y%m}-{serial:04d}"


def find_number_period(term: str, prefix: str) -> tuple[date, date] | None:
    """Return the first day and the end of the year or month that starts a typed document number."""
    match = re.match(rf"{prefix}(2[01][0-9]{{2}})(0[1-9]|1[0-2])?", compact_code(term))
    if match is None:
        return None
    first_day = date(int(match[1]), int(match[2] or 1), 1)
    return first_day, add_months(first_day, 1 if match[2] else 12)
