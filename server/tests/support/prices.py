from datetime import timedelta

from dealerlane.core.clock import get_business_date, get_current_time, set_current_time
from tests.support.processes import approve_process


def get_date_in(day_count):
    return (get_business_date() + timedelta(days=day_count)).isoformat()


def advance_days(day_count):
    set_current_time(get_current_time() + timedelta(days=day_count))


def build_price_body(dealer, product, price, **fields):
    """A standing price with a minimum of 1, valid from today for 90 days."""
    return {
        "kind": "price",
        "dealerId": dealer.dealer_id,
        "productId": product["id"],
        "price": price,
        "qty": 1,
        "validFrom": get_date_in(0),
        "validTo": get_date_in(90),
        "reason": "Annual agreement",
    } | fields


def request_price(initiator, dealer, product, price, **fields):
    return initiator.post("/price-requests", build_price_body(dealer, product, price, **fields))


def create_standing_price(company, dealer, product, price, **fields):
    """The dealer asks and the salesperson approves. `qty` is the minimum per order line."""
    price_request = request_price(dealer, dealer, product, price, **fields)
    approve_process(company.salesperson, price_request)
    return price_request


def create_special_price(company, dealer, product, price, quota, **fields):
    fields |= {"kind": "special", "qty": quota}
    return create_standing_price(company, dealer, product, price, **fields)


def reload_price(user, price_request):
    return user.get(f"/price-requests/{price_request['id']}")


def get_remaining_quota(user, price_request):
    return reload_price(user, price_request)["remainingQty"]


def request_revocation(user, price_request, reason="Agreement ended"):
    """Return the response, whatever its status."""
    return user.request("POST", f"/price-requests/{price_request['id']}/revoke", {"reason": reason})


def revoke_price(user, price_request):
    request_revocation(user, price_request).raise_for_status()
