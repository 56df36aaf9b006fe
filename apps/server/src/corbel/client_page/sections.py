"""The sections of the project page other than its timeline."""

from collections.abc import Awaitable, Callable

from sqlalchemy.ext.asyncio import AsyncSession

from corbel.approvals.client_view import load_approvals_section
from corbel.drawings.client_view import load_drawings_section
from corbel.fees.client_view import load_fees_section
from corbel.projects.models import Project
from corbel.snags.client_view import load_snags_section

# A loader returns the `section` variable of `<name>/section.html`, or None to omit the section.
SECTION_LOADERS: dict[str, Callable[[AsyncSession, Project], Awaitable[object | None]]] = {
    "approvals": load_approvals_section,
    "drawings": load_drawings_section,
    "snags": load_snags_section,
    "fees": load_fees_section,
}


async def load_sections(session: AsyncSession, project: Project) -> dict[str, object]:
    sections = {name: await load(session, project) for name, load in SECTION_LOADERS.items()}
    return {name: section for name, section in sections.items() if section is not None}
