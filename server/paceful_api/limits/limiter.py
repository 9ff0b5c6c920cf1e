"""Admits a plan request when the install, its address and the service all have quota left."""

import asyncio
import hmac
import math
from datetime import timedelta
from uuid import UUID

import structlog

from paceful_api.database import DatabaseUnavailableError
from paceful_api.errors import ApiError, ErrorCode
from paceful_api.limits.address import get_client_network
from paceful_api.limits.repository import CounterRepository, Quota, QuotaExceededError
from paceful_api.settings import Settings

CLEANUP_INTERVAL_SECONDS = 300
SERVICE_KEY = "service"

logger = structlog.get_logger()


class RateLimiter:
    def __init__(self, counters: CounterRepository, settings: Settings) -> None:
        self._counters = counters
        self._settings = settings

    async def admit_request(self, install_id: UUID, client_address: str | None) -> None:
        """Count the request against all three limits, or against none and raise a 429 error."""
        settings = self._settings
        install_key = self._create_key("install", str(install_id))
        address_key = self._create_key("address", get_client_network(client_address))
        # The fixed order prevents deadlocks, and locks the row that all requests share last.
        quotas = [
            Quota(install_key, settings.plans_per_install_per_hour, timedelta(hours=1)),
            Quota(address_key, settings.plans_per_address_per_hour, timedelta(hours=1)),
            Quota(SERVICE_KEY, settings.plans_per_day, timedelta(hours=24)),
        ]
        try:
            await self._counters.consume_quotas(quotas)
        except QuotaExceededError as error:
            raise create_limit_error(error.reset_delay_by_key) from error

    async def run_cleanup_loop(self) -> None:
        """Delete expired counters at startup and then periodically, until cancelled."""
        while True:
            try:
                await self._counters.delete_expired()
            except DatabaseUnavailableError:
                logger.warning("counter_cleanup_failed", retry_seconds=CLEANUP_INTERVAL_SECONDS)
            await asyncio.sleep(CLEANUP_INTERVAL_SECONDS)

    def _create_key(self, scope: str, subject: str) -> str:
        """The hash is keyed because a plain hash of an IPv4 address is reversed by enumeration."""
        secret = self._settings.address_hash_key.get_secret_value().encode()
        return f"{scope}:{hmac.digest(secret, subject.encode(), 'sha256').hex()}"


def create_limit_error(reset_delay_by_key: dict[str, timedelta]) -> ApiError:
    # The mapping is empty when the window ended just after the request was rejected.
    delay = max(reset_delay_by_key.values(), default=timedelta(seconds=1))
    headers = {"Retry-After": str(math.ceil(delay.total_seconds()))}
    if SERVICE_KEY in reset_delay_by_key:
        return ApiError(ErrorCode.BUDGET_EXHAUSTED, "The daily plan budget is exhausted.", headers)
    return ApiError(ErrorCode.RATE_LIMITED, "The hourly plan limit is exhausted.", headers)
