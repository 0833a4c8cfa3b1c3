from tests.support.api import describe_error, run_concurrently
from tests.support.prices import (
    advance_days,
    create_standing_price,
    reload_price,
    request_price,
    request_revocation,
    revoke_price,
)
from tests.support.processes import approve_process, transfer_process


def list_revocation_messages(user):
    return [item for item in user.list_items("/messages") if item["kind"] == "priceRevoked"]


def test_approver_revokes_with_a_reason(company, dealer, product):
    price = create_standing_price(company, dealer, product, "80")

    revoked = request_revocation(company.salesperson, price, "Volume was not met").json()

    assert (revoked["status"], revoked["revocationReason"]) == ("revoked", "Volume was not met")


def test_reason_is_required(company, dealer, product):
    price = create_standing_price(company, dealer, product, "80")

    assert request_revocation(company.salesperson, price, "  ").status_code == 422


def test_owner_cannot_revoke_what_the_manager_approved(company, dealer, product):
    price = request_price(company.salesperson, dealer, product, "80")
    approve_process(company.manager, price)

    assert request_revocation(company.salesperson, price).status_code == 403
    assert "revoke" not in reload_price(company.salesperson, price)["allowedActions"]


def test_holder_of_price_revoke_revokes_any_price_in_scope(company, dealer, product):
    price = create_standing_price(company, dealer, product, "80")

    assert request_revocation(company.admin, price).status_code == 200


def test_manager_outside_the_dealers_scope_cannot_revoke(company, dealer, product):
    price = create_standing_price(company, dealer, product, "80")

    assert request_revocation(company.create_user("salesManager"), price).status_code == 404


def test_approver_outside_the_dealers_scope_can_revoke(company, dealer, product):
    price = request_price(dealer, dealer, product, "80")
    colleague = company.create_user("salesperson")
    transfer_process(company.salesperson, price, colleague)
    approve_process(colleague, price)

    assert request_revocation(colleague, price).status_code == 200


def test_dealer_cannot_revoke(company, dealer, product):
    price = create_standing_price(company, dealer, product, "80")

    assert request_revocation(dealer, price).status_code == 403


def test_price_in_review_cannot_be_revoked(company, dealer, product):
    price = request_price(dealer, dealer, product, "80")

    assert describe_error(request_revocation(company.admin, price)) == (409, "wrongState")


def test_expired_price_cannot_be_revoked(company, dealer, product):
    price = create_standing_price(company, dealer, product, "80")
    advance_days(91)

    assert describe_error(request_revocation(company.admin, price)) == (409, "wrongState")


def test_dealer_and_owner_are_told(company, dealer, product):
    price = create_standing_price(company, dealer, product, "80")

    revoke_price(company.admin, price)

    for user in (dealer, company.salesperson):
        assert [message["recordId"] for message in list_revocation_messages(user)] == [price["id"]]


def test_concurrent_revocations_apply_once(company, dealer, product):
    price = create_standing_price(company, dealer, product, "80")

    responses = run_concurrently(
        lambda: request_revocation(company.admin, price),
        lambda: request_revocation(company.salesperson, price),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(list_revocation_messages(dealer)) == 1
