import pytest

from tests.support.authorisations import (
    authorise_new_line,
    exclude_product,
    revoke_authorisation,
)
from tests.support.orders import submit_order
from tests.support.prices import (
    advance_days,
    create_special_price,
    create_standing_price,
    request_price,
)


def get_catalog(user, dealer, **params):
    return user.get(f"/dealers/{dealer.dealer_id}/catalog", **params)


def list_products(user, dealer, **params):
    return [row["product"] for row in get_catalog(user, dealer, **params)["items"]]


def list_names(page):
    return [
        (row["authorisation"]["productLineName"], row["product"] and row["product"]["name"])
        for row in page["items"]
    ]


def test_products_are_grouped_by_line_with_the_earliest_end_first(company, dealer):
    company.create_product(name="B drive")
    company.create_product(name="A drive")
    _, sensor = authorise_new_line(company, dealer, "Sensors", day_count=12)

    assert list_names(get_catalog(dealer, dealer)) == [
        ("Sensors", sensor["name"]),
        ("Drives", "A drive"),
        ("Drives", "B drive"),
    ]


def test_expired_line_stays_as_a_row_without_products(company, dealer, product):
    authorise_new_line(company, dealer, "Sensors", day_count=0)
    advance_days(1)

    assert list_names(get_catalog(dealer, dealer))[0] == ("Sensors", None)


def test_search_finds_a_product_of_an_expired_line(company, dealer):
    _, sensor = authorise_new_line(company, dealer, "Sensors", day_count=0)
    advance_days(1)

    page = get_catalog(dealer, dealer, search=sensor["code"].lower())

    assert list_names(page) == [("Sensors", sensor["name"])]


def test_revoked_line_is_not_listed(company, dealer, product):
    authorisation, _ = authorise_new_line(company, dealer, "Sensors")
    revoke_authorisation(company.salesperson, authorisation)

    assert list_names(get_catalog(dealer, dealer)) == [("Drives", product["name"])]


def test_next_page_continues_after_a_row_without_products(company, dealer, product):
    authorise_new_line(company, dealer, "Sensors", day_count=0)
    advance_days(1)

    cursor = get_catalog(dealer, dealer, limit=1)["nextCursor"]

    assert list_names(get_catalog(dealer, dealer, cursor=cursor)) == [("Drives", product["name"])]


def test_row_has_todays_price_quota_and_purchases(company, dealer, product):
    create_special_price(company, dealer, product, "70", quota=100)
    submit_order(dealer, product, 40)

    (row,) = list_products(company.salesperson, dealer)

    assert (row["unitPrice"], row["discountPercent"]) == ("70.00", "30.00")
    assert (row["quota"], row["purchasedQty"]) == ({"qty": 100, "remainingQty": 60}, 40)


def test_volume_prices_are_those_that_lower_the_price(company, dealer, product):
    for price, minimum in [("90", 1), ("95", 5), ("80", 50)]:
        create_standing_price(company, dealer, product, price, qty=minimum)

    (row,) = list_products(dealer, dealer)

    assert row["volumePrices"] == [{"price": "80.00", "minimumQty": 50}]


def test_salespersons_request_in_review_shows_only_to_staff(company, dealer, product):
    request_price(company.salesperson, dealer, product, "88")

    assert list_products(company.salesperson, dealer)[0]["pendingPrice"] == "88.00"
    assert list_products(dealer, dealer)[0]["pendingPrice"] is None
    assert list_products(dealer, dealer, filter="inReview") == []


def test_excluded_product_shows_only_to_staff(company, dealer, product):
    exclude_product(company.salesperson, dealer, product)

    assert list_products(company.salesperson, dealer)[0]["isExcluded"]
    assert list_products(dealer, dealer) == [None]


@pytest.mark.parametrize("name", ["ownPrice", "inReview", "purchased", "excluded"])
def test_filter_selects_its_products(company, dealer, name):
    create_standing_price(company, dealer, company.create_product(name="ownPrice"), "80")
    request_price(dealer, dealer, company.create_product(name="inReview"), "80")
    submit_order(dealer, company.create_product(name="purchased"), 1)
    exclude_product(company.salesperson, dealer, company.create_product(name="excluded"))

    products = list_products(company.salesperson, dealer, filter=name)

    assert [product["name"] for product in products] == [name]


def test_another_dealers_catalog_is_not_found(company, dealer):
    path = f"/dealers/{company.create_dealer().dealer_id}/catalog"

    assert dealer.request("GET", path).status_code == 404
