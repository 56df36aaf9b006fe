"""Storage of a drawing's file: a PDF byte for byte, or an image at its own resolution."""

from pathlib import Path

import aiofiles

from corbel.errors import InvalidInputError
from corbel.media.image_conversion import convert_image
from corbel.media.pdfs import PDF_MIME, validate_pdf
from corbel.media.processing import FileProperties, ImageKind

# PDF readers accept a signature anywhere in the first kilobyte.
HEADER_BYTE_COUNT = 1024
PDF_SIGNATURE = b"%PDF-"
ZIP_SIGNATURE = b"PK\x03\x04"


async def process_drawing_file(path: Path) -> FileProperties:
    """Validate the PDF at `path`, or replace the image there and write its variants beside it."""
    async with aiofiles.open(path, "rb") as file:
        header = await file.read(HEADER_BYTE_COUNT)
    if PDF_SIGNATURE in header and not header.startswith(ZIP_SIGNATURE):
        return FileProperties(PDF_MIME, width=0, height=0, page_count=await validate_pdf(path))
    try:
        return await convert_image(ImageKind.DRAWING, path, path.parent)
    except InvalidInputError as error:
        if error.code != "unsupported_file":
            raise
        detail = f"unsupported type: file is not a PDF, and {error.detail}"
        raise InvalidInputError(error.code, detail) from error
