from io import BytesIO

from pypdfium2 import PdfDocument

from dev.drawing_requests import create_drawing, create_revision


def encode_pdf(document):
    output = BytesIO()
    document.save(output)
    return output.getvalue()


def build_blank_pdf(page_count, page_size=(200, 100)):
    document = PdfDocument.new()
    for _ in range(page_count):
        document.new_page(*page_size)
    return encode_pdf(document)


# Narrow pages keep each revision's background preview cheap.
REVISION_A = build_blank_pdf(1, page_size=(400, 20))
REVISION_B = build_blank_pdf(1, page_size=(400, 30))


def issue_drawing(owner, project, content=REVISION_A, **drawing_fields):
    """Create a drawing, and return its first revision."""
    return create_revision(owner, create_drawing(owner, project, **drawing_fields), content)


def build_page_path(revision, page_number=1):
    return f"/drawings/{revision['drawingId']}/revisions/{revision['id']}/pages/{page_number}"


def build_raw_pdf(page=b"<</Type/Page/Parent 2 0 R/MediaBox[0 0 200 100]>>", trailer=b""):
    objects = [b"<</Type/Catalog/Pages 2 0 R>>", b"<</Type/Pages/Kids[3 0 R]/Count 1>>", page]
    body = b"".join(b"%d 0 obj\n%s\nendobj\n" % item for item in enumerate(objects, 1))
    return b"%PDF-1.4\n" + body + b"trailer\n<</Root 1 0 R" + trailer + b">>\n%%EOF\n"


def build_encrypted_pdf():
    key = b"<" + b"ab" * 32 + b">"
    return build_raw_pdf(trailer=b"/Encrypt<</Filter/Standard/V 1/R 2/P -4/O%s/U%s>>" % (key, key))
