"""Conversion of an image drawing, which keeps its resolution and loses its metadata."""

import json
import sys
from dataclasses import asdict
from datetime import timedelta
from pathlib import Path

from corbel.errors import InvalidInputError, UnavailableError
from corbel.media.images import decode_image, encode_jpeg, flatten_transparency
from corbel.media.processing import FileProperties, write_variants
from corbel.schemas import MEGABYTE
from corbel.subprocesses import SubprocessError, run_module_blocking

PNG_SIGNATURE = b"\x89PNG"
MAX_JPEG_EDGE = 65_500
MAX_IN_PROCESS_BYTE_COUNT = MEGABYTE
CONVERSION_TIMEOUT = timedelta(minutes=2)


def convert_drawing_image(path: Path) -> FileProperties:
    """Convert a large image in a subprocess, because its pixels can take a gigabyte. Blocks."""
    if path.stat().st_size <= MAX_IN_PROCESS_BYTE_COUNT:
        return rewrite_image(path)
    try:
        result = json.loads(run_module_blocking(__name__, path, timeout=CONVERSION_TIMEOUT))
    except SubprocessError as error:
        raise UnavailableError("processing_failed", "image conversion did not finish") from error
    if "code" in result:
        raise InvalidInputError(**result)
    return FileProperties(**result)


def rewrite_image(path: Path) -> FileProperties:
    """Replace the image at `path`, and write its variants beside it."""
    with path.open("rb") as source:
        is_png = source.peek().startswith(PNG_SIGNATURE)
        image = flatten_transparency(decode_image(source, MAX_JPEG_EDGE))
    if is_png:
        image.save(path, "PNG", compress_level=3)
    else:
        # Chroma subsampling would blur thin coloured lines.
        path.write_bytes(encode_jpeg(image, quality=95, subsampling="4:4:4"))
    write_variants(image, path.parent)
    return FileProperties("image/png" if is_png else "image/jpeg", image.width, image.height)


if __name__ == "__main__":
    try:
        json.dump(asdict(rewrite_image(Path(sys.argv[1]))), sys.stdout)
    except InvalidInputError as refusal:
        json.dump({"code": refusal.code, "detail": refusal.detail}, sys.stdout)
