"""A `dealer` argument is a dealer's user, as `Company.create_dealer` returns it."""

from datetime import timedelta

from dealerlane.core.clock import get_business_date


def format_relative_date(day_offset):
    return (get_business_date() + timedelta(days=day_offset)).isoformat()


def build_dealer_body(company, **fields):
    return {"name": "Wuxi Drives", "taxId": company.generate_tax_id(), "region": "Jiangsu"} | fields


def create_indebted_dealer(company, amount, days_ago, **fields):
    """The debt is an opening balance, which is due on its date."""
    opening_date = format_relative_date(-days_ago)
    return company.create_dealer(openingBalance=amount, openingDate=opening_date, **fields)


def authorise_new_line(company, dealer, valid_day_count):
    line = company.admin.post("/product-lines", {"name": f"Line {company.generate_tax_id()}"})
    body = {
        "dealerId": dealer.dealer_id,
        "productLineId": line["id"],
        "region": "Shanghai",
        "validTo": format_relative_date(valid_day_count),
    }
    return company.salesperson.post("/authorisations", body)


def get_dealer(user, dealer):
    return user.get(f"/dealers/{dealer.dealer_id}")


def list_dealer_ids(user, **params):
    return [row["id"] for row in user.list_items("/dealers", **params)]


def suspend_dealer(user, dealer, reason="Unpaid invoices"):
    return user.post(f"/dealers/{dealer.dealer_id}/suspend", {"reason": reason})


def request_transfer(user, dealer, new_owner):
    """Return the response, whatever its status."""
    body = {"ownerId": new_owner.id, "reason": "New territories"}
    return user.request("POST", f"/dealers/{dealer.dealer_id}/transfer", body)


def add_note(user, dealer, text="Visited the warehouse"):
    return user.post(f"/dealers/{dealer.dealer_id}/notes", {"text": text})


def build_terms_body(dealer, **fields):
    return {
        "dealerId": dealer.dealer_id,
        "termDays": 60,
        "creditLimit": "20000.00",
        "reason": "Pays on time",
    } | fields


def request_terms(user, dealer, **fields):
    return user.post("/payment-terms", build_terms_body(dealer, **fields))


def list_activity(user, dealer, **params):
    return user.list_items(f"/dealers/{dealer.dealer_id}/activity", **params)


def get_overview(user, dealer):
    return user.get(f"/dealers/{dealer.dealer_id}/overview")
