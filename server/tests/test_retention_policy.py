from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from tillcast_server.models import Snapshot
from tillcast_server.retention import select_retained_revisions

START_TIME = datetime(2026, 1, 1, tzinfo=UTC)

upload_intervals = st.lists(
    st.one_of(
        st.timedeltas(timedelta(0), timedelta(hours=12)),
        st.timedeltas(timedelta(days=1), timedelta(days=60)),
    ),
    min_size=10,
    max_size=60,
)


def get_upload_times(intervals):
    return [sum(intervals[: index + 1], START_TIME) for index in range(len(intervals))]


def simulate_uploads(upload_times):
    """Return the revisions that remain when the history is pruned after every upload."""
    snapshots = []
    for revision, upload_time in enumerate(upload_times, start=1):
        snapshots.append(Snapshot(revision=revision, created_at=upload_time))
        retained = select_retained_revisions(snapshots, upload_time)
        snapshots = [snapshot for snapshot in snapshots if snapshot.revision in retained]
    return {snapshot.revision for snapshot in snapshots}


def test_daily_uploads_leave_seven_days_and_six_months():
    upload_times = [START_TIME + timedelta(days=index) for index in range(365)]

    retained = sorted(simulate_uploads(upload_times))

    assert [f"{upload_times[revision - 1]:%m-%d}" for revision in retained] == [
        *["07-31", "08-31", "09-30", "10-31", "11-30"],
        *["12-25", "12-26", "12-27", "12-28", "12-29", "12-30", "12-31"],
    ]


def test_idle_time_expires_nothing():
    upload_times = [START_TIME + timedelta(days=days) for days in (0, 1, 2, 3, 4, 1000)]

    assert simulate_uploads(upload_times) == {1, 2, 3, 4, 5, 6}


@pytest.mark.parametrize(
    ("age", "expected_retained"),
    [(timedelta(days=30), True), (timedelta(days=30, seconds=1), False)],
)
def test_conflict_retention_counts_from_the_replacement(age, expected_retained):
    snapshots = [Snapshot(revision=revision, created_at=START_TIME) for revision in range(1, 6)]
    replaced_at = START_TIME + timedelta(days=100)
    snapshots[0].conflict_replaced_at = replaced_at

    assert (1 in select_retained_revisions(snapshots, replaced_at + age)) is expected_retained


@seed(5)
@settings(deadline=None, database=None)
@given(upload_intervals)
def test_any_history_retains_exactly_the_newest_daily_and_monthly_snapshots(intervals):
    upload_times = get_upload_times(intervals)
    history = list(enumerate(upload_times, start=1))
    last_by_day = {time.date(): revision for revision, time in history}
    last_by_month = {(time.year, time.month): revision for revision, time in history}

    assert simulate_uploads(upload_times) == {
        *(revision for revision, _ in history[-3:]),
        *sorted(last_by_day.values())[-7:],
        *sorted(last_by_month.values())[-6:],
    }


@seed(5)
@settings(deadline=None, database=None)
@given(upload_intervals)
def test_burst_retains_the_same_earlier_days_as_one_upload(intervals):
    upload_times = get_upload_times(intervals)
    burst_time = upload_times[-1] + timedelta(days=1)

    def get_earlier_days(upload_count):
        retained = simulate_uploads(upload_times + [burst_time] * upload_count)
        return {
            upload_times[revision - 1].date()
            for revision in retained
            if revision <= len(upload_times)
        }

    assert get_earlier_days(100) == get_earlier_days(1)
