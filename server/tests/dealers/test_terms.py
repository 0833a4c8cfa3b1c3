import pytest

from tests.support.api import describe_error, get_field_error_code, run_concurrently
from tests.support.dealers import build_terms_body, get_dealer, request_terms
from tests.support.orders import submit_order
from tests.support.processes import approve_process, get_process, reject_process, withdraw_process


def get_terms(dealer):
    profile = get_dealer(dealer, dealer)
    return profile["termDays"], profile["creditLimit"]


def send_terms(user, dealer, **fields):
    return user.request("POST", "/payment-terms", build_terms_body(dealer, **fields))


def test_request_goes_to_superior(company, dealer):
    change = request_terms(company.salesperson, dealer)

    assert get_process(company.manager, change)["currentReviewerId"] == company.manager.id


def test_pending_request_leaves_terms_unchanged(company, dealer):
    request_terms(company.salesperson, dealer)

    assert get_terms(dealer) == (30, "10000.00")


def test_approval_applies_terms(company, dealer):
    approve_process(company.manager, request_terms(company.salesperson, dealer))

    assert get_terms(dealer) == (60, "20000.00")


def test_rejection_leaves_terms_unchanged(company, dealer):
    reject_process(company.manager, request_terms(company.salesperson, dealer))

    assert get_terms(dealer) == (30, "10000.00")


def test_withdrawal_allows_new_request(company, dealer):
    withdraw_process(company.salesperson, request_terms(company.salesperson, dealer))

    assert request_terms(company.salesperson, dealer, termDays=45)["oldTermDays"] == 30


def test_next_order_uses_approved_limit(company, dealer, product):
    approve_process(company.manager, request_terms(company.salesperson, dealer))

    assert submit_order(dealer, product, 200)["status"] == "confirmed"


def test_second_pending_request_is_refused(company, dealer):
    request_terms(company.salesperson, dealer)

    response = send_terms(company.salesperson, dealer, termDays=90)

    assert describe_error(response) == (409, "reviewPending")


def test_one_of_two_concurrent_requests_starts_review(company, dealer):
    responses = run_concurrently(
        lambda: send_terms(company.salesperson, dealer, termDays=45),
        lambda: send_terms(company.salesperson, dealer, termDays=90),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    ("term_days", "expected_status"), [(-1, 422), (0, 201), (180, 201), (181, 422)]
)
def test_term_days_are_0_to_180(company, dealer, term_days, expected_status):
    response = send_terms(company.salesperson, dealer, termDays=term_days)

    assert response.status_code == expected_status


def test_request_for_current_terms_is_refused(company, dealer):
    response = send_terms(company.salesperson, dealer, termDays=30, creditLimit="10,000")

    assert get_field_error_code(response, "creditLimit") == "termsUnchanged"


def test_request_for_dealer_of_colleague_is_not_found(company, dealer):
    assert send_terms(company.create_user("salesperson"), dealer).status_code == 404


def test_dealer_cannot_request_own_terms(dealer):
    assert send_terms(dealer, dealer).status_code == 403


def test_preview_gives_excess_over_lower_limit(company):
    dealer = company.create_dealer(openingBalance="8000")

    preview = company.salesperson.get(
        "/payment-terms/preview", dealerId=dealer.dealer_id, creditLimit="¥ 5,000"
    )

    assert preview == {"availableAfter": "-3000.00", "excess": "3000.00"}


def test_reviewer_sees_excess_from_later_order(company, dealer, product):
    change = request_terms(company.salesperson, dealer, creditLimit="5000")
    submit_order(dealer, product, 60)

    assert get_process(company.manager, change)["record"]["excess"] == "1000.00"


def test_history_keeps_old_and_new_values_newest_first(company, dealer):
    approve_process(company.manager, request_terms(company.salesperson, dealer))
    request_terms(company.salesperson, dealer, termDays=90)

    history = company.salesperson.list_items("/payment-terms", dealerId=dealer.dealer_id)

    assert [(row["state"], row["oldTermDays"], row["termDays"]) for row in history] == [
        ("pending", 60, 90),
        ("approved", 30, 60),
    ]


def test_dealer_does_not_learn_of_request(company, dealer):
    request_terms(company.salesperson, dealer)

    assert dealer.list_items("/payment-terms", dealerId=dealer.dealer_id) == []
    assert get_dealer(dealer, dealer)["hasTermsInReview"] is False
