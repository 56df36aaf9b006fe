import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from corbel.projects.models import ProjectRecord

MAX_VISIT_PHOTO_COUNT = 20


class Visit(ProjectRecord):
    __tablename__ = "visits"

    date: Mapped[datetime.date]
    note: Mapped[str]
    photo_ids: Mapped[list[UUID]]
    visible_to_client: Mapped[bool]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    # The phone's time of the save; created_at is the server's time of the sync.
    logged_at: Mapped[datetime.datetime]


Index("ix_visits_timeline", Visit.project_id, Visit.date, Visit.logged_at, Visit.id)
