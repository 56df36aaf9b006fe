from contextlib import ExitStack

import psycopg
from websockets.sync.client import connect

from dev.api_client import ApiClient
from dev.production_entry import build_environment, run_production_entry
from dev.server_thread import find_free_port
from dev.smtp_server import DirectoryInbox, run_smtp_server
from tests.factories import generate_email


class Deployment(ExitStack):
    """The production entry and its SMTP server. A test can stop and start each of them."""

    def __init__(self, database_url, directory):
        super().__init__()
        self.media_directory = directory / "media"
        self.inbox = DirectoryInbox(directory / "mail")
        self.spool_directory = directory / "spool"
        self.spool_directory.mkdir()
        self.smtp_port = find_free_port()
        self.environment = build_environment(database_url, self.media_directory, self.smtp_port)
        self.environment["TMPDIR"] = str(self.spool_directory)
        self.url = self.environment["PUBLIC_URL"]
        self.smtp_stack = self.enter_context(ExitStack())

    def start_server(self):
        entry = run_production_entry(self.environment, "--log-level", "warning")
        self.process = self.enter_context(entry)

    def kill_server(self):
        self.process.kill()
        self.process.wait()

    def start_smtp(self):
        self.smtp_stack.enter_context(run_smtp_server(self.inbox, self.smtp_port))

    def stop_smtp(self):
        self.smtp_stack.close()

    def create_owner(self):
        owner = self.enter_context(ApiClient(self.url))
        owner.sign_in(self.inbox, generate_email())
        owner.create_studio()
        return owner

    def connect_to_database(self):
        return psycopg.connect(self.environment["DATABASE_URL"])

    def open_events(self, token):
        websocket = self.enter_context(connect(self.url.replace("http", "ws") + "/sync/events"))
        websocket.send(token)
        return websocket

    def list_temporary_paths(self):
        return [*self.media_directory.glob("staging/*"), *self.spool_directory.iterdir()]
