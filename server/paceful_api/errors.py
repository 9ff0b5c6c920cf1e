"""The API's errors and their single response shape."""

from collections.abc import Mapping
from enum import StrEnum
from typing import Any

from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field


class ErrorCode(StrEnum):
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    BODY_TOO_LARGE = "body_too_large"
    INVALID_REQUEST = "invalid_request"
    RATE_LIMITED = "rate_limited"
    BUDGET_EXHAUSTED = "budget_exhausted"
    INTERNAL_ERROR = "internal_error"
    COACH_FAILED = "coach_failed"
    DATABASE_UNAVAILABLE = "database_unavailable"
    COACH_TIMEOUT = "coach_timeout"


STATUS_BY_CODE = {
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.BUDGET_EXHAUSTED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.COACH_FAILED: 502,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.COACH_TIMEOUT: 504,
}


class ErrorResponse(BaseModel):
    """The body of every error response."""

    code: ErrorCode
    message: str = Field(description="For developers. Never repeats the request's content.")


class ApiError(Exception):
    """An error that is returned to the client; `message` must contain no secret or input."""

    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers

    def to_response(self) -> JSONResponse:
        body = ErrorResponse(code=self.code, message=self.message)
        return JSONResponse(body.model_dump(), STATUS_BY_CODE[self.code], self.headers)


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` entries of a route that can fail with `codes`."""
    responses: dict[int | str, dict[str, Any]] = {}
    for status in sorted({STATUS_BY_CODE[code] for code in codes}):
        names = " or ".join(f"`{code}`" for code in codes if STATUS_BY_CODE[code] == status)
        responses[status] = {"model": ErrorResponse, "description": f"Error code {names}."}
    if 429 in responses:
        responses[429]["headers"] = {
            "Retry-After": {
                "description": "Seconds until every exhausted limit has reset.",
                "schema": {"type": "integer"},
            }
        }
    return responses
