from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from corbel.auth.dependencies import CurrentMember
from corbel.context import Context, Snapshot
from corbel.media.pdfs import PDF_MIME
from corbel.reports.approval_register import build_approval_register
from corbel.reports.fee_statement import build_fee_statement
from corbel.reports.handover_pack import build_handover_pack
from corbel.reports.rendering import build_pdf_response
from corbel.reports.scope import Scope, get_studio_record, load_scope
from corbel.reports.snag_list import build_snag_list
from corbel.reports.visit_report import build_visit_report
from corbel.schemas import Name
from corbel.visits.models import Visit

router = APIRouter(
    tags=["reports"], default_response_class=Response, responses={200: {"content": {PDF_MIME: {}}}}
)


@router.get("/visits/{visit_id}/report")
async def download_visit_report(
    visit_id: UUID,
    request: Request,
    member: CurrentMember,
    context: Context,
    session: Snapshot,
    include_snags: Annotated[bool, Query(alias="includeSnags")] = False,
) -> Response:
    visit = await get_studio_record(session, member, Visit, visit_id)
    scope = await load_scope(visit.project_id, member, context, session)
    document = await build_visit_report(scope, visit, include_snags)
    return await build_pdf_response(request, scope, document)


@router.get("/projects/{project_id}/reports/snags")
async def download_snag_list(
    request: Request,
    scope: Scope,
    contractor: Name | None = None,
    include_closed: Annotated[bool, Query(alias="includeClosed")] = False,
) -> Response:
    document = await build_snag_list(scope, contractor, include_closed)
    return await build_pdf_response(request, scope, document)


@router.get("/projects/{project_id}/reports/approvals")
async def download_approval_register(request: Request, scope: Scope) -> Response:
    return await build_pdf_response(request, scope, await build_approval_register(scope))


@router.get("/projects/{project_id}/reports/fees")
async def download_fee_statement(request: Request, scope: Scope) -> Response:
    return await build_pdf_response(request, scope, await build_fee_statement(scope))


@router.get("/projects/{project_id}/reports/handover")
async def download_handover_pack(request: Request, scope: Scope) -> Response:
    return await build_pdf_response(request, scope, await build_handover_pack(scope))
