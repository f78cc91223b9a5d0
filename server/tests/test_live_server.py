"""Behaviour that needs real sockets, concurrent requests or the process's own log."""

import socket
import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import httpx2
import pytest
from sqlalchemy import text

from dev.databases import open_connection
from dev.server_process import run_server
from tests.backup_client import BackupClient


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("server") / "server.log"


@pytest.fixture(scope="module")
def live_http(database_url, log_path):
    environment = {"DATABASE_URL": database_url, "NEW_BACKUPS_PER_DAY": "100"}
    with (
        run_server(environment, log_path) as base_url,
        httpx2.Client(base_url=base_url, timeout=30) as http,
    ):
        yield http


@pytest.fixture
def client(live_http, database):
    client = BackupClient(live_http)
    assert client.create_backup().status_code == 201
    return client


@pytest.fixture
def upload_concurrently(client, database, database_url):
    """Block inserts until several transactions are waiting, so that the uploads always overlap."""
    count_waiting = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )

    def upload(ciphertexts, parent):
        with (
            ThreadPoolExecutor(len(ciphertexts)) as executor,
            open_connection(database_url) as blocker,
        ):
            blocker.execute(text("LOCK TABLE snapshots IN SHARE MODE"))
            futures = [
                executor.submit(client.upload_snapshot, ciphertext, parent)
                for ciphertext in ciphertexts
            ]
            wait_until(lambda: database.scalar(count_waiting) >= 5)
        return [future.result().status_code for future in futures]

    return upload


def wait_until(predicate, timeout_seconds=10):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"predicate was false for {timeout_seconds} seconds"
        time.sleep(0.02)


def test_exactly_one_of_20_concurrent_uploads_on_one_parent_is_stored(client, upload_concurrently):
    client.upload_chain([b"parent"])
    ciphertexts = [b"child %d" % index * 10_000 for index in range(20)]

    statuses = upload_concurrently(ciphertexts, parent=b"parent")

    assert Counter(statuses) == {201: 1, 412: 19}
    assert client.list_revisions() == [2, 1]
    assert client.download_snapshot(2).content == ciphertexts[statuses.index(201)]


def test_20_concurrent_retries_of_a_first_upload_are_stored_once(client, upload_concurrently):
    statuses = upload_concurrently([b"first" * 10_000] * 20, parent=None)

    assert Counter(statuses) == {201: 1, 200: 19}
    assert client.list_revisions() == [1]


@pytest.mark.parametrize(
    "partial_request",
    ["Content-Length: 10\r\n\r\n12345", "Transfer-Encoding: chunked\r\n\r\n5\r\n12345\r\n"],
    ids=["sized", "chunked"],
)
def test_upload_cut_short_stores_nothing(client, log_path, partial_request):
    log_offset = len(log_path.read_text())
    url = client.http.base_url
    with socket.create_connection((url.host, url.port), timeout=10) as connection:
        connection.sendall(
            f"POST /v1/backup/snapshots HTTP/1.1\r\nHost: {url.host}\r\n"
            f"Authorization: Bearer {client.token}\r\n"
            f"Expect: 100-continue\r\n{partial_request}".encode()
        )
        # The interim response shows that the application has started to read the body.
        assert connection.recv(1024).startswith(b"HTTP/1.1 100")

    assert client.upload_snapshot(b"1234567890").status_code == 201
    assert client.list_revisions() == [1]
    assert "Traceback" not in log_path.read_text()[log_offset:]


def test_log_holds_no_token_or_body(client, database, log_path):
    body = b"oat-milk-189"
    database.execute(text("ALTER TABLE snapshots ADD CONSTRAINT failure CHECK (revision < 2)"))
    try:
        statuses = [
            client.upload_snapshot(body).status_code,
            client.download_snapshot(1).status_code,
            client.upload_snapshot(body + b"stale").status_code,
            client.upload_snapshot(body, resolves_conflict="invalid").status_code,
            client.upload_snapshot(body + b"failure", parent=body).status_code,
        ]
    finally:
        database.execute(text("ALTER TABLE snapshots DROP CONSTRAINT failure"))

    log = log_path.read_text()
    assert statuses == [201, 200, 412, 422, 503]
    assert "POST /v1/backup/snapshots" in log
    assert "CheckViolation" in log
    assert [value for value in (client.token, body.decode(), body.hex()) if value in log] == []
