"""Maps exceptions to HTTP responses, and declares those responses in OpenAPI."""

import logging
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, PlainTextResponse
from limits.errors import StorageError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from tillcast_server.errors import STATUS_BY_CODE, ApiError, ErrorCode
from tillcast_server.schemas import ErrorBody

logger = logging.getLogger(__name__)

NO_STORE_HEADERS = {"Cache-Control": "no-store"}


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument from the error codes that it can return."""
    responses: dict[int | str, dict[str, Any]] = {}
    for status in sorted({STATUS_BY_CODE[code] for code in codes}):
        names = [f"`{code}`" for code in codes if STATUS_BY_CODE[code] == status]
        responses[status] = {"model": ErrorBody, "description": " or ".join(names)}
    if ErrorCode.RATE_LIMITED in codes:
        responses[429]["headers"] = {
            "Retry-After": {
                "description": "Seconds until the limit admits another request.",
                "required": True,
                "schema": {"type": "integer"},
            }
        }
    return responses


def render_error(error: ApiError) -> Response:
    return JSONResponse(
        ErrorBody(code=error.code, detail=error.detail).model_dump(),
        status_code=STATUS_BY_CODE[error.code],
        headers=NO_STORE_HEADERS | error.headers,
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        detail = "; ".join(f"{item['loc'][-1]}: {item['msg']}" for item in error.errors())
        return render_error(ApiError(ErrorCode.INVALID_REQUEST, detail))

    @app.exception_handler(413)
    async def handle_oversized_body(_request: Request, error: HTTPException) -> Response:
        # RequestBodyLimitMiddleware sends plain text for an oversized Content-Length but raises
        # for an oversized chunked body. This gives both cases the same response.
        return PlainTextResponse(error.detail, status_code=413)

    @app.exception_handler(DBAPIError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(StorageError)
    async def handle_unavailable_storage(_request: Request, error: Exception) -> Response:
        # Only the first line is logged: PostgreSQL's DETAIL line can quote a row's ciphertext.
        logger.error("Storage failed: %s", str(error).partition("\n")[0])
        return render_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Storage is unavailable."))
