"""The conditions under which a dealer needs attention, as SQL expressions on `Dealer`.

They are built once: each date is a parameter that reads the clock when the statement runs.
"""

from datetime import timedelta
from decimal import Decimal

from sqlalchemy import ColumnElement, DateTime, bindparam, func, select
from sqlmodel import col

from dealerlane.catalog.models import Authorisation
from dealerlane.catalog.validity import TODAY, build_expiring_filter
from dealerlane.core.clock import get_current_time
from dealerlane.dealers.schemas import DealerFilter
from dealerlane.ledger.models import OpenDebt
from dealerlane.master_data.dealer import Dealer
from dealerlane.processes.models import Process, ProcessState

NEAR_LIMIT_RATIO = Decimal("0.8")
INACTIVITY_PERIOD = timedelta(days=60)

INACTIVITY_CUTOFF = bindparam(
    "inactivity_cutoff",
    type_=DateTime(timezone=True),
    callable_=lambda: get_current_time() - INACTIVITY_PERIOD,
)

OVERDUE_DEBTS = select(col(OpenDebt.amount)).where(
    col(OpenDebt.dealer_id) == Dealer.id, col(OpenDebt.due_date) < TODAY
)
OVERDUE_AMOUNT = OVERDUE_DEBTS.with_only_columns(
    func.coalesce(func.sum(OpenDebt.amount), 0)
).scalar_subquery()

VALID_AUTHORISATIONS = select(col(Authorisation.valid_to)).where(
    col(Authorisation.dealer_id) == Dealer.id,
    col(Authorisation.revoked_at).is_(None),
    col(Authorisation.valid_to) >= TODAY,
)
EXPIRING_AUTHORISATIONS = VALID_AUTHORISATIONS.where(
    build_expiring_filter(col(Authorisation.valid_to))
)

# Only a `termChange` process refers to a dealer.
HAS_TERMS_IN_REVIEW = (
    select(col(Process.id))
    .where(col(Process.ref_id) == Dealer.id, col(Process.state) == ProcessState.PENDING)
    .exists()
)

ATTENTION_FILTERS: dict[DealerFilter, ColumnElement[bool]] = {
    DealerFilter.OVERDUE: OVERDUE_DEBTS.exists(),
    DealerFilter.NEAR_LIMIT: (col(Dealer.outstanding) > 0)
    & (col(Dealer.outstanding) >= col(Dealer.credit_limit) * NEAR_LIMIT_RATIO),
    DealerFilter.EXPIRING: EXPIRING_AUTHORISATIONS.exists(),
    DealerFilter.INACTIVE: (
        func.coalesce(Dealer.last_order_at, Dealer.created_at) < INACTIVITY_CUTOFF
    ),
    DealerFilter.SUSPENDED: col(Dealer.suspension_reason).is_not(None),
}
