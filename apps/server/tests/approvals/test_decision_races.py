from concurrent.futures import ThreadPoolExecutor
from functools import partial

import psycopg
import pytest

from dev.drawing_requests import upload_revision_file
from tests.factories import build_photo
from tests.utilities import run_concurrently, wait_until

COUNT_BLOCKED_TRANSACTIONS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@pytest.fixture
def run_in_lock_order(owner, settings, database):
    """Hold the studio lock until every request waits for it, and return their status codes."""

    def has_blocked_count(expected_count):
        return database.execute(COUNT_BLOCKED_TRANSACTIONS).fetchone()[0] >= expected_count

    def run_requests(*requests):
        futures = []
        with ThreadPoolExecutor() as executor, psycopg.connect(settings.database_url) as connection:
            connection.execute("SELECT FROM studios WHERE id = %s FOR UPDATE", [owner.studio["id"]])
            for request in requests:
                futures.append(executor.submit(request))
                assert wait_until(lambda: has_blocked_count(len(futures)))
        return [future.result().status_code for future in futures]

    return run_requests


@pytest.fixture
def requests_by_name(owner, project, drawing, drawing_approval, post_decision):
    body = upload_revision_file(owner, build_photo(), label="B")
    # The preview job also takes the studio lock, and would be counted as a blocked request.
    assert wait_until(lambda: owner.list_records("drawingRevision")[0]["hasPreview"])
    return {
        "decide": lambda: post_decision(drawing_approval),
        "withdraw": lambda: owner.post(f"/approvals/{drawing_approval['id']}/withdraw"),
        "revise": lambda: owner.post(f"/drawings/{drawing['id']}/revisions", json=body),
        "delete_drawing": lambda: owner.delete(f"/drawings/{drawing['id']}"),
        "regenerate_link": lambda: owner.post(f"/projects/{project['id']}/share/regenerate"),
    }


def test_twenty_simultaneous_decisions_record_exactly_one(approval, post_decision, reload_approval):
    decisions = ["approved", "rejected"] * 10
    requests = [
        partial(post_decision, approval, decision, name=str(index))
        for index, decision in enumerate(decisions)
    ]

    status_codes = [response.status_code for response in run_concurrently(*requests)]

    assert sorted(status_codes) == [303] + [409] * 19
    recorded_index = status_codes.index(303)
    stored = reload_approval(approval)
    assert (stored["status"], stored["responderName"]) == (
        decisions[recorded_index],
        str(recorded_index),
    )


@pytest.mark.parametrize(
    ("first", "second", "expected_codes", "expected_status"),
    [
        ("decide", "withdraw", [303, 409], "approved"),
        ("withdraw", "decide", [200, 409], "withdrawn"),
        ("decide", "revise", [303, 200], "approved"),
        ("revise", "decide", [200, 409], "withdrawn"),
        ("decide", "delete_drawing", [303, 409], "approved"),
        ("delete_drawing", "decide", [204, 409], "withdrawn"),
        ("regenerate_link", "decide", [200, 404], "pending"),
    ],
)
def test_concurrent_writes_apply_in_lock_order(
    requests_by_name,
    run_in_lock_order,
    drawing_approval,
    reload_approval,
    first,
    second,
    expected_codes,
    expected_status,
):
    status_codes = run_in_lock_order(requests_by_name[first], requests_by_name[second])

    assert status_codes == expected_codes
    assert reload_approval(drawing_approval)["status"] == expected_status
