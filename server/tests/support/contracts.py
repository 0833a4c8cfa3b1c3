def build_contract_body(*orders, **fields):
    return {
        "orderIds": [order["id"] for order in orders],
        "no": "HT-2027-001",
        "paymentClause": "30% in advance, the rest in 30 days",
    } | fields


def request_contract(user, *orders, **fields):
    """Return the response, whatever its status."""
    return user.request("POST", "/contracts", build_contract_body(*orders, **fields))


def submit_contract(user, *orders, **fields):
    return user.post("/contracts", build_contract_body(*orders, **fields))


def reload_contract(user, contract):
    return user.get(f"/contracts/{contract['id']}")
