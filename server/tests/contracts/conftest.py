import pytest

from tests.support.contracts import submit_contract
from tests.support.orders import submit_order


@pytest.fixture
def order(dealer, product):
    """A confirmed order of 1,000."""
    return submit_order(dealer, product, 10)


@pytest.fixture
def contract(company, order):
    """The salesperson's contract for `order`, in review."""
    return submit_contract(company.salesperson, order)
