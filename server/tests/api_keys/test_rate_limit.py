import pytest

from dropline.api_keys.rate_limit import MAX_REQUESTS_PER_SECOND, RateLimiter
from dropline.core.crypto import hash_token
from dropline.core.runtime import Runtime
from tests.support.api_keys import build_key_headers, create_api_key


@pytest.fixture
async def headers_one_below_limit(app, business):
    key = await create_api_key(business)
    for _ in range(MAX_REQUESTS_PER_SECOND - 1):
        await app.state.rate_limiter.allow_request(hash_token(key["secret"]))
    return build_key_headers(key)


@pytest.fixture
async def headers_at_limit(anonymous_client, headers_one_below_limit):
    (await anonymous_client.get("/health", headers=headers_one_below_limit)).raise_for_status()
    return headers_one_below_limit


async def test_request_past_the_limit_answers_429(anonymous_client, headers_at_limit):
    response = await anonymous_client.get("/health", headers=headers_at_limit)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "1"
    assert response.headers["Request-Id"].startswith("req_")


async def test_limit_resets_in_the_next_second(anonymous_client, headers_at_limit, clock):
    clock.advance(seconds=1)

    assert (await anonymous_client.get("/health", headers=headers_at_limit)).status_code == 200


@pytest.mark.usefixtures("headers_at_limit")
async def test_each_key_has_its_own_limit(live_key_client):
    assert (await live_key_client.get("/health")).status_code == 200


async def test_requests_are_allowed_while_redis_is_down(settings, tmp_path):
    redis_url = f"unix://{tmp_path}/missing.sock"
    limiter = RateLimiter(Runtime(settings.model_copy(update={"redis_url": redis_url})))

    results = [await limiter.allow_request("hash") for _ in range(MAX_REQUESTS_PER_SECOND + 1)]

    assert all(results)
