"""Builds one record of each kind, in the state that its samples need. Results map names to ids."""

from dealerlane.core.clock import add_months, get_business_date
from tests.support import customers, dealers, finance, prices, returns
from tests.support.authorisations import exclude_product
from tests.support.contracts import submit_contract
from tests.support.orders import submit_order
from tests.support.processes import approve_process
from tests.support.shipments import ship_order


def get_ids(**records):
    return {name: record["id"] for name, record in records.items()}


def get_past_month(month_count):
    return f"{add_months(get_business_date(), -month_count):%Y-%m}"


def create_sales_records(company, salesperson, dealer, products):
    suspended_dealer = company.create_dealer(ownerId=salesperson.id)
    dealers.suspend_dealer(salesperson, suspended_dealer)
    dealers.request_terms(salesperson, suspended_dealer)
    exclude_product(salesperson, dealer, products["excluded_product"])
    price = prices.request_price(
        dealer, dealer, products["product"], "90", validTo=prices.get_date_in(10)
    )
    approve_process(salesperson, price)
    return {"suspended_dealer": suspended_dealer.dealer_id} | get_ids(
        price=price,
        note=dealers.add_note(salesperson, dealer),
        authorisation=dealer.list_items("/authorisations")[0],
        customer=customers.create_customer(company, salesperson),
    )


def create_order_records(company, salesperson, dealer, product):
    customer = customers.create_customer(company, dealer)
    shipped_order = submit_order(dealer, product, 10)
    invoiced_shipment = ship_order(company.admin, shipped_order, (product, 4))
    photo_path = returns.upload_photo(dealer)
    approved_return = returns.submit_return(dealer, invoiced_shipment, 1, photoPath=photo_path)
    approve_process(salesperson, approved_return)
    contract = submit_contract(salesperson, shipped_order, no=shipped_order["no"])
    return {
        "photo": photo_path.rpartition("/")[2],
        "return": approved_return["id"],
        "return_process": approved_return["processId"],
        "contract_process": contract["processId"],
        "process": submit_order(dealer, product, 500)["processId"],
    } | get_ids(
        second_tier_customer=customer,
        registration=customers.create_registration(dealer, customer, product, isDraft=True),
        order=submit_order(dealer, product, 5, customerId=customer["id"]),
        draft_order=submit_order(dealer, product, 5, isDraft=True),
        shipped_order=shipped_order,
        shipment=ship_order(company.admin, shipped_order, (product, 2)),
        invoice=finance.record_invoice(company.admin, invoiced_shipment),
        contract=contract,
    )


def create_finance_records(company, dealer):
    earlier_statement = finance.issue_statement(company.admin, dealer, get_past_month(2))
    return get_ids(
        disputed_statement=finance.dispute_statement(
            dealer, finance.issue_statement(company.admin, dealer, get_past_month(1))
        ),
        statement=earlier_statement,
        receipt=finance.record_receipt(company.admin, dealer, "50"),
    )


def create_dealer_with_records(company, salesperson, products):
    """Return the dealer's user, and the ids."""
    dealer = company.create_dealer(
        ownerId=salesperson.id, openingBalance="300", openingDate=f"{get_past_month(2)}-01"
    )
    return dealer, {
        "dealer": dealer.dealer_id,
        "dealer_user": dealer.id,
        **create_sales_records(company, salesperson, dealer, products),
        **create_order_records(company, salesperson, dealer, products["product"]),
        **create_finance_records(company, dealer),
        "dealer_message": dealer.list_items("/messages")[0]["id"],
        "salesperson_message": salesperson.list_items("/messages")[0]["id"],
    }
