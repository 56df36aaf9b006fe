from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from corbel.database import Base, get_current_time
from corbel.sync.models import StudioRecord

INVITATION_LIFETIME = timedelta(days=14)


class Invitation(StudioRecord):
    """An open or expired invitation. Accepting, cancelling or replacing it deletes the row."""

    __tablename__ = "invitations"

    email: Mapped[str] = mapped_column(index=True)

    @property
    def expires_at(self) -> datetime:
        return self.created_at + INVITATION_LIFETIME


class SentInvitation(Base):
    """A row that the rate limits count. It outlives its invitation, which can be cancelled."""

    __tablename__ = "sent_invitations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    studio_id: Mapped[UUID] = mapped_column(
        ForeignKey("studios.id", ondelete="CASCADE"), index=True
    )
    email_hash: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
