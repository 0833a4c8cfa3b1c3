"""A new route, or a new id in a request, fails here until tests/support/routes has its sample."""

import pytest

from dealerlane.access_control.permissions import PERMISSIONS_BY_SIDE
from dealerlane.master_data.organisation import Side
from tests.support.routes.document import ROUTES
from tests.support.routes.sample import get_input, send_request
from tests.support.routes.samples import SAMPLES

SCOPED_PERMISSIONS = PERMISSIONS_BY_SIDE[Side.DEALER] | PERMISSIONS_BY_SIDE[Side.SALES]


def test_every_route_has_a_sample():
    assert {str(route) for route in ROUTES} == {str(sample.route) for sample in SAMPLES}


def test_every_id_position_has_a_sample():
    uncovered_positions = [
        (str(route), position)
        for route in ROUTES
        for position in route.list_id_positions()
        if not any(get_input(item.inputs, position) for item in SAMPLES if item.route is route)
    ]

    assert uncovered_positions == []


def test_administrator_sends_ids_only_to_routes_that_no_scoped_user_can_call():
    routes = [sample.route for sample in SAMPLES if sample.actor == "admin"]

    assert not [
        str(route)
        for route in routes
        if route.list_id_positions()
        and (not route.permissions or route.permissions & SCOPED_PERMISSIONS)
    ]


@pytest.mark.parametrize("sample", SAMPLES, ids=str)
def test_sample_succeeds_for_its_rightful_user(populated, sample):
    """The control of the other tests: what refuses their requests is the input that they change."""
    user = populated.users[sample.actor]

    response = send_request(user, sample.route, populated.fill_inputs(sample))

    assert response.is_success, response.text
    assert b'"items":[]' not in response.content
