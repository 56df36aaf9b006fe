"""Scheduling of image conversions, which bounds the memory that one worker spends on them."""

import json
from datetime import timedelta
from io import BytesIO
from pathlib import Path

from anyio import CapacityLimiter, to_thread

from corbel.errors import InvalidInputError, UnavailableError
from corbel.media import image_worker
from corbel.media.image_limits import JPEG_AND_PNG_FORMATS, check_dimensions
from corbel.media.images import open_image
from corbel.media.processing import FileProperties, ImageKind
from corbel.subprocesses import SubprocessError, run_module
from corbel.units import MEGABYTE

MAX_SMALL_BYTE_COUNT = 8 * MEGABYTE
MAX_SMALL_PIXEL_COUNT = 13_000_000
CONVERSION_TIMEOUT = timedelta(minutes=2)

# With separate queues, neither a photo nor a refusal waits behind a large image.
THREAD_LIMITER = CapacityLimiter(3)
SUBPROCESS_LIMITER = CapacityLimiter(1)


async def convert_image(
    kind: ImageKind, source_path: Path, output_directory: Path
) -> FileProperties:
    """Write the files of `kind`: a small image in a thread, and any other in a subprocess."""
    if await to_thread.run_sync(is_small_image, kind, source_path, limiter=THREAD_LIMITER):
        return await to_thread.run_sync(
            image_worker.write_files, kind, source_path, output_directory, limiter=THREAD_LIMITER
        )
    async with SUBPROCESS_LIMITER:
        return await convert_in_subprocess(kind, source_path, output_directory)


def is_small_image(kind: ImageKind, path: Path) -> bool:
    """Raise InvalidInputError if the header already shows that the image is unacceptable."""
    is_small_file = path.stat().st_size <= MAX_SMALL_BYTE_COUNT
    # Pillow reads the whole of a WebP, AVIF or HEIC file to parse its header.
    with path.open("rb") as file:
        prefix = BytesIO(file.read(MAX_SMALL_BYTE_COUNT))
    try:
        image = open_image(prefix)
    except InvalidInputError:
        if is_small_file:
            raise
        return False
    check_dimensions(image, kind)
    has_few_pixels = image.width * image.height <= MAX_SMALL_PIXEL_COUNT
    # The other formats are containers, whose header does not bound the frames inside.
    return is_small_file and has_few_pixels and image.format in JPEG_AND_PNG_FORMATS


async def convert_in_subprocess(
    kind: ImageKind, source_path: Path, output_directory: Path
) -> FileProperties:
    try:
        output = await run_module(
            image_worker.__name__, kind, source_path, output_directory, timeout=CONVERSION_TIMEOUT
        )
    except SubprocessError as error:
        raise UnavailableError("processing_failed", "image conversion did not finish") from error
    result = json.loads(output)
    if "invalid_input" in result:
        raise InvalidInputError(*result["invalid_input"])
    if "os_error" in result:
        raise OSError(*result["os_error"])
    return FileProperties(**result["properties"])
