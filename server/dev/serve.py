"""Creates the development database if it is missing, migrates it and serves the API."""

import sys

import uvicorn
from pydantic_settings import BaseSettings
from sqlalchemy.exc import DBAPIError

from dev.databases import (
    LOCAL_POSTGRES_URL,
    create_database_if_missing,
    migrate_database,
    replace_database_name,
)
from tillcast_server.app import create_app
from tillcast_server.settings import Settings


class DevelopmentSettings(BaseSettings):
    database_url: str = f"{LOCAL_POSTGRES_URL}/tillcast_dev"
    database_name: str | None = None
    server_host: str = "127.0.0.1"
    server_port: int = 8000


def main() -> None:
    development = DevelopmentSettings()
    database_url = development.database_url
    if development.database_name:
        database_url = replace_database_name(database_url, development.database_name)

    try:
        create_database_if_missing(database_url)
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"PostgreSQL is unavailable, so the backup server did not start: {reason}")
    migrate_database(database_url)

    app = create_app(Settings(database_url=database_url))
    uvicorn.run(app, host=development.server_host, port=development.server_port)


if __name__ == "__main__":
    main()
