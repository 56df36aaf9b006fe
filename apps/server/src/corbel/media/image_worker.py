"""The subprocess that converts one large image. `corbel.media.image_conversion` starts it.

It imports neither FastAPI nor SQLAlchemy, which keeps its start-up short.
"""

import json
import resource
import sys
from contextlib import suppress
from dataclasses import asdict
from pathlib import Path

from corbel.errors import InvalidInputError
from corbel.media.image_limits import check_dimensions
from corbel.media.images import open_image
from corbel.media.processing import FILE_WRITERS, FileProperties, ImageKind
from corbel.units import MEGABYTE

MAX_MEMORY_MEGABYTES = 1024


def write_files(kind: ImageKind, source_path: Path, output_directory: Path) -> FileProperties:
    with source_path.open("rb") as source:
        check_dimensions(open_image(source), kind)
        source.seek(0)
        return FILE_WRITERS[kind](source, output_directory)


def run_conversion(kind: str, source_path: str, output_directory: str) -> dict[str, object]:
    """Return the file's properties or the error, for the parent process."""
    try:
        properties = write_files(ImageKind(kind), Path(source_path), Path(output_directory))
    except InvalidInputError as error:
        return {"invalid_input": [error.code, error.detail]}
    except MemoryError:
        detail = f"decoding the image exceeds the memory limit of {MAX_MEMORY_MEGABYTES} MB"
        return {"invalid_input": ["too_many_pixels", detail]}
    except OSError as error:
        return {"os_error": [error.errno, str(error)]}
    return {"properties": asdict(properties)}


if __name__ == "__main__":
    # Unlike RLIMIT_AS, this omits the address space that each decoder thread only reserves.
    # macOS refuses the limit.
    with suppress(ValueError):
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_MEGABYTES * MEGABYTE,) * 2)
    json.dump(run_conversion(*sys.argv[1:]), sys.stdout)
