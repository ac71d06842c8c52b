import asyncio
import random
from collections import Counter

import pytest

from dropline.billing.models import Subscription
from dropline.deliveries import group_commit
from dropline.deliveries.models import Delivery
from tests.support.database import count_rows, read_rows, update_partner, update_subscription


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


async def test_concurrent_mix_of_all_writes_never_deadlocks(
    runtime, business, live_key_client, run_job
):
    await update_subscription(runtime, business, monthly_delivery_limit=10_000)
    await update_partner(runtime, business, auto_assign_riders=True)
    generator = random.Random(1)
    owner, key = business.owner, live_key_client
    rider_ids = [
        (await owner.post("/riders", json={"name": name, "phone": "099000002"})).json()["id"]
        for name in "ABC"
    ]
    ids = [(await business.create_delivery(mode="hybrid"))["id"] for _ in range(12)]

    def pick_path(action=""):
        return f"/deliveries/{generator.choice(ids)}{action}"

    def pick_rider():
        return {"riderId": generator.choice(rider_ids)}

    def build_body():
        return business.build_delivery_body(**pick_rider())

    def build_bulk_body(action):
        return {"action": action, "deliveryIds": generator.sample(ids, 3), **pick_rider()}

    writes = [
        lambda: owner.post("/deliveries", json=build_body()),
        lambda: key.post("/deliveries", json=build_body(), headers={"Idempotency-Key": "same"}),
        lambda: key.post("/deliveries/batch", json={"items": [build_body() for _ in range(3)]}),
        lambda: key.patch(
            pick_path(), json={"reference": f"R{generator.random()}", **pick_rider()}
        ),
        lambda: owner.post(pick_path("/assign"), json=pick_rider()),
        lambda: owner.post(pick_path("/handoff")),
        lambda: owner.post(pick_path("/take-back")),
        lambda: owner.post("/deliveries/bulk-actions", json=build_bulk_body("assign")),
        lambda: owner.post(pick_path("/status"), json={"status": "picked_up"}),
        lambda: owner.post(pick_path("/status"), json={"status": "in_transit"}),
        lambda: owner.post(pick_path("/status"), json={"status": "failed", "failReason": "other"}),
        lambda: owner.patch(f"/riders/{generator.choice(rider_ids)}", json={"name": "Renamed"}),
        lambda: owner.delete(f"/riders/{generator.choice(rider_ids)}"),
        lambda: owner.patch(f"/locations/{business.location.id}", json={"label": "Renamed"}),
        lambda: owner.delete(f"/locations/{business.location.id}"),
    ]

    responses = await asyncio.gather(*(generator.choice(writes)() for _ in range(300)))

    # PostgreSQL ends a deadlock by failing one transaction, which the API answers with a 503.
    assert [response.text for response in responses if response.status_code >= 500] == []
    [subscription] = await read_rows(runtime, Subscription)
    assert subscription.used_deliveries == await count_rows(runtime, Delivery)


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
