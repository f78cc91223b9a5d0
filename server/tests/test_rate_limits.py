import pytest
from fastapi.testclient import TestClient

from tests.backup_client import BackupClient, get_error


@pytest.fixture
def limited_client(create_client):
    client = create_client(uploads_per_hour=2)
    client.upload_chain([b"first", b"second"])
    return client


def test_upload_over_the_limit_is_refused_with_retry_after(limited_client):
    response = limited_client.upload_snapshot(b"third", parent=b"second")

    assert get_error(response) == (429, "rate_limited")
    assert 3500 < int(response.headers["Retry-After"]) <= 3600
    assert limited_client.list_revisions() == [2, 1]


def test_upload_limit_does_not_block_downloads(limited_client):
    assert limited_client.download_snapshot(2).content == b"second"


def test_upload_limit_is_per_backup(limited_client):
    other_client = BackupClient(limited_client.http)
    other_client.create_backup()

    assert other_client.upload_snapshot(b"first").status_code == 201


def test_eleventh_new_backup_from_one_address_is_refused(http):
    responses = [BackupClient(http).create_backup() for _ in range(11)]

    assert [response.status_code for response in responses] == [201] * 10 + [429]
    assert 86_000 < int(responses[-1].headers["Retry-After"]) <= 86_400


def test_existing_backup_does_not_count_as_new(create_client):
    assert create_client(new_backups_per_day=1).create_backup().status_code == 200


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 201),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 201),
        ("::ffff:192.0.2.1", "192.0.2.1", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 201),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_new_backup_limit_is_per_ipv4_address_or_ipv6_network(
    create_http, first_host, second_host, expected_status
):
    app = create_http(new_backups_per_day=1).app
    BackupClient(TestClient(app, client=(first_host, 1))).create_backup()

    response = BackupClient(TestClient(app, client=(second_host, 1))).create_backup()

    assert response.status_code == expected_status
