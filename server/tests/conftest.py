"""Each test worker has its own migrated database, which every test finds empty."""

import asyncio
import os
from urllib.parse import urlsplit

import pytest
from fastapi.testclient import TestClient

from dealerlane.cli import migrate_database
from dealerlane.core.clock import set_current_time
from dealerlane.main import app
from dev.create_database import create_database
from tests.support.api import Api
from tests.support.company import Company


@pytest.fixture(scope="session")
def database_url(worker_id):
    base_url = urlsplit(os.getenv("TEST_DATABASE_URL", "postgresql://localhost/dealerlane_test"))
    url = base_url._replace(path=f"{base_url.path}_{worker_id}").geturl()
    os.environ["DATABASE_URL"] = url
    asyncio.run(create_database(url, should_replace=True))
    migrate_database()
    return url


@pytest.fixture(scope="session")
def client(database_url):
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def api(client):
    """The API without a session, on an empty database."""
    anonymous_api = Api(client)
    anonymous_api.clear_database()
    yield anonymous_api
    set_current_time(None)


@pytest.fixture
def company(api):
    """An administrator, a manager, a salesperson and a product line, with factories for more."""
    return Company(api)


@pytest.fixture
def dealer(company):
    """A dealer's user. The dealer has a limit of 10,000 and may order the company's line."""
    return company.create_dealer()


@pytest.fixture
def product(company):
    """A product with a list price of 100."""
    return company.create_product()


@pytest.fixture
def warehouse(company):
    return company.create_user("warehouse")
