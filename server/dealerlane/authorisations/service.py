from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record, lock_record
from dealerlane.authorisations.schemas import AuthorisationInput
from dealerlane.catalog.models import Authorisation, ProductLine
from dealerlane.core.clock import get_business_date
from dealerlane.core.database import save_records
from dealerlane.core.errors import InvalidInputError
from dealerlane.dealers.events import DealerEventKind, record_dealer_event
from dealerlane.master_data.dealer import Dealer


async def authorise_product_line(context: Context, body: AuthorisationInput) -> Authorisation:
    dealer = await lock_record(context, Dealer, body.dealer_id, field="dealerId")
    line = await load_record(context, ProductLine, body.product_line_id, field="productLineId")
    if body.valid_to < get_business_date():
        message = f"validTo={body.valid_to} is before today"
        raise InvalidInputError("datePast", message, field="validTo")
    authorisation = Authorisation(**body.get_sent_values())
    await save_records(context.session, authorisation)
    await record_dealer_event(
        context,
        dealer.id,
        DealerEventKind.LINE_AUTHORISED,
        subject=line.name,
        params={"validTo": body.valid_to.isoformat()},
    )
    return authorisation
