from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from corbel.auth.dependencies import CurrentMember
from corbel.context import Context, Snapshot
from corbel.feed import events, service
from corbel.feed.schemas import ChangePage
from corbel.studios.models import Studio

router = APIRouter(prefix="/sync", tags=["sync"])

Cursor = Annotated[str, Query(pattern=service.CURSOR_PATTERN)]


@router.get("")
async def list_changes(member: CurrentMember, session: Snapshot, cursor: Cursor = "") -> ChangePage:
    studio = await session.get_one(Studio, member.studio_id)
    return await service.read_change_page(session, studio, cursor)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await events.serve_events(websocket, context)
