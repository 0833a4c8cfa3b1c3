"""Lines beyond each dealer's first ones: one expired, one renewed and one revoked."""

from datetime import timedelta
from typing import NamedTuple

from sqlmodel import select

from dealerlane.authorisations.exclusions import exclude_product
from dealerlane.authorisations.schemas import AuthorisationInput, RenewalInput
from dealerlane.authorisations.service import (
    authorise_product_line,
    renew_authorisations,
    revoke_authorisation,
)
from dealerlane.catalog.models import Authorisation
from dev.sample_data.dealers import PROFILES
from dev.sample_data.products import PRODUCTS_BY_LINE
from dev.sample_data.sample import Sample


class SampleLine(NamedTuple):
    town: str
    name: str
    first_days_ago: int
    last_days_ago: int


EXPIRED_LINE = SampleLine("Wuxi", "Sensors", 190, 9)
RENEWED_LINE = SampleLine("Hefei", "Inverters", 280, 100)
REVOKED_LINE = SampleLine("Changzhou", "Sensors", 200, -165)


def set_line_on_offer(sample: Sample, line: SampleLine, is_on_offer: bool) -> None:
    dealer = sample.dealers[line.town]
    line_codes = [code for code, _, _ in PRODUCTS_BY_LINE[line.name]]
    other_codes = [code for code in dealer.product_codes if code not in line_codes]
    dealer.product_codes = other_codes + line_codes if is_on_offer else other_codes


async def authorise_line(sample: Sample, line: SampleLine) -> None:
    dealer = sample.dealers[line.town]
    body = AuthorisationInput(
        dealer_id=dealer.id,
        product_line_id=sample.product_line_ids[line.name],
        region=PROFILES[line.town].region,
        valid_to=sample.today - timedelta(days=line.last_days_ago),
    )
    await authorise_product_line(await sample.act_as(dealer.owner_account), body)
    set_line_on_offer(sample, line, is_on_offer=True)


async def load_authorisation(sample: Sample, line: SampleLine) -> Authorisation:
    statement = select(Authorisation).where(
        Authorisation.dealer_id == sample.dealers[line.town].id,
        Authorisation.product_line_id == sample.product_line_ids[line.name],
    )
    return (await sample.session.exec(statement)).one()


async def renew_line(sample: Sample, line: SampleLine) -> None:
    authorisation = await load_authorisation(sample, line)
    valid_to = authorisation.valid_to + timedelta(days=365)
    body = RenewalInput(authorisation_ids=[authorisation.id], valid_to=valid_to)
    await renew_authorisations(await sample.act_as(sample.dealers[line.town].owner_account), body)


async def revoke_line(sample: Sample, line: SampleLine, reason: str) -> None:
    authorisation = await load_authorisation(sample, line)
    context = await sample.act_as(sample.dealers[line.town].owner_account)
    await revoke_authorisation(context, authorisation.id, reason)
    set_line_on_offer(sample, line, is_on_offer=False)


async def exclude_code(sample: Sample, town: str, code: str, reason: str) -> None:
    dealer = sample.dealers[town]
    context = await sample.act_as(dealer.owner_account)
    await exclude_product(context, dealer.id, sample.product_ids[code], reason)
    dealer.product_codes.remove(code)


async def simulate_day(sample: Sample) -> None:
    for line in (EXPIRED_LINE, RENEWED_LINE, REVOKED_LINE):
        if sample.days_ago == line.first_days_ago:
            await authorise_line(sample, line)
    if sample.days_ago == 120:
        await revoke_line(sample, REVOKED_LINE, "Sensors in Jiangsu now go through Wuxi Boyuan.")
    if sample.days_ago == RENEWED_LINE.last_days_ago + 10:
        await renew_line(sample, RENEWED_LINE)
    if sample.days_ago == 40:
        reason = "Their engineers have not finished the commissioning course."
        await exclude_code(sample, "Shanghai", "SD-1500", reason)
    if sample.days_ago == EXPIRED_LINE.last_days_ago - 1:
        set_line_on_offer(sample, EXPIRED_LINE, is_on_offer=False)
