"""A smaller WebP copy of a stored image drawing."""

import sys
from pathlib import Path

from corbel.media.drawing_images import CONVERSION_TIMEOUT, MAX_IN_PROCESS_BYTE_COUNT
from corbel.media.images import decode_image
from corbel.subprocesses import run_module_blocking


def downscale_image(source_path: Path, output_path: Path, max_long_edge: int) -> None:
    """Downscale a large image in a subprocess, because its pixels can take a gigabyte. Blocks."""
    if source_path.stat().st_size <= MAX_IN_PROCESS_BYTE_COUNT:
        write_webp(source_path, output_path, max_long_edge)
    else:
        arguments = (source_path, output_path, str(max_long_edge))
        run_module_blocking(__name__, *arguments, timeout=CONVERSION_TIMEOUT)


def write_webp(source_path: Path, output_path: Path, max_long_edge: int) -> None:
    with source_path.open("rb") as source:
        decode_image(source, max_long_edge).save(output_path, "WEBP", quality=80, method=2)


if __name__ == "__main__":
    write_webp(Path(sys.argv[1]), Path(sys.argv[2]), int(sys.argv[3]))
