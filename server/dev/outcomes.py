"""Lets the dev panel choose the outcome of a plan request with the X-Dev-Outcome header."""

from asyncio import sleep

from starlette.datastructures import Headers
from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Receive, Scope, Send

from paceful_api.coach.model import CoachFailedError

# Longer than the app's 20 s request timeout.
SLOW_DELAY_SECONDS = 25

# Has one day instead of seven, one segment instead of three, and a duration below 60 s.
INVALID_PLAN = {
    "days": [
        {
            "dayNumber": 1,
            "theme": "Invalid plan",
            "segments": [
                {"kind": "main", "durationSec": 5, "targetPaceSecPerKm": 780, "cue": "Walk."}
            ],
        }
    ]
}


class OutcomeMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        outcome = Headers(scope=scope).get("X-Dev-Outcome") if scope["type"] == "http" else None
        responder = self._app
        match outcome:
            case "invalid":
                responder = JSONResponse(INVALID_PLAN)
            case "error":
                responder = CoachFailedError("X-Dev-Outcome requested an error.").to_response()
            case "slow":
                await sleep(SLOW_DELAY_SECONDS)
        await responder(scope, receive, send)
