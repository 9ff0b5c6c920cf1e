"""A CoachModel that selects from fixed wording, for use without a model provider."""

import random

from dev.stand_in_wording import (
    BRISK_WALKS,
    COOLDOWN_CUES,
    EASY_WALKS,
    LONG_WALKS,
    STEADY_WALKS,
    WARMUP_CUES,
)
from paceful_api.coach.model import CoachBrief
from paceful_api.coach.wording import DayWording, WeekWording, create_comparison_key
from paceful_api.plans.progression import (
    DAY_COUNT,
    LONGEST_DAY,
    WEEK_PERCENT_BY_DAY,
    Effort,
    get_effort,
)

WALKS_BY_EFFORT = {Effort.EASY: EASY_WALKS, Effort.STEADY: STEADY_WALKS, Effort.BRISK: BRISK_WALKS}


def select_wording(brief: CoachBrief) -> WeekWording:
    """Equal briefs give equal wording, which keeps screenshots and tests reproducible."""
    generator = random.Random(f"{brief.goal}:{brief.level}:{brief.week_index}")
    used_keys = set(map(create_comparison_key, brief.previous_themes))
    days = []
    for day_number, warmup_cue, cooldown_cue in zip(
        WEEK_PERCENT_BY_DAY,
        generator.sample(WARMUP_CUES, DAY_COUNT),
        generator.sample(COOLDOWN_CUES, DAY_COUNT),
        strict=True,
    ):
        effort = get_effort(brief.goal, day_number)
        walks = LONG_WALKS if day_number == LONGEST_DAY else WALKS_BY_EFFORT[effort]
        theme = next(
            candidate
            for candidate in generator.sample(list(walks), len(walks))
            if create_comparison_key(candidate) not in used_keys
        )
        used_keys.add(create_comparison_key(theme))
        days.append(
            DayWording(
                theme=theme, warmup_cue=warmup_cue, main_cue=walks[theme], cooldown_cue=cooldown_cue
            )
        )
    return WeekWording(days=days)


class StandInCoach:
    async def write_wording(self, brief: CoachBrief) -> WeekWording:
        return select_wording(brief)

    async def aclose(self) -> None:
        """The stand-in holds no connections."""
