import pytest

from tests.support.api import describe_error
from tests.support.organisation import (
    approve_sales_applicant,
    request_sign_in,
    sign_in_with_temporary_password,
    submit_application,
)

REFUSED = (403, "cannotReissuePassword")


@pytest.fixture
def application(company):
    return submit_application(company, side="sales")


@pytest.fixture
def new_user(company, application):
    """The applicant, approved by the company's salesperson."""
    return approve_sales_applicant(company, company.salesperson, application)


def request_reissue(actor, application):
    return actor.request("POST", f"/applications/{application['id']}/reset-password")


def change_temporary_password(company, user):
    body = {"currentPassword": user["temporaryPassword"], "newPassword": "my-own-password"}
    sign_in_with_temporary_password(company.api, user).post("/auth/password", body)


def test_reissue_replaces_the_temporary_password(company, application, new_user):
    password = request_reissue(company.salesperson, application).json()["temporaryPassword"]

    account, old_password = new_user["account"], new_user["temporaryPassword"]
    assert request_sign_in(company.api, account, old_password).status_code == 401
    assert request_sign_in(company.api, account, password).status_code == 200


def test_approver_can_reissue_twice(company, application, new_user):
    request_reissue(company.salesperson, application)

    assert request_reissue(company.salesperson, application).status_code == 200


def test_only_the_approver_can_reissue(company, application, new_user):
    assert describe_error(request_reissue(company.manager, application)) == REFUSED


def test_reissue_ends_with_the_first_password_change(company, application, new_user):
    change_temporary_password(company, new_user)

    assert describe_error(request_reissue(company.salesperson, application)) == REFUSED


def test_later_reset_does_not_restore_the_reissue(company, application, new_user):
    change_temporary_password(company, new_user)
    company.admin.post(f"/users/{new_user['id']}/reset-password")

    assert describe_error(request_reissue(company.salesperson, application)) == REFUSED


def test_reissue_ends_when_the_user_gains_a_wider_role(company, application, new_user):
    role_id = company.get_preset_role_id("salesManager")
    company.admin.patch(f"/users/{new_user['id']}", {"roleIds": [role_id]})

    assert describe_error(request_reissue(company.salesperson, application)) == REFUSED


def test_reissue_ends_when_the_user_gains_a_dealer(company, application, new_user):
    company.create_dealer(ownerId=new_user["id"])

    assert describe_error(request_reissue(company.salesperson, application)) == REFUSED
