"""Creates, migrates and drops the databases of the dev server, the tests and the benchmarks."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.util import CommandError
from sqlalchemy import URL, Connection, NullPool, create_engine
from sqlalchemy.exc import DBAPIError

from paceful_api.database import describe_database_error
from paceful_api.settings import StartupError

SERVER_DIRECTORY = Path(__file__).parent.parent
MAINTENANCE_DATABASE = "postgres"
CONNECT_TIMEOUT_SECONDS = 5


@contextmanager
def connect_to_database(url: URL) -> Iterator[Connection]:
    engine = create_engine(
        url,
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    with engine.connect() as connection:
        yield connection


def can_connect(url: URL) -> bool:
    try:
        with connect_to_database(url):
            return True
    except DBAPIError:
        return False


def execute_database_command(template: str, url: URL) -> None:
    """Run `template` on the maintenance database, with {name} as the quoted database of `url`."""
    with connect_to_database(url.set(database=MAINTENANCE_DATABASE)) as connection:
        name = connection.dialect.identifier_preparer.quote_identifier(str(url.database))
        connection.exec_driver_sql(template.format(name=name))


def create_database_if_missing(url: URL) -> None:
    if can_connect(url):
        return
    try:
        execute_database_command("CREATE DATABASE {name}", url)
    except DBAPIError as error:
        raise StartupError(
            "Cannot open or create the database. Start PostgreSQL and check that DATABASE_URL "
            f"names a role that may create databases ({describe_database_error(error)})."
        ) from error


def create_alembic_config(url: URL) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": url})


def migrate_database(url: URL) -> None:
    try:
        command.upgrade(create_alembic_config(url), "head")
    except (DBAPIError, CommandError) as error:
        reason = describe_database_error(error) if isinstance(error, DBAPIError) else error
        raise StartupError(
            f"Cannot migrate the database. Set DATABASE_URL to a new database name ({reason})."
        ) from error


@contextmanager
def create_temporary_database(server_url: URL) -> Iterator[URL]:
    """Create an empty, uniquely named database on the server of `server_url`; drop it at exit."""
    url = server_url.set(database=f"paceful_temporary_{uuid.uuid4().hex}")
    create_database_if_missing(url)
    try:
        yield url
    finally:
        execute_database_command("DROP DATABASE IF EXISTS {name} WITH (FORCE)", url)
