"""Runs migrations on the caller's `connection` attribute, or else on DATABASE_URL."""

from alembic import context
from sqlalchemy import Connection

from tillcast_server.database import create_database_engine
from tillcast_server.models import Base
from tillcast_server.settings import Settings


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection, target_metadata=Base.metadata, compare_server_default=True
    )
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(Settings().database_url).connect() as connection:
        run_migrations(connection)
