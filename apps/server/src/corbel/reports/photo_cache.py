"""Conversion of snag photos in advance, because one report can hold hundreds of them."""

import logging

from anyio import to_thread

from corbel.media.models import Media, OwnerType
from corbel.media.storage import MediaStorage
from corbel.media.variants import VariantWidth
from corbel.reports.image_conversion import CACHED_PHOTO_FILE_NAME, get_cached_photo

logger = logging.getLogger(__name__)


async def cache_snag_photo(storage: MediaStorage, media: Media) -> None:
    if media.owner_type not in (OwnerType.SNAG_BEFORE, OwnerType.SNAG_AFTER):
        return
    source_path = storage.get_path(media, VariantWidth.MEDIUM)
    try:
        async with storage.create_staging_directory() as directory:
            staging_path = directory / CACHED_PHOTO_FILE_NAME
            await to_thread.run_sync(get_cached_photo, source_path, staging_path)
    except OSError as error:
        logger.info("media_id=%s is left for a report to convert: %s", media.id, error)
