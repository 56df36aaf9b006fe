from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.approvals.client_view import ClientRequest, find_request, load_approvals_section
from corbel.approvals.decision_form import DecisionForm, validate_form
from corbel.approvals.decisions import record_decision
from corbel.approvals.models import ApprovalStatus
from corbel.client_page.links import ActiveLink, ClientLink, ContentUnavailableError, lock_link
from corbel.client_page.pagination import PageNumber
from corbel.client_page.rendering import render_page
from corbel.context import AppContext, ClientAddress, Context, Snapshot, Transaction
from corbel.hashing import compute_keyed_hash

router = APIRouter(
    prefix="/c/{token}/approvals", tags=["client page"], default_response_class=HTMLResponse
)

TEMPLATE_NAMES = {
    ApprovalStatus.PENDING: "approvals/request.html",
    ApprovalStatus.APPROVED: "approvals/receipt.html",
    ApprovalStatus.REJECTED: "approvals/receipt.html",
    ApprovalStatus.WITHDRAWN: "approvals/withdrawn.html",
}


@router.get("", include_in_schema=False)
async def show_requests(link: ActiveLink, session: Snapshot, page: PageNumber = 1) -> HTMLResponse:
    section = await load_approvals_section(session, link.project, page)
    if section is None:
        raise ContentUnavailableError(link)
    return render_page("approvals/list.html", link=link, section=section)


@router.head("/{approval_id}", include_in_schema=False)
@router.get("/{approval_id}")
async def show_request(
    approval_id: str, link: ActiveLink, context: Context, session: Snapshot
) -> HTMLResponse:
    return render_request(context, link, await get_request(session, link, approval_id))


@router.post("/{approval_id}", status_code=303)
async def decide_request(
    token: str,
    approval_id: str,
    form: Annotated[DecisionForm, Form()],
    context: Context,
    session: Transaction,
    ip_address: ClientAddress,
) -> Response:
    link = await lock_link(session, token)
    request = await get_request(session, link, approval_id)
    if request.approval.status != ApprovalStatus.PENDING:
        return render_request(context, link, request, 409, is_conflict=True)
    if errors := validate_form(form, request.approval):
        return render_request(context, link, request, 400, values=form.model_dump(), errors=errors)
    ip_hash = compute_keyed_hash(context.settings, "responder_ip", ip_address)
    await record_decision(session, link, request.approval, form, ip_hash)
    return RedirectResponse(link.build_approval_url(request.approval.id), 303)


async def get_request(session: AsyncSession, link: ClientLink, approval_id: str) -> ClientRequest:
    """Return the request. `approval_id` is text, so that a truncated link also gets a page."""
    try:
        parsed_id = UUID(approval_id)
    except ValueError:
        parsed_id = None
    if parsed_id and (request := await find_request(session, link.project, parsed_id)):
        return request
    # A rollback expires the session's objects, and the error page still renders `link`.
    session.expunge_all()
    raise ContentUnavailableError(link)


def render_request(
    context: AppContext,
    link: ClientLink,
    request: ClientRequest,
    status_code: int = 200,
    **variables: object,
) -> HTMLResponse:
    defaults: dict[str, object] = {"is_conflict": False, "values": {}, "errors": {}}
    return render_page(
        TEMPLATE_NAMES[request.approval.status],
        status_code,
        link=link,
        public_url=context.settings.public_url,
        approval=request.approval,
        revision=request.revision,
        **defaults | variables,
    )
