import pytest

from tests.support.finance import set_date


@pytest.fixture(autouse=True)
def fixed_date(api):
    set_date("2027-03-15")


@pytest.fixture
def accountant(company):
    """A user with the Finance preset."""
    return company.create_user("finance")
