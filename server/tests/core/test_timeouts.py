import asyncio

from starlette.requests import Request
from starlette.responses import Response

from dealerlane.core.request_timeout import RequestTimeoutMiddleware
from tests.support.api import describe_error
from tests.support.locks import LOCK_DEALERS, hold_lock
from tests.support.orders import build_order_body


def test_write_that_cannot_get_its_lock_answers_503(api, dealer, product):
    with hold_lock(api, LOCK_DEALERS):
        response = dealer.request("POST", "/orders", build_order_body(product, 1))

    assert describe_error(response) == (503, "unavailable")


def test_upload_may_outlast_the_timeout_while_its_parts_keep_arriving(monkeypatch):
    part_count, statuses = 5, []

    async def read_body(scope, receive, send):
        await Request(scope, receive).body()
        await Response()(scope, receive, send)

    async def receive_after_ten_seconds():
        nonlocal part_count
        part_count -= 1
        loop = asyncio.get_running_loop()
        arrival_time = loop.time() + 10
        monkeypatch.setattr(loop, "time", lambda: arrival_time)
        await asyncio.sleep(0)
        return {"type": "http.request", "body": b"x", "more_body": part_count > 0}

    async def record_status(message):
        statuses.append(message.get("status"))

    middleware = RequestTimeoutMiddleware(read_body)
    asyncio.run(middleware({"type": "http"}, receive_after_ten_seconds, record_status))

    assert statuses[0] == 200
