import pytest

from tests.support.authorisations import authorise_new_line, get_product_path
from tests.support.orders import submit_order
from tests.support.prices import (
    create_special_price,
    create_standing_price,
    get_date_in,
    request_price,
)
from tests.support.statements import count_statements


def add_rows(company, dealer, product, line_name):
    _, line_product = authorise_new_line(company, dealer, line_name, day_count=10)
    create_special_price(company, dealer, line_product, "70", quota=5, validTo=get_date_in(10))
    create_standing_price(company, dealer, product, "80")
    request_price(dealer, dealer, line_product, "60")
    submit_order(dealer, line_product, 1)
    submit_order(dealer, product, 1)


@pytest.mark.parametrize(
    "path_template",
    [
        "/dealers/{dealer_id}/catalog",
        "/dealers/{dealer_id}/products",
        "{product_path}",
        "{product_path}/purchases",
        "/price-requests?dealerId={dealer_id}",
        "/authorisations",
        "/expiries",
    ],
)
def test_statement_count_does_not_grow_with_the_rows(company, dealer, product, path_template):
    product_path = get_product_path(dealer, product)
    path = path_template.format(dealer_id=dealer.dealer_id, product_path=product_path)
    add_rows(company, dealer, product, "Line 0")
    expected_count = count_statements(lambda: company.salesperson.get(path))

    for index in range(1, 4):
        add_rows(company, dealer, product, f"Line {index}")

    assert count_statements(lambda: company.salesperson.get(path)) == expected_count
