import asyncio
import logging
from datetime import UTC, datetime

import httpx
import pytest
from sqlalchemy import text
from typer.testing import CliRunner

from dev.database import add_database_suffix, drop_database, prepare_database
from dev.settings import DevSettings
from dev.stand_ins import ManualClock, RecordingJobQueue
from dropline.cli import cli
from dropline.core.auth_policy import AuthPolicy
from dropline.core.database import Base
from dropline.core.destinations import DestinationPolicy
from dropline.core.logging import configure_logging
from dropline.core.runtime import Runtime
from dropline.main import create_app
from dropline.worker import JOBS
from tests.support.accounts import Accounts
from tests.support.api_keys import create_api_key
from tests.support.business import create_bearer_auth, create_business
from tests.support.webhooks import create_fake_resolver

START_TIME = datetime(2027, 3, 10, 15, 0, tzinfo=UTC)


@pytest.fixture(scope="session")
def settings(worker_id, tmp_path_factory):
    configure_logging(level=logging.WARNING)
    settings = DevSettings(
        database_url=add_database_suffix(DevSettings(), f"test_{worker_id}"),
        redis_key_prefix=f"dropline-test-{worker_id}:",
        public_url="https://dropline.test",
        storage_url=str(tmp_path_factory.mktemp("storage")),
    )
    drop_database(settings)
    prepare_database(settings)
    yield settings
    drop_database(settings)


@pytest.fixture(scope="session")
async def app(settings):
    runtime = Runtime(settings, job_queue=RecordingJobQueue())
    app = create_app(runtime)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def clock():
    return ManualClock(START_TIME)


@pytest.fixture
async def runtime(app, clock):
    """The application's runtime, on an empty database and with fresh stand-ins."""
    runtime = app.state.runtime
    runtime.clock = clock
    runtime.job_queue = RecordingJobQueue()
    runtime.auth_policy = AuthPolicy(bcrypt_rounds=4, min_response_seconds=0)
    runtime.destination_policy = DestinationPolicy(resolve_host=create_fake_resolver({}))
    yield runtime
    # Partners go first, since the audit trigger allows a DELETE only after theirs.
    table_names = ["partners", *(table.name for table in reversed(Base.metadata.sorted_tables))]
    async with runtime.engine.begin() as connection:
        await connection.execute(text(";".join(f"DELETE FROM {name}" for name in table_names)))


@pytest.fixture
def create_client(app, runtime):
    def create(auth=None):
        transport = httpx.ASGITransport(app)
        return httpx.AsyncClient(
            transport=transport, base_url=runtime.settings.public_url, auth=auth
        )

    return create


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def accounts(runtime, anonymous_client):
    return Accounts(runtime, anonymous_client)


@pytest.fixture
async def business(runtime, create_client):
    return await create_business(runtime, create_client, name="Test Kitchen")


@pytest.fixture
async def other_business(runtime, create_client):
    return await create_business(runtime, create_client, name="Other Shop")


@pytest.fixture
def create_key_client(create_client):
    async def create(business, env="live"):
        key = await create_api_key(business, env=env)
        return create_client(create_bearer_auth(lambda: key["secret"]))

    return create


@pytest.fixture
async def live_key_client(business, create_key_client):
    return await create_key_client(business, "live")


@pytest.fixture
async def test_key_client(business, create_key_client):
    return await create_key_client(business, "test")


@pytest.fixture
def run_job(runtime):
    async def run(name, *arguments):
        job = next(job for job in JOBS if job.name == name)
        await job.function(runtime, *arguments)

    return run


@pytest.fixture
def run_queued_jobs(runtime, run_job):
    async def run():
        while runtime.job_queue.requests:
            request = runtime.job_queue.requests.pop(0)
            await run_job(request.name, *request.arguments)

    return run


@pytest.fixture
def run_cli(settings, runtime, monkeypatch):
    monkeypatch.setattr("dropline.core.commands.Settings", lambda: settings)

    async def run(*arguments):
        # A command starts an event loop of its own.
        return await asyncio.to_thread(CliRunner().invoke, cli, list(map(str, arguments)))

    return run
