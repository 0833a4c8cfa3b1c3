import pytest

from tests.support.api import describe_error, get_field_error_code, run_concurrently
from tests.support.customers import create_customer, list_customer_ids
from tests.support.dealers import get_dealer, list_dealer_ids, request_terms, request_transfer
from tests.support.orders import submit_order
from tests.support.processes import get_process


@pytest.fixture
def colleague(company):
    return company.create_user("salesperson", superiorId=company.manager.id)


def test_transfer_moves_dealer_between_lists(company, dealer, colleague):
    request_transfer(company.admin, dealer, colleague)

    assert list_dealer_ids(colleague) == [dealer.dealer_id]
    assert list_dealer_ids(company.salesperson) == []


def test_transfer_moves_only_second_tier_customers(company, dealer, colleague):
    second_tier, direct = create_customer(company, dealer), create_customer(company)

    request_transfer(company.admin, dealer, colleague)

    assert list_customer_ids(colleague) == [second_tier["id"]]
    assert list_customer_ids(company.salesperson) == [direct["id"]]


def test_manager_transfers_within_department(company, dealer, colleague):
    department = company.admin.post("/crm-departments", {"code": "EAST", "name": "East"})
    for user in (company.manager, company.salesperson, colleague):
        company.admin.patch(f"/users/{user.id}", {"crmDeptId": department["id"]})

    assert request_transfer(company.manager, dealer, colleague).json()["ownerId"] == colleague.id


def test_transfer_moves_pending_review(company, dealer, product, colleague):
    order = submit_order(dealer, product, 200)

    request_transfer(company.admin, dealer, colleague)

    assert get_process(colleague, order)["currentReviewerId"] == colleague.id


def test_transfer_leaves_terms_review_with_its_reviewer(company, dealer, colleague):
    change = request_terms(company.salesperson, dealer)

    request_transfer(company.admin, dealer, colleague)

    assert get_process(colleague, change)["currentReviewerId"] == company.manager.id


def test_order_submitted_during_transfer_goes_to_new_owner(company, dealer, product, colleague):
    order, _ = run_concurrently(
        lambda: submit_order(dealer, product, 200),
        lambda: request_transfer(company.admin, dealer, colleague),
    )

    assert get_process(dealer, order)["currentReviewerId"] == colleague.id


def test_new_owner_gets_message(company, dealer, colleague):
    request_transfer(company.admin, dealer, colleague)

    (message,) = colleague.list_items("/messages")

    assert (message["kind"], message["recordId"]) == ("dealerTransferred", dealer.dealer_id)


def test_salesperson_cannot_transfer(company, dealer, colleague):
    assert request_transfer(company.salesperson, dealer, colleague).status_code == 403


def test_manager_cannot_transfer_to_user_outside_scope(company, colleague):
    dealer = company.create_dealer(ownerId=company.manager.id)

    assert request_transfer(company.manager, dealer, colleague).status_code == 404


def test_transfer_to_current_owner_is_refused(company, dealer):
    response = request_transfer(company.admin, dealer, company.salesperson)

    assert get_field_error_code(response, "ownerId") == "ownerUnchanged"


def test_warehouse_user_cannot_own_dealer(company, dealer):
    response = request_transfer(company.admin, dealer, company.create_user("warehouse"))

    assert describe_error(response) == (422, "invalidOwner")


def test_dealer_user_cannot_own_dealer(company, dealer):
    assert describe_error(request_transfer(company.admin, dealer, dealer)) == (422, "invalidOwner")


def test_transfer_that_leaves_review_without_reviewer_changes_nothing(company, dealer, product):
    submit_order(dealer, product, 200)
    transferrer = company.create_user("finance", ["dealer.read", "dealer.transfer"])
    new_owner = company.create_user("salesperson", ["dealer.read"])
    company.api.execute_sql("UPDATE app_user SET status = 'disabled' WHERE account = 'admin'")

    response = request_transfer(transferrer, dealer, new_owner)

    assert describe_error(response) == (409, "noReviewer")
    assert get_dealer(transferrer, dealer)["ownerId"] == company.salesperson.id


def test_owner_list_has_current_owners_with_counts(company, dealer):
    owners = company.admin.list_items("/dealers/owners")

    assert [(row["id"], row["dealerCount"]) for row in owners] == [(company.salesperson.id, 1)]


def test_assignable_owners_leave_out_finance_and_dealer_users(company, dealer):
    company.create_user("finance")

    owners = company.admin.list_items("/dealers/owners", isAssignable=True)

    expected_ids = {company.admin.id, company.manager.id, company.salesperson.id}
    assert {row["id"] for row in owners} == expected_ids
