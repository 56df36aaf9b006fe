"""Cancellation of a request's work when its client disconnects."""

import asyncio
from collections.abc import Coroutine
from typing import TypeVar

from fastapi import Request
from starlette.requests import ClientDisconnect

ResultT = TypeVar("ResultT")


async def run_until_disconnect(request: Request, work: Coroutine[None, None, ResultT]) -> ResultT:
    """Return the result of `work`, or cancel it and raise ClientDisconnect."""
    work_task = asyncio.create_task(work)
    tasks = [work_task, asyncio.create_task(wait_for_disconnect(request))]
    try:
        await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
    if work_task.cancelled():
        raise ClientDisconnect
    return work_task.result()


async def wait_for_disconnect(request: Request) -> None:
    while (await request.receive())["type"] != "http.disconnect":
        pass
