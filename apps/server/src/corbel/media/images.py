"""Decoding of uploaded images into upright sRGB pixels without metadata."""

import math
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from io import BytesIO
from tempfile import SpooledTemporaryFile
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from corbel.errors import InvalidInputError
from corbel.units import MEGABYTE

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "HEIF")
SRGB_PROFILE = ImageCms.createProfile("sRGB")
# A photo from the app is a single strip.
STRIP_PIXEL_COUNT = 2048 * 2048
MAX_SPOOL_MEMORY_BYTE_COUNT = 16 * MEGABYTE
# The Lanczos filter reads this many output rows' worth of source on each side of a row.
LANCZOS_RADIUS = 3

Size = tuple[int, int]

register_heif_opener()
# corbel.media.image_limits applies the limit instead, with an error that names it.
Image.MAX_IMAGE_PIXELS = None


@contextmanager
def translate_decoder_errors() -> Iterator[None]:
    try:
        yield
    except UnidentifiedImageError as error:
        detail = f"file is not an image in one of the formats {', '.join(ACCEPTED_FORMATS)}"
        raise InvalidInputError("unsupported_file", detail) from error
    except (OSError, EOFError, SyntaxError, ValueError, RuntimeError) as error:
        detail = f"image is truncated or corrupt: {error}"
        raise InvalidInputError("damaged_file", detail) from error


def open_image(source: BinaryIO) -> Image.Image:
    """Parse the header of `source`, without decoding its pixels."""
    with translate_decoder_errors():
        return Image.open(source, formats=ACCEPTED_FORMATS)


def decode_image(
    source: BinaryIO, max_long_edge: int, keeps_transparency: bool = False
) -> Image.Image:
    """Return `source` in mode RGB or RGBA, downscaled to at most `max_long_edge` pixels.

    Each Pillow operation copies its input, so the image is converted in strips.
    """
    image = open_image(source)
    size = fit_size(image.size, (max_long_edge, max_long_edge))
    with translate_decoder_errors():
        image.draft(None, size)
        image.load()
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    mode = "RGBA" if keeps_transparency and image.has_transparency_data else "RGB"
    is_single_strip = image.width * image.height <= STRIP_PIXEL_COUNT

    strips = convert_strips(image, size, mode)
    # The generator has the only other reference, and frees the source after its last strip.
    del image
    result = next(strips) if is_single_strip else join_strips(strips, size, mode)

    result.info.clear()
    result.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(result, in_place=True)
    return result


def fit_size(size: Size, max_size: Size) -> Size:
    """Return `size` scaled down to fit in `max_size`."""
    scale = min(1, max_size[0] / size[0], max_size[1] / size[1])
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def convert_strips(image: Image.Image, size: Size, mode: str) -> Iterator[Image.Image]:
    """Yield `image` at `size` in sRGB and `mode`, as horizontal strips from top to bottom."""
    width, height = size
    scale = image.height / height
    margin = math.ceil(LANCZOS_RADIUS * scale) if size != image.size else 0
    row_count = math.ceil(STRIP_PIXEL_COUNT / image.width / scale)
    for top in range(0, height, row_count):
        bottom = min(top + row_count, height)
        source_top, source_bottom = (row * image.height / height for row in (top, bottom))
        crop_top = max(0, math.floor(source_top) - margin)
        crop_bottom = min(image.height, math.ceil(source_bottom) + margin)
        strip = convert_to_8_bit(image.crop((0, crop_top, image.width, crop_bottom)))
        box = (0, source_top - crop_top, image.width, source_bottom - crop_top)
        strip = strip.resize((width, bottom - top), Image.Resampling.LANCZOS, box)
        strip = convert_to_srgb(strip, image.info.get("icc_profile"))
        yield strip.convert(mode) if mode == "RGBA" else flatten_transparency(strip)


def join_strips(strips: Iterator[Image.Image], size: Size, mode: str) -> Image.Image:
    """Spool `strips`, so that their source is freed before the result is allocated."""
    with SpooledTemporaryFile(MAX_SPOOL_MEMORY_BYTE_COUNT) as spool:
        for strip in strips:
            spool.write(strip.tobytes())
        spool.seek(0)
        result = Image.new(mode, size)
        row_count = STRIP_PIXEL_COUNT // result.width
        for top in range(0, result.height, row_count):
            strip_size = (result.width, min(row_count, result.height - top))
            pixels = spool.read(math.prod(strip_size) * len(mode))
            result.paste(Image.frombytes(mode, strip_size, pixels), (0, top))
    return result


def convert_to_8_bit(image: Image.Image) -> Image.Image:
    """Return `image` in mode L, RGB, RGBA or CMYK."""
    if image.mode.startswith("I"):
        # convert() clips 16-bit grey values instead of scaling them.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        return image.convert("RGBA")
    return image if image.mode in ("L", "RGB", "CMYK") else image.convert("RGB")


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    mode = "RGBA" if image.mode == "RGBA" else "RGB"
    if icc_profile:
        # Viewers ignore a corrupt profile, so the user has seen such an image as sRGB.
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), SRGB_PROFILE, image.mode, mode
            )
            return transform.apply(image)
    return image.convert(mode)


def flatten_transparency(image: Image.Image) -> Image.Image:
    if image.mode != "RGBA":
        return image
    background = Image.new("RGB", image.size, "white")
    background.paste(image, mask=image)
    return background


def encode_jpeg(image: Image.Image, quality: int, subsampling: str = "4:2:0") -> bytes:
    """Encode in memory, because Pillow ignores a short write of a JPEG file on a full disk."""
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, subsampling=subsampling)
    return output.getvalue()
