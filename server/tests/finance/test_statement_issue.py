import pytest

from tests.support.api import describe_error, run_concurrently, set_clock
from tests.support.finance import (
    create_invoice,
    issue_statement,
    issue_statements,
    post_adjustment,
    record_receipt,
    request_receipt,
    void_receipt,
)
from tests.support.statements import count_statements


@pytest.fixture
def debtor(company):
    """A dealer that has owed 1,000 since January."""
    return company.create_dealer(openingBalance="1000", openingDate="2027-01-10")


def get_figures(statement):
    return [statement[name] for name in ("opening", "debits", "credits", "closing")]


def test_statement_sums_the_entries_of_its_month_only(company, accountant, debtor, product):
    create_invoice(company, debtor, product, 5, date="2027-02-01")
    record_receipt(accountant, debtor, "300", date="2027-02-28")
    record_receipt(accountant, debtor, "70", date="2027-03-01")

    statement = issue_statement(accountant, debtor, "2027-02")

    assert get_figures(statement) == ["1000.00", "500.00", "300.00", "1200.00"]


def test_lines_page_in_date_order(accountant, debtor):
    for day in ("20", "05", "12"):
        post_adjustment(accountant, debtor, "1", date=f"2027-02-{day}")
    path = f"/statements/{issue_statement(accountant, debtor, '2027-02')['id']}/lines"

    first_page = debtor.get(path, limit=2)
    lines = first_page["items"] + debtor.list_items(path, cursor=first_page["nextCursor"])

    assert [line["date"] for line in lines] == ["2027-02-05", "2027-02-12", "2027-02-20"]


def test_line_refers_to_its_record(accountant, debtor):
    receipt = record_receipt(accountant, debtor, "300", date="2027-02-28")
    statement = issue_statement(accountant, debtor, "2027-02")

    (line,) = debtor.list_items(f"/statements/{statement['id']}/lines")

    assert (line["referenceId"], line["method"]) == (receipt["id"], "bankTransfer")


def test_month_without_entries_carries_the_balance(accountant, debtor):
    statement = issue_statement(accountant, debtor, "2027-02")

    assert get_figures(statement) == ["1000.00", "0.00", "0.00", "1000.00"]


def test_dealer_without_balance_or_entries_gets_no_statement(accountant, dealer):
    record_receipt(accountant, dealer, "100", date="2027-03-02")

    assert issue_statements(accountant, "2027-02")["newCount"] == 0


def test_month_that_nets_to_zero_gets_a_statement(accountant, dealer):
    post_adjustment(accountant, dealer, "100", date="2027-02-02")
    record_receipt(accountant, dealer, "100", date="2027-02-03")

    assert issue_statement(accountant, dealer, "2027-02")["lineCount"] == 2


def test_issuing_again_changes_nothing(accountant, debtor):
    statement = issue_statement(accountant, debtor, "2027-02")

    result = issue_statements(accountant, "2027-02")

    assert (result["newCount"], result["existingCount"]) == (0, 1)
    assert debtor.list_items("/statements") == [statement]
    assert len(debtor.list_items("/messages")) == 1


def test_issuing_again_reaches_a_dealer_that_was_entered_later(company, accountant, debtor):
    issue_statements(accountant, "2027-02")
    later_dealer = company.create_dealer(openingBalance="50", openingDate="2027-02-20")

    assert issue_statement(accountant, later_dealer, "2027-02")["closing"] == "50.00"


def test_months_issued_out_of_order_join_up(accountant, debtor):
    record_receipt(accountant, debtor, "300", date="2027-01-20")
    february = issue_statement(accountant, debtor, "2027-02")

    january = issue_statement(accountant, debtor, "2027-01")

    assert january["closing"] == february["opening"] == "700.00"


def test_voiding_a_receipt_of_an_issued_month_goes_into_the_open_month(accountant, debtor):
    receipt = record_receipt(accountant, debtor, "300", date="2027-02-20")
    issue_statements(accountant, "2027-02")
    void_receipt(accountant, receipt)
    set_clock("2027-04-01T00:30+08:00")

    march = issue_statement(accountant, debtor, "2027-03")

    assert get_figures(march) == ["700.00", "300.00", "0.00", "1000.00"]


def test_month_is_unfinished_until_its_last_day_ends(accountant):
    set_clock("2027-03-31T23:59+08:00")

    response = accountant.request("POST", "/statements/issue", {"month": "2027-03"})

    assert describe_error(response) == (422, "monthNotFinished")


def test_concurrent_requests_issue_each_statement_once(accountant, debtor):
    results = run_concurrently(*[lambda: issue_statements(accountant, "2027-02")] * 2)

    assert sorted(result["newCount"] for result in results) == [0, 1]


def test_receipt_sent_during_issuing_is_on_the_statement_or_refused(accountant, debtor):
    statement, response = run_concurrently(
        lambda: issue_statement(accountant, debtor, "2027-02"),
        lambda: request_receipt(accountant, debtor, "300", date="2027-02-20"),
    )

    assert (response.status_code, statement["closing"]) in [(201, "700.00"), (409, "1000.00")]


def test_preview_counts_without_issuing(accountant, debtor):
    preview = accountant.get("/statements/issue", month="2027-02")

    assert (preview["newCount"], debtor.list_items("/statements")) == (1, [])


def test_dealer_is_told_of_its_own_statement(company, accountant, debtor):
    company.create_dealer(openingBalance="50", openingDate="2027-02-20")
    statement = issue_statement(accountant, debtor, "2027-02")

    (message,) = debtor.list_items("/messages")

    assert (message["kind"], message["recordId"]) == ("statementIssued", statement["id"])


def test_dealer_is_pushed_its_statement(accountant, debtor):
    with debtor.client.websocket_connect("/push") as socket:
        socket.send_json({"token": debtor.token})
        socket.receive_json()

        statement = issue_statement(accountant, debtor, "2027-02")

        assert socket.receive_json()["message"]["recordId"] == statement["id"]


def test_sql_statement_count_does_not_grow_with_dealers(company, accountant, debtor):
    count_for_one = count_statements(lambda: issue_statements(accountant, "2027-01"))
    for _ in range(4):
        company.create_dealer(openingBalance="50", openingDate="2027-02-20")

    assert count_statements(lambda: issue_statements(accountant, "2027-02")) == count_for_one
