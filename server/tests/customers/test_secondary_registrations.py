import pytest

from tests.support.api import describe_error
from tests.support.customers import create_registration, reload_registration, request_registration
from tests.support.processes import approve_process, get_process, reject_process, withdraw_process


@pytest.fixture
def request_secondary(company, dealer, second_tier_customer, product):
    """Follows an approved registration of 120 a year for the project "Carton sealer"."""
    approve_process(company.salesperson, create_registration(dealer, second_tier_customer, product))
    return lambda **fields: request_registration(
        dealer, second_tier_customer, product, kind="secondary", **fields
    )


def test_secondary_registration_needs_an_approved_first_one(dealer, second_tier_customer, product):
    create_registration(dealer, second_tier_customer, product)

    response = request_registration(
        dealer, second_tier_customer, product, kind="secondary", qtyPerYear=300
    )

    assert describe_error(response) == (409, "firstRegistrationRequired")


@pytest.mark.parametrize("change", [{"projectName": "Labeller"}, {"qtyPerYear": 300}])
def test_new_project_or_quantity_starts_a_secondary_review(dealer, request_secondary, change):
    assert get_process(dealer, request_secondary(**change).json())["type"] == "secondaryReg"


def test_same_project_and_quantity_is_refused(request_secondary):
    response = request_secondary(projectName="CARTON SEALER")

    assert describe_error(response) == (409, "registrationUnchanged")


def test_repeat_of_a_pending_secondary_registration_is_refused(request_secondary):
    request_secondary(qtyPerYear=300)

    assert describe_error(request_secondary(qtyPerYear=300)) == (409, "registrationUnchanged")


def test_project_can_return_to_an_earlier_quantity(company, request_secondary):
    approve_process(company.salesperson, request_secondary(qtyPerYear=300).json())

    assert request_secondary(qtyPerYear=120).status_code == 201


@pytest.mark.parametrize(
    ("project_name", "expected_quantities"), [("Carton sealer", [300]), ("Labeller", [300, 120])]
)
def test_approved_quantity_supersedes_only_that_of_the_same_project(
    company, dealer, request_secondary, project_name, expected_quantities
):
    secondary = request_secondary(projectName=project_name, qtyPerYear=300).json()

    approve_process(company.salesperson, secondary)

    registrations = dealer.list_items("/product-registrations", state="registered")
    assert [registration["qtyPerYear"] for registration in registrations] == expected_quantities


def test_reviewer_sees_the_registration_that_it_follows(company, request_secondary):
    record = get_process(company.salesperson, request_secondary(qtyPerYear=300).json())["record"]

    assert record["registration"]["predecessor"] == {
        "projectName": "Carton sealer",
        "qtyPerYear": 120,
    }


@pytest.mark.parametrize(
    ("decide", "expected_state"), [(approve_process, "registered"), (reject_process, "rejected")]
)
def test_decision_sets_the_state(company, dealer, request_secondary, decide, expected_state):
    secondary = request_secondary(qtyPerYear=300).json()

    decide(company.salesperson, secondary)

    assert reload_registration(dealer, secondary)["state"] == expected_state


def test_withdrawal_leaves_a_draft(dealer, request_secondary):
    secondary = request_secondary(qtyPerYear=300).json()

    withdraw_process(dealer, secondary)

    assert reload_registration(dealer, secondary)["state"] == "draft"


def test_list_filters_by_kind(dealer, request_secondary):
    secondary = request_secondary(qtyPerYear=300).json()

    assert dealer.list_items("/product-registrations", kind="secondary") == [secondary]
