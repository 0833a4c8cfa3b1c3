import pytest

from tests.support.finance import (
    create_invoice,
    issue_statement,
    post_adjustment,
    record_receipt,
    void_invoice,
    void_receipt,
)

LIST_PATHS = ["/invoices", "/receipts", "/statements", "/ledger-entries"]


@pytest.fixture
def records(company, accountant, dealer, product):
    """An invoice, a receipt and a statement of February, by the path of their list."""
    return {
        "/invoices": create_invoice(company, dealer, product, 3, date="2027-02-10"),
        "/receipts": record_receipt(accountant, dealer, "100", date="2027-02-11"),
        "/statements": issue_statement(accountant, dealer, "2027-02"),
    }


def list_numbers(user, path, **params):
    return [row["no"] for row in user.list_items(path, **params)]


@pytest.mark.usefixtures("records")
@pytest.mark.parametrize("path", LIST_PATHS)
def test_list_holds_no_rows_of_another_dealer(company, path):
    assert company.create_dealer().list_items(path) == []


@pytest.mark.usefixtures("records")
@pytest.mark.parametrize("path", LIST_PATHS)
def test_list_holds_no_rows_of_another_salespersons_dealer(company, path):
    assert company.create_user("salesperson").list_items(path) == []


@pytest.mark.parametrize("path", ["/invoices", "/receipts", "/statements"])
def test_detail_of_another_dealer_is_not_found(company, records, path):
    response = company.create_dealer().request("GET", f"{path}/{records[path]['id']}")

    assert response.status_code == 404


def test_statement_lines_of_another_dealer_are_not_found(company, records):
    path = f"/statements/{records['/statements']['id']}/lines"

    assert company.create_dealer().request("GET", path).status_code == 404


@pytest.mark.parametrize("path", [*LIST_PATHS, "/finance/totals"])
def test_dealer_filter_out_of_scope_is_not_found(company, dealer, path):
    response = company.create_dealer().request("GET", path, params={"dealerId": dealer.dealer_id})

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["/invoices", "/receipts", "/adjustments", "/statements/issue"])
def test_salesperson_may_not_write_to_the_ledger(company, path):
    assert company.salesperson.request("POST", path, {}).status_code == 403


def test_month_filter_includes_the_first_and_last_day(accountant, dealer):
    for date in ("2027-01-31", "2027-02-01", "2027-02-28", "2027-03-01"):
        record_receipt(accountant, dealer, "1", no=date, date=date)

    assert list_numbers(dealer, "/receipts", month="2027-02") == ["2027-02-28", "2027-02-01"]


def test_dealer_filter_leaves_out_other_dealers(company, accountant, dealer):
    record_receipt(accountant, dealer, "1", no="A1")
    record_receipt(accountant, company.create_dealer(), "1", no="B1")

    assert list_numbers(accountant, "/receipts", dealerId=dealer.dealer_id) == ["A1"]


def test_search_finds_a_number_without_its_hyphen(accountant, dealer):
    record_receipt(accountant, dealer, "1", no="RC-1207")
    record_receipt(accountant, dealer, "1", no="RC-1300")

    assert list_numbers(dealer, "/receipts", search="rc12") == ["RC-1207"]


@pytest.mark.usefixtures("records")
@pytest.mark.parametrize("path", LIST_PATHS)
def test_search_finds_a_dealer_by_name(company, accountant, product, path):
    other_dealer = company.create_dealer(name="无锡博远")
    create_invoice(company, other_dealer, product, 1, date="2027-02-10")
    record_receipt(accountant, other_dealer, "1")
    issue_statement(accountant, other_dealer, "2027-02")

    rows = accountant.list_items(path, search="博远")

    assert {row["dealerId"] for row in rows} == {other_dealer.dealer_id}


def test_unpaid_filter_leaves_out_paid_invoices(company, accountant, dealer, product):
    create_invoice(company, dealer, product, 1, no="A1")
    create_invoice(company, dealer, product, 1, no="A2")
    record_receipt(accountant, dealer, "100")

    assert list_numbers(dealer, "/invoices", isUnpaid=True) == ["A2"]


def test_ledger_lists_adjustments_and_reversals_newest_first(accountant, dealer):
    void_receipt(accountant, record_receipt(accountant, dealer, "100"))
    post_adjustment(accountant, dealer, "-5")

    entries = dealer.list_items("/ledger-entries")

    assert [(entry["kind"], entry["reversedKind"], entry["amount"]) for entry in entries] == [
        ("adjustment", None, "-5.00"),
        ("reversal", "receipt", "100.00"),
        ("receipt", None, "-100.00"),
    ]


@pytest.mark.usefixtures("records")
def test_totals_sum_the_chosen_month(company, dealer, product):
    create_invoice(company, dealer, product, 7)

    totals = dealer.get("/finance/totals", month="2027-02")

    assert (totals["invoiced"], totals["received"]) == ("300.00", "100.00")


@pytest.mark.usefixtures("records")
def test_totals_default_to_this_month_and_the_last_statements(dealer):
    totals = dealer.get("/finance/totals")

    assert (totals["month"], totals["invoiced"]) == ("2027-03", "0.00")
    assert (totals["statementMonth"], totals["statementClosing"]) == ("2027-02", "200.00")


def test_totals_leave_out_voided_documents(company, accountant, dealer, product):
    void_invoice(accountant, create_invoice(company, dealer, product, 3))
    void_receipt(accountant, record_receipt(accountant, dealer, "100"))

    totals = dealer.get("/finance/totals")

    assert (totals["invoiced"], totals["received"]) == ("0.00", "0.00")


@pytest.mark.usefixtures("records")
def test_totals_leave_out_other_dealers(company):
    totals = company.create_dealer().get("/finance/totals", month="2027-02")

    names = ("invoiced", "received", "statementClosing", "ledgerBalance", "overdue")
    assert {totals[name] for name in names} == {"0.00"}
