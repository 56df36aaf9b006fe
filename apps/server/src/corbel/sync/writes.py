"""A member's write transaction: record lookup within the studio, and idempotency."""

from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass
from typing import Concatenate, ParamSpec, TypeVar, cast
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.errors import ConflictError, ForbiddenError, NotFoundError, UnauthorizedError
from corbel.studios.models import Member, MemberRole, Studio
from corbel.sync.models import (
    AppliedOperation,
    StudioRecord,
    SyncedRecord,
    Tombstone,
    get_synced_models,
)
from corbel.sync.sequencing import lock_studio

RecordT = TypeVar("RecordT", bound=StudioRecord)
ResultT = TypeVar("ResultT", bound=SyncedRecord | None)
Arguments = ParamSpec("Arguments")


class ReplayWithoutRecordError(Exception):
    """A repeated operation has no record to return. The API answers 204."""


@dataclass(frozen=True)
class StudioWrite:
    session: AsyncSession
    studio: Studio
    member: Member
    idempotency_key: str | None

    async def run_once(
        self,
        action: Callable[Concatenate["StudioWrite", Arguments], Awaitable[ResultT]],
        *args: Arguments.args,
        **kwargs: Arguments.kwargs,
    ) -> ResultT:
        """Run `action`. For a known idempotency key, return its record's current state instead."""
        if self.idempotency_key is not None:
            primary_key = (self.studio.id, self.idempotency_key)
            if operation := await self.session.get(AppliedOperation, primary_key):
                return cast(ResultT, await self.get_operation_result(operation))

        record = await action(self, *args, **kwargs)
        if self.idempotency_key is not None:
            operation = AppliedOperation(studio_id=self.studio.id, key=self.idempotency_key)
            if record is not None:
                operation.table_name = record.__tablename__
                operation.record_id = record.id
            self.session.add(operation)
        await self.session.flush()
        return record

    async def get_operation_result(self, operation: AppliedOperation) -> SyncedRecord:
        if operation.table_name is not None:
            model = get_synced_models()[operation.table_name]
            if record := await self.session.get(model, operation.record_id):
                return record
        raise ReplayWithoutRecordError

    async def find_record(self, model: type[RecordT], record_id: UUID) -> RecordT | None:
        """Return the record, or None for an unused id. A deleted or foreign id raises."""
        record = await self.session.get(model, record_id)
        if record is None:
            await self.reject_deleted_id(model.__tablename__, record_id)
        elif record.studio_id != self.studio.id:
            raise build_not_found_error(model, record_id)
        return record

    async def get_record(self, model: type[RecordT], record_id: UUID) -> RecordT:
        record = await self.find_record(model, record_id)
        if record is None:
            raise build_not_found_error(model, record_id)
        return record

    async def is_deleted(self, table_name: str, record_id: UUID) -> bool:
        primary_key = (self.studio.id, record_id, table_name)
        return await self.session.get(Tombstone, primary_key) is not None

    async def is_foreign_id(self, record_id: UUID) -> bool:
        """Return whether a record of any type has `record_id` in another studio."""
        conditions = [
            exists().where(model.id == record_id, model.studio_id != self.studio.id)
            for model in get_synced_models().values()
            if issubclass(model, StudioRecord)
        ]
        return bool(await self.session.scalar(select(or_(*conditions))))

    async def reject_deleted_id(self, table_name: str, record_id: UUID) -> None:
        if await self.is_deleted(table_name, record_id):
            raise ConflictError("record_deleted", f"id={record_id} was deleted")

    def require_owner(self) -> None:
        if self.member.role != MemberRole.OWNER:
            raise ForbiddenError("owner_required", f"member_id={self.member.id} is not the owner")


async def begin_write(
    session: AsyncSession, member: Member, idempotency_key: str | None = None
) -> StudioWrite:
    # The membership can end, and the studio be purged, between authentication and the lock.
    with suppress(NotFoundError):
        studio = await lock_studio(session, member.studio_id)
        current_member = await session.get_one(Member, member.id)
        if current_member.is_active:
            return StudioWrite(session, studio, current_member, idempotency_key)
    raise UnauthorizedError("membership_ended", f"member_id={member.id} left the studio")


def build_not_found_error(model: type[StudioRecord], record_id: UUID) -> NotFoundError:
    return NotFoundError("not_found", f"{model.__tablename__} has no record with id={record_id}")
