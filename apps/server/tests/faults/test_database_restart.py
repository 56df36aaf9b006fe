import json
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from threading import Event

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.frames import CloseCode

from dev.api_client import build_visit_body, generate_id
from dev.databases import migrate_database
from dev.private_cluster import run_private_cluster
from tests.factories import build_photo
from tests.utilities import get_error, wait_until

WRITER_COUNT = 6


@pytest.fixture
def cluster():
    with run_private_cluster() as private_cluster:
        yield private_cluster


@pytest.fixture
def database_url(cluster):
    migrate_database(cluster.database_url)
    return cluster.database_url


@pytest.fixture
def read_log(capfd):
    chunks = []

    def read_standard_error():
        chunks.append(capfd.readouterr().err)
        return "".join(chunks)

    return read_standard_error


def retry_while_unavailable(send_request, *arguments, **options):
    deadline = time.monotonic() + 60
    response = send_request(*arguments, **options)
    while response.status_code == 503 and time.monotonic() < deadline:
        time.sleep(0.1)
        response = send_request(*arguments, **options)
    response.raise_for_status()


@contextmanager
def run_write_load(owner, project):
    """Save visits concurrently, and yield the growing list of the acknowledged ones."""
    visits = []
    stop_event = Event()

    def save_visits():
        while not stop_event.is_set():
            photo_id = generate_id()
            body = build_visit_body(project, photoIds=[photo_id])
            retry_while_unavailable(owner.post_media, "visit", body["id"], build_photo(), photo_id)
            retry_while_unavailable(owner.post, "/visits", json=body)
            visits.append(body)

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(save_visits) for _ in range(WRITER_COUNT)]
        try:
            yield visits
        finally:
            stop_event.set()
            for future in futures:
                future.result()


def wait_for_more_visits(visits):
    expected_count = len(visits) + WRITER_COUNT
    assert wait_until(lambda: len(visits) >= expected_count)


def receive_event_type(websocket, timeout=20):
    return json.loads(websocket.recv(timeout))["type"]


def test_restarts_under_load_lose_and_duplicate_nothing(cluster, deployment):
    owner = deployment.create_owner()

    with run_write_load(owner, owner.create_project()) as visits:
        for mode in ("fast", "immediate"):
            wait_for_more_visits(visits)
            cluster.stop_server(mode)
            cluster.start_server()
        wait_for_more_visits(visits)

    stored_ids = [visit["id"] for visit in owner.list_records("visit")]
    assert sorted(stored_ids) == sorted(visit["id"] for visit in visits)
    assert {owner.get(f"/media/{visit['photoIds'][0]}").status_code for visit in visits} == {200}


def test_outage_is_reported_to_every_caller(read_log, cluster, stopped_deployment):
    deployment = stopped_deployment
    deployment.start_server()
    owner = deployment.create_owner()
    project = owner.create_project()

    cluster.stop_server("fast")

    assert get_error(owner.get("/health")) == (503, "database_unavailable")
    page = owner.get(f"/c/{project['shareToken']}")
    assert page.status_code == 503
    assert "<h1>Temporarily unavailable</h1>" in page.text
    with pytest.raises(ConnectionClosed) as closure:
        receive_event_type(deployment.open_events(owner.token))
    assert closure.value.rcvd.code == CloseCode.TRY_AGAIN_LATER
    assert "Traceback" not in read_log()


def test_live_updates_resume_after_an_outage(read_log, cluster, stopped_deployment):
    deployment = stopped_deployment
    deployment.start_server()
    owner = deployment.create_owner()
    project = owner.create_project()
    websocket = deployment.open_events(owner.token)
    assert receive_event_type(websocket) == "ready"

    cluster.stop_server("fast")
    assert wait_until(lambda: "failed and will be repeated" in read_log())
    cluster.start_server()

    # The first event stands for the notifications that the outage can have dropped.
    assert receive_event_type(websocket) == "changed"
    with suppress(TimeoutError):
        receive_event_type(websocket, timeout=0.2)
    owner.create_visit(project)
    assert receive_event_type(websocket) == "changed"
    assert "Traceback" not in read_log()
