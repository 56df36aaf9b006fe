"""Conversion of an image into the files that are stored for it."""

import math
from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageOps

from corbel.media.images import decode_image, encode_jpeg, fit_size
from corbel.media.variants import (
    FULL_SIZE_FILE_NAME,
    VariantWidth,
    get_cropped_file_name,
    get_file_name,
)

PHOTO_LONG_EDGE = 2048
LOGO_LONG_EDGE = 1024
PAGE_LONG_EDGE = 4096
MAX_JPEG_EDGE = 65_500
CROP_ASPECT_RATIO = 4 / 3
PNG_SIGNATURE = b"\x89PNG"


class ImageKind(StrEnum):
    PHOTO = "photo"
    LOGO = "logo"
    DRAWING = "drawing"
    PAGE = "page"


@dataclass(frozen=True)
class FileProperties:
    mime: str
    width: int
    height: int
    page_count: int = 1


def write_photo_files(source: BinaryIO, output_directory: Path) -> FileProperties:
    image = decode_image(source, PHOTO_LONG_EDGE)
    (output_directory / FULL_SIZE_FILE_NAME).write_bytes(encode_jpeg(image, quality=82))
    write_variants(image, output_directory)
    if image.height >= image.width:
        write_cropped_variants(image, output_directory)
    return FileProperties("image/jpeg", image.width, image.height)


def write_logo_files(source: BinaryIO, output_directory: Path) -> FileProperties:
    image = decode_image(source, LOGO_LONG_EDGE, keeps_transparency=True)
    image.save(output_directory / FULL_SIZE_FILE_NAME, "PNG")
    write_variants(image, output_directory)
    return FileProperties("image/png", image.width, image.height)


def write_drawing_files(source: BinaryIO, output_directory: Path) -> FileProperties:
    is_png = source.read(len(PNG_SIGNATURE)) == PNG_SIGNATURE
    image = decode_image(source, MAX_JPEG_EDGE)
    path = output_directory / FULL_SIZE_FILE_NAME
    if is_png:
        image.save(path, "PNG", compress_level=3)
    else:
        # Chroma subsampling would blur thin coloured lines.
        path.write_bytes(encode_jpeg(image, quality=95, subsampling="4:4:4"))
    write_variants(image, output_directory)
    return FileProperties("image/png" if is_png else "image/jpeg", image.width, image.height)


def write_page_file(source: BinaryIO, output_directory: Path) -> FileProperties:
    image = decode_image(source, PAGE_LONG_EDGE)
    image.save(output_directory / FULL_SIZE_FILE_NAME, "WEBP", quality=80, method=2)
    return FileProperties("image/webp", image.width, image.height)


def write_cropped_variants(image: Image.Image, output_directory: Path) -> None:
    """Write the centre of a portrait photo, which is all that a landscape frame shows of it."""
    size = (image.width, math.ceil(image.width / CROP_ASPECT_RATIO))
    write_variants(ImageOps.fit(image, size), output_directory, get_cropped_file_name)


def write_variants(
    image: Image.Image,
    output_directory: Path,
    get_name: Callable[[VariantWidth], str] = get_file_name,
) -> None:
    variant = image
    for width in sorted(VariantWidth, reverse=True):
        size = fit_size(image.size, (width, PHOTO_LONG_EDGE))
        variant = variant.resize(size, Image.Resampling.LANCZOS, reducing_gap=2)
        variant.save(output_directory / get_name(width), "WEBP", quality=70, method=2)


FILE_WRITERS: dict[ImageKind, Callable[[BinaryIO, Path], FileProperties]] = {
    ImageKind.PHOTO: write_photo_files,
    ImageKind.LOGO: write_logo_files,
    ImageKind.DRAWING: write_drawing_files,
    ImageKind.PAGE: write_page_file,
}
