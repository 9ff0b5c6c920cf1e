"""Alembic's environment. The URL is the `database_url` attribute, or else DATABASE_URL."""

from alembic import context
from alembic.util import CommandError
from sqlalchemy import URL, Connection, NullPool, create_engine
from sqlalchemy.exc import DBAPIError

# Importing the repositories registers their models on Base.metadata.
import paceful_api.limits.repository
import paceful_api.plans.repository  # noqa: F401
from paceful_api.database import Base, describe_database_error
from paceful_api.settings import DatabaseSettings, StartupError, load_settings


def get_database_url() -> URL:
    url: URL | None = context.config.attributes.get("database_url")
    return url or load_settings(DatabaseSettings).database_url


def open_connection() -> Connection:
    """Alembic prints a CommandError as one line, and any other exception as a traceback."""
    try:
        return create_engine(get_database_url(), poolclass=NullPool).connect()
    except StartupError as error:
        raise CommandError(str(error)) from error
    except DBAPIError as error:
        reason = describe_database_error(error)
        raise CommandError(f"Cannot connect to DATABASE_URL ({reason}).") from error


def run_migrations() -> None:
    with context.begin_transaction():
        context.run_migrations()


if context.is_offline_mode():
    context.configure(dialect_name="postgresql", target_metadata=Base.metadata)
    run_migrations()
else:
    with open_connection() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        run_migrations()
