from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from corbel.client_page.links import ActiveLink, ContentUnavailableError
from corbel.client_page.pagination import PageNumber
from corbel.client_page.rendering import render_page
from corbel.context import Snapshot
from corbel.visits.client_view import load_timeline, select_visible_visits

router = APIRouter(prefix="/c/{token}/visits", include_in_schema=False)


@router.get("")
async def show_timeline(link: ActiveLink, session: Snapshot, page: PageNumber = 1) -> HTMLResponse:
    timeline = await load_timeline(session, link.project, page)
    if not timeline.visits:
        raise ContentUnavailableError(link)
    return render_page("visits/timeline.html", link=link, timeline=timeline)


@router.get("/{visit_id}")
async def show_visit(visit_id: UUID, link: ActiveLink, session: Snapshot) -> HTMLResponse:
    visit = await session.scalar(select_visible_visits(link.project).filter_by(id=visit_id))
    if visit is None:
        raise ContentUnavailableError(link)
    return render_page("visits/visit.html", link=link, visit=visit)
