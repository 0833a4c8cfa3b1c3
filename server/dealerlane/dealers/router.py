from typing import Annotated
from uuid import UUID

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.core.routing import create_router
from dealerlane.dealers import service
from dealerlane.dealers.schemas import DealerInput, DealerOutput
from dealerlane.master_data.dealer import Dealer

router = create_router("dealers")

ReadContext = Annotated[Context, require_permission(Permission.DEALER_READ)]
ManageContext = Annotated[Context, require_permission(Permission.DEALER_MANAGE)]


@router.post("/dealers", status_code=201)
async def create_dealer(context: ManageContext, body: DealerInput) -> DealerOutput:
    return DealerOutput.model_validate(await service.create_dealer(context, body))


@router.get("/dealers/{dealer_id}")
async def get_dealer(context: ReadContext, dealer_id: UUID) -> DealerOutput:
    return DealerOutput.model_validate(await load_record(context, Dealer, dealer_id))
