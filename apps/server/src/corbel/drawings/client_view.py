"""The drawings that a project's client may see: those with a current revision."""

import re
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import format_date
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.drawings.models import Drawing, DrawingRevision
from corbel.drawings.naming import (
    build_revision_file_name,
    format_drawing_name,
    format_revision_label,
    split_identity_key,
)
from corbel.formatting import LOCALE
from corbel.media.models import Media
from corbel.projects.models import Project

DRAWINGS_PER_PAGE = 50
NUMBER_PATTERN = re.compile(r"[0-9]+")
SORT_DIGIT_COUNT = 20


@dataclass(frozen=True)
class CurrentDrawing:
    drawing: Drawing
    revision: DrawingRevision
    media: Media

    @property
    def name(self) -> str:
        return format_drawing_name(self.drawing)

    @property
    def revision_label(self) -> str:
        return format_revision_label(self.revision.label)

    @property
    def file_name(self) -> str:
        return build_revision_file_name(self.drawing, self.revision)

    def format_issue_date(self, time_zone: str) -> str:
        """Return "6 Jan", or "6 Jan 2026" in another year."""
        zone = ZoneInfo(time_zone)
        issue_date = self.revision.uploaded_at.astimezone(zone).date()
        pattern = "d MMM" if issue_date.year == datetime.now(zone).year else "d MMM y"
        return format_date(issue_date, pattern, locale=LOCALE)


@dataclass(frozen=True)
class DrawingPage:
    drawings: list[CurrentDrawing]
    page_number: int
    total_count: int

    @property
    def has_next_page(self) -> bool:
        return self.page_number * DRAWINGS_PER_PAGE < self.total_count


def select_current_revision_ids(project: Project) -> Select[UUID | None]:
    """Build the one visibility rule for revisions, which the page and the downloads share."""
    return select(Drawing.current_revision_id).where(Drawing.project_id == project.id)


def select_visible_revisions(project: Project) -> Select[DrawingRevision]:
    current_ids = select_current_revision_ids(project)
    return select(DrawingRevision).where(DrawingRevision.id.in_(current_ids))


async def load_drawings_section(session: AsyncSession, project: Project) -> DrawingPage | None:
    return await load_drawing_page(session, project, page_number=1)


async def load_drawing_page(
    session: AsyncSession, project: Project, page_number: int
) -> DrawingPage | None:
    revision_ids = await list_visible_revision_ids(session, project)
    offset = (page_number - 1) * DRAWINGS_PER_PAGE
    drawings = await load_drawings(session, revision_ids[offset : offset + DRAWINGS_PER_PAGE])
    return DrawingPage(drawings, page_number, len(revision_ids)) if drawings else None


async def list_current_drawings(session: AsyncSession, project: Project) -> list[CurrentDrawing]:
    return await load_drawings(session, await list_visible_revision_ids(session, project))


async def list_visible_revision_ids(session: AsyncSession, project: Project) -> list[UUID]:
    """Return the ids in natural sheet order: A-2 before A-10, and unnumbered sheets last."""
    query = select_current_revision_ids(project).add_columns(Drawing.identity_key)
    rows = (await session.execute(query)).all()
    entries = sorted((build_sort_key(key), revision_id) for revision_id, key in rows if revision_id)
    return [revision_id for _, revision_id in entries]


def build_sort_key(identity_key: str) -> tuple[bool, str, str]:
    sheet_key, _ = split_identity_key(identity_key)
    # Every view of the page sorts all of a project's sheets, and natsort is too slow for that.
    padded_key = NUMBER_PATTERN.sub(lambda match: match[0].zfill(SORT_DIGIT_COUNT), identity_key)
    # tie in natural order, and must not swap between two pages.
    return not sheet_key, padded_key, identity_key


async def load_drawings(session: AsyncSession, revision_ids: list[UUID]) -> list[CurrentDrawing]:
    rows = await session.execute(
        select(Drawing, DrawingRevision, Media)
        .join(DrawingRevision, DrawingRevision.drawing_id == Drawing.id)
        .join(Media, Media.id == DrawingRevision.media_id)
        .where(DrawingRevision.id.in_(revision_ids))
    )
    drawings = {
        revision.id: CurrentDrawing(drawing, revision, media) for drawing, revision, media in rows
    }
    return [drawings[revision_id] for revision_id in revision_ids]
