from contextlib import contextmanager

import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.orders import submit_order
from tests.support.processes import approve_process


@contextmanager
def open_socket(user):
    with user.client.websocket_connect("/push") as socket:
        socket.send_json({"token": user.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def get_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_reviewer_is_pushed_a_new_process(company, dealer, product):
    with open_socket(company.salesperson) as socket:
        order = submit_order(dealer, product, 120)

        assert socket.receive_json()["message"]["processId"] == order["processId"]


def test_initiator_is_pushed_the_decision_and_not_the_reviewers_message(company, dealer, product):
    with open_socket(dealer) as socket:
        approve_process(company.salesperson, submit_order(dealer, product, 120))

        assert socket.receive_json()["message"]["kind"] == "reviewApproved"


def test_socket_refuses_an_unknown_token(api):
    with api.client.websocket_connect("/push") as socket:
        socket.send_json({"token": "unknown"})

        assert get_close_code(socket) == 4401


def test_socket_refuses_a_malformed_first_frame(api):
    with api.client.websocket_connect("/push") as socket:
        socket.send_bytes(b"\xff")

        assert get_close_code(socket) == 1008


def test_socket_ends_with_its_session(dealer):
    with open_socket(dealer) as socket:
        dealer.post("/auth/logout")

        assert get_close_code(socket) == 4401
