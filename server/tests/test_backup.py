from sqlalchemy import text

from tests.backup_client import BackupClient, get_error


def test_new_backup_has_no_snapshots(http):
    response = BackupClient(http).create_backup()

    assert (response.status_code, response.json()) == (201, {"snapshots": []})


def test_repeated_creation_returns_existing_snapshots(client):
    snapshot = client.upload_snapshot(b"first").json()

    response = client.create_backup()

    assert (response.status_code, response.json()) == (200, {"snapshots": [snapshot]})


def test_only_put_creates_a_backup(http):
    client = BackupClient(http)

    assert get_error(client.upload_snapshot(b"first")) == (404, "backup_not_found")
    assert get_error(client.download_snapshot(1)) == (404, "backup_not_found")
    assert get_error(client.get_backup()) == (404, "backup_not_found")


def test_wiped_server_is_distinguishable_from_a_conflict(client, database):
    client.upload_chain([b"first"])
    database.execute(text("DELETE FROM backups"))

    response = client.upload_snapshot(b"second", parent=b"first")

    assert get_error(response) == (404, "backup_not_found")


def test_deletion_removes_every_row(client, database):
    client.upload_chain([b"first", b"second"])

    assert client.delete_backup().status_code == 204

    assert database.scalar(text("SELECT count(*) FROM backups")) == 0
    assert database.scalar(text("SELECT count(*) FROM snapshots")) == 0


def test_deleting_a_missing_backup_succeeds(http):
    assert BackupClient(http).delete_backup().status_code == 204


def test_responses_are_not_cacheable(client):
    responses = [
        client.upload_snapshot(b"first"),
        client.get_backup(),
        client.download_snapshot(1),
        client.download_snapshot(2),
    ]

    assert {response.headers["Cache-Control"] for response in responses} == {"no-store"}
