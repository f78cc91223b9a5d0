import hashlib

import pytest
from sqlalchemy import text

from tests.backup_client import BackupClient, get_error


@pytest.fixture
def other_client(client):
    client.upload_chain([b"private"])
    other_client = BackupClient(client.http)
    other_client.create_backup()
    return other_client


@pytest.mark.parametrize(
    "authorization",
    [None, "Bearer", "Bearer " + "a" * 63, "Bearer " + "a" * 65, "Bearer " + "g" * 64, "a" * 64],
)
def test_malformed_token_is_rejected(http, authorization):
    headers = {"Authorization": authorization} if authorization else {}

    assert get_error(http.put("/v1/backup", headers=headers)) == (401, "invalid_token")


def test_token_is_case_insensitive(client):
    client.headers = {"Authorization": f"Bearer {client.token.upper()}"}

    assert client.get_backup().status_code == 200


def test_database_stores_only_the_hash_of_the_token(client, database):
    expected_hash = hashlib.sha256(bytes.fromhex(client.token)).digest()

    assert database.scalars(text("SELECT token_hash FROM backups")).all() == [expected_hash]


def test_other_token_cannot_list_snapshots(other_client):
    assert other_client.list_revisions() == []


def test_other_token_cannot_download_a_snapshot(other_client):
    assert get_error(other_client.download_snapshot(1)) == (404, "snapshot_not_found")


def test_other_token_cannot_upload_on_a_snapshot(client, other_client):
    response = other_client.upload_snapshot(b"other", parent=b"private")

    assert get_error(response) == (412, "stale_parent")
    assert client.list_revisions() == [1]


def test_other_token_cannot_prune_a_snapshot(client, other_client):
    other_client.upload_chain([b"1", b"2", b"3", b"4", b"5"])

    assert client.download_snapshot(1).content == b"private"


def test_other_token_cannot_delete_a_backup(client, other_client):
    other_client.delete_backup()

    assert client.download_snapshot(1).content == b"private"
