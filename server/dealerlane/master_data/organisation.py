from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ForeignKeyConstraint,
    Index,
    Label,
    SQLColumnExpression,
    text,
)
from sqlmodel import Field, SQLModel, col, select

from dealerlane.core.search import declare_search_index
from dealerlane.core.tables import Record, declare_enum, declare_text_list, declare_unique


class Side(StrEnum):
    SALES = "sales"
    DEALER = "dealer"
    ADMIN = "admin"


class UserStatus(StrEnum):
    ACTIVE = "active"
    DISABLED = "disabled"


class Role(Record, table=True):
    __table_args__ = (declare_unique("uq_role_name", text("lower(name)"), field="name"),)

    name: str
    permissions: list[str] = declare_text_list()


class CrmDepartment(Record, table=True):
    __tablename__ = "crm_department"
    __table_args__ = (
        declare_unique("uq_crm_department_code", text("replace(code, '-', '')"), field="code"),
        CheckConstraint("parent_id <> id", name="parent"),
        # Added after both tables exist, because they refer to each other.
        ForeignKeyConstraint(["manager_id"], ["app_user.id"], use_alter=True),
    )

    code: str
    name: str
    parent_id: UUID | None = Field(default=None, foreign_key="crm_department.id")
    manager_id: UUID | None = None


class Department(Record, table=True):
    __table_args__ = (
        declare_unique("uq_department_name", "parent_id", text("lower(name)"), field="name"),
        declare_unique(
            "uq_department_root_name", text("lower(name)"), field="name", where="parent_id IS NULL"
        ),
        CheckConstraint("parent_id <> id", name="parent"),
    )

    name: str
    parent_id: UUID | None = Field(default=None, foreign_key="department.id")
    crm_dept_id: UUID | None = Field(default=None, foreign_key="crm_department.id")


class User(Record, table=True):
    __tablename__ = "app_user"
    __table_args__ = (
        declare_unique("uq_app_user_account", text("replace(account, '-', '')"), field="account"),
        Index(None, "name", "id"),
        Index(None, "crm_dept_id", "dept_id"),
        Index(None, "side"),
        declare_search_index("app_user", ["name"]),
        CheckConstraint("superior_id <> id", name="superior"),
        CheckConstraint("(side = 'dealer') = (dealer_id IS NOT NULL)", name="dealer"),
        ForeignKeyConstraint(["dealer_id"], ["dealer.id"], use_alter=True),
    )

    account: str
    name: str
    mobile: str
    side: Side = declare_enum(Side)
    status: UserStatus = declare_enum(UserStatus, default=UserStatus.ACTIVE)
    password_hash: str = Field(default="", repr=False)
    # Set while the password is temporary.
    password_expires_at: datetime | None = None
    dept_id: UUID | None = Field(default=None, foreign_key="department.id")
    crm_dept_id: UUID | None = Field(default=None, foreign_key="crm_department.id")
    dealer_id: UUID | None = Field(default=None, index=True)
    superior_id: UUID | None = Field(default=None, foreign_key="app_user.id")
    approved_by_id: UUID | None = Field(default=None, foreign_key="app_user.id")
    push_token: str | None = None


class UserRole(SQLModel, table=True):
    __tablename__ = "user_role"

    user_id: UUID = Field(foreign_key="app_user.id", primary_key=True)
    role_id: UUID = Field(foreign_key="role.id", primary_key=True, index=True)


class UserCustomer(SQLModel, table=True):
    """A customer that a user may see without owning it."""

    __tablename__ = "user_customer"

    user_id: UUID = Field(foreign_key="app_user.id", primary_key=True)
    customer_id: UUID = Field(foreign_key="customer.id", primary_key=True, ondelete="CASCADE")


def select_user_name(user_id: SQLColumnExpression[Any], label: str) -> Label[str]:
    """A column for a long list, like `select_dealer_name`."""
    return select(User.name).where(col(User.id) == user_id).correlate_except(User).label(label)
