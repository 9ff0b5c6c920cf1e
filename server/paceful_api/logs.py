"""Structured logging: one JSON object per line on stdout, each with its request id."""

import logging
import sys
import time
import uuid

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import Processor

from paceful_api.error_handlers import render_error
from paceful_api.errors import ApiError, ErrorCode

logger = structlog.get_logger()


def configure_logging(renderer: Processor) -> None:
    """Write structlog's and the standard library's records to stdout through `renderer`."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso", utc=True),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*processors, renderer],
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    # Below WARNING, the HTTP client libraries log URLs and request bodies.
    handler.setLevel(logging.WARNING)
    logging.basicConfig(handlers=[handler], force=True)


class RequestLogMiddleware:
    """Assigns the request id, converts an unhandled exception to a 500 and logs the request."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = uuid.uuid4().hex
        structlog.contextvars.clear_contextvars()
        structlog.contextvars.bind_contextvars(request_id=request_id)
        started_at = time.perf_counter()
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        except Exception:
            if status is not None:
                raise
            logger.exception("unhandled_exception")
            error = ApiError(ErrorCode.INTERNAL_ERROR, "An unexpected error occurred.")
            await render_error(error)(scope, receive, send_with_request_id)
        logger.info(
            "request_completed",
            method=scope["method"],
            path=scope["path"],
            status=status,
            duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
        )
