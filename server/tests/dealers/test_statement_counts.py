import pytest

from tests.support.customers import create_customer
from tests.support.dealers import (
    add_note,
    authorise_new_line,
    create_indebted_dealer,
    request_terms,
)
from tests.support.orders import submit_order
from tests.support.processes import reject_process
from tests.support.statements import count_statements


def add_rows(company, dealer):
    create_indebted_dealer(company, "9000", days_ago=3)
    company.create_user("dealer", dealerId=dealer.dealer_id)
    authorise_new_line(company, dealer, valid_day_count=5)
    submit_order(dealer, company.create_product(), 1)
    reject_process(company.manager, request_terms(company.salesperson, dealer))
    create_customer(company, dealer)
    add_note(company.salesperson, dealer)


@pytest.mark.parametrize(
    "path_template",
    [
        "/dealers?sort=overdue",
        "/dealers/counts",
        "/dealers/{id}",
        "/dealers/{id}/overview",
        "/dealers/{id}/activity",
        "/payment-terms?dealerId={id}",
    ],
)
def test_statement_count_does_not_grow_with_rows(company, dealer, path_template):
    path = path_template.format(id=dealer.dealer_id)
    add_rows(company, dealer)
    expected_count = count_statements(lambda: company.salesperson.get(path))

    for _ in range(3):
        add_rows(company, dealer)

    assert count_statements(lambda: company.salesperson.get(path)) == expected_count


def test_search_is_one_statement_after_authentication(company, dealer):
    assert count_statements(lambda: company.salesperson.get("/dealers", search="Dealer")) == 2
