from decimal import Decimal

from dealerlane.core.settings import get_settings
from tests.support.api import describe_error, get_field_error_code, run_concurrently
from tests.support.finance import (
    create_invoice,
    record_invoice,
    reload_invoice,
    request_invoice,
    void_invoice,
)
from tests.support.orders import build_lines, submit_order
from tests.support.shipments import create_shipment, request_void, ship_order, void_shipment


def test_tax_of_three_lines_is_rounded_once(company, accountant, dealer, product):
    lines = build_lines(*[(company.create_product(), 1) for _ in range(3)])
    shipment = ship_order(company.admin, submit_order(dealer, product, 1, lines=lines))

    invoice = record_invoice(accountant, shipment)

    assert (invoice["amount"], invoice["taxAmount"]) == ("300.00", "34.51")


def test_tax_of_three_shipments_is_rounded_once(company, accountant, dealer, product):
    shipments = [create_shipment(company, dealer, product, 1) for _ in range(3)]

    invoice = record_invoice(accountant, *shipments)

    assert (invoice["netAmount"], invoice["taxAmount"]) == ("265.49", "34.51")


def test_invoice_keeps_its_tax_rate_after_the_setting_changes(
    company, dealer, product, monkeypatch
):
    invoice = create_invoice(company, dealer, product, 1)

    monkeypatch.setattr(get_settings(), "tax_rate", Decimal("0.09"))

    assert reload_invoice(dealer, invoice)["taxPercent"] == "13.00"


def test_invoicing_leaves_outstanding_unchanged(company, dealer, product):
    create_invoice(company, dealer, product, 30)

    assert company.get_outstanding(dealer) == "3000.00"


def test_quote_gives_the_amounts_of_the_chosen_shipments(company, accountant, dealer, product):
    shipment = create_shipment(company, dealer, product, 3)
    create_shipment(company, dealer, product, 5)

    quote = accountant.post("/invoices/quote", {"shipmentIds": [shipment["id"]]})

    assert (quote["amount"], quote["taxAmount"]) == ("300.00", "34.51")


def test_repeated_shipment_id_counts_once(company, accountant, dealer, product):
    shipment = create_shipment(company, dealer, product, 3)

    assert record_invoice(accountant, shipment, shipment)["amount"] == "300.00"


def test_shipment_is_not_invoiced_twice(company, accountant, dealer, product):
    shipment = create_shipment(company, dealer, product, 3)
    record_invoice(accountant, shipment)

    assert describe_error(request_invoice(accountant, shipment)) == (409, "shipmentNotInvoiceable")


def test_concurrent_invoices_cannot_share_a_shipment(company, accountant, dealer, product):
    shipment = create_shipment(company, dealer, product, 3)

    responses = run_concurrently(*[lambda: request_invoice(accountant, shipment)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_shipment_is_either_invoiced_or_voided_when_both_are_sent_together(
    company, accountant, dealer, product
):
    shipment = create_shipment(company, dealer, product, 3)

    responses = run_concurrently(
        lambda: request_invoice(accountant, shipment),
        lambda: request_void(company.admin, shipment),
    )

    assert sorted(response.is_success for response in responses) == [False, True]


def test_voided_shipment_is_refused(company, accountant, dealer, product):
    shipment = void_shipment(company.admin, create_shipment(company, dealer, product, 3))

    assert describe_error(request_invoice(accountant, shipment)) == (409, "shipmentNotInvoiceable")


def test_shipments_of_two_dealers_are_refused(company, accountant, dealer, product):
    buyers = (dealer, company.create_dealer())
    shipments = [create_shipment(company, buyer, product, 1) for buyer in buyers]

    response = request_invoice(accountant, *shipments)

    assert get_field_error_code(response, "shipmentIds") == "shipmentsOfSeveralDealers"


def test_unknown_shipment_is_not_found(company, accountant, dealer, product):
    unknown_shipment = {"id": "ffffffff-ffff-7fff-bfff-ffffffffffff"}
    shipment = create_shipment(company, dealer, product, 1)

    assert request_invoice(accountant, shipment, unknown_shipment).status_code == 404


def test_invoice_needs_a_shipment(accountant):
    assert get_field_error_code(request_invoice(accountant), "shipmentIds") == "required"


def test_number_is_unique_however_it_is_typed(company, accountant, dealer, product):
    create_invoice(company, dealer, product, 1, no="FP-2631")
    shipment = create_shipment(company, dealer, product, 1)

    response = request_invoice(accountant, shipment, no="ｆｐ 2631")

    assert get_field_error_code(response, "no") == "numberInUse"


def test_voiding_leaves_outstanding_unchanged(company, accountant, dealer, product):
    void_invoice(accountant, create_invoice(company, dealer, product, 30))

    assert company.get_outstanding(dealer) == "3000.00"


def test_shipments_of_a_voided_invoice_can_be_invoiced_again(company, accountant, dealer, product):
    shipment = create_shipment(company, dealer, product, 3)
    void_invoice(accountant, record_invoice(accountant, shipment))

    assert record_invoice(accountant, shipment)["amount"] == "300.00"


def test_voided_invoice_still_names_its_shipments(company, accountant, dealer, product):
    shipment = create_shipment(company, dealer, product, 3)

    invoice = void_invoice(accountant, record_invoice(accountant, shipment))

    assert [item["id"] for item in invoice["shipments"]] == [shipment["id"]]


def test_invoice_is_voided_only_once(company, accountant, dealer, product):
    invoice = void_invoice(accountant, create_invoice(company, dealer, product, 1))

    response = accountant.request("POST", f"/invoices/{invoice['id']}/void", {"reason": "Again"})

    assert describe_error(response) == (409, "wrongState")


def test_only_finance_is_offered_the_void_action(company, accountant, dealer, product):
    invoice = create_invoice(company, dealer, product, 1)

    actions = [reload_invoice(user, invoice)["allowedActions"] for user in (accountant, dealer)]

    assert actions == [["void"], []]


def test_uninvoiced_shipments_leave_out_invoiced_and_voided_ones(
    company, accountant, dealer, product
):
    create_invoice(company, dealer, product, 1)
    void_shipment(company.admin, create_shipment(company, dealer, product, 2))
    shipment = create_shipment(company, dealer, product, 3)

    rows = accountant.list_items(f"/dealers/{dealer.dealer_id}/uninvoiced-shipments")

    assert [row["id"] for row in rows] == [shipment["id"]]


def test_uninvoiced_dealers_carry_the_count_and_value_of_their_shipments(
    company, accountant, dealer, product
):
    create_invoice(company, company.create_dealer(), product, 1)
    create_shipment(company, dealer, product, 2)
    create_shipment(company, dealer, product, 3)

    (row,) = accountant.list_items("/finance/uninvoiced-dealers")

    assert (row["id"], row["shipmentCount"], row["amount"]) == (dealer.dealer_id, 2, "500.00")
