import pytest

from tests.support.api import describe_error
from tests.support.customers import (
    create_customer,
    create_registered_customer,
    create_registration,
    get_customer_path,
    get_registration_path,
    list_customer_ids,
    request_registration,
)
from tests.support.orders import build_order_body


def test_salesperson_sees_only_their_own_customers(company, customer):
    create_customer(company, company.create_user("salesperson"))

    assert list_customer_ids(company.salesperson) == [customer["id"]]


def test_salesperson_sees_second_tier_customers_of_their_dealers(company, second_tier_customer):
    assert list_customer_ids(company.salesperson) == [second_tier_customer["id"]]


def test_linked_user_sees_only_the_linked_customer(company, customer):
    create_customer(company)

    linked_user = company.create_user("salesperson", customerIds=[customer["id"]])

    assert list_customer_ids(linked_user) == [customer["id"]]


@pytest.mark.parametrize(
    ("preset_key", "is_visible"), [("salesManager", True), ("salesperson", False)]
)
def test_department_customers_are_visible_only_with_view_all(company, preset_key, is_visible):
    department = company.admin.post("/crm-departments", {"code": "EAST", "name": "East"})
    colleague = company.create_user("salesperson", crmDeptId=department["id"])
    department_customer = create_customer(company, colleague)
    create_customer(company)

    viewer = company.create_user(preset_key, crmDeptId=department["id"])

    assert list_customer_ids(viewer) == ([department_customer["id"]] if is_visible else [])


def test_dealer_sees_only_its_own_customers(company, dealer, second_tier_customer, customer):
    create_customer(company, company.create_dealer())

    assert list_customer_ids(dealer) == [second_tier_customer["id"]]


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_customer_of_another_dealer_is_not_found(company, second_tier_customer, method):
    response = company.create_dealer().request(method, get_customer_path(second_tier_customer), {})

    assert describe_error(response) == (404, "notFound")


def test_order_for_customer_of_another_dealer_is_not_found(company, second_tier_customer, product):
    body = build_order_body(product, 1, customerId=second_tier_customer["id"])

    response = company.create_dealer().request("POST", "/orders", body)

    assert describe_error(response) == (404, "notFound")


def test_registration_for_customer_of_another_dealer_is_not_found(
    company, second_tier_customer, product
):
    response = request_registration(company.create_dealer(), second_tier_customer, product)

    assert describe_error(response) == (404, "notFound")


def test_registration_of_another_dealer_is_hidden(company, dealer, second_tier_customer, product):
    registration = create_registration(dealer, second_tier_customer, product)

    other_dealer = company.create_dealer()

    assert other_dealer.list_items("/product-registrations") == []
    assert other_dealer.request("GET", get_registration_path(registration)).status_code == 404


def test_list_filters_by_state(company, customer):
    registered = create_registered_customer(company)

    assert list_customer_ids(company.salesperson, state="registered") == [registered["id"]]


def test_list_filters_by_pending_review(company, customer):
    in_review = create_customer(company, processType="customerApp")

    assert list_customer_ids(company.salesperson, hasPendingReview=True) == [in_review["id"]]


def test_pending_product_registration_counts_as_a_pending_review(company, customer, product):
    create_customer(company)
    create_registration(company.salesperson, customer, product)

    assert list_customer_ids(company.salesperson, hasPendingReview=True) == [customer["id"]]


def test_list_filters_out_second_tier_customers(company, customer, second_tier_customer):
    assert list_customer_ids(company.salesperson, isSecondTier=False) == [customer["id"]]


@pytest.mark.parametrize("search", ["精工", "9144-0300 ma5f"])
def test_search_finds_name_or_tax_id(company, customer, search):
    expected = create_customer(company, name="深圳精工包装", taxId="91440300MA5F000001")

    assert list_customer_ids(company.salesperson, search=search) == [expected["id"]]
