"""Writes openapi.json, or checks that it is up to date. Needs no database."""

import argparse
import json
import sys

from dev.databases import LOCAL_POSTGRES_URL, SERVER_DIRECTORY
from tillcast_server.app import create_app
from tillcast_server.settings import Settings

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    app = create_app(Settings(database_url=LOCAL_POSTGRES_URL))
    return json.dumps(app.openapi(), indent=2) + "\n"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true", help="exit with 1 if the file is stale")
    if not parser.parse_args().check:
        OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != render_openapi():
        sys.exit("openapi.json is stale. Run: poetry -C server run python -m dev.openapi")


if __name__ == "__main__":
    main()
