from datetime import UTC, datetime, timedelta

import pytest

from dev.snag_requests import close_snag, create_snag
from tests.factories import build_photo
from tests.utilities import get_error

PHOTO = build_photo()
SITE_TIME = "2025-03-04T10:30:00Z"


@pytest.fixture
def snag(owner, project):
    return create_snag(owner, project, PHOTO)


@pytest.fixture
def reopened_snag(owner, snag):
    close_snag(owner, snag, PHOTO)
    return owner.post_json(f"/snags/{snag['id']}/reopen")


def test_close_needs_an_after_photo(owner, snag):
    response = owner.post(f"/snags/{snag['id']}/close", json={"photoIds": []})

    assert get_error(response) == (400, "after_photo_required")


def test_before_photo_is_not_an_after_photo(owner, snag):
    response = owner.post(f"/snags/{snag['id']}/close", json={"photoIds": snag["photoIds"]})

    assert get_error(response) == (400, "media_owner_mismatch")


def test_close_records_the_time_on_site(owner, snag):
    closed = close_snag(owner, snag, PHOTO, closedAt="2025-03-04T16:00:00+05:30")

    assert (closed["status"], closed["closedAt"]) == ("closed", SITE_TIME)


def test_close_from_a_clock_that_is_ahead_gets_the_current_time(owner, snag):
    start_time = datetime.now(UTC)

    closed = close_snag(owner, snag, PHOTO, closedAt=(start_time + timedelta(days=2)).isoformat())

    assert start_time <= datetime.fromisoformat(closed["closedAt"]) <= datetime.now(UTC)


def test_second_close_keeps_both_photos_and_the_first_time(owner, snag):
    close_snag(owner, snag, PHOTO, closedAt=SITE_TIME)

    closed = close_snag(owner, snag, PHOTO)

    assert (len(closed["afterPhotoIds"]), closed["closedAt"]) == (2, SITE_TIME)


def test_repeated_close_changes_nothing(owner, snag):
    closed = close_snag(owner, snag, PHOTO)

    assert owner.post_json(f"/snags/{snag['id']}/close", photoIds=closed["afterPhotoIds"]) == closed


def test_reopen_clears_the_closing_time(reopened_snag):
    assert (reopened_snag["status"], reopened_snag["closedAt"]) == ("open", None)


def test_reopen_keeps_the_photos(owner, reopened_snag):
    photo_ids = reopened_snag["photoIds"] + reopened_snag["afterPhotoIds"]

    assert [owner.get(f"/media/{photo_id}").status_code for photo_id in photo_ids] == [200, 200]


def test_closing_again_needs_a_new_after_photo(owner, reopened_snag):
    body = {"photoIds": reopened_snag["afterPhotoIds"]}

    response = owner.post(f"/snags/{reopened_snag['id']}/close", json=body)

    assert get_error(response) == (400, "after_photo_required")


def test_photo_of_the_latest_close_comes_first(owner, reopened_snag):
    closed = close_snag(owner, reopened_snag, PHOTO)

    assert closed["afterPhotoIds"][1:] == reopened_snag["afterPhotoIds"]


def test_replayed_close_does_not_undo_a_reopen(owner, snag):
    request = {
        "json": {"photoIds": [owner.upload_media("snagAfter", snag["id"], PHOTO)]},
        "headers": {"Idempotency-Key": "close"},
    }
    owner.post(f"/snags/{snag['id']}/close", **request).raise_for_status()
    owner.post_json(f"/snags/{snag['id']}/reopen")

    assert owner.post(f"/snags/{snag['id']}/close", **request).json()["status"] == "open"
