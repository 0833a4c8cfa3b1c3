"""The handler of price reviews. It is above `pricing` because its record reads orders."""

from pydantic import Field
from sqlmodel import col

from dealerlane.access_control.principals import Context
from dealerlane.catalog.models import Product
from dealerlane.core.database import fetch_rows
from dealerlane.pricing.comparison import compare_price
from dealerlane.pricing.models import PriceRequest
from dealerlane.pricing.queries import build_price_output, select_price_details
from dealerlane.pricing.schemas import PriceComparisonOutput, PriceOutput, PriceTerms
from dealerlane.pricing.service import approve_price, decline_price
from dealerlane.processes.handlers import ProcessHandler, ProcessHandlers
from dealerlane.processes.models import Process, ProcessState, ProcessType
from dealerlane.reports.product_purchases import PurchaseSummaryOutput, summarize_purchases


class PriceReviewOutput(PriceOutput):
    comparison: PriceComparisonOutput | None = Field(description="While the review is pending")
    purchases: PurchaseSummaryOutput


async def load_price_review(context: Context, process: Process) -> PriceReviewOutput:
    session = context.session
    statement = select_price_details(context.user).where(col(PriceRequest.id) == process.ref_id)
    (row,) = await fetch_rows(session, statement)
    price = build_price_output(context.user, row)
    comparison = None
    if process.state is ProcessState.PENDING:
        product = await session.get_one(Product, price.product_id)
        terms = PriceTerms.model_validate(price)
        comparison = await compare_price(session, price.dealer_id, product, terms)
    purchases = await summarize_purchases(session, price.dealer_id, price.product_id)
    return PriceReviewOutput(**dict(price), comparison=comparison, purchases=purchases)


PRICE_HANDLER = ProcessHandler(load_price_review, approve_price, decline_price)
PROCESS_HANDLERS: ProcessHandlers = {
    ProcessType.PRICE: PRICE_HANDLER,
    ProcessType.SPECIAL: PRICE_HANDLER,
}
