"""Every process type reaches every outcome. Each domain tests the effects on its own records."""

import pytest

from dealerlane.processes.models import ProcessType
from tests.support.organisation import approve_sales_applicant, submit_application
from tests.support.processes import (
    approve_process,
    get_process,
    list_process_ids,
    reject_process,
    withdraw_process,
)
from tests.support.review_cases import build_review_case

INITIATED_TYPES = [member.value for member in ProcessType if member is not ProcessType.USER_APP]


@pytest.fixture(params=INITIATED_TYPES)
def process_type(request):
    return request.param


@pytest.fixture
def case(process_type, company, dealer, product):
    return build_review_case(process_type, company, dealer, product)


def describe_process(user, record):
    process = get_process(user, record)
    return process["type"], process["state"], process["allowedActions"]


def test_request_can_be_approved(case, process_type):
    record = case.send_request()

    approve_process(case.reviewer, record)

    assert describe_process(case.initiator, record) == (process_type, "approved", [])


def test_request_can_be_rejected(case, process_type):
    record = case.send_request()

    reject_process(case.reviewer, record)

    assert describe_process(case.initiator, record) == (process_type, "rejected", ["reopen"])


def test_request_can_be_withdrawn(case, process_type):
    record = case.send_request()

    withdraw_process(case.initiator, record)

    assert describe_process(case.initiator, record) == (process_type, "withdrawn", ["reopen"])


def test_reopened_request_starts_a_new_process(case):
    withdrawn_record = case.send_request()
    withdraw_process(case.initiator, withdrawn_record)
    rejected_record = case.send_request()
    reject_process(case.reviewer, rejected_record)

    process_id = case.send_request()["processId"]

    assert process_id not in {withdrawn_record["processId"], rejected_record["processId"]}
    assert list_process_ids(case.reviewer, "pending") == [process_id]


def test_application_can_be_approved(company):
    application = submit_application(company, side="sales")

    approve_sales_applicant(company, company.salesperson, application)

    assert describe_process(company.salesperson, application) == ("userApp", "approved", [])


def test_application_can_be_rejected(company):
    application = submit_application(company)

    reject_process(company.salesperson, application)

    assert describe_process(company.salesperson, application) == ("userApp", "rejected", [])
