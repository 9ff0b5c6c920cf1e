from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from dev.fake_provider import create_error_response
from tests.support import (
    CLIENT_ADDRESS,
    INSTALL_ID,
    assert_error,
    execute_sql,
    post_plan,
    wait_until,
)

LIMIT_NAMES = ["plans_per_install_per_hour", "plans_per_address_per_hour", "plans_per_day"]


def get_counters(database_url):
    return dict(execute_sql(database_url, "SELECT key, request_count FROM rate_limit_counters"))


def advance_windows(database_url, minutes):
    statement = "UPDATE rate_limit_counters SET expires_at = expires_at - :minutes * interval '1m'"
    execute_sql(database_url, statement, minutes=minutes)


def test_install_gets_30_plans_an_hour_by_default(client):
    assert [post_plan(client).status_code for _ in range(30)] == [200] * 30
    assert_error(post_plan(client), 429, "rate_limited")


def test_install_limit_does_not_affect_another_install(start_app):
    client = start_app(plans_per_install_per_hour=1)
    post_plan(client)
    assert post_plan(client, uuid4()).status_code == 200


def test_spellings_of_an_install_id_share_a_limit(start_app):
    client = start_app(plans_per_install_per_hour=1)
    post_plan(client)
    assert_error(post_plan(client, INSTALL_ID.hex.upper()), 429, "rate_limited")


def test_address_limit_spans_install_ids(start_app):
    client = start_app(plans_per_address_per_hour=1)
    post_plan(client)
    assert_error(post_plan(client, uuid4()), 429, "rate_limited")


def test_daily_budget_spans_installs_and_addresses(start_app):
    post_plan(start_app(plans_per_day=1))
    other_client = start_app(address="198.51.100.1", plans_per_day=1)
    assert_error(post_plan(other_client, uuid4()), 429, "budget_exhausted")


@pytest.mark.parametrize(
    ("limit_names", "expected_minutes"), [(LIMIT_NAMES[:1], 40), (LIMIT_NAMES, 24 * 60 - 20)]
)
def test_retry_after_is_the_longest_exhausted_window(
    start_app, database_url, limit_names, expected_minutes
):
    client = start_app(**dict.fromkeys(limit_names, 1))
    post_plan(client)
    advance_windows(database_url, minutes=20)
    retry_after_seconds = int(post_plan(client).headers["Retry-After"])
    assert retry_after_seconds / 60 == pytest.approx(expected_minutes, abs=2)


@pytest.mark.parametrize("limit_name", LIMIT_NAMES)
def test_rejected_request_consumes_no_quota(start_app, database_url, limit_name):
    client = start_app(**{limit_name: 1})
    post_plan(client)
    assert post_plan(client).status_code == 429
    assert list(get_counters(database_url).values()) == [1, 1, 1]


def test_invalid_request_consumes_no_quota(client, database_url):
    post_plan(client, level=9)
    assert get_counters(database_url) == {}


def test_rejected_request_does_not_call_the_model(start_app, create_provider_coach, provider):
    client = start_app(create_provider_coach(), plans_per_day=1)
    post_plan(client)
    post_plan(client)
    assert len(provider.requests) == 1


def test_failed_model_call_consumes_quota(start_app, create_provider_coach, provider):
    provider.queued_responses.append(create_error_response(500, "The server had an error"))
    client = start_app(create_provider_coach(), plans_per_day=1)
    assert [post_plan(client).status_code for _ in range(2)] == [502, 429]


def test_new_window_has_the_full_limit(start_app, database_url):
    client = start_app(plans_per_install_per_hour=2)
    post_plan(client)
    post_plan(client)
    advance_windows(database_url, minutes=60)
    assert [post_plan(client).status_code for _ in range(3)] == [200, 200, 429]


@pytest.mark.parametrize(("new_limit", "expected_status"), [(1, 429), (3, 200)])
def test_changed_limit_applies_to_the_current_window(start_app, new_limit, expected_status):
    client = start_app(plans_per_day=2)
    post_plan(client)
    post_plan(client)
    assert post_plan(start_app(plans_per_day=new_limit)).status_code == expected_status


@pytest.mark.parametrize("limit_name", LIMIT_NAMES)
def test_replicas_enforce_one_limit_under_concurrency(start_app, limit_name):
    clients = [start_app(**{limit_name: 10}) for _ in range(2)]
    with ThreadPoolExecutor(24) as executor:
        statuses = Counter(reply.status_code for reply in executor.map(post_plan, clients * 12))
    assert statuses == {200: 10, 429: 14}


def test_cleanup_deletes_only_expired_counters(start_app, database_url):
    post_plan(start_app())
    advance_windows(database_url, minutes=60)
    start_app()
    wait_until(lambda: len(get_counters(database_url)) < 3)
    assert get_counters(database_url) == {"service": 1}


def test_counters_contain_no_raw_address(client, database_url):
    post_plan(client)
    assert CLIENT_ADDRESS not in str(get_counters(database_url))


def test_address_hash_depends_on_the_key(start_app, database_url):
    for character in "ab":
        post_plan(start_app(address_hash_key=character * 32))
    assert sum(key.startswith("address:") for key in get_counters(database_url)) == 2
