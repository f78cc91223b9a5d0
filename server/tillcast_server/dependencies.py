"""Request dependencies: shared resources, authentication, rate limits and the upload body."""

import hashlib
import re
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session, sessionmaker
from starlette.requests import ClientDisconnect

from tillcast_server import repository
from tillcast_server.error_responses import NO_STORE_HEADERS
from tillcast_server.errors import ApiError, ErrorCode
from tillcast_server.rate_limits import RateLimits
from tillcast_server.settings import Settings

TOKEN_PATTERN = re.compile("[0-9a-fA-F]{64}")

bearer_scheme = HTTPBearer(
    scheme_name="BackupToken",
    description="64 hex characters, derived on the phone from the recovery code.",
    auto_error=False,
)


@dataclass(frozen=True)
class Resources:
    """Shared by all requests. Routes open their own transactions, to commit before responding."""

    settings: Settings
    sessions: sessionmaker[Session]
    rate_limits: RateLimits


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


async def get_token_hash(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> bytes:
    if credentials is None or not TOKEN_PATTERN.fullmatch(credentials.credentials):
        raise ApiError(
            ErrorCode.INVALID_TOKEN,
            "Authorization must be 'Bearer' followed by 64 hex characters.",
            {"WWW-Authenticate": "Bearer"},
        )
    return hashlib.sha256(bytes.fromhex(credentials.credentials)).digest()


AppResources = Annotated[Resources, Depends(get_resources)]
TokenHash = Annotated[bytes, Depends(get_token_hash)]


async def disable_caching(response: Response) -> None:
    response.headers.update(NO_STORE_HEADERS)


def limit_new_backups(request: Request, resources: AppResources, token_hash: TokenHash) -> None:
    with resources.sessions() as session:
        backup_exists = repository.has_backup(session, token_hash)
    if not backup_exists:
        resources.rate_limits.count_new_backup(request.client.host if request.client else "")


def limit_uploads(resources: AppResources, token_hash: TokenHash) -> None:
    """Runs before the body is read, so an unknown or rate-limited token buffers nothing."""
    with resources.sessions() as session:
        repository.require_backup(session, token_hash)
    resources.rate_limits.count_upload(token_hash)


async def read_ciphertext(request: Request) -> bytes:
    try:
        ciphertext = await request.body()
    except ClientDisconnect as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "The request body is incomplete.") from error
    if not ciphertext:
        raise ApiError(ErrorCode.INVALID_REQUEST, "The request body is empty.")
    return ciphertext


Ciphertext = Annotated[bytes, Depends(read_ciphertext)]
