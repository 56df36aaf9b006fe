"""Validation and rendering of PDF files."""

import json
import re
from datetime import timedelta
from pathlib import Path

from anyio import to_thread

from corbel.errors import InvalidInputError, UnavailableError
from corbel.subprocesses import SubprocessError, SubprocessTimeoutError, run_module

PDF_MIME = "application/pdf"
MAX_PAGE_COUNT = 500
WORKER_MODULE = "corbel.media.pdf_worker"
INSPECTION_TIMEOUT = timedelta(seconds=20)
RENDER_TIMEOUT = timedelta(seconds=60)
TRAILER_BYTE_COUNT = 1024 * 1024
OBJECT_HEADER_PATTERN = re.compile(rb"\d\s\d{1,5}\sobj")


async def validate_pdf(path: Path) -> int:
    """Return the page count of a complete PDF that opens without a password."""
    if await to_thread.run_sync(is_truncated, path):
        raise InvalidInputError("damaged_file", "PDF is truncated: it does not end with %%EOF")
    try:
        output = await run_module(WORKER_MODULE, "inspect", path, timeout=INSPECTION_TIMEOUT)
    except SubprocessTimeoutError as error:
        raise UnavailableError("processing_failed", str(error)) from error
    except SubprocessError as error:
        raise InvalidInputError("damaged_file", "PDF is corrupt: PDFium cannot open it") from error

    result = json.loads(output)
    if result["is_encrypted"]:
        raise InvalidInputError("password_protected", "PDF needs a password to open")
    page_count: int = result["page_count"]
    if page_count > MAX_PAGE_COUNT:
        detail = f"page_count={page_count} exceeds the limit of {MAX_PAGE_COUNT} pages"
        raise InvalidInputError("too_many_pages", detail)
    return page_count


def is_truncated(path: Path) -> bool:
    """Check the end marker, because PDFium opens some truncated files with content missing."""
    with path.open("rb") as file:
        file.seek(max(0, path.stat().st_size - TRAILER_BYTE_COUNT))
        _, marker, remainder = file.read().rpartition(b"%%EOF")
    # Linearised and incrementally saved files have earlier markers, which objects follow.
    return not marker or OBJECT_HEADER_PATTERN.search(remainder) is not None


async def render_pdf_page(
    path: Path, page_index: int, long_edge: int, max_widths: dict[Path, int]
) -> None:
    """Render the page at `long_edge` pixels, and write a WebP to each path in `max_widths`.

    The pixels never enter this process. A failure raises SubprocessError.
    """
    max_widths_json = json.dumps({str(output): width for output, width in max_widths.items()})
    arguments = (path, str(page_index), str(long_edge), max_widths_json)
    await run_module(WORKER_MODULE, "render", *arguments, timeout=RENDER_TIMEOUT)
