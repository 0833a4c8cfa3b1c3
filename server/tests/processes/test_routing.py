from tests.support.api import describe_error
from tests.support.orders import build_order_body


def get_reviewer_id(user):
    return user.get("/processes/reviewer")["id"]


def test_staff_request_goes_to_the_superior(company):
    assert get_reviewer_id(company.salesperson) == company.manager.id


def test_owner_without_review_permission_is_passed_over(company):
    owner = company.create_user("salesperson", ["dealer.*"], superiorId=company.manager.id)

    assert get_reviewer_id(company.create_dealer(ownerId=owner.id)) == company.manager.id


def test_user_without_a_superior_falls_back_to_an_administrator(company):
    assert get_reviewer_id(company.create_user("salesperson")) == company.admin.id


def test_sole_administrator_has_no_reviewer(company):
    response = company.admin.request("GET", "/processes/reviewer")

    assert describe_error(response) == (409, "noReviewer")


def test_request_without_a_reviewer_writes_nothing(api, dealer, product):
    api.execute_sql("UPDATE app_user SET status = 'disabled' WHERE side <> 'dealer'")

    response = dealer.request("POST", "/orders", build_order_body(product, 120))

    assert describe_error(response) == (409, "noReviewer")
    assert dealer.list_items("/orders") == []
