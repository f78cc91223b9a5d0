from datetime import timedelta

from sqlalchemy import update

from tillcast_server.models import Snapshot


def backdate_snapshots(database, days):
    age = timedelta(days=days)
    database.execute(
        update(Snapshot).values(
            created_at=Snapshot.created_at - age,
            conflict_replaced_at=Snapshot.conflict_replaced_at - age,
        )
    )


def test_burst_of_100_uploads_does_not_evict_older_history(create_client, database):
    client = create_client(uploads_per_hour=1000)
    parent = None
    for ciphertext, days in [(b"old", 90), (b"recent", 3), (b"latest", 2)]:
        client.upload_chain([ciphertext], parent)
        backdate_snapshots(database, days)
        parent = ciphertext

    client.upload_chain([b"burst %d" % index for index in range(100)], parent)

    revisions = client.list_revisions()
    assert (revisions[:3], revisions[-3:]) == ([103, 102, 101], [3, 2, 1])
    # A burst that spans midnight UTC leaves one more daily snapshot.
    assert len(revisions) <= 7
    assert client.download_snapshot(1).content == b"old"


def test_snapshot_replaced_by_a_conflict_is_pruned_only_after_30_days(client, database):
    client.upload_chain([b"replaced"])
    client.upload_snapshot(b"resolution", parent=b"replaced", resolves_conflict=True)

    backdate_snapshots(database, days=29)
    client.upload_chain([b"3", b"4", b"5"], parent=b"resolution")
    assert client.download_snapshot(1).content == b"replaced"

    backdate_snapshots(database, days=2)
    client.upload_chain([b"6"], parent=b"5")
    assert 1 not in client.list_revisions()
