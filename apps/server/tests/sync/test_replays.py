from dev.api_client import build_visit_body, generate_id
from tests.factories import build_photo
from tests.utilities import get_error, run_concurrently

KEY_HEADER = {"Idempotency-Key": "operation-1"}


def test_create_with_a_known_id_returns_the_stored_record(owner, project):
    visit = owner.create_visit(project, note="First")

    assert owner.create_visit(project, id=visit["id"], note="Second") == visit


def test_concurrent_retries_create_one_visit(owner, project):
    body = build_visit_body(project)

    run_concurrently(*[lambda: owner.post_json("/visits", **body)] * 4)

    assert len(owner.list_records("visit")) == 1


def test_concurrent_retries_store_one_photo(owner, settings):
    visit_id, media_id = generate_id(), generate_id()

    responses = run_concurrently(
        *[lambda: owner.post_media("visit", visit_id, build_photo(), media_id)] * 3
    )

    assert [response.status_code for response in responses] == [200] * 3
    studio_directory = settings.media_directory / owner.studio["id"]
    assert [path.name for path in studio_directory.iterdir()] == [media_id]


def test_replayed_edit_keeps_a_later_edit(owner, project):
    path = f"/visits/{owner.create_visit(project)['id']}"
    owner.patch(path, json={"note": "First"}, headers=KEY_HEADER)
    owner.patch_json(path, note="Later")

    response = owner.patch(path, json={"note": "First"}, headers=KEY_HEADER)

    assert response.json()["note"] == "Later"


def test_replayed_create_of_a_deleted_record_succeeds_without_restoring_it(owner, project):
    body = build_visit_body(project)
    owner.post("/visits", json=body, headers=KEY_HEADER)
    owner.delete(f"/visits/{body['id']}")

    response = owner.post("/visits", json=body, headers=KEY_HEADER)

    assert (response.status_code, owner.list_records("visit")) == (204, [])


def test_refused_write_does_not_use_its_key(owner, project):
    owner.post("/visits", json=build_visit_body(project, note=""), headers=KEY_HEADER)

    owner.post("/visits", json=build_visit_body(project), headers=KEY_HEADER)

    assert len(owner.list_records("visit")) == 1


def test_deleted_id_cannot_be_created_again(owner, project):
    visit = owner.create_visit(project)
    owner.delete(f"/visits/{visit['id']}")

    response = owner.post("/visits", json=build_visit_body(project, id=visit["id"]))

    assert get_error(response) == (409, "record_deleted")


def test_visit_of_a_deleted_project_cannot_be_edited(owner, project):
    visit = owner.create_visit(project)
    owner.delete(f"/projects/{project['id']}")

    response = owner.patch(f"/visits/{visit['id']}", json={"note": "Late edit"})

    assert get_error(response) == (409, "record_deleted")


def test_repeated_delete_succeeds(owner, project):
    owner.delete(f"/projects/{project['id']}")

    assert owner.delete(f"/projects/{project['id']}").status_code == 204


def test_concurrent_edit_of_one_field_conflicts(owner, project):
    path = f"/visits/{owner.create_visit(project, note='Original')['id']}"
    owner.patch_json(path, note="Theirs")

    response = owner.patch(path, json={"note": "Mine", "previous": {"note": "Original"}})

    assert get_error(response) == (409, "edit_conflict")


def test_concurrent_edits_to_the_same_value_agree(owner, project):
    path = f"/visits/{owner.create_visit(project, note='Original')['id']}"
    owner.patch_json(path, note="Same")

    assert owner.patch_json(path, note="Same", previous={"note": "Original"})["note"] == "Same"


def test_concurrent_edits_of_different_fields_merge(owner, project):
    path = f"/visits/{owner.create_visit(project, note='Original')['id']}"
    owner.patch_json(path, visibleToClient=False)

    visit = owner.patch_json(path, note="Mine", previous={"note": "Original"})

    assert (visit["note"], visit["visibleToClient"]) == ("Mine", False)
