"""ASGI middleware that applies to every response."""

from starlette.datastructures import MutableHeaders
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from corbel.error_handlers import build_body_limit_response

DEFAULT_HEADERS = {
    # The app has its own caches, and an HTTP cache's copy would outlive a sign-out.
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
    # Lets the app distinguish this server's responses from a captive portal's.
    "X-Corbel-Api": "1",
}
HSTS_HEADER = {"Strict-Transport-Security": "max-age=31536000"}


class DefaultHeadersMiddleware:
    def __init__(self, app: ASGIApp, is_https: bool) -> None:
        self.app = app
        self.headers = DEFAULT_HEADERS | HSTS_HEADER if is_https else DEFAULT_HEADERS

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in self.headers.items():
                    headers.setdefault(name, value)
            await send(message)

        await self.app(scope, receive, send_with_headers)


class BodyLimitErrorMiddleware:
    """Replace Starlette's plain-text 413 response with an error that names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_body_limit_response(message):
                is_replaced = True
                await build_body_limit_response(Request(scope))(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def is_body_limit_response(message: Message) -> bool:
    if message["type"] != "http.response.start" or message["status"] != 413:
        return False
    return MutableHeaders(scope=message)["content-type"].startswith("text/plain")
