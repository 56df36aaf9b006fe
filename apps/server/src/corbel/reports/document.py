"""The input of a template: its JSON content and the images that the content names."""

from dataclasses import dataclass, field
from pathlib import Path
from uuid import UUID

from corbel.database import get_current_time
from corbel.media.models import Media
from corbel.media.variants import VariantWidth
from corbel.reports.job import ImageKind, ImageSource
from corbel.reports.scope import ProjectScope

Content = dict[str, object]


@dataclass
class ImageRegistry:
    """Collects a document's images. Each method returns the name by which a template loads one."""

    scope: ProjectScope
    sources: dict[str, ImageSource] = field(default_factory=dict)
    # Media and page number. A page is rendered only after the database session has closed.
    sheet_pages: dict[str, tuple[Media, int]] = field(default_factory=dict)

    def add_photo(self, media_id: UUID) -> str:
        path = self.scope.get_media_path(media_id, VariantWidth.MEDIUM)
        return self.add_file(str(media_id), "photo", path)

    def add_sheet(self, media: Media, page_number: int) -> str:
        name = f"{media.id}-{page_number}"
        self.sheet_pages[name] = (media, page_number)
        return name

    def add_full_size(self, kind: ImageKind, media_id: UUID | None) -> str | None:
        return self.add_file(kind, kind, self.scope.get_media_path(media_id)) if media_id else None

    def add_file(self, name: str, kind: ImageKind, path: Path | None) -> str:
        self.sources[name] = ImageSource(kind=kind, path=str(path) if path else None)
        return name


@dataclass(frozen=True)
class Document:
    template: str
    title: str
    content: Content
    images: ImageRegistry


def build_template_input(scope: ProjectScope, document: Document) -> Content:
    studio, project = scope.studio, scope.project
    return {
        "title": document.title,
        "issue_date": scope.format_local_date(get_current_time()),
        "time_zone": studio.time_zone,
        "studio": {
            "name": studio.name,
            "logo": document.images.add_full_size("logo", studio.logo_id),
            "contacts": [value for value in (studio.contact_phone, studio.contact_email) if value],
        },
        "project": {
            "name": project.name,
            "client_name": project.client_name,
            "site_address": " ".join((project.site_address or "").split()),
        },
        **document.content,
    }
