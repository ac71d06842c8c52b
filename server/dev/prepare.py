"""Checks the services, then creates, migrates and seeds the development database."""

import asyncio
import sys

import psycopg
import redis
import typer
from sqlalchemy import select

from dev.database import drop_database, prepare_database
from dev.seed import seed_demo
from dev.settings import DEMO_ADDRESSES_PATH, DevSettings, create_dev_runtime
from dev.stand_ins import RecordingJobQueue
from dropline.geo.importing.service import import_address_file
from dropline.partners.models import Partner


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
    asyncio.run(seed_empty_database(settings, includes_demo=demo))


async def seed_empty_database(settings: DevSettings, *, includes_demo: bool) -> None:
    runtime = create_dev_runtime(settings)
    runtime.job_queue = RecordingJobQueue()
    async with runtime.begin() as uow:
        is_empty = not await uow.session.scalar(select(Partner.id).limit(1))
    try:
        if is_empty:
            print(
                "Seeding the database. This happens once and takes about half a minute.", flush=True
            )
            async with runtime.begin() as uow:
                await import_address_file(uow, DEMO_ADDRESSES_PATH)
        if is_empty and includes_demo:
            await seed_demo(runtime)
    except BaseException:
        # The next start would take a half-seeded database for a seeded one.
        drop_database(settings)
        raise
    finally:
        await runtime.close()


if __name__ == "__main__":
    typer.run(main)
