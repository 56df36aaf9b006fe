"""Storage and lookup of uploads."""

import hashlib
import shutil
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from anyio import to_thread
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.context import AppContext
from corbel.errors import ContentTooLargeError, InvalidInputError, NotFoundError
from corbel.media.attachments import find_removed_media_ids
from corbel.media.drawing_files import process_drawing_file
from corbel.media.image_conversion import convert_image
from corbel.media.models import OWNER_TABLE_NAMES, Media, OwnerType
from corbel.media.processing import FileProperties, ImageKind
from corbel.media.schemas import MediaUpload
from corbel.media.storage import flush_directory
from corbel.media.variants import FULL_SIZE_FILE_NAME
from corbel.studios.models import Member
from corbel.studios.service import set_logo
from corbel.sync.writes import StudioWrite, begin_write
from corbel.units import MEGABYTE

MAX_PHOTO_BYTE_COUNT = 30 * MEGABYTE
MAX_DRAWING_BYTE_COUNT = 200 * MEGABYTE


async def store_upload(context: AppContext, member: Member, upload: MediaUpload) -> Media:
    """Store `upload`. A known id returns the stored media unchanged."""
    check_byte_count(upload.file.size or 0, upload.owner_type)
    storage = context.media_storage
    async with storage.create_staging_directory() as directory:
        media = await process_upload(upload, directory)
        media.studio_id = member.studio_id
        async with context.session_factory.begin() as session:
            write = await begin_write(session, member)
            await check_owner(write, media)
            # A late retry succeeds without being stored, so the rest of its operation still syncs.
            if await find_removed_media_ids(write, [media.id]):
                return media
            if existing_media := await find_stored_media(write, media.id):
                return existing_media
            session.add(media)
            await session.flush()
            if media.owner_type == OwnerType.STUDIO_LOGO:
                await set_logo(write, media.id)
            await to_thread.run_sync(storage.publish_files, directory, media)
    return media


def check_byte_count(byte_count: int, owner_type: str) -> None:
    is_drawing = owner_type == OwnerType.DRAWING_REVISION
    max_byte_count = MAX_DRAWING_BYTE_COUNT if is_drawing else MAX_PHOTO_BYTE_COUNT
    if byte_count == 0:
        raise InvalidInputError("empty_file", "file is empty")
    if byte_count > max_byte_count:
        detail = f"byte_count={byte_count} exceeds the limit of {max_byte_count // MEGABYTE} MB"
        raise ContentTooLargeError("file_too_large", detail)


async def process_upload(upload: MediaUpload, output_directory: Path) -> Media:
    # A subprocess cannot read the spooled upload. A conversion overwrites this copy.
    path = output_directory / FULL_SIZE_FILE_NAME
    await to_thread.run_sync(copy_to_path, upload.file.file, path)
    if upload.owner_type == OwnerType.DRAWING_REVISION:
        properties = await process_drawing_file(path)
    else:
        kind = ImageKind.LOGO if upload.owner_type == OwnerType.STUDIO_LOGO else ImageKind.PHOTO
        properties = await convert_image(kind, path, output_directory)
    await to_thread.run_sync(flush_directory, output_directory)
    return await to_thread.run_sync(build_media, upload, properties, path)


def copy_to_path(source: BinaryIO, path: Path) -> None:
    with path.open("wb") as output:
        shutil.copyfileobj(source, output)


def build_media(upload: MediaUpload, properties: FileProperties, path: Path) -> Media:
    with path.open("rb") as file:
        sha256 = hashlib.file_digest(file, "sha256").hexdigest()
    return Media(
        id=upload.id,
        owner_type=upload.owner_type,
        owner_id=upload.owner_id,
        mime=properties.mime,
        width=properties.width,
        height=properties.height,
        page_count=properties.page_count,
        byte_count=path.stat().st_size,
        sha256=sha256,
    )


async def check_owner(write: StudioWrite, media: Media) -> None:
    """Refuse an owner that is deleted or in another studio. An unknown owner arrives later."""
    await write.reject_deleted_id(OWNER_TABLE_NAMES[media.owner_type], media.owner_id)
    is_foreign_logo = (
        media.owner_type == OwnerType.STUDIO_LOGO and media.owner_id != write.studio.id
    )
    if is_foreign_logo or await write.is_foreign_id(media.owner_id):
        raise NotFoundError("not_found", f"ownerId={media.owner_id} does not exist")


async def find_stored_media(write: StudioWrite, media_id: UUID) -> Media | None:
    """Return the media with `media_id`, or None after freeing the id of deleted media."""
    # The row lock waits for a cleanup job that is removing this id's files.
    media = await write.session.get(Media, media_id, with_for_update=True)
    if media is None:
        return None
    if media.studio_id != write.studio.id:
        raise NotFoundError("not_found", f"media_id={media_id} does not exist")
    if media.is_deleted:
        await write.session.delete(media)
        await write.session.flush()
        return None
    return media


async def get_media(session: AsyncSession, studio_id: UUID, media_id: UUID) -> Media:
    query = select(Media).filter_by(id=media_id, studio_id=studio_id, is_deleted=False)
    media = await session.scalar(query)
    if media is None:
        raise NotFoundError("not_found", f"media_id={media_id} does not exist")
    return media
