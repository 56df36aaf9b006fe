"""The entries of an export, collected before any file is read."""

from collections.abc import Callable, Iterable, Mapping
from datetime import date
from itertools import chain
from typing import TypeVar
from uuid import UUID

from corbel.export.csv_files import Cell, encode_csv
from corbel.media.archives import ArchiveEntry, find_unused_name
from corbel.media.file_names import build_file_name
from corbel.reports.scope import ProjectScope

RecordT = TypeVar("RecordT")


class ExportArchive:
    """Its methods block on the file system."""

    def __init__(self, scope: ProjectScope) -> None:
        self.scope = scope
        self.entries: list[ArchiveEntry] = []
        self.missing_names: list[str] = []
        self.used_names: set[str] = set()

    def add_table(
        self,
        name: str,
        records: Iterable[RecordT],
        columns: Mapping[str, Callable[[RecordT], Cell]],
    ) -> None:
        rows = ([get_cell(record) for get_cell in columns.values()] for record in records)
        header: list[Cell] = list(columns)
        content = encode_csv(chain([header], rows), self.scope.studio.time_zone)
        self.entries.append(ArchiveEntry(f"Records/{name}.csv", content))

    def add_file(self, name: str, media_id: UUID) -> str:
        """Return the file's path in the archive, which is numbered if `name` is in use."""
        unique_name = find_unused_name(name, self.used_names)
        self.used_names.add(unique_name.casefold())
        path = self.scope.get_media_path(media_id)
        if path.exists():
            self.entries.append(ArchiveEntry(unique_name, path))
        else:
            self.missing_names.append(unique_name)
        return unique_name

    def add_photos(self, day: date, stem: str, photo_ids: list[UUID]) -> str:
        """Return the photos' paths in the archive, one on each line."""
        return "\n".join(
            self.add_file(f"Photos/{day}/{build_file_name(stem, 'jpg', f'{number:02}')}", photo_id)
            for number, photo_id in enumerate(photo_ids, 1)
        )
