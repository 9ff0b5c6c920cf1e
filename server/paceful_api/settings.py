"""Typed settings, read from environment variables."""

import re
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    HttpUrl,
    IPvAnyNetwork,
    PlainValidator,
    SecretStr,
    ValidationError,
)
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError


class StartupError(Exception):
    """A startup failure whose one-line message tells the operator what to change."""


def parse_database_url(value: str | URL) -> URL:
    """Parse any usual spelling of a PostgreSQL URL and select the psycopg driver."""
    message = "expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE"
    try:
        url = make_url(value)
    except (ArgumentError, ValueError):
        # The original message can quote a part of the password.
        raise ValueError(message) from None
    if url.get_backend_name() not in {"postgres", "postgresql"} or not url.database:
        raise ValueError(message)
    return url.set(drivername="postgresql+psycopg")


def check_api_key(key: SecretStr) -> SecretStr:
    if not re.fullmatch(r"[!-~]+", key.get_secret_value()):
        raise ValueError("expected printable ASCII characters without spaces")
    return key


def split_commas(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


RequestLimit = Annotated[int, Field(ge=1, le=1_000_000_000)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_ignore_empty=True, hide_input_in_errors=True, str_strip_whitespace=True
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[URL, NoDecode, PlainValidator(parse_database_url)]
    database_pool_size: int = Field(default=10, ge=1)
    database_timeout_seconds: float = Field(default=5, gt=0)


class Settings(DatabaseSettings):
    api_host: str = "0.0.0.0"  # noqa: S104 - clients connect from other hosts
    api_port: int = Field(default=8000, ge=1, le=65535)
    address_hash_key: SecretStr = Field(min_length=32)
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode, BeforeValidator(split_commas)] = []
    plans_per_install_per_hour: RequestLimit = 30
    plans_per_address_per_hour: RequestLimit = 120
    plans_per_day: RequestLimit = 10_000
    plan_deadline_seconds: float = Field(default=17, gt=0)


class CoachSettings(EnvironmentSettings):
    coach_base_url: HttpUrl
    coach_api_key: Annotated[SecretStr, AfterValidator(check_api_key)]
    coach_model: str = Field(min_length=1)
    coach_max_output_tokens: int = Field(default=2000, ge=1)


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def describe_setting_error(detail: ErrorDetails) -> str:
    name = str(detail["loc"][0]).upper()
    if detail["type"] == "missing":
        return f"{name} is not set"
    return f"{name} is invalid ({detail['msg'].removeprefix('Value error, ')})"


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or raise StartupError naming each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = "; ".join(map(describe_setting_error, error.errors()))
        raise StartupError(
            f"{problems}. Set each in the environment, or in .env for the npm scripts; "
            "see docs/server.md."
        ) from None
