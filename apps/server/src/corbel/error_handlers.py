"""Conversion of exceptions to `{code, detail}` responses, or to pages on a client link."""

import errno
import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.requests import ClientDisconnect

from corbel.client_page.error_pages import is_client_page_request, render_error_page
from corbel.database import UNAVAILABILITY_ERRORS
from corbel.errors import ApiError
from corbel.sync.writes import ReplayWithoutRecordError
from corbel.units import MEGABYTE

MAX_REPORTED_ERROR_COUNT = 10
MAX_LOCATION_LENGTH = 100
STORAGE_FULL_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)

logger = logging.getLogger(__name__)


def build_error_response(request: Request, status_code: int, code: str, detail: str) -> Response:
    if is_client_page_request(request):
        return render_error_page(request, status_code)
    return JSONResponse({"code": code, "detail": detail}, status_code)


def build_body_limit_response(request: Request) -> Response:
    limit = request.scope[MAX_BODY_SIZE_SCOPE_KEY] // MEGABYTE
    detail = f"the request body exceeds the limit of {limit} MB"
    return build_error_response(request, 413, "body_too_large", detail)


async def handle_database_error(request: Request, error: Exception) -> Response:
    logger.error("Database operation failed: %s", error.args[0])
    return build_error_response(request, 503, "database_unavailable", "the database is unavailable")


async def handle_unexpected_error(request: Request, error: Exception) -> Response:
    detail = "the request failed; see the server log"
    return build_error_response(request, 500, "internal_error", detail)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return build_error_response(request, error.status_code, error.code, error.detail)

    @app.exception_handler(ReplayWithoutRecordError)
    async def handle_replay(request: Request, error: ReplayWithoutRecordError) -> Response:
        return Response(status_code=204)

    @app.exception_handler(413)
    async def handle_body_limit(request: Request, error: HTTPException) -> Response:
        return build_body_limit_response(request)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> Response:
        messages = [
            f"{'.'.join(map(str, item['loc']))[:MAX_LOCATION_LENGTH]}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_ERROR_COUNT]
        ]
        return build_error_response(request, 400, "invalid_input", "; ".join(messages))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        code = HTTPStatus(error.status_code).name.lower()
        response = build_error_response(request, error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(request: Request, error: ClientDisconnect) -> Response:
        detail = "the request body is truncated"
        return build_error_response(request, 408, "request_incomplete", detail)

    for error_class in UNAVAILABILITY_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)

    # After an unhandled error uvicorn closes the connection. A phone that is still sending its
    # file would take that for being offline, and repeat the upload without limit.
    @app.exception_handler(OSError)
    async def handle_full_storage(request: Request, error: OSError) -> Response:
        if error.errno not in STORAGE_FULL_ERRNOS:
            raise error
        logger.error("MEDIA_DIRECTORY or TMPDIR is full: %s", error)
        detail = "the server's storage is full"
        return build_error_response(request, 507, "server_storage_full", detail)
