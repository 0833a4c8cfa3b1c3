import pytest

from tests.support.api import describe_error, get_field_error_code, run_concurrently
from tests.support.dealers import request_terms
from tests.support.orders import submit_order
from tests.support.processes import (
    approve_process,
    get_process,
    list_process_ids,
    reject_process,
    request_decision,
    transfer_process,
)


@pytest.fixture
def order(dealer, product):
    return submit_order(dealer, product, 120)


def test_concurrent_approvals_decide_once(company, dealer, order):
    responses = run_concurrently(
        *[lambda: request_decision(company.salesperson, order, "approve")] * 2
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    actions = [entry["action"] for entry in get_process(dealer, order)["history"]]
    assert actions == ["submit", "approve"]


@pytest.mark.parametrize("body", [{}, {"comment": "  "}, {"comment": " x "}])
def test_rejection_needs_a_comment_of_two_characters(company, order, body):
    assert request_decision(company.salesperson, order, "reject", **body).status_code == 422


def test_decided_process_cannot_be_withdrawn(company, dealer, order):
    approve_process(company.salesperson, order)

    assert describe_error(request_decision(dealer, order, "withdraw")) == (409, "alreadyDecided")


def test_only_the_initiator_withdraws(company, order):
    assert request_decision(company.salesperson, order, "withdraw").status_code == 403


def test_initiator_cannot_approve(dealer, order):
    assert request_decision(dealer, order, "approve").status_code == 403


def test_initiator_who_holds_process_review_cannot_approve(company, dealer):
    terms = request_terms(company.salesperson, dealer)

    assert request_decision(company.salesperson, terms, "approve").status_code == 403


def test_administrator_cannot_decide_for_the_reviewer(company, order):
    assert request_decision(company.admin, order, "approve").status_code == 403


def test_allowed_actions_follow_the_role_in_the_process(company, dealer, order):
    users = [company.salesperson, dealer, company.admin]

    assert [get_process(user, order)["allowedActions"] for user in users] == [
        ["approve", "reject", "transfer"],
        ["withdraw"],
        [],
    ]


def test_rejected_request_can_be_reopened_by_its_initiator(company, dealer, order):
    reject_process(company.salesperson, order)

    assert get_process(dealer, order)["allowedActions"] == ["reopen"]


def test_decision_names_the_next_pending_review(company, dealer, product, order):
    next_order = submit_order(dealer, product, 130)

    decided = approve_process(company.salesperson, order)

    assert decided["nextPendingId"] == next_order["processId"]


def test_decided_process_moves_from_pending_to_reviewed(company, order):
    approve_process(company.salesperson, order)

    assert list_process_ids(company.salesperson, "pending") == []
    assert list_process_ids(company.salesperson, "reviewed") == [order["processId"]]


def test_dealers_colleague_sees_the_process(company, dealer, order):
    colleague = company.create_user("dealer", dealerId=dealer.dealer_id)

    assert list_process_ids(colleague, "related") == [order["processId"]]


@pytest.mark.usefixtures("order")
def test_pending_tab_counts_by_type(company):
    assert company.salesperson.get("/processes", tab="pending")["pendingCounts"] == {"overLimit": 1}


def test_transferred_process_can_be_approved_outside_row_scope(company, order):
    colleague = company.create_user("salesperson")
    transfer_process(company.salesperson, order, colleague)

    assert approve_process(colleague, order)["record"]["status"] == "confirmed"


def test_previous_reviewer_cannot_decide_after_a_transfer(company, order):
    transfer_process(company.salesperson, order, company.manager)

    assert request_decision(company.salesperson, order, "approve").status_code == 403


def test_transfer_to_a_user_who_cannot_review_is_refused(company, order):
    body = {"reviewerId": company.create_user("warehouse").id, "comment": "Yours"}

    response = request_decision(company.salesperson, order, "transfer", **body)

    assert get_field_error_code(response, "reviewerId") == "invalidReviewer"


def test_transfer_to_the_initiator_is_refused(company, dealer):
    terms = request_terms(company.salesperson, dealer)
    body = {"reviewerId": company.salesperson.id, "comment": "Yours"}

    response = request_decision(company.manager, terms, "transfer", **body)

    assert get_field_error_code(response, "reviewerId") == "invalidReviewer"


def test_transfer_targets_start_with_the_superior(company, order):
    targets = company.salesperson.list_items(f"/processes/{order['processId']}/reviewers")

    assert [target["id"] for target in targets] == [company.manager.id, company.admin.id]


def test_process_stays_related_to_an_outsider_who_passed_it_on(company, order):
    outsider = company.create_user("salesperson")
    transfer_process(company.salesperson, order, outsider)

    transfer_process(outsider, order, company.manager)

    assert list_process_ids(outsider, "related") == [order["processId"]]
