import pytest

from tests.support.api import get_field_error_code, run_concurrently
from tests.support.finance import (
    build_adjustment_body,
    build_receipt_body,
    post_adjustment,
    record_receipt,
    request_receipt,
    void_receipt,
)
from tests.support.orders import submit_order


def test_receipt_lowers_outstanding(company, accountant, dealer, product):
    submit_order(dealer, product, 30)

    record_receipt(accountant, dealer, "1,200.50")

    assert company.get_outstanding(dealer) == "1799.50"


def test_concurrent_receipts_all_count(company, accountant, dealer):
    run_concurrently(*[lambda: record_receipt(accountant, dealer, "100")] * 5)

    assert company.get_outstanding(dealer) == "-500.00"


def test_retried_receipt_counts_once(company, accountant, dealer):
    body = build_receipt_body(dealer, "100")

    for _ in range(2):
        accountant.request_json("POST", "/receipts", body, headers={"Idempotency-Key": "key-1"})

    assert company.get_outstanding(dealer) == "-100.00"


def test_receipt_with_a_used_number_is_refused_and_posts_nothing(company, accountant, dealer):
    record_receipt(accountant, dealer, "100", no="RC-1207")

    response = request_receipt(accountant, dealer, "100", no="rc1207")

    assert get_field_error_code(response, "no") == "numberInUse"
    assert company.get_outstanding(dealer) == "-100.00"


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [("0", "tooSmall"), ("-5", "tooSmall"), ("1.005", "tooManyDecimals")],
)
def test_invalid_receipt_amount_is_refused(accountant, dealer, amount, expected_code):
    response = request_receipt(accountant, dealer, amount)

    assert get_field_error_code(response, "amount") == expected_code


def test_voiding_a_receipt_restores_outstanding(company, accountant, dealer):
    void_receipt(accountant, record_receipt(accountant, dealer, "100"))

    assert company.get_outstanding(dealer) == "0.00"


def test_voided_receipt_says_who_voided_it_and_why(accountant, dealer):
    receipt = void_receipt(accountant, record_receipt(accountant, dealer, "100"))

    assert (receipt["voidedByName"], receipt["voidReason"]) == (accountant.user["name"], "Bounced")


def test_concurrent_voids_post_one_reversal(company, accountant, dealer):
    path = f"/receipts/{record_receipt(accountant, dealer, '100')['id']}/void"

    responses = run_concurrently(
        *[lambda: accountant.request("POST", path, {"reason": "Bounced"})] * 2
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert company.get_outstanding(dealer) == "0.00"


def test_voiding_needs_a_reason(accountant, dealer):
    receipt = record_receipt(accountant, dealer, "100")

    response = accountant.request("POST", f"/receipts/{receipt['id']}/void", {"reason": "  "})

    assert get_field_error_code(response, "reason") == "tooShort"


@pytest.mark.parametrize("amount", ["80.00", "-80.00"])
def test_adjustment_changes_outstanding_by_its_amount(company, accountant, dealer, amount):
    post_adjustment(accountant, dealer, amount)

    assert company.get_outstanding(dealer) == amount


def test_adjustment_is_dated_today_by_default(accountant, dealer):
    assert post_adjustment(accountant, dealer, "80")["date"] == "2027-03-15"


def test_adjustment_of_zero_is_refused(accountant, dealer):
    response = accountant.request("POST", "/adjustments", build_adjustment_body(dealer, "0"))

    assert get_field_error_code(response, "amount") == "amountZero"
