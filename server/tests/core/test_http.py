from tests.support.api import describe_error, get_field_error_code
from tests.support.orders import build_order_body

JSON_HEADER = {"Content-Type": "application/json"}


def test_health_reports_a_reachable_database(api):
    assert api.get("/health") == {"status": "ok"}


def test_response_carries_a_request_id(api):
    assert len(api.request("GET", "/health").headers["x-request-id"]) == 16


def test_unknown_path_answers_in_the_error_shape(api):
    assert describe_error(api.request("GET", "/nothing")) == (404, "notFound")


def test_malformed_json_is_refused(api):
    response = api.request("POST", "/auth/login", headers=JSON_HEADER, content="{")

    assert describe_error(response) == (422, "invalidInput")


def test_body_over_one_megabyte_is_refused(api):
    response = api.request("POST", "/auth/login", {"account": "a" * 1024 * 1024})

    assert describe_error(response) == (413, "bodyTooLarge")


def test_misspelt_field_is_refused(dealer, product):
    response = dealer.request("POST", "/orders", build_order_body(product, 1, isdraft=True))

    assert get_field_error_code(response, "isdraft") == "invalid"


def test_validation_error_does_not_echo_a_password(api):
    response = api.request("POST", "/auth/login", {"password": "secret-value"})

    assert "secret-value" not in response.text


def test_failed_commit_is_not_reported_as_success(api, company):
    api.execute_sql(
        "ALTER TABLE product_line ADD CONSTRAINT fails_at_commit UNIQUE (is_archived) "
        "DEFERRABLE INITIALLY DEFERRED"
    )

    response = company.admin.request("POST", "/product-lines", {"name": "Second line"})

    api.execute_sql("ALTER TABLE product_line DROP CONSTRAINT fails_at_commit")
    assert response.status_code == 409
