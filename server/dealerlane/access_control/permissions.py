"""The permission catalogue. A role holds permissions, `module.*` or `*`."""

from collections.abc import Iterable
from enum import StrEnum
from functools import lru_cache

from dealerlane.master_data.organisation import Side

ALL_PERMISSIONS = "*"


class Permission(StrEnum):
    USER_MANAGE = "user.manage"
    ROLE_MANAGE = "role.manage"
    DEPT_MANAGE = "dept.manage"
    DEPT_VIEW_ALL = "dept.viewAll"
    APPLICATION_REVIEW = "application.review"
    PROCESS_REVIEW = "process.review"
    PRODUCT_MANAGE = "product.manage"
    DEALER_READ = "dealer.read"
    DEALER_MANAGE = "dealer.manage"
    DEALER_TRANSFER = "dealer.transfer"
    AUTHORISATION_MANAGE = "authorisation.manage"
    TERMS_REQUEST = "terms.request"
    PRICE_READ = "price.read"
    PRICE_REQUEST = "price.request"
    PRICE_REVOKE = "price.revoke"
    CUSTOMER_READ = "customer.read"
    CUSTOMER_MANAGE = "customer.manage"
    CUSTOMER_REGISTER = "customer.register"
    CUSTOMER_REASSIGN = "customer.reassign"
    ORDER_READ = "order.read"
    ORDER_CREATE = "order.create"
    ORDER_CHANGE = "order.change"
    ORDER_CANCEL = "order.cancel"
    ORDER_CLOSE = "order.close"
    CONTRACT_READ = "contract.read"
    CONTRACT_REQUEST = "contract.request"
    SHIPMENT_READ = "shipment.read"
    SHIPMENT_MANAGE = "shipment.manage"
    SHIPMENT_CONFIRM = "shipment.confirm"
    RETURN_READ = "return.read"
    RETURN_REQUEST = "return.request"
    RETURN_RECEIVE = "return.receive"
    FINANCE_READ = "finance.read"
    FINANCE_RECORD = "finance.record"
    FINANCE_ADJUST = "finance.adjust"
    STATEMENT_ISSUE = "statement.issue"
    STATEMENT_CONFIRM = "statement.confirm"

    @property
    def module(self) -> str:
        return self.value.partition(".")[0]


DEALER_ONLY = {Permission.ORDER_CREATE, Permission.ORDER_CHANGE, Permission.STATEMENT_CONFIRM}
ADMIN_ONLY = {
    Permission.DEPT_MANAGE,
    Permission.PRODUCT_MANAGE,
    Permission.CUSTOMER_REASSIGN,
    Permission.SHIPMENT_MANAGE,
    Permission.RETURN_RECEIVE,
    Permission.FINANCE_RECORD,
    Permission.FINANCE_ADJUST,
    Permission.STATEMENT_ISSUE,
}
EVERY_SIDE = {
    Permission.DEALER_READ,
    Permission.PRICE_READ,
    Permission.PRICE_REQUEST,
    Permission.CUSTOMER_READ,
    Permission.CUSTOMER_MANAGE,
    Permission.CUSTOMER_REGISTER,
    Permission.ORDER_READ,
    Permission.SHIPMENT_READ,
    Permission.RETURN_READ,
    Permission.RETURN_REQUEST,
    Permission.FINANCE_READ,
}

# The most that a user of each side can hold, whatever their roles say.
PERMISSIONS_BY_SIDE = {
    Side.DEALER: EVERY_SIDE | DEALER_ONLY | {Permission.SHIPMENT_CONFIRM},
    Side.SALES: set(Permission) - DEALER_ONLY - ADMIN_ONLY - {Permission.SHIPMENT_CONFIRM},
    Side.ADMIN: set(Permission) - DEALER_ONLY,
}


def expand_grants(grants: Iterable[str]) -> set[Permission]:
    grant_set = set(grants)
    return {
        permission
        for permission in Permission
        if grant_set & {ALL_PERMISSIONS, f"{permission.module}.*", permission.value}
    }


@lru_cache(maxsize=256)
def resolve_permissions(side: Side, grants: frozenset[str]) -> frozenset[Permission]:
    return frozenset(expand_grants(grants) & PERMISSIONS_BY_SIDE[side])
