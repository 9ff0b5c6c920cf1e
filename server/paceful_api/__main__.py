"""The production entry point: `python -m paceful_api`."""

import sys

from structlog.processors import JSONRenderer

from paceful_api.app import create_app
from paceful_api.coach.client import ChatCompletionsCoach
from paceful_api.http_server import open_listener, serve_app
from paceful_api.logs import configure_logging
from paceful_api.settings import CoachSettings, Settings, StartupError, load_settings


class ProductionSettings(CoachSettings, Settings):
    """Loaded together, so that one message names every missing variable."""


def main() -> None:
    try:
        settings = load_settings(ProductionSettings)
        listener = open_listener(settings.api_host, settings.api_port)
    except StartupError as error:
        sys.exit(str(error))
    configure_logging(JSONRenderer())
    serve_app(create_app(settings, ChatCompletionsCoach(settings)), listener)


if __name__ == "__main__":
    main()
