import pytest
from websockets.exceptions import ConnectionClosedError

from corbel.cli import rotate_sync_epoch
from corbel.feed import service
from tests.utilities import get_error, run_concurrently


def pull_changes(client, cursor=""):
    return client.get("/sync", params={"cursor": cursor}).raise_for_status().json()


def test_pull_without_changes_is_empty(owner, project):
    cursor = pull_changes(owner)["cursor"]

    page = pull_changes(owner, cursor)

    assert page == {"changes": [], "cursor": cursor, "hasMore": False, "isReset": False}


def test_pull_returns_only_the_changed_record(owner, project):
    visit = owner.create_visit(project)
    cursor = pull_changes(owner)["cursor"]
    edited = owner.patch_json(f"/visits/{visit['id']}", note="Edited")

    assert [change["record"] for change in pull_changes(owner, cursor)["changes"]] == [edited]


def test_project_delete_reports_its_visits_as_deleted(owner, project):
    visit = owner.create_visit(project)
    cursor = pull_changes(owner)["cursor"]
    owner.delete(f"/projects/{project['id']}")

    changes = pull_changes(owner, cursor)["changes"]

    assert {change["id"]: change["record"] for change in changes} == {
        visit["id"]: None,
        project["id"]: None,
    }


def test_pages_hold_each_concurrent_write_once(owner, project, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 3)
    visits = run_concurrently(*[lambda: owner.create_visit(project)] * 14)

    pulled_ids = [visit["id"] for visit in owner.list_records("visit")]

    assert sorted(pulled_ids) == sorted(visit["id"] for visit in visits)


def test_rotated_epoch_restarts_the_feed(owner, project, settings):
    first_page = pull_changes(owner)
    rotate_sync_epoch(settings.database_url)

    page = pull_changes(owner, first_page["cursor"])

    assert (page["isReset"], page["changes"]) == (True, first_page["changes"])


def test_malformed_cursor_is_refused(owner):
    assert get_error(owner.get("/sync?cursor=abc")) == (400, "invalid_input")


def test_websocket_announces_a_change_without_its_data(owner, open_events):
    with open_events(owner.token) as receive_event:
        receive_event()
        owner.create_project()

        assert receive_event() == {"type": "changed"}


def test_websocket_refuses_an_invalid_token(open_events):
    with (
        open_events("invalid") as receive_event,
        pytest.raises(ConnectionClosedError, match="1008"),
    ):
        receive_event()


def test_websocket_prompts_a_pull_after_the_listener_reconnects(owner, open_events, database):
    with open_events(owner.token) as receive_event:
        receive_event()
        database.execute("""
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND query LIKE 'LISTEN%'
        """)

        assert receive_event() == {"type": "changed"}
