import pytest

from tests.support.orders import submit_order
from tests.support.processes import approve_process, withdraw_process


@pytest.fixture
def order(dealer, product):
    return submit_order(dealer, product, 120)


def get_unread_count(user):
    return user.get("/workbench")["badges"]["unreadMessages"]


def test_message_holds_the_values_that_word_it(company, dealer, order):
    (message,) = company.salesperson.list_items("/messages")

    assert message["params"] == {
        "actorName": dealer.user["name"],
        "processType": "overLimit",
        "subject": order["no"],
        "dealerName": order["dealerName"],
        "amount": "12000.00",
        "month": None,
    }


def test_reading_one_message_leaves_the_others_unread(company, dealer, product, order):
    submit_order(dealer, product, 130)
    message = company.salesperson.list_items("/messages")[0]

    company.salesperson.post(f"/messages/{message['id']}/read")

    assert get_unread_count(company.salesperson) == 1


def test_read_all_leaves_other_users_alone(company, dealer, order):
    dealer.post("/messages/read-all")

    assert get_unread_count(company.salesperson) == 1


def test_deciding_a_process_reads_its_message(company, order):
    approve_process(company.salesperson, order)

    assert company.salesperson.list_items("/messages", unreadOnly=True) == []


def test_reviewer_is_told_of_a_withdrawal(company, dealer, order):
    withdraw_process(dealer, order)

    assert company.salesperson.list_items("/messages")[0]["kind"] == "reviewWithdrawn"
