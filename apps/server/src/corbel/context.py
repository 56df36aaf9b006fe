"""The objects that one worker process shares between its requests and jobs."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from corbel.mail.mailer import Mailer
from corbel.media.storage import MediaStorage
from corbel.plans.receipts import ReceiptVerifier
from corbel.settings import Settings
from corbel.sync.notifications import ChangeListener


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    mailer: Mailer
    receipt_verifier: ReceiptVerifier | None
    session_factory: async_sessionmaker[AsyncSession]
    media_storage: MediaStorage
    change_listener: ChangeListener


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def begin_transaction(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory.begin() as session:
        yield session


async def begin_snapshot(context: Context) -> AsyncIterator[AsyncSession]:
    """Yield a session for reads that all see one state of the database. It never commits."""
    async with context.session_factory() as session:
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        yield session


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


# scope="function" ends the transaction before the response starts: a failed commit is not
# answered with 200, and no connection is held while a file is sent.
Transaction = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
Snapshot = Annotated[AsyncSession, Depends(begin_snapshot, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
