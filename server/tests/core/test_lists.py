import pytest

from tests.support.api import get_field_error_code


def search_product_names(company, term):
    return [product["name"] for product in company.admin.list_items("/products", search=term)]


def test_pages_hold_each_row_once_despite_equal_sort_values(company):
    expected_ids = [company.create_product(name="Same")["id"] for _ in range(3)]

    first_page = company.admin.get("/products", limit=2)
    last_page = company.admin.get("/products", limit=2, cursor=first_page["nextCursor"])

    assert [row["id"] for row in first_page["items"] + last_page["items"]] == expected_ids
    assert last_page["nextCursor"] is None


def test_malformed_cursor_is_refused(company):
    response = company.admin.request("GET", "/products", params={"cursor": "华东"})

    assert get_field_error_code(response, "cursor") == "invalid"


@pytest.mark.parametrize(
    ("name", "term"),
    [
        ("100% copper", "%"),
        ("a_b", "_"),
        ("a\\b", "\\"),
        ("Servo", "ＳＥＲ"),
        ("伺服电机", "电机"),
        ("电机（防爆）", "(防爆)"),
        ("O'Ring", "'"),
    ],
)
def test_search_treats_the_term_as_text(company, name, term):
    company.create_product(name=name)
    company.create_product(name="Other")

    assert search_product_names(company, term) == [name]


def test_search_finds_a_code_without_its_hyphen(company):
    company.create_product(name="Servo", code="SD-750")

    assert search_product_names(company, "sd 750") == ["Servo"]
