"""Configuration, read from environment variables of the same names in upper case."""

from typing import Annotated

from pydantic import PositiveInt, field_validator
from pydantic_settings import BaseSettings, NoDecode

MEBIBYTE = 1024**2
GIBIBYTE = 1024**3


class Settings(BaseSettings, hide_input_in_errors=True):
    database_url: str
    database_pool_size: PositiveInt = 10
    cors_origins: Annotated[list[str], NoDecode] = []
    max_upload_bytes: PositiveInt = 16 * MEBIBYTE
    backup_quota_bytes: PositiveInt = 320 * MEBIBYTE
    total_quota_bytes: PositiveInt = 10 * GIBIBYTE
    uploads_per_hour: PositiveInt = 30
    new_backups_per_day: PositiveInt = 10
    rate_limit_storage_url: str = "memory://"

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        if isinstance(value, str):
            return [origin.strip() for origin in value.split(",") if origin.strip()]
        return value
