from datetime import date, datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from corbel.database import Base
from corbel.drawings.models import DrawingRevision
from corbel.projects.models import ProjectRecord

MAX_SNAG_PHOTO_COUNT = 5


class SnagStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class PinValues(TypedDict):
    revision_id: UUID
    page_number: int | None
    x: float | None
    y: float | None


class Snag(ProjectRecord):
    __tablename__ = "snags"

    number: Mapped[int]
    description: Mapped[str]
    location: Mapped[str | None]
    contractor_name: Mapped[str]
    contractor_contact: Mapped[str | None]
    due_date: Mapped[date | None]
    status: Mapped[SnagStatus] = mapped_column(default=SnagStatus.OPEN)
    # The before photos.
    photo_ids: Mapped[list[UUID]]
    # The photos of every close, those of the latest close first.
    after_photo_ids: Mapped[list[UUID]] = mapped_column(default=list)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    # logged_at and closed_at are the phone's times on site, not the times of the sync.
    logged_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
    pin_revision_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(DrawingRevision.id, ondelete="SET NULL"), index=True
    )
    pin_page_number: Mapped[int | None]
    pin_x: Mapped[float | None]
    pin_y: Mapped[float | None]

    @property
    def pin(self) -> PinValues | None:
        if self.pin_revision_id is None:
            return None
        return PinValues(
            revision_id=self.pin_revision_id,
            page_number=self.pin_page_number,
            x=self.pin_x,
            y=self.pin_y,
        )

    @pin.setter
    def pin(self, values: PinValues | None) -> None:
        self.pin_revision_id = values["revision_id"] if values else None
        self.pin_page_number = values["page_number"] if values else None
        self.pin_x = values["x"] if values else None
        self.pin_y = values["y"] if values else None


Index("ix_snags_number", Snag.project_id, Snag.number, unique=True)


class SnagCounter(Base):
    """A project's highest snag number, which outlives that snag so that it is never reused."""

    __tablename__ = "snag_counters"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    studio_id: Mapped[UUID] = mapped_column(
        ForeignKey("studios.id", ondelete="CASCADE"), index=True
    )
    latest_number: Mapped[int]
