"""Sends every route's valid sample as users who may not call it."""

from dealerlane.access_control.permissions import Permission
from tests.support.api import Api
from tests.support.routes.document import ROUTES
from tests.support.routes.sample import send_request
from tests.support.routes.samples import SAMPLES

PUBLIC_ROUTES = {"GET /health", "POST /auth/login", "POST /applications"}
TEMPORARY_PASSWORD_ROUTES = {"GET /auth/me", "POST /auth/password", "POST /auth/logout"}
STAFF_ROUTES = {"GET /product-lines", "GET /products", "GET /products/{product_id}"}
# Each gives only the caller's own rows, or leaves the decision to the process.
SIGNED_IN_ROUTES = {
    "PATCH /auth/me",
    "PUT /auth/push-token",
    "GET /permissions",
    "GET /workbench",
    "GET /messages",
    "POST /messages/read-all",
    "POST /messages/{message_id}/read",
    "GET /processes",
    "GET /processes/reviewer",
    "GET /processes/{process_id}",
    "GET /processes/{process_id}/reviewers",
    "POST /processes/{process_id}/approve",
    "POST /processes/{process_id}/reject",
    "POST /processes/{process_id}/transfer",
    "POST /processes/{process_id}/withdraw",
    "GET /returns/photos/{photo_id}",
}


def select_samples(excluded_routes):
    return [sample for sample in SAMPLES if str(sample) not in excluded_routes]


def find_unrefused_routes(populated, user, samples, expected_code):
    return [
        str(sample)
        for sample in samples
        if f'"code":"{expected_code}"'
        not in send_request(user, sample.route, populated.fill_inputs(sample)).text
    ]


def test_only_the_listed_routes_are_public():
    assert {str(route) for route in ROUTES if route.is_public} == PUBLIC_ROUTES


def test_only_the_listed_routes_need_no_permission():
    assert {str(route) for route in ROUTES if not route.permissions} == (
        PUBLIC_ROUTES | TEMPORARY_PASSWORD_ROUTES | STAFF_ROUTES | SIGNED_IN_ROUTES
    )


def test_request_without_a_token_is_refused(populated):
    user, samples = populated.users["anonymous"], select_samples(PUBLIC_ROUTES)

    assert find_unrefused_routes(populated, user, samples, "unauthenticated") == []


def test_request_with_an_unknown_token_is_refused(populated, client):
    user, samples = Api(client, "unknown-token"), select_samples(PUBLIC_ROUTES)

    assert find_unrefused_routes(populated, user, samples, "unauthenticated") == []


def test_request_with_a_temporary_password_is_refused(populated):
    admin = populated.users["admin"]
    admin.execute_sql("UPDATE app_user SET password_expires_at = '2199-01-01'")
    samples = select_samples(PUBLIC_ROUTES | TEMPORARY_PASSWORD_ROUTES)

    assert find_unrefused_routes(populated, admin, samples, "passwordChangeRequired") == []


def test_staff_route_is_refused_to_a_dealer(populated):
    samples = [sample for sample in SAMPLES if str(sample) in STAFF_ROUTES]

    assert (
        find_unrefused_routes(populated, populated.users["dealer"], samples, "noPermission") == []
    )


def test_request_with_every_permission_except_the_routes_is_refused(populated):
    unrefused_routes = []
    for sample in (sample for sample in SAMPLES if sample.route.permissions):
        user = populated.users[sample.actor]
        other_permissions = sorted(set(Permission) - sample.route.permissions)
        user.execute_sql("UPDATE role SET permissions = :grants", grants=other_permissions)
        unrefused_routes += find_unrefused_routes(populated, user, [sample], "noPermission")

    assert unrefused_routes == []
