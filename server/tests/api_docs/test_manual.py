"""Runs the samples of docs/api.md."""

import pytest

from tests.support.docs import read_code_blocks


@pytest.fixture
async def output_lines(run_sample):
    return (await run_sample("curl", "".join(read_code_blocks("api.md", "sh")))).splitlines()


async def test_samples_create_find_step_poll_and_batch_deliveries(api_url, output_lines):
    tracking_url, *results = output_lines

    assert tracking_url.startswith(f'"{api_url}/')
    assert results == [
        '"assigned"',
        '"picked_up"',
        '"in_transit"',
        '"delivered"',
        '["delivered"]',
        '[201,"ORDER-2",null]',
        '[422,null,"validation_failed"]',
    ]
