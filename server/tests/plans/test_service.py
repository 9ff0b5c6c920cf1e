from concurrent.futures import ThreadPoolExecutor
from itertools import pairwise
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support import (
    BlockingCoach,
    execute_sql,
    get_main_seconds,
    get_themes,
    post_plan,
    wait_until,
)

# Level 1 maintenance main-set seconds at progression indexes 0 to 3.
SECONDS_BY_INDEX = [3600, 3960, 4356, 4792]
NO_LIMITS = {"plans_per_install_per_hour": 10**6, "plans_per_address_per_hour": 10**6}


def request_week(client, week_index, completion_rate=1, **fields):
    return post_plan(
        client, previousWeekIndex=week_index - 1, completionRate=completion_rate, **fields
    )


def assert_progression_index(response, expected_index):
    assert get_main_seconds(response) == pytest.approx(SECONDS_BY_INDEX[expected_index], abs=4)


@pytest.fixture
def client_at_week_2(client):
    post_plan(client)
    request_week(client, 2)
    return client


def test_passing_weeks_accumulate(client_at_week_2):
    assert_progression_index(request_week(client_at_week_2, 3), 2)


def test_failing_week_keeps_the_previous_index(client_at_week_2):
    assert_progression_index(request_week(client_at_week_2, 3, completion_rate=4 / 7), 1)


def test_repeated_request_does_not_progress_twice(client_at_week_2):
    request_week(client_at_week_2, 3)
    assert_progression_index(request_week(client_at_week_2, 3), 2)


def test_concurrent_requests_progress_once(client_at_week_2):
    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(lambda _: request_week(client_at_week_2, 3), range(20)))
    for response in responses:
        assert_progression_index(response, 2)
    assert_progression_index(request_week(client_at_week_2, 4), 3)


def test_repeat_with_another_completion_rate_replaces_the_week(client_at_week_2):
    request_week(client_at_week_2, 3, completion_rate=1)
    request_week(client_at_week_2, 3, completion_rate=0)
    assert_progression_index(request_week(client_at_week_2, 4, completion_rate=0), 1)


def test_earlier_request_that_finishes_last_does_not_replace_the_week(start_app, client_at_week_2):
    coach = BlockingCoach()
    slow_client = start_app(coach)
    with ThreadPoolExecutor(1) as executor:
        abandoned_request = executor.submit(request_week, slow_client, 3, level=5)
        wait_until(coach.entered.is_set)
        request_week(client_at_week_2, 3)
        coach.released.set()
        assert abandoned_request.result().status_code == 200
    assert_progression_index(request_week(client_at_week_2, 4), 3)


def test_changed_goal_keeps_the_index(client):
    post_plan(client, goal="fitness")
    request_week(client, 2, goal="fitness")
    assert_progression_index(request_week(client, 3, goal="maintenance"), 2)


def test_changed_level_restarts_at_index_0(client):
    post_plan(client, level=2)
    request_week(client, 2, level=2)
    assert_progression_index(request_week(client, 3, level=1), 0)


def test_missing_previous_row_counts_as_index_0(client):
    assert_progression_index(request_week(client, 40), 1)


def test_first_plan_ignores_later_rows(client_at_week_2):
    assert_progression_index(post_plan(client_at_week_2), 0)


def test_installs_progress_independently(client_at_week_2):
    assert_progression_index(request_week(client_at_week_2, 3, install_id=uuid4()), 1)


def test_repeats_never_change_the_outcome_of_a_history(start_app):
    client = start_app(**NO_LIMITS)

    def replay_history(history):
        install_id = uuid4()
        post_plan(client, install_id)
        for week_index, (completion_rate, request_count) in enumerate(history, start=2):
            for _ in range(request_count):
                response = request_week(client, week_index, completion_rate, install_id=install_id)
        return get_main_seconds(response)

    @settings(max_examples=15)
    @given(st.lists(st.tuples(st.floats(0, 1), st.integers(1, 3)), min_size=1, max_size=6))
    def check_history(history):
        assert replay_history(history) == replay_history([(rate, 1) for rate, _ in history])

    check_history()


def test_104_chained_weeks_reach_the_cap_with_new_themes_each_week(start_app):
    client = start_app(**NO_LIMITS)
    responses = [post_plan(client)]
    for week_index in range(2, 105):
        responses.append(request_week(client, week_index, previousThemes=get_themes(responses[-1])))
    assert get_main_seconds(responses[-1]) == 300 * 60
    for previous, current in pairwise(map(get_themes, responses)):
        assert set(previous).isdisjoint(current)


def test_no_connection_is_held_during_the_model_call(start_app):
    coach = BlockingCoach()
    client = start_app(coach, database_pool_size=1)
    with ThreadPoolExecutor(1) as executor:
        blocked_request = executor.submit(post_plan, client)
        wait_until(coach.entered.is_set)
        assert post_plan(client, uuid4()).status_code == 200
        assert not blocked_request.done()
        coach.released.set()


def test_themes_are_not_stored(client, database_url):
    request_week(client, 2, previousThemes=["Private theme"])
    assert "Private" not in str(execute_sql(database_url, "SELECT * FROM plan_progressions"))
