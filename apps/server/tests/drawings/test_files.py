import pytest
from PIL import ExifTags, Image
from pypdfium2 import PdfDocument

from corbel.drawings.previews import render_pending_previews
from dev.api_client import generate_id
from dev.seed.demo_media import read_drawing
from tests.drawings.factories import (
    REVISION_A,
    build_blank_pdf,
    build_encrypted_pdf,
    build_raw_pdf,
    encode_pdf,
    issue_drawing,
)
from tests.factories import decode_response_image, encode_image
from tests.utilities import get_error, wait_until

LARGE_PNG = encode_image(Image.new("RGB", (2000, 1500)), "PNG", compress_level=0)
REFUSED_FILES = {
    "truncated large image": (LARGE_PNG[:-500_000], "damaged_file"),
    "password": (build_encrypted_pdf(), "password_protected"),
    "truncated": (REVISION_A[: len(REVISION_A) // 2], "damaged_file"),
    "truncated update": (REVISION_A + b"\n99 0 obj\n<</Length", "damaged_file"),
    "corrupt": (b"%PDF-1.7\nnot a document\n%%EOF", "damaged_file"),
    "501 pages": (build_blank_pdf(501), "too_many_pages"),
    "dwg": (b"AC1032" + bytes(200), "unsupported_file"),
    "zip of pdfs": (b"PK\x03\x04" + REVISION_A, "unsupported_file"),
    "empty": (b"", "empty_file"),
}


def download_thumbnail(owner, revision):
    assert wait_until(lambda: owner.list_records("drawingRevision")[0]["hasPreview"], timeout=60)
    return decode_response_image(owner.get(revision["fileUrl"], params={"width": 400}))


def count_tasks_after_retry(database, run_job, revision):
    query = "UPDATE preview_tasks SET next_attempt_at = now() WHERE revision_id = %s"
    run_job(render_pending_previews)
    return database.execute(query, [revision["id"]]).rowcount


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_bad_file_is_refused_with_its_cause(owner, name):
    content, expected_code = REFUSED_FILES[name]

    response = owner.post_media("drawingRevision", generate_id(), content)

    assert get_error(response) == (400, expected_code)


def test_pdf_with_padding_after_its_end_is_stored_unchanged(owner, project):
    content = REVISION_A + bytes(4096)

    assert owner.get(issue_drawing(owner, project, content)["fileUrl"]).content == content


def test_thumbnail_shows_the_first_page_with_its_rotation(owner, project):
    document = PdfDocument(read_drawing("A-101 Ground Floor Plan Rev A"))
    document[0].set_rotation(90)
    document.new_page(200, 100)

    thumbnail = download_thumbnail(owner, issue_drawing(owner, project, encode_pdf(document)))

    assert thumbnail.size == pytest.approx((400, 566), abs=2)
    assert thumbnail.convert("L").getextrema() == pytest.approx((0, 255), abs=60)


def test_sheet_that_cannot_be_rendered_leaves_the_queue_and_stays_downloadable(
    owner, project, anonymous, link_path, database, run_job
):
    content = build_raw_pdf(page=b"null")
    revision = issue_drawing(owner, project, content)

    assert wait_until(lambda: count_tasks_after_retry(database, run_job, revision) == 0)
    assert owner.list_records("drawingRevision")[0]["hasPreview"] is False
    assert anonymous.get(f"{link_path}/media/{revision['mediaId']}").content == content


def test_task_of_a_deleted_drawing_leaves_the_queue(owner, project, database, run_job):
    revision = issue_drawing(owner, project)

    owner.delete(f"/drawings/{revision['drawingId']}")

    assert wait_until(lambda: count_tasks_after_retry(database, run_job, revision) == 0)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_image_keeps_its_format_and_resolution(owner, project, image_format):
    content = encode_image(Image.new("RGB", (5000, 300), "white"), image_format)

    image = decode_response_image(owner.get(issue_drawing(owner, project, content)["fileUrl"]))

    assert (image.format, image.size) == (image_format, (5000, 300))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_image_loses_its_gps_tags(owner, project, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    content = encode_image(Image.new("RGB", (64, 48), "white"), image_format, exif=exif)

    image = decode_response_image(owner.get(issue_drawing(owner, project, content)["fileUrl"]))

    assert dict(image.getexif()) == {}


def test_large_image_keeps_its_resolution(owner, project):
    revision = issue_drawing(owner, project, LARGE_PNG)

    assert decode_response_image(owner.get(revision["fileUrl"])).size == (2000, 1500)
