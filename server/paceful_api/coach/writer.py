"""Obtains valid wording with new themes, retrying invalid output once."""

from dataclasses import replace

import structlog

from paceful_api.coach.model import CoachBrief, CoachFailedError, CoachModel, InvalidWordingError
from paceful_api.coach.wording import WeekWording, create_comparison_key

MAX_ATTEMPTS = 2

logger = structlog.get_logger()


def check_themes_are_new(wording: WeekWording, brief: CoachBrief) -> None:
    previous_keys = set(map(create_comparison_key, brief.previous_themes))
    problems = [
        f"days.{index}.theme: must differ from every previous theme"
        for index, day in enumerate(wording.days)
        if create_comparison_key(day.theme) in previous_keys
    ]
    if problems:
        raise InvalidWordingError(problems)


async def write_fresh_wording(coach: CoachModel, brief: CoachBrief) -> WeekWording:
    for attempt in range(1, MAX_ATTEMPTS + 1):
        try:
            wording = await coach.write_wording(brief)
            check_themes_are_new(wording, brief)
        except InvalidWordingError as error:
            logger.warning("coach_output_invalid", attempt=attempt, problems=error.problems)
            brief = replace(brief, previous_attempt_problems=error.problems)
        else:
            return wording
    raise CoachFailedError(f"The coach model returned invalid output in {MAX_ATTEMPTS} attempts.")
