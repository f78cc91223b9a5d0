"""Moving-window limits on uploads per backup and on new backups per client address."""

import math
import time
from ipaddress import IPv6Address, IPv6Network, ip_address

from limits import RateLimitItem, RateLimitItemPerDay, RateLimitItemPerHour
from limits.storage import storage_from_string
from limits.strategies import MovingWindowRateLimiter

from tillcast_server.errors import ApiError, ErrorCode
from tillcast_server.settings import Settings

STORAGE_TIMEOUT_SECONDS = 5


class RateLimits:
    def __init__(self, settings: Settings) -> None:
        storage = storage_from_string(
            settings.rate_limit_storage_url,
            wrap_exceptions=True,
            socket_timeout=STORAGE_TIMEOUT_SECONDS,
        )
        self._limiter = MovingWindowRateLimiter(storage)
        self._upload_limit = RateLimitItemPerHour(settings.uploads_per_hour)
        self._new_backup_limit = RateLimitItemPerDay(settings.new_backups_per_day)

    def count_upload(self, token_hash: bytes) -> None:
        self._count_request(self._upload_limit, f"upload/{token_hash.hex()}")

    def count_new_backup(self, client_host: str) -> None:
        self._count_request(self._new_backup_limit, f"backup/{_get_client_key(client_host)}")

    def _count_request(self, limit: RateLimitItem, key: str) -> None:
        if self._limiter.hit(limit, key):
            return
        reset_time = self._limiter.get_window_stats(limit, key).reset_time
        retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The rate limit of {limit} is exceeded.",
            {"Retry-After": str(retry_after_seconds)},
        )


def _get_client_key(client_host: str) -> str:
    """Group IPv6 addresses by /64, since one subscriber controls that whole network."""
    try:
        address = ip_address(client_host)
    except ValueError:
        # A Unix socket has no peer address, and a proxy can forward any string.
        return client_host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return str(address)
