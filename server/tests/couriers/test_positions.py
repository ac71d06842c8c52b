import asyncio
from datetime import timedelta

import pytest


async def get_rider_latitude(business):
    return (await business.owner.get("/riders")).json()["items"][0]["lastLat"]


async def test_position_appears_on_the_riders_delivery(business, rider):
    delivery = await business.create_delivery("in_transit")

    await rider.post_position(lat=-34.91, lng=-56.16)

    position = (await business.get_delivery(delivery))["courierPosition"]
    assert (position["lat"], position["lng"]) == (-34.91, -56.16)


@pytest.fixture(params=["origin", "future"])
def implausible_fields(request, clock):
    if request.param == "origin":
        return {"lat": 0, "lng": 0}
    return {"recordedAt": (clock.now() + timedelta(minutes=1)).isoformat()}


async def test_implausible_position_is_ignored(business, rider, implausible_fields):
    response = await rider.post_position(**implausible_fields)

    assert response.json() == {"isStored": False}
    assert await get_rider_latitude(business) is None


async def test_implausible_position_does_not_block_the_next(business, rider, implausible_fields):
    await rider.post_position(**implausible_fields)

    await rider.post_position(lat=-34.9)

    assert await get_rider_latitude(business) == -34.9


async def test_slightly_fast_device_clock_does_not_block_the_next_position(business, rider, clock):
    await rider.post_position(recordedAt=(clock.now() + timedelta(seconds=4)).isoformat())

    clock.advance(seconds=1)
    await rider.post_position(lat=-34.9)

    assert await get_rider_latitude(business) == -34.9


async def test_older_position_never_replaces_a_newer_one(business, rider, clock):
    def post_position(age_seconds):
        recorded_at = clock.now() - timedelta(seconds=age_seconds)
        return rider.post_position(lat=-34 - age_seconds, recordedAt=recorded_at.isoformat())

    await asyncio.gather(*map(post_position, range(8)))

    assert await get_rider_latitude(business) == -34


async def test_latitude_out_of_range_is_refused(rider):
    response = await rider.post_position(lat=91)

    assert response.json()["errors"][0]["field"] == "lat"


async def test_partner_stops_seeing_a_courier_once_the_job_ends(business, add_courier, create_job):
    courier = await add_courier()
    job = await create_job()

    await courier.advance_stop(job, "delivered")

    assert job["courierPosition"] is not None
    assert (await business.get_delivery(job))["courierPosition"] is None
