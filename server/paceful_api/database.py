"""The PostgreSQL connection pool and the declarative base of the models."""

import asyncio
import math
from collections.abc import Awaitable, Callable
from typing import TypeVar

import structlog
from sqlalchemy import MetaData
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from paceful_api.errors import ApiError, ErrorCode
from paceful_api.settings import DatabaseSettings

ResultT = TypeVar("ResultT")
Operation = Callable[[AsyncConnection], Awaitable[ResultT]]

logger = structlog.get_logger()


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )


class DatabaseUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable.")


def describe_database_error(error: DBAPIError) -> str:
    """Return the first line of the driver's message; later lines can quote row values."""
    return str(error.orig).partition("\n")[0]


class Database:
    """Connections autocommit: each write is one atomic statement, so no lock spans an await."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self._timeout_seconds = settings.database_timeout_seconds
        self._engine = create_async_engine(
            settings.database_url,
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
            hide_parameters=True,
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=None,
            # Closes a connection whose peer has stopped acknowledging packets.
            connect_args={"tcp_user_timeout": math.ceil(self._timeout_seconds * 1000)},
        )

    async def run_operation(self, operation: Operation[ResultT]) -> ResultT:
        """Run `operation` on a pooled connection, which is released when it returns.

        A driver error or a timeout raises DatabaseUnavailableError.
        """
        try:
            async with asyncio.timeout(self._timeout_seconds):
                return await self._run_with_reconnect(operation)
        except TimeoutError as error:
            logger.error("database_timeout", timeout_seconds=self._timeout_seconds)
            raise DatabaseUnavailableError from error
        except DBAPIError as error:
            logger.error("database_error", reason=describe_database_error(error))
            raise DatabaseUnavailableError from error

    async def aclose(self) -> None:
        await self._engine.dispose()

    async def _run_with_reconnect(self, operation: Operation[ResultT]) -> ResultT:
        """Retry once after a disconnect, which also makes SQLAlchemy replace the whole pool.

        pool_pre_ping would add a round trip to every operation. If the disconnect follows a
        commit, the retry repeats an idempotent upsert or counts one request twice.
        """
        try:
            async with self._engine.connect() as connection:
                return await operation(connection)
        except DBAPIError as error:
            if not error.connection_invalidated:
                raise
        async with self._engine.connect() as connection:
            return await operation(connection)
