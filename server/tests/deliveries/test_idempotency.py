import asyncio

from dropline.deliveries.models import Delivery, IdempotencyRecord
from tests.support.database import count_rows, update_subscription
from tests.support.problems import get_status_and_code

HEADERS = {"Idempotency-Key": "order-1"}


async def post_with_key(business, client=None, **fields):
    body = business.build_delivery_body(**fields)
    return await (client or business.dispatcher).post("/deliveries", json=body, headers=HEADERS)


async def test_repeat_returns_the_first_result(business):
    first, repeat = await post_with_key(business), await post_with_key(business)

    assert (repeat.status_code, repeat.json()) == (201, first.json())
    assert repeat.headers["Idempotent-Replayed"] == "true"


async def test_repeat_succeeds_at_the_plan_limit(runtime, business):
    await update_subscription(runtime, business, used_deliveries=99)
    await post_with_key(business)

    assert (await post_with_key(business)).status_code == 201


async def test_simultaneous_requests_create_one_delivery(business):
    responses = await asyncio.gather(*(post_with_key(business) for _ in range(8)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_simultaneous_requests_of_two_callers_create_one_delivery(business, live_key_client):
    clients = [business.owner, business.dispatcher, live_key_client]

    responses = await asyncio.gather(*(post_with_key(business, client) for client in clients))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_changed_body_answers_409(business):
    await post_with_key(business)

    response = await post_with_key(business, customerName="Someone Else")

    assert get_status_and_code(response) == (409, "idempotency_conflict")


async def test_refused_request_leaves_the_key_unused(business):
    await post_with_key(business, dropLat=0)

    assert (await post_with_key(business)).status_code == 201


async def test_key_can_be_reused_after_24_hours(business, clock):
    first = await post_with_key(business)
    clock.advance(hours=24)

    assert (await post_with_key(business)).json()["id"] != first.json()["id"]


async def test_keys_are_scoped_by_environment(runtime, business, live_key_client, test_key_client):
    await post_with_key(business, live_key_client)
    await post_with_key(business, test_key_client)

    assert await count_rows(runtime, Delivery) == 2


async def test_keys_are_scoped_by_partner(business, other_business):
    await post_with_key(other_business)

    assert (await post_with_key(business)).status_code == 201


async def test_purge_removes_expired_records(runtime, business, clock, run_job):
    await post_with_key(business)
    clock.advance(hours=24)

    await run_job("deliveries.purge_idempotency_records")

    assert await count_rows(runtime, IdempotencyRecord) == 0
