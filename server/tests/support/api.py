from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from threading import Barrier

from sqlalchemy import text

from dealerlane.core.clock import set_current_time
from tests.support.tables import build_clear_statements


class Api:
    """Calls the API as one user. `get`, `post` and the like assert success and return the JSON."""

    def __init__(self, client, token=None, user=None):
        self.client = client
        self.token = token
        self.user = user or {}
        self.id = self.user.get("id")
        self.dealer_id = self.user.get("dealerId")

    def request(self, method, path, body=None, headers=None, **options):
        """Return the response, whatever its status."""
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        all_headers = authorization | (headers or {})
        return self.client.request(method, path, json=body, headers=all_headers, **options)

    def request_json(self, method, path, body=None, **options):
        response = self.request(method, path, body, **options)
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response.json() if response.content else None

    def get(self, path, **params):
        return self.request_json("GET", path, params=params or None)

    def list_items(self, path, **params):
        return self.get(path, **params)["items"]

    def post(self, path, body=None):
        return self.request_json("POST", path, body)

    def patch(self, path, body):
        return self.request_json("PATCH", path, body)

    def delete(self, path):
        return self.request_json("DELETE", path)

    def run_in_transaction(self, operation):
        """Run `await operation(session)` on the server's event loop, and commit."""

        async def run_and_commit():
            async with self.client.app.state.database.create_session() as session, session.begin():
                return await operation(session)

        return self.client.portal.call(run_and_commit)

    def execute_sql(self, statement, **params):
        async def execute(session):
            result = await (await session.connection()).execute(text(statement), params)
            return result.all() if result.returns_rows else None

        return self.run_in_transaction(execute)

    def execute_statements(self, statements):
        async def execute(session):
            connection = await session.connection()
            for statement in statements:
                await connection.exec_driver_sql(statement)

        self.run_in_transaction(execute)

    def clear_database(self):
        self.execute_statements(build_clear_statements())


def describe_error(response):
    """Return (status, code), for one comparison."""
    return response.status_code, response.json().get("code")


def get_field_error_code(response, field):
    return response.json()["fieldErrors"][field]["code"]


def set_clock(iso_time):
    set_current_time(datetime.fromisoformat(iso_time))


def run_concurrently(*operations):
    barrier = Barrier(len(operations))

    def run_after_barrier(operation):
        barrier.wait()
        return operation()

    with ThreadPoolExecutor(len(operations)) as executor:
        return list(executor.map(run_after_barrier, operations))
