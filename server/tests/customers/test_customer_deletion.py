from tests.support.api import describe_error
from tests.support.customers import (
    create_customer,
    create_registered_customer,
    create_registration,
    get_customer_path,
    list_customer_ids,
)
from tests.support.orders import submit_order
from tests.support.processes import approve_process, get_process, reject_process


def request_deletion(user, customer):
    return user.request("DELETE", get_customer_path(customer))


def test_owner_deletes_draft_customer(company, customer):
    company.salesperson.delete(get_customer_path(customer))

    assert list_customer_ids(company.admin) == []


def test_linked_user_cannot_delete_customer(company, customer):
    linked_user = company.create_user("salesperson", customerIds=[customer["id"]])

    assert describe_error(request_deletion(linked_user, customer)) == (403, "noPermission")


def test_registered_direct_customer_cannot_be_deleted(company):
    response = request_deletion(company.salesperson, create_registered_customer(company))

    assert describe_error(response) == (409, "wrongState")


def test_dealer_deletes_registered_customer_with_its_registrations(
    company, dealer, second_tier_customer, product
):
    approve_process(company.salesperson, create_registration(dealer, second_tier_customer, product))

    dealer.delete(get_customer_path(second_tier_customer))

    assert dealer.list_items("/product-registrations") == []


def test_customer_with_orders_cannot_be_deleted(dealer, second_tier_customer, product):
    submit_order(dealer, product, 1, customerId=second_tier_customer["id"])

    response = request_deletion(dealer, second_tier_customer)

    assert describe_error(response) == (409, "customerHasOrders")


def test_customer_with_pending_registration_cannot_be_deleted(
    dealer, second_tier_customer, product
):
    create_registration(dealer, second_tier_customer, product)

    response = request_deletion(dealer, second_tier_customer)

    assert describe_error(response) == (409, "customerInReview")


def test_review_of_deleted_customer_still_opens(company):
    customer = create_customer(company, processType="customerReg")
    reject_process(company.manager, customer)

    company.salesperson.delete(get_customer_path(customer))

    record = get_process(company.manager, customer)["record"]
    assert (record["customer"]["name"], record["customerId"]) == (customer["name"], None)
