from tests.support.api import describe_error, get_field_error_code, set_clock
from tests.support.orders import build_lines, build_order_body, submit_order


def request_order(dealer, product, **fields):
    return dealer.request("POST", "/orders", build_order_body(product, 1, **fields))


def request_cancellation(user, order, **body):
    return user.request("POST", f"/orders/{order['id']}/cancel", body)


def test_draft_uses_no_credit(company, dealer, product):
    submit_order(dealer, product, 30, isDraft=True)

    assert company.get_outstanding(dealer) == "0.00"


def test_edited_draft_has_the_new_total(dealer, product):
    draft = submit_order(dealer, product, 30, isDraft=True)

    edited = dealer.patch(f"/orders/{draft['id']}", {"lines": build_lines((product, 5))})

    assert (edited["status"], edited["total"]) == ("draft", "500.00")


def test_draft_is_submitted_at_todays_prices(company, dealer, product):
    draft = submit_order(dealer, product, 1, isDraft=True)
    company.admin.patch(f"/products/{product['id']}", {"listPrice": "120"})

    order = dealer.post(f"/orders/{draft['id']}/submit")

    assert (order["status"], order["total"]) == ("confirmed", "120.00")


def test_confirmed_order_cannot_be_submitted_again(dealer, product):
    order = submit_order(dealer, product, 1)

    response = dealer.request("POST", f"/orders/{order['id']}/submit")

    assert describe_error(response) == (409, "wrongState")


def test_changed_price_refuses_the_order_and_names_the_new_total(dealer, product):
    response = request_order(dealer, product, expectedTotal="90.00")

    assert describe_error(response) == (409, "totalChanged")
    assert response.json()["params"] == {"total": "100.00"}


def test_requested_date_in_the_past_is_refused(dealer, product):
    response = request_order(dealer, product, requestedDate="2020-01-01")

    assert get_field_error_code(response, "requestedDate") == "datePast"


def test_product_may_appear_once(dealer, product):
    response = request_order(dealer, product, lines=build_lines((product, 1), (product, 2)))

    assert get_field_error_code(response, "lines") == "duplicateProduct"


def test_total_has_a_maximum(company, dealer):
    product = company.create_product("9999999999.99")

    response = request_order(dealer, product, lines=build_lines((product, 999_999)))

    assert get_field_error_code(response, "lines") == "totalTooLarge"


def test_product_of_an_unauthorised_line_is_refused(company, dealer):
    other_line = company.admin.post("/product-lines", {"name": "Sensors"})

    response = request_order(dealer, company.create_product(productLineId=other_line["id"]))

    assert get_field_error_code(response, "lines.0.productId") == "productNotOnOffer"


def test_dealer_cancels_a_draft(dealer, product):
    draft = submit_order(dealer, product, 1, isDraft=True)

    assert request_cancellation(dealer, draft).json()["status"] == "cancelled"


def test_dealer_cannot_cancel_a_confirmed_order(dealer, product):
    response = request_cancellation(dealer, submit_order(dealer, product, 1))

    assert describe_error(response) == (409, "wrongState")


def test_sales_cancellation_needs_a_reason(company, dealer, product):
    response = request_cancellation(company.salesperson, submit_order(dealer, product, 1))

    assert get_field_error_code(response, "reason") == "required"


def test_sales_cancellation_releases_credit(company, dealer, product):
    request_cancellation(company.salesperson, submit_order(dealer, product, 30), reason="Twice")

    assert company.get_outstanding(dealer) == "0.00"


def test_order_belongs_to_the_month_of_the_business_time_zone(dealer, product):
    set_clock("2027-01-31T16:30Z")

    order = submit_order(dealer, product, 1)

    assert order["no"].startswith("SO-202702-")
    assert dealer.list_items("/orders", month="2027-01") == []
    assert len(dealer.list_items("/orders", month="2027-02")) == 1


def test_list_filters_by_several_statuses(dealer, product):
    for qty, is_draft in [(1, True), (1, False), (120, False)]:
        submit_order(dealer, product, qty, isDraft=is_draft)

    orders = dealer.list_items("/orders", status=["draft", "overLimitPending"])

    assert [order["status"] for order in orders] == ["overLimitPending", "draft"]


def test_dealer_finds_an_order_by_product(company, dealer, product):
    submit_order(dealer, product, 1)
    order = submit_order(dealer, company.create_product(name="Servo drive"), 1)

    assert [row["id"] for row in dealer.list_items("/orders", search="servo")] == [order["id"]]


def test_reorder_form_names_products_that_are_no_longer_on_offer(company, dealer, product):
    archived = company.create_product(name="Old drive")
    order = submit_order(dealer, product, 1, lines=build_lines((product, 2), (archived, 3)))
    company.admin.patch(f"/products/{archived['id']}", {"isArchived": True})

    form = dealer.get("/orders/form", sourceOrderId=order["id"])

    assert [line["productId"] for line in form["lines"]] == [product["id"]]
    assert form["unavailableProductNames"] == ["Old drive"]
