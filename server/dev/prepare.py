"""Checks the services, then creates, migrates and seeds the development database."""

import sys

import psycopg
import redis
import typer

from dev.database import drop_database, prepare_database
from dev.settings import DevSettings


def main(reset: bool = False, demo: bool = True) -> None:
    settings = DevSettings()
    try:
        redis.Redis.from_url(settings.redis_url).ping()
        if reset:
            drop_database(settings)
        prepare_database(settings)
    except redis.RedisError as error:
        sys.exit(f"Redis is not available; start it or set REDIS_URL ({error})")
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not available; start it or set DATABASE_URL ({cause})")


if __name__ == "__main__":
    typer.run(main)
