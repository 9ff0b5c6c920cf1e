"""Creates a plan: applies the limits, requests the wording, then stores the progression."""

import asyncio
from datetime import UTC, datetime
from uuid import UUID

from paceful_api.coach.model import CoachBrief, CoachModel, CoachTimeoutError
from paceful_api.coach.wording import DayWording
from paceful_api.coach.writer import write_fresh_wording
from paceful_api.limits.limiter import RateLimiter
from paceful_api.plans.progression import (
    DayTargets,
    calculate_progression,
    calculate_week_targets,
)
from paceful_api.plans.repository import ProgressionRepository
from paceful_api.plans.schemas import PlanDay, PlanRequest, PlanResponse, PlanSegment, SegmentKind


class PlanService:
    def __init__(
        self,
        limiter: RateLimiter,
        coach: CoachModel,
        progressions: ProgressionRepository,
        deadline_seconds: float,
    ) -> None:
        self._limiter = limiter
        self._coach = coach
        self._progressions = progressions
        self._deadline_seconds = deadline_seconds

    async def create_plan(
        self, install_id: UUID, client_address: str | None, request: PlanRequest
    ) -> PlanResponse:
        requested_at = datetime.now(UTC)
        deadline = asyncio.get_running_loop().time() + self._deadline_seconds
        await self._limiter.admit_request(install_id, client_address)

        brief = CoachBrief(request.goal, request.level, request.week_index, request.previous_themes)
        try:
            async with asyncio.timeout_at(deadline):
                wording = await write_fresh_wording(self._coach, brief)
        except TimeoutError as error:
            raise CoachTimeoutError from error

        progression = await self._progressions.save_week(
            install_id,
            request.week_index,
            requested_at,
            lambda previous: calculate_progression(
                previous, request.level, request.completion_rate
            ),
        )
        week_targets = calculate_week_targets(request.goal, progression)
        return PlanResponse(days=list(map(build_plan_day, week_targets, wording.days)))


def build_plan_day(targets: DayTargets, wording: DayWording) -> PlanDay:
    segments = [
        PlanSegment(
            kind=kind,
            duration_sec=target.duration_sec,
            target_pace_sec_per_km=target.pace_sec_per_km,
            cue=cue,
        )
        for kind, target, cue in (
            (SegmentKind.WARMUP, targets.warmup, wording.warmup_cue),
            (SegmentKind.MAIN, targets.main, wording.main_cue),
            (SegmentKind.COOLDOWN, targets.cooldown, wording.cooldown_cue),
        )
    ]
    return PlanDay(day_number=targets.day_number, theme=wording.theme, segments=segments)
