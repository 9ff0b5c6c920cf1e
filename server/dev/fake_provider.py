"""A chat completions server for the tests and benchmarks of the real model client."""

import asyncio
import json
from collections import deque
from dataclasses import dataclass

from starlette.applications import Starlette
from starlette.datastructures import Headers
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from dev.stand_in_coach import select_wording
from paceful_api.coach.model import CoachBrief
from paceful_api.plans.progression import Goal


def create_completion_response(
    content: str | None, *, finish_reason: str = "stop", refusal: str | None = None
) -> Response:
    message = {"role": "assistant", "content": content, "refusal": refusal}
    return JSONResponse(
        {
            "id": "chatcmpl-fake",
            "object": "chat.completion",
            "created": 1_800_000_000,
            "model": "fake-model",
            "choices": [
                {"index": 0, "message": message, "logprobs": None, "finish_reason": finish_reason}
            ],
            "usage": {"prompt_tokens": 700, "completion_tokens": 500, "total_tokens": 1200},
        }
    )


def create_error_response(status: int, message: str, code: str | None = None) -> Response:
    error_type = "server_error" if status >= 500 else "invalid_request_error"
    error = {"message": message, "type": error_type, "param": None, "code": code}
    return JSONResponse({"error": error}, status)


def create_valid_response(request_body: bytes) -> Response:
    data = json.loads(json.loads(request_body)["messages"][-1]["content"])
    brief = CoachBrief(Goal(data["goal"]), data["level"], data["week"], data["previous_themes"])
    return create_completion_response(select_wording(brief).model_dump_json())


@dataclass(frozen=True)
class RecordedRequest:
    headers: Headers
    body: bytes


class FakeProvider:
    """Returns `queued_responses` in order, then valid wording, each after `delay_seconds`."""

    def __init__(self, delay_seconds: float = 0) -> None:
        self.delay_seconds = delay_seconds
        self.queued_responses: deque[Response] = deque()
        self.requests: list[RecordedRequest] = []
        self.app = Starlette(
            routes=[Route("/v1/chat/completions", self._create_completion, methods=["POST"])]
        )

    async def _create_completion(self, request: Request) -> Response:
        body = await request.body()
        self.requests.append(RecordedRequest(request.headers, body))
        await asyncio.sleep(self.delay_seconds)
        if self.queued_responses:
            return self.queued_responses.popleft()
        return create_valid_response(body)
