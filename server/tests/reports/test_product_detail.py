from tests.support.api import set_clock
from tests.support.authorisations import create_line, exclude_product, get_product_path
from tests.support.orders import submit_order
from tests.support.prices import create_standing_price


def get_detail(user, dealer, product):
    return user.get(get_product_path(dealer, product))


def test_average_price_is_weighted_by_quantity(company, dealer, product):
    submit_order(dealer, product, 1)
    create_standing_price(company, dealer, product, "80")
    submit_order(dealer, product, 2)

    purchases = get_detail(dealer, dealer, product)["purchases"]

    assert (purchases["orderCount"], purchases["averagePrice"]) == (2, "86.67")


def test_purchases_leave_out_uncommitted_orders(company, dealer, product):
    submit_order(dealer, product, 1, isDraft=True)
    submit_order(dealer, product, 200)
    order = submit_order(dealer, product, 3)
    company.salesperson.post(f"/orders/{order['id']}/cancel", {"reason": "Entered twice"})

    assert get_detail(dealer, dealer, product)["purchases"]["qty"] == 0


def test_purchases_cover_twelve_months_of_the_business_zone(dealer, product):
    for order_time, qty in [("2031-01-31T15:30Z", 3), ("2031-01-31T16:30Z", 5)]:
        set_clock(order_time)
        submit_order(dealer, product, qty)
    set_clock("2032-01-15T10:00+08:00")

    purchases = get_detail(dealer, dealer, product)["purchases"]

    assert (purchases["qty"], purchases["months"][0]) == (5, {"month": "2031-02", "qty": 5})


def test_purchase_list_holds_this_dealers_orders_newest_first(company, dealer, product):
    submit_order(dealer, product, 1)
    submit_order(company.create_dealer(), product, 2)
    submit_order(dealer, product, 3)

    items = company.salesperson.list_items(f"{get_product_path(dealer, product)}/purchases")

    assert [item["qty"] for item in items] == [3, 1]


def test_price_lists_only_the_lines_that_took_it(company, dealer, product):
    price = create_standing_price(company, dealer, product, "80", qty=10)
    submit_order(dealer, product, 9)
    submit_order(dealer, product, 10)

    items = dealer.list_items(f"/price-requests/{price['id']}/purchases")

    assert [item["amount"] for item in items] == ["800.00"]


def test_each_side_gets_its_own_actions(company, dealer, product):
    salesperson_detail = get_detail(company.salesperson, dealer, product)

    assert salesperson_detail["allowedActions"] == ["requestPrice", "renew", "exclude"]
    assert get_detail(dealer, dealer, product)["allowedActions"] == ["order", "requestPrice"]


def test_excluded_product_offers_restoration_and_no_price_request(company, dealer, product):
    exclude_product(company.salesperson, dealer, product)

    assert get_detail(company.salesperson, dealer, product)["allowedActions"] == [
        "renew",
        "restore",
    ]


def test_dealer_cannot_open_a_product_of_a_line_that_it_never_held(company, dealer):
    product = company.create_product(productLineId=create_line(company, "Sensors")["id"])

    assert dealer.request("GET", get_product_path(dealer, product)).status_code == 404
