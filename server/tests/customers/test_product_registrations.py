from uuid import uuid4

import pytest

from tests.support.api import describe_error, get_field_error_code, run_concurrently
from tests.support.customers import (
    create_registration,
    get_registration_path,
    reload_customer,
    reload_registration,
    request_registration,
)
from tests.support.processes import approve_process, get_process, reject_process, withdraw_process


@pytest.fixture
def registration(dealer, second_tier_customer, product):
    """The dealer's first registration, in review."""
    return create_registration(dealer, second_tier_customer, product)


@pytest.fixture
def draft(dealer, second_tier_customer, product):
    return create_registration(dealer, second_tier_customer, product, isDraft=True)


def test_dealer_registration_goes_to_the_dealer_owner(company, registration):
    process = get_process(company.salesperson, registration)

    assert (process["type"], process["currentReviewerId"]) == ("productReg", company.salesperson.id)


def test_draft_starts_no_review(draft):
    assert (draft["state"], draft["processId"]) == ("draft", None)


def test_draft_is_edited_and_submitted_together(dealer, draft):
    submitted = dealer.post(get_registration_path(draft, "submit"), {"qtyPerYear": "1,200"})

    assert (submitted["state"], submitted["qtyPerYear"]) == ("applied", 1200)


def test_edit_to_an_unknown_product_is_not_found(dealer, draft):
    response = dealer.request("PATCH", get_registration_path(draft), {"productId": str(uuid4())})

    assert get_field_error_code(response, "productId") == "notFound"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_registration_in_review_cannot_be_changed(dealer, registration, method):
    response = dealer.request(method, get_registration_path(registration), {})

    assert describe_error(response) == (409, "wrongState")


def test_approval_registers_the_product_and_the_second_tier_customer(
    company, dealer, second_tier_customer, registration
):
    approve_process(company.salesperson, registration)

    customer = reload_customer(dealer, second_tier_customer)
    assert (customer["state"], customer["registrations"][0]["state"]) == ("registered",) * 2


def test_approval_leaves_the_state_of_a_direct_customer(company, customer, product):
    approve_process(company.manager, create_registration(company.salesperson, customer, product))

    assert reload_customer(company.salesperson, customer)["state"] == "draft"


def test_rejected_registration_shows_the_comment(company, dealer, registration):
    reject_process(company.salesperson, registration, "Quantity is too low")

    rejected = reload_registration(dealer, registration)

    assert (rejected["state"], rejected["rejectionComment"]) == ("rejected", "Quantity is too low")


def test_withdrawal_leaves_a_draft(dealer, registration):
    withdraw_process(dealer, registration)

    assert reload_registration(dealer, registration)["state"] == "draft"


def test_withdrawn_resubmission_is_rejected_again(company, dealer, registration):
    reject_process(company.salesperson, registration)

    withdraw_process(dealer, dealer.post(get_registration_path(registration, "submit")))

    assert reload_registration(dealer, registration)["state"] == "rejected"


def test_product_has_one_live_first_registration(dealer, second_tier_customer, product, draft):
    response = request_registration(dealer, second_tier_customer, product)

    assert get_field_error_code(response, "productId") == "productAlreadyRegistered"


def test_rejected_registration_does_not_block_a_new_one(
    company, dealer, second_tier_customer, product, registration
):
    reject_process(company.salesperson, registration)

    assert request_registration(dealer, second_tier_customer, product).status_code == 201


def test_rejected_registration_cannot_be_resubmitted_beside_a_live_one(
    company, dealer, second_tier_customer, product, registration
):
    reject_process(company.salesperson, registration)
    create_registration(dealer, second_tier_customer, product)

    response = dealer.request("POST", get_registration_path(registration, "submit"))

    assert describe_error(response) == (409, "productAlreadyRegistered")


def test_concurrent_submissions_start_one_review(company, customer, product):
    draft = create_registration(company.salesperson, customer, product, isDraft=True)

    def submit_draft():
        return company.salesperson.request("POST", get_registration_path(draft, "submit"))

    responses = run_concurrently(submit_draft, submit_draft)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_dealer_cannot_register_a_product_that_it_may_not_order(
    company, dealer, second_tier_customer
):
    other_line = company.admin.post("/product-lines", {"name": "Sensors"})
    product = company.create_product(productLineId=other_line["id"])

    response = request_registration(dealer, second_tier_customer, product)

    assert get_field_error_code(response, "productId") == "productNotRegistrable"


def test_salesperson_cannot_register_for_a_second_tier_customer(
    company, second_tier_customer, product
):
    response = request_registration(company.salesperson, second_tier_customer, product)

    assert describe_error(response) == (403, "noPermission")


def test_review_of_deleted_registration_still_opens(company, dealer, product, registration):
    reject_process(company.salesperson, registration)

    dealer.delete(get_registration_path(registration))

    record = get_process(dealer, registration)["record"]
    assert record["registration"]["productName"] == product["name"]
    assert record["registrationId"] is None
