import pytest

from tests.support.api import set_clock
from tests.support.dealers import request_terms
from tests.support.finance import (
    create_invoice,
    get_credit,
    post_adjustment,
    record_receipt,
    reload_invoice,
    set_date,
    void_invoice,
    void_receipt,
)
from tests.support.orders import submit_order
from tests.support.processes import approve_process, reject_process


@pytest.fixture(autouse=True)
def fixed_date(api):
    set_date("2027-03-15")


@pytest.fixture
def invoices(company, dealer, product):
    """1,000 that fell due on 9 February, and 2,000 that falls due on 9 April."""
    return [
        create_invoice(company, dealer, product, 10, date="2027-01-10"),
        create_invoice(company, dealer, product, 20, date="2027-03-10"),
    ]


def list_open_amounts(dealer, invoices):
    return [reload_invoice(dealer, invoice)["openAmount"] for invoice in invoices]


def test_invoice_falls_due_term_days_after_its_date(company, dealer, product):
    assert create_invoice(company, dealer, product, 1, date="2027-01-10")["dueDate"] == "2027-02-09"


@pytest.mark.parametrize(
    ("time", "expected_overdue"), [("2027-04-14T23:59", "0.00"), ("2027-04-15T00:01", "100.00")]
)
def test_invoice_is_overdue_from_the_day_after_its_due_date(
    company, dealer, product, time, expected_overdue
):
    create_invoice(company, dealer, product, 1)

    set_clock(f"{time}+08:00")

    assert get_credit(dealer)["overdue"] == expected_overdue


def test_new_terms_do_not_move_an_earlier_invoice(company, dealer, invoices):
    approve_process(company.manager, request_terms(company.salesperson, dealer, termDays=180))
    record_receipt(company.admin, dealer, "1")

    assert get_credit(dealer)["overdue"] == "999.00"


@pytest.mark.parametrize(
    ("date", "expected_due_date"), [("2027-03-14", "2027-04-13"), ("2027-03-15", "2027-05-14")]
)
def test_invoice_takes_the_terms_that_held_on_its_date(
    company, dealer, product, date, expected_due_date
):
    approve_process(company.manager, request_terms(company.salesperson, dealer, termDays=60))

    assert create_invoice(company, dealer, product, 1, date=date)["dueDate"] == expected_due_date


def test_rejected_terms_never_hold(company, dealer, product):
    reject_process(company.manager, request_terms(company.salesperson, dealer, termDays=60))

    assert create_invoice(company, dealer, product, 1)["dueDate"] == "2027-04-14"


def test_opening_balance_is_due_on_its_date(company):
    dealer = company.create_dealer(openingBalance="500", openingDate="2027-03-14")

    assert get_credit(dealer)["overdueDays"] == 1


def test_adjustment_is_due_on_its_date(company, dealer):
    post_adjustment(company.admin, dealer, "80", date="2027-03-14")

    assert get_credit(dealer)["overdue"] == "80.00"


def test_receipt_settles_the_oldest_invoice_first(company, dealer, invoices):
    record_receipt(company.admin, dealer, "1500")

    assert list_open_amounts(dealer, invoices) == ["0.00", "1500.00"]


def test_backdated_invoice_is_settled_before_a_later_one(company, dealer, product):
    later_invoice = create_invoice(company, dealer, product, 10)
    record_receipt(company.admin, dealer, "1000")

    backdated_invoice = create_invoice(company, dealer, product, 10, date="2027-03-01")

    assert list_open_amounts(dealer, [backdated_invoice, later_invoice]) == ["0.00", "1000.00"]


def test_overdue_days_count_from_the_oldest_unpaid_debt(company, dealer, invoices):
    record_receipt(company.admin, dealer, "999.99")

    credit = get_credit(dealer)

    assert (credit["overdue"], credit["overdueDays"]) == ("0.01", 34)


@pytest.mark.parametrize(
    ("amount", "expected_states"),
    [("1", ["overdue", "unpaid"]), ("1001", ["paid", "partlyPaid"]), ("3000", ["paid", "paid"])],
)
def test_payment_state_follows_the_open_amount(company, dealer, invoices, amount, expected_states):
    record_receipt(company.admin, dealer, amount)

    assert [reload_invoice(dealer, item)["paymentState"] for item in invoices] == expected_states


def test_voiding_a_new_invoice_does_not_settle_an_old_one(company, dealer, invoices):
    void_invoice(company.admin, invoices[1])

    assert get_credit(dealer)["overdue"] == "1000.00"


def test_payment_of_a_voided_invoice_moves_to_the_next_one(company, dealer, invoices):
    record_receipt(company.admin, dealer, "1000")

    void_invoice(company.admin, invoices[0])

    assert list_open_amounts(dealer, invoices) == ["0.00", "1000.00"]


def test_voiding_a_receipt_restores_the_age_of_the_debt(company, dealer, invoices):
    void_receipt(company.admin, record_receipt(company.admin, dealer, "1000"))

    credit = get_credit(dealer)

    assert (credit["overdue"], credit["overdueDays"]) == ("1000.00", 34)


def test_overpayment_is_a_prepayment(company, dealer, invoices):
    record_receipt(company.admin, dealer, "3500")

    credit = get_credit(dealer)

    assert (credit["outstanding"], credit["prepaid"]) == ("-500.00", "500.00")


def test_prepayment_settles_a_later_invoice(company, dealer, product):
    record_receipt(company.admin, dealer, "600", date="2027-01-02")

    assert create_invoice(company, dealer, product, 10)["openAmount"] == "400.00"


def test_outstanding_splits_into_overdue_not_yet_due_and_not_invoiced(dealer, product, invoices):
    submit_order(dealer, product, 4)

    credit = get_credit(dealer)

    names = ("overdue", "notYetDue", "notInvoiced", "outstanding")
    assert [credit[name] for name in names] == ["1000.00", "2000.00", "400.00", "3400.00"]


def test_overdue_amount_does_not_block_an_order(dealer, product, invoices):
    assert submit_order(dealer, product, 1)["status"] == "confirmed"
