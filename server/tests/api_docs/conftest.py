import sys

import pytest

from tests.support.api_keys import create_api_key
from tests.support.live_server import run_program, serve_app

COMMANDS = {
    "curl": ["sh", "-e"],
    "JavaScript": ["node", "--input-type=module"],
    "Python": [sys.executable],
}


@pytest.fixture
async def api_url(app, runtime, monkeypatch):
    async with serve_app(app) as url:
        monkeypatch.setattr(runtime.settings, "public_url", url)
        yield url


@pytest.fixture
async def run_sample(business, api_url):
    key = await create_api_key(business, env="test")

    async def run(language, source, **variables):
        variables = {"DROPLINE_API_KEY": key["secret"], "DROPLINE_URL": api_url, **variables}
        return await run_program(COMMANDS[language], source=source, variables=variables)

    return run
