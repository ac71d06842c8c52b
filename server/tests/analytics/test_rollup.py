"""The rollup must equal a direct count of the deliveries, which these tests make in Python."""

import asyncio
from collections import Counter, defaultdict
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete, select

from dropline.analytics.measures import MEASURE_NAMES
from dropline.analytics.models import DeliveryRollup
from dropline.analytics.rollup import rebuild_rollup
from dropline.deliveries.models import Delivery
from dropline.partners.models import Partner
from tests.support.billing import finish_platform_delivery
from tests.support.business import create_business

# Each instant is a few hours before a daylight-saving change. Santiago's are at midnight.
STARTS = [
    ("America/New_York", datetime(2027, 3, 14, 3, tzinfo=UTC)),
    ("America/New_York", datetime(2027, 11, 7, 2, tzinfo=UTC)),
    ("Europe/Berlin", datetime(2027, 10, 30, 21, tzinfo=UTC)),
    ("America/Santiago", datetime(2027, 4, 4, 1, tzinfo=UTC)),
    ("America/Santiago", datetime(2027, 9, 5, 2, tzinfo=UTC)),
    ("Australia/Lord_Howe", datetime(2027, 10, 2, 12, tzinfo=UTC)),
]
modes = st.sampled_from(["self", "platform", "hybrid"])
final_statuses = st.sampled_from(["delivered", "failed"])
indexes = st.integers(0, 5)
writes = st.one_of(
    st.tuples(st.just("create"), modes),
    st.tuples(st.just("dispatch"), st.booleans()),
    st.tuples(st.just("finish_by_courier"), final_statuses),
    st.tuples(st.just("finish"), indexes, final_statuses),
    st.tuples(st.just("edit_mode"), indexes, modes),
    st.tuples(st.just("cancel"), indexes),
    st.tuples(st.just("hand_off"), indexes),
    st.tuples(st.just("change_time_zone"), st.sampled_from(["Asia/Kolkata", "America/Havana"])),
)
steps = st.lists(st.tuples(st.integers(0, 300), writes), min_size=6, max_size=14)


class Writer:
    """Makes writes through the API. A write that the delivery's state forbids answers 409."""

    def __init__(self, runtime, business):
        self.runtime, self.business, self.deliveries = runtime, business, []

    async def create(self, mode):
        self.deliveries.append(await self.business.create_delivery(mode=mode))

    async def dispatch(self, is_scheduled):
        fields = {"scheduledAt": "2027-12-01T12:00:00Z"} if is_scheduled else {}
        self.deliveries.append(await self.business.create_delivery("assigned", **fields))

    async def finish_by_courier(self, status):
        await finish_platform_delivery(self.runtime, self.business, status)

    async def finish(self, index, status):
        await self.send("POST", index, "/assign", riderId=str(self.business.rider.id))
        for next_status in ("picked_up", "in_transit", status):
            self.runtime.clock.advance(minutes=2)
            await self.business.post_status(self.get_delivery(index), next_status)

    async def edit_mode(self, index, mode):
        version = (await self.business.get_delivery(self.get_delivery(index)))["version"]
        await self.send("PATCH", index, "", mode=mode, version=version)

    async def cancel(self, index):
        await self.send("POST", index, "/status", status="cancelled")

    async def hand_off(self, index):
        await self.send("POST", index, "/handoff")

    async def change_time_zone(self, time_zone):
        await change_time_zone(self.runtime, self.business, time_zone)

    def get_delivery(self, index):
        return self.deliveries[index % len(self.deliveries)]

    async def send(self, method, index, path, **body):
        url = f"/deliveries/{self.get_delivery(index)['id']}{path}"
        response = await self.business.dispatcher.request(method, url, json=body or None)
        assert response.status_code in {200, 409, 422}, response.text


async def change_time_zone(runtime, business, time_zone):
    async with runtime.begin() as uow:
        (await uow.session.get_one(Partner, business.partner.id)).time_zone = time_zone
        await rebuild_rollup(uow, business.partner.id)


async def count_directly(uow, partner_id):
    time_zone = ZoneInfo((await uow.session.get_one(Partner, partner_id)).time_zone)
    counts = defaultdict(Counter)
    for row in await uow.session.scalars(select(Delivery).filter_by(partner_id=partner_id)):
        measures = counts[row.created_at.astimezone(time_zone).date(), row.mode, row.source]
        measures["total_count"] += 1
        measures["failed_count"] += row.status == "failed"
        measures["cancelled_count"] += row.status == "cancelled"
        measures["spend"] += row.fee_final or 0
        if row.status == "delivered":
            started_at = row.picked_up_at if row.scheduled_at else row.created_at
            measures["completed_count"] += 1
            measures["on_time_count"] += row.completed_at <= row.eta_at
            measures["delivery_seconds"] += (row.completed_at - started_at).total_seconds()
    return counts


async def assert_rollup_equals_direct_count(runtime, business):
    async with runtime.begin() as uow:
        expected = await count_directly(uow, business.partner.id)
        rows = await uow.session.scalars(
            select(DeliveryRollup).filter_by(partner_id=business.partner.id)
        )
        actual = {
            (row.day, row.mode, row.source): Counter(
                {name: getattr(row, name) for name in MEASURE_NAMES}
            )
            for row in rows
        }
    assert {key: measures for key, measures in actual.items() if measures != Counter()} == expected


@settings(
    max_examples=20,
    deadline=None,
    derandomize=True,
    database=None,
    # Each example has a business of its own, so the fixtures can be shared.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(start=st.sampled_from(STARTS), steps=steps)
@example(start=STARTS[3], steps=[(110, ("create", "self")), (20, ("edit_mode", 1, "hybrid"))])
async def test_the_rollup_equals_a_direct_count_after_any_writes(
    runtime, create_client, clock, start, steps
):
    time_zone, clock.current_time = start
    business = await create_business(runtime, create_client, name="Shop", time_zone=time_zone)
    try:
        writer = Writer(runtime, business)
        await writer.create("hybrid")
        for minutes, (name, *arguments) in steps:
            clock.advance(minutes=minutes)
            await getattr(writer, name)(*arguments)

        await assert_rollup_equals_direct_count(runtime, business)
    finally:
        async with runtime.begin() as uow:
            await uow.session.execute(delete(Partner))


async def test_a_change_of_time_zone_moves_deliveries_to_their_new_day(
    runtime, business, read_analytics
):
    await business.create_delivery("delivered")

    await change_time_zone(runtime, business, "Australia/Sydney")

    series = (await read_analytics("2027-03-10", "2027-03-11"))["series"]
    assert [point["completedCount"] for point in series] == [0, 1]


async def test_writes_that_race_a_change_of_time_zone_are_counted_once(runtime, business):
    creations = [business.create_delivery("delivered") for _ in range(6)]

    await asyncio.gather(*creations, change_time_zone(runtime, business, "Australia/Sydney"))

    await assert_rollup_equals_direct_count(runtime, business)
