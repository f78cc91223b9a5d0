from typing import Annotated

from fastapi import APIRouter, Depends, Header, Path, Query, Response

from tillcast_server import repository
from tillcast_server.dependencies import AppResources, Ciphertext, TokenHash, limit_uploads
from tillcast_server.error_responses import NO_STORE_HEADERS, describe_errors
from tillcast_server.errors import ErrorCode
from tillcast_server.schemas import SnapshotMetadata
from tillcast_server.uploads import Upload, store_upload

BINARY_MEDIA_TYPE = "application/octet-stream"
BINARY_CONTENT = {
    BINARY_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary", "minLength": 1}}
}
MAX_POSTGRES_INTEGER = 2**31 - 1

router = APIRouter(
    prefix="/v1/backup/snapshots",
    tags=["snapshots"],
    responses=describe_errors(
        ErrorCode.INVALID_TOKEN, ErrorCode.INVALID_REQUEST, ErrorCode.SERVICE_UNAVAILABLE
    ),
)

IfMatch = Annotated[
    str | None,
    Header(
        alias="If-Match",
        pattern='^("[0-9a-f]{64}"|[0-9a-f]{64})$',
        description="The parent's digest, quoted or bare. Omit it for the first snapshot.",
    ),
]
ResolvesConflict = Annotated[
    bool, Query(description="Retains the parent for 30 days and sets its `replaced_by_conflict`.")
]


@router.post(
    "",
    status_code=201,
    response_description="The snapshot was stored.",
    dependencies=[Depends(limit_uploads)],
    openapi_extra={"requestBody": {"required": True, "content": BINARY_CONTENT}},
    responses={
        200: {"model": SnapshotMetadata, "description": "A retry: the bytes were already stored."},
        413: {
            "description": "The body exceeds the upload limit. Plain text, without an error code.",
            "content": {"text/plain": {"schema": {"type": "string"}}},
        },
        **describe_errors(
            ErrorCode.BACKUP_NOT_FOUND,
            ErrorCode.STALE_PARENT,
            ErrorCode.RATE_LIMITED,
            ErrorCode.BACKUP_QUOTA_EXCEEDED,
            ErrorCode.TOTAL_QUOTA_EXCEEDED,
        ),
    },
)
def upload_snapshot(
    resources: AppResources,
    token_hash: TokenHash,
    ciphertext: Ciphertext,
    response: Response,
    if_match: IfMatch = None,
    resolves_conflict: ResolvesConflict = False,
) -> SnapshotMetadata:
    """Stores the body as the newest snapshot, if the parent is still the newest."""
    upload = Upload(
        token_hash=token_hash,
        ciphertext=ciphertext,
        parent_digest=if_match.strip('"') if if_match else None,
        resolves_conflict=resolves_conflict,
    )
    with resources.sessions.begin() as session:
        snapshot, is_new = store_upload(session, resources.settings, upload)
    if not is_new:
        response.status_code = 200
    return SnapshotMetadata.model_validate(snapshot)


@router.get(
    "/{revision}",
    response_class=Response,
    responses={
        200: {"description": "The ciphertext, as uploaded.", "content": BINARY_CONTENT},
        **describe_errors(ErrorCode.BACKUP_NOT_FOUND, ErrorCode.SNAPSHOT_NOT_FOUND),
    },
)
def download_snapshot(
    resources: AppResources,
    token_hash: TokenHash,
    revision: Annotated[int, Path(ge=1, le=MAX_POSTGRES_INTEGER)],
) -> Response:
    """Returns one retained snapshot."""
    with resources.sessions() as session:
        repository.require_backup(session, token_hash)
        ciphertext = repository.get_ciphertext(session, token_hash, revision)
    return Response(ciphertext, media_type=BINARY_MEDIA_TYPE, headers=NO_STORE_HEADERS)
