import asyncio
from datetime import datetime, timedelta

import pytest

from dropline.couriers.dispatch import COURIER_ASSIGNMENT_RULE
from dropline.couriers.rules import run_rule
from dropline.couriers.schemas import CourierUpdate
from dropline.couriers.service import update_courier
from dropline.couriers.tasks import TRY_DISPATCH_LOCK


async def deactivate_courier(runtime, courier):
    async with runtime.begin() as uow:
        await update_courier(uow, courier.rider_id, CourierUpdate(active=False))


async def get_courier_name(business, delivery):
    return (await business.get_delivery(delivery))["courierName"]


async def test_job_goes_to_the_nearest_courier(add_courier, create_job):
    await add_courier("Far", distance_km=5)
    await add_courier("Near", distance_km=1)

    job = await create_job()

    assert (job["status"], job["courierName"]) == ("assigned", "Near")


async def test_nearest_courier_gets_a_second_job_before_a_free_one(add_courier, create_job):
    await add_courier("Near", distance_km=0.7)
    await add_courier("Free", distance_km=1)
    await create_job()

    assert (await create_job())["courierName"] == "Near"


async def test_courier_at_capacity_is_skipped(add_courier, create_job):
    await add_courier("Near", distance_km=1, capacity=1)
    await add_courier("Far", distance_km=5)
    await create_job()

    assert (await create_job())["courierName"] == "Far"


async def test_courier_off_shift_gets_no_job(add_courier, create_job):
    await (await add_courier()).end_shift()

    assert (await create_job())["courierName"] is None


async def test_courier_in_another_town_gets_no_job(add_courier, create_job):
    await add_courier(distance_km=40)

    assert (await create_job())["courierName"] is None


async def test_courier_without_a_recent_position_gets_no_job(add_courier, create_job, clock):
    await add_courier()
    clock.advance(hours=2)

    assert (await create_job())["courierName"] is None


async def test_test_delivery_is_never_dispatched(
    business, add_courier, test_key_client, run_dispatch
):
    courier = await add_courier()
    body = business.build_delivery_body(mode="platform")
    (await test_key_client.post("/deliveries", json=body)).raise_for_status()

    await run_dispatch()

    assert await courier.list_stops() == []


async def test_creating_a_job_wakes_the_dispatch(business, add_courier, runtime, run_queued_jobs):
    courier = await add_courier()
    runtime.job_queue.requests.clear()

    await business.create_delivery(mode="platform")
    await run_queued_jobs()

    assert len(await courier.list_stops()) == 1


async def test_finishing_a_job_frees_the_courier_for_the_next(
    business, add_courier, create_job, runtime, run_queued_jobs
):
    courier = await add_courier(capacity=1)
    first_job, second_job = await create_job(), await create_job()
    runtime.job_queue.requests.clear()

    await courier.advance_stop(first_job, "delivered")
    await run_queued_jobs()

    assert await get_courier_name(business, second_job) == "Test Courier"


async def test_scheduled_job_waits_until_its_dispatch_time(add_courier, create_job, clock):
    await add_courier()

    job = await create_job(scheduledAt=(clock.now() + timedelta(minutes=50)).isoformat())

    assert job["courierName"] is None


async def test_scheduled_job_is_dispatched_in_time_for_its_eta(
    business, add_courier, create_job, run_dispatch, clock
):
    await add_courier()
    job = await create_job(scheduledAt=(clock.now() + timedelta(minutes=50)).isoformat())

    clock.current_time = datetime.fromisoformat(job["dispatchAt"])
    await run_dispatch()

    assert await get_courier_name(business, job) == "Test Courier"


async def test_postponed_job_returns_to_the_queue_until_its_dispatch_time(
    business, add_courier, create_job, run_dispatch, clock
):
    courier = await add_courier()
    job = await create_job()
    edit = {"version": job["version"], "scheduledAt": (clock.now() + timedelta(days=1)).isoformat()}
    (await business.owner.patch(f"/deliveries/{job['id']}", json=edit)).raise_for_status()

    await run_dispatch()

    assert await courier.list_stops() == []


async def test_declined_job_goes_to_the_next_courier(
    business, add_courier, create_job, run_queued_jobs, runtime
):
    near_courier = await add_courier("Near", distance_km=1)
    await add_courier("Far", distance_km=5)
    job = await create_job()
    runtime.job_queue.requests.clear()

    await near_courier.post_decline(job)
    await run_queued_jobs()

    assert await get_courier_name(business, job) == "Far"


async def test_declined_job_does_not_block_the_jobs_behind_it(add_courier, create_job):
    courier = await add_courier()
    await courier.post_decline(await create_job())

    next_job = await create_job()

    assert [stop["id"] for stop in await courier.list_stops()] == [next_job["id"]]


async def test_job_cannot_be_declined_after_pickup(add_courier, create_job):
    courier = await add_courier()
    job = await create_job()
    await courier.advance_stop(job, "picked_up")

    assert (await courier.post_decline(job)).json()["code"] == "decline_not_allowed"


async def test_own_rider_cannot_decline(business, rider):
    delivery = await business.create_delivery("assigned")

    assert (await rider.post_decline(delivery)).json()["code"] == "decline_not_allowed"


async def test_ending_a_shift_passes_the_job_on(business, add_courier, create_job, run_dispatch):
    near_courier = await add_courier("Near", distance_km=1)
    await add_courier("Far", distance_km=5)
    job = await create_job()

    await near_courier.end_shift()
    await run_dispatch()

    assert await get_courier_name(business, job) == "Far"


async def test_deactivated_couriers_job_returns_to_the_queue(
    business, add_courier, create_job, run_dispatch, runtime
):
    courier = await add_courier()
    job = await create_job()

    await deactivate_courier(runtime, courier)
    await run_dispatch()

    assert await get_courier_name(business, job) is None


async def test_deactivated_courier_can_finish_a_picked_up_job(
    add_courier, create_job, run_dispatch, runtime
):
    courier = await add_courier()
    job = await create_job()
    await courier.advance_stop(job, "in_transit")

    await deactivate_courier(runtime, courier)
    await run_dispatch()

    assert (await courier.post_status(job, "delivered")).status_code == 200


async def test_cancelled_job_leaves_the_couriers_stops(business, add_courier, create_job):
    courier = await add_courier()
    job = await create_job()

    await business.post_status(job, "cancelled")

    assert await courier.list_stops() == []


@pytest.mark.parametrize("status", ["delivered", "failed"])
async def test_finished_job_has_the_quoted_fee(business, add_courier, create_job, status):
    courier = await add_courier()
    job = await create_job()

    await courier.advance_stop(job, status)

    assert (await business.get_delivery(job))["feeFinal"] == job["feeQuoted"]


async def test_dispatch_yields_to_one_that_is_running(add_courier, create_job, runtime):
    await add_courier()

    async with runtime.begin() as uow:
        await uow.session.scalar(TRY_DISPATCH_LOCK)
        job = await create_job()

    assert job["courierName"] is None


async def test_concurrent_assignments_respect_the_capacity(
    business, other_business, add_courier, runtime
):
    courier = await add_courier(capacity=2)
    for partner in (business, other_business) * 3:
        await partner.create_delivery(mode="platform")

    await asyncio.gather(*(run_rule(runtime, COURIER_ASSIGNMENT_RULE) for _ in range(4)))

    assert len(await courier.list_stops()) == 2
