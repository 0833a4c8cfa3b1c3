import re

from dealerlane.access_control.permissions import PERMISSIONS_BY_SIDE, Permission
from dealerlane.master_data.organisation import Side
from tests.support.authorisations import create_line
from tests.support.company import Company
from tests.support.organisation import add_crm_department, request_approval, submit_application
from tests.support.prices import get_date_in
from tests.support.routes.records import create_dealer_with_records, get_ids, get_past_month
from tests.support.routes.snapshot import Snapshot, dump_tables

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
SALES_PERMISSIONS = PERMISSIONS_BY_SIDE[Side.SALES]


def find_ids(text):
    return set(UUID_PATTERN.findall(text))


def create_sales_team(company, crm_department):
    def create_member(permissions, superior):
        fields = {"superiorId": superior.id, "crmDeptId": crm_department["id"]}
        return company.create_user("salesperson", sorted(permissions), **fields)

    manager = create_member(SALES_PERMISSIONS, company.admin)
    return {
        "manager": manager,
        "salesperson": create_member(SALES_PERMISSIONS - {Permission.DEPT_VIEW_ALL}, manager),
        "colleague": create_member([], manager),
    }


class PopulatedCompany:
    """Three dealers with the same records: the actors' own, a sibling and a foreign one.

    The sibling has the same salesperson, and the foreign dealer another sales team. `values` fills
    the samples for each of the three, and `row_ids` holds the id of each row that belongs to it.
    """

    def __init__(self, api):
        self.company = company = Company(api)
        self.products = {
            name: company.create_product()
            for name in ("product", "excluded_product", "unregistered_product")
        }
        self.crm_departments = [add_crm_department(company), add_crm_department(company)]
        self.shared_values = self.create_shared_values()
        self.values, self.row_ids = {}, {}

        team, foreign_team = (create_sales_team(company, item) for item in self.crm_departments)
        self.add_dealer("foreign", foreign_team)
        self.row_ids["foreign"] |= {user.id for user in foreign_team.values()}
        self.add_dealer("sibling", team)
        dealer = self.add_dealer("own", team)
        self.users = team | {"dealer": dealer, "admin": company.admin, "anonymous": api}

        application = submit_application(company, mobile="13900139009")
        role_id = self.shared_values["dealer_role"]
        request_approval(team["salesperson"], application, role_id, dealerId=dealer.dealer_id)
        for values in self.values.values():
            values["approved_application"] = application["id"]
        self.snapshot = Snapshot(api)

    def create_shared_values(self):
        company = self.company
        return {
            "today": get_date_in(0),
            "next_month_day": get_date_in(31),
            "last_month": get_past_month(1),
            "admin": company.admin.id,
            "dealer_role": company.get_preset_role_id("dealer"),
        } | get_ids(
            **self.products,
            product_line=company.product_line,
            unauthorised_line=create_line(company, "Motors"),
            unused_role=company.create_role(["order.read"]),
            department=company.admin.post("/departments", {"name": "Sales"}),
            other_department=company.admin.post("/departments", {"name": "Service"}),
            crm_department=self.crm_departments[0],
            other_crm_department=self.crm_departments[1],
            application=submit_application(company),
        )

    def add_dealer(self, name, team):
        earlier_ids = find_ids(str(dump_tables(self.company.api)))
        dealer, ids = create_dealer_with_records(self.company, team["salesperson"], self.products)
        staff_ids = {role: user.id for role, user in team.items()}
        self.values[name] = self.shared_values | staff_ids | ids
        self.row_ids[name] = find_ids(str(dump_tables(self.company.api))) - earlier_ids
        return dealer

    def fill_inputs(self, sample, dealer_name="own"):
        return sample.fill_inputs(self.values[dealer_name])
