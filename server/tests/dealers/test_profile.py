import pytest

from tests.support.api import describe_error, get_field_error_code
from tests.support.dealers import build_dealer_body, get_dealer, list_activity


def test_salesperson_creates_own_dealer_without_credit(company):
    dealer = company.salesperson.post("/dealers", build_dealer_body(company))

    assert dealer["ownerId"] == company.salesperson.id
    assert (dealer["creditLimit"], dealer["termDays"]) == ("0.00", 0)


@pytest.mark.parametrize("field", ["creditLimit", "termDays", "openingBalance"])
def test_salesperson_cannot_give_first_terms(company, field):
    body = build_dealer_body(company, **{field: "30"})

    assert company.salesperson.request("POST", "/dealers", body).status_code == 403


def test_opening_balance_counts_as_outstanding(company):
    dealer = company.create_dealer(openingBalance="8,000")

    assert get_dealer(company.salesperson, dealer)["credit"]["available"] == "2000.00"


def test_salesperson_cannot_create_dealer_for_colleague(company):
    body = build_dealer_body(company, ownerId=company.manager.id)

    assert company.salesperson.request("POST", "/dealers", body).status_code == 404


def test_tax_id_is_unique_however_it_is_typed(company):
    company.create_dealer(taxId="91330100MA0000001F")
    body = build_dealer_body(company, taxId="９１330100-ma0000001f")

    response = company.salesperson.request("POST", "/dealers", body)

    assert (response.status_code, get_field_error_code(response, "taxId")) == (
        409,
        "dealerAlreadyExists",
    )


@pytest.mark.parametrize(
    ("typed", "expected"),
    [("+86 138-0013-8000", "13800138000"), ("（021） 6488 1234", "021-64881234"), (" ", "")],
)
def test_contact_phone_is_normalised(company, typed, expected):
    body = build_dealer_body(company, contactPhone=typed)

    assert company.salesperson.post("/dealers", body)["contactPhone"] == expected


def test_contact_phone_with_letters_is_refused(company):
    body = build_dealer_body(company, contactPhone="ask Liu")

    response = company.salesperson.request("POST", "/dealers", body)

    assert get_field_error_code(response, "contactPhone") == "invalidPhone"


def test_edit_changes_only_sent_fields(company, dealer):
    updated = company.salesperson.patch(f"/dealers/{dealer.dealer_id}", {"name": "New name"})

    assert (updated["name"], updated["region"]) == ("New name", "Shanghai")


def test_edit_records_changed_fields_only(company, dealer):
    body = {"contactName": "Liu Fang", "region": "Shanghai"}
    company.salesperson.patch(f"/dealers/{dealer.dealer_id}", body)

    assert list_activity(company.salesperson, dealer)[0]["params"] == {"fields": ["contactName"]}


def test_edit_to_taken_tax_id_is_refused(company, dealer):
    company.create_dealer(taxId="91330100MA0000001F")
    body = {"taxId": "91330100MA0000001F"}

    response = company.salesperson.request("PATCH", f"/dealers/{dealer.dealer_id}", body)

    assert describe_error(response) == (409, "dealerAlreadyExists")


@pytest.mark.parametrize("field", ["creditLimit", "termDays", "ownerId", "outstanding"])
def test_edit_cannot_change_terms_owner_or_balance(company, dealer, field):
    response = company.admin.request("PATCH", f"/dealers/{dealer.dealer_id}", {field: "1"})

    assert response.status_code == 422


def test_order_form_offers_each_saved_address_once(company, dealer):
    body = {"addresses": ["Depot 1", " Depot  1", "Depot 2"]}
    company.salesperson.patch(f"/dealers/{dealer.dealer_id}", body)

    assert dealer.get("/orders/form")["addresses"] == ["Depot 1", "Depot 2"]


def test_dealer_of_colleague_is_not_found(company, dealer):
    colleague = company.create_user("salesperson")

    assert colleague.request("GET", f"/dealers/{dealer.dealer_id}").status_code == 404


def test_finance_user_has_no_action_on_dealer(company, dealer):
    assert get_dealer(company.create_user("finance"), dealer)["allowedActions"] == []
