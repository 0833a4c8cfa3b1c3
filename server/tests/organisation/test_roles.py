import pytest

from tests.support.api import describe_error, get_field_error_code
from tests.support.organisation import BEYOND_AUTHORITY, create_user_with_extra_permissions


@pytest.fixture
def role_manager(company):
    """A salesperson with `role.manage`."""
    return create_user_with_extra_permissions(company, "salesperson", ["role.manage"])


def request_role_update(actor, role_id, permissions):
    return actor.request("PATCH", f"/roles/{role_id}", {"permissions": permissions})


def list_role_ids(actor, **params):
    return {role["id"] for role in actor.list_items("/roles", **params)}


def test_list_counts_the_users_of_a_role(company):
    role = company.create_role(["order.read"])
    company.create_user("salesperson", roleIds=[role["id"]])
    company.create_user("finance", roleIds=[role["id"]])

    (row,) = company.admin.list_items("/roles", search=role["name"])

    assert row["userCount"] == 2


@pytest.mark.parametrize(
    ("permissions", "expected_sides"),
    [
        (["*"], ["admin"]),
        (["order.create", "order.read"], ["dealer"]),
        (["customer.*", "process.review"], ["sales", "admin"]),
    ],
)
def test_role_names_the_sides_that_it_suits(company, permissions, expected_sides):
    assert company.create_role(permissions)["sides"] == expected_sides


def test_wildcard_replaces_the_other_grants(company):
    assert company.create_role(["order.read", "*"])["permissions"] == ["*"]


def test_duplicate_name_is_refused_in_any_letter_case(company):
    response = company.admin.request("POST", "/roles", {"name": "ADMINISTRATOR", "permissions": []})

    assert get_field_error_code(response, "name") == "duplicate"


def test_unknown_permission_is_refused(company):
    response = company.admin.request("POST", "/roles", {"name": "X", "permissions": ["order.fly"]})

    assert get_field_error_code(response, "permissions.0") == "unknownPermission"


def test_renaming_keeps_the_permissions(company):
    role = company.create_role(["order.read"])

    renamed_role = company.admin.patch(f"/roles/{role['id']}", {"name": "Viewer"})

    assert (renamed_role["name"], renamed_role["permissions"]) == ("Viewer", ["order.read"])


def test_unused_role_can_be_deleted(company):
    role = company.create_role(["order.read"])

    company.admin.delete(f"/roles/{role['id']}")

    assert role["id"] not in list_role_ids(company.admin)


def test_role_in_use_cannot_be_deleted(company):
    path = f"/roles/{company.get_preset_role_id('salesperson')}"

    assert describe_error(company.admin.request("DELETE", path)) == (409, "roleInUse")


def test_salesperson_lists_only_the_roles_that_they_may_grant(company):
    role_ids = list_role_ids(company.salesperson, side="sales")

    assert role_ids == {company.get_preset_role_id("salesperson")}


def test_roles_that_suit_the_side_come_first_across_pages(company):
    dealer_role_id = company.get_preset_role_id("dealer")

    first_page = company.admin.get("/roles", side="dealer", limit=1)
    next_page = company.admin.get("/roles", side="dealer", cursor=first_page["nextCursor"])

    assert first_page["items"][0]["id"] == dealer_role_id
    assert next_page["items"][0]["name"] == "Administrator"


def test_role_within_own_permissions_can_be_created(role_manager):
    role = role_manager.post("/roles", {"name": "Viewer", "permissions": ["order.read"]})

    assert role["allowedActions"] == ["edit", "delete"]


@pytest.mark.parametrize("grant", ["user.manage", "finance.*", "*"])
def test_wider_role_cannot_be_created(role_manager, grant):
    response = role_manager.request("POST", "/roles", {"name": "Wide", "permissions": [grant]})

    assert get_field_error_code(response, "permissions") == "beyondAuthority"


def test_role_cannot_be_widened_past_own_permissions(company, role_manager):
    role = company.create_role(["order.read"])

    response = request_role_update(role_manager, role["id"], ["user.manage"])

    assert describe_error(response) == BEYOND_AUTHORITY


def test_wider_role_cannot_be_deleted(company, role_manager):
    role = company.create_role(["user.manage"])

    response = role_manager.request("DELETE", f"/roles/{role['id']}")

    assert describe_error(response) == BEYOND_AUTHORITY


def test_own_role_cannot_be_edited(role_manager):
    response = request_role_update(role_manager, role_manager.user["roleIds"][0], ["role.manage"])

    assert describe_error(response) == BEYOND_AUTHORITY


def test_role_held_out_of_scope_cannot_be_edited(company, role_manager):
    response = request_role_update(role_manager, company.get_preset_role_id("salesperson"), [])

    assert describe_error(response) == BEYOND_AUTHORITY


def test_role_held_by_a_stronger_user_cannot_be_edited(company):
    role_manager = company.create_user("finance", ["role.manage", "order.read"])
    role = company.create_role(["order.read"])
    company.create_user(
        "salesperson", roleIds=[role["id"], company.get_preset_role_id("salesperson")]
    )

    assert describe_error(request_role_update(role_manager, role["id"], [])) == BEYOND_AUTHORITY
