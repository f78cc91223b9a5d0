"""The application factory: `uvicorn --factory tillcast_server.app:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, FastAPI
from pydantic.alias_generators import to_camel
from sqlalchemy.orm import sessionmaker
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.cors import CORSMiddleware

from tillcast_server.database import create_database_engine
from tillcast_server.dependencies import Resources, disable_caching
from tillcast_server.error_responses import add_error_handlers
from tillcast_server.rate_limits import RateLimits
from tillcast_server.routes import backup, health, snapshots
from tillcast_server.settings import Settings


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    engine = create_database_engine(settings.database_url, settings.database_pool_size)

    @asynccontextmanager
    async def dispose_engine_on_shutdown(_app: FastAPI) -> AsyncIterator[None]:
        yield
        engine.dispose()

    app = FastAPI(
        title="Tillcast backup API",
        version="1.0.0",
        lifespan=dispose_engine_on_shutdown,
        dependencies=[Depends(disable_caching)],
        generate_unique_id_function=lambda route: to_camel(route.name),
        # Swagger UI would load its scripts from a third-party CDN.
        docs=None,
    )
    app.state.resources = Resources(
        settings=settings,
        sessions=sessionmaker(engine, expire_on_commit=False),
        rate_limits=RateLimits(settings),
    )
    app.include_router(backup.router)
    app.include_router(snapshots.router)
    app.include_router(health.router)
    add_error_handlers(app)

    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=settings.max_upload_bytes)
    if settings.cors_origins:
        # Added last to be outermost, so that a 413 response also carries the CORS headers.
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["GET", "PUT", "POST", "DELETE"],
            allow_headers=["Authorization", "Content-Type", "If-Match"],
            expose_headers=["Retry-After"],
        )
    return app
