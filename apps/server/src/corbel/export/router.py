from anyio import to_thread
from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from corbel.export.records import load_records
from corbel.export.tables import build_entries
from corbel.media.archives import build_archive_response
from corbel.media.file_names import build_file_name
from corbel.reports.scope import Scope

router = APIRouter(tags=["export"])


@router.get(
    "/projects/{project_id}/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {}}}},
)
async def download_export(scope: Scope) -> StreamingResponse:
    records = await load_records(scope)
    await scope.session.close()
    entries = await to_thread.run_sync(build_entries, scope, records)
    file_name = build_file_name(scope.project.name, "zip", suffix="export")
    return await build_archive_response(file_name, entries)
