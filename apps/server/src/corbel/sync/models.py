from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from corbel.database import Base, get_current_time


class SyncedRecord(Base):
    """A row of the change feed. `corbel.sync.sequencing` maintains its sequence and time."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    change_sequence: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime]


class StudioRecord(SyncedRecord):
    """A synced row that belongs to one studio."""

    __abstract__ = True

    studio_id: Mapped[UUID] = mapped_column(
        ForeignKey("studios.id", ondelete="CASCADE"), sort_order=-1
    )

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        return (Index(None, "studio_id", "change_sequence"),)


class Tombstone(Base):
    """The id of a deleted record, kept so that the id cannot be created again."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "studio_id", "change_sequence"),)

    studio_id: Mapped[UUID] = mapped_column(
        ForeignKey("studios.id", ondelete="CASCADE"), primary_key=True
    )
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    table_name: Mapped[str] = mapped_column(primary_key=True)
    change_sequence: Mapped[int] = mapped_column(BigInteger)


class AppliedOperation(Base):
    """An `Idempotency-Key` whose write was committed, and the record that the write returned."""

    __tablename__ = "applied_operations"

    studio_id: Mapped[UUID] = mapped_column(
        ForeignKey("studios.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    table_name: Mapped[str | None]
    record_id: Mapped[UUID | None]


def get_synced_models() -> dict[str, type[SyncedRecord]]:
    """Return every synced model by its table name."""
    models = [mapper.class_ for mapper in Base.registry.mappers]
    return {model.__tablename__: model for model in models if issubclass(model, SyncedRecord)}
