from tests.support.api import get_field_error_code
from tests.support.organisation import add_crm_department, request_user_update


def add_department(company, name, parent=None, **fields):
    body = {"name": name, "parentId": parent["id"] if parent else None}
    return company.admin.post("/departments", body | fields)


def test_tree_is_listed_depth_first_with_siblings_by_name(company):
    sales = add_department(company, "Sales")
    add_department(company, "Service")
    add_department(company, "West", sales)
    add_department(company, "East", sales)

    rows = [(row["name"], row["depth"]) for row in company.admin.list_items("/departments")]

    assert rows == [("Sales", 0), ("East", 1), ("West", 1), ("Service", 0)]


def test_next_page_continues_the_tree(company):
    add_department(company, "East", add_department(company, "Sales"))
    cursor = company.admin.get("/departments", limit=1)["nextCursor"]

    (row,) = company.admin.list_items("/departments", cursor=cursor)

    assert row["name"] == "East"


def test_renaming_keeps_the_mapping(company):
    crm_department = add_crm_department(company)
    department = add_department(company, "Sales", crmDeptId=crm_department["id"])

    renamed = company.admin.patch(f"/departments/{department['id']}", {"name": "Channel"})

    assert (renamed["name"], renamed["crmDeptName"]) == ("Channel", crm_department["name"])


def test_siblings_cannot_share_a_name(company):
    add_department(company, "Sales")

    response = company.admin.request("POST", "/departments", {"name": "sales"})

    assert get_field_error_code(response, "name") == "duplicate"


def test_departments_cannot_form_a_cycle(company):
    parent = add_department(company, "Sales")
    body = {"parentId": add_department(company, "East", parent)["id"]}

    response = company.admin.request("PATCH", f"/departments/{parent['id']}", body)

    assert get_field_error_code(response, "parentId") == "cycle"


def test_mapping_brings_a_colleagues_dealer_into_the_managers_scope(company, dealer):
    department = add_department(company, "East")
    for user in (company.manager, company.salesperson):
        request_user_update(company.admin, user, deptId=department["id"])
    body = {"crmDeptId": add_crm_department(company)["id"]}

    company.admin.patch(f"/departments/{department['id']}", body)

    assert company.manager.request("GET", f"/dealers/{dealer.dealer_id}").status_code == 200


def test_user_detail_names_the_crm_department_of_their_department(company):
    crm_department = add_crm_department(company)
    department = add_department(company, "East", crmDeptId=crm_department["id"])

    user = request_user_update(company.admin, company.salesperson, deptId=department["id"]).json()

    assert (user["crmDeptId"], user["crmDeptName"]) == (None, crm_department["name"])


def test_crm_department_counts_direct_and_mapped_users(company):
    crm_dept_id = add_crm_department(company)["id"]
    department = add_department(company, "East", crmDeptId=crm_dept_id)
    add_department(company, "West", crmDeptId=add_crm_department(company)["id"])
    request_user_update(company.admin, company.salesperson, deptId=department["id"])
    request_user_update(company.admin, company.manager, crmDeptId=crm_dept_id)

    assert company.admin.get(f"/crm-departments/{crm_dept_id}")["userCount"] == 2


def test_duplicate_crm_code_is_refused_however_it_is_typed(company):
    add_crm_department(company, code="CN-EAST")

    response = company.admin.request("POST", "/crm-departments", {"name": "X", "code": "ｃｎ east"})

    assert get_field_error_code(response, "code") == "duplicate"


def test_crm_departments_cannot_form_a_cycle(company):
    parent = add_crm_department(company)
    body = {"parentId": add_crm_department(company, parentId=parent["id"])["id"]}

    response = company.admin.request("PATCH", f"/crm-departments/{parent['id']}", body)

    assert get_field_error_code(response, "parentId") == "cycle"


def test_dealer_user_cannot_manage_a_crm_department(company, dealer):
    body = {"name": "East", "code": "EAST", "managerId": dealer.id}

    response = company.admin.request("POST", "/crm-departments", body)

    assert get_field_error_code(response, "managerId") == "notActiveStaff"


def test_sales_side_cannot_edit_departments_with_any_role(company):
    user = company.create_user("salesManager", ["*"])

    assert user.request("POST", "/departments", {"name": "Mine"}).status_code == 403
