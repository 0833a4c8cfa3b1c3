import pytest
from sqlalchemy.exc import DBAPIError

from tests.support.api import describe_error, get_field_error_code, set_clock
from tests.support.finance import (
    build_adjustment_body,
    issue_statements,
    record_receipt,
    request_invoice,
    request_receipt,
    set_date,
    void_receipt,
)
from tests.support.shipments import create_shipment


@pytest.fixture
def closed_dealer(company):
    """A dealer whose statement of February is issued, on 15 March."""
    set_date("2027-03-15")
    dealer = company.create_dealer(openingBalance="1000", openingDate="2027-01-10")
    issue_statements(company.admin, "2027-02")
    return dealer


@pytest.mark.parametrize(("date", "expected_status"), [("2027-02-01", 201), ("2027-02-02", 422)])
def test_entry_may_be_dated_up_to_today_in_the_business_time_zone(
    company, dealer, date, expected_status
):
    set_clock("2027-01-31T16:30Z")

    assert request_receipt(company.admin, dealer, "1", date=date).status_code == expected_status


@pytest.mark.parametrize("date", ["2027-02-28", "2027-01-15"])
def test_receipt_in_or_before_an_issued_month_is_refused(company, closed_dealer, date):
    response = request_receipt(company.admin, closed_dealer, "1", date=date)

    assert describe_error(response) == (409, "monthClosed")
    assert response.json()["params"] == {"firstOpenDate": "2027-03-01"}


def test_invoice_in_an_issued_month_is_refused(company, closed_dealer, product):
    shipment = create_shipment(company, closed_dealer, product, 1)

    response = request_invoice(company.admin, shipment, date="2027-02-28")

    assert get_field_error_code(response, "date") == "monthClosed"


def test_adjustment_in_an_issued_month_is_refused(company, closed_dealer):
    body = build_adjustment_body(closed_dealer, "1", date="2027-02-28")

    response = company.admin.request("POST", "/adjustments", body)

    assert get_field_error_code(response, "date") == "monthClosed"


def test_first_day_after_an_issued_month_is_open(company, closed_dealer):
    assert request_receipt(company.admin, closed_dealer, "1", date="2027-03-01").status_code == 201


def test_issuing_an_earlier_month_does_not_reopen_a_later_one(company, closed_dealer):
    issue_statements(company.admin, "2027-01")

    assert request_receipt(company.admin, closed_dealer, "1", date="2027-02-10").status_code == 409


def test_month_stays_open_for_a_dealer_without_a_statement(company, dealer, closed_dealer):
    assert request_receipt(company.admin, dealer, "1", date="2027-02-10").status_code == 201


def test_reversal_is_dated_today(company, dealer):
    set_date("2027-03-15")
    void_receipt(company.admin, record_receipt(company.admin, dealer, "1", date="2027-02-10"))

    entries = dealer.list_items("/ledger-entries")

    assert [entry["date"] for entry in entries] == ["2027-03-15", "2027-02-10"]


@pytest.mark.parametrize("sql", ["UPDATE ledger_entry SET amount = 0", "DELETE FROM ledger_entry"])
def test_database_refuses_to_change_an_entry(api, closed_dealer, sql):
    with pytest.raises(DBAPIError, match="append-only"):
        api.execute_sql(sql)
