import pytest
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from corbel.settings import Settings, load_settings
from dev.api_client import ApiClient
from dev.production_entry import build_environment, run_production_entry
from dev.smtp_server import DirectoryInbox, run_smtp_server
from tests.factories import generate_email


@pytest.fixture
def inbox(tmp_path):
    return DirectoryInbox(tmp_path)


@pytest.fixture
def environment(settings, inbox):
    with run_smtp_server(inbox) as smtp_port:
        yield build_environment(settings.database_url, settings.media_directory, smtp_port)


def test_code_sent_over_smtp_signs_in(environment, inbox):
    email = generate_email()

    with run_production_entry(environment), ApiClient(environment["PUBLIC_URL"]) as client:
        session = client.sign_in(inbox, email)

    assert session["email"] == email


def test_logs_omit_share_tokens(environment, project, link_path, capfd):
    url = environment["PUBLIC_URL"]

    with run_production_entry(environment), ApiClient(url) as client:
        client.get(link_path)
        with pytest.raises(InvalidStatus), connect(url.replace("http", "ws") + link_path):
            pass

    log = "".join(capfd.readouterr())
    assert "/c/[redacted]" in log
    assert project["shareToken"] not in log


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("MEDIA_DIRECTORY", ""),
        ("SECRET_KEY", "short"),
        ("PUBLIC_URL", "http://corbel.example"),
        ("SMTP_SECURITY", "ssl3"),
    ],
)
def test_invalid_setting_stops_start_up_with_its_name(environment, monkeypatch, name, value):
    for setting_name, setting_value in (environment | {name: value}).items():
        monkeypatch.setenv(setting_name, setting_value)

    with pytest.raises(SystemExit, match=name):
        load_settings(Settings)
