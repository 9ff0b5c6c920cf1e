"""Fixed-window request counters. A window starts at its first request, on the database's clock."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import CheckConstraint, DateTime, Text, delete, func, select, text
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import Mapped, mapped_column

from paceful_api.database import Base, Database


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"
    __table_args__ = (CheckConstraint("request_count <= request_limit", name="within_limit"),)

    key: Mapped[str] = mapped_column(Text, primary_key=True)
    request_count: Mapped[int]
    request_limit: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))


@dataclass(frozen=True)
class Quota:
    key: str
    limit: int
    window: timedelta


class QuotaExceededError(Exception):
    def __init__(self, reset_delay_by_key: dict[str, timedelta]) -> None:
        super().__init__(f"{len(reset_delay_by_key)} quotas are exhausted")
        self.reset_delay_by_key = reset_delay_by_key


IS_EXPIRED = RateLimitCounter.expires_at <= func.now()

# Every request updates the daily budget's row. The statement's commit is asynchronous, so that the
# row is not locked during the WAL flush; a database crash loses under a second of counts.
INCREMENT_COUNTERS = text("""
    INSERT INTO rate_limit_counters AS counter (key, request_count, request_limit, expires_at)
    SELECT quota.key, 1, quota.request_limit, now() + quota.duration
    FROM unnest(CAST(:keys AS text[]), CAST(:limits AS integer[]), CAST(:windows AS interval[]))
        AS quota (key, request_limit, duration)
    CROSS JOIN set_config('synchronous_commit', 'off', true)
    ON CONFLICT (key) DO UPDATE SET
        request_limit = excluded.request_limit,
        request_count = CASE
            WHEN counter.expires_at <= now() THEN 1 ELSE counter.request_count + 1 END,
        expires_at = CASE
            WHEN counter.expires_at <= now() THEN excluded.expires_at ELSE counter.expires_at END
""")


class CounterRepository:
    def __init__(self, database: Database) -> None:
        self._database = database

    async def consume_quotas(self, quotas: Sequence[Quota]) -> None:
        """Increment every quota's counter in order, or none and raise QuotaExceededError.

        One statement increments them all. A counter that would pass its limit violates the
        within_limit constraint, which rolls the whole statement back.
        """
        parameters = {
            "keys": [quota.key for quota in quotas],
            "limits": [quota.limit for quota in quotas],
            "windows": [quota.window for quota in quotas],
        }

        async def increment_counters(connection: AsyncConnection) -> None:
            try:
                await connection.execute(INCREMENT_COUNTERS, parameters)
            except IntegrityError as error:
                raise QuotaExceededError(await get_reset_delays(connection, quotas)) from error

        await self._database.run_operation(increment_counters)

    async def delete_expired(self) -> None:
        # Skipping locked rows prevents a deadlock with consume_quotas or another replica.
        expired_keys = (
            select(RateLimitCounter.key).where(IS_EXPIRED).with_for_update(skip_locked=True)
        )
        statement = delete(RateLimitCounter).where(RateLimitCounter.key.in_(expired_keys))
        await self._database.run_operation(lambda connection: connection.execute(statement))


async def get_reset_delays(
    connection: AsyncConnection, quotas: Sequence[Quota]
) -> dict[str, timedelta]:
    """Return the time left in the window of each exhausted quota, by key."""
    limit_by_key = {quota.key: quota.limit for quota in quotas}
    rows = await connection.execute(
        select(
            RateLimitCounter.key,
            RateLimitCounter.request_count,
            (RateLimitCounter.expires_at - func.now()).label("reset_delay"),
        ).where(RateLimitCounter.key.in_(limit_by_key), ~IS_EXPIRED)
    )
    return {row.key: row.reset_delay for row in rows if row.request_count >= limit_by_key[row.key]}
