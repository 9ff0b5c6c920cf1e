import pytest

from paceful_api.settings import (
    CoachSettings,
    DatabaseSettings,
    Settings,
    StartupError,
    load_settings,
)
from tests.support import ADDRESS_HASH_KEY


@pytest.fixture
def set_required_variables(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///example")
    monkeypatch.setenv("ADDRESS_HASH_KEY", ADDRESS_HASH_KEY)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_spellings_are_equivalent(monkeypatch, scheme):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://user:p%40ss@db.invalid/app?sslmode=require")
    url = load_settings(DatabaseSettings).database_url
    expected = "postgresql+psycopg://user:p%40ss@db.invalid/app?sslmode=require"
    assert url.render_as_string(hide_password=False) == expected


@pytest.mark.parametrize(
    "value",
    [
        "secret",
        "mysql://user:secret@db.invalid/app",
        "postgresql://user:secret@db.invalid",
        "postgresql://user:secret/app",
    ],
)
def test_invalid_database_url_is_named_but_not_quoted(monkeypatch, value):
    monkeypatch.setenv("DATABASE_URL", value)
    with pytest.raises(StartupError, match="DATABASE_URL is invalid") as raised:
        load_settings(DatabaseSettings)
    assert "secret" not in str(raised.value)


def test_empty_base_url_is_missing_and_has_no_default(monkeypatch):
    monkeypatch.setenv("COACH_BASE_URL", "")
    with pytest.raises(StartupError, match="COACH_BASE_URL is not set"):
        load_settings(CoachSettings)


@pytest.mark.parametrize("value", [" ", "two\nlines", "clé"])
def test_api_key_must_be_a_valid_header_value(monkeypatch, value):
    monkeypatch.setenv("COACH_API_KEY", value)
    with pytest.raises(StartupError, match="COACH_API_KEY is invalid"):
        load_settings(CoachSettings)


def test_api_key_is_stripped(monkeypatch):
    monkeypatch.setenv("COACH_API_KEY", "key\n")
    settings = CoachSettings(coach_base_url="http://model.invalid/v1", coach_model="model")
    assert settings.coach_api_key.get_secret_value() == "key"


@pytest.mark.usefixtures("set_required_variables")
@pytest.mark.parametrize(
    ("name", "value"),
    [("ADDRESS_HASH_KEY", "short"), ("TRUSTED_PROXIES", "*"), ("PLANS_PER_DAY", "0")],
)
def test_invalid_setting_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)
    with pytest.raises(StartupError, match=f"{name} is invalid"):
        load_settings(Settings)


@pytest.mark.usefixtures("set_required_variables")
def test_default_deadline_is_17_seconds():
    assert load_settings(Settings).plan_deadline_seconds == 17
