"""Direct and second-tier customers, with registrations in every state."""

from typing import Literal, NamedTuple

from sqlmodel import select

from dealerlane.customers.models import RegistrationKind
from dealerlane.customers.registration_schemas import RegistrationInput
from dealerlane.customers.registrations import create_registration
from dealerlane.customers.schemas import CustomerInput, CustomerReviewInput
from dealerlane.customers.service import create_customer, request_customer_review
from dealerlane.master_data.customer import Customer
from dealerlane.processes.models import ProcessType
from dev.sample_data.reviews import approve_request, reject_request
from dev.sample_data.sample import Sample

Outcome = Literal["draft", "pending", "approved", "rejected"]


class CustomerProfile(NamedTuple):
    days_ago: int
    account: str
    name: str
    region: str
    industry: str
    contact: str


class Registration(NamedTuple):
    days_ago: int
    customer_key: str
    product_code: str
    project_name: str
    qty_per_year: int
    outcome: Outcome
    kind: RegistrationKind = RegistrationKind.FIRST


PROFILES = {
    key: CustomerProfile(*values)
    for key, *values in [
        ("yongtai", 210, "chen.wei", "Yongtai Packaging", "Zhejiang", "Packaging", "Qian Yu"),
        ("jingwei", 95, "chen.wei", "Jingwei Laser Systems", "Jiangsu", "Laser cutting", "Du Kang"),
        ("lanhai", 34, "chen.wei", "Lanhai Battery Equipment", "Jiangsu", "Batteries", "Shen Ao"),
        ("tianfang", 16, "chen.wei", "Tianfang Textile", "Zhejiang", "Textiles", "Fan Qi"),
        ("ruike", 3, "chen.wei", "Ruike Medical Devices", "Shanghai", "Medical", "Cao Ning"),
        ("haoyu", 2, "chen.wei", "Haoyu Robotics", "Anhui", "Robotics", "Pan Jie"),
        ("minxin", 120, "lin.yue", "Minxin Ceramics", "Fujian", "Ceramics", "Ye Lin"),
        ("pujiang", 180, "liu.fang", "Pujiang Food Machinery", "Shanghai", "Food", "Song Bo"),
        ("jiading", 75, "liu.fang", "Jiading Auto Fixtures", "Shanghai", "Automotive", "Lu Xin"),
        ("qingpu", 22, "liu.fang", "Qingpu Print Works", "Shanghai", "Printing", "Jin Hua"),
        ("songjiang", 4, "liu.fang", "Songjiang Cold Chain", "Shanghai", "Logistics", "Wei Na"),
        ("taihu", 140, "zhao.lei", "Taihu Precision Moulds", "Jiangsu", "Tooling", "Xie Fei"),
    ]
}
CUSTOMER_REVIEWS: list[tuple[int, str, ProcessType, Outcome]] = [
    (208, "yongtai", ProcessType.CUSTOMER_APP, "approved"),
    (190, "yongtai", ProcessType.CUSTOMER_REG, "approved"),
    (118, "minxin", ProcessType.CUSTOMER_REG, "approved"),
    (93, "jingwei", ProcessType.CUSTOMER_REG, "approved"),
    (33, "lanhai", ProcessType.CUSTOMER_APP, "approved"),
    (15, "tianfang", ProcessType.CUSTOMER_REG, "rejected"),
    (1, "ruike", ProcessType.CUSTOMER_REG, "pending"),
]
SECONDARY = RegistrationKind.SECONDARY
REGISTRATIONS = [
    Registration(185, "yongtai", "SD-750", "Carton sealer", 480, "approved"),
    Registration(184, "yongtai", "PX-32", "Carton sealer", 120, "approved"),
    Registration(176, "pujiang", "SD-750", "Dumpling line", 240, "approved"),
    Registration(174, "pujiang", "HM-070", "Dumpling line", 60, "approved"),
    Registration(138, "taihu", "SM-400", "Tool changer", 320, "approved"),
    Registration(88, "jingwei", "SD-1500", "Tube cutter", 150, "approved"),
    Registration(72, "jiading", "PX-32", "Welding fixture", 90, "approved"),
    Registration(60, "pujiang", "SD-750", "Dumpling line", 400, "approved", SECONDARY),
    Registration(41, "yongtai", "SD-750", "Palletiser", 200, "approved", SECONDARY),
    Registration(20, "qingpu", "SM-750", "Die cutter retrofit", 12, "rejected"),
    Registration(9, "yongtai", "LC-600", "Palletiser", 50, "draft"),
    Registration(5, "pujiang", "RX-16", "Spiral freezer", 180, "draft"),
    Registration(1, "jiading", "PX-32", "Battery tray fixture", 150, "pending", SECONDARY),
]


async def find_customer(sample: Sample, key: str) -> Customer:
    return (
        await sample.session.exec(select(Customer).where(Customer.name == PROFILES[key].name))
    ).one()


async def add_customer(sample: Sample, index: int, profile: CustomerProfile) -> None:
    body = CustomerInput(
        name=profile.name,
        tax_id=f"91{320505 + index * 811}MA2C{6180 + index * 53}R{index % 10}",
        region=profile.region,
        industry=profile.industry,
        contact=f"{profile.contact}, 139 0013 {9000 + index}",
    )
    await create_customer(await sample.act_as(profile.account), body)


async def review_customer(
    sample: Sample, key: str, process_type: ProcessType, outcome: Outcome
) -> None:
    customer = await find_customer(sample, key)
    body = CustomerReviewInput(comment="Visited their plant; they are choosing a drive supplier.")
    context = await sample.act_as(PROFILES[key].account)
    process = await request_customer_review(context, customer.id, process_type, body)
    if outcome == "approved":
        await approve_request(sample, process.id)
    if outcome == "rejected":
        await reject_request(sample, process.id, "Name their buyer and a live project first.")


async def register_product(sample: Sample, plan: Registration) -> None:
    body = RegistrationInput(
        customer_id=(await find_customer(sample, plan.customer_key)).id,
        product_id=sample.product_ids[plan.product_code],
        project_name=plan.project_name,
        qty_per_year=plan.qty_per_year,
        kind=plan.kind,
        is_draft=plan.outcome == "draft",
    )
    context = await sample.act_as(PROFILES[plan.customer_key].account)
    registration = await create_registration(context, body)
    if plan.outcome == "approved":
        await approve_request(sample, registration.process_id)
    if plan.outcome == "rejected":
        comment = "This looks like a one-off. Please confirm the yearly quantity."
        await reject_request(sample, registration.process_id, comment)


async def simulate_day(sample: Sample) -> None:
    for index, profile in enumerate(PROFILES.values()):
        if profile.days_ago == sample.days_ago:
            await add_customer(sample, index, profile)
    for days_ago, key, process_type, outcome in CUSTOMER_REVIEWS:
        if days_ago == sample.days_ago:
            await review_customer(sample, key, process_type, outcome)
    for plan in REGISTRATIONS:
        if plan.days_ago == sample.days_ago:
            await register_product(sample, plan)
