"""ZIP downloads that are streamed from disk."""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import count
from pathlib import Path, PurePosixPath

from anyio import to_thread
from fastapi.responses import StreamingResponse
from zipstream import ZipStream

from corbel.media.file_names import build_content_disposition


@dataclass(frozen=True)
class ArchiveEntry:
    # A path inside the archive, whose segments come from `corbel.media.file_names`.
    name: str
    content: Path | bytes


async def build_archive_response(
    file_name: str, entries: Iterable[ArchiveEntry]
) -> StreamingResponse:
    archive = await to_thread.run_sync(build_archive, entries)
    headers = {
        "Content-Disposition": build_content_disposition(file_name),
        "Content-Length": str(len(archive)),
    }
    return StreamingResponse(archive, headers=headers, media_type="application/zip")


def build_archive(entries: Iterable[ArchiveEntry]) -> ZipStream:
    # Without compression the size is known in advance, so a browser shows the progress.
    archive = ZipStream(sized=True)
    used_names: set[str] = set()
    for entry in entries:
        name = find_unused_name(entry.name, used_names)
        used_names.add(name.casefold())
        if isinstance(entry.content, Path):
            archive.add_path(entry.content, name)
        else:
            archive.add(entry.content, name)
    return archive


def find_unused_name(name: str, used_names: set[str]) -> str:
    """Number a repeated `name`. Most desktop file systems ignore case."""
    if name.casefold() not in used_names:
        return name
    path = PurePosixPath(name)
    candidates = (str(path.with_stem(f"{path.stem} ({number})")) for number in count(2))
    return next(candidate for candidate in candidates if candidate.casefold() not in used_names)
