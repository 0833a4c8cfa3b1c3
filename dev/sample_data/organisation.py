"""The department trees, a colleague who has left, and account applications."""

from uuid import UUID

from dealerlane.applications.approval import approve_application
from dealerlane.applications.schemas import ApplicationApprovalInput, ApplicationInput
from dealerlane.applications.service import load_process_id, submit_application
from dealerlane.composition import PROCESS_HANDLERS
from dealerlane.master_data.organisation import CrmDepartment, Department, UserStatus
from dealerlane.organisation.department_schemas import CrmDepartmentInput, DepartmentInput
from dealerlane.organisation.departments import create_department
from dealerlane.organisation.schemas import UserPatch
from dealerlane.organisation.users import update_user
from dealerlane.processes.service import reject_process
from dev.sample_data.sample import HISTORY_DAY_COUNT, Sample
from dev.sample_data.staff import ADMIN_ACCOUNT, add_user

# name, code, parent's code, manager's account
CRM_DEPARTMENTS = [
    ("National Sales", "CN", None, ADMIN_ACCOUNT),
    ("East China Sales", "CN-EAST", "CN", "zhang.min"),
    ("South China Sales", "CN-SOUTH", "CN", None),
    ("Operations", "OPS", None, "xu.lan"),
]
# name, parent's name, CRM department's code, members' accounts
DEPARTMENTS = [
    ("Head Office", None, None, [ADMIN_ACCOUNT]),
    ("Sales Division", "Head Office", "CN", []),
    ("East China Sales", "Sales Division", "CN-EAST", ["zhang.min", "chen.wei", "lin.yue"]),
    ("South China Sales", "Sales Division", "CN-SOUTH", []),
    ("Finance", "Head Office", "OPS", ["xu.lan"]),
    ("Logistics", "Head Office", "OPS", ["ma.qiang"]),
]
# Keyed by the days since it was sent: name, company, side, note
APPLICATIONS = {
    40: ("Qian Hao", "Qianjiang Hardware", "dealer", "We would like to resell your drives."),
    3: ("Song Jia", "Suzhou Ansheng Automation", "dealer", "I have joined the purchasing team."),
    1: ("Han Xue", "Huadong Electric Trading", "dealer", "I place orders when Liu Fang is away."),
    0: ("Deng Kai", "East China Sales", "sales", "New in the Nanjing office."),
}
REJECTED_DAYS_AGO = 40
APPROVED_DAYS_AGO = 3


async def add_departments(sample: Sample) -> None:
    context = await sample.act_as(ADMIN_ACCOUNT)
    crm_ids: dict[str | None, UUID] = {}
    for name, code, parent_code, manager_account in CRM_DEPARTMENTS:
        manager_id = sample.user_ids[manager_account] if manager_account else None
        crm_body = CrmDepartmentInput(
            name=name, code=code, parent_id=crm_ids.get(parent_code), manager_id=manager_id
        )
        crm_ids[code] = await create_department(context, CrmDepartment, crm_body)

    ids: dict[str | None, UUID] = {}
    for name, parent_name, crm_code, accounts in DEPARTMENTS:
        body = DepartmentInput(
            name=name, parent_id=ids.get(parent_name), crm_dept_id=crm_ids.get(crm_code)
        )
        ids[name] = await create_department(context, Department, body)
        for account in accounts:
            await update_user(context, sample.user_ids[account], UserPatch(dept_id=ids[name]))


async def add_disabled_user(sample: Sample) -> None:
    account = await add_user(sample, "Feng Rui", "salesperson", sample.user_ids["zhang.min"])
    patch = UserPatch(status=UserStatus.DISABLED)
    await update_user(await sample.act_as(ADMIN_ACCOUNT), sample.user_ids.pop(account), patch)


async def add_application(sample: Sample) -> None:
    name, company, side, note = APPLICATIONS[sample.days_ago]
    mobile = f"139001390{sample.days_ago:02d}"
    body = ApplicationInput(name=name, company=company, mobile=mobile, side=side, note=note)
    application_id = await submit_application(sample.session, body)
    assert application_id, f"An application with mobile={mobile} is already pending"

    context = await sample.act_as("chen.wei")
    if sample.days_ago == REJECTED_DAYS_AGO:
        process_id = await load_process_id(sample.session, application_id)
        reason = "Not one of our dealers. I have passed the enquiry to the channel team."
        await reject_process(context, PROCESS_HANDLERS, process_id, reason)
    elif sample.days_ago == APPROVED_DAYS_AGO:
        approval = ApplicationApprovalInput(
            role_ids=[sample.role_ids["dealer"]], dealer_id=sample.dealers["Suzhou"].id
        )
        await approve_application(context, application_id, approval)


async def simulate_day(sample: Sample) -> None:
    if sample.days_ago == HISTORY_DAY_COUNT - 1:
        await add_departments(sample)
        await add_disabled_user(sample)
    if sample.days_ago in APPLICATIONS:
        await add_application(sample)
