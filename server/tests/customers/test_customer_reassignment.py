from tests.support.api import describe_error
from tests.support.customers import (
    create_customer,
    create_registration,
    get_customer_path,
    list_customer_ids,
    reload_customer,
)
from tests.support.processes import reject_process


def request_reassignment(user, customer, **body):
    return user.request("POST", get_customer_path(customer, "reassign"), body)


def test_reassigned_customer_moves_to_the_new_owner(company, customer):
    colleague = company.create_user("salesperson")

    request_reassignment(company.admin, customer, ownerId=colleague.id)

    assert list_customer_ids(colleague) == [customer["id"]]
    assert list_customer_ids(company.salesperson) == []


def test_customer_in_review_can_move_between_salespeople(company):
    customer = create_customer(company, processType="customerReg")

    response = request_reassignment(company.admin, customer, ownerId=company.manager.id)

    assert response.json()["ownerId"] == company.manager.id


def test_customer_given_to_a_dealer_takes_the_dealer_owner(company, customer):
    dealer = company.create_dealer(ownerId=company.manager.id)

    request_reassignment(company.admin, customer, dealerId=dealer.dealer_id)

    assert reload_customer(dealer, customer)["ownerId"] == company.manager.id


def test_rejected_customer_given_to_a_dealer_starts_as_a_draft(company, dealer):
    customer = create_customer(company, processType="customerReg")
    reject_process(company.manager, customer)

    response = request_reassignment(company.admin, customer, dealerId=dealer.dealer_id)

    assert response.json()["state"] == "draft"


def test_second_tier_customer_given_to_a_salesperson_leaves_the_dealer(
    company, dealer, second_tier_customer
):
    request_reassignment(company.admin, second_tier_customer, ownerId=company.salesperson.id)

    assert list_customer_ids(dealer) == []


def test_dealer_does_not_receive_reviews_that_the_sales_side_started(company, dealer, product):
    customer = create_customer(company, processType="customerReg")
    reject_process(company.manager, customer)
    reject_process(company.manager, create_registration(company.salesperson, customer, product))

    request_reassignment(company.admin, customer, dealerId=dealer.dealer_id)

    detail = reload_customer(dealer, customer)
    (registration,) = detail["registrations"]
    assert (detail["processId"], detail["reviews"]) == (None, [])
    assert (registration["processId"], registration["rejectionComment"]) == (None, None)


def test_customer_with_a_pending_review_cannot_leave_its_dealer(
    company, dealer, second_tier_customer, product
):
    create_registration(dealer, second_tier_customer, product)

    response = request_reassignment(company.admin, second_tier_customer, ownerId=company.manager.id)

    assert describe_error(response) == (409, "customerInReview")


def test_dealer_user_cannot_own_a_customer(company, dealer, customer):
    response = request_reassignment(company.admin, customer, ownerId=dealer.id)

    assert describe_error(response) == (422, "invalidCustomerOwner")


def test_user_who_cannot_read_customers_cannot_own_one(company, customer):
    warehouse_user = company.create_user("warehouse")

    response = request_reassignment(company.admin, customer, ownerId=warehouse_user.id)

    assert describe_error(response) == (422, "invalidCustomerOwner")


def test_reassignment_needs_a_new_holder(company, customer):
    assert request_reassignment(company.admin, customer).status_code == 422


def test_salesperson_cannot_reassign(company, customer):
    response = request_reassignment(company.salesperson, customer, ownerId=company.manager.id)

    assert describe_error(response) == (403, "noPermission")
