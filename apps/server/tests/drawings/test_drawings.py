import pytest

from dev.drawing_requests import (
    build_drawing_body,
    create_drawing,
    create_revision,
    upload_revision_file,
)
from tests.drawings.factories import REVISION_A, REVISION_B, build_blank_pdf
from tests.factories import build_photo
from tests.utilities import get_error, run_concurrently


@pytest.fixture
def drawing(owner, project):
    return create_drawing(owner, project, sheetNumber="A-101", title="Ground Floor Plan")


def post_revision(owner, drawing, body):
    return owner.post(f"/drawings/{drawing['id']}/revisions", json=body)


def list_current_labels(owner):
    revisions = owner.list_records("drawingRevision")
    return [revision["label"] for revision in revisions if revision["supersededAt"] is None]


def test_new_revision_supersedes_the_previous_one(owner, drawing):
    create_revision(owner, drawing, REVISION_A)

    revision = create_revision(owner, drawing, REVISION_B, label="B")

    assert list_current_labels(owner) == ["B"]
    assert owner.list_records("drawing")[0]["currentRevisionId"] == revision["id"]


def test_revision_stores_its_page_count(owner, drawing):
    assert create_revision(owner, drawing, build_blank_pdf(4))["pageCount"] == 4


@pytest.mark.parametrize(
    ("sheet_number", "title"),
    [("A-101", " ground  FLOOR\u00a0plan "), ("a101", "GroundFloor Plan")],
)
def test_same_drawing_in_another_spelling_is_refused(owner, project, drawing, sheet_number, title):
    body = build_drawing_body(project, sheetNumber=sheet_number, title=title)

    assert get_error(owner.post("/drawings", json=body)) == (409, "drawing_exists")


def test_same_title_under_other_sheet_numbers_is_another_drawing(owner, project, drawing):
    for sheet_number in ("A1.01", "A10.1", " "):
        create_drawing(owner, project, sheetNumber=sheet_number)

    sheet_numbers = [record["sheetNumber"] for record in owner.list_records("drawing")]
    assert sheet_numbers == ["A-101", "A1.01", "A10.1", None]


def test_rename_to_another_drawings_name_is_refused(owner, project, drawing):
    roof_plan = create_drawing(owner, project, title="Roof Plan")

    response = owner.patch(f"/drawings/{roof_plan['id']}", json={"title": "ground floor plan"})

    assert get_error(response) == (409, "drawing_exists")


def test_rename_can_clear_the_sheet_number(owner, drawing):
    assert owner.patch_json(f"/drawings/{drawing['id']}", sheetNumber="")["sheetNumber"] is None


def test_stale_revision_does_not_replace_a_newer_one(owner, drawing):
    first = create_revision(owner, drawing, build_photo())
    create_revision(owner, drawing, build_photo(), label="C")
    body = upload_revision_file(owner, build_photo(), label="B", expectedRevisionId=first["id"])

    assert get_error(post_revision(owner, drawing, body)) == (409, "revision_conflict")
    assert list_current_labels(owner) == ["C"]


def test_one_of_two_simultaneous_first_revisions_is_accepted(owner, drawing):
    bodies = [upload_revision_file(owner, build_photo(), expectedRevisionId=None) for _ in "AB"]

    responses = run_concurrently(
        *(lambda body=body: post_revision(owner, drawing, body) for body in bodies)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_replayed_revision_does_not_become_current_again(owner, drawing):
    body = upload_revision_file(owner, build_photo(), expectedRevisionId=None)
    post_revision(owner, drawing, body)
    create_revision(owner, drawing, build_photo(), label="B")

    assert post_revision(owner, drawing, body).status_code == 200
    assert list_current_labels(owner) == ["B"]


@pytest.mark.parametrize("label", [" ", "x" * 21, "A\0"])
def test_invalid_label_is_refused(owner, drawing, label):
    body = upload_revision_file(owner, build_photo(), label=label)

    assert get_error(post_revision(owner, drawing, body)) == (400, "invalid_input")


def test_delete_removes_revisions_and_files(owner, drawing):
    revision = create_revision(owner, drawing, REVISION_A)

    owner.delete(f"/drawings/{drawing['id']}").raise_for_status()

    assert owner.list_records("drawingRevision") == []
    assert owner.get(revision["fileUrl"]).status_code == 404
