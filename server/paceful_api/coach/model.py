"""The interface between the plan service and a coach model."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from paceful_api.coach.wording import WeekWording
from paceful_api.errors import ApiError, ErrorCode
from paceful_api.plans.progression import Goal


@dataclass(frozen=True)
class CoachBrief:
    """All that the model learns about a request."""

    goal: Goal
    level: int
    week_index: int
    previous_themes: Sequence[str]
    previous_attempt_problems: Sequence[str] = ()


class InvalidWordingError(Exception):
    """The output violates a wording rule. `problems` name the rules and never quote the output."""

    def __init__(self, problems: Sequence[str]) -> None:
        super().__init__("; ".join(problems))
        self.problems = problems


class CoachFailedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.COACH_FAILED, message)


class CoachTimeoutError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.COACH_TIMEOUT, "The coach model did not reply in time.")


class CoachModel(Protocol):
    async def write_wording(self, brief: CoachBrief) -> WeekWording:
        """Make one attempt. Raises InvalidWordingError, CoachFailedError or CoachTimeoutError."""

    async def aclose(self) -> None:
        """Release the model's connections."""
