"""Loads the sample data into the database at DATABASE_URL, once."""

from sqlmodel import select

from dealerlane.cli import exit_with_error, run_in_transaction
from dealerlane.core.database import Session
from dealerlane.master_data.organisation import User
from dealerlane.notifications.service import mark_messages_read
from dev.sample_data import (
    authorisations,
    contracts,
    customers,
    dealer_activity,
    finance,
    orders,
    organisation,
    prices,
    returns,
    shipments,
)
from dev.sample_data.dealers import add_dealers
from dev.sample_data.products import add_products
from dev.sample_data.sample import HISTORY_DAY_COUNT, PASSWORD, Sample
from dev.sample_data.staff import ADMIN_ACCOUNT, add_staff

# Each day runs these in order, so an order is shipped on a later day at the earliest.
DAILY_MODULES = [
    organisation,
    dealer_activity,
    authorisations,
    prices,
    customers,
    finance,
    shipments,
    returns,
    contracts,
    orders,
]
UNREAD_DAY_COUNT = 2
LOGINS = {
    "liu.fang": "dealer",
    "chen.wei": "salesperson",
    "zhang.min": "sales manager",
    "xu.lan": "finance",
    "ma.qiang": "warehouse",
    ADMIN_ACCOUNT: "administrator",
}


async def simulate_year(sample: Sample) -> None:
    sample.start_day(HISTORY_DAY_COUNT)
    await add_staff(sample)
    await add_products(sample)
    await add_dealers(sample)
    for days_ago in reversed(range(HISTORY_DAY_COUNT)):
        sample.start_day(days_ago)
        for module in DAILY_MODULES:
            await module.simulate_day(sample)
        if days_ago == UNREAD_DAY_COUNT:
            for account in sample.user_ids:
                await mark_messages_read(await sample.act_as(account))


async def load_sample_data(session: Session) -> None:
    accounts = set(await session.exec(select(User.account)))
    if ADMIN_ACCOUNT in accounts:
        return
    if accounts:
        exit_with_error(
            "Sample data is refused: this database holds other users. "
            "Set DATABASE_URL to an empty or new database."
        )
    print("Loading a year of sample data...", flush=True)
    await simulate_year(Sample(session))


if __name__ == "__main__":
    run_in_transaction(load_sample_data)
    print(f"Logins (password: {PASSWORD})")
    for account, role in LOGINS.items():
        print(f"  {account:14}{role}")
