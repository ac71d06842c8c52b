from functools import partial

import pytest

from tests.support.billing import finish_platform_delivery


@pytest.fixture
def read_insights(read_analytics):
    return partial(read_analytics, path="/analytics/insights")


async def test_hours_are_local(business, clock, read_insights):
    await business.create_delivery()
    clock.advance(hours=8)
    await business.create_delivery()

    hours = (await read_insights())["hours"]

    assert [item["hour"] for item in hours if item["totalCount"]] == [12, 20]


async def test_the_most_frequent_failure_reason_is_first(business, read_insights):
    for reason in ("damaged", "wrong_address", "wrong_address"):
        delivery = await business.create_delivery("in_transit")
        await business.post_status(delivery, "failed", failReason=reason)

    assert (await read_insights())["failReasons"] == [
        {"reason": "wrong_address", "failedCount": 2},
        {"reason": "damaged", "failedCount": 1},
    ]


async def test_riders_are_named_and_couriers_are_one_group(runtime, business, read_insights):
    await business.create_delivery("delivered")
    await business.create_delivery("failed")
    await business.create_delivery()
    for _ in range(2):
        await finish_platform_delivery(runtime, business)

    insights = await read_insights()

    riders = [
        (item["name"], item["totalCount"], item["successRate"]) for item in insights["riders"]
    ]
    assert riders == [("Test Rider", 2, 0.5)]
    assert insights["platformCouriers"]["completedCount"] == 2


async def test_a_location_counts_the_deliveries_of_every_fleet(runtime, business, read_insights):
    await business.create_delivery("delivered")
    await business.create_delivery()
    await finish_platform_delivery(runtime, business)

    [location] = (await read_insights())["locations"]

    assert (location["name"], location["totalCount"]) == ("Main kitchen", 3)


async def test_a_deleted_rider_keeps_their_results(business, read_insights):
    await business.create_delivery("delivered")
    (await business.owner.delete(f"/riders/{business.rider.id}")).raise_for_status()

    assert [item["name"] for item in (await read_insights())["riders"]] == ["Test Rider"]


async def test_a_long_range_is_cut_to_its_last_31_days(business, clock, read_insights):
    await business.create_delivery()
    clock.advance(days=1)
    await business.create_delivery()

    insights = await read_insights("2027-01-01", "2027-04-10")

    assert (insights["from"], insights["locations"][0]["totalCount"]) == ("2027-03-11", 1)
