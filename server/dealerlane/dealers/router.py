from typing import Annotated
from uuid import UUID

from fastapi import Query

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.core.paging import Page
from dealerlane.core.routing import create_router
from dealerlane.dealers import ownership, queries, service
from dealerlane.dealers.schemas import (
    DealerCountQuery,
    DealerCountsOutput,
    DealerInput,
    DealerNoteInput,
    DealerNoteOutput,
    DealerOutput,
    DealerQuery,
    DealerRowOutput,
    DealerTransferInput,
    DealerUpdate,
    OwnerOutput,
    OwnerQuery,
    SuspensionInput,
)
from dealerlane.dealers.terms.router import router as terms_router

router = create_router("dealers")

ReadContext = Annotated[Context, require_permission(Permission.DEALER_READ)]
ManageContext = Annotated[Context, require_permission(Permission.DEALER_MANAGE)]
TransferContext = Annotated[Context, require_permission(Permission.DEALER_TRANSFER)]


@router.get("/dealers")
async def list_dealers(
    context: ReadContext, query: Annotated[DealerQuery, Query()]
) -> Page[DealerRowOutput]:
    return await queries.list_dealers(context, query)


@router.get("/dealers/counts")
async def count_dealers(
    context: ReadContext, query: Annotated[DealerCountQuery, Query()]
) -> DealerCountsOutput:
    """The number of dealers that each `filter` of the list would return."""
    return await queries.count_dealers(context, query)


@router.get("/dealers/owners")
async def list_dealer_owners(
    context: ReadContext, query: Annotated[OwnerQuery, Query()]
) -> Page[OwnerOutput]:
    return await ownership.list_owners(context, query)


@router.post("/dealers", status_code=201)
async def create_dealer(context: ManageContext, body: DealerInput) -> DealerOutput:
    dealer = await service.create_dealer(context, body)
    return await queries.get_dealer(context, dealer.id)


@router.get("/dealers/{dealer_id}")
async def get_dealer(context: ReadContext, dealer_id: UUID) -> DealerOutput:
    return await queries.get_dealer(context, dealer_id)


@router.patch("/dealers/{dealer_id}")
async def update_dealer(
    context: ManageContext, dealer_id: UUID, body: DealerUpdate
) -> DealerOutput:
    await service.update_dealer(context, dealer_id, body)
    return await queries.get_dealer(context, dealer_id)


@router.post("/dealers/{dealer_id}/suspend")
async def suspend_dealer(
    context: ManageContext, dealer_id: UUID, body: SuspensionInput
) -> DealerOutput:
    await service.suspend_dealer(context, dealer_id, body.reason)
    return await queries.get_dealer(context, dealer_id)


@router.post("/dealers/{dealer_id}/resume")
async def resume_dealer(
    context: ManageContext, dealer_id: UUID, body: SuspensionInput
) -> DealerOutput:
    await service.resume_dealer(context, dealer_id, body.reason)
    return await queries.get_dealer(context, dealer_id)


@router.post("/dealers/{dealer_id}/transfer")
async def transfer_dealer(
    context: TransferContext, dealer_id: UUID, body: DealerTransferInput
) -> DealerOutput:
    await ownership.transfer_dealer(context, dealer_id, body)
    return await queries.get_dealer(context, dealer_id)


@router.post("/dealers/{dealer_id}/notes", status_code=201)
async def add_dealer_note(
    context: ManageContext, dealer_id: UUID, body: DealerNoteInput
) -> DealerNoteOutput:
    return DealerNoteOutput.model_validate(await service.add_note(context, dealer_id, body.text))


@router.delete("/dealers/{dealer_id}/notes/{note_id}", status_code=204)
async def delete_dealer_note(context: ManageContext, dealer_id: UUID, note_id: UUID) -> None:
    await service.delete_note(context, dealer_id, note_id)


router.include_router(terms_router)
