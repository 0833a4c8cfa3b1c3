"""Reads both department trees in depth-first order."""

from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, func, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from dealerlane.access_control.principals import EFFECTIVE_CRM_DEPT_ID, Context
from dealerlane.access_control.records import load_row
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.database import AnySelect
from dealerlane.core.paging import Page, PageQuery, fetch_page
from dealerlane.core.search import build_search_filter
from dealerlane.core.tables import get_columns
from dealerlane.master_data.organisation import CrmDepartment, Department, User, UserStatus
from dealerlane.organisation.department_schemas import CrmDepartmentOutput, DepartmentOutput
from dealerlane.organisation.departments import AnyDepartment
from dealerlane.organisation.hierarchy import build_tree

DEPARTMENT_TREE = build_tree(Department)
CRM_DEPARTMENT_TREE = build_tree(CrmDepartment)
Manager = aliased(User)


def select_nodes(
    context: Context, model: type[AnyDepartment], tree: Subquery, is_member: ColumnElement[bool]
) -> AnySelect:
    parent = aliased(model)
    user_count = select(func.count(col(User.id))).where(
        is_member,
        col(User.status) == UserStatus.ACTIVE,
        get_scope_filter(context.user, User),
    )
    return (
        select(
            *get_columns(model),
            tree.c.depth,
            col(parent.name).label("parent_name"),
            user_count.label("user_count"),
        )
        .join_from(model, tree, tree.c.id == model.id)
        .outerjoin(parent, col(parent.id) == model.parent_id)
    )


def select_departments(context: Context) -> AnySelect:
    return (
        select_nodes(context, Department, DEPARTMENT_TREE, col(User.dept_id) == Department.id)
        .add_columns(col(CrmDepartment.name).label("crm_dept_name"))
        .outerjoin(CrmDepartment, col(CrmDepartment.id) == Department.crm_dept_id)
    )


def select_crm_departments(context: Context) -> AnySelect:
    # Most users belong to a dealer and to no department, so their mapping need not be looked up.
    has_department = col(User.crm_dept_id).is_not(None) | col(User.dept_id).is_not(None)
    is_member = has_department & (col(CrmDepartment.id) == EFFECTIVE_CRM_DEPT_ID)
    return (
        select_nodes(context, CrmDepartment, CRM_DEPARTMENT_TREE, is_member)
        .add_columns(col(Manager.name).label("manager_name"))
        .outerjoin(Manager, col(Manager.id) == CrmDepartment.manager_id)
    )


async def list_departments(context: Context, query: PageQuery) -> Page[DepartmentOutput]:
    statement = select_departments(context)
    if query.search:
        statement = statement.where(build_search_filter(query.search, [col(Department.name)]))
    page = await fetch_page(context.session, statement, query, [DEPARTMENT_TREE.c.position])
    return Page[DepartmentOutput].model_validate(page)


async def get_department(context: Context, department_id: UUID) -> DepartmentOutput:
    row = await load_row(context, select_departments(context), Department, department_id)
    return DepartmentOutput.model_validate(row)


async def list_crm_departments(context: Context, query: PageQuery) -> Page[CrmDepartmentOutput]:
    statement = select_crm_departments(context)
    if query.search:
        names, codes = [col(CrmDepartment.name)], [col(CrmDepartment.code)]
        statement = statement.where(build_search_filter(query.search, names, codes))
    page = await fetch_page(context.session, statement, query, [CRM_DEPARTMENT_TREE.c.position])
    return Page[CrmDepartmentOutput].model_validate(page)


async def get_crm_department(context: Context, department_id: UUID) -> CrmDepartmentOutput:
    row = await load_row(context, select_crm_departments(context), CrmDepartment, department_id)
    return CrmDepartmentOutput.model_validate(row)
