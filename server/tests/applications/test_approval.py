import pytest

from tests.support.api import describe_error, get_field_error_code, run_concurrently
from tests.support.organisation import (
    add_crm_department,
    approve_sales_applicant,
    request_approval,
    request_sign_in,
    request_user_update,
    submit_application,
)
from tests.support.processes import get_process, request_decision


def request_dealer_approval(company, approver, **fields):
    role_id = company.get_preset_role_id("dealer")
    return request_approval(approver, submit_application(company), role_id, **fields)


def test_applicant_signs_in_with_the_mobile_however_it_is_typed(company):
    application = submit_application(company, side="sales", mobile="+86 138-0013-8000")
    user = approve_sales_applicant(company, company.salesperson, application)

    response = request_sign_in(company.api, "138 0013 8000", user["temporaryPassword"])

    assert response.json()["user"]["id"] == user["id"]


def test_approval_decides_the_process(company):
    application = submit_application(company, side="sales")

    approve_sales_applicant(company, company.salesperson, application)

    process = get_process(company.salesperson, application)
    assert (process["state"], process["record"]["state"]) == ("approved", "approved")


def test_sales_applicant_takes_the_approvers_superior_and_crm_department(company):
    crm_dept_id = add_crm_department(company)["id"]
    request_user_update(company.admin, company.salesperson, crmDeptId=crm_dept_id)
    application = submit_application(company, side="sales")

    user = approve_sales_applicant(company, company.salesperson, application)

    assert (user["superiorId"], user["crmDeptId"]) == (company.manager.id, crm_dept_id)


def test_user_records_the_approver(company):
    application = submit_application(company, side="sales")

    user = approve_sales_applicant(company, company.salesperson, application)

    assert user["approvedByName"] == company.salesperson.user["name"]


def test_approvers_superior_gets_a_message(company):
    application = submit_application(company, side="sales")

    approve_sales_applicant(company, company.salesperson, application)

    assert company.manager.list_items("/messages")[0]["kind"] == "userApproved"


def test_superior_who_cannot_open_applications_gets_no_link_to_the_review(company):
    superior = company.create_user("salesManager", ["process.review"])
    approver = company.create_user("salesperson", superiorId=superior.id)

    approve_sales_applicant(company, approver, submit_application(company, side="sales"))

    assert superior.list_items("/messages")[0]["processId"] is None


def test_salesperson_grants_the_dealer_preset(company, dealer):
    response = request_dealer_approval(company, company.salesperson, dealerId=dealer.dealer_id)

    assert response.json()["permissions"] == dealer.user["permissions"]


def test_dealer_applicant_needs_a_dealer(company):
    response = request_dealer_approval(company, company.salesperson)

    assert get_field_error_code(response, "dealerId") == "required"


def test_dealer_must_be_in_the_approvers_scope(company, dealer):
    colleague = company.create_user("salesperson")

    response = request_dealer_approval(company, colleague, dealerId=dealer.dealer_id)

    assert get_field_error_code(response, "dealerId") == "notFound"


def test_dealer_role_cannot_reveal_what_the_approver_cannot_read(company):
    approver = company.create_user("salesperson", ["application.review", "dealer.read"])
    dealer = company.create_dealer(ownerId=approver.id)

    response = request_dealer_approval(company, approver, dealerId=dealer.dealer_id)

    assert get_field_error_code(response, "roleIds") == "beyondAuthority"


@pytest.mark.parametrize("grant", ["dept.viewAll", "dealer.*", "*"])
def test_wider_role_is_refused_and_the_application_stays_pending(company, grant):
    application = submit_application(company, side="sales")

    response = request_approval(
        company.salesperson, application, company.create_role([grant])["id"]
    )

    assert get_field_error_code(response, "roleIds") == "beyondAuthority"
    assert get_process(company.salesperson, application)["state"] == "pending"


def test_approval_needs_a_role(company):
    path = f"/applications/{submit_application(company, side='sales')['id']}/approve"

    response = company.salesperson.request("POST", path, {"roleIds": []})

    assert get_field_error_code(response, "roleIds") == "required"


def test_existing_account_cannot_be_taken_over(company):
    company.create_user("salesManager", account="13900139000")
    application = submit_application(company, side="sales", mobile="13900139000")

    response = request_approval(
        company.salesperson, application, company.get_preset_role_id("salesperson")
    )

    assert describe_error(response) == (409, "accountTaken")


def test_detail_warns_of_an_existing_account(company):
    company.create_user("salesperson", account="13900139000")
    application = submit_application(company, mobile="13900139000")

    assert company.salesperson.get(f"/applications/{application['id']}")["isAccountTaken"]


def test_generic_approval_is_refused(company):
    response = request_decision(company.salesperson, submit_application(company), "approve")

    assert describe_error(response) == (422, "rolesRequired")


def test_first_of_two_simultaneous_approvals_wins(company):
    application = submit_application(company, side="sales")
    role_id = company.get_preset_role_id("salesperson")

    responses = run_concurrently(
        lambda: request_approval(company.salesperson, application, role_id),
        lambda: request_approval(company.manager, application, role_id),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
