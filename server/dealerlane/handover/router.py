from uuid import UUID

from dealerlane.core.routing import create_router
from dealerlane.handover import service
from dealerlane.handover.schemas import HandoverInput, HoldingsOutput
from dealerlane.organisation.schemas import UserOutput
from dealerlane.organisation.user_queries import describe_user
from dealerlane.organisation.user_router import ManageContext

router = create_router("users")


@router.get("/users/{user_id}/holdings")
async def get_user_holdings(context: ManageContext, user_id: UUID) -> HoldingsOutput:
    """The dealers, customers and pending reviews that depend on the user."""
    return await service.get_holdings(context, user_id)


@router.post("/users/{user_id}/handover")
async def hand_over_user(context: ManageContext, user_id: UUID, body: HandoverInput) -> UserOutput:
    """Moves dealers (with `dealer.transfer`) and customers (`customer.reassign`), and disables."""
    await service.hand_over_user(context, user_id, body)
    return await describe_user(context, user_id)
