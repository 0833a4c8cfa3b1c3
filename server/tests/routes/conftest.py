import pytest

from tests.support.api import Api
from tests.support.routes.populated_company import PopulatedCompany


@pytest.fixture(scope="session")
def built_company(client):
    api = Api(client)
    api.clear_database()
    return PopulatedCompany(api)


@pytest.fixture
def populated(built_company):
    """The populated company as it was built, whatever earlier tests did to the database."""
    built_company.snapshot.restore_tables()
    return built_company
