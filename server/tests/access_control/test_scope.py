import pytest

from dealerlane.access_control.scope import get_scope_filter
from dealerlane.orders.models import OrderLine
from tests.support.api import describe_error
from tests.support.orders import build_change_body, submit_order


@pytest.fixture
def pending_order(dealer, product):
    return submit_order(dealer, product, 120)


@pytest.fixture(params=["dealer", "salesperson"])
def outsider(request, company):
    if request.param == "dealer":
        return company.create_dealer()
    return company.create_user("salesperson")


def test_outsider_cannot_read_an_order(outsider, pending_order):
    assert outsider.request("GET", f"/orders/{pending_order['id']}").status_code == 404


def test_outsider_cannot_read_a_process(outsider, pending_order):
    assert outsider.request("GET", f"/processes/{pending_order['processId']}").status_code == 404


@pytest.mark.usefixtures("pending_order")
@pytest.mark.parametrize("path", ["/orders", "/orders?search=SO", "/processes", "/messages"])
def test_outsider_lists_nothing(outsider, path):
    assert outsider.list_items(path) == []


def test_outsider_workbench_counts_no_orders(outsider, dealer, product):
    submit_order(dealer, product, 1)

    workbench = outsider.get("/workbench")

    assert (workbench["orderCount"], workbench["outstanding"]) == (0, "0.00")


def test_dealer_cannot_change_another_dealers_order(company, dealer, product):
    body = build_change_body(submit_order(dealer, product, 1), (product, 2))

    assert company.create_dealer().request("POST", "/order-changes", body).status_code == 404


def test_missing_permission_answers_403(company):
    user = company.create_user("salesperson", permissions=["customer.*"])

    assert describe_error(user.request("GET", "/orders")) == (403, "noPermission")


def test_side_caps_what_a_role_grants(company, dealer):
    user = company.create_user("dealer", permissions=["*"], dealerId=dealer.dealer_id)

    assert user.get("/auth/me")["permissions"] == dealer.get("/auth/me")["permissions"]


def test_process_is_hidden_from_staff_who_cannot_read_its_record(company, pending_order):
    user = company.create_user("finance", permissions=["finance.read"])

    assert user.request("GET", f"/processes/{pending_order['processId']}").status_code == 404


def test_table_without_a_declared_scope_cannot_be_filtered():
    with pytest.raises(LookupError, match="OrderLine declares no row scope"):
        get_scope_filter(None, OrderLine)


def test_users_with_the_same_role_each_get_their_own_figures(company, dealer, product):
    submit_order(dealer, product, 1)
    salespeople = [company.salesperson, company.create_user("salesperson"), company.salesperson]

    assert [user.get("/workbench")["orderCount"] for user in salespeople] == [1, 0, 1]


def test_manager_sees_dealers_of_a_department_that_maps_to_theirs(company):
    crm_department = company.admin.post("/crm-departments", {"code": "EAST", "name": "East"})
    department = company.admin.post(
        "/departments", {"name": "A", "crmDeptId": crm_department["id"]}
    )
    manager = company.create_user("salesManager", crmDeptId=crm_department["id"])
    owner = company.create_user("salesperson", deptId=department["id"])
    dealer = company.create_dealer(ownerId=owner.id)
    company.create_dealer()

    assert [row["id"] for row in manager.list_items("/dealers")] == [dealer.dealer_id]
