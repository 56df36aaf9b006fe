import pytest

from dev.snag_requests import create_snag
from tests.factories import build_photo
from tests.snags.factories import create_pin
from tests.utilities import get_error

PHOTO = build_photo()


@pytest.fixture
def pin(owner, project):
    return create_pin(owner, project)


@pytest.fixture
def snag_path(owner, project, pin):
    return f"/snags/{create_snag(owner, project, PHOTO, pin=pin)['id']}"


def delete_drawing(owner):
    owner.delete(f"/drawings/{owner.list_records('drawing')[0]['id']}").raise_for_status()


def test_pin_is_stored_exactly(owner, pin, snag_path):
    assert owner.list_records("snag")[0]["pin"] == pin


def test_edit_moves_the_pin(owner, pin, snag_path):
    edited = owner.patch_json(snag_path, pin=pin | {"x": 1}, previous={"pin": pin})

    assert edited["pin"] == pin | {"x": 1}


def test_edit_removes_the_pin(owner, pin, snag_path):
    assert owner.patch_json(snag_path, pin=None, previous={"pin": pin})["pin"] is None


def test_edit_of_another_field_keeps_the_pin(owner, pin, snag_path):
    assert owner.patch_json(snag_path, location="Hall")["pin"] == pin


def test_concurrent_pin_moves_conflict(owner, pin, snag_path):
    owner.patch_json(snag_path, pin=pin | {"x": 0.5}, previous={"pin": pin})

    response = owner.patch(snag_path, json={"pin": pin | {"x": 0.9}, "previous": {"pin": pin}})

    assert get_error(response) == (409, "edit_conflict")


def test_drawing_delete_keeps_the_snag_without_its_pin(owner, snag_path):
    delete_drawing(owner)

    assert [snag["pin"] for snag in owner.list_records("snag")] == [None]


def test_drawing_delete_sends_the_unpinned_snag_to_phones(owner, snag_path):
    cursor = owner.get("/sync").json()["cursor"]

    delete_drawing(owner)

    changes = owner.get("/sync", params={"cursor": cursor}).json()["changes"]
    assert [change["record"]["pin"] for change in changes if change["type"] == "snag"] == [None]


def test_pin_beyond_the_last_page_is_dropped(owner, project, pin):
    assert create_snag(owner, project, PHOTO, pin=pin | {"pageNumber": 2})["pin"] is None


def test_replacing_the_pin_of_a_deleted_drawing_is_no_conflict(owner, project, pin, snag_path):
    delete_drawing(owner)
    new_pin = create_pin(owner, project)

    assert owner.patch_json(snag_path, pin=new_pin, previous={"pin": pin})["pin"] == new_pin


def test_pin_on_a_deleted_revision_is_dropped(owner, project, pin):
    delete_drawing(owner)

    assert create_snag(owner, project, PHOTO, pin=pin)["pin"] is None


def test_pin_from_another_project_is_dropped(owner, pin):
    assert create_snag(owner, owner.create_project(), PHOTO, pin=pin)["pin"] is None


def test_project_with_a_pinned_snag_is_deleted(owner, project, snag_path):
    assert owner.delete(f"/projects/{project['id']}").status_code == 204
