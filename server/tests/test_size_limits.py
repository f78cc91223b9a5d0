import pytest

from tests.backup_client import get_error
from tillcast_server.settings import MEBIBYTE


def test_default_limit_accepts_exactly_16_mebibytes(client):
    assert client.upload_snapshot(bytes(16 * MEBIBYTE + 1)).status_code == 413
    assert client.upload_snapshot(bytes(16 * MEBIBYTE)).status_code == 201


@pytest.mark.parametrize("body", [bytes(11), [bytes(6), bytes(5)]], ids=["sized", "chunked"])
def test_oversized_upload_stores_nothing(create_client, body):
    client = create_client(max_upload_bytes=10)

    response = client.upload_snapshot(body)

    assert (response.status_code, response.text) == (413, "Content Too Large")
    assert client.list_revisions() == []


def test_upload_over_the_backup_quota_changes_nothing(create_client):
    client = create_client(backup_quota_bytes=6)
    client.upload_chain([b"aa", b"bb", b"cc"])
    expected_backup = client.get_backup().json()

    response = client.upload_snapshot(b"ddd", parent=b"cc", resolves_conflict=True)

    assert get_error(response) == (507, "backup_quota_exceeded")
    assert client.get_backup().json() == expected_backup


def test_total_quota_counts_every_backup(create_client):
    create_client().upload_chain([b"12345"])
    client = create_client(total_quota_bytes=8)

    assert get_error(client.upload_snapshot(b"1234")) == (507, "total_quota_exceeded")
    assert client.upload_snapshot(b"123").status_code == 201


def test_download_works_when_the_quota_is_exhausted(create_client):
    client = create_client(total_quota_bytes=5)
    client.upload_chain([b"first"])
    assert client.upload_snapshot(b"second", parent=b"first").status_code == 507

    assert client.download_snapshot(1).content == b"first"


def test_quotas_are_checked_after_pruning(create_client):
    client = create_client(backup_quota_bytes=7, total_quota_bytes=7)
    client.upload_chain([b"aa", b"bb", b"cc"])

    assert client.upload_snapshot(b"ddd", parent=b"cc").status_code == 201
