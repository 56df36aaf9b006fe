from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse

from corbel.client_page.links import ActiveLink, ContentUnavailableError
from corbel.client_page.media_access import get_visible_media
from corbel.client_page.rendering import render_page
from corbel.client_page.sections import load_sections
from corbel.context import Context, Snapshot
from corbel.errors import NotFoundError
from corbel.media.responses import build_media_response
from corbel.media.variants import VariantWidth
from corbel.visits.client_view import find_cover_photo_id, load_timeline

router = APIRouter(prefix="/c/{token}", tags=["client page"], default_response_class=HTMLResponse)


@router.head("", include_in_schema=False)
@router.get("")
async def show_project(link: ActiveLink, context: Context, session: Snapshot) -> HTMLResponse:
    return render_page(
        "project.html",
        link=link,
        public_url=context.settings.public_url,
        cover_photo_id=await find_cover_photo_id(session, link.project),
        sections=await load_sections(session, link.project),
        timeline=await load_timeline(session, link.project, page_number=1),
    )


@router.get("/media/{media_id}", response_class=Response)
async def download_client_media(
    media_id: UUID,
    request: Request,
    link: ActiveLink,
    context: Context,
    session: Snapshot,
    width: VariantWidth | None = None,
    crop: bool = False,
) -> Response:
    media = await get_visible_media(session, link, media_id)
    try:
        response = await build_media_response(request, context.media_storage, media, width, crop)
    except NotFoundError as error:
        raise ContentUnavailableError(link) from error
    # A browser may store the file, but revalidates it, so the access check runs on every view.
    response.headers["Cache-Control"] = "private, no-cache"
    return response
