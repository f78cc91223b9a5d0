"""Stores an upload: parent check, retry detection, retention and quotas, in one transaction."""

import hashlib
from dataclasses import dataclass, field
from datetime import UTC, datetime

from sqlalchemy.orm import Session

from tillcast_server import repository
from tillcast_server.errors import ApiError, ErrorCode
from tillcast_server.models import Snapshot
from tillcast_server.retention import select_retained_revisions
from tillcast_server.settings import Settings


@dataclass(frozen=True)
class Upload:
    token_hash: bytes
    ciphertext: bytes = field(repr=False)
    parent_digest: str | None
    resolves_conflict: bool


def store_upload(session: Session, settings: Settings, upload: Upload) -> tuple[Snapshot, bool]:
    """Return the upload's snapshot, and whether it is new (False for an identical retry)."""
    digest = hashlib.sha256(upload.ciphertext).hexdigest()
    repository.require_backup(session, upload.token_hash, lock=True)
    snapshots = repository.list_snapshots(session, upload.token_hash)
    newest = snapshots[0] if snapshots else None

    if newest and newest.digest == digest:
        return newest, False
    if upload.parent_digest != (newest.digest if newest else None):
        # A retry can also arrive after another phone has uploaded on top of its snapshot.
        for snapshot in snapshots:
            if snapshot.digest == digest:
                return snapshot, False
        raise ApiError(ErrorCode.STALE_PARENT, "If-Match does not name the newest snapshot.")

    now = datetime.now(UTC)
    if newest and upload.resolves_conflict:
        newest.conflict_replaced_at = now
    created = Snapshot(
        token_hash=upload.token_hash,
        revision=newest.revision + 1 if newest else 1,
        digest=digest,
        size=len(upload.ciphertext),
        created_at=now,
        conflict_replaced_at=None,
        ciphertext=upload.ciphertext,
    )

    retained_revisions = select_retained_revisions([created, *snapshots], now)
    pruned = [snapshot for snapshot in snapshots if snapshot.revision not in retained_revisions]
    _check_quotas(
        session,
        settings,
        backup_bytes=sum(snapshot.size for snapshot in snapshots),
        added_bytes=created.size - sum(snapshot.size for snapshot in pruned),
    )
    session.add(created)
    session.delete_all(pruned)
    return created, True


def _check_quotas(
    session: Session, settings: Settings, *, backup_bytes: int, added_bytes: int
) -> None:
    if added_bytes <= 0:
        return
    if backup_bytes + added_bytes > settings.backup_quota_bytes:
        raise ApiError(
            ErrorCode.BACKUP_QUOTA_EXCEEDED,
            f"The backup would exceed its quota of {settings.backup_quota_bytes} bytes.",
        )
    # No lock covers the total, since one would serialize the uploads of all backups. Concurrent
    # uploads can therefore exceed it by at most their combined size.
    if repository.get_total_size(session) + added_bytes > settings.total_quota_bytes:
        raise ApiError(ErrorCode.TOTAL_QUOTA_EXCEEDED, "The server's storage quota is exhausted.")
