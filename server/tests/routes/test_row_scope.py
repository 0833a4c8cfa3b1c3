"""Puts another dealer's and another sales team's ids in every position of every route."""

from uuid import uuid4

import pytest

from tests.support.api import describe_error
from tests.support.routes.populated_company import UUID_PATTERN, find_ids
from tests.support.routes.sample import get_input, replace_input, send_request
from tests.support.routes.samples import SAMPLES

# An actor, and a dealer of the populated company whose rows are outside that actor's scope.
OUTSIDERS = [
    ("dealer", "sibling"),
    ("dealer", "foreign"),
    ("salesperson", "foreign"),
    ("manager", "foreign"),
]
# A reviewer may pass a process to any other reviewer.
ALL_STAFF_ROUTE = "GET /processes/{process_id}/reviewers"


def list_substitutions(populated, sample, dealer_name):
    """Yield each position whose id differs for `dealer_name`, with that id."""
    own_inputs = populated.fill_inputs(sample)
    other_inputs = populated.fill_inputs(sample, dealer_name)
    for position in sample.route.list_id_positions():
        if (other_id := get_input(other_inputs, position)) != get_input(own_inputs, position):
            yield position, other_id


def send_with_id(populated, actor, sample, position, record_id):
    inputs = replace_input(populated.fill_inputs(sample), position, record_id)
    response = send_request(populated.users[actor], sample.route, inputs)
    return describe_error(response) if response.is_error else None


@pytest.mark.parametrize(("actor", "dealer_name"), OUTSIDERS)
def test_id_out_of_scope_answers_404_to_the_routes_rightful_user(populated, actor, dealer_name):
    refusals = {
        (str(sample), position): send_with_id(populated, actor, sample, position, other_id)
        for sample in SAMPLES
        if sample.actor == actor
        for position, other_id in list_substitutions(populated, sample, dealer_name)
    }

    assert refusals == dict.fromkeys(refusals, (404, "notFound"))


@pytest.mark.parametrize(("actor", "dealer_name"), OUTSIDERS)
def test_id_out_of_scope_is_refused_like_a_missing_id_to_other_users(populated, actor, dealer_name):
    for sample in (sample for sample in SAMPLES if sample.actor != actor):
        for position, other_id in list_substitutions(populated, sample, dealer_name):
            missing_id = UUID_PATTERN.sub(str(uuid4()), other_id)
            refusal = send_with_id(populated, actor, sample, position, other_id)
            expected_refusal = send_with_id(populated, actor, sample, position, missing_id)

            assert refusal, (str(sample), position)
            assert refusal == expected_refusal, (str(sample), position)


def list_queries(route, sample_query):
    """Yield the unfiltered query, a search, and each value of each enum or boolean filter."""
    query = {name: sample_query[name] for name in route.required_query_names} | {"limit": 100}
    yield from (query, query | {"search": "1"}, sample_query)
    for (location, name), schema in route.schemas.items():
        values = [True, False] if schema.get("type") == "boolean" else schema.get("enum", [])
        yield from (query | {name: value} for value in values if location == "query")


@pytest.mark.parametrize(("actor", "dealer_name"), OUTSIDERS)
def test_no_read_shows_a_row_out_of_scope(populated, actor, dealer_name):
    for sample in SAMPLES:
        if sample.route.method != "GET" or str(sample) == ALL_STAFF_ROUTE:
            continue
        inputs = populated.fill_inputs(sample)
        for query in list_queries(sample.route, inputs["query"]):
            response = send_request(populated.users[actor], sample.route, inputs | {"query": query})

            assert not response.is_server_error, (str(sample), query)
            assert not find_ids(response.text) & populated.row_ids[dealer_name], (
                str(sample),
                query,
            )
