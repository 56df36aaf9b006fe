from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from corbel.projects.models import ProjectRecord
from corbel.sync.models import StudioRecord


class Drawing(ProjectRecord):
    __tablename__ = "drawings"

    title: Mapped[str]
    sheet_number: Mapped[str | None]
    current_revision_id: Mapped[UUID | None]


class DrawingRevision(StudioRecord):
    __tablename__ = "drawing_revisions"

    drawing_id: Mapped[UUID] = mapped_column(
        ForeignKey("drawings.id", ondelete="CASCADE"), index=True
    )
    label: Mapped[str]
    is_gfc: Mapped[bool]
    media_id: Mapped[UUID]
    mime: Mapped[str]
    has_preview: Mapped[bool] = mapped_column(default=False)
    superseded_at: Mapped[datetime | None]
