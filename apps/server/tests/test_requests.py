import pytest

from corbel.app import create_app
from dev.api_client import ApiClient, build_visit_body, generate_id
from dev.server_thread import find_free_port, run_server
from tests.utilities import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_health_route_answers_without_a_token(anonymous):
    assert anonymous.get("/health").json() == {"status": "ok"}


def test_unknown_route_has_the_error_shape(anonymous):
    assert anonymous.get("/unknown").json() == {"code": "not_found", "detail": "Not Found"}


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\x00", b"[]", b'{"name": "\\ud800"}'])
def test_malformed_json_is_refused(owner, content):
    assert owner.patch("/studio", content=content, headers=JSON_HEADERS).status_code == 400


def test_oversized_json_names_the_limit(owner, project):
    response = owner.post("/visits", json=build_visit_body(project, note="x" * 1_100_000))

    assert get_error(response) == (413, "body_too_large")
    assert "1 MB" in response.json()["detail"]


def test_oversized_chunked_json_names_the_limit(owner):
    response = owner.post("/visits", content=iter([b" " * 110_000] * 10), headers=JSON_HEADERS)

    assert "1 MB" in response.json()["detail"]


@pytest.fixture
def failing_project_commit(database):
    database.execute("""
        CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE ''x''; END';
        CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON projects INITIALLY DEFERRED
        FOR EACH ROW EXECUTE FUNCTION raise_error()
    """)
    yield
    database.execute("DROP FUNCTION raise_error CASCADE")


@pytest.mark.usefixtures("failing_project_commit")
def test_failed_commit_is_not_acknowledged(owner):
    response = owner.post("/projects", json={"id": generate_id(), "name": "A", "clientName": "B"})

    assert get_error(response) == (500, "internal_error")


def test_https_deployment_sends_hsts(settings, mailer):
    app = create_app(settings.model_copy(update={"public_url": "https://corbel.example"}), mailer)

    with run_server(app, find_free_port()) as url, ApiClient(url) as client:
        response = client.get("/c/unknown")

    assert response.headers["Strict-Transport-Security"] == "max-age=31536000"


@pytest.mark.parametrize("fields", [{"date": 0}, {"date": "06/01/2026"}, {"loggedAt": "20260106"}])
def test_date_in_another_format_is_refused_with_the_expected_format(owner, project, fields):
    response = owner.post("/visits", json=build_visit_body(project, **fields))

    assert "YYYY-MM-DD" in response.json()["detail"]
