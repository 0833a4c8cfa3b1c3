import pytest

from tests.support.api import describe_error, get_field_error_code, run_concurrently
from tests.support.dealers import suspend_dealer
from tests.support.finance import (
    dispute_statement,
    issue_statement,
    post_adjustment,
    request_statement_action,
)


@pytest.fixture
def statement(accountant, dealer):
    post_adjustment(accountant, dealer, "1000", date="2027-02-10")
    return issue_statement(accountant, dealer, "2027-02")


def reply_to_dispute(user, statement):
    return request_statement_action(user, statement, "reply", comment="It arrived in March")


def list_message_kinds(user):
    return [message["kind"] for message in user.list_items("/messages")]


def test_dealer_is_offered_confirm_and_dispute(dealer, statement):
    assert dealer.get(f"/statements/{statement['id']}")["allowedActions"] == ["confirm", "dispute"]


def test_confirmed_statement_offers_no_action(dealer, statement):
    confirmed = request_statement_action(dealer, statement, "confirm").json()

    assert (confirmed["state"], confirmed["allowedActions"]) == ("confirmed", [])


def test_confirmed_statement_cannot_be_disputed(dealer, statement):
    request_statement_action(dealer, statement, "confirm")

    response = request_statement_action(dealer, statement, "dispute", reason="Too late")

    assert describe_error(response) == (409, "wrongState")


def test_first_of_two_concurrent_answers_wins(dealer, statement):
    responses = run_concurrently(
        lambda: request_statement_action(dealer, statement, "confirm"),
        lambda: request_statement_action(dealer, statement, "dispute", reason="Wrong total"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_suspended_dealer_can_confirm(company, dealer, statement):
    suspend_dealer(company.salesperson, dealer)

    assert request_statement_action(dealer, statement, "confirm").status_code == 200


def test_administrator_cannot_confirm_for_the_dealer(company, statement):
    assert request_statement_action(company.admin, statement, "confirm").status_code == 403


def test_another_dealer_cannot_confirm(company, statement):
    response = request_statement_action(company.create_dealer(), statement, "confirm")

    assert response.status_code == 404


def test_dispute_needs_a_reason(dealer, statement):
    response = request_statement_action(dealer, statement, "dispute", reason=" ")

    assert get_field_error_code(response, "reason") == "tooShort"


def test_dispute_notifies_the_owner_and_the_issuer(company, accountant, dealer, statement):
    dispute_statement(dealer, statement)

    assert list_message_kinds(company.salesperson) == ["statementDisputed"]
    assert list_message_kinds(accountant) == ["statementDisputed"]


def test_disputed_statement_waits_for_the_reply(dealer, statement):
    dispute_statement(dealer, statement)

    assert request_statement_action(dealer, statement, "confirm").status_code == 409


def test_reply_returns_the_statement_to_issued(accountant, dealer, statement):
    dispute_statement(dealer, statement)

    assert reply_to_dispute(accountant, statement).json()["state"] == "issued"


def test_reply_notifies_the_dealer(accountant, dealer, statement):
    dispute_statement(dealer, statement)

    reply_to_dispute(accountant, statement)

    assert list_message_kinds(dealer) == ["statementReplied", "statementIssued"]


def test_reply_needs_a_dispute(accountant, statement):
    assert describe_error(reply_to_dispute(accountant, statement)) == (409, "wrongState")


def test_history_keeps_the_dispute_and_the_reply(accountant, dealer, statement):
    dispute_statement(dealer, statement)

    history = reply_to_dispute(accountant, statement).json()["history"]

    assert [(step["kind"], step["comment"]) for step in history] == [
        ("issued", ""),
        ("disputed", "A receipt is missing"),
        ("replied", "It arrived in March"),
    ]


def test_state_filter_finds_disputed_statements(company, accountant, dealer, statement):
    other_dealer = company.create_dealer(openingBalance="50", openingDate="2027-02-20")
    issue_statement(accountant, other_dealer, "2027-02")
    dispute_statement(dealer, statement)

    rows = accountant.list_items("/statements", state="disputed")

    assert [row["id"] for row in rows] == [statement["id"]]
