from tests.support.prices import get_date_in


def create_line(company, name):
    return company.admin.post("/product-lines", {"name": name})


def build_authorisation_body(dealer, line, day_count=365):
    return {
        "dealerId": dealer.dealer_id,
        "productLineId": line["id"],
        "region": "Shanghai",
        "validTo": get_date_in(day_count),
    }


def authorise_line(company, dealer, line, day_count=365):
    return company.admin.post("/authorisations", build_authorisation_body(dealer, line, day_count))


def authorise_new_line(company, dealer, name, day_count=365):
    """Return the authorisation of a new line, and the line's one product."""
    line = create_line(company, name)
    product = company.create_product(productLineId=line["id"])
    return authorise_line(company, dealer, line, day_count), product


def request_renewal(user, authorisations, valid_to):
    """Return the response, whatever its status."""
    body = {"authorisationIds": [item["id"] for item in authorisations], "validTo": valid_to}
    return user.request("POST", "/authorisations/renew", body)


def revoke_authorisation(user, authorisation, reason="Territory reassigned"):
    user.post(f"/authorisations/{authorisation['id']}/revoke", {"reason": reason})


def get_product_path(dealer, product):
    return f"/dealers/{dealer.dealer_id}/products/{product['id']}"


def exclude_product(user, dealer, product, **body):
    user.post(f"{get_product_path(dealer, product)}/exclude", body)


def list_offered_ids(dealer):
    return [item["id"] for item in dealer.list_items(f"/dealers/{dealer.dealer_id}/products")]
