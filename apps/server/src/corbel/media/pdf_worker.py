"""The subprocess that runs PDFium, which is not thread-safe. `corbel.media.pdfs` starts it.

It imports nothing else from the package, which keeps its start-up short.
"""

import json
import resource
import sys
from contextlib import suppress

from pypdfium2 import PdfDocument, PdfiumError  # type: ignore[import-untyped]
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY  # type: ignore[import-untyped]

MAX_MEMORY_BYTE_COUNT = 2 * 1024**3


def inspect_document(path: str) -> None:
    try:
        document = PdfDocument(path)
    except PdfiumError as error:
        if error.err_code not in (FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY):
            raise
        json.dump({"is_encrypted": True, "page_count": 0}, sys.stdout)
    else:
        json.dump({"is_encrypted": False, "page_count": len(document)}, sys.stdout)


def render_page(path: str, page_index: str, long_edge: str, max_widths_json: str) -> None:
    document = PdfDocument(path)
    document.init_forms()
    page = document[int(page_index)]
    image = page.render(scale=int(long_edge) / max(page.get_size())).to_pil()
    max_widths: dict[str, int] = json.loads(max_widths_json)
    for output_path, max_width in sorted(max_widths.items(), key=lambda item: -item[1]):
        image.thumbnail((max_width, image.height))
        image.save(output_path, "WEBP", quality=80, method=2)


if __name__ == "__main__":
    # macOS refuses this limit.
    with suppress(ValueError):
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTE_COUNT, MAX_MEMORY_BYTE_COUNT))
    command, *arguments = sys.argv[1:]
    if command == "inspect":
        inspect_document(*arguments)
    else:
        render_page(*arguments)
