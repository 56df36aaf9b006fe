from fastapi import APIRouter
from fastapi.responses import HTMLResponse, StreamingResponse

from corbel.client_page.links import ActiveLink, ContentUnavailableError
from corbel.client_page.pagination import PageNumber
from corbel.client_page.rendering import render_page
from corbel.context import Context, Snapshot
from corbel.drawings.client_view import list_current_drawings, load_drawing_page
from corbel.media.archives import ArchiveEntry, build_archive_response
from corbel.media.file_names import build_file_name

router = APIRouter(prefix="/c/{token}", include_in_schema=False)


@router.get("/drawings")
async def show_drawings(link: ActiveLink, session: Snapshot, page: PageNumber = 1) -> HTMLResponse:
    section = await load_drawing_page(session, link.project, page)
    if section is None:
        raise ContentUnavailableError(link)
    return render_page("drawings/list.html", link=link, section=section)


@router.get("/drawings.zip")
async def download_drawings(
    link: ActiveLink, context: Context, session: Snapshot
) -> StreamingResponse:
    entries = [
        ArchiveEntry(drawing.file_name, context.media_storage.get_path(drawing.media))
        for drawing in await list_current_drawings(session, link.project)
    ]
    if not entries:
        raise ContentUnavailableError(link)
    file_name = build_file_name(link.project.name, "zip", suffix="drawings")
    return await build_archive_response(file_name, entries)
