from dataclasses import dataclass, field
from datetime import UTC, date, datetime, timedelta
from random import Random
from uuid import UUID

from dealerlane.access_control.principals import Context, load_principal
from dealerlane.core.clock import (
    get_current_time,
    get_day_start,
    set_current_time,
    to_business_date,
)
from dealerlane.core.database import Session

HISTORY_DAY_COUNT = 365
PASSWORD = "dealerlane"


@dataclass
class SampleDealer:
    id: UUID
    account: str
    owner_account: str
    address: str
    product_codes: list[str]
    # The chance of an order on a working day, and the quantity around which its lines vary.
    order_probability: float
    typical_qty: int


@dataclass
class Sample:
    """The records made so far, and the day that is being simulated."""

    session: Session
    days_ago: int = HISTORY_DAY_COUNT
    load_time: datetime = field(default_factory=lambda: datetime.now(UTC))
    random: Random = field(default_factory=lambda: Random(7))
    role_ids: dict[str, UUID] = field(default_factory=dict)
    user_ids: dict[str, UUID] = field(default_factory=dict)
    product_line_ids: dict[str, UUID] = field(default_factory=dict)
    product_ids: dict[str, UUID] = field(default_factory=dict)
    dealers: dict[str, SampleDealer] = field(default_factory=dict)

    @property
    def today(self) -> date:
        return to_business_date(self.load_time)

    @property
    def day(self) -> date:
        return self.today - timedelta(days=self.days_ago)

    def start_day(self, days_ago: int) -> None:
        self.days_ago = days_ago
        midnight = get_day_start(self.day)
        earliest_today = max(midnight, self.load_time - timedelta(hours=2))
        set_current_time(min(midnight + timedelta(hours=9), earliest_today))

    async def act_as(self, account: str) -> Context:
        """Return the context for one action, a little later than the previous one."""
        day_end = min(get_day_start(self.day) + timedelta(hours=18), self.load_time)
        now = get_current_time()
        set_current_time(now + max(day_end - now, timedelta()) * self.random.uniform(0.03, 0.12))
        return Context(self.session, await load_principal(self.session, self.user_ids[account]))
