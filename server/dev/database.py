"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql

from dev.settings import SERVER_DIRECTORY
from dropline.core.settings import DatabaseSettings


def add_database_suffix(settings: DatabaseSettings, suffix: str) -> str:
    """Return the URL of a sibling database on the same server."""
    url = settings.sqlalchemy_url.set(drivername="postgresql")
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def prepare_database(settings: DatabaseSettings) -> None:
    """Create the database if it is missing, and migrate it."""
    name = str(settings.sqlalchemy_url.database)
    with _connect_to_server(settings) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"settings": settings})
    command.upgrade(config, "head")


def drop_database(settings: DatabaseSettings) -> None:
    name = sql.Identifier(str(settings.sqlalchemy_url.database))
    with _connect_to_server(settings) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def _connect_to_server(settings: DatabaseSettings) -> psycopg.Connection:
    url = settings.sqlalchemy_url.set(drivername="postgresql", database="postgres")
    return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True)
