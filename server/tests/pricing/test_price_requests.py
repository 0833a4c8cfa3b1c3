import pytest

from tests.support.api import describe_error, get_field_error_code, set_clock
from tests.support.orders import submit_order
from tests.support.prices import (
    build_price_body,
    create_standing_price,
    get_date_in,
    reload_price,
    request_price,
)
from tests.support.processes import (
    approve_process,
    get_process,
    reject_process,
    request_decision,
    transfer_process,
    withdraw_process,
)


def send_request(dealer, product, price, **fields):
    body = build_price_body(dealer, product, price, **fields)
    return dealer.request("POST", "/price-requests", body)


def test_dealer_request_goes_to_the_owner(company, dealer, product):
    price = request_price(dealer, dealer, product, "80")

    assert get_process(dealer, price)["currentReviewerId"] == company.salesperson.id


def test_salesperson_request_goes_to_their_superior(company, dealer, product):
    price = request_price(company.salesperson, dealer, product, "80")

    assert price["reviewerName"] == company.manager.user["name"]


@pytest.mark.parametrize("kind", ["price", "special"])
def test_process_row_names_product_price_and_discount(dealer, product, kind):
    process = get_process(dealer, request_price(dealer, dealer, product, "80", kind=kind))

    assert (process["type"], process["subject"]) == (kind, product["name"])
    assert (process["amount"], process["summary"]) == ("80.00", {"discountPercent": "20.00"})


def test_dealer_may_omit_dealer_id(dealer, product):
    price = request_price(dealer, dealer, product, "80", dealerId=None)

    assert price["dealerId"] == dealer.dealer_id


def test_staff_must_name_the_dealer(company, dealer, product):
    body = build_price_body(dealer, product, "80", dealerId=None)

    response = company.salesperson.request("POST", "/price-requests", body)

    assert get_field_error_code(response, "dealerId") == "required"


def test_discount_is_rounded_half_up(company, dealer):
    product = company.create_product("800")

    assert request_price(dealer, dealer, product, "799")["discountPercent"] == "0.13"


@pytest.mark.parametrize(
    ("typed", "expected"), [("１２。５", "12.50"), ("1,200.50", "1200.50"), ("¥ 80", "80.00")]
)
def test_price_is_read_as_people_type_it(dealer, product, typed, expected):
    assert request_price(dealer, dealer, product, typed)["price"] == expected


@pytest.mark.parametrize(
    ("typed", "code"), [("1,2", "ambiguousNumber"), ("1.234", "tooManyDecimals")]
)
def test_unclear_price_is_refused_with_its_cause(dealer, product, typed, code):
    assert get_field_error_code(send_request(dealer, product, typed), "price") == code


def test_special_price_above_list_is_refused(dealer, product):
    response = send_request(dealer, product, "100.01", kind="special")

    assert response.status_code == 422
    assert get_field_error_code(response, "price") == "specialAboveList"


def test_special_price_equal_to_list_is_accepted(dealer, product):
    assert send_request(dealer, product, "100", kind="special").status_code == 201


def test_standing_price_above_list_is_accepted(dealer, product):
    assert request_price(dealer, dealer, product, "110")["discountPercent"] == "-10.00"


def test_valid_to_before_valid_from_is_refused(dealer, product):
    response = send_request(dealer, product, "80", validFrom=get_date_in(5), validTo=get_date_in(4))

    assert get_field_error_code(response, "validTo") == "validToBeforeValidFrom"


def test_period_that_has_ended_is_refused(dealer, product):
    dates = {"validFrom": get_date_in(-5), "validTo": get_date_in(-1)}

    assert (
        get_field_error_code(send_request(dealer, product, "80", **dates), "validTo") == "datePast"
    )


def test_product_that_is_not_on_offer_is_refused(company, dealer):
    other_line = company.admin.post("/product-lines", {"name": "Sensors"})
    product = company.create_product(productLineId=other_line["id"])

    response = send_request(dealer, product, "80")

    assert get_field_error_code(response, "productId") == "pricedProductNotOnOffer"


def test_suspended_dealer_cannot_request_a_price(api, dealer, product):
    api.execute_sql("UPDATE dealer SET suspension_reason = 'Unpaid invoices'")

    assert describe_error(send_request(dealer, product, "80")) == (409, "dealerSuspended")


def test_approval_puts_the_price_in_force(company, dealer, product):
    price = create_standing_price(company, dealer, product, "80")

    assert reload_price(dealer, price)["status"] == "inForce"


def test_rejected_price_shows_the_reviewers_comment(company, dealer, product):
    price = request_price(dealer, dealer, product, "80")
    reject_process(company.salesperson, price, "Below cost")

    price = reload_price(dealer, price)

    assert (price["status"], price["decisionComment"]) == ("rejected", "Below cost")


def test_withdrawn_price_can_be_reopened(dealer, product):
    price = request_price(dealer, dealer, product, "80")
    withdraw_process(dealer, price)

    price = reload_price(dealer, price)

    assert (price["status"], price["allowedActions"]) == ("withdrawn", ["reopen"])


def test_price_that_expired_in_review_cannot_be_approved(company, dealer, product):
    set_clock("2031-03-31T10:00+08:00")
    price = request_price(dealer, dealer, product, "80", validTo="2031-03-31")
    set_clock("2031-04-01T00:30+08:00")

    response = request_decision(company.salesperson, price, "approve")

    assert describe_error(response) == (409, "priceExpired")
    assert get_process(dealer, price)["state"] == "pending"


def test_reviewer_sees_current_price_and_purchases(company, dealer, product):
    create_standing_price(company, dealer, product, "90")
    submit_order(dealer, product, 10)
    price = request_price(dealer, dealer, product, "80", kind="special", qty=50)

    record = get_process(company.salesperson, price)["record"]

    comparison, purchases = record["comparison"], record["purchases"]
    assert (comparison["currentPrice"], comparison["quotaSaving"]) == ("90.00", "500.00")
    assert (purchases["qty"], purchases["amount"]) == (10, "900.00")


def test_reviewer_outside_the_dealers_scope_sees_the_purchases(company, dealer, product):
    submit_order(dealer, product, 10)
    price = request_price(dealer, dealer, product, "80")
    colleague = company.create_user("salesperson")
    transfer_process(company.salesperson, price, colleague)

    assert get_process(colleague, price)["record"]["purchases"]["qty"] == 10


def test_decided_review_has_no_comparison(company, dealer, product):
    price = request_price(dealer, dealer, product, "80")

    assert approve_process(company.salesperson, price)["record"]["comparison"] is None
