"""Tests the production entry point as a process."""

import json
from contextlib import contextmanager

import httpx
import pytest

from dev.fake_provider import create_error_response
from dev.processes import LOOPBACK_HOST, run_server_process
from tests.support import (
    ADDRESS_HASH_KEY,
    API_KEY,
    CLIENT_ADDRESS,
    INSTALL_ID,
    WAIT_TIMEOUT_SECONDS,
    assert_error,
    post_plan,
    post_raw_body,
    run_module,
)


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def run_production_server(database_url, provider_url, log_path):
    @contextmanager
    def run(**overrides):
        settings = {
            "DATABASE_URL": database_url.render_as_string(hide_password=False),
            "ADDRESS_HASH_KEY": ADDRESS_HASH_KEY,
            "COACH_BASE_URL": provider_url,
            "COACH_API_KEY": API_KEY,
            "COACH_MODEL": "fake-model",
        }
        with (
            log_path.open("wb") as log_file,
            run_server_process(["paceful_api"], settings | overrides, log_file) as port,
            httpx.Client(
                base_url=f"http://{LOOPBACK_HOST}:{port}", timeout=WAIT_TIMEOUT_SECONDS
            ) as client,
        ):
            yield client

    return run


def test_startup_names_every_missing_setting():
    result = run_module(["paceful_api"], settings={})
    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    for name in (
        "DATABASE_URL",
        "ADDRESS_HASH_KEY",
        "COACH_BASE_URL",
        "COACH_API_KEY",
        "COACH_MODEL",
    ):
        assert f"{name} is not set" in line


def test_request_is_logged_as_json_with_its_request_id(run_production_server, log_path):
    with run_production_server() as client:
        request_id = post_plan(client).headers["X-Request-Id"]
    entries = map(json.loads, log_path.read_text().splitlines())
    [entry] = [entry for entry in entries if entry.get("request_id") == request_id]
    assert (entry["method"], entry["path"], entry["status"]) == ("POST", "/plans", 200)


def test_log_has_no_key_address_or_install_id(run_production_server, provider, log_path):
    provider.queued_responses.append(create_error_response(401, f"Incorrect API key: {API_KEY}"))
    with run_production_server(TRUSTED_PROXIES=LOOPBACK_HOST, OPENAI_LOG="debug") as client:
        post_plan(client, headers={"X-Forwarded-For": CLIENT_ADDRESS})
        post_plan(client)
    log = log_path.read_text()
    assert "HTTP 401" in log
    for private_value in (API_KEY, ADDRESS_HASH_KEY, CLIENT_ADDRESS, LOOPBACK_HOST, INSTALL_ID):
        assert str(private_value) not in log


def test_forwarded_header_from_loopback_is_ignored_by_default(run_production_server):
    with run_production_server(PLANS_PER_ADDRESS_PER_HOUR="1") as client:
        post_plan(client, headers={"X-Forwarded-For": "198.51.100.1"})
        response = post_plan(client, headers={"X-Forwarded-For": "198.51.100.2"})
    assert_error(response, 429, "rate_limited")


def test_chunked_body_over_the_limit_gives_413(run_production_server):
    with run_production_server() as client:
        response = post_raw_body(client, iter([b" " * 1024] * 17))
    assert response.request.headers["Transfer-Encoding"] == "chunked"
    assert_error(response, 413, "body_too_large")
