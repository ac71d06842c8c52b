import asyncio

import pytest


@pytest.fixture
async def tokens(accounts):
    return await accounts.create_account()


async def test_access_token_expires_after_15_minutes(accounts, tokens, clock):
    clock.advance(minutes=15)

    assert (await accounts.get_session(tokens)).status_code == 401


async def test_refresh_rotates_both_tokens(accounts, tokens, clock):
    clock.advance(minutes=15)

    rotated = (await accounts.refresh_tokens(tokens)).json()

    assert rotated["refreshToken"] != tokens["refreshToken"]
    assert (await accounts.get_session(rotated)).status_code == 200


async def test_refresh_can_be_repeated_for_30_seconds(accounts, tokens, clock):
    rotated = (await accounts.refresh_tokens(tokens)).json()
    clock.advance(seconds=30)

    repeated = (await accounts.refresh_tokens(tokens)).json()

    assert repeated["refreshToken"] == rotated["refreshToken"]


async def test_concurrent_refreshes_return_one_refresh_token(accounts, tokens):
    responses = await asyncio.gather(*(accounts.refresh_tokens(tokens) for _ in range(5)))

    assert len({response.json()["refreshToken"] for response in responses}) == 1


async def test_reuse_after_30_seconds_revokes_the_session(accounts, tokens, clock):
    rotated = (await accounts.refresh_tokens(tokens)).json()
    clock.advance(seconds=31)

    assert (await accounts.refresh_tokens(tokens)).status_code == 401
    assert (await accounts.refresh_tokens(rotated)).status_code == 401


async def test_refresh_token_expires_after_60_idle_days(accounts, tokens, clock):
    clock.advance(days=60)

    assert (await accounts.refresh_tokens(tokens)).status_code == 401


async def test_tokens_are_not_interchangeable(accounts, tokens):
    swapped = {"accessToken": tokens["refreshToken"], "refreshToken": tokens["accessToken"]}

    assert (await accounts.get_session(swapped)).status_code == 401
    assert (await accounts.refresh_tokens(swapped)).status_code == 401


async def test_logout_revokes_only_its_own_session(accounts, tokens):
    other_device = (await accounts.log_in()).json()

    await accounts.post("logout", refreshToken=tokens["refreshToken"])

    assert (await accounts.refresh_tokens(tokens)).status_code == 401
    assert (await accounts.refresh_tokens(other_device)).status_code == 200


async def test_logout_can_be_repeated(accounts, tokens):
    await accounts.post("logout", refreshToken=tokens["refreshToken"])

    response = await accounts.post("logout", refreshToken=tokens["refreshToken"])

    assert response.status_code == 204
