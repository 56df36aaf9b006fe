"""The fees that a project's client may see."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from corbel.fees.models import Milestone
from corbel.fees.totals import FeeTotals, calculate_fee_totals, select_milestones
from corbel.projects.models import Project

MILESTONES_PER_PAGE = 12


@dataclass(frozen=True)
class FeesSection:
    totals: FeeTotals
    milestones: Sequence[Milestone]
    page_number: int

    @property
    def has_next_page(self) -> bool:
        return self.page_number * MILESTONES_PER_PAGE < self.totals.milestone_count


async def load_fees_section(
    session: AsyncSession, project: Project, page_number: int = 1
) -> FeesSection | None:
    """Return None when fees are hidden from the client, or the page has no milestones."""
    if not project.show_fees_to_client:
        return None
    offset = (page_number - 1) * MILESTONES_PER_PAGE
    query = select_milestones(project.id).offset(offset).limit(MILESTONES_PER_PAGE)
    milestones = (await session.scalars(query)).all()
    if not milestones:
        return None
    return FeesSection(await calculate_fee_totals(session, project.id), milestones, page_number)
