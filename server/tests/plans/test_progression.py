from itertools import pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from paceful_api.plans.progression import (
    Goal,
    Progression,
    SegmentTarget,
    calculate_progression,
    calculate_week_targets,
)

CAP_SECONDS = 300 * 60
# Each of the seven days is rounded to a whole second, in both of the compared weeks.
ROUNDING_TOLERANCE_SECONDS = 8

levels = st.integers(1, 5)
goals = st.sampled_from(Goal)
# One byte a week, as done days out of 7: Hypothesis draws that much faster than 103 floats.
histories = st.binary(min_size=103, max_size=103).map(lambda data: [byte % 8 / 7 for byte in data])
for_every_goal_and_level = pytest.mark.parametrize(
    ("goal", "level"), [(goal, level) for goal in Goal for level in range(1, 6)]
)


def simulate_weeks(goal, level, completion_rates):
    progression = None
    weeks = []
    for completion_rate in [None, *completion_rates]:
        progression = calculate_progression(progression, level, completion_rate)
        weeks.append(calculate_week_targets(goal, progression))
    return weeks


def sum_main_seconds(week):
    return sum(day.main.duration_sec for day in week)


def get_main_paces(goal, level, index):
    week = calculate_week_targets(goal, Progression(level, index))
    return [day.main.pace_sec_per_km for day in week]


@pytest.mark.parametrize(
    ("level", "expected_minutes"),
    [
        (1, [60, 70, 80]),
        (2, [90, 100, 115]),
        (3, [120, 135, 150]),
        (4, [150, 165, 185]),
        (5, [170, 190, 210]),
    ],
)
def test_first_week_minutes(level, expected_minutes):
    minutes = [
        sum_main_seconds(calculate_week_targets(goal, Progression(level, 0))) / 60
        for goal in (Goal.MAINTENANCE, Goal.FITNESS, Goal.WEIGHT_LOSS)
    ]
    assert minutes == pytest.approx(expected_minutes, abs=0.05)


@pytest.mark.parametrize(
    ("level", "easy", "steady", "brisk"),
    [
        (1, 990, 860, 800),
        (2, 900, 780, 700),
        (3, 830, 710, 640),
        (4, 780, 660, 590),
        (5, 740, 610, 550),
    ],
)
def test_first_fitness_week_paces(level, easy, steady, brisk):
    expected = [brisk, steady, easy, brisk, steady, steady, easy]
    assert get_main_paces(Goal.FITNESS, level, 0) == expected


@pytest.mark.parametrize("goal", [Goal.MAINTENANCE, Goal.WEIGHT_LOSS])
def test_other_goals_have_no_brisk_day(goal):
    assert get_main_paces(goal, 1, 0) == [860, 860, 990, 860, 860, 860, 990]


def test_days_take_their_percentage_of_the_week():
    week = calculate_week_targets(Goal.FITNESS, Progression(2, 0))
    assert [day.main.duration_sec for day in week] == [960, 960, 480, 960, 960, 1200, 480]


def test_warmup_and_cooldown_are_300_seconds_at_the_easy_pace():
    week = calculate_week_targets(Goal.FITNESS, Progression(3, 2))
    segments = {segment for day in week for segment in (day.warmup, day.cooldown)}
    assert segments == {SegmentTarget(duration_sec=300, pace_sec_per_km=830)}


@for_every_goal_and_level
@settings(max_examples=10)
@given(history=histories)
def test_every_segment_lasts_60_to_3600_seconds_over_104_weeks(goal, level, history):
    durations = {
        segment.duration_sec
        for week in simulate_weeks(goal, level, history)
        for day in week
        for segment in (day.warmup, day.main, day.cooldown)
    }
    assert 60 <= min(durations) <= max(durations) <= 3600


@settings(max_examples=50)
@given(goals, levels, histories)
def test_passing_week_adds_10_percent_until_the_cap(goal, level, history):
    weeks = simulate_weeks(goal, level, history)
    for completion_rate, (previous, current) in zip(history, pairwise(weeks), strict=True):
        if completion_rate >= 0.7:
            expected = min(sum_main_seconds(previous) * 1.1, CAP_SECONDS)
            assert abs(sum_main_seconds(current) - expected) <= ROUNDING_TOLERANCE_SECONDS


@settings(max_examples=50)
@given(goals, levels, histories)
def test_failing_week_changes_nothing(goal, level, history):
    weeks = simulate_weeks(goal, level, history)
    for completion_rate, (previous, current) in zip(history, pairwise(weeks), strict=True):
        if completion_rate < 0.7:
            assert current == previous


@for_every_goal_and_level
def test_paces_hold_until_the_week_after_the_cap(goal, level):
    weeks = simulate_weeks(goal, level, [1] * 103)
    cap_index = [sum_main_seconds(week) for week in weeks].index(CAP_SECONDS)
    paces = [week[0].main.pace_sec_per_km for week in weeks]
    assert paces[0] == paces[cap_index] > paces[cap_index + 1]


@pytest.mark.parametrize(
    ("index", "expected_pace"), [(4, 610), (5, 604), (6, 598), (14, 549), (15, 549), (10**6, 549)]
)
def test_paces_quicken_1_percent_a_week_by_at_most_10_percent(index, expected_pace):
    assert get_main_paces(Goal.WEIGHT_LOSS, 5, index)[0] == expected_pace


@pytest.mark.parametrize(("completion_rate", "expected_index"), [(0.7, 4), (0.6999, 3)])
def test_threshold_is_inclusive(completion_rate, expected_index):
    assert calculate_progression(Progression(2, 3), 2, completion_rate).index == expected_index
