import pytest

from tests.support.api import describe_error, run_concurrently
from tests.support.customers import (
    build_customer_body,
    create_customer,
    create_registered_customer,
    get_customer_path,
    reload_customer,
)
from tests.support.processes import approve_process, get_process, reject_process, withdraw_process


def start_review(company, customer, action, **body):
    return company.salesperson.post(get_customer_path(customer, action), body)


def get_state(company, customer):
    customer = reload_customer(company.salesperson, customer)
    return customer["state"], customer["isInReview"]


@pytest.mark.parametrize("action", ["apply", "register"])
def test_customer_is_applied_and_in_review_after_request(company, customer, action):
    start_review(company, customer, action)

    assert get_state(company, customer) == ("applied", True)


@pytest.mark.parametrize(
    ("action", "expected_type"), [("apply", "customerApp"), ("register", "customerReg")]
)
def test_request_goes_to_the_superior(company, customer, action, expected_type):
    process = get_process(company.manager, start_review(company, customer, action))

    assert (process["type"], process["currentReviewerId"]) == (expected_type, company.manager.id)


@pytest.mark.parametrize(
    ("action", "expected_state"), [("apply", "applied"), ("register", "registered")]
)
def test_approval_sets_the_state(company, customer, action, expected_state):
    approve_process(company.manager, start_review(company, customer, action))

    assert get_state(company, customer) == (expected_state, False)


@pytest.mark.parametrize("action", ["apply", "register"])
def test_rejection_sets_the_state(company, customer, action):
    reject_process(company.manager, start_review(company, customer, action))

    assert get_state(company, customer) == ("rejected", False)


@pytest.mark.parametrize("action", ["apply", "register"])
def test_withdrawal_restores_a_draft(company, customer, action):
    withdraw_process(company.salesperson, start_review(company, customer, action))

    assert get_state(company, customer) == ("draft", False)


def test_withdrawn_registration_keeps_an_approved_application(company, customer):
    approve_process(company.manager, start_review(company, customer, "apply"))

    withdraw_process(company.salesperson, start_review(company, customer, "register"))

    assert get_state(company, customer) == ("applied", False)


def test_rejected_customer_is_edited_and_sent_again_as_a_new_process(company, customer):
    first = start_review(company, customer, "register")
    reject_process(company.manager, first)

    second = start_review(company, customer, "register", contact="Du Kang")

    records = [get_process(company.manager, request)["record"] for request in (first, second)]
    assert [record["customer"]["contact"] for record in records] == ["Qian Yu", "Du Kang"]


def test_detail_lists_reviews_newest_first_with_the_rejection_comment(company, customer):
    reject_process(company.manager, start_review(company, customer, "apply"), "Too small")

    reviews = start_review(company, customer, "register")["reviews"]

    assert [(review["type"], review["rejectionComment"]) for review in reviews] == [
        ("customerReg", None),
        ("customerApp", "Too small"),
    ]


def test_comment_reaches_the_reviewer(company, customer):
    request = start_review(company, customer, "register", comment="Met them on Monday")

    assert get_process(company.manager, request)["history"][0]["comment"] == "Met them on Monday"


@pytest.mark.parametrize("action", ["apply", "register"])
def test_registered_customer_cannot_be_sent_again(company, action):
    path = get_customer_path(create_registered_customer(company), action)

    assert describe_error(company.salesperson.request("POST", path)) == (409, "wrongState")


def test_concurrent_requests_start_one_review(company, customer):
    responses = run_concurrently(
        lambda: company.salesperson.request("POST", get_customer_path(customer, "apply")),
        lambda: company.salesperson.request("POST", get_customer_path(customer, "register")),
    )

    assert sorted(map(describe_error, responses)) == [(200, None), (409, "customerInReview")]


def test_dealer_cannot_start_a_customer_review(company, dealer):
    body = build_customer_body(company, processType="customerReg")

    assert describe_error(dealer.request("POST", "/customers", body)) == (403, "noPermission")


def test_creating_with_a_review_needs_the_register_permission(company):
    user = company.create_user("salesperson", permissions=["customer.manage"])
    body = build_customer_body(company, processType="customerApp")

    assert describe_error(user.request("POST", "/customers", body)) == (403, "noPermission")


def test_reviewer_outside_the_scope_sees_the_record_without_a_link(company, customer):
    record = get_process(company.manager, start_review(company, customer, "register"))["record"]

    assert (record["customer"]["taxId"], record["customerId"]) == (customer["taxId"], None)


def test_customer_in_review_allows_only_product_registrations(company):
    customer = create_customer(company, processType="customerReg")

    assert customer["allowedActions"] == ["registerProduct"]
