from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from corbel.sync.models import StudioRecord, SyncedRecord


class Plan(StrEnum):
    FREE = "free"
    PRO = "pro"


class MemberRole(StrEnum):
    OWNER = "owner"
    MEMBER = "member"


class Studio(SyncedRecord):
    __tablename__ = "studios"

    name: Mapped[str]
    currency: Mapped[str]
    time_zone: Mapped[str]
    logo_id: Mapped[UUID | None]
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    # The highest change_sequence of any row of the studio.
    latest_sequence: Mapped[int] = mapped_column(BigInteger)
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)


class Member(StudioRecord):
    __tablename__ = "members"

    # Null once the membership has ended; the row remains as the author of its visits.
    auth_subject: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="SET NULL"), unique=True
    )
    email: Mapped[str]
    role: Mapped[MemberRole]
