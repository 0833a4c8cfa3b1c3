from tests.support.orders import build_lines, submit_order


def build_shipment_body(order, *product_quantities, **fields):
    """Without `product_quantities`, the body ships every line of `order` in full."""
    ordered_lines = [
        {"productId": line["productId"], "qty": line["qty"]} for line in order["lines"]
    ]
    return {
        "orderId": order["id"],
        "carrier": "SF Express",
        "trackingNo": "SF1400000001",
        "lines": build_lines(*product_quantities) or ordered_lines,
    } | fields


def request_shipment(warehouse, order, *product_quantities, **fields):
    """Return the response, whatever its status."""
    body = build_shipment_body(order, *product_quantities, **fields)
    return warehouse.request("POST", "/shipments", body)


def ship_order(warehouse, order, *product_quantities, **fields):
    return warehouse.post("/shipments", build_shipment_body(order, *product_quantities, **fields))


def create_shipment(company, dealer, product, qty):
    """Submit an order of `qty` and ship all of it."""
    return ship_order(company.admin, submit_order(dealer, product, qty))


def deliver_shipment(user, shipment):
    return user.post(f"/shipments/{shipment['id']}/deliver")


def request_void(warehouse, shipment):
    """Return the response, whatever its status."""
    return warehouse.request("POST", f"/shipments/{shipment['id']}/void", {"reason": "Wrong order"})


def void_shipment(warehouse, shipment):
    return warehouse.post(f"/shipments/{shipment['id']}/void", {"reason": "Wrong order"})


def close_order(salesperson, order):
    return salesperson.post(f"/orders/{order['id']}/close", {"reason": "No longer needed"})


def reload_shipment(user, shipment):
    return user.get(f"/shipments/{shipment['id']}")
