"""Decoding of uploaded images into upright sRGB pixels without metadata."""

import math
from contextlib import suppress
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from corbel.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "HEIF")
MAX_MEGAPIXELS = 110
SRGB_PROFILE = ImageCms.createProfile("sRGB")

register_heif_opener()
# check_pixel_count applies the limit instead, with an error that names it.
Image.MAX_IMAGE_PIXELS = None


def decode_image(source: BinaryIO, max_long_edge: int) -> Image.Image:
    """Return `source` as an RGB or RGBA image, downscaled to at most `max_long_edge` pixels."""
    try:
        image: Image.Image = Image.open(source, formats=ACCEPTED_FORMATS)
        check_pixel_count(image)
        scale = min(1, max_long_edge / max(image.size))
        image.draft(None, (math.ceil(image.width * scale), math.ceil(image.height * scale)))
        image.load()
        ImageOps.exif_transpose(image, in_place=True)
    except UnidentifiedImageError as error:
        detail = f"file is not an image in one of the formats {', '.join(ACCEPTED_FORMATS)}"
        raise InvalidInputError("unsupported_file", detail) from error
    except (OSError, EOFError, SyntaxError, ValueError, RuntimeError) as error:
        raise InvalidInputError(
            "damaged_file", f"image is truncated or corrupt: {error}"
        ) from error

    icc_profile = image.info.get("icc_profile")
    image = convert_to_8_bit(image)
    image.thumbnail((max_long_edge, max_long_edge), Image.Resampling.LANCZOS)
    image = convert_to_srgb(image, icc_profile)
    image.info.clear()
    return image


def check_pixel_count(image: Image.Image) -> None:
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        size = f"{image.width}x{image.height}"
        detail = f"image size={size} exceeds the limit of {MAX_MEGAPIXELS} megapixels"
        raise InvalidInputError("too_many_pixels", detail)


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
