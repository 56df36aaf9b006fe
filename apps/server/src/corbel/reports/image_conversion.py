"""Conversion of stored images to JPEG, which a PDF embeds as is. It would store WebP losslessly."""

import math
import os
import shutil
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from PIL import Image

from corbel.reports.job import ImageKind, ImageSource

LONG_EDGES: dict[ImageKind, int] = {"photo": 800, "sheet": 2400, "cover": 1600, "logo": 800}
# typst holds every decoded image in memory. Above these counts, images shrink to the same total.
FULL_SIZE_COUNTS: dict[ImageKind, int] = {"photo": 100, "sheet": 6, "cover": 1, "logo": 1}
CACHED_PHOTO_FILE_NAME = "report.jpg"
JPEG_QUALITY = 78
THREAD_COUNT = 4


def calculate_long_edge(kind: ImageKind, image_count: int) -> int:
    return round(LONG_EDGES[kind] * min(1, math.sqrt(FULL_SIZE_COUNTS[kind] / image_count)))


def convert_images(
    sources: dict[str, ImageSource], output_directory: Path
) -> dict[str, float | None]:
    """Write each image under its name, and return its aspect ratio, or None if it is missing."""
    counts = Counter(source["kind"] for source in sources.values())
    # Decoding a sheet takes over 100 MB, so sheets are converted one at a time.
    with ThreadPoolExecutor(THREAD_COUNT) as executor, ThreadPoolExecutor(1) as sheet_executor:
        futures = {
            name: (sheet_executor if source["kind"] == "sheet" else executor).submit(
                convert_image, source, counts[source["kind"]], output_directory / name
            )
            for name, source in sources.items()
        }
    return {name: future.result() for name, future in futures.items()}


def convert_image(source: ImageSource, image_count: int, output_path: Path) -> float | None:
    if source["path"] is None:
        return None
    kind, source_path = source["kind"], Path(source["path"])
    long_edge = calculate_long_edge(kind, image_count)
    try:
        if kind == "photo":
            source_path = get_cached_photo(source_path, output_path)
        if kind == "photo" and long_edge == LONG_EDGES["photo"]:
            shutil.copyfile(source_path, output_path)
        else:
            write_image(kind, source_path, long_edge, output_path)
    except FileNotFoundError:
        return None
    with Image.open(output_path) as image:
        return image.width / image.height


def get_cached_photo(source_path: Path, staging_path: Path) -> Path:
    """Return the path of the photo's JPEG in its media directory, written on first use."""
    cache_path = source_path.with_name(CACHED_PHOTO_FILE_NAME)
    if not cache_path.exists():
        write_image("photo", source_path, LONG_EDGES["photo"], staging_path)
        with staging_path.open("rb") as file:
            os.fsync(file.fileno())
        staging_path.replace(cache_path)
    return cache_path


def write_image(kind: ImageKind, source_path: Path, long_edge: int, output_path: Path) -> None:
    with Image.open(source_path) as image:
        image.thumbnail((long_edge, long_edge), Image.Resampling.HAMMING)
        if kind == "logo":
            image.save(output_path, "PNG", compress_level=1)
        else:
            image.convert("RGB").save(output_path, "JPEG", quality=JPEG_QUALITY)
