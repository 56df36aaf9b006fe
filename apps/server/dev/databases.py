"""Creation and migration of development and test databases."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent
SERVER_URL = os.environ.get("DATABASE_URL") or "postgresql:///postgres"


def connect_to_server() -> psycopg.Connection:
    try:
        return psycopg.connect(SERVER_URL, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            "PostgreSQL is unreachable: start it, or set DATABASE_URL to a server and a role "
            f"that can create databases ({cause})"
        ) from None


def build_database_url(name: str) -> str:
    return make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)


def create_database(name: str) -> str:
    """Create the database `name` unless it exists, and return its URL."""
    with connect_to_server() as connection:
        row = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone()
        if row is None:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))
    return build_database_url(name)


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new database, migrated to `revision`, and drop it on exit."""
    name = f"corbel_test_{uuid4().hex}"
    database_url = create_database(name)
    try:
        migrate_database(database_url, revision)
        yield database_url
    finally:
        with connect_to_server() as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)
