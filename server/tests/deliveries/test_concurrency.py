import asyncio
from collections import Counter

import pytest

from dropline.deliveries import group_commit
from dropline.deliveries.models import Delivery
from tests.support.database import count_rows


async def test_200_concurrent_creates_at_a_limit_of_100_give_exactly_100(runtime, business):
    responses = await asyncio.gather(*(business.post_delivery() for _ in range(200)))

    assert Counter(response.status_code for response in responses) == {201: 100, 402: 100}
    assert await count_rows(runtime, Delivery) == 100


async def test_concurrent_creates_with_one_reference_give_one_delivery(business):
    responses = await asyncio.gather(*(business.post_delivery(reference="A-1") for _ in range(10)))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 9}


@pytest.mark.parametrize(
    ("path", "body"),
    [("status", {"status": "cancelled"}), ("handoff", None)],
    ids=["cancel", "handoff"],
)
async def test_action_racing_a_pick_up_has_exactly_one_winner(business, path, body):
    for _ in range(15):
        delivery = await business.create_delivery("assigned", mode="hybrid")

        responses = await asyncio.gather(
            business.owner.post(f"/deliveries/{delivery['id']}/{path}", json=body),
            business.post_status(delivery, "picked_up"),
        )

        assert sorted(response.status_code for response in responses) == [200, 409]


async def test_refused_create_does_not_affect_concurrent_ones(business):
    responses = await asyncio.gather(
        *(business.post_delivery(dropLat=0 if index == 3 else -34.9) for index in range(6))
    )

    assert [response.status_code for response in responses] == [201, 201, 201, 422, 201, 201]


async def test_each_concurrent_create_receives_its_own_delivery(business):
    names = [f"Customer {index}" for index in range(20)]

    responses = await asyncio.gather(*(business.post_delivery(customerName=name) for name in names))

    assert [response.json()["customerName"] for response in responses] == names


async def test_no_create_is_acknowledged_when_its_transaction_fails(runtime, business, monkeypatch):
    async def raise_error(*arguments):
        raise RuntimeError("failure before commit")

    monkeypatch.setattr(group_commit, "store_responses", raise_error)

    responses = await asyncio.gather(*(business.post_delivery() for _ in range(5)))

    assert {response.status_code for response in responses} == {500}
    assert await count_rows(runtime, Delivery) == 0
