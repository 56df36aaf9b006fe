"""Storage of a drawing's file: a PDF byte for byte, or an image at its own resolution."""

import shutil
from pathlib import Path
from typing import BinaryIO

from corbel.errors import InvalidInputError
from corbel.media.images import decode_image, flatten_transparency
from corbel.media.pdfs import PDF_MIME, validate_pdf
from corbel.media.processing import FileProperties, Processor, write_variants
from corbel.media.storage import FULL_SIZE_FILE_NAME
from corbel.schemas import MEGABYTE

# PDF readers accept a signature anywhere in the first kilobyte.
HEADER_BYTE_COUNT = 1024
PDF_SIGNATURE = b"%PDF-"
PNG_SIGNATURE = b"\x89PNG"
ZIP_SIGNATURE = b"PK\x03\x04"
MAX_JPEG_EDGE = 65_500


def write_drawing_files(source: BinaryIO, output_directory: Path) -> FileProperties:
    header = source.read(HEADER_BYTE_COUNT)
    source.seek(0)
    if PDF_SIGNATURE in header and not header.startswith(ZIP_SIGNATURE):
        return write_pdf_file(source, output_directory)
    try:
        return write_image_files(source, output_directory, header.startswith(PNG_SIGNATURE))
    except InvalidInputError as error:
        if error.code != "unsupported_file":
            raise
        detail = f"unsupported type: file is not a PDF, and {error.detail}"
        raise InvalidInputError(error.code, detail) from error


def write_pdf_file(source: BinaryIO, output_directory: Path) -> FileProperties:
    path = output_directory / FULL_SIZE_FILE_NAME
    with path.open("wb") as output:
        shutil.copyfileobj(source, output)
    return FileProperties(PDF_MIME, width=0, height=0, page_count=validate_pdf(path))


def write_image_files(source: BinaryIO, output_directory: Path, is_png: bool) -> FileProperties:
    image = flatten_transparency(decode_image(source, MAX_JPEG_EDGE))
    path = output_directory / FULL_SIZE_FILE_NAME
    if is_png:
        image.save(path, "PNG", compress_level=3)
    else:
        # Chroma subsampling would blur thin coloured lines.
        image.save(path, "JPEG", quality=95, subsampling="4:4:4")
    write_variants(image, output_directory)
    return FileProperties("image/png" if is_png else "image/jpeg", image.width, image.height)


DRAWING_PROCESSOR = Processor(200 * MEGABYTE, write_drawing_files)
