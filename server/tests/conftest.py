import os
import threading
from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.databases import create_temporary_database, migrate_database
from dev.fake_provider import FakeProvider
from dev.processes import LOOPBACK_HOST, SETTING_NAMES
from dev.stand_in_coach import StandInCoach
from paceful_api.app import create_app
from paceful_api.coach.client import ChatCompletionsCoach
from paceful_api.http_server import create_server, open_listener
from paceful_api.settings import (
    CoachSettings,
    DatabaseSettings,
    Settings,
    StartupError,
    load_settings,
)
from tests.support import ADDRESS_HASH_KEY, API_KEY, CLIENT_ADDRESS, execute_sql

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def session_database_url():
    with ExitStack() as stack:
        try:
            server_url = load_settings(DatabaseSettings).database_url
            url = stack.enter_context(create_temporary_database(server_url))
        except StartupError as error:
            pytest.exit(str(error), returncode=1)
        migrate_database(url)
        yield url


@pytest.fixture(autouse=True)
def isolate_environment(monkeypatch):
    for name in SETTING_NAMES & set(os.environ):
        monkeypatch.delenv(name)


@pytest.fixture
def database_url(session_database_url):
    """The migrated test database, with no rows."""
    execute_sql(
        session_database_url, "DELETE FROM plan_progressions; DELETE FROM rate_limit_counters"
    )
    return session_database_url


@pytest.fixture
def empty_database_url(session_database_url):
    """A separate database with no tables."""
    with create_temporary_database(session_database_url) as url:
        yield url


@pytest.fixture
def start_app(database_url):
    """Return a function that starts an app with setting overrides and returns its client."""
    with ExitStack() as stack:

        def start(coach=None, *, address=CLIENT_ADDRESS, factory=create_app, **overrides):
            defaults = {
                "database_url": database_url,
                "address_hash_key": ADDRESS_HASH_KEY,
                "database_timeout_seconds": 60,
                "plan_deadline_seconds": 60,
            }
            app = factory(Settings(**defaults | overrides), coach or StandInCoach())
            return stack.enter_context(TestClient(app, client=(address, 50000)))

        yield start


@pytest.fixture
def client(start_app):
    return start_app()


@pytest.fixture
def provider():
    return FakeProvider()


@pytest.fixture
def provider_url(provider):
    """Serve `provider` on loopback."""
    with open_listener(LOOPBACK_HOST, 0) as listener:
        server = create_server(provider.app)
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        yield f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}/v1"
        server.should_exit = True
        thread.join()


@pytest.fixture
def create_provider_coach(provider_url):
    def create(base_url=provider_url):
        return ChatCompletionsCoach(
            CoachSettings(coach_base_url=base_url, coach_api_key=API_KEY, coach_model="fake-model")
        )

    return create
