from dealerlane.core.clock import get_business_date


def build_lines(*product_quantities):
    return [{"productId": product["id"], "qty": qty} for product, qty in product_quantities]


def build_order_body(product, qty, **fields):
    return {
        "lines": build_lines((product, qty)),
        "deliveryAddress": "88 Shenbin Road",
        "requestedDate": get_business_date().isoformat(),
    } | fields


def submit_order(dealer, product, qty, **fields):
    return dealer.post("/orders", build_order_body(product, qty, **fields))


def build_change_body(order, *product_quantities):
    new_lines = build_lines(*product_quantities)
    return {"orderId": order["id"], "newLines": new_lines, "reason": "Demand changed"}


def request_change(dealer, order, *product_quantities):
    return dealer.post("/order-changes", build_change_body(order, *product_quantities))


def reload_order(user, order):
    return user.get(f"/orders/{order['id']}")
