import pytest
from PIL import Image, ImageOps
from pypdfium2 import PdfDocument, raw

from corbel.media.cleanup import purge_deleted_media
from tests.drawings.factories import build_page_path, build_raw_pdf, encode_pdf, issue_drawing
from tests.factories import build_photo, decode_response_image, encode_image
from tests.utilities import get_error, wait_until


def build_marked_pdf(rotation=0, crop_box=(0, 0, 400, 100)):
    """Return a PDF whose second page has a mark 10% across and 20% down, before `rotation`."""
    document = PdfDocument.new()
    document.new_page(100, 100)
    page = document.new_page(400, 100)
    mark = raw.FPDFPageObj_CreateNewRect(38, 78, 4, 4)
    raw.FPDFPageObj_SetFillColor(mark, 0, 0, 0, 255)
    raw.FPDFPath_SetDrawMode(mark, raw.FPDF_FILLMODE_WINDING, False)
    raw.FPDFPage_InsertObject(page, mark)
    page.gen_content()
    page.set_cropbox(*crop_box)
    page.set_rotation(rotation)
    return encode_pdf(document)


def find_mark(image):
    """Return the mark's centre in a pin's coordinates."""
    mask = ImageOps.invert(image.convert("L")).point(lambda value: value > 128)
    left, top, right, bottom = mask.getbbox()
    return (left + right) / 2 / image.width, (top + bottom) / 2 / image.height


def download_page(owner, project, content, page_number=1):
    revision = issue_drawing(owner, project, content)
    return decode_response_image(owner.get(build_page_path(revision, page_number)))


@pytest.fixture
def revision(owner, project):
    return issue_drawing(owner, project, build_photo())


@pytest.fixture
def cached_path(owner, revision, settings):
    owner.get(build_page_path(revision)).raise_for_status()
    return next(settings.media_directory.glob(f"*/{revision['mediaId']}/page-1.webp"))


@pytest.mark.parametrize(
    ("rotation", "expected_size", "expected_point"),
    [
        (0, (4096, 1024), (0.1, 0.2)),
        (90, (1024, 4096), (0.8, 0.1)),
        (180, (4096, 1024), (0.9, 0.8)),
        (270, (1024, 4096), (0.2, 0.9)),
    ],
)
def test_pin_coordinates_follow_the_rotated_page(
    owner, project, rotation, expected_size, expected_point
):
    image = download_page(owner, project, build_marked_pdf(rotation), page_number=2)

    assert image.size == expected_size
    assert find_mark(image) == pytest.approx(expected_point, abs=0.001)


def test_pin_coordinates_follow_the_crop_box(owner, project):
    content = build_marked_pdf(crop_box=(20, 50, 220, 100))

    image = download_page(owner, project, content, page_number=2)

    assert find_mark(image) == pytest.approx((0.1, 0.4), abs=0.001)


@pytest.mark.parametrize(
    ("size", "expected_size"), [((64, 48), (64, 48)), ((8192, 64), (4096, 32))]
)
def test_image_drawing_is_a_page_of_at_most_4096_pixels(owner, project, size, expected_size):
    assert download_page(owner, project, build_photo(size)).size == expected_size


def test_image_drawing_of_several_megabytes_is_a_page(owner, project):
    content = encode_image(Image.effect_noise((5120, 320), sigma=100), "PNG")

    assert download_page(owner, project, content).size == (4096, 256)


def test_page_is_rendered_once(owner, revision, cached_path):
    cached_path.write_bytes(b"cached")

    assert owner.get(build_page_path(revision)).content == b"cached"


def test_drawing_delete_removes_its_page_images(owner, revision, cached_path, run_job):
    owner.delete(f"/drawings/{revision['drawingId']}").raise_for_status()
    run_job(purge_deleted_media)

    assert owner.get(build_page_path(revision)).status_code == 404
    assert wait_until(lambda: not cached_path.exists())


def test_page_needs_the_bearer_token(anonymous, revision):
    assert anonymous.get(build_page_path(revision)).status_code == 401


@pytest.mark.parametrize("page_number", [0, 2])
def test_page_outside_the_revision_is_not_found(owner, revision, page_number):
    assert get_error(owner.get(build_page_path(revision, page_number))) == (404, "not_found")


def test_corrupt_page_is_refused(owner, project):
    revision = issue_drawing(owner, project, build_raw_pdf(page=b"null"))

    assert get_error(owner.get(build_page_path(revision))) == (400, "damaged_file")
