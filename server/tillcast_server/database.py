"""The PostgreSQL engine."""

from sqlalchemy import URL, Engine, create_engine, make_url

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10


def create_database_engine(database_url: str | URL, pool_size: int = 1) -> Engine:
    """Create a psycopg 3 engine. It opens no connection until first use."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # Statement parameters include ciphertext, which must not reach a logged exception.
        hide_parameters=True,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
    )
