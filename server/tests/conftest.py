import socket
from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from dev.databases import create_temporary_database, open_connection
from tests.backup_client import BackupClient
from tillcast_server.app import create_app
from tillcast_server.settings import Settings


@pytest.fixture(scope="session", autouse=True)
def clear_settings_environment():
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in [*Settings.model_fields, "database_name", "server_host"]:
            monkeypatch.delenv(name.upper(), raising=False)
        yield


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def database(database_url):
    """An autocommit connection to the emptied test database."""
    with open_connection(database_url) as connection:
        connection.execution_options(isolation_level="AUTOCOMMIT")
        connection.execute(text("DELETE FROM backups"))
        yield connection


@pytest.fixture
def create_http(database, database_url):
    """A factory of in-process HTTP clients, each for a new app with the given settings."""
    with ExitStack() as stack:

        def create(**settings):
            app = create_app(Settings(**{"database_url": database_url} | settings))
            return stack.enter_context(TestClient(app))

        yield create


@pytest.fixture
def http(create_http):
    return create_http()


@pytest.fixture
def create_client(create_http):
    """A factory of clients whose backup exists, each for a new app with the given settings."""

    def create(**settings):
        client = BackupClient(create_http(**settings))
        assert client.create_backup().status_code == 201
        return client

    return create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def closed_port():
    """A loopback port that is reserved for the test and refuses connections."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]
