"""Images of a revision's pages, rendered on first use and cached in the media's directory."""

from pathlib import Path

import aiofiles.os
from anyio import to_thread

from corbel.errors import InvalidInputError, NotFoundError, UnavailableError
from corbel.media.image_conversion import convert_image
from corbel.media.models import Media
from corbel.media.pdfs import PDF_MIME, render_pdf_page
from corbel.media.processing import PAGE_LONG_EDGE, ImageKind
from corbel.media.storage import MediaStorage, flush_directory
from corbel.media.variants import FULL_SIZE_FILE_NAME
from corbel.subprocesses import SubprocessError, SubprocessTimeoutError

PAGE_MIME = "image/webp"


async def get_page_image_path(storage: MediaStorage, media: Media, page_number: int) -> Path:
    """Return the path of a WebP of the page as a reader sees it, cropped and rotated.

    `page_number` counts from 1. A render takes seconds, so hold no database connection.
    Raises NotFoundError for a missing page or file, InvalidInputError for a page that cannot be
    rendered, and UnavailableError after a timeout.
    """
    if not 1 <= page_number <= media.page_count:
        raise NotFoundError("not_found", f"media_id={media.id} has no page_number={page_number}")
    path = storage.get_directory(media) / f"page-{page_number}.webp"
    if await aiofiles.os.path.exists(path):
        return path
    async with storage.create_staging_directory() as directory:
        try:
            await render_page(
                storage.get_path(media), media.mime, page_number, directory / path.name
            )
            await to_thread.run_sync(flush_directory, directory)
            await to_thread.run_sync(storage.add_files, directory, media)
        except FileNotFoundError as error:
            raise NotFoundError("not_found", f"media_id={media.id} has been deleted") from error
    return path


async def render_page(source_path: Path, mime: str, page_number: int, output_path: Path) -> None:
    try:
        if mime == PDF_MIME:
            max_widths = {output_path: PAGE_LONG_EDGE}
            await render_pdf_page(source_path, page_number - 1, PAGE_LONG_EDGE, max_widths)
        else:
            await convert_image(ImageKind.PAGE, source_path, output_path.parent)
            await aiofiles.os.rename(output_path.with_name(FULL_SIZE_FILE_NAME), output_path)
    except SubprocessTimeoutError as error:
        detail = f"rendering page_number={page_number} exceeded its timeout"
        raise UnavailableError("server_error", detail) from error
    except SubprocessError as error:
        detail = f"page_number={page_number} cannot be rendered"
        raise InvalidInputError("damaged_file", detail) from error
