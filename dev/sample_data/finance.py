"""A year of weekly invoices and receipts, which leaves each dealer in a chosen credit position."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, func, select

from dealerlane.finance.invoice_queries import IS_UNINVOICED
from dealerlane.finance.invoices import record_invoice, void_invoice
from dealerlane.finance.models import Invoice, PaymentMethod
from dealerlane.finance.receipts import record_receipt
from dealerlane.finance.schemas import InvoiceInput, ReceiptInput
from dealerlane.ledger.models import OpenDebt
from dealerlane.master_data.dealer import Dealer
from dealerlane.shipments.models import Shipment
from dev.sample_data import statements
from dev.sample_data.orders import submit_confirmed_order
from dev.sample_data.sample import HISTORY_DAY_COUNT, Sample
from dev.sample_data.shipments import ship_order
from dev.sample_data.statements import FINANCE_ACCOUNT

# The weekly runs, as the remainder of `days_ago` divided by 7.
INVOICE_WEEKDAY = 5
PAYMENT_WEEKDAY = 2
# A late payer has paid nothing that fell due this many days ago or since.
OVERDUE_DAYS = {"Shanghai": 9, "Hefei": 66}
# days_ago -> the share of its limit up to which each dealer orders on that day
CREDIT_USAGE_TARGETS = {
    26: {"Shanghai": 0.6, "Wuxi": 0.55, "Suzhou": 0.4, "Hangzhou": 0.35, "Xiamen": 0.3},
    12: {"Shanghai": 0.72, "Wuxi": 0.75, "Ningbo": 0.4, "Nanchang": 0.35},
    1: {"Shanghai": 0.86, "Wuxi": 0.85, "Suzhou": 0.4, "Hangzhou": 0.3, "Xiamen": 0.3},
}
# The list prices of one unit each of SD-750 and PX-32, which every dealer may order.
SET_PRICE = 3230


def generate_serial(sample: Sample, dealer_index: int) -> int:
    return (HISTORY_DAY_COUNT - sample.days_ago) * 20 + dealer_index


async def invoice_shipments(sample: Sample, shipment_ids: list[UUID], serial: int) -> Invoice:
    body = InvoiceInput(
        document_number=f"{sample.day:%y}31{serial:04d}",
        document_date=sample.day,
        shipment_ids=shipment_ids,
    )
    return await record_invoice(await sample.act_as(FINANCE_ACCOUNT), body)


async def invoice_dealers(sample: Sample) -> None:
    statement = (
        select(Shipment.dealer_id, func.array_agg(Shipment.id))
        .where(IS_UNINVOICED)
        .group_by(col(Shipment.dealer_id))
        .order_by(col(Shipment.dealer_id))
    )
    for index, (dealer_id, shipment_ids) in enumerate((await sample.session.exec(statement)).all()):
        invoice = await invoice_shipments(sample, shipment_ids, generate_serial(sample, index))
        if sample.days_ago == 12 and dealer_id == sample.dealers["Shanghai"].id:
            reason = "The buyer's tax ID was wrong. Issued again under a new number."
            await void_invoice(await sample.act_as(FINANCE_ACCOUNT), invoice.id, reason)
            await invoice_shipments(sample, shipment_ids, generate_serial(sample, 19))


async def collect_payments(sample: Sample) -> None:
    """Each dealer pays what falls due before the next run."""
    debts = (await sample.session.exec(select(OpenDebt))).all()
    for index, (town, dealer) in enumerate(sample.dealers.items()):
        due_before = sample.day + timedelta(days=7)
        if town in OVERDUE_DAYS:
            due_before = min(due_before, sample.today - timedelta(days=OVERDUE_DAYS[town]))
        amount = sum(
            debt.amount
            for debt in debts
            if debt.dealer_id == dealer.id and debt.due_date < due_before
        )
        if amount:
            is_large = amount > 100_000
            body = ReceiptInput(
                dealer_id=dealer.id,
                document_number=f"RC-{generate_serial(sample, index):05d}",
                document_date=sample.day,
                amount=amount,
                method=PaymentMethod.ACCEPTANCE_BILL if is_large else PaymentMethod.BANK_TRANSFER,
            )
            await record_receipt(await sample.act_as(FINANCE_ACCOUNT), body)


async def invoice_late_payers(sample: Sample) -> None:
    """Record the invoice that is the oldest overdue one today."""
    for town, overdue_days in OVERDUE_DAYS.items():
        dealer = sample.dealers[town]
        record = await sample.session.get_one(Dealer, dealer.id)
        if sample.days_ago == overdue_days + record.term_days:
            order = await submit_confirmed_order(sample, dealer, {"SD-750": 16, "PX-32": 12})
            shipment = await ship_order(sample, order)
            await invoice_shipments(sample, [shipment.id], generate_serial(sample, 18))


async def order_up_to_targets(sample: Sample) -> None:
    for town, usage in CREDIT_USAGE_TARGETS.get(sample.days_ago, {}).items():
        dealer = sample.dealers[town]
        record = await sample.session.get_one(Dealer, dealer.id)
        qty = int((record.credit_limit * Decimal(usage) - record.outstanding) / SET_PRICE)
        if qty > 0:
            await submit_confirmed_order(sample, dealer, {"SD-750": qty, "PX-32": qty})


async def simulate_day(sample: Sample) -> None:
    await statements.simulate_day(sample)
    if sample.days_ago % 7 == PAYMENT_WEEKDAY:
        await collect_payments(sample)
    if sample.days_ago % 7 == INVOICE_WEEKDAY:
        await invoice_dealers(sample)
    await invoice_late_payers(sample)
    await order_up_to_targets(sample)
