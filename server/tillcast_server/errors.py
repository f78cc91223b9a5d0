"""The API's error codes and the exception that carries one."""

from enum import StrEnum


class ErrorCode(StrEnum):
    INVALID_TOKEN = "invalid_token"
    BACKUP_NOT_FOUND = "backup_not_found"
    SNAPSHOT_NOT_FOUND = "snapshot_not_found"
    STALE_PARENT = "stale_parent"
    INVALID_REQUEST = "invalid_request"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    BACKUP_QUOTA_EXCEEDED = "backup_quota_exceeded"
    TOTAL_QUOTA_EXCEEDED = "total_quota_exceeded"


STATUS_BY_CODE = {
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.BACKUP_NOT_FOUND: 404,
    ErrorCode.SNAPSHOT_NOT_FOUND: 404,
    ErrorCode.STALE_PARENT: 412,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.BACKUP_QUOTA_EXCEEDED: 507,
    ErrorCode.TOTAL_QUOTA_EXCEEDED: 507,
}


class ApiError(Exception):
    def __init__(self, code: ErrorCode, detail: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.headers = headers or {}
