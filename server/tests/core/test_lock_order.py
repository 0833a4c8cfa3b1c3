"""Each test queues two requests in the order that deadlocks, a 503, if their lock orders differ."""

from dealerlane.core.clock import get_current_time
from tests.support.customers import create_customer, get_customer_path
from tests.support.locks import LOCK_DEALERS, LOCK_ORGANISATION, run_behind_lock
from tests.support.orders import build_order_body, submit_order
from tests.support.organisation import request_user_update
from tests.support.processes import request_decision


def request_handover(company):
    body = {"ownerId": company.manager.id, "reason": "Left the company"}
    return company.admin.request("POST", f"/users/{company.salesperson.id}/handover", body)


def get_statuses(responses):
    return [response.status_code for response in responses]


def test_handover_does_not_deadlock_with_a_process_transfer(api, company, dealer, product):
    order = submit_order(dealer, product, 120)
    transfer = {"reviewerId": company.admin.id, "comment": "Please decide"}

    responses = run_behind_lock(
        api,
        LOCK_DEALERS,
        lambda: request_handover(company),
        lambda: request_decision(company.salesperson, order, "transfer", **transfer),
    )

    assert get_statuses(responses) == [200, 404]


def test_handover_does_not_deadlock_with_a_customer_application(api, company):
    path = get_customer_path(create_customer(company), "apply")

    responses = run_behind_lock(
        api,
        LOCK_ORGANISATION,
        lambda: request_handover(company),
        lambda: company.salesperson.request("POST", path),
    )

    assert get_statuses(responses) == [200, 404]


def test_disabling_does_not_deadlock_with_a_session_renewal(api, company, dealer, product):
    api.execute_sql(
        "UPDATE user_session SET idle_expires_at = CAST(:now AS timestamptz) + interval '1 hour'",
        now=get_current_time(),
    )

    responses = run_behind_lock(
        api,
        LOCK_ORGANISATION,
        lambda: request_user_update(company.admin, dealer, status="disabled"),
        lambda: dealer.request("POST", "/orders", build_order_body(product, 120)),
    )

    assert get_statuses(responses) == [200, 201]
