"""Rendering of the client's HTML pages."""

import base64
import hashlib
from pathlib import Path

from fastapi import FastAPI, Request
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from jinja2 import Environment, PackageLoader, StrictUndefined
from markupsafe import Markup

from corbel import formatting
from corbel.approvals.decision_form import MAX_FIELD_LENGTHS
from corbel.approvals.labels import format_linked_drawing
from corbel.client_page.links import ContentUnavailableError, LinkInactiveError

PACKAGE_DIRECTORY = Path(__file__).parent

# The stylesheet is inlined, which saves a round trip before the first paint.
STYLESHEET = "".join(
    path.read_text("utf-8") for path in sorted(PACKAGE_DIRECTORY.glob("styles/*.css"))
)
STYLESHEET_HASH = base64.b64encode(hashlib.sha256(STYLESHEET.encode()).digest()).decode()
CONTENT_SECURITY_POLICY = (
    f"default-src 'none'; img-src 'self'; script-src 'self'; style-src 'sha256-{STYLESHEET_HASH}'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)

environment = Environment(
    loader=PackageLoader("corbel.client_page"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)
environment.globals["stylesheet"] = Markup(STYLESHEET)
environment.globals["decision_field_lengths"] = MAX_FIELD_LENGTHS
environment.filters.update(
    format_linked_drawing=format_linked_drawing,
    format_amount=formatting.format_amount,
    format_local_date=formatting.format_local_date,
    format_local_time=formatting.format_local_time,
    format_date=formatting.format_date,
    format_weekday_date=formatting.format_weekday_date,
)


def render_page(template_name: str, status_code: int = 200, **variables: object) -> HTMLResponse:
    html = environment.get_template(template_name).render(variables)
    return HTMLResponse(html, status_code, {"Content-Security-Policy": CONTENT_SECURITY_POLICY})


def add_client_page_support(app: FastAPI) -> None:
    app.mount("/static", StaticFiles(directory=PACKAGE_DIRECTORY / "static"))

    @app.exception_handler(LinkInactiveError)
    async def show_inactive_link(request: Request, error: LinkInactiveError) -> HTMLResponse:
        return render_page("link_inactive.html", 404)

    @app.exception_handler(ContentUnavailableError)
    async def show_unavailable(request: Request, error: ContentUnavailableError) -> HTMLResponse:
        return render_page("content_unavailable.html", 404, link=error.link)
