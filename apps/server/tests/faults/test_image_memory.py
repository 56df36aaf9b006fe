from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import suppress

import psutil
from PIL import Image

from corbel.media import image_worker
from corbel.media.processing import FILE_WRITERS, ImageKind
from corbel.units import MEGABYTE
from dev.api_client import generate_id
from tests.factories import build_photo, encode_image

EDGE = 6000
DECODED_BYTE_COUNT = 4 * EDGE**2


def read_subprocess_memory(worker):
    byte_count = 0
    for child in worker.children():
        # A child shares the worker's memory until it calls exec.
        with suppress(psutil.NoSuchProcess):
            if image_worker.__name__ in child.cmdline():
                byte_count += child.memory_info().rss
    return byte_count


def test_concurrent_large_images_are_decoded_once_each_outside_the_worker(deployment):
    owner = deployment.create_owner()
    content = encode_image(Image.new("LA", (EDGE, EDGE)), "PNG", compress_level=1)
    worker = psutil.Process(deployment.process.pid)
    worker_samples, subprocess_samples = [worker.memory_info().rss], []

    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(owner.upload_media, owner_type, generate_id(), content)
            for owner_type in ("visit", "drawingRevision")
        ]
        while wait(futures, 0.02).not_done:
            worker_samples.append(worker.memory_info().rss)
            subprocess_samples.append(read_subprocess_memory(worker))

    assert all(future.result() for future in futures)
    assert max(worker_samples) - worker_samples[0] < 32 * MEGABYTE
    assert max(subprocess_samples) < DECODED_BYTE_COUNT + 200 * MEGABYTE


def test_exhausted_memory_is_reported_with_its_limit(monkeypatch, tmp_path):
    def raise_memory_error(source, output_directory):
        raise MemoryError

    monkeypatch.setitem(FILE_WRITERS, ImageKind.PHOTO, raise_memory_error)
    (tmp_path / "full").write_bytes(build_photo())

    result = image_worker.run_conversion("photo", tmp_path / "full", tmp_path)

    assert "limit of 1024 MB" in result["invalid_input"][1]
