"""Runs an application on uvicorn."""

import contextlib
import socket

import structlog
import uvicorn
from starlette.types import ASGIApp

from paceful_api.settings import StartupError

GRACEFUL_SHUTDOWN_SECONDS = 20
# Exceeds the usual 60 s idle timeout of a load balancer, so that the balancer closes first.
KEEP_ALIVE_SECONDS = 75

logger = structlog.get_logger()


def open_listener(host: str, port: int) -> socket.socket:
    family = socket.AF_INET6 if ":" in host else socket.AF_INET
    try:
        return socket.create_server((host, port), family=family)
    except OSError as error:
        raise StartupError(
            f"Cannot listen on port {port}: {error.strerror}. "
            "Stop the process that uses the port, or change API_PORT or API_HOST."
        ) from error


def create_server(app: ASGIApp) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        lifespan="on",
        log_config=None,
        # uvicorn's access and WebSocket log lines contain the raw client address.
        access_log=False,
        ws="none",
        # uvicorn trusts X-Forwarded-For from loopback by default; TRUSTED_PROXIES decides instead.
        proxy_headers=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
    )
    return uvicorn.Server(config)


def serve_app(app: ASGIApp, listener: socket.socket) -> None:
    """Serve until SIGINT or SIGTERM, then finish the requests in progress."""
    logger.info("server_listening", port=listener.getsockname()[1])
    # uvicorn raises SIGINT again after its graceful shutdown.
    with contextlib.suppress(KeyboardInterrupt):
        create_server(app).run(sockets=[listener])
