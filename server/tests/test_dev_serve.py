import os
import subprocess
import sys

import httpx2
from sqlalchemy import make_url, text

from dev.databases import SERVER_DIRECTORY, open_maintenance_connection
from dev.server_process import run_server
from tests.backup_client import BackupClient


def test_missing_database_is_created_migrated_and_served(database_url, tmp_path):
    database_name = f"{make_url(database_url).database}_dev"
    environment = {"DATABASE_URL": database_url, "DATABASE_NAME": database_name}
    try:
        with (
            run_server(environment, tmp_path / "server.log", ["-m", "dev.serve"]) as base_url,
            httpx2.Client(base_url=base_url) as http,
        ):
            assert BackupClient(http).create_backup().status_code == 201
    finally:
        with open_maintenance_connection(database_url) as connection:
            connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))


def test_unreachable_postgres_is_reported_in_one_line(closed_port):
    result = subprocess.run(
        [sys.executable, "-m", "dev.serve"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": f"postgresql://127.0.0.1:{closed_port}/tillcast"},
        capture_output=True,
        text=True,
        timeout=30,
    )

    [line] = (result.stdout + result.stderr).splitlines()
    assert line.startswith("PostgreSQL is unavailable")
    assert result.returncode == 1
