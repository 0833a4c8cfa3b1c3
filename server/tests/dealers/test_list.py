import pytest

from tests.support.api import describe_error, set_clock
from tests.support.dealers import (
    authorise_new_line,
    create_indebted_dealer,
    format_relative_date,
    list_dealer_ids,
    request_terms,
    suspend_dealer,
)
from tests.support.orders import submit_order


def test_salesperson_lists_only_own_dealers(company, dealer):
    company.create_dealer(ownerId=company.create_user("salesperson").id)

    assert list_dealer_ids(company.salesperson) == [dealer.dealer_id]


def test_dealer_user_lists_only_own_dealer(company, dealer):
    company.create_dealer()

    assert list_dealer_ids(dealer) == [dealer.dealer_id]


def test_list_needs_dealer_read(company):
    response = company.create_user("warehouse").request("GET", "/dealers")

    assert describe_error(response) == (403, "noPermission")


@pytest.mark.parametrize("term", ["华东", "liu f", "９１310115-ma1k", "+86 139 0000 1234"])
def test_search_finds_name_contact_tax_id_and_phone(company, term):
    company.create_dealer()
    expected = company.create_dealer(
        name="华东电气", contactName="Liu Fang", taxId="91310115MA1K42", contactPhone="13900001234"
    )

    assert list_dealer_ids(company.salesperson, search=term) == [expected.dealer_id]


def test_search_treats_percent_as_text(company, dealer):
    assert list_dealer_ids(company.salesperson, search="%") == []


def test_overdue_filter_leaves_out_debt_that_is_due_today(company):
    create_indebted_dealer(company, "500", days_ago=0)
    late = create_indebted_dealer(company, "500", days_ago=1)

    assert list_dealer_ids(company.salesperson, filter="overdue") == [late.dealer_id]


def test_near_limit_filter_starts_at_80_percent(company):
    company.create_dealer(openingBalance="7999.99")
    near = company.create_dealer(openingBalance="8000.00")

    assert list_dealer_ids(company.salesperson, filter="nearLimit") == [near.dealer_id]


def test_dealer_without_limit_or_debt_is_not_near_limit(company):
    company.create_dealer(creditLimit="0")

    assert list_dealer_ids(company.salesperson, filter="nearLimit") == []


def test_expiring_filter_reaches_30_days_ahead(company, dealer):
    authorise_new_line(company, dealer, valid_day_count=30)
    authorise_new_line(company, company.create_dealer(), valid_day_count=31)

    assert list_dealer_ids(company.salesperson, filter="expiring") == [dealer.dealer_id]


def test_expired_authorisation_is_not_expiring(company, dealer):
    set_clock("2030-03-01T10:00+08:00")
    authorise_new_line(company, dealer, valid_day_count=0)
    set_clock("2030-03-02T00:30+08:00")

    assert list_dealer_ids(company.salesperson, filter="expiring") == []


def test_inactive_filter_starts_60_days_after_last_order(company, product):
    set_clock("2030-01-01T10:00+08:00")
    quiet, active = company.create_dealer(), company.create_dealer()
    submit_order(quiet, product, 1)
    set_clock("2030-01-02T10:00+08:00")
    submit_order(active, product, 1)
    set_clock("2030-03-02T12:00+08:00")

    assert list_dealer_ids(company.salesperson, filter="inactive") == [quiet.dealer_id]


def test_dealer_that_never_ordered_is_inactive_60_days_after_creation(company):
    set_clock("2030-01-01T10:00+08:00")
    old = company.create_dealer()
    set_clock("2030-03-02T12:00+08:00")
    company.create_dealer()

    assert list_dealer_ids(company.salesperson, filter="inactive") == [old.dealer_id]


def test_suspended_filter_lists_suspended_dealers(company, dealer):
    company.create_dealer()
    suspend_dealer(company.salesperson, dealer)

    assert list_dealer_ids(company.salesperson, filter="suspended") == [dealer.dealer_id]


def test_owner_filter_narrows_list(company, dealer):
    company.create_dealer(ownerId=company.manager.id)

    assert list_dealer_ids(company.admin, ownerId=company.salesperson.id) == [dealer.dealer_id]


def test_owner_filter_does_not_widen_scope(company):
    company.create_dealer(ownerId=company.manager.id)

    response = company.salesperson.request("GET", f"/dealers?ownerId={company.manager.id}")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [("name", "ABC"), ("outstanding", "CAB"), ("overdue", "BAC"), ("lastOrder", "ACB")],
)
def test_sort_holds_across_pages(company, product, sort, expected_names):
    create_indebted_dealer(company, "300", days_ago=5, name="B")
    submit_order(company.create_dealer(name="C"), product, 20)
    submit_order(create_indebted_dealer(company, "100", days_ago=5, name="A"), product, 10)

    first_page = company.salesperson.get("/dealers", sort=sort, limit=2)
    rest = company.salesperson.list_items("/dealers", sort=sort, cursor=first_page["nextCursor"])

    assert "".join(row["name"] for row in first_page["items"] + rest) == expected_names


def test_row_shows_what_needs_attention(company):
    dealer = create_indebted_dealer(company, "9299.99", days_ago=3)
    authorise_new_line(company, dealer, valid_day_count=12)
    request_terms(company.salesperson, dealer)

    (row,) = company.salesperson.list_items("/dealers")

    assert (row["usedPercent"], row["overdue"]) == (92, "9299.99")
    assert (row["expiryDates"], row["hasTermsInReview"]) == ([format_relative_date(12)], True)


def test_prepaid_dealer_uses_no_credit(company):
    company.create_dealer(openingBalance="-500")

    assert company.salesperson.list_items("/dealers")[0]["usedPercent"] == 0


def test_counts_cover_each_filter_within_scope(company, dealer):
    create_indebted_dealer(company, "9000", days_ago=3)
    create_indebted_dealer(company, "100", days_ago=3)
    create_indebted_dealer(company, "9000", days_ago=3, ownerId=company.manager.id)
    authorise_new_line(company, dealer, valid_day_count=5)
    suspend_dealer(company.salesperson, dealer)

    assert company.salesperson.get("/dealers/counts") == {
        "total": 3,
        "overdue": 2,
        "nearLimit": 1,
        "expiring": 1,
        "inactive": 0,
        "suspended": 1,
    }


def test_counts_follow_search(company, dealer):
    company.create_dealer(name="Ningbo Controls")

    assert company.salesperson.get("/dealers/counts", search="ningbo")["total"] == 1
