from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from corbel.client_page.rendering import render_page

router = APIRouter(include_in_schema=False)


@router.get("/privacy")
async def show_privacy_page() -> HTMLResponse:
    return render_page("privacy.html")
