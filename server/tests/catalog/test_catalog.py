from tests.support.api import describe_error, get_field_error_code
from tests.support.orders import build_order_body, reload_order, submit_order


def test_list_price_must_be_above_zero(company, product):
    response = company.admin.request("PATCH", f"/products/{product['id']}", {"listPrice": "0"})

    assert get_field_error_code(response, "listPrice") == "tooSmall"


def test_code_is_unique_however_it_is_typed(company, product):
    company.create_product(code="SD-750")

    response = company.admin.request("PATCH", f"/products/{product['id']}", {"code": "ｓｄ 750"})

    assert get_field_error_code(response, "code") == "duplicate"


def test_patch_changes_only_the_fields_sent(company, product):
    updated = company.admin.patch(f"/products/{product['id']}", {"name": "Servo"})

    assert updated == product | {"name": "Servo"}


def test_patch_refuses_null_for_a_required_field(company, product):
    response = company.admin.request("PATCH", f"/products/{product['id']}", {"name": None})

    assert get_field_error_code(response, "name") == "required"


def test_new_list_price_leaves_confirmed_orders_alone(company, dealer, product):
    order = submit_order(dealer, product, 1)

    company.admin.patch(f"/products/{product['id']}", {"listPrice": "150"})

    assert reload_order(dealer, order)["lines"] == order["lines"]


def test_archived_product_cannot_be_ordered(company, dealer, product):
    company.admin.patch(f"/products/{product['id']}", {"isArchived": True})

    response = dealer.request("POST", "/orders", build_order_body(product, 1))

    assert get_field_error_code(response, "lines.0.productId") == "productNotOnOffer"


def test_archived_product_is_listed_only_on_request(company, product):
    company.admin.patch(f"/products/{product['id']}", {"isArchived": True})

    assert company.admin.list_items("/products") == []
    assert len(company.admin.list_items("/products", isArchived=True)) == 1


def test_line_with_active_products_cannot_be_archived(company, product):
    path = f"/product-lines/{product['productLineId']}"

    response = company.admin.request("PATCH", path, {"isArchived": True})

    assert describe_error(response) == (409, "lineHasActiveProducts")


def test_product_cannot_be_restored_into_an_archived_line(company, product):
    company.admin.patch(f"/products/{product['id']}", {"isArchived": True})
    company.admin.patch(f"/product-lines/{product['productLineId']}", {"isArchived": True})

    response = company.admin.request("PATCH", f"/products/{product['id']}", {"isArchived": False})

    assert describe_error(response) == (409, "lineArchived")


def test_dealer_cannot_read_the_whole_catalogue(dealer):
    assert describe_error(dealer.request("GET", "/products")) == (403, "noPermission")
