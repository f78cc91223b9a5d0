import os
from datetime import UTC, datetime

import pytest

from tests.backup_client import compute_digest, get_error


def test_upload_returns_the_snapshot_metadata(client):
    start_time = datetime.now(UTC)

    response = client.upload_snapshot(b"first")

    snapshot = response.json()
    assert response.status_code == 201
    assert start_time <= datetime.fromisoformat(snapshot.pop("created_at")) <= datetime.now(UTC)
    assert snapshot == {
        "revision": 1,
        "digest": compute_digest(b"first"),
        "size": 5,
        "replaced_by_conflict": False,
    }


def test_download_returns_the_uploaded_bytes_of_each_revision(client):
    ciphertexts = [os.urandom(300_000), bytes(range(256))]

    client.upload_chain(ciphertexts)

    assert [client.download_snapshot(revision).content for revision in (1, 2)] == ciphertexts


def test_unknown_revision_is_not_found(client):
    assert get_error(client.download_snapshot(1)) == (404, "snapshot_not_found")


@pytest.mark.parametrize("revision", [0, 2**31, "latest"])
def test_invalid_revision_is_rejected(client, revision):
    assert get_error(client.download_snapshot(revision)) == (422, "invalid_request")


def test_empty_upload_is_rejected(client):
    assert get_error(client.upload_snapshot(b"")) == (422, "invalid_request")


def test_if_match_accepts_a_bare_digest(client):
    client.upload_chain([b"first"])
    client.headers["If-Match"] = compute_digest(b"first")

    assert client.upload_snapshot(b"second").status_code == 201


def test_if_match_rejects_a_wildcard(client):
    client.upload_chain([b"first"])
    client.headers["If-Match"] = "*"

    assert get_error(client.upload_snapshot(b"second")) == (422, "invalid_request")


@pytest.mark.parametrize("parent", [None, b"first", b"unknown"], ids=["empty", "stale", "unknown"])
@pytest.mark.parametrize("resolves_conflict", [False, True])
def test_upload_without_the_newest_parent_changes_nothing(client, parent, resolves_conflict):
    client.upload_chain([b"first", b"second"])
    expected_backup = client.get_backup().json()

    response = client.upload_snapshot(b"third", parent, resolves_conflict=resolves_conflict)

    assert get_error(response) == (412, "stale_parent")
    assert client.get_backup().json() == expected_backup


def test_parent_is_stale_in_an_empty_backup(client):
    assert get_error(client.upload_snapshot(b"second", parent=b"first")) == (412, "stale_parent")


@pytest.mark.parametrize("retry_parent", [b"first", b"second"])
def test_identical_retry_is_stored_once(client, retry_parent):
    client.upload_chain([b"first"])
    original = client.upload_snapshot(b"second", parent=b"first")

    retry = client.upload_snapshot(b"second", parent=retry_parent)

    assert (retry.status_code, retry.json()) == (200, original.json())
    assert client.list_revisions() == [2, 1]


def test_identical_retry_succeeds_after_a_later_upload(client):
    client.upload_chain([b"first", b"second"])

    retry = client.upload_snapshot(b"first")

    assert (retry.status_code, retry.json()["revision"]) == (200, 1)
    assert client.list_revisions() == [2, 1]


def test_earlier_ciphertext_can_become_the_newest_again(client):
    client.upload_chain([b"first", b"second", b"first"])

    assert client.download_snapshot(3).content == b"first"


def test_conflict_resolution_marks_only_its_parent_even_when_retried(client):
    client.upload_chain([b"first", b"second"])

    for _ in range(2):
        client.upload_snapshot(b"resolution", parent=b"second", resolves_conflict=True)

    snapshots = client.get_backup().json()["snapshots"]
    assert [snapshot["replaced_by_conflict"] for snapshot in snapshots] == [False, True, False]
