from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from corbel.client_page.links import ActiveLink, ContentUnavailableError
from corbel.client_page.pagination import PageNumber
from corbel.client_page.rendering import render_page
from corbel.context import Snapshot
from corbel.fees.client_view import load_fees_section

router = APIRouter(prefix="/c/{token}/fees", include_in_schema=False)


@router.get("")
async def show_fees(link: ActiveLink, session: Snapshot, page: PageNumber = 1) -> HTMLResponse:
    section = await load_fees_section(session, link.project, page)
    if section is None:
        raise ContentUnavailableError(link)
    return render_page("fees/page.html", link=link, section=section)
