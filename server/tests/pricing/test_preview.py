from tests.support.api import get_field_error_code
from tests.support.prices import (
    create_special_price,
    create_standing_price,
    get_date_in,
    request_price,
)

PATH = "/price-requests/preview"


def preview_price(dealer, product, **params):
    return dealer.get(PATH, productId=product["id"], **params)


def test_preview_without_a_price_gives_list_and_current_prices(company, dealer, product):
    create_standing_price(company, dealer, product, "90")

    preview = preview_price(dealer, product)

    assert (preview["listPrice"], preview["currentPrice"]) == ("100.00", "90.00")
    assert preview["discountPercent"] is None


def test_discount_is_of_the_price_as_typed(dealer, product):
    assert preview_price(dealer, product, price="１２。５")["discountPercent"] == "87.50"


def test_price_above_list_is_flagged(dealer, product):
    assert preview_price(dealer, product, price="100.01")["isAboveList"]


def test_standing_price_is_compared_at_its_minimum(company, dealer, product):
    create_standing_price(company, dealer, product, "85", qty=10)

    preview = preview_price(dealer, product, price="80", qty=20)

    assert (preview["difference"], preview["replacedPrice"]) == ("-5.00", None)


def test_price_of_the_same_minimum_is_named_as_replaced(company, dealer, product):
    create_standing_price(company, dealer, product, "85", qty=10)

    assert preview_price(dealer, product, price="80", qty=10)["replacedPrice"] == "85.00"


def test_price_that_would_not_be_the_lowest_is_flagged(company, dealer, product):
    create_special_price(company, dealer, product, "70", quota=10)

    assert preview_price(dealer, product, price="80")["prevailingPrice"] == "70.00"


def test_renewal_neither_replaces_nor_loses_to_the_price_that_it_follows(company, dealer, product):
    create_standing_price(company, dealer, product, "80", validTo=get_date_in(10))

    preview = preview_price(dealer, product, price="80", validFrom=get_date_in(11))

    assert preview["currentPrice"] == "80.00"
    assert (preview["replacedPrice"], preview["prevailingPrice"]) == (None, None)


def test_request_in_review_is_named(dealer, product):
    request_price(dealer, dealer, product, "88")

    assert preview_price(dealer, product)["pendingPrice"] == "88.00"


def test_dealer_is_not_told_of_the_salespersons_request(company, dealer, product):
    request_price(company.salesperson, dealer, product, "88")

    assert preview_price(dealer, product)["pendingPrice"] is None


def test_unclear_price_is_reported_beside_its_field(dealer, product):
    response = dealer.request("GET", PATH, params={"productId": product["id"], "price": "1,2"})

    assert get_field_error_code(response, "price") == "ambiguousNumber"


def test_dealer_cannot_preview_for_another_dealer(company, dealer, product):
    params = {"productId": product["id"], "dealerId": company.create_dealer().dealer_id}

    assert dealer.request("GET", PATH, params=params).status_code == 404
