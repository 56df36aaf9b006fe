"""Storage of a drawing's file: a PDF byte for byte, or an image at its own resolution."""

import shutil
from pathlib import Path
from typing import BinaryIO

from corbel.errors import InvalidInputError
from corbel.media.drawing_images import convert_drawing_image
from corbel.media.pdfs import PDF_MIME, validate_pdf
from corbel.media.processing import FileProperties, Processor
from corbel.media.storage import FULL_SIZE_FILE_NAME
from corbel.schemas import MEGABYTE

# PDF readers accept a signature anywhere in the first kilobyte.
HEADER_BYTE_COUNT = 1024
PDF_SIGNATURE = b"%PDF-"
ZIP_SIGNATURE = b"PK\x03\x04"


def write_drawing_files(source: BinaryIO, output_directory: Path) -> FileProperties:
    path = output_directory / FULL_SIZE_FILE_NAME
    header = source.read(HEADER_BYTE_COUNT)
    with path.open("wb") as output:
        output.write(header)
        shutil.copyfileobj(source, output)

    if PDF_SIGNATURE in header and not header.startswith(ZIP_SIGNATURE):
        return FileProperties(PDF_MIME, width=0, height=0, page_count=validate_pdf(path))
    try:
        return convert_drawing_image(path)
    except InvalidInputError as error:
        if error.code != "unsupported_file":
            raise
        detail = f"unsupported type: file is not a PDF, and {error.detail}"
        raise InvalidInputError(error.code, detail) from error


DRAWING_PROCESSOR = Processor(200 * MEGABYTE, write_drawing_files)
