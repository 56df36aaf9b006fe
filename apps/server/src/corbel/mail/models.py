from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from corbel.database import Base, get_current_time


class QueuedMail(Base):
    __tablename__ = "queued_mail"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null for mail that must outlive its studio, such as the confirmation of its deletion.
    studio_id: Mapped[UUID | None] = mapped_column(ForeignKey("studios.id", ondelete="CASCADE"))
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
