"""The servers of these tests log at Uvicorn's debug level."""

from tests.support.api import Api
from tests.support.company import ADMIN_PASSWORD
from tests.support.organisation import request_sign_in


def test_log_holds_no_password_or_token_of_a_session(api, company, servers):
    token = request_sign_in(api, "admin", ADMIN_PASSWORD).json()["token"]
    admin = Api(api.client, token)
    with servers[0].open_socket(admin):
        new_user = admin.post("/users", company.build_user_body("finance"))

    log = servers[0].log_path.read_text()

    assert "/auth/login" in log
    # The WebSocket library logs only both ends of a long frame.
    secrets = [token[:12], token[-12:], ADMIN_PASSWORD, new_user["temporaryPassword"]]
    assert [secret for secret in secrets if secret in log] == []


def test_log_of_a_failed_write_names_the_constraint_and_not_the_row(api, company, servers):
    api.execute_sql("ALTER TABLE app_user ADD CONSTRAINT refuses_all CHECK (false) NOT VALID")
    response = company.admin.request("PATCH", "/auth/me", {"name": "Renamed"})
    api.execute_sql("ALTER TABLE app_user DROP CONSTRAINT refuses_all")

    log = servers[0].log_path.read_text()

    assert response.status_code == 500
    assert "refuses_all" in log
    assert "$argon2" not in log
