from tests.support.processes import approve_process


def build_customer_body(company, **fields):
    tax_id = company.generate_tax_id()
    return {
        "name": f"Customer {tax_id[-4:]}",
        "taxId": tax_id,
        "region": "Zhejiang",
        "industry": "Packaging",
        "contact": "Qian Yu",
    } | fields


def create_customer(company, user=None, **fields):
    """A dealer's user gets a second-tier customer. The default `user` is the salesperson."""
    return (user or company.salesperson).post("/customers", build_customer_body(company, **fields))


def get_customer_path(customer, action=None):
    return f"/customers/{customer['id']}" + (f"/{action}" if action else "")


def reload_customer(user, customer):
    return user.get(get_customer_path(customer))


def create_registered_customer(company):
    customer = create_customer(company, processType="customerReg")
    approve_process(company.manager, customer)
    return customer


def list_customer_ids(user, **params):
    return [customer["id"] for customer in user.list_items("/customers", **params)]


def build_registration_body(customer, product, **fields):
    return {
        "customerId": customer["id"],
        "productId": product["id"],
        "projectName": "Carton sealer",
        "qtyPerYear": 120,
    } | fields


def request_registration(user, customer, product, **fields):
    """Return the response, whatever its status."""
    body = build_registration_body(customer, product, **fields)
    return user.request("POST", "/product-registrations", body)


def create_registration(user, customer, product, **fields):
    return user.post("/product-registrations", build_registration_body(customer, product, **fields))


def get_registration_path(registration, action=None):
    return f"/product-registrations/{registration['id']}" + (f"/{action}" if action else "")


def reload_registration(user, registration):
    return user.get(get_registration_path(registration))
