"""A project's milestones and their totals, for the client page and for documents."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.fees.models import Milestone


@dataclass(frozen=True)
class FeeTotals:
    milestone_count: int
    billed_amount: Decimal
    received_amount: Decimal

    @property
    def balance(self) -> Decimal:
        """Negative for a credit."""
        return self.billed_amount - self.received_amount


def select_milestones(project_id: UUID) -> Select[Milestone]:
    return (
        select(Milestone)
        .where(Milestone.project_id == project_id)
        .order_by(Milestone.created_at, Milestone.id)
    )


async def calculate_fee_totals(session: AsyncSession, project_id: UUID) -> FeeTotals:
    query = select(
        func.count(),
        func.coalesce(func.sum(Milestone.billed_amount), 0),
        func.coalesce(func.sum(Milestone.received_amount), 0),
    ).where(Milestone.project_id == project_id)
    return FeeTotals(*(await session.execute(query)).one())
