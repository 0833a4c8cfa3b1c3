from uuid import UUID, uuid4

from dealerlane.core.database import save_records
from dealerlane.master_data.customer import Customer
from tests.support.api import Api
from tests.support.company import PRESETS

BEYOND_AUTHORITY = (403, "beyondAuthority")


def request_user_update(actor, user, **fields):
    """Return the response, whatever its status."""
    return actor.request("PATCH", f"/users/{user.id}", fields)


def request_password_reset(actor, user):
    return actor.request("POST", f"/users/{user.id}/reset-password")


def request_sign_in(api, account, password):
    return api.request("POST", "/auth/login", {"account": account, "password": password})


def sign_in_with_temporary_password(api, user):
    session = request_sign_in(api, user["account"], user["temporaryPassword"]).json()
    return Api(api.client, session["token"], session["user"])


def add_crm_department(company, **fields):
    code = uuid4().hex[:8]
    return company.admin.post("/crm-departments", {"name": f"CRM {code}", "code": code} | fields)


def create_user_with_extra_permissions(company, preset_key, extra_permissions, **fields):
    permissions = [*PRESETS[preset_key].permissions, *extra_permissions]
    return company.create_user(preset_key, permissions, **fields)


def insert_customer(company, owner):
    """Return the id of a new first-tier customer."""
    customer = Customer(
        name="Customer",
        tax_id=company.generate_tax_id(),
        region="Shanghai",
        industry="Packaging",
        contact="Li Na",
        owner_id=UUID(owner.id),
    )
    company.api.run_in_transaction(lambda session: save_records(session, customer))
    return str(customer.id)


def build_application_body(**fields):
    defaults = {"name": "Han Xue", "company": "Huadong", "mobile": "13900139000", "side": "dealer"}
    return defaults | fields


def submit_application(company, **fields):
    """Return the application as its reviewers see it."""
    company.api.post("/applications", build_application_body(**fields))
    return company.admin.list_items("/applications")[0]


def request_approval(approver, application, role_id, **fields):
    body = {"roleIds": [role_id]} | fields
    return approver.request("POST", f"/applications/{application['id']}/approve", body)


def approve_sales_applicant(company, approver, application):
    response = request_approval(approver, application, company.get_preset_role_id("salesperson"))
    assert response.is_success, response.text
    return response.json()
