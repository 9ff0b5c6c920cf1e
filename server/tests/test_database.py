from contextlib import contextmanager

import pytest
from alembic import command
from alembic.util import CommandError
from sqlalchemy import inspect, text

from dev.databases import (
    MAINTENANCE_DATABASE,
    connect_to_database,
    create_alembic_config,
    execute_database_command,
)
from dev.processes import LOOPBACK_HOST
from tests.support import assert_error, execute_sql, post_plan, reserve_closed_port


def terminate_connections(url):
    execute_sql(
        url.set(database=MAINTENANCE_DATABASE),
        "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
        " WHERE datname = :name AND usename = current_user",
        name=url.database,
    )


@contextmanager
def simulate_outage(url):
    execute_database_command("ALTER DATABASE {name} ALLOW_CONNECTIONS false", url)
    try:
        terminate_connections(url)
        yield
    finally:
        execute_database_command("ALTER DATABASE {name} ALLOW_CONNECTIONS true", url)


def get_table_names(url):
    with connect_to_database(url) as connection:
        return set(inspect(connection).get_table_names()) - {"alembic_version"}


def test_migrations_match_the_models(database_url):
    command.check(create_alembic_config(database_url))


def test_migrations_run_up_and_down(empty_database_url):
    config = create_alembic_config(empty_database_url)
    command.upgrade(config, "head")
    assert get_table_names(empty_database_url) == {"plan_progressions", "rate_limit_counters"}
    command.downgrade(config, "base")
    assert get_table_names(empty_database_url) == set()


def test_migration_without_database_url_names_the_variable():
    with pytest.raises(CommandError, match="DATABASE_URL is not set"):
        command.upgrade(create_alembic_config(None), "head")


def test_migration_of_an_unreachable_database_gives_the_reason(database_url):
    with reserve_closed_port() as port:
        config = create_alembic_config(database_url.set(host=LOOPBACK_HOST, port=port, query={}))
        with pytest.raises(CommandError, match=r"Cannot connect to DATABASE_URL \(connection"):
            command.upgrade(config, "head")


def test_ready_succeeds_on_a_migrated_database(client):
    assert client.get("/ready").json() == {"status": "ok"}


def test_ready_fails_before_migration(start_app, empty_database_url):
    client = start_app(database_url=empty_database_url)
    assert_error(client.get("/ready"), 503, "database_unavailable")


def test_health_succeeds_without_a_database(start_app, database_url):
    with reserve_closed_port() as port:
        client = start_app(database_url=database_url.set(host=LOOPBACK_HOST, port=port, query={}))
        assert client.get("/health").json() == {"status": "ok"}


def test_outage_gives_503(client, database_url):
    post_plan(client)
    with simulate_outage(database_url):
        assert_error(post_plan(client), 503, "database_unavailable")
        assert_error(client.get("/ready"), 503, "database_unavailable")


def test_server_recovers_after_an_outage(client, database_url):
    with simulate_outage(database_url):
        post_plan(client)
    assert post_plan(client).status_code == 200


def test_terminated_idle_connections_fail_no_request(client, database_url):
    post_plan(client)
    terminate_connections(database_url)
    assert post_plan(client).status_code == 200


def test_blocked_query_times_out_with_503(start_app, database_url):
    client = start_app(database_timeout_seconds=0.3)
    with connect_to_database(database_url) as connection:
        connection.execute(text("BEGIN; LOCK TABLE rate_limit_counters"))
        assert_error(post_plan(client), 503, "database_unavailable")
