"""Lets users with the same access share a statement, which costs more to build than to run.

Build the statement for `get_template(user)` in a cached function, and execute it with
`get_template_params(user)`. A template holds no id, so nothing of one user reaches another.
"""

from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, bindparam

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Principal
from dealerlane.master_data.organisation import Side

USER_ID: Any = bindparam("template_user_id", type_=Uuid)
DEALER_ID: Any = bindparam("template_dealer_id", type_=Uuid)
CRM_DEPT_ID: Any = bindparam("template_crm_dept_id", type_=Uuid)


@lru_cache(maxsize=256)
def build_template(
    side: Side, permissions: frozenset[Permission], is_administrator: bool, has_crm_dept: bool
) -> Principal:
    return Principal(
        id=USER_ID,
        name="",
        side=side,
        is_active=True,
        is_administrator=is_administrator,
        must_change_password=False,
        dealer_id=DEALER_ID if side is Side.DEALER else None,
        superior_id=None,
        crm_dept_id=CRM_DEPT_ID if has_crm_dept else None,
        permissions=permissions,
    )


def get_template(user: Principal) -> Principal:
    """Return `user` with bind parameters in place of the ids that row scope reads."""
    has_crm_dept = user.crm_dept_id is not None
    return build_template(user.side, user.permissions, user.is_administrator, has_crm_dept)


def get_template_params(user: Principal) -> dict[str, UUID | None]:
    return {USER_ID.key: user.id, DEALER_ID.key: user.dealer_id, CRM_DEPT_ID.key: user.crm_dept_id}
