from tillcast_server.settings import Settings

ORIGIN = "http://localhost:8081"
PREFLIGHT_HEADERS = {
    "Origin": ORIGIN,
    "Access-Control-Request-Method": "POST",
    "Access-Control-Request-Headers": "authorization, content-type, if-match",
}


def test_cors_is_off_by_default(http):
    response = http.options("/v1/backup/snapshots", headers=PREFLIGHT_HEADERS)

    assert "Access-Control-Allow-Origin" not in response.headers


def test_configured_origin_may_send_the_upload_headers(create_http):
    http = create_http(cors_origins=[ORIGIN])

    response = http.options("/v1/backup/snapshots", headers=PREFLIGHT_HEADERS)

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (200, ORIGIN)


def test_other_origin_is_refused(create_http):
    http = create_http(cors_origins=["https://tillcast.example"])

    assert http.options("/v1/backup/snapshots", headers=PREFLIGHT_HEADERS).status_code == 400


def test_configured_origin_may_read_413_and_retry_after(create_client):
    client = create_client(cors_origins=[ORIGIN], max_upload_bytes=1, uploads_per_hour=1)
    client.headers["Origin"] = ORIGIN

    oversized, rate_limited = client.upload_snapshot(b"12"), client.upload_snapshot(b"1")

    assert (oversized.status_code, rate_limited.status_code) == (413, 429)
    assert oversized.headers["Access-Control-Allow-Origin"] == ORIGIN
    assert rate_limited.headers["Access-Control-Expose-Headers"] == "Retry-After"


def test_origins_variable_is_comma_separated(monkeypatch, database_url):
    monkeypatch.setenv("CORS_ORIGINS", f"{ORIGIN}, https://tillcast.example")

    assert Settings(database_url=database_url).cors_origins == [ORIGIN, "https://tillcast.example"]
