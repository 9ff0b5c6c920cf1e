import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev import stand_in_wording
from dev.stand_in_coach import select_wording
from paceful_api.coach.model import CoachBrief
from paceful_api.coach.wording import parse_cue, parse_theme
from paceful_api.plans.progression import Goal

WALK_TABLES = [
    stand_in_wording.STEADY_WALKS,
    stand_in_wording.BRISK_WALKS,
    stand_in_wording.EASY_WALKS,
    stand_in_wording.LONG_WALKS,
]

# Seven themes from a single table leave that table the fewest candidates.
previous_theme_lists = st.sampled_from(WALK_TABLES).flatmap(
    lambda table: st.permutations(list(table)).map(lambda themes: themes[:7])
)


@pytest.mark.parametrize("table", WALK_TABLES)
def test_walks_satisfy_the_wording_rules(table):
    assert {parse_theme(theme): parse_cue(cue) for theme, cue in table.items()} == table


@pytest.mark.parametrize("cues", [stand_in_wording.WARMUP_CUES, stand_in_wording.COOLDOWN_CUES])
def test_cues_satisfy_the_wording_rules(cues):
    assert tuple(map(parse_cue, cues)) == cues


@given(st.sampled_from(Goal), st.integers(1, 5), st.integers(1, 104), previous_theme_lists)
def test_themes_differ_from_the_previous_themes(goal, level, week_index, previous_themes):
    wording = select_wording(CoachBrief(goal, level, week_index, previous_themes))
    assert {day.theme for day in wording.days}.isdisjoint(previous_themes)


def test_week_has_21_different_cues():
    days = select_wording(CoachBrief(Goal.FITNESS, 3, 1, [])).days
    cues = {cue for day in days for cue in (day.warmup_cue, day.main_cue, day.cooldown_cue)}
    assert len(cues) == 21
