from datetime import UTC, datetime, timedelta

import pytest

from dev.api_client import build_visit_body, generate_id
from tests.factories import build_photo
from tests.utilities import get_error


def get_date_at_utc_offset(hour_count):
    return (datetime.now(UTC) + timedelta(hours=hour_count)).date().isoformat()


def test_note_is_stored_as_typed(owner, project):
    note = '  दीवार <b>ठीक</b> 👷🏽‍♀️\n\nمرحبا & "x" '

    assert owner.create_visit(project, note=note)["note"] == note


def test_date_that_has_begun_in_one_time_zone_is_accepted(owner, project):
    date = get_date_at_utc_offset(14)

    assert owner.create_visit(project, date=date)["date"] == date


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"date": get_date_at_utc_offset(40)}, "future"),
        ({"note": "a\0b"}, "NUL"),
        ({"note": "x" * 4001}, "4000"),
        ({"note": " \n"}, "a photo or a note"),
        ({"photoIds": [generate_id() for _ in range(21)]}, "at most 20"),
    ],
)
def test_invalid_visit_is_refused_with_its_cause(owner, project, fields, expected_text):
    response = owner.post("/visits", json=build_visit_body(project, **fields))

    assert response.status_code == 400
    assert expected_text in response.json()["detail"]


def test_edit_cannot_add_a_twenty_first_photo(owner, project):
    visit = owner.create_visit(project, [build_photo()] * 20)
    photo_id = owner.upload_media("visit", visit["id"], build_photo())

    response = owner.patch(f"/visits/{visit['id']}", json={"addPhotoIds": [photo_id]})

    assert get_error(response) == (400, "too_many_photos")


def test_edit_adds_and_removes_photos_in_order(owner, project):
    visit = owner.create_visit(project, [build_photo()] * 2)
    first_id, second_id = visit["photoIds"]
    third_id = owner.upload_media("visit", visit["id"], build_photo())

    edited = owner.patch_json(
        f"/visits/{visit['id']}", addPhotoIds=[third_id], removePhotoIds=[first_id]
    )

    assert edited["photoIds"] == [second_id, third_id]


def replace_photo(owner, visit, replaced_photo_id):
    photo_id = owner.upload_media("visit", visit["id"], build_photo())
    edited = owner.patch_json(
        f"/visits/{visit['id']}",
        addPhotoIds=[photo_id],
        removePhotoIds=[replaced_photo_id],
        photoReplacements=[{"photoId": photo_id, "replacedPhotoId": replaced_photo_id}],
    )
    return photo_id, edited["photoIds"]


def test_replacement_takes_the_index_of_the_replaced_photo(owner, project):
    visit = owner.create_visit(project, [build_photo()] * 2)
    first_id, second_id = visit["photoIds"]

    copy_id, photo_ids = replace_photo(owner, visit, first_id)

    assert photo_ids == [copy_id, second_id]


def test_replacement_of_a_removed_photo_goes_last(owner, project):
    visit = owner.create_visit(project, [build_photo()] * 2)
    first_id, second_id = visit["photoIds"]
    owner.patch_json(f"/visits/{visit['id']}", removePhotoIds=[first_id])

    copy_id, photo_ids = replace_photo(owner, visit, first_id)

    assert photo_ids == [second_id, copy_id]


def test_edit_cannot_remove_a_photo_of_another_visit(owner, project):
    photo_ids = owner.create_visit(project, [build_photo()])["photoIds"]

    owner.patch_json(f"/visits/{owner.create_visit(project)['id']}", removePhotoIds=photo_ids)

    assert owner.get(f"/media/{photo_ids[0]}").status_code == 200


def test_photo_that_was_not_uploaded_is_reported_missing(owner, project):
    response = owner.post("/visits", json=build_visit_body(project, photoIds=[generate_id()]))

    assert get_error(response) == (409, "media_missing")


def test_photo_of_another_visit_cannot_be_attached(owner, project):
    photo_ids = owner.create_visit(project, [build_photo()])["photoIds"]

    response = owner.post("/visits", json=build_visit_body(project, photoIds=photo_ids))

    assert get_error(response) == (400, "media_owner_mismatch")


def test_moving_a_visit_moves_the_last_visit_time(owner, project):
    visit = owner.create_visit(project, date="2026-03-04")

    owner.patch_json(f"/visits/{visit['id']}", projectId=owner.create_project()["id"])

    times = [project["lastVisitAt"] for project in owner.get("/projects").json()]
    assert times == [None, "2026-03-04T00:00:00Z"]
