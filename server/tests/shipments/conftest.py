import pytest

from tests.support.orders import submit_order


@pytest.fixture
def order(dealer, product):
    """A confirmed order of 10 at 100."""
    return submit_order(dealer, product, 10)
