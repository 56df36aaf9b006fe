import re
from datetime import datetime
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
    contact_phone: Mapped[str | None]
    contact_email: Mapped[str | None]
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    # The store's id of the purchase that set the plan.
    purchase_id: Mapped[str | None] = mapped_column(unique=True)
    # Set from the owner's deletion request until the purge removes the row.
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)
    # The highest change_sequence of any row of the studio.
    latest_sequence: Mapped[int] = mapped_column(BigInteger)
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)

    @property
    def contact_phone_url(self) -> str:
        # In "+44 (0)20 …", the trunk prefix in parentheses is not dialled.
        number = re.sub(r"(\+\d+\s*)\(0\)", r"\1", self.contact_phone or "")
        return "tel:" + re.sub(r"[^+0-9]", "", number)


class Member(StudioRecord):
    __tablename__ = "members"

    # Null once the membership has ended; the row remains as the author of its visits.
    auth_subject: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="SET NULL"), unique=True
    )
    # Empty once the member has deleted their data.
    email: Mapped[str]
    display_name: Mapped[str | None]
    role: Mapped[MemberRole]

    @property
    def is_active(self) -> bool:
        return self.auth_subject is not None
