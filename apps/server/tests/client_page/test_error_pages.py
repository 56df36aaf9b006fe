import pytest

from corbel.units import MEGABYTE
from dev.approval_requests import build_request_path, create_approval
from tests.factories import build_photo

FORM_HEADERS = {"Content-Type": "application/x-www-form-urlencoded"}
OVERSIZED_FORM = b"decision=approved&comment=" + b"a" * MEGABYTE


@pytest.fixture
def request_path(owner, project):
    return build_request_path(project, create_approval(owner, project))


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_decision_gets_a_page_that_names_the_limit(anonymous, request_path, is_chunked):
    content = iter([OVERSIZED_FORM]) if is_chunked else OVERSIZED_FORM

    response = anonymous.post(request_path, content=content, headers=FORM_HEADERS)

    assert response.status_code == 413
    assert "shorten your comment to 4,000 characters" in response.text


@pytest.mark.parametrize(
    "options",
    [{"files": {"comment": b"a file"}}, {"headers": {"Content-Type": "multipart/form-data"}}],
    ids=["file-in-text-field", "no-boundary"],
)
def test_unreadable_decision_gets_a_page(anonymous, request_path, options):
    response = anonymous.post(request_path, **options)

    assert response.status_code == 400
    assert "Nothing was recorded" in response.text


def test_unsupported_method_gets_a_page_that_leads_to_the_project(anonymous, link_path):
    response = anonymous.post(f"{link_path}/visits")

    assert (response.status_code, response.headers["Allow"]) == (405, "GET, HEAD")
    assert f'href="{link_path}"' in response.text


def test_missing_file_gets_the_studios_page(owner, project, anonymous, link_path, settings):
    photo_id = owner.create_visit(project, [build_photo()])["photoIds"][0]
    (settings.media_directory / owner.studio["id"] / photo_id / "full").unlink()

    response = anonymous.get(f"{link_path}/media/{photo_id}")

    assert response.status_code == 404
    assert "This is no longer here" in response.text


@pytest.mark.parametrize("path", ["/c", "/c/"])
def test_link_without_a_token_gets_a_page(anonymous, path):
    assert "Link no longer active" in anonymous.get(path).text


@pytest.fixture
def failed_decision_response(anonymous, request_path, database):
    database.execute("ALTER TABLE approvals ADD CONSTRAINT fail_writes CHECK (false) NOT VALID")
    yield anonymous.post(request_path, data={"decision": "approved"})
    database.execute("ALTER TABLE approvals DROP CONSTRAINT fail_writes")


def test_failed_decision_says_how_to_send_it_again(failed_decision_response):
    assert failed_decision_response.status_code == 500
    assert "Your decision may not have been recorded" in failed_decision_response.text


def test_unexpected_error_page_has_the_privacy_headers(failed_decision_response):
    assert failed_decision_response.headers["Referrer-Policy"] == "no-referrer"


@pytest.mark.parametrize("suffix", ["/approv", "/visits/3f2a", "/visits?page=", "/media/3f2a"])
def test_truncated_client_url_gets_a_page(anonymous, link_path, suffix):
    response = anonymous.get(link_path + suffix)

    assert response.status_code == 404
    assert "Ask your studio" in response.text
