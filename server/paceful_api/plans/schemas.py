"""The request and response bodies of POST /plans."""

from enum import StrEnum
from typing import Annotated, Self

from pydantic import BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

from paceful_api.plans.progression import DAY_COUNT, Goal

WeekIndex = Annotated[int, Field(strict=True, ge=1, le=1_000_000)]
CompletionRate = Annotated[float, Field(strict=True, ge=0, le=1, allow_inf_nan=False)]
Theme = Annotated[str, Field(max_length=80, pattern=r"^[^\x00-\x1F\x7F]*$")]


class PlanRequest(BaseModel):
    """For a first plan, previousWeekIndex and completionRate are null and previousThemes is []."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")

    goal: Goal
    level: int = Field(strict=True, ge=1, le=5)
    previous_week_index: WeekIndex | None
    completion_rate: CompletionRate | None
    previous_themes: list[Theme] = Field(max_length=DAY_COUNT)

    @model_validator(mode="after")
    def check_previous_plan_fields(self) -> Self:
        if (self.previous_week_index is None) != (self.completion_rate is None):
            raise ValueError("previousWeekIndex and completionRate must both be null or both set")
        if self.previous_week_index is None and self.previous_themes:
            raise ValueError("previousThemes must be empty when previousWeekIndex is null")
        return self

    @property
    def week_index(self) -> int:
        return (self.previous_week_index or 0) + 1


class ResponseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class SegmentKind(StrEnum):
    WARMUP = "warmup"
    MAIN = "main"
    COOLDOWN = "cooldown"


class PlanSegment(ResponseModel):
    kind: SegmentKind
    duration_sec: int = Field(ge=60, le=3600)
    target_pace_sec_per_km: int = Field(gt=0)
    cue: str


class PlanDay(ResponseModel):
    day_number: int = Field(ge=1, le=DAY_COUNT)
    theme: Theme
    segments: list[PlanSegment] = Field(
        min_length=3, max_length=3, description="In order: warmup, main, cooldown."
    )


class PlanResponse(ResponseModel):
    days: list[PlanDay] = Field(min_length=DAY_COUNT, max_length=DAY_COUNT)
