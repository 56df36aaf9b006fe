"""Conversion of an upload into the files that are stored for it."""

import math
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageOps

from corbel.media.images import decode_image, encode_jpeg, flatten_transparency
from corbel.media.storage import FULL_SIZE_FILE_NAME, VariantWidth, get_file_name
from corbel.schemas import MEGABYTE

PHOTO_LONG_EDGE = 2048
LOGO_LONG_EDGE = 1024
CROP_ASPECT_RATIO = 4 / 3


@dataclass(frozen=True)
class FileProperties:
    mime: str
    width: int
    height: int
    page_count: int = 1


@dataclass(frozen=True)
class Processor:
    max_byte_count: int
    # Runs in a worker thread, with the upload and the output directory.
    write_files: Callable[[BinaryIO, Path], FileProperties]


def write_photo_files(source: BinaryIO, output_directory: Path) -> FileProperties:
    image = flatten_transparency(decode_image(source, PHOTO_LONG_EDGE))
    (output_directory / FULL_SIZE_FILE_NAME).write_bytes(encode_jpeg(image, quality=82))
    write_variants(image, output_directory)
    if image.height >= image.width:
        write_cropped_variants(image, output_directory)
    return FileProperties("image/jpeg", image.width, image.height)


def write_logo_files(source: BinaryIO, output_directory: Path) -> FileProperties:
    image = decode_image(source, LOGO_LONG_EDGE)
    image.save(output_directory / FULL_SIZE_FILE_NAME, "PNG")
    write_variants(image, output_directory)
    return FileProperties("image/png", image.width, image.height)


def get_cropped_file_name(width: VariantWidth) -> str:
    return f"cropped-{get_file_name(width)}"


def write_cropped_variants(image: Image.Image, output_directory: Path) -> None:
    """Write the centre of a portrait photo, which is all that a landscape frame shows of it."""
    size = (image.width, math.ceil(image.width / CROP_ASPECT_RATIO))
    write_variants(ImageOps.fit(image, size), output_directory, get_cropped_file_name)


def write_variants(
    image: Image.Image,
    output_directory: Path,
    get_name: Callable[[VariantWidth], str] = get_file_name,
) -> None:
    variant = image.copy()
    for width in sorted(VariantWidth, reverse=True):
        variant.thumbnail((width, PHOTO_LONG_EDGE), Image.Resampling.LANCZOS)
        variant.save(output_directory / get_name(width), "WEBP", quality=70, method=2)


PHOTO_PROCESSOR = Processor(30 * MEGABYTE, write_photo_files)
LOGO_PROCESSOR = Processor(30 * MEGABYTE, write_logo_files)
