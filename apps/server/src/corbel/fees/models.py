import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column, relationship

from corbel.projects.models import ProjectRecord
from corbel.studios.models import Studio
from corbel.sync.models import StudioRecord

# Also bounds a project's totals, which keeps their minor units within JavaScript's safe integers.
MAX_AMOUNT = Decimal("999999999999.99")
AMOUNT_TYPE = Numeric[Decimal](14, 2)


class Milestone(ProjectRecord):
    __tablename__ = "milestones"

    name: Mapped[str]
    billed_amount: Mapped[Decimal] = mapped_column(AMOUNT_TYPE)
    billed_date: Mapped[datetime.date | None]
    # What was received apart from payments. An edit of these commutes with any payment.
    base_amount: Mapped[Decimal] = mapped_column(AMOUNT_TYPE)
    base_date: Mapped[datetime.date | None]
    # The sum, and the latest date, of the base and the payments.
    received_amount: Mapped[Decimal] = mapped_column(AMOUNT_TYPE)
    received_date: Mapped[datetime.date | None]

    studio: Mapped[Studio] = relationship(lazy="joined", innerjoin=True)

    @property
    def currency(self) -> str:
        return self.studio.currency

    @property
    def outstanding_amount(self) -> Decimal:
        return self.billed_amount - self.received_amount


class Payment(StudioRecord):
    __tablename__ = "payments"

    milestone_id: Mapped[UUID] = mapped_column(
        ForeignKey("milestones.id", ondelete="CASCADE"), index=True
    )
    # Not a foreign key: a second cascade from the project would add the tombstone twice.
    project_id: Mapped[UUID]
    amount: Mapped[Decimal] = mapped_column(AMOUNT_TYPE)
    date: Mapped[datetime.date]
