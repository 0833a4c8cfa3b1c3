"""The manufacturer's roles and people. Every account has the password in `sample.PASSWORD`."""

from uuid import UUID

from dealerlane.access_control.presets import ROLE_PRESETS
from dealerlane.auth.passwords import set_password
from dealerlane.organisation.roles import create_role
from dealerlane.organisation.schemas import RoleInput, UserInput
from dealerlane.organisation.users import create_administrator, create_user
from dev.sample_data.sample import PASSWORD, Sample

ADMIN_ACCOUNT = "sample.admin"
ROLE_NAMES = {
    "salesperson": "Salesperson",
    "salesManager": "Sales manager",
    "dealer": "Dealer",
    "finance": "Finance",
    "warehouse": "Warehouse",
}
PRESET_SIDES = {preset.key: preset.side for preset in ROLE_PRESETS}

# name, role preset, superior's account
STAFF = [
    ("Zhang Min", "salesManager", ADMIN_ACCOUNT),
    ("Chen Wei", "salesperson", "zhang.min"),
    ("Lin Yue", "salesperson", "zhang.min"),
    ("Xu Lan", "finance", ADMIN_ACCOUNT),
    ("Ma Qiang", "warehouse", ADMIN_ACCOUNT),
]


async def add_user(
    sample: Sample,
    name: str,
    preset_key: str,
    superior_id: UUID | None = None,
    dealer_id: UUID | None = None,
) -> str:
    """Return the new user's account."""
    body = UserInput(
        account=name.lower().replace(" ", "."),
        name=name,
        mobile=f"1380013{8000 + len(sample.user_ids)}",
        side=PRESET_SIDES[preset_key],
        role_ids=[sample.role_ids[preset_key]],
        superior_id=superior_id,
        dealer_id=dealer_id,
    )
    user, _ = await create_user(await sample.act_as(ADMIN_ACCOUNT), body)
    await set_password(user, PASSWORD)
    sample.user_ids[user.account] = user.id
    return user.account


async def add_staff(sample: Sample) -> None:
    administrator = await create_administrator(sample.session, ADMIN_ACCOUNT, "Wang Hui", PASSWORD)
    sample.user_ids[ADMIN_ACCOUNT] = administrator.id
    for preset in ROLE_PRESETS:
        body = RoleInput(name=ROLE_NAMES[preset.key], permissions=preset.permissions)
        role = await create_role(await sample.act_as(ADMIN_ACCOUNT), body)
        sample.role_ids[preset.key] = role.id
    for name, preset_key, superior_account in STAFF:
        await add_user(sample, name, preset_key, sample.user_ids[superior_account])
