"""Requests that succeed for a salesperson or a manager who holds every permission of that side."""

from functools import partial

from tests.support.routes.sample import build_sample

as_salesperson = partial(build_sample, "salesperson")
as_manager = partial(build_sample, "manager")

REASON = {"reason": "As agreed"}
GRANT = {"dealerId": "{dealer}", "region": "Shanghai", "validTo": "{next_month_day}"}
NEW_USER = {"account": "han.xue", "name": "Han Xue", "mobile": "13900139001"}
STAFF_LINKS = {
    "roleIds": ["{unused_role}"],
    "superiorId": "{salesperson}",
    "deptId": "{department}",
    "crmDeptId": "{crm_department}",
    "customerIds": ["{customer}"],
}
DEALER_LINKS = {"roleIds": ["{unused_role}"], "dealerId": "{dealer}"}

SAMPLES = [
    as_salesperson("POST /messages/{salesperson_message}/read"),
    as_salesperson("GET /processes"),
    as_salesperson("GET /processes/{process}/reviewers"),
    as_salesperson("POST /processes/{process}/approve"),
    as_salesperson("POST /processes/{process}/reject", comment="Not this time"),
    as_salesperson("POST /processes/{process}/transfer", reviewerId="{admin}", comment="Large"),
    as_salesperson("GET /dealers", ownerId="{salesperson}"),
    as_salesperson("GET /dealers/counts", ownerId="{salesperson}"),
    as_salesperson("GET /dealers/owners"),
    as_salesperson(
        "POST /dealers",
        name="Wuxi Drives",
        taxId="91330100XX00000002",
        region="Jiangsu",
        ownerId="{salesperson}",
    ),
    as_salesperson("PATCH /dealers/{dealer}", addresses=["1 Taihu Road"]),
    as_salesperson("GET /dealers/{dealer}/activity"),
    as_salesperson("POST /dealers/{dealer}/notes", text="Visited the warehouse"),
    as_salesperson("DELETE /dealers/{dealer}/notes/{note}"),
    as_salesperson("POST /dealers/{dealer}/suspend", **REASON),
    as_salesperson("POST /dealers/{suspended_dealer}/resume", **REASON),
    as_manager("POST /dealers/{dealer}/transfer", ownerId="{manager}", **REASON),
    as_salesperson("POST /dealers/{dealer}/products/{product}/exclude"),
    as_salesperson("POST /dealers/{dealer}/products/{excluded_product}/restore"),
    as_salesperson("GET /payment-terms", dealerId="{suspended_dealer}"),
    as_salesperson("GET /payment-terms/preview", dealerId="{dealer}", creditLimit="500"),
    as_salesperson(
        "POST /payment-terms", dealerId="{dealer}", termDays=60, creditLimit="500", **REASON
    ),
    as_salesperson("POST /authorisations", **GRANT, productLineId="{unauthorised_line}"),
    as_salesperson("POST /authorisations/batch", **GRANT, productLineIds=["{unauthorised_line}"]),
    as_salesperson(
        "POST /authorisations/renew", authorisationIds=["{authorisation}"], validTo="2100-12-31"
    ),
    as_salesperson("POST /authorisations/{authorisation}/revoke", **REASON),
    as_salesperson("GET /expiries"),
    as_salesperson("POST /price-requests/{price}/revoke", **REASON),
    as_salesperson("GET /product-lines"),
    as_salesperson("GET /products", productLineId="{product_line}"),
    as_salesperson("GET /products/{product}"),
    as_salesperson("POST /orders/{order}/cancel", **REASON),
    as_salesperson("POST /orders/{shipped_order}/close", **REASON),
    as_salesperson("GET /contracts", dealerId="{dealer}"),
    as_salesperson("GET /contracts/form", orderId="{order}"),
    as_salesperson("GET /contracts/form", sourceProcessId="{contract_process}"),
    as_salesperson("GET /contracts/linkable-orders", dealerId="{dealer}"),
    as_salesperson("GET /contracts/{contract}"),
    as_salesperson("POST /contracts", orderIds=["{order}"], no="HT-1", paymentClause="In advance"),
    as_salesperson("POST /contracts/quote", orderIds=["{order}"]),
    as_salesperson("POST /customers/{customer}/apply"),
    as_salesperson("POST /customers/{customer}/register"),
    as_salesperson("DELETE /customers/{customer}"),
    as_salesperson("GET /applications"),
    as_salesperson("GET /applications/{application}"),
    as_salesperson("PATCH /applications/{application}", company="Huanan"),
    as_salesperson("POST /applications/{application}/approve", **DEALER_LINKS),
    as_salesperson("POST /applications/{application}/reject", **REASON),
    as_salesperson("POST /applications/{approved_application}/reset-password"),
    as_manager("GET /users", roleId="{dealer_role}"),
    as_manager("POST /users", **NEW_USER, **STAFF_LINKS, side="sales"),
    as_manager("POST /users", **NEW_USER, **DEALER_LINKS, side="dealer"),
    as_manager("GET /users/{salesperson}"),
    as_manager("PATCH /users/{colleague}", **STAFF_LINKS),
    as_manager("PATCH /users/{dealer_user}", **DEALER_LINKS),
    as_manager("POST /users/{dealer_user}/reset-password"),
    as_manager("GET /users/{salesperson}/holdings"),
    as_manager("POST /users/{salesperson}/handover", ownerId="{colleague}", **REASON),
    as_manager("GET /roles"),
    as_manager("POST /roles", name="Auditor", permissions=["order.read"]),
    as_manager("GET /roles/{unused_role}"),
    as_manager("PATCH /roles/{unused_role}", permissions=["price.read"]),
    as_manager("DELETE /roles/{unused_role}"),
    as_manager("GET /departments"),
    as_manager("GET /crm-departments"),
    as_manager("GET /crm-departments/{crm_department}"),
]
