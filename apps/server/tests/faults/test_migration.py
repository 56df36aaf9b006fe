from pathlib import Path

import psycopg
import pytest

from corbel.app import create_app
from dev.api_client import ApiClient, build_visit_body
from dev.databases import create_temporary_database, migrate_database
from dev.mailers import RecordingMailer
from dev.server_thread import find_free_port, run_server
from dev.settings import build_settings
from dev.snag_requests import create_snag
from tests.factories import build_photo
from tests.utilities import get_error

STUDIO_ID, PROJECT_ID, VISIT_ID, PHOTO_ID, DELETED_VISIT_ID = (
    f"00000000-0000-4000-8000-00000000000{digit}" for digit in (4, 6, 7, 8, 9)
)
LINK_PATH = "/c/FirstRevisionShareToken000000000"
CURSOR = f"{'1' * 32}.5"


@pytest.fixture(scope="module")
def owner(tmp_path_factory):
    """The owner of a studio that was stored at revision 0001 and migrated to the head."""
    media_directory = tmp_path_factory.mktemp("media")
    photo_directory = media_directory / STUDIO_ID / PHOTO_ID
    photo_directory.mkdir(parents=True)
    (photo_directory / "full").write_bytes(build_photo())
    with create_temporary_database("0001") as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(Path(__file__).with_name("revision_0001.sql").read_text())
        migrate_database(database_url)
        mailer, port = RecordingMailer(), find_free_port()
        app = create_app(build_settings(database_url, media_directory, port), mailer)
        with run_server(app, port) as url, ApiClient(url) as client:
            client.sign_in(mailer, "owner@example.com")
            yield client


def test_link_shows_the_visit_and_its_photo(owner):
    assert "Lintels cast." in owner.get(LINK_PATH).text
    assert owner.get(f"{LINK_PATH}/media/{PHOTO_ID}").content == build_photo()


def test_earlier_cursor_continues_with_new_record_types(owner):
    snag = create_snag(owner, {"id": PROJECT_ID}, build_photo())

    page = owner.get("/sync", params={"cursor": CURSOR}).json()

    assert not page["isReset"]
    assert snag in [change["record"] for change in page["changes"]]


def test_earlier_operations_are_not_applied_again(owner):
    deleted_visit = build_visit_body({"id": PROJECT_ID}, id=DELETED_VISIT_ID)
    headers = {"Idempotency-Key": "applied-key"}

    owner.patch(f"/visits/{VISIT_ID}", json={"note": "Replay"}, headers=headers).raise_for_status()

    assert get_error(owner.post("/visits", json=deleted_visit)) == (409, "record_deleted")
    assert [visit["note"] for visit in owner.list_records("visit")] == ["Lintels cast."]
