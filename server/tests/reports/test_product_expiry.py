import pytest

from dealerlane.core import totals
from tests.support.authorisations import authorise_new_line, request_renewal
from tests.support.orders import submit_order
from tests.support.prices import (
    advance_days,
    create_special_price,
    create_standing_price,
    get_date_in,
    request_price,
)


@pytest.fixture
def expiring_price(company, dealer, product):
    return create_standing_price(company, dealer, product, "80", validTo=get_date_in(10))


def list_expiring_ids(user, **params):
    return [item["id"] for item in user.list_items("/expiries", **params)]


def test_lines_and_prices_are_listed_by_end_date(company, dealer, expiring_price):
    later, _ = authorise_new_line(company, dealer, "Sensors", day_count=30)
    earlier, _ = authorise_new_line(company, company.create_dealer(), "Inverters", day_count=0)

    expected = [earlier["id"], expiring_price["id"], later["id"]]
    assert list_expiring_ids(company.salesperson) == expected


def test_lines_outside_the_30_days_are_left_out(company, dealer):
    authorise_new_line(company, dealer, "Ended", day_count=0)
    authorise_new_line(company, dealer, "Later", day_count=32)
    advance_days(1)

    assert list_expiring_ids(company.salesperson) == []


def test_kind_filters_the_rows_and_not_the_counts(company, dealer, expiring_price):
    authorise_new_line(company, dealer, "Sensors", day_count=5)

    page = company.salesperson.get("/expiries", kind="price")

    assert [item["id"] for item in page["items"]] == [expiring_price["id"]]
    assert page["kindCounts"] == {"authorisation": 1, "price": 1}


def test_count_stops_at_its_maximum(company, dealer, monkeypatch):
    monkeypatch.setattr(totals, "MAX_COUNT", 1)
    authorise_new_line(company, dealer, "Sensors", day_count=5)
    authorise_new_line(company, dealer, "Inverters", day_count=5)

    assert company.salesperson.get("/expiries")["kindCounts"]["authorisation"] == 1


def test_next_page_continues_across_kinds(company, dealer, expiring_price):
    authorise_new_line(company, dealer, "Sensors", day_count=5)

    cursor = company.salesperson.get("/expiries", limit=1)["nextCursor"]

    assert list_expiring_ids(company.salesperson, cursor=cursor) == [expiring_price["id"]]


def test_search_matches_the_line_name(company, dealer, expiring_price):
    authorisation, _ = authorise_new_line(company, dealer, "Sensors", day_count=5)

    assert list_expiring_ids(company.salesperson, search="sens") == [authorisation["id"]]


def test_renewed_line_leaves_the_list(company, dealer):
    authorisation, _ = authorise_new_line(company, dealer, "Sensors", day_count=5)

    request_renewal(company.salesperson, [authorisation], get_date_in(370))

    assert list_expiring_ids(company.salesperson) == []


def test_price_is_marked_while_its_renewal_is_in_review(company, dealer, product, expiring_price):
    request_price(company.salesperson, dealer, product, "80", validFrom=get_date_in(11))

    (item,) = company.salesperson.list_items("/expiries")

    assert item["price"]["isRenewalInReview"]


def test_renewed_price_leaves_the_list(company, dealer, product, expiring_price):
    create_standing_price(company, dealer, product, "80", validFrom=get_date_in(11))

    assert list_expiring_ids(company.salesperson) == []


def test_price_of_another_minimum_is_no_renewal(company, dealer, product, expiring_price):
    create_standing_price(company, dealer, product, "70", qty=50)

    assert list_expiring_ids(company.salesperson) == [expiring_price["id"]]


def test_used_up_special_price_is_left_out(company, dealer, product):
    create_special_price(company, dealer, product, "70", quota=5, validTo=get_date_in(10))
    submit_order(dealer, product, 5)

    assert list_expiring_ids(company.salesperson) == []


def test_colleague_sees_none_of_these_dealers(company, dealer, expiring_price):
    authorise_new_line(company, dealer, "Sensors", day_count=5)

    assert list_expiring_ids(company.create_user("salesperson")) == []
