"""The pure rules that produce every duration and pace of a plan."""

import math
from dataclasses import dataclass
from enum import StrEnum


class Goal(StrEnum):
    WEIGHT_LOSS = "weight_loss"
    FITNESS = "fitness"
    MAINTENANCE = "maintenance"


class Effort(StrEnum):
    EASY = "easy"
    STEADY = "steady"
    BRISK = "brisk"


FIRST_WEEK_MINUTES_BY_LEVEL = {
    1: {Goal.MAINTENANCE: 60, Goal.FITNESS: 70, Goal.WEIGHT_LOSS: 80},
    2: {Goal.MAINTENANCE: 90, Goal.FITNESS: 100, Goal.WEIGHT_LOSS: 115},
    3: {Goal.MAINTENANCE: 120, Goal.FITNESS: 135, Goal.WEIGHT_LOSS: 150},
    4: {Goal.MAINTENANCE: 150, Goal.FITNESS: 165, Goal.WEIGHT_LOSS: 185},
    5: {Goal.MAINTENANCE: 170, Goal.FITNESS: 190, Goal.WEIGHT_LOSS: 210},
}
PACE_SEC_PER_KM_BY_LEVEL = {
    1: {Effort.EASY: 990, Effort.STEADY: 860, Effort.BRISK: 800},
    2: {Effort.EASY: 900, Effort.STEADY: 780, Effort.BRISK: 700},
    3: {Effort.EASY: 830, Effort.STEADY: 710, Effort.BRISK: 640},
    4: {Effort.EASY: 780, Effort.STEADY: 660, Effort.BRISK: 590},
    5: {Effort.EASY: 740, Effort.STEADY: 610, Effort.BRISK: 550},
}
WEEK_PERCENT_BY_DAY = {1: 16, 2: 16, 3: 8, 4: 16, 5: 16, 6: 20, 7: 8}
DAY_COUNT = len(WEEK_PERCENT_BY_DAY)
LONGEST_DAY = max(WEEK_PERCENT_BY_DAY, key=WEEK_PERCENT_BY_DAY.__getitem__)
EASY_DAYS = {3, 7}
BRISK_FITNESS_DAYS = {1, 4}

WARMUP_AND_COOLDOWN_SEC = 300
COMPLETION_THRESHOLD = 0.7
WEEKLY_GROWTH_FACTOR = 1.1
MAX_WEEKLY_MINUTES = 300
MAX_PACE_REDUCTION_PERCENT = 10


@dataclass(frozen=True)
class Progression:
    """One week's state. `index` is the number of increases earned at `level`."""

    level: int
    index: int


@dataclass(frozen=True)
class SegmentTarget:
    duration_sec: int
    pace_sec_per_km: int


@dataclass(frozen=True)
class DayTargets:
    day_number: int
    warmup: SegmentTarget
    main: SegmentTarget
    cooldown: SegmentTarget


def calculate_progression(
    previous: Progression | None, level: int, completion_rate: float | None
) -> Progression:
    """Derive a week's state from the previous week's only, so that a repeat gives the same one."""
    if previous is not None and previous.level != level:
        return Progression(level, index=0)
    previous_index = 0 if previous is None else previous.index
    has_earned_increase = completion_rate is not None and completion_rate >= COMPLETION_THRESHOLD
    return Progression(level, previous_index + 1 if has_earned_increase else previous_index)


def get_effort(goal: Goal, day_number: int) -> Effort:
    if day_number in EASY_DAYS:
        return Effort.EASY
    if goal is Goal.FITNESS and day_number in BRISK_FITNESS_DAYS:
        return Effort.BRISK
    return Effort.STEADY


def calculate_week_targets(goal: Goal, progression: Progression) -> list[DayTargets]:
    """Increases add main-set time up to MAX_WEEKLY_MINUTES; each later one quickens paces 1%."""
    first_week_minutes = FIRST_WEEK_MINUTES_BY_LEVEL[progression.level][goal]
    index_at_cap = math.ceil(
        math.log(MAX_WEEKLY_MINUTES / first_week_minutes, WEEKLY_GROWTH_FACTOR)
    )
    duration_increase_count = min(progression.index, index_at_cap)
    weekly_minutes = min(
        first_week_minutes * WEEKLY_GROWTH_FACTOR**duration_increase_count, MAX_WEEKLY_MINUTES
    )
    pace_reduction_percent = min(
        progression.index - duration_increase_count, MAX_PACE_REDUCTION_PERCENT
    )
    paces = {
        effort: round(pace * (100 - pace_reduction_percent) / 100)
        for effort, pace in PACE_SEC_PER_KM_BY_LEVEL[progression.level].items()
    }
    easy_segment = SegmentTarget(WARMUP_AND_COOLDOWN_SEC, paces[Effort.EASY])
    return [
        DayTargets(
            day_number,
            warmup=easy_segment,
            main=SegmentTarget(
                round(weekly_minutes * 60 * percent / 100), paces[get_effort(goal, day_number)]
            ),
            cooldown=easy_segment,
        )
        for day_number, percent in WEEK_PERCENT_BY_DAY.items()
    ]
