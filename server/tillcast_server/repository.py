"""SQL for backups and snapshots. The caller owns the transaction."""

from collections.abc import Sequence

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillcast_server.errors import ApiError, ErrorCode
from tillcast_server.models import Backup, Snapshot


def has_backup(session: Session, token_hash: bytes) -> bool:
    return session.get(Backup, token_hash) is not None


def require_backup(session: Session, token_hash: bytes, *, lock: bool = False) -> None:
    """Raise unless the backup exists. `lock` holds its row until the transaction ends."""
    if session.get(Backup, token_hash, with_for_update=lock) is None:
        raise ApiError(ErrorCode.BACKUP_NOT_FOUND, "No backup exists for this token.")


def insert_backup(session: Session, token_hash: bytes) -> bool:
    """Insert the backup unless it exists, and return whether it was inserted."""
    statement = (
        insert(Backup)
        .values(token_hash=token_hash, created_at=func.now())
        .on_conflict_do_nothing()
        .returning(Backup.token_hash)
    )
    return session.scalar(statement) is not None


def delete_backup(session: Session, token_hash: bytes) -> None:
    session.execute(delete(Backup).where(Backup.token_hash == token_hash))


def list_snapshots(session: Session, token_hash: bytes) -> Sequence[Snapshot]:
    """Return the backup's snapshots, newest first, without loading their ciphertext."""
    return session.scalars(
        select(Snapshot).where(Snapshot.token_hash == token_hash).order_by(Snapshot.revision.desc())
    ).all()


def get_ciphertext(session: Session, token_hash: bytes, revision: int) -> bytes:
    ciphertext = session.scalar(
        select(Snapshot.ciphertext).where(
            Snapshot.token_hash == token_hash, Snapshot.revision == revision
        )
    )
    if ciphertext is None:
        raise ApiError(ErrorCode.SNAPSHOT_NOT_FOUND, f"No snapshot has revision {revision}.")
    return ciphertext


def get_total_size(session: Session) -> int:
    """Return the bytes of ciphertext stored in all backups."""
    return session.scalar(select(func.sum(Snapshot.size))) or 0
