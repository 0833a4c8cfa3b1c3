import pytest
from typer.testing import CliRunner

from dealerlane.cli import cli
from tests.support.finance import (
    create_invoice,
    post_adjustment,
    record_invoice,
    record_receipt,
    void_invoice,
    void_receipt,
)
from tests.support.orders import submit_order
from tests.support.returns import create_approved_return, receive_return
from tests.support.shipments import close_order, ship_order


@pytest.fixture(autouse=True)
def every_kind_of_record(company, product):
    dealer = company.create_dealer(openingBalance="500")
    order = submit_order(dealer, product, 10)
    shipment = ship_order(company.admin, order, (product, 6))
    close_order(company.salesperson, order)
    record_invoice(company.admin, shipment)
    void_invoice(company.admin, create_invoice(company, dealer, product, 2))
    record_receipt(company.admin, dealer, "150")
    void_receipt(company.admin, record_receipt(company.admin, dealer, "70"))
    post_adjustment(company.admin, dealer, "-5")
    return_record = create_approved_return(company, dealer, shipment, 2)
    receive_return(company.admin, return_record, receivedQty=1)
    submit_order(dealer, product, 3, isDraft=True)


def run_check():
    return CliRunner().invoke(cli, ["check-ledger"])


def test_consistent_records_pass():
    assert run_check().exit_code == 0


@pytest.mark.parametrize(
    ("sql", "expected_text"),
    [
        ("UPDATE dealer SET outstanding = 2000", "outstanding: stored=2000.00 expected=1045.00"),
        ("UPDATE dealer SET ledger_balance = 0", "ledger_balance: stored=0.00 expected=845.00"),
        ("UPDATE receipt SET amount = amount + 1", "entry_total: stored=845.00 expected=844.00"),
        ("UPDATE order_line SET closed_qty = 0", "outstanding: stored=1045.00 expected=1445.00"),
        ("DELETE FROM open_debt", "open_debt_total: stored=0.00 expected=845.00"),
        ("DELETE FROM monthly_sales", " sales_total: stored=0.00 expected=800.00"),
        ("DELETE FROM monthly_product_sales", "product_sales_total: stored=0.00 expected=800.00"),
        ("DELETE FROM monthly_billing", "invoice_total: stored=0.00 expected=600.00"),
        ("DELETE FROM monthly_billing", "receipt_total: stored=0.00 expected=150.00"),
    ],
)
def test_difference_is_named_and_fails_the_command(api, sql, expected_text):
    api.execute_sql(sql)

    result = run_check()

    assert result.exit_code == 1
    assert expected_text in result.stdout
