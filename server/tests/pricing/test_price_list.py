from tests.support.orders import submit_order
from tests.support.prices import (
    advance_days,
    create_special_price,
    create_standing_price,
    get_date_in,
    reload_price,
    request_price,
    revoke_price,
)
from tests.support.processes import approve_process, reject_process, withdraw_process

PATH = "/price-requests"


def list_prices(user, **params):
    return [item["price"] for item in user.list_items(PATH, **params)]


def test_each_status_filters_and_counts_its_own_prices(company, dealer, product):
    create_standing_price(company, dealer, product, "91", validTo=get_date_in(0))
    advance_days(1)
    create_standing_price(company, dealer, product, "92")
    create_standing_price(company, dealer, product, "93")
    create_standing_price(company, dealer, product, "94", validFrom=get_date_in(1))
    revoke_price(company.admin, create_standing_price(company, dealer, product, "95"))
    reject_process(company.salesperson, request_price(dealer, dealer, product, "96"))
    withdraw_process(dealer, request_price(dealer, dealer, product, "97"))
    request_price(dealer, dealer, product, "98")
    create_special_price(company, dealer, product, "50", quota=1)
    submit_order(dealer, product, 1)

    counts = dealer.get(PATH)["statusCounts"]

    assert set(counts.values()) == {1}
    assert {status: list_prices(dealer, status=status) for status in counts} == {
        "expired": ["91.00"],
        "replaced": ["92.00"],
        "inForce": ["93.00"],
        "upcoming": ["94.00"],
        "revoked": ["95.00"],
        "rejected": ["96.00"],
        "withdrawn": ["97.00"],
        "inReview": ["98.00"],
        "usedUp": ["50.00"],
    }


def test_pages_run_from_the_newest(dealer, product):
    for price in ("81", "82", "83"):
        request_price(dealer, dealer, product, price)

    cursor = dealer.get(PATH, limit=2)["nextCursor"]

    assert list_prices(dealer, limit=2, cursor=cursor) == ["81.00"]


def test_product_filter_gives_one_products_history(company, dealer, product):
    request_price(dealer, dealer, product, "81")
    request_price(dealer, dealer, company.create_product(), "82")

    assert list_prices(dealer, productId=product["id"]) == ["81.00"]


def test_staff_search_by_dealer_name(company, dealer, product):
    other_dealer = company.create_dealer(name="华东电气")
    request_price(dealer, dealer, product, "81")
    request_price(other_dealer, other_dealer, product, "82")

    assert list_prices(company.salesperson, search="华东") == ["82.00"]


def test_discount_stays_as_it_was_at_submission(company, dealer, product):
    price = request_price(dealer, dealer, product, "80")

    company.admin.patch(f"/products/{product['id']}", {"listPrice": "160"})

    assert reload_price(dealer, price)["discountPercent"] == "20.00"


def test_dealer_does_not_see_another_dealers_price(company, dealer, product):
    price = create_standing_price(company, company.create_dealer(), product, "80")

    assert list_prices(dealer) == []
    assert dealer.request("GET", f"{PATH}/{price['id']}").status_code == 404


def test_salesperson_does_not_see_prices_of_a_colleagues_dealer(company, dealer, product):
    create_standing_price(company, dealer, product, "80")

    assert list_prices(company.create_user("salesperson")) == []


def test_dealer_does_not_see_an_unapproved_request_of_the_sales_side(company, dealer, product):
    price = request_price(company.salesperson, dealer, product, "80")

    assert dealer.get(PATH) == {"items": [], "nextCursor": None, "statusCounts": {}}
    assert dealer.request("GET", f"{PATH}/{price['id']}").status_code == 404


def test_dealer_sees_a_price_from_the_sales_side_without_its_review(company, dealer, product):
    price = request_price(company.salesperson, dealer, product, "80", reason="Margin allows it")
    approve_process(company.manager, price, comment="Go no lower")

    visible = reload_price(dealer, price)

    assert visible["price"] == "80.00"
    assert [visible[name] for name in ("processId", "reason", "decisionComment")] == [None] * 3
