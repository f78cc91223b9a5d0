from fastapi import APIRouter
from sqlalchemy import select

from tillcast_server.dependencies import AppResources
from tillcast_server.error_responses import describe_errors
from tillcast_server.errors import ErrorCode
from tillcast_server.schemas import Health

router = APIRouter(tags=["health"])


@router.get("/health", responses=describe_errors(ErrorCode.SERVICE_UNAVAILABLE))
def get_health(resources: AppResources) -> Health:
    """Succeeds when the database answers a query."""
    with resources.sessions() as session:
        session.execute(select(1))
    return Health(status="ok")
