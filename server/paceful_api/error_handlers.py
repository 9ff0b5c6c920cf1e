"""Converts application and framework exceptions to the single error shape."""

from collections.abc import Mapping
from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from paceful_api.body_limit import MAX_BODY_BYTES
from paceful_api.errors import ApiError, ErrorCode

INVALID_JSON_MESSAGE = "body: Input should be valid UTF-8 JSON"

# FastAPI raises 400 for a body that it cannot decode, which is a validation failure here.
ERROR_BY_FRAMEWORK_STATUS = {
    400: (ErrorCode.INVALID_REQUEST, INVALID_JSON_MESSAGE),
    404: (ErrorCode.NOT_FOUND, "No route matches this path."),
    405: (ErrorCode.METHOD_NOT_ALLOWED, "This path does not accept the request method."),
    413: (ErrorCode.BODY_TOO_LARGE, f"The request body exceeds {MAX_BODY_BYTES} bytes."),
}


def describe_validation_error(detail: Mapping[str, Any]) -> str:
    """Name the field and the violated rule without quoting any part of the request."""
    location = ".".join(map(str, detail["loc"]))
    match detail["type"]:
        case "json_invalid":
            return INVALID_JSON_MESSAGE
        case "extra_forbidden":
            return "body: Unknown fields are not permitted"
        case "uuid_parsing":
            return f"{location}: Input should be a valid UUID"
        case _:
            return f"{location}: {detail['msg']}"


def render_error(error: ApiError) -> Response:
    """Build the response and add the error to the request's log entry."""
    structlog.contextvars.bind_contextvars(error_code=error.code, error_message=error.message)
    return error.to_response()


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        problems = dict.fromkeys(describe_validation_error(detail) for detail in error.errors())
        return render_error(ApiError(ErrorCode.INVALID_REQUEST, "; ".join(problems)))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> Response:
        code, message = ERROR_BY_FRAMEWORK_STATUS[error.status_code]
        return render_error(ApiError(code, message, error.headers))
