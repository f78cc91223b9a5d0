from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import create_alembic_config, create_temporary_database, open_connection
from tillcast_server.models import Base


def test_models_agree_with_migrations(database):
    context = MigrationContext.configure(database, opts={"compare_server_default": True})

    assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url, open_connection(database_url) as connection:
        command.downgrade(create_alembic_config(connection), "base")

        assert inspect(connection).get_table_names() == ["alembic_version"]
