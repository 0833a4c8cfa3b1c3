"""One request of each process type that has an initiator."""

from dataclasses import dataclass

from tests.support.api import Api
from tests.support.contracts import build_contract_body
from tests.support.customers import (
    create_customer,
    create_registration,
    get_customer_path,
    get_registration_path,
)
from tests.support.dealers import build_terms_body
from tests.support.orders import build_change_body, submit_order
from tests.support.prices import build_price_body
from tests.support.processes import approve_process
from tests.support.returns import build_return_body
from tests.support.shipments import create_shipment


@dataclass
class ReviewCase:
    initiator: Api
    reviewer: Api
    path: str
    body: dict

    def send_request(self):
        return self.initiator.post(self.path, self.body)


def build_customer_request(company, action):
    return get_customer_path(create_customer(company), action), {}


def build_registration_request(company, dealer, product, kind):
    customer = create_customer(company, dealer)
    if kind == "secondary":
        approve_process(company.salesperson, create_registration(dealer, customer, product))
    draft = create_registration(dealer, customer, product, kind=kind, qtyPerYear=300, isDraft=True)
    return get_registration_path(draft, "submit"), {}


def build_review_case(process_type, company, dealer, product):
    """Create the records that a request of `process_type` needs, without sending it."""

    def create_order(qty, **fields):
        return submit_order(dealer, product, qty, **fields)

    sales_requests = {
        "customerApp": lambda: build_customer_request(company, "apply"),
        "customerReg": lambda: build_customer_request(company, "register"),
        "termChange": lambda: ("/payment-terms", build_terms_body(dealer)),
        "price": lambda: ("/price-requests", build_price_body(dealer, product, "80")),
        "contract": lambda: ("/contracts", build_contract_body(create_order(10))),
    }
    dealer_requests = {
        "productReg": lambda: build_registration_request(company, dealer, product, "first"),
        "secondaryReg": lambda: build_registration_request(company, dealer, product, "secondary"),
        "special": lambda: (
            "/price-requests",
            build_price_body(dealer, product, "80", kind="special"),
        ),
        "orderChange": lambda: (
            "/order-changes",
            build_change_body(create_order(10), (product, 20)),
        ),
        "overLimit": lambda: (f"/orders/{create_order(120, isDraft=True)['id']}/submit", {}),
        "return": lambda: (
            "/returns",
            build_return_body(create_shipment(company, dealer, product, 10), 10),
        ),
    }
    if process_type in sales_requests:
        return ReviewCase(company.salesperson, company.manager, *sales_requests[process_type]())
    return ReviewCase(dealer, company.salesperson, *dealer_requests[process_type]())
