import pytest

from tests.support.customers import create_customer


@pytest.fixture
def customer(company):
    """The salesperson's own customer, a draft."""
    return create_customer(company)


@pytest.fixture
def second_tier_customer(company, dealer):
    return create_customer(company, dealer)
