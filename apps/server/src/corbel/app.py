"""Assembly of the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.errors import ServerErrorMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from corbel.client_page.rendering import add_client_page_support
from corbel.context import AppContext
from corbel.database import create_database_engine
from corbel.error_handlers import add_error_handlers, handle_unexpected_error
from corbel.jobs import run_scheduler
from corbel.log_redaction import install_log_redaction
from corbel.mail.mailer import Mailer
from corbel.media.storage import MediaStorage
from corbel.middleware import BodyLimitErrorMiddleware, DefaultHeadersMiddleware
from corbel.plans.receipts import ReceiptVerifier
from corbel.routers import ROUTERS
from corbel.schemas import ErrorRead
from corbel.settings import Settings
from corbel.sync.notifications import ChangeListener
from corbel.units import MEGABYTE


def create_app(
    settings: Settings, mailer: Mailer, receipt_verifier: ReceiptVerifier | None = None
) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    context = AppContext(
        settings=settings,
        mailer=mailer,
        receipt_verifier=receipt_verifier,
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        media_storage=MediaStorage(settings.media_directory),
        change_listener=ChangeListener(settings.database_url),
    )

    @asynccontextmanager
    async def run_background_work(app: FastAPI) -> AsyncIterator[None]:
        # A backup reads this directory, even before the first upload.
        settings.media_directory.mkdir(parents=True, exist_ok=True)
        async with context.change_listener.run_listener(), run_scheduler(context):
            yield
        await engine.dispose()

    app = FastAPI(
        title="Corbel",
        version="1",
        lifespan=run_background_work,
        docs_url=None,
        redoc_url=None,
        responses={"4XX": {"model": ErrorRead}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.context = context
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    add_client_page_support(app)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MEGABYTE)
    app.add_middleware(BodyLimitErrorMiddleware)
    # Starlette's own instance is outermost, so its response would lack the default headers.
    app.add_middleware(ServerErrorMiddleware, handler=handle_unexpected_error)
    app.add_middleware(
        GZipMiddleware,
        compresslevel=5,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf"),
    )
    app.add_middleware(DefaultHeadersMiddleware, is_https=settings.public_url.startswith("https"))
    install_log_redaction()
    return app
