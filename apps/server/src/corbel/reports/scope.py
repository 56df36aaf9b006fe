"""The project that a document or an export describes."""

from dataclasses import dataclass
from datetime import date, datetime
from pathlib import Path
from typing import Annotated, TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import Depends
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.auth.dependencies import CurrentMember
from corbel.context import Context, Snapshot
from corbel.formatting import format_local_date
from corbel.media.models import Media
from corbel.media.storage import MediaStorage
from corbel.media.variants import VariantWidth
from corbel.projects.models import Project
from corbel.studios.models import Member, Studio
from corbel.sync.models import StudioRecord
from corbel.sync.writes import build_not_found_error

RecordT = TypeVar("RecordT", bound=StudioRecord)


@dataclass(frozen=True)
class ProjectScope:
    session: AsyncSession
    storage: MediaStorage
    studio: Studio
    project: Project

    def get_media_path(self, media_id: UUID, width: VariantWidth | None = None) -> Path:
        return self.storage.get_path(Media(id=media_id, studio_id=self.studio.id), width)

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(ZoneInfo(self.studio.time_zone)).date()

    def format_local_date(self, instant: datetime) -> str:
        return format_local_date(instant, self.studio.time_zone)


async def get_studio_record(
    session: AsyncSession, member: Member, model: type[RecordT], record_id: UUID
) -> RecordT:
    record = await session.scalar(select(model).filter_by(id=record_id, studio_id=member.studio_id))
    if record is None:
        raise build_not_found_error(model, record_id)
    return record


async def load_scope(
    project_id: UUID, member: CurrentMember, context: Context, session: Snapshot
) -> ProjectScope:
    project = await get_studio_record(session, member, Project, project_id)
    studio = await session.get_one(Studio, member.studio_id)
    return ProjectScope(session, context.media_storage, studio, project)


Scope = Annotated[ProjectScope, Depends(load_scope)]
