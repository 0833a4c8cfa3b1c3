"""Factories for finance records. A `dealer` argument is a dealer's user."""

from itertools import count

from dealerlane.core.clock import get_business_date
from tests.support.api import set_clock
from tests.support.shipments import create_shipment

document_serials = count(1)


def set_date(iso_date):
    set_clock(f"{iso_date}T10:00+08:00")


def build_document_fields(prefix):
    return {"no": f"{prefix}-{next(document_serials)}", "date": get_business_date().isoformat()}


def build_invoice_body(*shipments, **fields):
    shipment_ids = [shipment["id"] for shipment in shipments]
    return build_document_fields("INV") | {"shipmentIds": shipment_ids} | fields


def request_invoice(user, *shipments, **fields):
    """Return the response, whatever its status."""
    return user.request("POST", "/invoices", build_invoice_body(*shipments, **fields))


def record_invoice(user, *shipments, **fields):
    return user.post("/invoices", build_invoice_body(*shipments, **fields))


def create_invoice(company, dealer, product, qty, **fields):
    """Order, ship and invoice `qty` of `product`."""
    return record_invoice(company.admin, create_shipment(company, dealer, product, qty), **fields)


def reload_invoice(user, invoice):
    return user.get(f"/invoices/{invoice['id']}")


def void_invoice(user, invoice):
    return user.post(f"/invoices/{invoice['id']}/void", {"reason": "Wrong tax ID"})


def build_receipt_body(dealer, amount, **fields):
    body = {"dealerId": dealer.dealer_id, "amount": amount, "method": "bankTransfer"}
    return build_document_fields("RC") | body | fields


def request_receipt(user, dealer, amount, **fields):
    """Return the response, whatever its status."""
    return user.request("POST", "/receipts", build_receipt_body(dealer, amount, **fields))


def record_receipt(user, dealer, amount, **fields):
    return user.post("/receipts", build_receipt_body(dealer, amount, **fields))


def void_receipt(user, receipt):
    return user.post(f"/receipts/{receipt['id']}/void", {"reason": "Bounced"})


def build_adjustment_body(dealer, amount, **fields):
    return {"dealerId": dealer.dealer_id, "amount": amount, "reason": "Freight"} | fields


def post_adjustment(user, dealer, amount, **fields):
    return user.post("/adjustments", build_adjustment_body(dealer, amount, **fields))


def issue_statements(user, month):
    return user.post("/statements/issue", {"month": month})


def issue_statement(user, dealer, month):
    """Issue `month` and return the statement of `dealer`."""
    issue_statements(user, month)
    (statement,) = dealer.list_items("/statements", month=month)
    return statement


def request_statement_action(user, statement, action, **body):
    """Return the response, whatever its status."""
    return user.request("POST", f"/statements/{statement['id']}/{action}", body or None)


def dispute_statement(dealer, statement):
    return dealer.post(f"/statements/{statement['id']}/dispute", {"reason": "A receipt is missing"})


def get_credit(dealer):
    return dealer.get("/workbench")["credit"]
