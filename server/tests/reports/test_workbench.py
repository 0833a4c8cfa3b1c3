from tests.support.finance import dispute_statement, issue_statement, set_date
from tests.support.orders import submit_order
from tests.support.returns import create_approved_return
from tests.support.shipments import create_shipment


def get_badge(user, name):
    return user.get("/workbench")["badges"][name]


def test_month_total_counts_only_confirmed_orders(company, dealer, product):
    submit_order(dealer, product, 10)
    submit_order(dealer, product, 20, isDraft=True)
    submit_order(dealer, product, 200)

    workbench = company.salesperson.get("/workbench")

    assert (workbench["orderCount"], workbench["orderTotal"]) == (1, "1000.00")


def test_month_total_leaves_out_last_month(company, dealer, product):
    set_date("2027-03-31")
    submit_order(dealer, product, 10)
    set_date("2027-04-01")

    assert company.salesperson.get("/workbench")["orderCount"] == 0


def test_figures_are_withheld_without_permission(company):
    workbench = company.create_user("warehouse").get("/workbench")

    assert (workbench["outstanding"], workbench["overdue"]) == (None, None)


def test_administrator_sees_the_remaining_setup_steps(company):
    steps = company.admin.get("/workbench")["setupSteps"]

    assert [step["step"] for step in steps if not step["isDone"]] == ["products", "dealers"]


def test_dealer_is_reminded_of_drafts(dealer, product):
    submit_order(dealer, product, 1, isDraft=True)

    assert get_badge(dealer, "orders") == 1


def test_warehouse_sees_orders_waiting_to_ship(company, dealer, product):
    submit_order(dealer, product, 1)

    assert get_badge(company.create_user("warehouse"), "shipmentQueue") == 1


def test_dealer_sees_shipments_to_confirm(company, dealer, product):
    create_shipment(company, dealer, product, 5)

    assert get_badge(dealer, "shipments") == 1


def test_warehouse_sees_returns_to_receive(company, dealer, product):
    create_approved_return(company, dealer, create_shipment(company, dealer, product, 5), 2)

    assert get_badge(company.create_user("warehouse"), "returns") == 1


def test_finance_sees_shipments_to_invoice(company, dealer, product):
    create_shipment(company, dealer, product, 10)

    assert get_badge(company.create_user("finance"), "invoices") == 1


def test_disputed_statement_moves_from_the_dealer_to_staff(company):
    set_date("2027-03-10")
    dealer = company.create_dealer(openingBalance="100")
    set_date("2027-04-02")
    statement = issue_statement(company.admin, dealer, "2027-03")
    assert get_badge(dealer, "statements") == 1

    dispute_statement(dealer, statement)

    assert (get_badge(dealer, "statements"), get_badge(company.salesperson, "statements")) == (0, 1)
