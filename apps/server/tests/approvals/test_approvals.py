import pytest

from dev.approval_requests import build_approval_body, create_approval
from dev.drawing_requests import create_revision
from tests.factories import build_photo
from tests.utilities import get_error


def test_repeated_create_does_not_change_the_request(owner, project, approval):
    assert create_approval(owner, project, id=approval["id"], title="Edited") == approval


@pytest.mark.parametrize(
    ("approval_type", "labels"),
    [
        ("material", ["Oak"]),
        ("material", ["Oak", " OAK"]),
        ("material", ["Oak", "Te\0ak"]),
        ("drawing", ["Oak", "Teak"]),
    ],
)
def test_invalid_option_labels_are_refused(owner, project, approval_type, labels):
    body = build_approval_body(project, type=approval_type)
    body["photoIds"] = [owner.upload_media("approval", body["id"], build_photo()) for _ in range(2)]
    body["optionLabels"] = dict(zip(body["photoIds"], labels, strict=False))

    assert get_error(owner.post("/approvals", json=body)) == (400, "invalid_options")


def test_revision_of_another_project_is_refused(owner, revision):
    body = build_approval_body(owner.create_project(), revisionId=revision["id"])

    assert get_error(owner.post("/approvals", json=body)) == (400, "revision_project_mismatch")


def test_repeated_withdrawal_changes_nothing(owner, approval):
    withdrawn = owner.post_json(f"/approvals/{approval['id']}/withdraw")

    assert owner.post_json(f"/approvals/{approval['id']}/withdraw") == withdrawn


def test_decided_request_cannot_be_withdrawn(owner, approval, post_decision):
    post_decision(approval, "rejected")

    response = owner.post(f"/approvals/{approval['id']}/withdraw")

    assert get_error(response) == (409, "already_decided")


def test_new_revision_withdraws_a_pending_request(
    owner, drawing, drawing_approval, reload_approval
):
    create_revision(owner, drawing, build_photo(), label="B")

    stored = reload_approval(drawing_approval)
    assert (stored["status"], stored["withdrawalReason"]) == ("withdrawn", "revisionSuperseded")


def test_request_for_a_superseded_revision_is_stored_as_withdrawn(
    owner, project, drawing, revision
):
    create_revision(owner, drawing, build_photo(), label="B")

    stored = create_approval(owner, project, type="drawing", revisionId=revision["id"])

    assert (stored["status"], stored["withdrawalReason"]) == ("withdrawn", "revisionSuperseded")


def test_drawing_delete_withdraws_a_pending_request(
    owner, drawing, drawing_approval, reload_approval
):
    owner.delete(f"/drawings/{drawing['id']}")

    stored = reload_approval(drawing_approval)
    assert (stored["status"], stored["withdrawalReason"]) == ("withdrawn", "drawingDeleted")


def test_drawing_with_a_decision_cannot_be_deleted(owner, drawing, drawing_approval, post_decision):
    post_decision(drawing_approval)

    assert get_error(owner.delete(f"/drawings/{drawing['id']}")) == (409, "drawing_has_decisions")


def test_project_delete_removes_decided_requests(owner, project, drawing_approval, post_decision):
    post_decision(drawing_approval)

    owner.delete(f"/projects/{project['id']}").raise_for_status()

    assert owner.list_records("approval") == []
