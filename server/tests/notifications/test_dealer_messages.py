"""A dealer is told when staff change its credit or its prices."""

from tests.support.dealers import request_terms
from tests.support.finance import record_receipt
from tests.support.prices import create_standing_price, request_price
from tests.support.processes import approve_process, reject_process


def list_messages(user):
    return [
        (message["kind"], message["recordId"], message["params"]["amount"])
        for message in user.list_items("/messages")
    ]


def test_dealer_is_told_of_approved_terms(company, dealer):
    approve_process(company.manager, request_terms(company.salesperson, dealer))

    assert list_messages(dealer) == [("termsChanged", dealer.dealer_id, "20000.00")]


def test_dealer_is_not_told_of_rejected_terms(company, dealer):
    reject_process(company.manager, request_terms(company.salesperson, dealer))

    assert list_messages(dealer) == []


def test_dealer_is_told_of_a_price_that_staff_obtained(company, dealer, product):
    price = request_price(company.salesperson, dealer, product, "80")

    approve_process(company.manager, price)

    assert list_messages(dealer) == [("priceGranted", price["id"], "80.00")]


def test_dealer_gets_one_message_for_its_own_price_request(company, dealer, product):
    price = create_standing_price(company, dealer, product, "80")

    assert list_messages(dealer) == [("reviewApproved", price["processId"], "80.00")]


def test_dealer_is_told_of_a_receipt(company, dealer):
    receipt = record_receipt(company.admin, dealer, "500")

    assert list_messages(dealer) == [("receiptRecorded", receipt["id"], "500.00")]
