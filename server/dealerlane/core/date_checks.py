"""Checks a date from a request against today's business date. `field` is its JSON key."""

from datetime import date

from dealerlane.core.clock import get_business_date
from dealerlane.core.errors import InvalidInputError


def check_not_past(day: date, field: str) -> None:
    if day < get_business_date():
        raise InvalidInputError("datePast", f"{field}={day} is before today", field=field)


def check_not_future(day: date, field: str) -> None:
    if day > get_business_date():
        raise InvalidInputError("dateFuture", f"{field}={day} is after today", field=field)
