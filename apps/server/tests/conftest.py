import asyncio
import json
from contextlib import contextmanager
from dataclasses import replace

import httpx
import psycopg
import pytest
from sqlalchemy.ext.asyncio import async_sessionmaker
from websockets.sync.client import connect

from corbel.app import create_app
from corbel.database import create_database_engine
from dev.api_client import ApiClient
from dev.databases import create_temporary_database
from dev.mailers import RecordingMailer
from dev.receipts import FakeReceiptVerifier
from dev.server_thread import find_free_port, run_server
from dev.settings import build_settings
from tests.factories import generate_email


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield build_settings(database_url, tmp_path_factory.mktemp("media"), find_free_port())


@pytest.fixture(scope="session")
def mailer():
    return RecordingMailer()


@pytest.fixture(scope="session")
def app(settings, mailer):
    return create_app(settings, mailer, FakeReceiptVerifier())


@pytest.fixture(scope="session")
def server_url(app, settings):
    with run_server(app, httpx.URL(settings.public_url).port) as url:
        yield url


@pytest.fixture
def database(settings):
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def create_client(server_url):
    clients = []

    def create_anonymous_client():
        clients.append(ApiClient(server_url))
        return clients[-1]

    yield create_anonymous_client
    for client in clients:
        client.close()


@pytest.fixture
def create_owner(sign_in):
    def create_signed_in_owner(**studio_fields):
        client = sign_in()
        client.create_studio(**studio_fields)
        return client

    return create_signed_in_owner


@pytest.fixture
def anonymous(create_client):
    return create_client()


@pytest.fixture
def owner(create_owner):
    return create_owner()


@pytest.fixture
def other_owner(create_owner):
    return create_owner(name="Other Studio")


@pytest.fixture
def sign_in(create_client, mailer):
    def create_signed_in_client(email=None):
        client = create_client()
        client.sign_in(mailer, email or generate_email())
        return client

    return create_signed_in_client


@pytest.fixture
def teammate(owner, sign_in):
    client = sign_in()
    client.join_studio(owner)
    return client


@pytest.fixture
def open_events(server_url):
    @contextmanager
    def connect_with_token(token):
        with connect(server_url.replace("http", "ws") + "/sync/events") as websocket:
            websocket.send(token)
            yield lambda: json.loads(websocket.recv(timeout=15))

    return connect_with_token


@pytest.fixture
def project(owner):
    return owner.create_project()


@pytest.fixture
def link_path(project):
    return f"/c/{project['shareToken']}"


@pytest.fixture
def run_job(app, settings):
    """Run a background job once, on an engine of its own because the server's has another loop."""

    async def run_with_context(job):
        engine = create_database_engine(settings.database_url)
        session_factory = async_sessionmaker(engine, expire_on_commit=False)
        try:
            await job(replace(app.state.context, session_factory=session_factory))
        finally:
            await engine.dispose()

    return lambda job: asyncio.run(run_with_context(job))


@pytest.fixture
def studio_directory(owner, settings):
    return settings.media_directory / owner.studio["id"]
