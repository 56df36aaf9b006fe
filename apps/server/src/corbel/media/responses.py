"""HTTP responses for stored files."""

import aiofiles.os
from fastapi import Request, Response
from fastapi.responses import FileResponse

from corbel.errors import NotFoundError
from corbel.media.file_names import build_content_disposition
from corbel.media.models import Media
from corbel.media.storage import MediaStorage
from corbel.media.variants import VariantWidth, get_cropped_file_name


async def build_media_response(
    request: Request,
    storage: MediaStorage,
    media: Media,
    width: VariantWidth | None,
    prefers_crop: bool = False,
) -> Response:
    path = storage.get_path(media, width)
    if prefers_crop and width:
        cropped_path = path.with_name(get_cropped_file_name(width))
        if await aiofiles.os.path.exists(cropped_path):
            path = cropped_path
    headers = {"ETag": f'"{media.sha256}-{path.stem}"'}
    if media.download_name and width is None:
        headers["Content-Disposition"] = build_content_disposition(media.download_name, "inline")
    if request.headers.get("If-None-Match") == headers["ETag"]:
        return Response(status_code=304, headers=headers)
    try:
        stat_result = await aiofiles.os.stat(path)
    except FileNotFoundError as error:
        detail = f"media_id={media.id} has no file with width={width}"
        raise NotFoundError("not_found", detail) from error
    mime = media.mime if width is None else "image/webp"
    return FileResponse(path, headers=headers, media_type=mime, stat_result=stat_result)
