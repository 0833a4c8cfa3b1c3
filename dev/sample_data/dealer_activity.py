"""Notes, payment terms, a transfer and a suspension. Each is keyed by the days before today."""

from typing import NamedTuple

from dealerlane.dealers.ownership import transfer_dealer
from dealerlane.dealers.schemas import DealerTransferInput
from dealerlane.dealers.service import add_note, suspend_dealer
from dealerlane.dealers.terms.schemas import TermChangeInput
from dealerlane.dealers.terms.service import request_term_change
from dealerlane.processes.models import ProcessState
from dev.sample_data.reviews import approve_request, reject_request
from dev.sample_data.sample import Sample
from dev.sample_data.staff import ADMIN_ACCOUNT


class TermRequest(NamedTuple):
    town: str
    term_days: int
    credit_limit: int
    reason: str
    outcome: ProcessState
    comment: str = ""


NOTES = {
    130: ("Shanghai", "Quarterly visit. They are bidding for a lithium battery line in Jiaxing."),
    64: ("Hefei", "Wu Jing says that their largest customer is paying late. Call next month."),
    33: ("Changzhou", "Nobody answers at the office, and the warehouse was closed when I visited."),
    17: ("Suzhou", "Zhao Lei asked for servo tuning training for two new engineers."),
    9: ("Ningbo", "They are opening a branch in Taizhou and will need more credit for its stock."),
    4: ("Shanghai", "Liu Fang expects to pay the oldest invoice on Friday. Renew servos then."),
}
TERM_REQUESTS = {
    210: TermRequest(
        "Shanghai",
        90,
        800_000,
        "They want to match the terms that a competitor offers.",
        ProcessState.REJECTED,
        "90 days is too long. Ask again after two more quarters of payments on time.",
    ),
    150: TermRequest(
        "Hangzhou",
        45,
        450_000,
        "Orders have grown for two quarters, and every invoice was paid on time.",
        ProcessState.APPROVED,
    ),
    1: TermRequest(
        "Ningbo",
        45,
        420_000,
        "The new Taizhou branch needs opening stock of drives and controllers.",
        ProcessState.PENDING,
    ),
}
TRANSFER_DAYS_AGO = 100
SUSPENSION_DAYS_AGO = 30


async def request_terms(sample: Sample, request: TermRequest) -> None:
    dealer = sample.dealers[request.town]
    body = TermChangeInput(
        dealer_id=dealer.id,
        term_days=request.term_days,
        credit_limit=request.credit_limit,
        reason=request.reason,
    )
    change = await request_term_change(await sample.act_as(dealer.owner_account), body)
    if request.outcome is ProcessState.APPROVED:
        await approve_request(sample, change.process_id, request.comment)
    if request.outcome is ProcessState.REJECTED:
        await reject_request(sample, change.process_id, request.comment)


async def transfer_nanchang(sample: Sample) -> None:
    dealer = sample.dealers["Nanchang"]
    dealer.owner_account = "chen.wei"
    body = DealerTransferInput(
        owner_id=sample.user_ids[dealer.owner_account],
        reason="Jiangxi joins Chen Wei's territory, so that Lin Yue can develop Fujian.",
    )
    await transfer_dealer(await sample.act_as(ADMIN_ACCOUNT), dealer.id, body)


async def simulate_day(sample: Sample) -> None:
    if sample.days_ago in NOTES:
        town, text = NOTES[sample.days_ago]
        dealer = sample.dealers[town]
        await add_note(await sample.act_as(dealer.owner_account), dealer.id, text)
    if sample.days_ago in TERM_REQUESTS:
        await request_terms(sample, TERM_REQUESTS[sample.days_ago])
    if sample.days_ago == TRANSFER_DAYS_AGO:
        await transfer_nanchang(sample)
    if sample.days_ago == SUSPENSION_DAYS_AGO:
        dealer = sample.dealers["Changzhou"]
        reason = "The company is changing hands. No new orders until the new owner signs."
        await suspend_dealer(await sample.act_as(dealer.owner_account), dealer.id, reason)
