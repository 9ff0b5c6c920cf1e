"""The POST /plans route."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Request

from paceful_api.errors import ErrorCode, describe_errors
from paceful_api.plans.schemas import PlanRequest, PlanResponse
from paceful_api.plans.service import PlanService

router = APIRouter()


async def get_plan_service(request: Request) -> PlanService:
    service: PlanService = request.state.plan_service
    return service


@router.post(
    "/plans",
    responses=describe_errors(
        ErrorCode.BODY_TOO_LARGE,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.RATE_LIMITED,
        ErrorCode.BUDGET_EXHAUSTED,
        ErrorCode.INTERNAL_ERROR,
        ErrorCode.COACH_FAILED,
        ErrorCode.DATABASE_UNAVAILABLE,
        ErrorCode.COACH_TIMEOUT,
    ),
)
async def create_plan(
    request: Request,
    body: PlanRequest,
    install_id: Annotated[UUID, Header(alias="X-Install-Id")],
    service: Annotated[PlanService, Depends(get_plan_service)],
) -> PlanResponse:
    """Creates the 7-day plan that follows previousWeekIndex. A repeat never progresses twice."""
    client_address = request.client.host if request.client else None
    return await service.create_plan(install_id, client_address, body)
