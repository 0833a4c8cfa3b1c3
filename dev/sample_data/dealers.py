from datetime import timedelta
from typing import NamedTuple

from dealerlane.authorisations.schemas import AuthorisationInput
from dealerlane.authorisations.service import authorise_product_line
from dealerlane.dealers.schemas import DealerInput
from dealerlane.dealers.service import create_dealer
from dev.sample_data.products import PRODUCTS_BY_LINE
from dev.sample_data.sample import Sample, SampleDealer
from dev.sample_data.staff import ADMIN_ACCOUNT, add_user


class DealerProfile(NamedTuple):
    name: str
    region: str
    contact_name: str
    credit_limit: int
    term_days: int
    owner_account: str = "chen.wei"


# Keyed by the town, which is also in the delivery address.
PROFILES = {
    "Shanghai": DealerProfile("Huadong Electric Trading", "Shanghai", "Liu Fang", 500_000, 45),
    "Suzhou": DealerProfile("Suzhou Ansheng Automation", "Jiangsu", "Zhao Lei", 800_000, 60),
    "Ningbo": DealerProfile("Ningbo Haitong Controls", "Zhejiang", "Sun Min", 300_000, 30),
    "Hefei": DealerProfile("Hefei Jinrui Industrial", "Anhui", "Wu Jing", 150_000, 30),
    "Wuxi": DealerProfile("Wuxi Boyuan Drives", "Jiangsu", "Gao Yan", 250_000, 30),
    "Hangzhou": DealerProfile("Hangzhou Lianchuang Motion", "Zhejiang", "He Tao", 400_000, 45),
    "Changzhou": DealerProfile("Changzhou Dingli Equipment", "Jiangsu", "Tang Li", 120_000, 15),
    "Xiamen": DealerProfile(
        "Xiamen Luhai Automation", "Fujian", "Guo Ping", 350_000, 45, "lin.yue"
    ),
    "Nanchang": DealerProfile(
        "Nanchang Hongtu Electric", "Jiangxi", "Luo Bin", 200_000, 30, "lin.yue"
    ),
}
STREETS = ["88 Shenbin Road", "16 Xinghu Street", "305 Jiangnan Avenue", "42 Chuangxin Road"]
# The days from today until an authorisation ends, where that is soon.
EXPIRING_LINES = {
    ("Shanghai", "Servo systems"): 12,
    ("Wuxi", "Controllers"): 5,
    ("Hangzhou", "Servo systems"): 26,
}


async def authorise_lines(sample: Sample, town: str, line_names: list[str]) -> None:
    dealer = sample.dealers[town]
    for line_name in line_names:
        body = AuthorisationInput(
            dealer_id=dealer.id,
            product_line_id=sample.product_line_ids[line_name],
            region=PROFILES[town].region,
            valid_to=sample.today + timedelta(days=EXPIRING_LINES.get((town, line_name), 354)),
        )
        await authorise_product_line(await sample.act_as(dealer.owner_account), body)


async def add_dealers(sample: Sample) -> None:
    for index, (town, profile) in enumerate(PROFILES.items()):
        addresses = [
            f"Warehouse 2, {STREETS[index % 4]}, {town}",
            f"Head office, {STREETS[(index + 1) % 4]}, {town}",
        ]
        body = DealerInput(
            name=profile.name,
            tax_id=f"91{310115 + index * 1103}MA1K{4270 + index * 37}X{index}",
            region=profile.region,
            contact_name=profile.contact_name,
            contact_phone=f"1380013{8000 + len(sample.user_ids)}",
            addresses=addresses,
            owner_id=sample.user_ids[profile.owner_account],
            credit_limit=profile.credit_limit,
            term_days=profile.term_days,
            opening_balance=profile.credit_limit // 10,
        )
        dealer = await create_dealer(await sample.act_as(ADMIN_ACCOUNT), body)
        line_names = list(PRODUCTS_BY_LINE)[: 2 + index % 3]
        sample.dealers[town] = SampleDealer(
            id=dealer.id,
            account=await add_user(sample, profile.contact_name, "dealer", dealer_id=dealer.id),
            owner_account=profile.owner_account,
            address=addresses[0],
            product_codes=[code for name in line_names for code, _, _ in PRODUCTS_BY_LINE[name]],
            order_probability=0.2 if profile.credit_limit >= 500_000 else 0.08,
            typical_qty=max(6, profile.credit_limit // 45_000),
        )
        await authorise_lines(sample, town, line_names)
