import pytest
from PIL import Image

from bench.query_count import count_queries
from dev.approval_requests import create_approval
from dev.fee_requests import create_milestone, create_payment
from dev.snag_requests import create_snag
from tests.drawings.factories import issue_drawing
from tests.factories import build_photo, decode_response_image, encode_image

PAGE_PATHS = ["", "/visits", "/drawings", "/approvals", "/fees"]


def add_records(owner, project, index):
    photo = build_photo()
    owner.create_visit(project, [photo])
    revision = issue_drawing(owner, project, photo, sheetNumber=f"A-{index}")
    create_approval(owner, project, type="drawing", revisionId=revision["id"])
    create_snag(owner, project, photo)
    create_payment(owner, create_milestone(owner, project))


@pytest.fixture
def get_cropped_photo(owner, project, anonymous, link_path):
    def upload_and_view(content):
        [photo_id] = owner.create_visit(project, [content])["photoIds"]
        response = anonymous.get(f"{link_path}/media/{photo_id}?width=400&crop=1")
        return decode_response_image(response)

    return upload_and_view


def test_query_count_does_not_grow_with_the_records(owner, project, settings, link_path):
    owner.patch_json(f"/projects/{project['id']}", showFeesToClient=True)
    paths = [link_path + path for path in PAGE_PATHS]
    add_records(owner, project, 0)
    initial_counts = count_queries(settings, paths)

    for index in range(1, 4):
        add_records(owner, project, index)

    final_counts = count_queries(settings, paths)
    assert final_counts == initial_counts == [9, 2, 3, 2, 3]


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((600, 1000), (400, 300)), ((800, 400), (400, 200)), ((1, 50), (1, 1))],
)
def test_crop_shortens_only_portrait_photos(get_cropped_photo, size, expected_size):
    assert get_cropped_photo(build_photo(size)).size == expected_size


def test_crop_keeps_the_centre(get_cropped_photo):
    photo = Image.new("L", (400, 900), "black")
    photo.paste("white", (0, 280, 400, 620))

    darkest_value, _ = get_cropped_photo(encode_image(photo)).convert("L").getextrema()

    assert darkest_value > 240
