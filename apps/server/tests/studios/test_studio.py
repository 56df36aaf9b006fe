import pytest
from PIL import Image

from dev.api_client import generate_id
from tests.factories import build_photo, decode_response_image, encode_image, generate_email
from tests.utilities import get_error

STUDIO_FIELDS = {"name": "Renamed", "currency": "USD", "timeZone": "UTC"}


def test_creator_becomes_the_owner(owner):
    assert owner.get("/auth/session").json()["member"]["role"] == "owner"


def test_repeated_create_returns_the_stored_studio(owner):
    assert owner.post_json("/studio", id=owner.studio["id"], **STUDIO_FIELDS) == owner.studio


def test_member_cannot_create_a_second_studio(owner):
    response = owner.post("/studio", json={"id": generate_id(), **STUDIO_FIELDS})

    assert get_error(response) == (409, "already_member")


def test_account_without_a_studio_has_no_projects(anonymous, mailer):
    anonymous.sign_in(mailer, generate_email())

    assert get_error(anonymous.get("/projects")) == (404, "studio_required")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "x" * 81),
        ("name", None),
        ("currency", "ZZZ"),
        ("timeZone", "Mars"),
        ("contactPhone", "call me"),
        ("contactEmail", "studio"),
    ],
)
def test_invalid_field_is_named(owner, field, value):
    response = owner.patch("/studio", json={field: value})

    assert response.status_code == 400
    assert field in response.json()["detail"]


def test_logo_keeps_its_transparency(owner):
    logo = encode_image(Image.new("RGBA", (40, 20), (200, 0, 0, 0)), "PNG")
    owner.upload_media("studioLogo", owner.studio["id"], logo)

    image = decode_response_image(owner.get(owner.get("/studio").json()["logoUrl"]))

    assert image.getpixel((0, 0))[3] == 0


def test_replaced_logo_is_no_longer_served(owner):
    previous_logo_id = owner.upload_media("studioLogo", owner.studio["id"], build_photo())

    owner.upload_media("studioLogo", owner.studio["id"], build_photo())

    assert owner.get(f"/media/{previous_logo_id}").status_code == 404


def test_time_zone_matches_in_any_case(create_owner):
    assert create_owner(timeZone="asia/kolkata").studio["timeZone"] == "Asia/Kolkata"
