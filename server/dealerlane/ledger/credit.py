"""Reads a dealer's credit position."""

from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlmodel import col

from dealerlane.core.clock import get_business_date
from dealerlane.core.database import AnySelect, Session, fetch_rows
from dealerlane.core.money import ZERO
from dealerlane.core.schemas import ApiModel, Money
from dealerlane.core.totals import sum_column
from dealerlane.ledger.models import OpenDebt
from dealerlane.master_data.dealer import Dealer


class CreditOutput(ApiModel):
    """outstanding = overdue + not_yet_due + not_invoiced - prepaid."""

    credit_limit: Money
    term_days: int
    outstanding: Money
    available: Money
    overdue: Money
    overdue_days: int
    not_yet_due: Money
    not_invoiced: Money
    prepaid: Money
    is_suspended: bool


class CreditProjectionOutput(CreditOutput):
    """The position now, and after `increase` is added to it."""

    increase: Money
    outstanding_after: Money
    excess: Money


def calculate_excess(dealer: Dealer, increase: Decimal) -> Decimal:
    """Return the amount by which `increase` takes the dealer past the limit. Equality passes."""
    if increase <= 0:
        return ZERO
    return max(ZERO, dealer.outstanding + increase - dealer.credit_limit)


def select_overdue(today: date | ColumnElement[date], *filters: ColumnElement[bool]) -> AnySelect:
    """Select `overdue`, the sum of the matching debts that fell due before `today`."""
    total = sum_column(col(OpenDebt.amount), "overdue")
    return select(total).where(col(OpenDebt.due_date) < today, *filters)


OVERDUE_DEBTS = select_overdue(
    bindparam("today"), col(OpenDebt.dealer_id) == bindparam("dealer_id")
).add_columns(func.min(OpenDebt.due_date).label("oldest_due_date"))


async def load_credit(session: Session, dealer: Dealer) -> CreditOutput:
    today = get_business_date()
    (debts,) = await fetch_rows(session, OVERDUE_DEBTS, {"today": today, "dealer_id": dealer.id})
    return CreditOutput(
        credit_limit=dealer.credit_limit,
        term_days=dealer.term_days,
        outstanding=dealer.outstanding,
        available=dealer.credit_limit - dealer.outstanding,
        overdue=debts["overdue"],
        overdue_days=(today - (debts["oldest_due_date"] or today)).days,
        not_yet_due=max(ZERO, dealer.ledger_balance) - debts["overdue"],
        not_invoiced=dealer.outstanding - dealer.ledger_balance,
        prepaid=max(ZERO, -dealer.ledger_balance),
        is_suspended=dealer.suspension_reason is not None,
    )


async def project_credit(
    session: Session, dealer: Dealer, increase: Decimal
) -> CreditProjectionOutput:
    return CreditProjectionOutput(
        **dict(await load_credit(session, dealer)),
        increase=increase,
        outstanding_after=dealer.outstanding + increase,
        excess=calculate_excess(dealer, increase),
    )
