"""Prepares the dev database and serves the app with the stand-ins."""

import os
import secrets
import sys

import structlog
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import Field, SecretStr

from dev.databases import create_database_if_missing, migrate_database
from dev.outcomes import OutcomeMiddleware
from dev.stand_in_coach import StandInCoach
from paceful_api.app import create_app
from paceful_api.coach.client import ChatCompletionsCoach
from paceful_api.coach.model import CoachModel
from paceful_api.http_server import open_listener, serve_app
from paceful_api.logs import configure_logging
from paceful_api.settings import CoachSettings, Settings, StartupError, load_settings

COACH_VARIABLES = ("COACH_BASE_URL", "COACH_API_KEY", "COACH_MODEL")

logger = structlog.get_logger()


class DevSettings(Settings):
    address_hash_key: SecretStr = Field(default_factory=lambda: SecretStr(secrets.token_hex()))


def create_coach() -> CoachModel:
    """Setting only some of COACH_VARIABLES is an error, not a request for the stand-in."""
    if any(os.environ.get(name) for name in COACH_VARIABLES):
        return ChatCompletionsCoach(load_settings(CoachSettings))
    return StandInCoach()


def create_dev_app(settings: Settings, coach: CoachModel) -> FastAPI:
    app = create_app(settings, coach)
    app.add_middleware(OutcomeMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "X-Request-Id"],
    )
    return app


def main() -> None:
    try:
        settings = load_settings(DevSettings)
        coach = create_coach()
        create_database_if_missing(settings.database_url)
        migrate_database(settings.database_url)
        listener = open_listener(settings.api_host, settings.api_port)
    except StartupError as error:
        sys.exit(str(error))
    configure_logging(structlog.dev.ConsoleRenderer(colors=sys.stdout.isatty()))
    logger.info("coach_selected", coach=type(coach).__name__)
    serve_app(create_dev_app(settings, coach), listener)
