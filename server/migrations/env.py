"""Alembic's environment. The URL is the `database_url` attribute, or else DATABASE_URL."""

from alembic import context
from sqlalchemy import URL, NullPool, create_engine

# Importing the repositories registers their models on Base.metadata.
import paceful_api.limits.repository
import paceful_api.plans.repository  # noqa: F401
from paceful_api.database import Base
from paceful_api.settings import DatabaseSettings, load_settings


def get_database_url() -> URL:
    url: URL | None = context.config.attributes.get("database_url")
    return url or load_settings(DatabaseSettings).database_url


def run_migrations() -> None:
    with context.begin_transaction():
        context.run_migrations()


if context.is_offline_mode():
    context.configure(dialect_name="postgresql", target_metadata=Base.metadata)
    run_migrations()
else:
    with create_engine(get_database_url(), poolclass=NullPool).connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        run_migrations()
