from typing import Annotated
from uuid import UUID

from fastapi import Query

from dealerlane.core.paging import Page
from dealerlane.core.routing import create_router
from dealerlane.dealers.router import ReadContext
from dealerlane.reports.dealer_activity import ActivityOutput, ActivityQuery, list_activity
from dealerlane.reports.dealer_overview import DealerOverviewOutput, get_overview

router = create_router("reports")


@router.get("/dealers/{dealer_id}/overview")
async def get_dealer_overview(context: ReadContext, dealer_id: UUID) -> DealerOverviewOutput:
    return await get_overview(context, dealer_id)


@router.get("/dealers/{dealer_id}/activity")
async def list_dealer_activity(
    context: ReadContext, dealer_id: UUID, query: Annotated[ActivityQuery, Query()]
) -> Page[ActivityOutput]:
    """Newest first, for staff only. It leaves out what the user lacks the permission to read."""
    return await list_activity(context, dealer_id, query)
