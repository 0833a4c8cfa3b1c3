from datetime import UTC, datetime
from itertools import count
from uuid import UUID

from dealerlane.access_control.presets import ROLE_PRESETS
from dealerlane.access_control.sessions import UserSession, hash_token
from dealerlane.core.database import save_records
from dealerlane.master_data.organisation import User
from dealerlane.organisation.users import create_administrator
from tests.support.api import Api

ADMIN_PASSWORD = "admin-password"
# Test sessions outlast any move of the clock.
SESSION_EXPIRY = datetime(2199, 1, 1, tzinfo=UTC)
PRESETS = {preset.key: preset for preset in ROLE_PRESETS}


class Company:
    """Builds records through the API. Each user factory returns that user's signed-in `Api`."""

    def __init__(self, api):
        self.api = api
        self._serials = count(1)
        self._preset_role_ids = {}
        administrator = api.run_in_transaction(
            lambda session: create_administrator(session, "admin", "Admin", ADMIN_PASSWORD)
        )
        self.admin = self.sign_in({"id": str(administrator.id), "name": "Admin"})
        self.manager = self.create_user("salesManager", superiorId=self.admin.id)
        self.salesperson = self.create_user("salesperson", superiorId=self.manager.id)
        self.product_line = self.admin.post("/product-lines", {"name": "Drives"})

    def generate_tax_id(self):
        return f"91330100MA{next(self._serials):08d}"

    def sign_in(self, user):
        """Start a session without the password round trips, which have their own tests."""
        token = f"token-{next(self._serials)}"

        async def start_session(session):
            record = await session.get_one(User, UUID(user["id"]))
            record.password_expires_at = None
            user_session = UserSession(
                token_hash=hash_token(token),
                user_id=record.id,
                idle_expires_at=SESSION_EXPIRY,
                expires_at=SESSION_EXPIRY,
            )
            await save_records(session, user_session)

        self.api.run_in_transaction(start_session)
        return Api(self.api.client, token, user)

    def create_role(self, permissions):
        body = {"name": f"Role {next(self._serials)}", "permissions": permissions}
        return self.admin.post("/roles", body)

    def get_preset_role_id(self, preset_key):
        if preset_key not in self._preset_role_ids:
            role = self.create_role(PRESETS[preset_key].permissions)
            self._preset_role_ids[preset_key] = role["id"]
        return self._preset_role_ids[preset_key]

    def build_user_body(self, preset_key, **fields):
        serial = next(self._serials)
        return {
            "account": f"user{serial}",
            "name": f"{preset_key} {serial}",
            "mobile": f"138{serial:08d}",
            "side": PRESETS[preset_key].side,
            "roleIds": [self.get_preset_role_id(preset_key)],
        } | fields

    def create_user(self, preset_key, permissions=None, **fields):
        """`permissions` replaces the preset's, on the preset's side."""
        if permissions is not None:
            fields["roleIds"] = [self.create_role(permissions)["id"]]
        return self.sign_in(self.admin.post("/users", self.build_user_body(preset_key, **fields)))

    def create_product(self, list_price="100.00", **fields):
        serial = next(self._serials)
        body = {
            "code": f"P-{serial}",
            "name": f"Product {serial}",
            "productLineId": self.product_line["id"],
            "listPrice": list_price,
            "unit": "pcs",
        }
        return self.admin.post("/products", body | fields)

    def create_dealer(self, **fields):
        """Return a user of the new dealer, whose id is the user's `dealer_id`."""
        body = {
            "name": f"Dealer {next(self._serials)}",
            "taxId": self.generate_tax_id(),
            "region": "Shanghai",
            "ownerId": self.salesperson.id,
            "creditLimit": "10000.00",
            "termDays": 30,
        }
        dealer = self.admin.post("/dealers", body | fields)
        authorisation = {
            "dealerId": dealer["id"],
            "productLineId": self.product_line["id"],
            "region": "Shanghai",
            "validTo": "2099-12-31",
        }
        self.admin.post("/authorisations", authorisation)
        return self.create_user("dealer", dealerId=dealer["id"])

    def get_outstanding(self, dealer):
        return self.admin.get(f"/dealers/{dealer.dealer_id}")["outstanding"]
