"""Parsing of an upload's form, which stops once the body exceeds its owner type's limit."""

from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import Request
from starlette.datastructures import FormData
from starlette.formparsers import MultiPartException, MultiPartParser

from corbel.errors import InvalidInputError
from corbel.media.service import check_byte_count

MULTIPART_OVERHEAD = 64 * 1024


@asynccontextmanager
async def read_upload_form(request: Request) -> AsyncIterator[FormData]:
    async def stream_within_limit() -> AsyncGenerator[bytes, None]:
        declared_byte_count = int(request.headers.get("Content-Length", 0))
        byte_count = 0
        async for chunk in request.stream():
            yield chunk
            byte_count += len(chunk)
            min_file_size = max(byte_count, declared_byte_count) - MULTIPART_OVERHEAD
            owner_type = dict(parser.items).get("ownerType")
            if isinstance(owner_type, str) and min_file_size > 0:
                check_byte_count(min_file_size, owner_type)

    if not request.headers.get("Content-Type", "").lower().startswith("multipart/form-data"):
        raise InvalidInputError("invalid_input", "file: Field required")
    try:
        async with aclosing(stream_within_limit()) as stream:
            parser = MultiPartParser(request.headers, stream, max_files=1, max_fields=10)
            form = await parser.parse()
    except MultiPartException as error:
        raise InvalidInputError("invalid_input", f"file: {error.message}") from error
    try:
        yield form
    finally:
        await form.close()
