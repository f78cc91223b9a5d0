from contextlib import contextmanager

from sqlalchemy import make_url, text

from dev.databases import open_maintenance_connection
from tests.backup_client import BackupClient, get_error


@contextmanager
def take_database_offline(database_url):
    name = make_url(database_url).database
    with open_maintenance_connection(database_url) as connection:
        connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
        try:
            connection.execute(
                text(
                    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                    " WHERE datname = :name AND backend_type = 'client backend'"
                ),
                {"name": name},
            )
            yield
        finally:
            connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true"))


def test_health_is_ok_with_a_database(http):
    response = http.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_every_endpoint_reports_unreachable_postgres(create_http, closed_port):
    http = create_http(database_url=f"postgresql://127.0.0.1:{closed_port}/tillcast")
    client = BackupClient(http)

    responses = [
        http.get("/health"),
        client.create_backup(),
        client.get_backup(),
        client.delete_backup(),
        client.upload_snapshot(b"first"),
        client.download_snapshot(1),
    ]

    assert {get_error(response) for response in responses} == {(503, "service_unavailable")}


def test_upload_succeeds_when_retried_after_a_database_outage(client, database_url):
    client.upload_chain([b"first"])
    with take_database_offline(database_url):
        assert client.upload_snapshot(b"second", parent=b"first").status_code == 503

    assert client.upload_snapshot(b"second", parent=b"first").status_code == 201
    assert client.list_revisions() == [2, 1]


def test_unreachable_rate_limit_storage_is_reported(create_http, closed_port):
    client = BackupClient(create_http(rate_limit_storage_url=f"redis://127.0.0.1:{closed_port}"))

    assert get_error(client.create_backup()) == (503, "service_unavailable")
