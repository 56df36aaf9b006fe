"""The limits on an image's dimensions, which are checked before its pixels are decoded."""

from PIL import Image

from corbel.errors import InvalidInputError
from corbel.media.processing import MAX_JPEG_EDGE, ImageKind

MAX_PHOTO_MEGAPIXELS = 110
# An A0 sheet at 300 dpi has 139.5 megapixels.
MAX_DRAWING_MEGAPIXELS = 140
# The decoders of progressive JPEG, WebP, AVIF and HEIC need up to three times the memory.
MAX_BUFFERED_MEGAPIXELS = 50
# MPO is a JPEG followed by more frames, such as a phone camera's gain map.
JPEG_AND_PNG_FORMATS = ("JPEG", "MPO", "PNG")


def get_max_megapixels(image: Image.Image, kind: ImageKind) -> int:
    if image.format not in JPEG_AND_PNG_FORMATS or image.info.get("progressive"):
        return MAX_BUFFERED_MEGAPIXELS
    is_photo = kind in (ImageKind.PHOTO, ImageKind.LOGO)
    return MAX_PHOTO_MEGAPIXELS if is_photo else MAX_DRAWING_MEGAPIXELS


def check_dimensions(image: Image.Image, kind: ImageKind) -> None:
    max_megapixels = get_max_megapixels(image, kind)
    if image.width * image.height > max_megapixels * 1_000_000:
        limit = f"{max_megapixels} megapixels"
    elif max(image.size) > MAX_JPEG_EDGE:
        limit = f"{MAX_JPEG_EDGE} pixels per edge"
    else:
        return
    encoding = f"progressive {image.format}" if image.info.get("progressive") else image.format
    detail = f"{encoding} {kind} size={image.width}x{image.height} exceeds the limit of {limit}"
    raise InvalidInputError("too_many_pixels", detail)
