"""Prints how much a 150 MB drawing upload raises a production worker's resident memory."""

import math
import os
import re
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor, wait
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import psutil
from PIL import Image

from corbel.schemas import MEGABYTE
from dev.api_client import ApiClient, Json
from dev.databases import create_temporary_database
from dev.production_sandbox import build_environment, run_production_entry, run_smtp_server
from dev.seed.drawings import create_drawing, create_revision, read_drawing

EMAIL = "measurement@example.com"
FILE_BYTE_COUNT = 150 * MEGABYTE
SAMPLE_INTERVAL_SECONDS = 0.005


def build_large_pdf() -> bytes:
    """Append an unreferenced stream to a demo sheet, and repeat the sheet's own trailer."""
    sheet = read_drawing("A-101 Ground Floor Plan Rev A")
    header = b"\n9999 0 obj\n<</Length %d>>\nstream\n" % FILE_BYTE_COUNT
    trailer = b"\nendstream\nendobj\n" + sheet[sheet.rindex(b"startxref") :]
    return sheet + header + os.urandom(FILE_BYTE_COUNT) + trailer


def build_large_png() -> bytes:
    edge = math.isqrt(FILE_BYTE_COUNT // 3)
    output = BytesIO()
    Image.new("RGB", (edge, edge), "white").save(output, "PNG", compress_level=0)
    return output.getvalue()


def print_memory_increase(name: str, worker: psutil.Process, action: Callable[[], object]) -> None:
    baseline = peak = worker.memory_info().rss
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(action)
        while not wait([future], SAMPLE_INTERVAL_SECONDS).done:
            peak = max(peak, worker.memory_info().rss)
        future.result()
    print(f"{name}: +{(peak - baseline) / MEGABYTE:.1f} MB from {baseline / MEGABYTE:.0f} MB")


def upload_and_await_preview(client: ApiClient, drawing: Json, content: bytes) -> None:
    create_revision(client, drawing, content)
    while not all(revision["hasPreview"] for revision in client.list_records("drawingRevision")):
        time.sleep(0.5)


def measure_transfers(client: ApiClient, worker: psutil.Process) -> None:
    client.create_studio()
    project = client.create_project()
    drawing = create_drawing(client, project)
    pdf, png = build_large_pdf(), build_large_png()
    archive_path = f"/c/{project['shareToken']}/drawings.zip"
    print_memory_increase("PDF", worker, lambda: upload_and_await_preview(client, drawing, pdf))
    print_memory_increase("ZIP", worker, lambda: client.get(archive_path).raise_for_status())
    print_memory_increase("PNG", worker, lambda: upload_and_await_preview(client, drawing, png))


def run_measurement(directory: Path) -> None:
    with create_temporary_database() as database_url, run_smtp_server(directory) as smtp_port:
        environment = build_environment(database_url, directory / "media", smtp_port)
        with (
            run_production_entry(environment, "--log-level", "warning") as process,
            ApiClient(environment["PUBLIC_URL"]) as client,
        ):
            client.post_json("/auth/request-code", email=EMAIL)
            code = re.findall(r"\d{6}", (directory / EMAIL).read_text())[0]
            token = client.post_json("/auth/verify", email=EMAIL, code=code)["token"]
            client.headers["Authorization"] = f"Bearer {token}"
            measure_transfers(client, psutil.Process(process.pid))


if __name__ == "__main__":
    with TemporaryDirectory() as temporary_directory:
        run_measurement(Path(temporary_directory))
