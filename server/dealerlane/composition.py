"""Lists every domain's routes and process handlers. Importing it also registers every table."""

from dealerlane.applications.process_handlers import PROCESS_HANDLERS as APPLICATIONS_HANDLERS
from dealerlane.applications.router import router as applications_router
from dealerlane.auth.router import router as auth_router
from dealerlane.authorisations.router import router as authorisations_router
from dealerlane.catalog.router import router as catalog_router
from dealerlane.contracts.process_handlers import PROCESS_HANDLERS as CONTRACTS_HANDLERS
from dealerlane.contracts.router import router as contracts_router
from dealerlane.core.health import router as health_router
from dealerlane.customers.process_handlers import PROCESS_HANDLERS as CUSTOMERS_HANDLERS
from dealerlane.customers.router import router as customers_router
from dealerlane.dealers.process_handlers import PROCESS_HANDLERS as DEALERS_HANDLERS
from dealerlane.dealers.router import router as dealers_router
from dealerlane.finance.router import router as finance_router
from dealerlane.handover.router import router as handover_router
from dealerlane.notifications.router import router as notifications_router
from dealerlane.orders.process_handlers import PROCESS_HANDLERS as ORDERS_HANDLERS
from dealerlane.orders.router import router as orders_router
from dealerlane.organisation.router import router as organisation_router
from dealerlane.pricing.router import router as pricing_router
from dealerlane.processes.handlers import ProcessHandlers
from dealerlane.processes.router import router as processes_router
from dealerlane.reports.dealer_router import router as dealer_reports_router
from dealerlane.reports.product_price_review import PROCESS_HANDLERS as PRICING_HANDLERS
from dealerlane.reports.product_router import router as product_reports_router
from dealerlane.reports.workbench import router as workbench_router
from dealerlane.returns.process_handlers import PROCESS_HANDLERS as RETURNS_HANDLERS
from dealerlane.returns.router import router as returns_router
from dealerlane.shipments.router import router as shipments_router

# A request is matched against these in order, so the busiest come first.
ROUTERS = [
    orders_router,
    dealers_router,
    processes_router,
    workbench_router,
    notifications_router,
    authorisations_router,
    dealer_reports_router,
    product_reports_router,
    auth_router,
    pricing_router,
    shipments_router,
    returns_router,
    finance_router,
    customers_router,
    contracts_router,
    catalog_router,
    organisation_router,
    applications_router,
    handover_router,
    health_router,
]

PROCESS_HANDLERS: ProcessHandlers = {
    **APPLICATIONS_HANDLERS,
    **CUSTOMERS_HANDLERS,
    **PRICING_HANDLERS,
    **DEALERS_HANDLERS,
    **ORDERS_HANDLERS,
    **CONTRACTS_HANDLERS,
    **RETURNS_HANDLERS,
}
