"""Requests of the routes that are public, or that only the admin side can call."""

from functools import partial

from tests.support.company import ADMIN_PASSWORD
from tests.support.organisation import build_application_body
from tests.support.routes.sample import build_sample

as_anonymous = partial(build_sample, "anonymous")
as_admin = partial(build_sample, "admin")

REASON = {"reason": "Entered by mistake"}
PRODUCT = {"code": "X-1", "name": "Encoder", "productLineId": "{product_line}", "unit": "pcs"}
DEPARTMENT = {"name": "Export", "parentId": "{department}", "crmDeptId": "{crm_department}"}
CRM_DEPARTMENT = {"name": "West", "parentId": "{crm_department}", "managerId": "{manager}"}

SAMPLES = [
    as_anonymous("GET /health"),
    as_anonymous("POST /auth/login", account="admin", password=ADMIN_PASSWORD),
    as_anonymous("POST /applications", **build_application_body(mobile="13900139002")),
    as_admin("POST /auth/password", currentPassword=ADMIN_PASSWORD, newPassword="new-password"),
    as_admin("POST /product-lines", name="Sensors"),
    as_admin("PATCH /product-lines/{unauthorised_line}", isArchived=True),
    as_admin("POST /products", **PRODUCT, listPrice="12.50"),
    as_admin("PATCH /products/{product}", **PRODUCT),
    as_admin("POST /departments", **DEPARTMENT),
    as_admin("PATCH /departments/{other_department}", **DEPARTMENT),
    as_admin("POST /crm-departments", **CRM_DEPARTMENT, code="WEST"),
    as_admin("PATCH /crm-departments/{other_crm_department}", **CRM_DEPARTMENT),
    as_admin("POST /customers/{customer}/reassign", ownerId="{manager}"),
    as_admin("POST /customers/{customer}/reassign", dealerId="{dealer}"),
    as_admin("GET /shipments/queue"),
    as_admin("GET /shipments/form", orderId="{order}"),
    as_admin(
        "POST /shipments",
        orderId="{order}",
        carrier="SF Express",
        trackingNo="SF1",
        lines=[{"productId": "{product}", "qty": 1}],
    ),
    as_admin("POST /shipments/{shipment}/events", text="Left the depot"),
    as_admin("POST /shipments/{shipment}/void", **REASON),
    as_admin("POST /returns/{return}/receive"),
    as_admin("GET /finance/uninvoiced-dealers"),
    as_admin("GET /dealers/{dealer}/uninvoiced-shipments"),
    as_admin("POST /invoices", no="FP-1", date="{today}", shipmentIds=["{shipment}"]),
    as_admin("POST /invoices/quote", shipmentIds=["{shipment}"]),
    as_admin("POST /invoices/{invoice}/void", **REASON),
    as_admin(
        "POST /receipts", dealerId="{dealer}", no="SK-1", date="{today}", amount="9", method="cash"
    ),
    as_admin("POST /receipts/{receipt}/void", **REASON),
    as_admin("POST /adjustments", dealerId="{dealer}", amount="-5", **REASON),
    as_admin("GET /statements/issue", month="{last_month}"),
    as_admin("POST /statements/issue", month="{last_month}"),
    as_admin("POST /statements/{disputed_statement}/reply", comment="It is in the next month"),
]
