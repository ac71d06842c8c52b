from datetime import UTC, datetime
from decimal import Decimal

import pytest

from tests.support.billing import finish_platform_delivery
from tests.support.business import create_business


async def test_the_success_rate_excludes_cancelled_deliveries(business, read_analytics):
    for status in ["delivered"] * 8 + ["failed"] * 2 + ["cancelled"] * 3:
        await business.create_delivery(status)

    summary = await read_analytics()

    assert (summary["totalCount"], summary["completedCount"]) == (13, 8)
    assert summary["successRate"] == 0.8


async def test_a_rate_without_a_denominator_is_null(business, read_analytics):
    await business.create_delivery("cancelled")

    summary = await read_analytics()

    names = ("successRate", "onTimeRate", "averageDeliverySeconds")
    assert [summary[name] for name in names] == [None, None, None]


async def test_a_delivery_is_on_time_at_its_eta_and_late_after_it(business, clock, read_analytics):
    on_time, late = [await business.create_delivery("in_transit") for _ in range(2)]
    clock.current_time = datetime.fromisoformat(on_time["etaAt"])
    await business.post_status(on_time, "delivered")
    clock.advance(seconds=1)
    await business.post_status(late, "delivered")

    assert (await read_analytics())["onTimeRate"] == 0.5


@pytest.mark.parametrize(
    ("fields", "expected_minutes"), [({}, 140), ({"scheduledAt": "2027-03-10T17:30:00Z"}, 20)]
)
async def test_delivery_time_runs_from_creation_or_from_a_scheduled_pickup(
    business, clock, read_analytics, fields, expected_minutes
):
    delivery = await business.create_delivery("assigned", **fields)
    clock.advance(minutes=120)
    await business.post_status(delivery, "picked_up")
    await business.post_status(delivery, "in_transit")
    clock.advance(minutes=20)
    await business.post_status(delivery, "delivered")

    assert (await read_analytics())["averageDeliverySeconds"] == expected_minutes * 60


async def test_spend_adds_the_final_fees(runtime, business, read_analytics):
    finished = [
        await finish_platform_delivery(runtime, business, status)
        for status in ("delivered", "failed")
    ]
    await business.create_delivery(mode="platform")

    expected = sum(Decimal(delivery["feeFinal"]) for delivery in finished)
    assert Decimal((await read_analytics())["spend"]) == expected


async def test_breakdowns_count_each_mode_and_source(business, live_key_client, read_analytics):
    await business.create_delivery(mode="hybrid")
    await business.create_delivery(mode="hybrid")
    await live_key_client.post("/deliveries", json=business.build_delivery_body(mode="self"))

    summary = await read_analytics()

    modes = {item["mode"]: item["totalCount"] for item in summary["byMode"]}
    sources = {item["source"]: item["totalCount"] for item in summary["bySource"]}
    assert (modes, sources) == ({"self": 1, "platform": 0, "hybrid": 2}, {"app": 2, "api": 1})


async def test_test_deliveries_and_other_partners_do_not_count(
    business, other_business, test_key_client, read_analytics
):
    await other_business.create_delivery()
    await test_key_client.post("/deliveries", json=business.build_delivery_body())

    assert (await read_analytics())["totalCount"] == 0


async def test_a_delivery_created_at_00_10_in_kolkata_counts_on_that_day(
    runtime, create_client, clock, read_analytics
):
    shop = await create_business(runtime, create_client, name="Chai", time_zone="Asia/Kolkata")
    clock.current_time = datetime(2027, 3, 10, 18, 40, tzinfo=UTC)
    await shop.create_delivery()

    series = (await read_analytics("2027-03-10", "2027-03-11", reader=shop))["series"]

    assert [(point["startsAt"], point["totalCount"]) for point in series] == [
        ("2027-03-10T00:00:00+05:30", 0),
        ("2027-03-11T00:00:00+05:30", 1),
    ]


async def test_a_delivery_counts_on_its_day_of_creation(business, clock, read_analytics):
    delivery = await business.create_delivery("in_transit")
    clock.advance(days=1)
    await business.post_status(delivery, "delivered")

    series = (await read_analytics("2027-03-10", "2027-03-11"))["series"]

    assert [point["completedCount"] for point in series] == [1, 0]


async def test_today_is_hourly_up_to_the_current_hour(business, read_analytics):
    await business.create_delivery()

    summary = await read_analytics()

    assert summary["interval"] == "hour"
    assert [point["totalCount"] for point in summary["series"]] == [0] * 12 + [1]


async def test_a_daylight_saving_day_has_23_hours(runtime, create_client, clock, read_analytics):
    shop = await create_business(runtime, create_client, name="Deli", time_zone="America/New_York")
    clock.advance(days=6)

    assert len((await read_analytics("2027-03-14", reader=shop))["series"]) == 23


async def test_the_previous_period_has_as_many_days(business, clock, read_analytics):
    for _ in range(5):
        await business.create_delivery()
        clock.advance(days=1)
    await business.create_delivery()

    summary = await read_analytics("2027-03-13", "2027-03-14")

    assert summary["previous"]["totalCount"] == 2


async def test_today_is_compared_with_yesterday_up_to_the_same_time(
    business, clock, read_analytics
):
    await business.create_delivery()
    clock.advance(hours=6)
    await business.create_delivery()
    clock.advance(hours=19)

    assert (await read_analytics("2027-03-11"))["previous"]["totalCount"] == 1


async def test_the_default_range_is_the_last_30_days(business):
    summary = (await business.viewer.get("/analytics")).json()

    assert (summary["from"], summary["to"]) == ("2027-02-09", "2027-03-10")


async def test_a_range_can_span_two_years(read_analytics):
    assert len((await read_analytics("2027-01-01", "2028-12-31"))["series"]) == 731


@pytest.mark.parametrize(
    ("first_day", "code"), [("2026-12-31", "range_too_long"), ("2029-01-01", "invalid_range")]
)
async def test_an_invalid_range_is_a_field_error(business, first_day, code):
    response = await business.viewer.get(f"/analytics?from={first_day}&to=2028-12-31")

    assert (response.status_code, response.json()["errors"][0]["code"]) == (422, code)
