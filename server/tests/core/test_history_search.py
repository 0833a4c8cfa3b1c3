"""Searches in the lists that grow without end."""

import random

import pytest

from dealerlane.core import history_paging
from tests.support.api import set_clock
from tests.support.finance import post_adjustment, record_receipt
from tests.support.orders import submit_order
from tests.support.prices import request_price
from tests.support.processes import reject_process


@pytest.fixture(autouse=True)
def short_scan(monkeypatch):
    """Let a few rows reach past the scan of the newest ones."""
    monkeypatch.setattr(history_paging, "SCANNED_ROW_COUNT", 2)


def collect_values(user, path, key, **params):
    page = user.get(path, limit=1, **params)
    values = [item[key] for item in page["items"]]
    while page["nextCursor"]:
        page = user.get(path, limit=1, cursor=page["nextCursor"], **params)
        values += [item[key] for item in page["items"]]
    return values


def test_pages_hold_each_match_once_newest_first(company, dealer):
    numbers = ["OLD-1", "OLD-2", *(f"X-{index}" for index in range(5)), "OLD-3", "OLD-4"]
    for day, number in enumerate(numbers, start=1):
        set_clock(f"2027-03-{day:02d}T10:00+08:00")
        record_receipt(company.admin, dealer, "1", no=number)

    found_numbers = collect_values(company.admin, "/receipts", "no", search="old")

    assert found_numbers == ["OLD-4", "OLD-3", "OLD-2", "OLD-1"]


@pytest.mark.parametrize("term", ["202701", "SO-202701", "so202701"])
def test_month_of_a_number_finds_old_orders(company, dealer, product, term):
    set_clock("2027-01-10T10:00+08:00")
    old_ids = [submit_order(dealer, product, 1)["id"] for _ in range(2)]
    set_clock("2027-03-10T10:00+08:00")
    for _ in range(4):
        submit_order(dealer, product, 1)

    assert collect_values(company.salesperson, "/orders", "id", search=term) == old_ids[::-1]


def test_search_leaves_out_another_salespersons_dealer(company, dealer, product):
    submit_order(dealer, product, 1)

    assert company.create_user("salesperson").list_items("/orders", search="SO") == []


@pytest.mark.parametrize("term", ["沪", "沪A", "48", "8"])
def test_short_term_finds_the_start_or_the_digits_of_a_number(company, term):
    dealer = company.create_dealer(name="Huadong")
    receipt = record_receipt(company.admin, dealer, "1", no="沪A-0487")
    record_receipt(company.admin, dealer, "1", no="RC-0012")

    assert collect_values(dealer, "/receipts", "id", search=term) == [receipt["id"]]


@pytest.mark.parametrize("term", ["服", "伺服", "伺服电机 ac", "AC-220", "ac220", "ＡＣ", "22"])
def test_process_is_found_by_part_of_its_subject(company, dealer, product, term):
    price = request_price(dealer, dealer, company.create_product(name="伺服电机 AC-220"), "90")
    request_price(dealer, dealer, company.create_product(name="Relay"), "90")

    assert collect_values(dealer, "/processes", "id", search=term) == [price["processId"]]


def generate_text(first_code_point, length):
    """Return text that does not compress."""
    code_points = random.Random(0).sample(range(first_code_point, first_code_point + 20000), length)
    return "".join(map(chr, code_points))


@pytest.mark.parametrize("first_code_point", [0x4E00, 0x20000])
def test_longest_subject_and_comment_fit_the_timeline_index(company, dealer, first_code_point):
    product = company.create_product(name=generate_text(first_code_point, 100))
    comment = generate_text(first_code_point, 500)
    reject_process(company.salesperson, request_price(dealer, dealer, product, "90"), comment)

    path = f"/dealers/{dealer.dealer_id}/activity"
    assert collect_values(company.salesperson, path, "comment", search=comment[-9:]) == [comment]


def test_timeline_finds_the_reason_of_an_adjustment(company, dealer):
    post_adjustment(company.admin, dealer, "5", reason="Pallet hire")
    post_adjustment(company.admin, dealer, "7", reason="Freight")

    path = f"/dealers/{dealer.dealer_id}/activity"
    assert collect_values(company.salesperson, path, "amount", search="PALLET") == ["5.00"]
