"""Database tables. A change here needs an Alembic migration."""

from datetime import datetime

from sqlalchemy import DateTime, ForeignKey, MetaData, String
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
        }
    )


class Backup(Base):
    __tablename__ = "backups"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))


class Snapshot(Base):
    __tablename__ = "snapshots"

    token_hash: Mapped[bytes] = mapped_column(
        ForeignKey(Backup.token_hash, ondelete="CASCADE"), primary_key=True
    )
    revision: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    digest: Mapped[str] = mapped_column(String(64))
    size: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    conflict_replaced_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))
    ciphertext: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)

    @property
    def replaced_by_conflict(self) -> bool:
        return self.conflict_replaced_at is not None
