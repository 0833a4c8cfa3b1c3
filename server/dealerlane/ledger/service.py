"""Changes a dealer's credit figures. Callers hold the lock on the dealer row.

outstanding = ledger_balance + the value that is ordered but not yet invoiced.
"""

from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, func, insert, select
from sqlmodel import col

from dealerlane.access_control.principals import Context
from dealerlane.core.clock import get_business_date
from dealerlane.core.database import Session, save_records
from dealerlane.core.date_checks import check_not_future
from dealerlane.core.errors import ConflictError
from dealerlane.ledger.models import EntryKind, LedgerEntry, OpenDebt
from dealerlane.master_data.dealer import Dealer


def change_uninvoiced_amount(dealer: Dealer, change: Decimal) -> None:
    """Count ordered value against the dealer's credit, or with a negative `change` release it."""
    dealer.outstanding += change


def close_ledger_before(dealer: Dealer, first_open_day: date) -> None:
    dealer.ledger_open_from = max(first_open_day, dealer.ledger_open_from or first_open_day)


async def post_ledger_entry(
    context: Context,
    dealer: Dealer,
    kind: EntryKind,
    amount: Decimal,
    entry_date: date,
    *,
    reference_id: UUID | None = None,
    reference_number: str = "",
    note: str = "",
    term_days: int = 0,
    date_field: str = "date",
) -> LedgerEntry:
    """`amount` is positive when the dealer owes more. `date_field` names the input for errors."""
    check_entry_date(dealer, entry_date, date_field)
    entry = LedgerEntry(
        dealer_id=dealer.id,
        kind=kind,
        amount=amount,
        entry_date=entry_date,
        due_date=entry_date + timedelta(days=term_days),
        reference_id=reference_id,
        reference_number=reference_number,
        note=note,
        created_by_id=context.user.id,
    )
    await append_entry(context.session, dealer, entry, is_for_invoice=kind is EntryKind.INVOICE)
    return entry


async def reverse_ledger_entry(
    context: Context, dealer: Dealer, entry: LedgerEntry, reason: str
) -> LedgerEntry:
    today = get_business_date()
    reversal = LedgerEntry(
        dealer_id=dealer.id,
        kind=EntryKind.REVERSAL,
        amount=-entry.amount,
        entry_date=today,
        due_date=today,
        reference_id=entry.reference_id,
        reference_number=entry.reference_number,
        note=reason,
        reversed_entry_id=entry.id,
        created_by_id=context.user.id,
    )
    is_for_invoice = entry.kind is EntryKind.INVOICE
    await append_entry(context.session, dealer, reversal, is_for_invoice=is_for_invoice)
    return reversal


def check_entry_date(dealer: Dealer, entry_date: date, field: str) -> None:
    check_not_future(entry_date, field)
    if dealer.ledger_open_from and entry_date < dealer.ledger_open_from:
        raise ConflictError(
            "monthClosed",
            f"{field}={entry_date} is in or before a month whose statement is issued",
            {"firstOpenDate": dealer.ledger_open_from.isoformat()},
            field=field,
        )


async def append_entry(
    session: Session, dealer: Dealer, entry: LedgerEntry, *, is_for_invoice: bool
) -> None:
    dealer.ledger_balance += entry.amount
    # An invoice only moves value that already counts from the orders into the ledger.
    if not is_for_invoice:
        dealer.outstanding += entry.amount
    await save_records(session, entry)
    await rebuild_open_debts(session, dealer)


async def rebuild_open_debts(session: Session, dealer: Dealer) -> None:
    """Credits settle the oldest debt first, so the balance consists of the newest debits."""
    reversed_ids = select(col(LedgerEntry.reversed_entry_id)).where(
        col(LedgerEntry.dealer_id) == dealer.id, col(LedgerEntry.kind) == EntryKind.REVERSAL
    )
    newest_first = (col(LedgerEntry.entry_date).desc(), col(LedgerEntry.id).desc())
    newer_debit_total = (
        func.sum(LedgerEntry.amount).over(order_by=newest_first) - LedgerEntry.amount
    )
    debits = (
        select(
            col(LedgerEntry.id).label("entry_id"),
            col(LedgerEntry.dealer_id),
            col(LedgerEntry.reference_id),
            col(LedgerEntry.entry_date),
            col(LedgerEntry.due_date),
            func.least(LedgerEntry.amount, dealer.ledger_balance - newer_debit_total).label(
                "amount"
            ),
        )
        .where(
            col(LedgerEntry.dealer_id) == dealer.id,
            col(LedgerEntry.amount) > 0,
            col(LedgerEntry.kind) != EntryKind.REVERSAL,
            col(LedgerEntry.id).not_in(reversed_ids.correlate(None)),
        )
        .subquery()
    )
    await session.exec(delete(OpenDebt).where(col(OpenDebt.dealer_id) == dealer.id))
    await session.exec(
        insert(OpenDebt).from_select(debits.c.keys(), select(debits).where(debits.c.amount > 0))
    )
