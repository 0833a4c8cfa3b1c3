import pytest

from tests.support.shipments import create_shipment


@pytest.fixture
def shipment(company, dealer, product):
    """The only shipment of an order of 10 at 100."""
    return create_shipment(company, dealer, product, 10)
