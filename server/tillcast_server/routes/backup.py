from fastapi import APIRouter, Depends, Response

from tillcast_server import repository
from tillcast_server.dependencies import AppResources, TokenHash, limit_new_backups
from tillcast_server.error_responses import describe_errors
from tillcast_server.errors import ErrorCode
from tillcast_server.schemas import BackupMetadata

router = APIRouter(
    prefix="/v1/backup",
    tags=["backup"],
    responses=describe_errors(ErrorCode.INVALID_TOKEN, ErrorCode.SERVICE_UNAVAILABLE),
)


@router.put(
    "",
    status_code=201,
    response_description="The backup was created.",
    dependencies=[Depends(limit_new_backups)],
    responses={
        200: {"model": BackupMetadata, "description": "The backup already existed."},
        **describe_errors(ErrorCode.RATE_LIMITED),
    },
)
def create_backup(
    resources: AppResources, token_hash: TokenHash, response: Response
) -> BackupMetadata:
    """Creates the token's backup. An existing backup is returned unchanged."""
    with resources.sessions.begin() as session:
        is_new = repository.insert_backup(session, token_hash)
        snapshots = repository.list_snapshots(session, token_hash)
    if not is_new:
        response.status_code = 200
    return BackupMetadata.model_validate({"snapshots": snapshots})


@router.get("", responses=describe_errors(ErrorCode.BACKUP_NOT_FOUND))
def get_backup(resources: AppResources, token_hash: TokenHash) -> BackupMetadata:
    """Lists the retained snapshots. Never creates a backup."""
    with resources.sessions() as session:
        repository.require_backup(session, token_hash)
        snapshots = repository.list_snapshots(session, token_hash)
    return BackupMetadata.model_validate({"snapshots": snapshots})


@router.delete("", status_code=204)
def delete_backup(resources: AppResources, token_hash: TokenHash) -> None:
    """Deletes the backup and all its snapshots. Also succeeds when there is none."""
    with resources.sessions.begin() as session:
        repository.delete_backup(session, token_hash)
