"""Creates, migrates and drops databases for development, tests and the benchmark."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, make_url, text

from tillcast_server.database import create_database_engine

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
# With no user in the URL, libpq connects as PGUSER or else as the operating system user.
LOCAL_POSTGRES_URL = "postgresql://127.0.0.1:5432"


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def open_connection(database_url: str) -> Iterator[Connection]:
    engine = create_database_engine(database_url)
    try:
        with engine.connect() as connection:
            yield connection
    finally:
        engine.dispose()


@contextmanager
def open_maintenance_connection(database_url: str) -> Iterator[Connection]:
    """Connect, in autocommit mode, to the `postgres` database of `database_url`'s server."""
    with open_connection(replace_database_name(database_url, "postgres")) as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    if not name:
        raise ValueError("database_url must include a database name")
    with open_maintenance_connection(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


def create_alembic_config(connection: Connection) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"connection": connection}
    )


def migrate_database(database_url: str) -> None:
    with open_connection(database_url) as connection:
        command.upgrade(create_alembic_config(connection), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on TEST_DATABASE_URL's server, then drop it."""
    name = f"tillcast_test_{secrets.token_hex(6)}"
    server_url = os.environ.get("TEST_DATABASE_URL", LOCAL_POSTGRES_URL)
    database_url = replace_database_name(server_url, name)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        with open_maintenance_connection(database_url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
