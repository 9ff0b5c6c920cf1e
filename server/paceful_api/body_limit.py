"""Rejects oversized request bodies.

Starlette's RequestBodyLimitMiddleware replies in plain text, not in the API's error shape.
"""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 16 * 1024


def check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        # FastAPI converts any other exception type raised while it reads the body to a 400.
        raise HTTPException(413)


class BodyLimitMiddleware:
    """Checks Content-Length before the first read, and the running total of a chunked body."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(received_byte_count)
            return message

        await self._app(scope, receive_within_limit, send)
