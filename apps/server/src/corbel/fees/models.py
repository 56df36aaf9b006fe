from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from corbel.projects.models import ProjectRecord
from corbel.sync.models import StudioRecord


class Milestone(ProjectRecord):
    __tablename__ = "milestones"


class Payment(StudioRecord):
    __tablename__ = "payments"

    milestone_id: Mapped[UUID] = mapped_column(
        ForeignKey("milestones.id", ondelete="CASCADE"), index=True
    )
