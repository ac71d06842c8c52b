import json

import pytest

from dropline.deliveries.models import Delivery
from tests.support.database import count_rows, update_subscription
from tests.support.problems import get_error_fields


async def post_batch(client, items, **headers):
    return await client.post("/deliveries/batch", json={"items": items}, headers=headers)


def get_statuses(response):
    return [result["status"] for result in response.json()["items"]]


async def test_invalid_items_do_not_stop_the_others(business, live_key_client):
    items = [
        business.build_delivery_body(reference="A-1"),
        business.build_delivery_body(customerPhone="1"),
        business.build_delivery_body(reference="A-1"),
        "not an object",
        business.build_delivery_body(),
    ]

    assert get_statuses(await post_batch(live_key_client, items)) == [201, 422, 409, 422, 201]


async def test_batch_creates_up_to_the_limit(runtime, business, live_key_client):
    await update_subscription(runtime, business, used_deliveries=98)

    response = await post_batch(live_key_client, [business.build_delivery_body()] * 3)

    assert get_statuses(response) == [201, 201, 402]


async def test_generated_reference_avoids_a_later_items_reference(business, live_key_client):
    items = [business.build_delivery_body(), business.build_delivery_body(reference="1001")]

    results = (await post_batch(live_key_client, items)).json()["items"]

    assert [result["delivery"]["reference"] for result in results] == ["1002", "1001"]


async def test_each_delivery_of_a_batch_has_its_own_change_time(business, test_key_client):
    response = await post_batch(test_key_client, [business.build_delivery_body()] * 150)

    assert len({result["delivery"]["updatedAt"] for result in response.json()["items"]}) == 150


async def test_repeated_batch_creates_nothing(runtime, business, test_key_client):
    items = [business.build_delivery_body()] * 150
    first = await post_batch(test_key_client, items, **{"Idempotency-Key": "batch-1"})

    repeat = await post_batch(test_key_client, items, **{"Idempotency-Key": "batch-1"})

    assert repeat.json() == first.json()
    assert await count_rows(runtime, Delivery) == 150


async def test_batch_above_1000_items_is_refused(business, live_key_client):
    response = await post_batch(live_key_client, [business.build_delivery_body()] * 1001)

    assert get_error_fields(response) == ["items"]
    assert "1000" in response.json()["detail"]


@pytest.mark.parametrize("fields", [{"\x00": 1}, {"\ud800": 1}, {"riderId": "\x00"}])
async def test_unstorable_character_fails_only_its_item(business, live_key_client, fields):
    items = [business.build_delivery_body(**fields), business.build_delivery_body()]
    headers = {"Content-Type": "application/json", "Idempotency-Key": "batch-1"}

    response = await live_key_client.post(
        "/deliveries/batch", content=json.dumps({"items": items}), headers=headers
    )

    assert get_statuses(response) == [422, 201]
