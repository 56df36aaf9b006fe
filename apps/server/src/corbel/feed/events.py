"""The WebSocket that tells a phone to pull. It carries no record data."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status

from corbel.auth.service import authenticate_token
from corbel.context import AppContext
from corbel.database import UNAVAILABILITY_ERRORS
from corbel.errors import UnauthorizedError

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 20


async def serve_events(websocket: WebSocket, context: AppContext) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await authenticate_and_stream(websocket, context)
        except* UNAVAILABILITY_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def authenticate_and_stream(websocket: WebSocket, context: AppContext) -> None:
    token = await receive_token(websocket)
    studio_id = await find_studio_id(context, token)
    if studio_id is None:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return
    async with asyncio.TaskGroup() as tasks:
        sender = tasks.create_task(send_events(websocket, context, token, studio_id))
        await wait_for_disconnect(websocket)
        sender.cancel()


async def receive_token(websocket: WebSocket) -> str:
    """Return the first message's text, or an empty string if it is late or binary."""
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    except TimeoutError:
        return ""
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def find_studio_id(context: AppContext, token: str) -> UUID | None:
    try:
        identity = await authenticate_token(context, token)
    except UnauthorizedError:
        return None
    return identity.member.studio_id if identity.member else None


async def send_events(
    websocket: WebSocket, context: AppContext, token: str, studio_id: UUID
) -> None:
    """Send events for as long as `token` grants access to the studio."""
    subscription = context.change_listener.subscribe_to_studio(studio_id)
    with subscription as change_event, suppress(WebSocketDisconnect):
        event_type = "ready"
        while await find_studio_id(context, token) == studio_id:
            await websocket.send_json({"type": event_type})
            event_type = await wait_for_event(change_event)
        await websocket.close(status.WS_1008_POLICY_VIOLATION)


async def wait_for_event(change_event: asyncio.Event) -> str:
    try:
        await asyncio.wait_for(change_event.wait(), HEARTBEAT_INTERVAL_SECONDS)
    except TimeoutError:
        return "heartbeat"
    change_event.clear()
    return "changed"


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
