"""The SQLAlchemy base class and engine."""

from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import URL, DateTime, Enum, MetaData, Text, Uuid, exc, func, make_url, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase

# The server is unreachable, or no pooled connection became free in time.
UNAVAILABILITY_ERRORS = (exc.OperationalError, exc.TimeoutError)
# A backup holds this advisory lock, and the jobs that remove files share it.
PURGE_LOCK_KEY = "purge"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 (SQLAlchemy declares it as a class variable)
        str: Text,
        datetime: DateTime(timezone=True),
        list[UUID]: ARRAY(Uuid),
        StrEnum: Enum(StrEnum, native_enum=False, length=32),
    }


def get_current_time() -> datetime:
    return datetime.now(UTC)


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=10,
        max_overflow=0,
        pool_pre_ping=True,
        # Parameters hold share tokens and user text, which must stay out of error logs.
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC", "connect_timeout": 5},
    )


async def acquire_advisory_lock(session: AsyncSession, key: str) -> None:
    """Block until no other transaction holds `key`; the lock ends with the transaction."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


async def try_shared_advisory_lock(session: AsyncSession, key: str) -> bool:
    """Share `key` until the transaction ends, or return False if it is held exclusively."""
    lock = func.pg_try_advisory_xact_lock_shared(func.hashtextextended(key, 0))
    return bool(await session.scalar(select(lock)))
