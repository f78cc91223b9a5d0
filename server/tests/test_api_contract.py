"""Schemathesis generates valid and invalid requests from the committed openapi.json."""

import httpx2
import pytest
import schemathesis
from hypothesis import HealthCheck, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.openapi import OPENAPI_PATH, render_openapi
from dev.server_process import run_server
from tests.backup_client import BackupClient

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture(scope="module")
def live_http(database_url, tmp_path_factory):
    environment = {"DATABASE_URL": database_url, "NEW_BACKUPS_PER_DAY": "100000"}
    with (
        run_server(environment, tmp_path_factory.mktemp("server") / "server.log") as base_url,
        httpx2.Client(base_url=base_url) as http,
    ):
        yield http


def test_committed_document_is_up_to_date():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()


@schema.parametrize()
@seed(5)
@settings(
    max_examples=60, deadline=None, database=None, suppress_health_check=[HealthCheck.too_slow]
)
def test_generated_requests_get_documented_responses_and_no_5xx(case, live_http):
    # Each case has its own backup, so that it reaches the route and not an early 404.
    client = BackupClient(live_http)
    client.create_backup()
    if case.method == "GET":
        client.upload_chain([b"first"])

    response = case.call(base_url=str(live_http.base_url), headers=client.headers)

    case.validate_response(
        response,
        checks=[
            not_a_server_error,
            status_code_conformance,
            content_type_conformance,
            response_schema_conformance,
        ],
    )
