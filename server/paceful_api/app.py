"""The application factory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import FastAPI
from starlette.types import Lifespan
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from paceful_api import health
from paceful_api.body_limit import BodyLimitMiddleware
from paceful_api.coach.model import CoachModel
from paceful_api.database import Database
from paceful_api.error_handlers import register_error_handlers
from paceful_api.limits.limiter import RateLimiter
from paceful_api.limits.repository import CounterRepository
from paceful_api.logs import RequestLogMiddleware
from paceful_api.plans import router as plans
from paceful_api.plans.repository import ProgressionRepository
from paceful_api.plans.service import PlanService
from paceful_api.settings import Settings


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Create the routes and error handlers, which need no settings."""
    api = FastAPI(
        title="Paceful API",
        version="1.0.0",
        lifespan=lifespan,
        openapi_url=None,
        redirect_slashes=False,
        generate_unique_id_function=lambda route: route.name,
    )
    api.include_router(plans.router)
    api.include_router(health.router)
    register_error_handlers(api)
    return api


def create_app(settings: Settings, coach: CoachModel) -> FastAPI:
    """Create the server. It closes `coach` at shutdown."""

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
        database = Database(settings)
        limiter = RateLimiter(CounterRepository(database), settings)
        service = PlanService(
            limiter, coach, ProgressionRepository(database), settings.plan_deadline_seconds
        )
        async with aclosing(database), aclosing(coach), asyncio.TaskGroup() as tasks:
            cleanup_task = tasks.create_task(limiter.run_cleanup_loop())
            yield {"database": database, "plan_service": service}
            cleanup_task.cancel()

    app = create_api(manage_resources)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        ProxyHeadersMiddleware, trusted_hosts=[str(network) for network in settings.trusted_proxies]
    )
    app.add_middleware(RequestLogMiddleware)
    return app
