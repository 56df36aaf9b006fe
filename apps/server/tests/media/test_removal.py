import pytest

from corbel.media.cleanup import purge_deleted_media
from dev.api_client import build_visit_body
from dev.snag_requests import create_snag
from tests.factories import build_photo


@pytest.fixture
def visit(owner, project):
    return owner.create_visit(project, [build_photo()])


@pytest.fixture
def removed_id(owner, visit, run_job):
    owner.patch_json(f"/visits/{visit['id']}", removePhotoIds=visit["photoIds"])
    run_job(purge_deleted_media)
    return visit["photoIds"][0]


def test_replayed_upload_of_a_removed_photo_stores_nothing(owner, visit, removed_id):
    owner.post_media("visit", visit["id"], build_photo(), removed_id).raise_for_status()

    assert owner.get(f"/media/{removed_id}").status_code == 404


def test_replayed_edit_applies_without_the_removed_photo(owner, visit, removed_id):
    owner.post_media("visit", visit["id"], build_photo(), removed_id)

    edited = owner.patch_json(f"/visits/{visit['id']}", note="Later", addPhotoIds=[removed_id])

    assert (edited["note"], edited["photoIds"]) == ("Later", [])


def test_replayed_create_does_not_restore_a_removed_photo(owner, project, visit, removed_id):
    body = build_visit_body(project, id=visit["id"], photoIds=[removed_id])

    assert owner.post_json("/visits", **body)["photoIds"] == []


def test_uploaded_photo_that_its_create_omits_is_not_on_the_link(owner, project, link_path):
    body = build_visit_body(project)
    media_id = owner.upload_media("visit", body["id"], build_photo())

    owner.post_json("/visits", **body)

    assert owner.get(f"{link_path}/media/{media_id}").status_code == 404


def test_replayed_edit_does_not_restore_a_removed_snag_photo(owner, project):
    snag = create_snag(owner, project, build_photo())
    path = f"/snags/{snag['id']}"
    photo_ids = [owner.upload_media("snagBefore", snag["id"], build_photo())]
    owner.patch_json(path, addPhotoIds=photo_ids)
    owner.patch_json(path, removePhotoIds=photo_ids)

    assert owner.patch_json(path, addPhotoIds=photo_ids)["photoIds"] == snag["photoIds"]


def test_replayed_upload_does_not_restore_a_replaced_logo(owner):
    upload = ("studioLogo", owner.studio["id"], build_photo())
    old_id, new_id = owner.upload_media(*upload), owner.upload_media(*upload)

    owner.post_media(*upload, old_id)

    assert owner.patch_json("/studio", logoId=old_id)["logoId"] == new_id


def test_deleting_another_record_type_with_the_same_id_keeps_the_photos(owner, visit):
    owner.delete(f"/projects/{owner.create_project(id=visit['id'])['id']}")

    assert owner.get(f"/media/{visit['photoIds'][0]}").status_code == 200


def test_record_is_deleted_after_another_record_type_with_the_same_id(owner, visit):
    owner.delete(f"/projects/{owner.create_project(id=visit['id'])['id']}")

    owner.delete(f"/visits/{visit['id']}")

    assert owner.list_records("visit") == []
