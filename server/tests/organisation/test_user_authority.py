"""Whoever manages users without being an administrator gains nothing through these routes."""

import pytest

from tests.support.api import describe_error, get_field_error_code
from tests.support.orders import submit_order
from tests.support.organisation import (
    BEYOND_AUTHORITY,
    add_crm_department,
    create_user_with_extra_permissions,
    insert_customer,
    request_password_reset,
    request_user_update,
)
from tests.support.processes import transfer_process


@pytest.fixture
def crm_dept_id(company):
    """The CRM department of the company's salesperson."""
    department_id = add_crm_department(company)["id"]
    request_user_update(company.admin, company.salesperson, crmDeptId=department_id)
    return department_id


@pytest.fixture
def team_lead(company, crm_dept_id):
    """A sales manager with `user.manage`, in the salesperson's CRM department."""
    return create_user_with_extra_permissions(
        company, "salesManager", ["user.manage"], crmDeptId=crm_dept_id
    )


def request_user_creation(company, actor, preset_key, **fields):
    return actor.request("POST", "/users", company.build_user_body(preset_key, **fields))


def test_list_holds_only_users_in_scope(company, team_lead, dealer):
    user_ids = {user["id"] for user in team_lead.list_items("/users")}

    assert user_ids == {team_lead.id, company.salesperson.id, dealer.id}


def test_user_out_of_scope_is_not_found(company, team_lead):
    assert request_user_update(team_lead, company.manager, name="Renamed").status_code == 404


def test_weaker_colleague_can_be_edited(company, team_lead):
    assert request_user_update(team_lead, company.salesperson, name="Renamed").status_code == 200


def test_new_sales_user_joins_the_creators_crm_department(company, team_lead, crm_dept_id):
    response = request_user_creation(company, team_lead, "salesperson")

    assert response.json()["crmDeptId"] == crm_dept_id


def test_dealer_user_can_be_created_for_a_dealer_in_scope(company, team_lead, dealer):
    response = request_user_creation(company, team_lead, "dealer", dealerId=dealer.dealer_id)

    assert "order.create" in response.json()["permissions"]


def test_dealer_user_cannot_be_created_for_a_dealer_out_of_scope(company, team_lead):
    other_dealer = company.create_dealer(ownerId=company.manager.id)

    response = request_user_creation(company, team_lead, "dealer", dealerId=other_dealer.dealer_id)

    assert get_field_error_code(response, "dealerId") == "notFound"


def test_dealer_user_cannot_be_moved_to_a_dealer_out_of_scope(company, team_lead, dealer):
    other_dealer = company.create_dealer(ownerId=company.manager.id)

    response = request_user_update(team_lead, dealer, dealerId=other_dealer.dealer_id)

    assert response.status_code == 404


def test_customer_out_of_scope_cannot_be_linked(company, team_lead):
    customer_id = insert_customer(company, company.manager)

    response = request_user_update(team_lead, company.salesperson, customerIds=[customer_id])

    assert get_field_error_code(response, "customerIds") == "notFound"


def test_admin_side_user_cannot_be_created(company, team_lead):
    response = request_user_creation(company, team_lead, "finance", roleIds=[])

    assert get_field_error_code(response, "side") == "beyondAuthority"


@pytest.mark.parametrize("grant", ["role.manage", "role.*", "*"])
def test_wider_role_cannot_be_granted(company, team_lead, grant):
    role = company.create_role([grant])

    response = request_user_update(team_lead, company.salesperson, roleIds=[role["id"]])

    assert get_field_error_code(response, "roleIds") == "beyondAuthority"


def test_wildcard_counts_only_for_what_the_side_can_hold(company, team_lead):
    role = company.create_role(["customer.*"])

    response = request_user_update(team_lead, company.salesperson, roleIds=[role["id"]])

    assert "customer.reassign" not in response.json()["permissions"]


@pytest.mark.parametrize("field", ["superiorId", "crmDeptId", "deptId"])
def test_own_links_cannot_be_edited(team_lead, field):
    response = request_user_update(team_lead, team_lead, **{field: None})

    assert describe_error(response) == BEYOND_AUTHORITY


def test_colleague_cannot_be_moved_to_another_crm_department(company, team_lead):
    other_id = add_crm_department(company)["id"]

    response = request_user_update(team_lead, company.salesperson, crmDeptId=other_id)

    assert get_field_error_code(response, "crmDeptId") == "beyondAuthority"


def test_company_department_cannot_lead_to_another_crm_department(company, team_lead):
    body = {"name": "South", "crmDeptId": add_crm_department(company)["id"]}
    department = company.admin.post("/departments", body)

    response = request_user_creation(company, team_lead, "salesManager", deptId=department["id"])

    assert get_field_error_code(response, "deptId") == "beyondAuthority"


def test_stronger_colleague_cannot_be_reset(company, team_lead, crm_dept_id):
    colleague = company.create_user("salesperson", ["role.manage"], crmDeptId=crm_dept_id)

    assert describe_error(request_password_reset(team_lead, colleague)) == BEYOND_AUTHORITY


def test_stronger_colleague_offers_no_actions(company, team_lead, crm_dept_id):
    colleague = company.create_user("salesperson", ["role.manage"], crmDeptId=crm_dept_id)

    assert team_lead.get(f"/users/{colleague.id}")["allowedActions"] == []


def test_colleague_with_a_customer_out_of_scope_cannot_be_reset(company, team_lead):
    customer_id = insert_customer(company, company.manager)
    request_user_update(company.admin, company.salesperson, customerIds=[customer_id])

    response = request_password_reset(team_lead, company.salesperson)

    assert describe_error(response) == BEYOND_AUTHORITY


def test_own_superior_cannot_be_reset(company, team_lead):
    request_user_update(company.admin, team_lead, superiorId=company.salesperson.id)

    response = request_password_reset(team_lead, company.salesperson)

    assert describe_error(response) == BEYOND_AUTHORITY


def test_reviewer_of_a_dealer_out_of_scope_cannot_be_reset(company, team_lead, product):
    order = submit_order(company.create_dealer(ownerId=company.manager.id), product, 101)
    transfer_process(company.manager, order, company.salesperson)

    response = request_password_reset(team_lead, company.salesperson)

    assert describe_error(response) == BEYOND_AUTHORITY


def test_reviewer_of_ones_own_request_cannot_be_reset(company, team_lead, dealer):
    terms = {"termDays": 60, "creditLimit": "90000.00", "reason": "Growing fast"}
    request = team_lead.post("/payment-terms", {"dealerId": dealer.dealer_id} | terms)
    transfer_process(company.admin, request, company.salesperson)

    response = request_password_reset(team_lead, company.salesperson)

    assert describe_error(response) == BEYOND_AUTHORITY


def test_admin_side_user_manager_cannot_reset_an_administrator(company):
    user_manager = company.create_user("finance", ["user.manage"])

    assert describe_error(request_password_reset(user_manager, company.admin)) == BEYOND_AUTHORITY


def test_admin_side_user_manager_cannot_edit_a_weaker_admin_side_user(company):
    user_manager = company.create_user("finance", ["user.manage"])

    response = request_user_update(user_manager, company.create_user("finance", []), name="Renamed")

    assert describe_error(response) == BEYOND_AUTHORITY
