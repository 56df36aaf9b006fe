from functools import partial

import pytest

from dev.api_client import generate_id
from dev.snag_requests import close_snag, create_snag, prepare_snag_body
from tests.factories import build_photo
from tests.utilities import get_error, run_concurrently

PHOTO = build_photo()


def test_numbers_count_within_each_project(owner, project):
    projects = [project, project, owner.create_project()]

    assert [create_snag(owner, target, PHOTO)["number"] for target in projects] == [1, 2, 1]


def test_number_of_a_deleted_snag_is_not_reused(owner, project):
    owner.delete(f"/snags/{create_snag(owner, project, PHOTO)['id']}").raise_for_status()

    assert create_snag(owner, project, PHOTO)["number"] == 2


def test_repeated_create_uses_one_number(owner, project):
    body = prepare_snag_body(owner, project, PHOTO)
    owner.post_json("/snags", **body)
    owner.post_json("/snags", **body)

    assert create_snag(owner, project, PHOTO)["number"] == 2


def test_concurrent_creates_get_distinct_numbers(owner, project):
    bodies = [prepare_snag_body(owner, project, PHOTO) for _ in range(4)]

    snags = run_concurrently(*(partial(owner.post_json, "/snags", **body) for body in bodies))

    assert sorted(snag["number"] for snag in snags) == [1, 2, 3, 4]


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"description": " \n"}, "description"),
        ({"description": "x" * 4001}, "4000"),
        ({"contractorName": ""}, "contractorName"),
        ({"location": "a\0b"}, "NUL"),
        ({"dueDate": "2027-02-30"}, "dueDate"),
        ({"photoIds": []}, "needs a photo"),
        ({"photoIds": [generate_id() for _ in range(6)]}, "at most 5"),
        ({"pin": {"revisionId": generate_id(), "pageNumber": 0, "x": 0, "y": 0}}, "pageNumber"),
        ({"pin": {"revisionId": generate_id(), "pageNumber": 1, "x": 1.1, "y": 0}}, "pin.x"),
    ],
)
def test_invalid_snag_is_refused_with_its_cause(owner, project, fields, expected_text):
    response = owner.post("/snags", json=prepare_snag_body(owner, project, PHOTO, **fields))

    assert response.status_code == 400
    assert expected_text in response.json()["detail"]


def test_edit_clears_optional_fields(owner, project):
    previous = {"location": "Hall", "contractorContact": "12345", "dueDate": "2027-01-12"}
    snag = create_snag(owner, project, PHOTO, **previous)

    edited = owner.patch_json(
        f"/snags/{snag['id']}",
        location=" ",
        contractorContact=None,
        dueDate=None,
        previous=previous,
    )

    assert [edited[name] for name in previous] == [None, None, None]


def test_edit_cannot_remove_the_last_photo(owner, project):
    snag = create_snag(owner, project, PHOTO)

    response = owner.patch(f"/snags/{snag['id']}", json={"removePhotoIds": snag["photoIds"]})

    assert get_error(response) == (400, "snag_photo_required")


def test_edit_cannot_add_a_sixth_photo(owner, project):
    snag = create_snag(owner, project, PHOTO)
    photo_ids = [owner.upload_media("snagBefore", snag["id"], PHOTO) for _ in range(5)]

    response = owner.patch(f"/snags/{snag['id']}", json={"addPhotoIds": photo_ids})

    assert get_error(response) == (400, "too_many_photos")


def test_project_delete_removes_its_snags_and_counter(owner, project, database):
    create_snag(owner, project, PHOTO)

    owner.delete(f"/projects/{project['id']}").raise_for_status()

    query = "SELECT * FROM snag_counters WHERE project_id = %s"
    assert owner.list_records("snag") == []
    assert database.execute(query, [project["id"]]).fetchall() == []


def test_studio_row_delete_cascades_to_snags(owner, project, database):
    snag = create_snag(owner, project, PHOTO)

    database.execute("DELETE FROM studios WHERE id = %s", [owner.studio["id"]])

    assert database.execute("SELECT * FROM snags WHERE id = %s", [snag["id"]]).fetchall() == []


def test_client_page_has_no_snag_details(owner, project, anonymous, link_path):
    snag = create_snag(owner, project, PHOTO, location="Pantry", contractorContact="7700 900101")
    private_fields = ["id", "description", "location", "contractorName", "contractorContact"]
    private_values = [snag[name] for name in private_fields] + snag["photoIds"]

    html = anonymous.get(link_path).text

    assert "0 of 1 fixed" in html
    assert [value for value in private_values if value in html] == []


@pytest.mark.parametrize("field_name", ["photoIds", "afterPhotoIds"])
def test_client_link_serves_no_snag_photo(owner, project, anonymous, link_path, field_name):
    snag = close_snag(owner, create_snag(owner, project, PHOTO), PHOTO)

    assert anonymous.get(f"{link_path}/media/{snag[field_name][0]}").status_code == 404
