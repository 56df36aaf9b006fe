from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from corbel.database import Base, get_current_time


class OwnerType(StrEnum):
    VISIT = "visit"
    SNAG_BEFORE = "snagBefore"
    SNAG_AFTER = "snagAfter"
    APPROVAL = "approval"
    DRAWING_REVISION = "drawingRevision"
    STUDIO_LOGO = "studioLogo"


OWNER_TABLE_NAMES = {
    OwnerType.VISIT: "visits",
    OwnerType.SNAG_BEFORE: "snags",
    OwnerType.SNAG_AFTER: "snags",
    OwnerType.APPROVAL: "approvals",
    OwnerType.DRAWING_REVISION: "drawing_revisions",
    OwnerType.STUDIO_LOGO: "studios",
}


class Media(Base):
    """An immutable uploaded file. Its owner can arrive later, so `owner_id` is no foreign key."""

    __tablename__ = "media"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    studio_id: Mapped[UUID] = mapped_column(
        ForeignKey("studios.id", ondelete="CASCADE"), index=True
    )
    owner_type: Mapped[OwnerType]
    owner_id: Mapped[UUID] = mapped_column(index=True)
    mime: Mapped[str]
    # In pixels, so both are 0 for a PDF.
    width: Mapped[int]
    height: Mapped[int]
    byte_count: Mapped[int] = mapped_column(BigInteger)
    sha256: Mapped[str]
    page_count: Mapped[int] = mapped_column(default=1, server_default="1")
    # The file name of a full-size download. The owner record maintains it.
    download_name: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    is_attached: Mapped[bool] = mapped_column(default=False)
    # A deleted row is never served, and remains until a job has removed its files.
    is_deleted: Mapped[bool] = mapped_column(default=False)


Index("ix_media_deleted", Media.id, postgresql_where=text("is_deleted"))


class MediaTombstone(Base):
    """The id of a photo or logo that a member removed, kept so that no replay restores it."""

    __tablename__ = "media_tombstones"

    studio_id: Mapped[UUID] = mapped_column(
        ForeignKey("studios.id", ondelete="CASCADE"), primary_key=True
    )
    media_id: Mapped[UUID] = mapped_column(primary_key=True)


def build_remote_url(media_id: UUID) -> str:
    return f"/media/{media_id}"
