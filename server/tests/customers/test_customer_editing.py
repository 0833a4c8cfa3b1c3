import pytest

from tests.support.api import describe_error, get_field_error_code, run_concurrently
from tests.support.customers import (
    build_customer_body,
    create_customer,
    create_registered_customer,
    create_registration,
    get_customer_path,
    list_customer_ids,
)


def test_new_customer_is_a_draft_owned_by_its_creator(company, customer):
    assert (customer["state"], customer["ownerId"], customer["dealerId"]) == (
        "draft",
        company.salesperson.id,
        None,
    )


def test_second_tier_customer_belongs_to_dealer_and_its_owner(
    company, dealer, second_tier_customer
):
    assert second_tier_customer["dealerId"] == dealer.dealer_id
    assert second_tier_customer["ownerId"] == company.salesperson.id


def test_tax_id_typed_differently_is_already_registered(company):
    create_customer(company, taxId="91330100MA0000001F")
    body = build_customer_body(company, taxId="９１330100-ma0000001f")

    response = company.salesperson.request("POST", "/customers", body)

    assert response.status_code == 409
    assert response.json()["message"] == "Customer already registered"
    assert get_field_error_code(response, "taxId") == "customerAlreadyRegistered"


def test_duplicate_tax_id_error_does_not_name_the_holder(company, dealer, customer):
    body = build_customer_body(company, taxId=customer["taxId"])

    response = dealer.request("POST", "/customers", body)

    assert describe_error(response) == (409, "customerAlreadyRegistered")
    assert customer["name"] not in response.text
    assert customer["ownerName"] not in response.text


def test_concurrent_registrations_of_one_tax_id_create_one_customer(company):
    colleague = company.create_user("salesperson", superiorId=company.manager.id)
    body = build_customer_body(company, processType="customerReg")

    responses = run_concurrently(
        lambda: company.salesperson.request("POST", "/customers", body),
        lambda: colleague.request("POST", "/customers", body),
    )

    assert sorted(map(describe_error, responses)) == [
        (201, None),
        (409, "customerAlreadyRegistered"),
    ]
    assert len(list_customer_ids(company.admin)) == 1


def test_edit_to_a_used_tax_id_is_already_registered(company, customer):
    patch = {"taxId": create_customer(company)["taxId"]}

    response = company.salesperson.request("PATCH", get_customer_path(customer), patch)

    assert describe_error(response) == (409, "customerAlreadyRegistered")


def test_edit_changes_only_the_fields_sent(company, customer):
    edited = company.salesperson.patch(get_customer_path(customer), {"contact": "Du Kang"})

    assert edited == customer | {"contact": "Du Kang"}


def test_customer_in_review_cannot_be_edited(company):
    customer = create_customer(company, processType="customerApp")

    response = company.salesperson.request("PATCH", get_customer_path(customer), {"region": "Wuxi"})

    assert describe_error(response) == (409, "customerInReview")


@pytest.mark.parametrize("field", ["name", "taxId"])
def test_salesperson_cannot_change_identity_of_registered_customer(company, field):
    path = get_customer_path(create_registered_customer(company))

    response = company.salesperson.request("PATCH", path, {field: "OTHERCOMPANY1"})

    assert get_field_error_code(response, field) == "customerIdentityLocked"


def test_registered_customer_accepts_an_edit_that_repeats_its_identity(company):
    customer = create_registered_customer(company)
    patch = {"name": customer["name"], "taxId": customer["taxId"].lower(), "contact": "Du Kang"}

    assert company.salesperson.patch(get_customer_path(customer), patch)["contact"] == "Du Kang"


def test_admin_side_renames_registered_customer(company):
    path = get_customer_path(create_registered_customer(company))

    assert company.admin.patch(path, {"name": "Renamed"})["name"] == "Renamed"


def test_identity_is_locked_while_a_product_registration_is_in_review(
    dealer, second_tier_customer, product
):
    create_registration(dealer, second_tier_customer, product)

    response = dealer.request(
        "PATCH", get_customer_path(second_tier_customer), {"taxId": "OTHERCOMPANY1"}
    )

    assert describe_error(response) == (409, "customerIdentityLocked")


def test_salesperson_cannot_edit_second_tier_customer(company, second_tier_customer):
    path = get_customer_path(second_tier_customer)

    response = company.salesperson.request("PATCH", path, {"contact": "Du Kang"})

    assert describe_error(response) == (403, "noPermission")
