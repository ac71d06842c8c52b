import asyncio

from sqlalchemy import func, select

from dropline.api_keys.models import ApiRequestLog
from tests.support.api_keys import build_key_headers, create_api_key


async def list_requests(business):
    return (await business.owner.get("/api-requests")).raise_for_status().json()["items"]


async def get_last_used_at(business):
    return (await business.owner.get("/keys")).json()["items"][0]["lastUsedAt"]


async def test_entry_describes_the_request_without_its_query(business, anonymous_client):
    key = await create_api_key(business)

    response = await anonymous_client.get("/health?q=099555014", headers=build_key_headers(key))

    [entry] = await list_requests(business)
    assert (entry["method"], entry["path"], entry["statusCode"]) == ("GET", "/health", 200)
    assert (entry["keyPrefix"], entry["errorCode"]) == (key["prefix"], None)
    assert entry["requestId"] == response.headers["Request-Id"]


async def test_request_with_a_revoked_key_is_logged(business, anonymous_client):
    key = await create_api_key(business)
    await business.owner.delete(f"/keys/{key['id']}")

    await anonymous_client.get("/keys", headers=build_key_headers(key))

    [entry] = await list_requests(business)
    assert (entry["statusCode"], entry["errorCode"]) == (401, "api_key_revoked")


async def test_request_to_an_unknown_path_is_logged(business, live_key_client):
    await live_key_client.get("/unknown%00path")

    [entry] = await list_requests(business)
    assert (entry["path"], entry["errorCode"]) == ("/unknown%00path", "not_found")


async def test_request_of_a_member_is_not_logged(business):
    await business.owner.get("/keys")

    assert await list_requests(business) == []


async def test_log_of_another_partner_is_not_listed(other_business, live_key_client):
    await live_key_client.get("/health")

    assert await list_requests(other_business) == []


async def test_all_concurrent_requests_are_logged(business, live_key_client):
    await asyncio.gather(*(live_key_client.get("/health") for _ in range(50)))

    assert len(await list_requests(business)) == 50


async def test_last_use_is_written_once_a_minute(business, live_key_client, clock):
    last_uses = []
    for _ in range(3):
        await live_key_client.get("/health")
        last_uses.append(await get_last_used_at(business))
        clock.advance(seconds=30)

    assert last_uses == ["2027-03-10T15:00:00Z", "2027-03-10T15:00:00Z", "2027-03-10T15:01:00Z"]


async def test_purge_keeps_the_newest_200_entries(
    business, live_key_client, clock, runtime, run_job
):
    await live_key_client.get("/oldest")
    clock.advance(seconds=1)
    await asyncio.gather(*(live_key_client.get("/health") for _ in range(200)))

    await run_job("api_keys.purge_request_logs")

    async with runtime.begin() as uow:
        counts = select(ApiRequestLog.path, func.count()).group_by(ApiRequestLog.path)
        assert (await uow.session.execute(counts)).all() == [("/health", 200)]


async def test_purge_deletes_entries_after_30_days(business, live_key_client, clock, run_job):
    await live_key_client.get("/health")
    clock.advance(days=30, seconds=1)

    await run_job("api_keys.purge_request_logs")

    assert await list_requests(business) == []
