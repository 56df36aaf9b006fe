"""Media files on disk: `<MEDIA_DIRECTORY>/<studio id>/<media id>/<file name>`."""

import os
import shutil
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles.os
from anyio import to_thread

from corbel.media.models import Media
from corbel.media.variants import VariantWidth, get_file_name


class MediaStorage:
    def __init__(self, media_directory: Path) -> None:
        self.media_directory = media_directory
        self.staging_root = media_directory / "staging"

    def get_studio_directory(self, studio_id: UUID) -> Path:
        return self.media_directory / str(studio_id)

    def get_directory(self, media: Media) -> Path:
        return self.get_studio_directory(media.studio_id) / str(media.id)

    def get_path(self, media: Media, width: VariantWidth | None = None) -> Path:
        return self.get_directory(media) / get_file_name(width)

    @asynccontextmanager
    async def create_staging_directory(self) -> AsyncIterator[Path]:
        """Yield an empty directory on the media volume, removed on exit unless it was published."""
        directory = self.staging_root / uuid4().hex
        await aiofiles.os.makedirs(directory)
        try:
            yield directory
        finally:
            await to_thread.run_sync(remove_directory, directory)

    def publish_files(self, staging_directory: Path, media: Media) -> None:
        """Publish `staging_directory` with one rename, so that no partial file is served."""
        directory = self.get_directory(media)
        directory.parent.mkdir(exist_ok=True)
        # An earlier upload of this id can have published its files and then failed to commit.
        remove_directory(directory)
        staging_directory.rename(directory)
        flush_path(directory.parent)

    def add_files(self, staging_directory: Path, media: Media) -> None:
        """Move flushed files into the directory of `media`, which is already published."""
        directory = self.get_directory(media)
        for path in list(staging_directory.iterdir()):
            path.replace(directory / path.name)
        flush_path(directory)

    def remove_stale_staging_directories(self, max_age: timedelta) -> None:
        cutoff = time.time() - max_age.total_seconds()
        for directory in self.staging_root.glob("*"):
            with suppress(FileNotFoundError):
                if directory.stat().st_mtime < cutoff:
                    remove_directory(directory)


def remove_directory(directory: Path) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(directory)


def flush_directory(directory: Path) -> None:
    for path in [*directory.iterdir(), directory]:
        flush_path(path)


def flush_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
