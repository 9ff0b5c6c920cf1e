from unittest.mock import AsyncMock

import httpx
import pytest
from pydantic import ValidationError

from dev import outcomes
from dev.databases import execute_database_command
from dev.processes import LOOPBACK_HOST, find_free_port, run_server_process
from dev.server import create_coach, create_dev_app, main
from paceful_api.http_server import open_listener
from paceful_api.plans.schemas import PlanResponse
from paceful_api.settings import StartupError
from tests.support import (
    WAIT_TIMEOUT_SECONDS,
    assert_error,
    post_plan,
    reserve_closed_port,
    run_module,
)


@pytest.fixture
def client(start_app):
    return start_app(factory=create_dev_app)


def create_variables(url):
    return {"DATABASE_URL": url.render_as_string(hide_password=False)}


def assert_startup_fails(monkeypatch, variables, expected_text):
    defaults = {"API_HOST": LOOPBACK_HOST, "API_PORT": str(find_free_port())}
    for name, value in (defaults | variables).items():
        monkeypatch.setenv(name, value)
    with pytest.raises(SystemExit) as exit_info:
        main()
    [line] = exit_info.value.code.splitlines()
    assert expected_text in line


def test_startup_creates_and_migrates_a_missing_database(empty_database_url):
    execute_database_command("DROP DATABASE {name}", empty_database_url)
    with (
        run_server_process(["dev"], create_variables(empty_database_url)) as port,
        httpx.Client(
            base_url=f"http://{LOOPBACK_HOST}:{port}", timeout=WAIT_TIMEOUT_SECONDS
        ) as client,
    ):
        assert post_plan(client).status_code == 200


def test_missing_database_url_prints_one_line():
    result = run_module(["dev"], settings={})
    [line] = (result.stdout + result.stderr).splitlines()
    assert result.returncode == 1
    assert "DATABASE_URL is not set" in line


def test_unreachable_database_prints_one_line(monkeypatch, database_url):
    with reserve_closed_port() as port:
        url = database_url.set(host=LOOPBACK_HOST, port=port, query={})
        assert_startup_fails(monkeypatch, create_variables(url), "Start PostgreSQL")


def test_busy_port_prints_one_line(monkeypatch, database_url):
    with open_listener(LOOPBACK_HOST, 0) as listener:
        port = str(listener.getsockname()[1])
        assert_startup_fails(
            monkeypatch, create_variables(database_url) | {"API_PORT": port}, "API_PORT"
        )


def test_coach_variables_select_the_real_model(monkeypatch, start_app, provider, provider_url):
    monkeypatch.setenv("COACH_BASE_URL", provider_url)
    monkeypatch.setenv("COACH_API_KEY", "key")
    monkeypatch.setenv("COACH_MODEL", "fake-model")
    post_plan(start_app(create_coach()))
    assert len(provider.requests) == 1


def test_incomplete_coach_variables_are_an_error(monkeypatch):
    monkeypatch.setenv("COACH_MODEL", "fake-model")
    with pytest.raises(StartupError, match="COACH_BASE_URL is not set; COACH_API_KEY is not set"):
        create_coach()


def test_invalid_outcome_gives_200_with_an_invalid_plan(client):
    response = post_plan(client, headers={"X-Dev-Outcome": "invalid"})
    assert response.status_code == 200
    with pytest.raises(ValidationError):
        PlanResponse.model_validate(response.json())


def test_error_outcome_gives_502(client):
    assert_error(post_plan(client, headers={"X-Dev-Outcome": "error"}), 502, "coach_failed")


def test_slow_outcome_waits_longer_than_the_apps_timeout(monkeypatch, client):
    sleep = AsyncMock()
    monkeypatch.setattr(outcomes, "sleep", sleep)
    assert post_plan(client, headers={"X-Dev-Outcome": "slow"}).status_code == 200
    assert sleep.await_args.args[0] > 20


def test_preflight_allows_the_browser_preview(client):
    headers = {
        "Origin": "http://localhost:8081",
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "content-type,x-install-id,x-dev-outcome",
    }
    assert client.options("/plans", headers=headers).status_code == 200


def test_error_outcome_is_readable_by_the_browser_preview(client):
    headers = {"Origin": "http://localhost:8081", "X-Dev-Outcome": "error"}
    assert post_plan(client, headers=headers).headers["Access-Control-Allow-Origin"] == "*"
