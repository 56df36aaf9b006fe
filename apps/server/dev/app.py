"""The application with its development stand-ins."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from corbel.app import create_app
from corbel.mail.mailer import Mailer
from corbel.settings import Settings
from dev.receipts import FakeReceiptVerifier


def create_development_app(settings: Settings, mailer: Mailer) -> FastAPI:
    app = create_app(settings, mailer, FakeReceiptVerifier())
    # The app's browser preview has another origin.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
