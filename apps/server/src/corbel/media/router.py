from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import FileResponse
from pydantic import ValidationError

from corbel.auth.dependencies import CurrentMember
from corbel.context import Context, Transaction
from corbel.media import service
from corbel.media.models import Media
from corbel.media.responses import build_media_response
from corbel.media.schemas import MediaRead, MediaUpload
from corbel.media.upload_form import MULTIPART_OVERHEAD, read_upload_form
from corbel.media.variants import VariantWidth
from corbel.reports.photo_cache import cache_snag_photo

MAX_UPLOAD_BODY_SIZE = service.MAX_DRAWING_BYTE_COUNT + MULTIPART_OVERHEAD

router = APIRouter(prefix="/media", tags=["media"])


def describe_upload_form() -> dict[str, object]:
    schema = MediaUpload.model_json_schema(ref_template="#/components/schemas/{model}")
    del schema["$defs"]
    content = {"multipart/form-data": {"schema": schema}}
    return {"requestBody": {"required": True, "content": content}}


@router.post(
    "",
    response_model=MediaRead,
    max_body_size=MAX_UPLOAD_BODY_SIZE,
    openapi_extra=describe_upload_form(),
)
async def upload_media(
    request: Request, member: CurrentMember, context: Context, background_tasks: BackgroundTasks
) -> Media:
    # FastAPI reads a declared form parameter before it authenticates, so the form is read here.
    async with read_upload_form(request) as form:
        try:
            upload = MediaUpload.model_validate(dict(form))
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from error
        media = await service.store_upload(context, member, upload)
    background_tasks.add_task(cache_snag_photo, context.media_storage, media)
    return media


@router.get("/{media_id}", response_class=FileResponse)
async def download_media(
    media_id: UUID,
    request: Request,
    member: CurrentMember,
    context: Context,
    session: Transaction,
    width: VariantWidth | None = None,
) -> Response:
    media = await service.get_media(session, member.studio_id, media_id)
    return await build_media_response(request, context.media_storage, media, width)
