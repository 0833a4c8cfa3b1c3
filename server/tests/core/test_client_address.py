import pytest
from fastapi import Request

from dealerlane.core.rate_limit import get_client_address


@pytest.mark.parametrize(
    ("first_host", "second_host", "is_one_client"),
    [
        ("192.0.2.1", "192.0.2.2", False),
        ("192.0.2.1", "::ffff:192.0.2.1", True),
        ("2001:db8::1", "2001:db8::ffff:2", True),
        ("2001:db8::1", "2001:db8:0:1::1", False),
    ],
)
def test_rate_limits_count_an_ipv6_network_as_one_client(first_host, second_host, is_one_client):
    first_address, second_address = (
        get_client_address(Request({"type": "http", "client": (host, 1)}))
        for host in (first_host, second_host)
    )

    assert (first_address == second_address) == is_one_client
