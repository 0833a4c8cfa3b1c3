"""Clients that submit and approve orders without pause, and retry as the app does."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from itertools import cycle
from threading import Event
from uuid import uuid4

from httpx2 import TransportError

from tests.support.orders import build_order_body
from tests.support.waiting import wait_until


class OrderStream:
    """The first dealer's orders are within its limit, and each of the second's needs a review."""

    def __init__(self, company, servers):
        self.company = company
        self.servers = servers
        self.product = company.create_product()
        self.dealers = [company.create_dealer(creditLimit=limit) for limit in ("9999999", "0")]
        self.acknowledged_orders = []
        self.failure_count = 0
        self.is_stopped = Event()

    def post_with_retries(self, servers, user, path, body=None):
        """Each attempt goes to the next of `servers`, as it would behind a load balancer."""
        headers = {"Idempotency-Key": str(uuid4())}

        def attempt_request():
            try:
                response = next(servers).connect_user(user).request("POST", path, body, headers)
            except TransportError:
                response = None
            if response is None or response.status_code == 503:
                self.failure_count += 1
                return None
            assert response.is_success, response.text
            return response.json()

        return wait_until(attempt_request)

    def run_client(self, dealer):
        servers, reviewer = cycle(self.servers), self.company.salesperson
        body = build_order_body(self.product, 1, requestedDate="2099-12-31")
        while not self.is_stopped.is_set():
            order = self.post_with_retries(servers, dealer, "/orders", body)
            if process_id := order["processId"]:
                self.post_with_retries(servers, reviewer, f"/processes/{process_id}/approve")
            self.acknowledged_orders.append(order)

    def wait_for_more_orders(self):
        expected_count = len(self.acknowledged_orders) + 10
        wait_until(lambda: len(self.acknowledged_orders) >= expected_count)

    @contextmanager
    def run_clients(self):
        """Orders flow before and after the block, in which a request must fail."""
        with ThreadPoolExecutor(6) as executor:
            clients = [executor.submit(self.run_client, dealer) for dealer in self.dealers * 3]
            try:
                self.wait_for_more_orders()
                yield
                wait_until(lambda: self.failure_count)
                self.wait_for_more_orders()
            finally:
                self.is_stopped.set()
                for client in clients:
                    client.result()
