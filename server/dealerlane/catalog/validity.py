"""SQL expressions for the inclusive validity dates of authorisations and prices."""

from datetime import date

from sqlalchemy import ColumnElement, Date, Integer, SQLColumnExpression, bindparam, type_coerce

from dealerlane.core.clock import get_business_date

EXPIRY_NOTICE_DAYS = 30

# Evaluated at each execution, so module-level statements can hold it. A parameter overrides it.
TODAY = bindparam("business_date", callable_=get_business_date, type_=Date)


def count_days_left(valid_to: SQLColumnExpression[date]) -> ColumnElement[int]:
    """0 on the last valid day, and negative after it."""
    return type_coerce(valid_to - TODAY, Integer)


def build_expiring_filter(valid_to: SQLColumnExpression[date]) -> ColumnElement[bool]:
    return valid_to.between(TODAY, TODAY + EXPIRY_NOTICE_DAYS)
