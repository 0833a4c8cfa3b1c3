from tests.support.api import describe_error
from tests.support.authorisations import exclude_product, get_product_path, list_offered_ids
from tests.support.orders import build_order_body


def test_excluded_product_cannot_be_ordered(company, dealer, product):
    exclude_product(company.salesperson, dealer, product)

    response = dealer.request("POST", "/orders", build_order_body(product, 1))

    assert describe_error(response) == (422, "productNotOnOffer")


def test_exclusion_applies_to_one_dealer(company, dealer, product):
    exclude_product(company.salesperson, dealer, product)

    assert list_offered_ids(company.create_dealer()) == [product["id"]]


def test_restored_product_is_on_offer_again(company, dealer, product):
    exclude_product(company.salesperson, dealer, product)

    company.salesperson.post(f"{get_product_path(dealer, product)}/restore")

    assert list_offered_ids(dealer) == [product["id"]]


def test_second_exclusion_is_refused(company, dealer, product):
    exclude_product(company.salesperson, dealer, product)

    response = company.salesperson.request("POST", f"{get_product_path(dealer, product)}/exclude")

    assert describe_error(response) == (409, "wrongState")


def test_product_that_is_not_excluded_cannot_be_restored(company, dealer, product):
    response = company.salesperson.request("POST", f"{get_product_path(dealer, product)}/restore")

    assert describe_error(response) == (409, "wrongState")


def test_exclusion_and_restoration_are_dealer_events(api, company, dealer, product):
    exclude_product(company.salesperson, dealer, product, reason="No service training")
    company.salesperson.post(f"{get_product_path(dealer, product)}/restore")

    events = api.execute_sql(
        "SELECT kind, comment FROM dealer_event WHERE subject = :name ORDER BY id",
        name=product["name"],
    )

    assert events == [("productExcluded", "No service training"), ("productRestored", "")]


def test_other_salesperson_cannot_exclude(company, dealer, product):
    colleague = company.create_user("salesperson")

    response = colleague.request("POST", f"{get_product_path(dealer, product)}/exclude")

    assert response.status_code == 404
