import pytest

from corbel.media.cleanup import expire_abandoned_uploads, purge_deleted_media
from dev.api_client import build_visit_body, generate_id
from tests.factories import build_photo
from tests.records import add_drawing, add_every_record_type, add_snag, add_visit
from tests.utilities import get_error, wait_until


def backdate_media(database, media_id):
    statement = "UPDATE media SET created_at = now() - interval '31 days' WHERE id = %s"
    database.execute(statement, [media_id])


def test_project_delete_removes_its_files(owner, project, studio_directory, run_job):
    owner.create_visit(project, [build_photo()] * 2)

    owner.delete(f"/projects/{project['id']}")
    run_job(purge_deleted_media)

    assert wait_until(lambda: not any(studio_directory.iterdir()))


@pytest.mark.parametrize("add_records", [add_visit, add_drawing, add_snag, add_every_record_type])
def test_record_deletion_removes_its_files(owner, project, studio_directory, run_job, add_records):
    owner.delete(add_records(owner, project))

    run_job(purge_deleted_media)

    assert wait_until(lambda: not any(studio_directory.iterdir()))


def test_photo_removal_removes_its_files(owner, project, studio_directory, run_job):
    visit = owner.create_visit(project, [build_photo()])

    owner.patch_json(f"/visits/{visit['id']}", removePhotoIds=visit["photoIds"])
    run_job(purge_deleted_media)

    assert wait_until(lambda: not any(studio_directory.iterdir()))


def test_refused_upload_leaves_no_file(owner, settings):
    owner.post_media("visit", generate_id(), b"not an image")

    # An earlier test's preview can still be rendering there.
    assert wait_until(lambda: not any((settings.media_directory / "staging").iterdir()))


def test_unattached_media_expires_after_thirty_days(owner, project, database, run_job):
    body = build_visit_body(project)
    body["photoIds"] = [owner.upload_media("visit", body["id"], build_photo())]
    backdate_media(database, body["photoIds"][0])

    run_job(expire_abandoned_uploads)

    assert get_error(owner.post("/visits", json=body)) == (409, "media_missing")


def test_expired_media_can_be_uploaded_again(owner, database, run_job):
    visit_id = generate_id()
    media_id = owner.upload_media("visit", visit_id, build_photo())
    backdate_media(database, media_id)
    run_job(expire_abandoned_uploads)

    owner.post_media("visit", visit_id, build_photo(), media_id)
    run_job(purge_deleted_media)

    assert owner.get(f"/media/{media_id}").status_code == 200


def test_attached_media_does_not_expire(owner, project, database, run_job):
    media_id = owner.create_visit(project, [build_photo()])["photoIds"][0]
    backdate_media(database, media_id)

    run_job(expire_abandoned_uploads)

    assert owner.get(f"/media/{media_id}").status_code == 200
