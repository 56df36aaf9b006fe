from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from corbel.database import Base, get_current_time
from corbel.media.models import build_remote_url
from corbel.projects.models import ProjectRecord
from corbel.sync.models import StudioRecord


class Drawing(ProjectRecord):
    __tablename__ = "drawings"

    title: Mapped[str]
    sheet_number: Mapped[str | None]
    # The normalised sheet number and title, from `build_identity_key`.
    identity_key: Mapped[str]
    current_revision_id: Mapped[UUID | None]


Index("uq_drawings_identity", Drawing.project_id, Drawing.identity_key, unique=True)


class DrawingRevision(StudioRecord):
    __tablename__ = "drawing_revisions"

    drawing_id: Mapped[UUID] = mapped_column(
        ForeignKey("drawings.id", ondelete="CASCADE"), index=True
    )
    label: Mapped[str]
    is_gfc: Mapped[bool]
    media_id: Mapped[UUID]
    mime: Mapped[str]
    page_count: Mapped[int] = mapped_column(default=1)
    has_preview: Mapped[bool] = mapped_column(default=False)
    superseded_at: Mapped[datetime | None]

    @property
    def file_url(self) -> str:
        return build_remote_url(self.media_id)

    @property
    def uploaded_at(self) -> datetime:
        return self.created_at


class PreviewTask(Base):
    """A revision whose preview has not been rendered yet."""

    __tablename__ = "preview_tasks"

    # No foreign key: a cascading delete would wait for the render that locks this row.
    revision_id: Mapped[UUID] = mapped_column(primary_key=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
