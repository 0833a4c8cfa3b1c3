import pytest

from tests.support.api import describe_error, get_field_error_code
from tests.support.orders import submit_order
from tests.support.organisation import insert_customer, request_user_update
from tests.support.processes import list_process_ids


@pytest.fixture
def successor(company):
    return company.create_user("salesperson", superiorId=company.manager.id)


def request_handover(actor, user, new_owner):
    body = {"ownerId": new_owner.id, "reason": "Left the company"}
    return actor.request("POST", f"/users/{user.id}/handover", body)


def test_holdings_count_dealers_customers_and_pending_reviews(company, dealer, product):
    insert_customer(company, company.salesperson)
    insert_customer(company, company.salesperson)
    order = submit_order(dealer, product, 101)

    holdings = company.admin.get(f"/users/{company.salesperson.id}/holdings")

    assert holdings == {
        "dealers": {"count": 1, "names": [dealer.user["dealerName"]]},
        "customers": {"count": 2, "names": ["Customer", "Customer"]},
        "pendingReviews": {"count": 1, "names": [order["no"]]},
    }


def test_handover_moves_dealers_and_customers(company, dealer, successor):
    customer_id = insert_customer(company, company.salesperson)

    request_handover(company.admin, company.salesperson, successor)

    assert [row["id"] for row in successor.list_items("/dealers")] == [dealer.dealer_id]
    assert [row["id"] for row in successor.list_items("/customers")] == [customer_id]


def test_handover_disables_the_user(company, successor):
    response = request_handover(company.admin, company.salesperson, successor)

    assert response.json()["status"] == "disabled"


def test_dealers_pending_review_goes_to_the_new_owner(company, dealer, product, successor):
    order = submit_order(dealer, product, 101)

    request_handover(company.admin, company.salesperson, successor)

    assert list_process_ids(successor, "pending") == [order["processId"]]


def test_disabled_users_dealers_can_still_be_handed_over(company, dealer, successor):
    request_user_update(company.admin, company.salesperson, status="disabled")

    request_handover(company.admin, company.salesperson, successor)

    assert len(successor.list_items("/dealers")) == 1


def test_refused_disabling_moves_nothing(company, successor):
    company.create_dealer(ownerId=company.admin.id)

    response = request_handover(company.admin, company.admin, successor)

    assert describe_error(response) == (409, "lastAdministrator")
    assert successor.list_items("/dealers") == []


def test_leaving_user_cannot_be_the_new_owner(company):
    response = request_handover(company.admin, company.salesperson, company.salesperson)

    assert get_field_error_code(response, "ownerId") == "invalidOwner"


def test_handover_needs_a_transfer_permission(company, successor):
    user_manager = company.create_user("finance", ["user.manage"])
    user = company.create_user("salesperson", [])

    assert describe_error(request_handover(user_manager, user, successor)) == (403, "noPermission")
