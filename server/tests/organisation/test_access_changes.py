"""A change to a user or a role applies at once, and strands neither reviews nor the company."""

import pytest

from tests.support.api import describe_error, run_concurrently
from tests.support.orders import submit_order
from tests.support.organisation import request_user_update
from tests.support.processes import get_process, list_process_ids

LAST_ADMINISTRATOR = (409, "lastAdministrator")


@pytest.fixture
def pending_order(dealer, product):
    """An over-limit order that waits for the company's salesperson."""
    return submit_order(dealer, product, 101)


def get_administrator_role_id(company):
    return company.admin.get(f"/users/{company.admin.id}")["roleIds"][0]


def create_administrator(company):
    return company.create_user("finance", roleIds=[get_administrator_role_id(company)])


def test_disabling_applies_to_the_next_request(company):
    request_user_update(company.admin, company.salesperson, status="disabled")

    assert company.salesperson.request("GET", "/auth/me").status_code == 401


def test_enabling_does_not_revive_old_sessions(company):
    request_user_update(company.admin, company.salesperson, status="disabled")
    request_user_update(company.admin, company.salesperson, status="active")

    assert company.salesperson.request("GET", "/auth/me").status_code == 401


def test_removing_a_role_applies_to_the_next_request(company):
    request_user_update(company.admin, company.salesperson, roleIds=[])

    assert company.salesperson.request("GET", "/orders").status_code == 403


def test_editing_a_role_applies_to_the_next_request(company):
    role_id = company.get_preset_role_id("salesperson")

    company.admin.patch(f"/roles/{role_id}", {"permissions": ["dealer.read"]})

    assert company.salesperson.request("GET", "/orders").status_code == 403


def test_relinking_a_dealer_user_applies_to_the_next_request(company, dealer, product):
    submit_order(dealer, product, 1)

    request_user_update(company.admin, dealer, dealerId=company.create_dealer().dealer_id)

    assert dealer.list_items("/orders") == []


def test_last_administrator_cannot_be_disabled(company):
    response = request_user_update(company.admin, company.admin, status="disabled")

    assert describe_error(response) == LAST_ADMINISTRATOR
    assert company.admin.get("/auth/me")["isAdministrator"]


def test_last_administrator_cannot_give_up_the_role(company):
    response = request_user_update(company.admin, company.admin, roleIds=[])

    assert describe_error(response) == LAST_ADMINISTRATOR


def test_last_administrator_role_cannot_lose_the_wildcard(company):
    path = f"/roles/{get_administrator_role_id(company)}"

    response = company.admin.request("PATCH", path, {"permissions": ["user.*", "role.*"]})

    assert describe_error(response) == LAST_ADMINISTRATOR


def test_sales_user_with_the_wildcard_is_no_administrator(company):
    company.create_user("salesperson", ["*"])

    response = request_user_update(company.admin, company.admin, status="disabled")

    assert describe_error(response) == LAST_ADMINISTRATOR


def test_administrator_can_be_disabled_while_another_remains(company):
    successor = create_administrator(company)

    assert request_user_update(successor, company.admin, status="disabled").status_code == 200


def test_two_administrators_cannot_disable_each_other_at_once(company):
    second = create_administrator(company)

    responses = run_concurrently(
        lambda: request_user_update(company.admin, second, status="disabled"),
        lambda: request_user_update(second, company.admin, status="disabled"),
    )

    assert sorted(response.status_code for response in responses) == [200, 401]


def test_pending_review_moves_when_its_reviewer_is_disabled(company, pending_order):
    request_user_update(company.admin, company.salesperson, status="disabled")

    assert list_process_ids(company.manager, "pending") == [pending_order["processId"]]


def test_moved_review_has_a_history_entry_and_a_message(company, pending_order):
    request_user_update(company.admin, company.salesperson, status="disabled")

    assert get_process(company.manager, pending_order)["history"][-1]["action"] == "reassign"
    assert company.manager.list_items("/messages")[0]["kind"] == "reviewMoved"


def test_pending_review_moves_when_the_role_loses_process_review(company, pending_order):
    role_id = company.get_preset_role_id("salesperson")

    company.admin.patch(f"/roles/{role_id}", {"permissions": ["order.read"]})

    assert list_process_ids(company.manager, "pending") == [pending_order["processId"]]
