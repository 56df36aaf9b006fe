"""The pages that replace `{code, detail}` errors on a client link."""

from urllib.parse import quote

from fastapi import Request
from fastapi.responses import HTMLResponse

from corbel.client_page.rendering import render_page


def is_client_page_request(request: Request) -> bool:
    return f"{request.scope['path']}/".startswith("/c/")


def render_error_page(request: Request, status_code: int) -> HTMLResponse:
    """Render a page without the studio's brand, which needs the database and an active link."""
    is_submission = request.method == "POST"
    if status_code >= 500:
        return render_page("service_unavailable.html", status_code, is_submission=is_submission)
    # A GET with an invalid id or parameter comes from a truncated link.
    if status_code == 404 or (status_code == 400 and not is_submission):
        return render_page("link_inactive.html", 404)
    path = quote(request.scope["path"])
    if status_code == 413:
        return render_page("decision_too_large.html", status_code, request_path=path)
    return render_page("request_failed.html", status_code, link_path="/".join(path.split("/")[:3]))
