import pytest

from tests.routes.examples import create_examples


@pytest.fixture
async def examples(runtime, business, run_queued_jobs):
    return await create_examples(runtime, business, run_queued_jobs)
