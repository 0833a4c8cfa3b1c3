from uuid import uuid4

import pytest

from tests.support.api import describe_error, get_field_error_code
from tests.support.organisation import (
    add_crm_department,
    insert_customer,
    request_password_reset,
    request_sign_in,
    request_user_update,
    sign_in_with_temporary_password,
)


def list_user_ids(actor, **params):
    return [user["id"] for user in actor.list_items("/users", **params)]


def test_new_user_signs_in_with_the_temporary_password(company):
    user = company.admin.post("/users", company.build_user_body("salesperson"))

    assert sign_in_with_temporary_password(company.api, user).user["mustChangePassword"]


def test_detail_never_repeats_the_temporary_password(company):
    user = company.admin.post("/users", company.build_user_body("salesperson"))

    assert "temporaryPassword" not in company.admin.get(f"/users/{user['id']}")


def test_duplicate_account_is_refused_beside_its_field(company):
    body = company.build_user_body("salesperson", account="ＡＤＭＩＮ")

    response = company.admin.request("POST", "/users", body)

    assert response.status_code == 409
    assert get_field_error_code(response, "account") == "duplicate"


@pytest.mark.parametrize(
    ("preset_key", "fields", "field", "expected_code"),
    [
        ("salesperson", {"mobile": "12345"}, "mobile", "invalidMobile"),
        ("dealer", {}, "dealerId", "required"),
        ("salesperson", {"dealerId": str(uuid4())}, "dealerId", "notForSide"),
        ("salesperson", {"roleIds": [str(uuid4())]}, "roleIds", "notFound"),
        ("salesperson", {"superiorId": str(uuid4())}, "superiorId", "notFound"),
        ("salesperson", {"deptId": str(uuid4())}, "deptId", "notFound"),
        ("salesperson", {"customerIds": [str(uuid4())]}, "customerIds", "notFound"),
    ],
)
def test_invalid_new_user_names_the_field(company, preset_key, fields, field, expected_code):
    body = company.build_user_body(preset_key, **fields)

    response = company.admin.request("POST", "/users", body)

    assert get_field_error_code(response, field) == expected_code


def test_detail_adds_up_the_permissions_of_all_roles(company):
    roles = [company.create_role(["order.read"]), company.create_role(["contract.*"])]

    user = company.create_user("salesperson", roleIds=[role["id"] for role in roles]).user

    assert user["permissions"] == ["order.read", "contract.read", "contract.request"]


def test_patch_changes_only_the_fields_sent(company):
    user = company.admin.patch(f"/users/{company.salesperson.id}", {"name": "Chen Wei"})

    assert (user["name"], user["superiorId"]) == ("Chen Wei", company.manager.id)
    assert user["roleIds"] == company.salesperson.user["roleIds"]


def test_null_clears_the_superior(company):
    user = company.admin.patch(f"/users/{company.salesperson.id}", {"superiorId": None})

    assert user["superiorId"] is None


def test_side_cannot_change(company):
    response = request_user_update(company.admin, company.salesperson, side="admin")

    assert response.status_code == 422


def test_user_cannot_be_their_own_superior(company):
    response = request_user_update(company.admin, company.manager, superiorId=company.manager.id)

    assert describe_error(response) == (422, "cycle")


def test_superiors_cannot_form_a_cycle(company):
    response = request_user_update(company.admin, company.admin, superiorId=company.salesperson.id)

    assert get_field_error_code(response, "superiorId") == "cycle"


def test_dealer_user_cannot_be_a_superior(company, dealer):
    response = request_user_update(company.admin, company.salesperson, superiorId=dealer.id)

    assert get_field_error_code(response, "superiorId") == "notActiveStaff"


def test_dealer_user_cannot_join_a_crm_department(company, dealer):
    crm_department = add_crm_department(company)

    response = request_user_update(company.admin, dealer, crmDeptId=crm_department["id"])

    assert get_field_error_code(response, "crmDeptId") == "notForSide"


def test_unchanged_disabled_superior_does_not_block_an_edit(company):
    request_user_update(company.admin, company.manager, status="disabled")

    response = request_user_update(
        company.admin, company.salesperson, name="Chen Wei", superiorId=company.manager.id
    )

    assert response.status_code == 200


def test_linked_customers_are_replaced(company):
    first_id, second_id = (insert_customer(company, company.manager) for _ in range(2))
    request_user_update(company.admin, company.salesperson, customerIds=[first_id])

    response = request_user_update(company.admin, company.salesperson, customerIds=[second_id])

    assert response.json()["customerIds"] == [second_id]


def test_reset_gives_a_temporary_password_that_signs_in(company):
    user = request_password_reset(company.admin, company.salesperson).json()

    response = request_sign_in(company.api, user["account"], user["temporaryPassword"])

    assert response.json()["user"]["mustChangePassword"]


def test_reset_ends_the_sessions(company):
    request_password_reset(company.admin, company.salesperson)

    assert company.salesperson.request("GET", "/auth/me").status_code == 401


def test_own_password_cannot_be_reset(company):
    assert request_password_reset(company.admin, company.admin).status_code == 403


def test_search_finds_a_mobile_as_it_is_typed(company):
    user = company.create_user("salesperson", mobile="13912345678")

    assert list_user_ids(company.admin, search="+86 139-1234-5678") == [user.id]


def test_list_filters_by_side(company, dealer):
    assert list_user_ids(company.admin, side="dealer") == [dealer.id]


def test_list_filters_by_status(company):
    request_user_update(company.admin, company.salesperson, status="disabled")

    assert list_user_ids(company.admin, status="disabled") == [company.salesperson.id]


def test_list_filters_by_role(company):
    role_id = company.get_preset_role_id("salesManager")

    assert list_user_ids(company.admin, roleId=role_id) == [company.manager.id]


def test_salesperson_cannot_list_users(company):
    assert company.salesperson.request("GET", "/users").status_code == 403
