"""Stores return photos. A `photoPath` is the API path that serves one."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import ColumnElement
from sqlmodel import col, select

from dealerlane.access_control.principals import Context
from dealerlane.core.clock import get_current_time
from dealerlane.core.database import save_records
from dealerlane.core.errors import BodyTooLargeError, NotFoundError
from dealerlane.core.rate_limit import RateLimit
from dealerlane.returns.images import reencode_image
from dealerlane.returns.models import Return, ReturnPhoto

PHOTOS_PATH = "/returns/photos"
MAX_PHOTO_MEGABYTES = 10
MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024
# The allowance is for the multipart boundaries and headers.
MAX_UPLOAD_BYTES = MAX_PHOTO_BYTES + 16 * 1024
UPLOAD_LIMIT = RateLimit("photo_upload", max_attempt_count=60, window=timedelta(hours=1))
UNATTACHED_PHOTO_LIFETIME = timedelta(days=7)

# One thread, so that a server process holds one decoded image at a time.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


def format_photo_path(photo_id: UUID) -> str:
    return f"{PHOTOS_PATH}/{photo_id}"


async def store_photo(context: Context, upload: UploadFile) -> ReturnPhoto:
    if (upload.size or 0) > MAX_PHOTO_BYTES:
        message = f"photo exceeds max_bytes={MAX_PHOTO_BYTES}"
        raise BodyTooLargeError("bodyTooLarge", message, field="photo")
    loop = asyncio.get_running_loop()
    jpeg_content = await loop.run_in_executor(IMAGE_EXECUTOR, reencode_image, upload.file)
    photo = ReturnPhoto(uploader_id=context.user.id, jpeg_content=jpeg_content)
    await save_records(context.session, photo)
    return photo


async def resolve_own_photo_id(context: Context, photo_path: str) -> UUID:
    """Only the uploader may attach a photo: attaching it shows it to the return's dealer."""
    photo_id = UUID(photo_path.rpartition("/")[2])
    statement = select(ReturnPhoto.id).filter_by(id=photo_id, uploader_id=context.user.id)
    # FOR KEY SHARE makes a concurrent purge skip the photo.
    statement = statement.with_for_update(read=True, key_share=True)
    if (await context.session.exec(statement)).first() is None:
        raise NotFoundError(ReturnPhoto, photo_id, field="photoPath")
    return photo_id


def build_abandoned_photo_filter() -> ColumnElement[bool]:
    """Match the photos of forms that were never submitted."""
    is_attached = select(Return.id).where(Return.photo_id == ReturnPhoto.id).exists()
    is_expired = col(ReturnPhoto.created_at) < get_current_time() - UNATTACHED_PHOTO_LIFETIME
    return is_expired & ~is_attached
