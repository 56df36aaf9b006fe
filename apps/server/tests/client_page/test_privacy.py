import pytest

from dev.api_client import generate_id
from tests.factories import build_photo

NOTE = "Stair wall is out of plumb"


@pytest.fixture
def visit(owner, project):
    return owner.create_visit(project, [build_photo()], note=NOTE)


@pytest.fixture
def photo_path(visit, link_path):
    return f"{link_path}/media/{visit['photoIds'][0]}"


def hide_visit(owner, visit):
    owner.patch_json(f"/visits/{visit['id']}", visibleToClient=False)


def move_visit(owner, visit):
    owner.patch_json(f"/visits/{visit['id']}", projectId=owner.create_project()["id"])


def delete_visit(owner, visit):
    owner.delete(f"/visits/{visit['id']}")


def remove_photo(owner, visit):
    owner.patch_json(f"/visits/{visit['id']}", removePhotoIds=visit["photoIds"])


def disable_link(owner, visit):
    owner.patch_json(f"/projects/{visit['projectId']}", shareEnabled=False)


def regenerate_link(owner, visit):
    owner.post_json(f"/projects/{visit['projectId']}/share/regenerate")


def delete_project(owner, visit):
    owner.delete(f"/projects/{visit['projectId']}")


VISIT_WITHDRAWALS = [hide_visit, move_visit, delete_visit]
LINK_WITHDRAWALS = [disable_link, regenerate_link, delete_project]


@pytest.mark.parametrize("withdraw", VISIT_WITHDRAWALS)
def test_withdrawn_visit_leaves_the_page(owner, anonymous, visit, link_path, withdraw):
    withdraw(owner, visit)

    html = anonymous.get(link_path).raise_for_status().text

    assert [value for value in (NOTE, visit["id"], *visit["photoIds"]) if value in html] == []


@pytest.mark.parametrize("withdraw", VISIT_WITHDRAWALS + LINK_WITHDRAWALS)
def test_withdrawn_visit_has_no_page_of_its_own(owner, anonymous, visit, link_path, withdraw):
    withdraw(owner, visit)

    assert anonymous.get(f"{link_path}/visits/{visit['id']}").status_code == 404


@pytest.mark.parametrize("withdraw", [*VISIT_WITHDRAWALS, remove_photo, *LINK_WITHDRAWALS])
def test_withdrawn_photo_fails_revalidation(owner, anonymous, visit, photo_path, withdraw):
    etag = anonymous.get(photo_path).headers["ETag"]

    withdraw(owner, visit)

    assert anonymous.get(photo_path, headers={"If-None-Match": etag}).status_code == 404


def test_photo_is_revalidated_on_every_view(anonymous, photo_path):
    assert anonymous.get(photo_path).headers["Cache-Control"] == "private, no-cache"


def test_revalidated_photo_stays_cacheable(anonymous, photo_path):
    etag = anonymous.get(photo_path).headers["ETag"]

    response = anonymous.get(photo_path, headers={"If-None-Match": etag})

    assert response.headers["Cache-Control"] == "private, no-cache"


def test_visible_photo_passes_revalidation(anonymous, photo_path):
    etag = anonymous.get(photo_path).headers["ETag"]

    assert anonymous.get(photo_path, headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize("withdraw", LINK_WITHDRAWALS)
def test_withdrawn_link_looks_like_an_unknown_one(owner, anonymous, visit, link_path, withdraw):
    withdraw(owner, visit)

    assert anonymous.get(link_path).text == anonymous.get("/c/unknown").text


@pytest.mark.parametrize("token", ["unknown", "a" * 32, "%00"])
def test_unknown_link_is_no_longer_active(anonymous, token):
    response = anonymous.get(f"/c/{token}")

    assert response.status_code == 404
    assert "Link no longer active" in response.text


def test_photo_uploaded_for_an_unsent_edit_is_not_served(owner, anonymous, visit, link_path):
    photo_id = owner.upload_media("visit", visit["id"], build_photo())

    assert anonymous.get(f"{link_path}/media/{photo_id}").status_code == 404


def test_remote_url_needs_the_bearer_token(owner, anonymous):
    remote_url = owner.post_media("visit", generate_id(), build_photo()).json()["remoteUrl"]

    assert anonymous.get(remote_url).status_code == 401


def test_page_is_neither_stored_indexed_nor_referred(anonymous, link_path):
    headers = anonymous.get(link_path).headers

    names = ["Cache-Control", "X-Robots-Tag", "Referrer-Policy", "Set-Cookie"]
    assert [headers.get(name) for name in names] == [
        "no-store",
        "noindex, nofollow",
        "no-referrer",
        None,
    ]


def test_page_forbids_third_party_content(anonymous, link_path):
    policy = anonymous.get(link_path).headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none'; img-src 'self'; script-src 'self';")


@pytest.mark.usefixtures("visit")
def test_link_preview_shows_only_the_logo(owner, anonymous, link_path, settings):
    logo_id = owner.upload_media("studioLogo", owner.studio["id"], build_photo())

    lines = anonymous.get(link_path).text.splitlines()

    logo_url = f"{settings.public_url}{link_path}/media/{logo_id}"
    assert [line for line in lines if "og:image" in line] == [
        f'<meta property="og:image" content="{logo_url}">'
    ]
