from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from dealerlane.core.clock import get_current_time, set_current_time
from tests.support.api import Api, describe_error, get_field_error_code
from tests.support.company import ADMIN_PASSWORD


def request_sign_in(api, account="admin", password=ADMIN_PASSWORD):
    return api.request("POST", "/auth/login", {"account": account, "password": password})


def sign_in(api, account="admin", password=ADMIN_PASSWORD):
    return Api(api.client, request_sign_in(api, account, password).json()["token"])


def request_password_change(user, current_password, new_password="new-password"):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return user.request("POST", "/auth/password", body)


def get_session_status(user):
    return user.request("GET", "/auth/me").status_code


def advance_clock(**duration):
    set_current_time(get_current_time() + timedelta(**duration))


@pytest.fixture
def new_user(company):
    return company.admin.post("/users", company.build_user_body("finance"))


def test_sign_in_ignores_case_width_and_hyphens(api, company):
    assert request_sign_in(api, " ＡＤ-MIN ").json()["user"]["id"] == company.admin.id


def test_unknown_account_and_wrong_password_look_alike(api, company):
    unknown_account = request_sign_in(api, account="nobody")
    wrong_password = request_sign_in(api, password="wrong")

    assert (unknown_account.status_code, unknown_account.json()) == (401, wrong_password.json())


def test_token_is_stored_hashed(api, company):
    token = sign_in(api).token

    stored_hashes = [row.token_hash for row in api.execute_sql("SELECT * FROM user_session")]

    assert token.encode() not in stored_hashes


def test_temporary_password_allows_nothing_but_its_change(api, new_user):
    user = sign_in(api, new_user["account"], new_user["temporaryPassword"])

    assert describe_error(user.request("GET", "/orders")) == (403, "passwordChangeRequired")


def test_changing_temporary_password_opens_the_api(api, new_user):
    user = sign_in(api, new_user["account"], new_user["temporaryPassword"])

    request_password_change(user, new_user["temporaryPassword"])

    assert user.list_items("/orders") == []


def test_temporary_password_expires_after_seven_days(api, new_user):
    advance_clock(days=7, minutes=1)

    response = request_sign_in(api, new_user["account"], new_user["temporaryPassword"])

    assert describe_error(response) == (401, "temporaryPasswordExpired")


def test_password_change_needs_the_current_password(company):
    response = request_password_change(company.admin, "wrong")

    assert get_field_error_code(response, "currentPassword") == "wrongPassword"


def test_password_change_ends_only_the_other_sessions(api, company):
    this_phone, other_phone = sign_in(api), sign_in(api)

    request_password_change(this_phone, ADMIN_PASSWORD)

    assert (get_session_status(this_phone), get_session_status(other_phone)) == (200, 401)


def test_sign_out_ends_the_session(api, company):
    user = sign_in(api)

    user.post("/auth/logout")

    assert get_session_status(user) == 401


def test_sign_out_unregisters_the_push_token(api, company):
    user = sign_in(api)
    user.request_json("PUT", "/auth/push-token", {"pushToken": "phone-1"})

    user.post("/auth/logout")

    assert company.admin.get("/auth/me")["pushToken"] is None


def test_session_expires_after_two_idle_hours(api, company):
    user = sign_in(api)

    advance_clock(hours=2, minutes=1)

    assert get_session_status(user) == 401


def test_active_session_lasts_twelve_hours(api, company):
    user = sign_in(api)
    statuses = []

    for _ in range(7):
        advance_clock(minutes=110)
        statuses.append(get_session_status(user))

    assert statuses == [200] * 6 + [401]


@pytest.fixture
def locked_address(api, company):
    for _ in range(10):
        request_sign_in(api, password="wrong")


@pytest.mark.usefixtures("locked_address")
def test_ten_failures_block_that_address(api):
    assert describe_error(request_sign_in(api)) == (429, "rateLimited")


@pytest.mark.usefixtures("locked_address")
def test_block_ends_with_its_window(api):
    advance_clock(minutes=16)

    assert request_sign_in(api).status_code == 200


@pytest.mark.usefixtures("locked_address")
def test_failures_elsewhere_do_not_lock_the_user_out(api):
    other_client = TestClient(api.client.app, client=("127.0.0.2", 50000))
    other_client.portal = api.client.portal

    assert request_sign_in(Api(other_client)).status_code == 200


def test_successful_sign_ins_are_not_limited(api, company):
    assert {request_sign_in(api).status_code for _ in range(12)} == {200}
