"""JSON response bodies."""

from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, Field

from tillcast_server.errors import ErrorCode

UtcDatetime = Annotated[datetime, AfterValidator(lambda value: value.astimezone(UTC))]


class SnapshotMetadata(BaseModel, from_attributes=True):
    revision: int = Field(description="Starts at 1 and increases by 1 with each stored upload.")
    digest: str = Field(
        pattern="^[0-9a-f]{64}$", description="Lower-case hex SHA-256 of the ciphertext."
    )
    size: int = Field(description="Length of the ciphertext in bytes.")
    created_at: UtcDatetime
    replaced_by_conflict: bool = Field(
        description="Whether an upload with `resolves_conflict` replaced this snapshot."
    )


class BackupMetadata(BaseModel, from_attributes=True):
    snapshots: list[SnapshotMetadata] = Field(description="Retained snapshots, newest first.")


class Health(BaseModel):
    status: Literal["ok"]


class ErrorBody(BaseModel):
    code: ErrorCode
    detail: str = Field(description="A description for developers, not for display.")
