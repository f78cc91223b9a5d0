"""The retention policy: a pure function of snapshot metadata and the current time."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from tillcast_server.models import Snapshot

NEWEST_COUNT = 3
DAILY_COUNT = 7
MONTHLY_COUNT = 6
CONFLICT_RETENTION = timedelta(days=30)


def select_retained_revisions(snapshots: Sequence[Snapshot], now: datetime) -> set[int]:
    """Return the revisions to keep.

    Only days and months that have a snapshot are counted, so idle time expires no history.
    """
    newest_first = sorted(snapshots, key=lambda snapshot: snapshot.revision, reverse=True)
    return {
        *(snapshot.revision for snapshot in newest_first[:NEWEST_COUNT]),
        *_select_newest_per_period(newest_first, "%Y-%m-%d")[:DAILY_COUNT],
        *_select_newest_per_period(newest_first, "%Y-%m")[:MONTHLY_COUNT],
        *(
            snapshot.revision
            for snapshot in snapshots
            if snapshot.conflict_replaced_at is not None
            and now - snapshot.conflict_replaced_at <= CONFLICT_RETENTION
        ),
    }


def _select_newest_per_period(newest_first: Sequence[Snapshot], period_format: str) -> list[int]:
    revision_by_period: dict[str, int] = {}
    for snapshot in newest_first:
        period = snapshot.created_at.astimezone(UTC).strftime(period_format)
        revision_by_period.setdefault(period, snapshot.revision)
    return list(revision_by_period.values())
