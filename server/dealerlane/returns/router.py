from typing import Annotated
from uuid import UUID

from fastapi import Query, Request, Response, UploadFile

from dealerlane.access_control.dependencies import SignedInContext, require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.core.paging import Page, PageQuery
from dealerlane.core.rate_limit import count_attempt
from dealerlane.core.routing import create_router, get_database
from dealerlane.orders.schemas import OrderRowOutput
from dealerlane.returns import details, lists, photos, service
from dealerlane.returns.models import ReturnPhoto
from dealerlane.returns.schemas import (
    GoodsReceivedInput,
    PhotoOutput,
    ReturnFormOutput,
    ReturnFormQuery,
    ReturnInput,
    ReturnOutput,
    ReturnQuery,
    ReturnRowOutput,
)
from dealerlane.shipments.schemas import ReasonInput

router = create_router("returns")

ReadContext = Annotated[Context, require_permission(Permission.RETURN_READ)]
RequestContext = Annotated[Context, require_permission(Permission.RETURN_REQUEST)]
ReceiveContext = Annotated[Context, require_permission(Permission.RETURN_RECEIVE)]


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.get("/returns")
async def list_returns(
    context: ReadContext, query: Annotated[ReturnQuery, Query()]
) -> Page[ReturnRowOutput]:
    return await lists.list_returns(context, query)


@router.post("/returns", status_code=201)
async def request_return(context: RequestContext, body: ReturnInput) -> ReturnOutput:
    record = await service.request_return(context, body)
    return await details.get_return(context, record.id)


@router.get("/returns/orders")
async def list_returnable_orders(
    context: RequestContext, query: Annotated[PageQuery, Query()]
) -> Page[OrderRowOutput]:
    return await lists.list_returnable_orders(context, query)


@router.get("/returns/form")
async def prepare_return_form(
    context: RequestContext, query: Annotated[ReturnFormQuery, Query()]
) -> ReturnFormOutput:
    return await details.prepare_return_form(context, query)


@router.post(photos.PHOTOS_PATH, status_code=201)
async def upload_return_photo(
    context: RequestContext, request: Request, photo: UploadFile
) -> PhotoOutput:
    """Takes a JPEG, PNG or WebP file, and gives the `photoPath` for `POST /returns`."""
    await count_attempt(get_database(request), photos.UPLOAD_LIMIT, str(context.user.id))
    record = await photos.store_photo(context, photo)
    return PhotoOutput(photo_path=photos.format_photo_path(record.id))


@router.get(f"{photos.PHOTOS_PATH}/{{photo_id}}", response_class=JpegResponse)
async def get_return_photo(context: SignedInContext, photo_id: UUID) -> Response:
    """Needs no permission, because the reviewer of its return may see a photo without one."""
    photo = await load_record(context, ReturnPhoto, photo_id)
    return JpegResponse(photo.jpeg_content, headers={"Cache-Control": "no-store"})


@router.get("/returns/{return_id}")
async def get_return(context: ReadContext, return_id: UUID) -> ReturnOutput:
    return await details.get_return(context, return_id)


@router.post("/returns/{return_id}/receive")
async def receive_return(
    context: ReceiveContext, return_id: UUID, body: GoodsReceivedInput | None = None
) -> ReturnOutput:
    """Records the goods' arrival and credits the dealer."""
    await service.receive_return(context, return_id, body or GoodsReceivedInput())
    return await details.get_return(context, return_id)


@router.post("/returns/{return_id}/cancel")
async def cancel_return(
    context: RequestContext, return_id: UUID, body: ReasonInput
) -> ReturnOutput:
    await service.cancel_return(context, return_id, body.reason)
    return await details.get_return(context, return_id)
