"""No input gets a 5xx, and a refused request writes nothing."""

import os

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from tests.support.routes import strategies
from tests.support.routes.populated_company import find_ids
from tests.support.routes.sample import replace_input, send_request
from tests.support.routes.samples import SAMPLES

EXAMPLE_COUNT = int(os.getenv("FUZZ_EXAMPLE_COUNT", "12"))
SAMPLES_WITH_INPUT = [sample for sample in SAMPLES if sample.route.schemas]
BODY_SAMPLES = [sample for sample in SAMPLES if "body" in sample.inputs]
WRITE_SAMPLES = [sample for sample in SAMPLES if sample.route.method != "GET"]
BASE_SETTINGS = settings(database=None, deadline=None, suppress_health_check=list(HealthCheck))


def check_request(populated, sample, inputs, **options):
    response = send_request(populated.users[sample.actor], sample.route, inputs, **options)
    is_write = sample.route.method != "GET"
    changed_tables = populated.snapshot.restore_tables() if is_write else []

    assert not response.is_server_error, (inputs, response.text)
    assert response.is_success or changed_tables == [], (inputs, response.text)


@pytest.mark.parametrize("sample", SAMPLES_WITH_INPUT, ids=str)
def test_mutated_request_is_handled(populated, sample):
    known_ids = [value for value in populated.values["own"].values() if find_ids(value)]

    @settings(BASE_SETTINGS, max_examples=EXAMPLE_COUNT)
    @seed(str(sample))
    @given(strategies.build_mutations(sample.route, known_ids))
    def check_mutations(mutations):
        inputs = populated.fill_inputs(sample)
        for position, value in mutations:
            inputs = replace_input(inputs, position, value)
        check_request(populated, sample, inputs)

    check_mutations()


@pytest.mark.parametrize("sample", WRITE_SAMPLES, ids=str)
def test_odd_headers_and_bytes_are_handled(populated, sample):
    @settings(BASE_SETTINGS, max_examples=EXAMPLE_COUNT // 3)
    @seed(str(sample))
    @given(strategies.headers, st.none() | strategies.raw_bodies)
    def check_encoding(headers, content):
        inputs = populated.fill_inputs(sample)
        check_request(populated, sample, inputs, headers=headers, content=content)

    check_encoding()


@pytest.mark.parametrize("sample", BODY_SAMPLES, ids=str)
def test_null_in_each_body_position_is_handled(populated, sample):
    inputs = populated.fill_inputs(sample)

    for position in sample.route.schemas:
        if position[0] == "body":
            check_request(populated, sample, replace_input(inputs, position, None))
