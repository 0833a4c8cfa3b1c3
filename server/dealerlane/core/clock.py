"""The only source of business time, so that tests and sample data can move it."""

from datetime import UTC, date, datetime, time, timedelta

from dealerlane.core.settings import get_settings

_offset = timedelta()


def get_current_time() -> datetime:
    return datetime.now(UTC) + _offset


def set_current_time(instant: datetime | None) -> None:
    """Move this process's clock to `instant`, from where it keeps running. None restores it."""
    global _offset
    _offset = instant - datetime.now(UTC) if instant else timedelta()


def to_business_date(instant: datetime) -> date:
    return instant.astimezone(get_settings().business_time_zone).date()


def get_business_date() -> date:
    return to_business_date(get_current_time())


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, get_settings().business_time_zone)


def add_months(day: date, month_count: int) -> date:
    """Return the first day of the month that is `month_count` months after that of `day`."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def get_month_range(month: str) -> tuple[date, date]:
    """Return the first day of `month` (YYYY-MM) and the first day of the next month."""
    first_day = date.fromisoformat(f"{month}-01")
    return first_day, add_months(first_day, 1)
