"""Compilation of a document in a subprocess, on behalf of one request."""

import json
import logging
from datetime import timedelta
from pathlib import Path

import anyio
from fastapi import Request, Response

from corbel.drawings.pages import get_page_image_path
from corbel.errors import ApiError, UnavailableError
from corbel.media.file_names import build_content_disposition, build_file_name
from corbel.media.pdfs import PDF_MIME
from corbel.reports.disconnection import run_until_disconnect
from corbel.reports.document import Document, ImageRegistry, build_template_input
from corbel.reports.job import JOB_FILE_NAME, OUTPUT_FILE_NAME, Job
from corbel.reports.scope import ProjectScope
from corbel.subprocesses import (
    MAX_SUBPROCESS_COUNT,
    SubprocessError,
    SubprocessTimeoutError,
    run_module,
)

WORKER_MODULE = "corbel.reports.worker"
COMPILE_TIMEOUT = timedelta(minutes=3)
# One subprocess stays available for drawing uploads.
REPORT_LIMITER = anyio.CapacityLimiter(MAX_SUBPROCESS_COUNT - 1)

logger = logging.getLogger(__name__)


async def build_pdf_response(request: Request, scope: ProjectScope, document: Document) -> Response:
    # Returns the connection to the pool for the duration of the compilation.
    await scope.session.close()
    async with scope.storage.create_staging_directory() as directory:
        content = await run_until_disconnect(request, render_document(scope, document, directory))
    file_name = build_file_name(scope.project.name, "pdf", suffix=document.title)
    headers = {"Content-Disposition": build_content_disposition(file_name)}
    return Response(content, headers=headers, media_type=PDF_MIME)


async def render_document(scope: ProjectScope, document: Document, directory: Path) -> bytes:
    async with REPORT_LIMITER:
        await render_sheets(scope, document.images)
        data = build_template_input(scope, document)
        job = Job(template=document.template, data=data, images=document.images.sources)
        await anyio.Path(directory, JOB_FILE_NAME).write_text(json.dumps(job))
        await run_worker(directory)
    return await anyio.Path(directory, OUTPUT_FILE_NAME).read_bytes()


async def render_sheets(scope: ProjectScope, images: ImageRegistry) -> None:
    for name, (media, page_number) in images.sheet_pages.items():
        try:
            path = await get_page_image_path(scope.storage, media, page_number)
        except ApiError as error:
            logger.warning("Sheet of media_id=%s is unavailable: %s", media.id, error.detail)
            path = None
        images.add_file(name, "sheet", path)


async def run_worker(directory: Path) -> None:
    try:
        output = await run_module(WORKER_MODULE, directory, timeout=COMPILE_TIMEOUT)
    except SubprocessTimeoutError as error:
        raise UnavailableError("report_timeout", str(error)) from error
    except SubprocessError as error:
        logger.error("Report compilation failed: %s", error)
        raise UnavailableError("report_failed", "the report subprocess failed") from error
    if json.loads(output)["has_missing_glyphs"]:
        logger.warning("A report has characters that no installed font covers; see docs/reports.md")
