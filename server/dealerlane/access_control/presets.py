"""Starting points for the role editor."""

from dataclasses import dataclass

from dealerlane.access_control.permissions import EVERY_SIDE, PERMISSIONS_BY_SIDE, Permission
from dealerlane.master_data.organisation import Side


@dataclass(frozen=True)
class RolePreset:
    key: str
    side: Side
    permissions: list[Permission]


SALESPERSON = EVERY_SIDE | {
    Permission.DEALER_MANAGE,
    Permission.AUTHORISATION_MANAGE,
    Permission.TERMS_REQUEST,
    Permission.ORDER_CANCEL,
    Permission.ORDER_CLOSE,
    Permission.CONTRACT_READ,
    Permission.CONTRACT_REQUEST,
    Permission.PROCESS_REVIEW,
    Permission.APPLICATION_REVIEW,
}
SALES_MANAGER = SALESPERSON | {
    Permission.DEPT_VIEW_ALL,
    Permission.DEALER_TRANSFER,
    Permission.PRICE_REVOKE,
}
FINANCE = {
    Permission.DEALER_READ,
    Permission.ORDER_READ,
    Permission.SHIPMENT_READ,
    Permission.FINANCE_READ,
    Permission.FINANCE_RECORD,
    Permission.FINANCE_ADJUST,
    Permission.STATEMENT_ISSUE,
}
WAREHOUSE = {
    Permission.ORDER_READ,
    Permission.SHIPMENT_READ,
    Permission.SHIPMENT_MANAGE,
    Permission.SHIPMENT_CONFIRM,
    Permission.RETURN_READ,
    Permission.RETURN_RECEIVE,
}

ROLE_PRESETS = [
    RolePreset("salesperson", Side.SALES, sorted(SALESPERSON)),
    RolePreset("salesManager", Side.SALES, sorted(SALES_MANAGER)),
    RolePreset("dealer", Side.DEALER, sorted(PERMISSIONS_BY_SIDE[Side.DEALER])),
    RolePreset("finance", Side.ADMIN, sorted(FINANCE)),
    RolePreset("warehouse", Side.ADMIN, sorted(WAREHOUSE)),
]
