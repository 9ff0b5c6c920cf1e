"""Liveness and readiness probes."""

from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Request
from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from paceful_api.database import Base, Database
from paceful_api.errors import ErrorCode, describe_errors

router = APIRouter()


class StatusResponse(BaseModel):
    status: Literal["ok"]


async def get_database(request: Request) -> Database:
    database: Database = request.state.database
    return database


async def check_schema(connection: AsyncConnection) -> None:
    for table in Base.metadata.sorted_tables:
        await connection.execute(select(table).limit(0))


@router.get("/health")
async def get_health() -> StatusResponse:
    """Succeeds while the process is serving requests."""
    return StatusResponse(status="ok")


@router.get("/ready", responses=describe_errors(ErrorCode.DATABASE_UNAVAILABLE))
async def get_readiness(database: Annotated[Database, Depends(get_database)]) -> StatusResponse:
    """Succeeds while the database is reachable and has every table and column of the models."""
    await database.run_operation(check_schema)
    return StatusResponse(status="ok")
