import asyncio
from datetime import timedelta

import pytest

RACE_COUNT = 10


async def list_audit_actors(business, delivery, action):
    response = await business.owner.get("/audit", params={"targetId": delivery["id"]})
    return [entry["actor"] for entry in response.json()["items"] if entry["action"] == action]


async def test_automation_is_off_by_default(business, rider, run_dispatch, clock):
    delivery = await business.create_delivery(mode="hybrid")
    clock.advance(hours=3)
    await rider.start_shift()

    await run_dispatch()

    assert (await business.get_delivery(delivery))["version"] == delivery["version"]


@pytest.mark.parametrize("mode", ["self", "hybrid"])
async def test_auto_assign_gives_a_new_delivery_to_a_rider_on_shift(
    business, rider, change_settings, run_dispatch, mode
):
    await change_settings(autoAssignRiders=True)
    await rider.start_shift()
    delivery = await business.create_delivery(mode=mode)

    await run_dispatch()

    assert (await business.get_delivery(delivery))["riderId"] == str(rider.rider_id)


async def test_auto_assign_uses_neither_couriers_nor_riders_off_shift(
    business, add_courier, change_settings, run_dispatch
):
    await change_settings(autoAssignRiders=True)
    await add_courier()
    delivery = await business.create_delivery()

    await run_dispatch()

    assert (await business.get_delivery(delivery))["status"] == "created"


async def test_auto_assign_leaves_a_later_scheduled_delivery(
    business, rider, change_settings, run_dispatch, clock
):
    await change_settings(autoAssignRiders=True)
    await rider.start_shift()
    await business.create_delivery(scheduledAt=(clock.now() + timedelta(hours=5)).isoformat())

    await run_dispatch()

    assert await rider.list_stops() == []


async def test_audit_log_names_the_auto_assign_rule(business, rider, change_settings, run_dispatch):
    await change_settings(autoAssignRiders=True)
    await rider.start_shift()
    delivery = await business.create_delivery()

    await run_dispatch()

    assert await list_audit_actors(business, delivery, "delivery.assigned") == ["Auto-assign rule"]


async def test_auto_assign_racing_a_dispatcher_keeps_the_dispatchers_choice(
    business, rider, change_settings, run_dispatch
):
    await change_settings(autoAssignRiders=True)
    await rider.start_shift()
    rider_body = {"name": "Chosen Rider", "phone": "+59899000002"}
    assignment = {"riderId": (await business.owner.post("/riders", json=rider_body)).json()["id"]}

    for _ in range(RACE_COUNT):
        delivery = await business.create_delivery()
        await asyncio.gather(
            run_dispatch(),
            business.dispatcher.post(f"/deliveries/{delivery['id']}/assign", json=assignment),
        )
        assert (await business.get_delivery(delivery))["riderName"] == "Chosen Rider"


@pytest.mark.parametrize(("minutes", "expected_fleet"), [(4, "self"), (5, "platform")])
async def test_auto_handoff_waits_for_the_configured_minutes(
    business, change_settings, run_dispatch, clock, minutes, expected_fleet
):
    await change_settings(autoHandoffMinutes=5)
    delivery = await business.create_delivery(mode="hybrid")

    clock.advance(minutes=minutes)
    await run_dispatch()

    assert (await business.get_delivery(delivery))["fulfilledBy"] == expected_fleet


@pytest.mark.parametrize(("status", "mode"), [("created", "self"), ("assigned", "hybrid")])
async def test_auto_handoff_takes_only_unassigned_hybrid_deliveries(
    business, change_settings, run_dispatch, clock, status, mode
):
    await change_settings(autoHandoffMinutes=5)
    delivery = await business.create_delivery(status, mode=mode)

    clock.advance(minutes=30)
    await run_dispatch()

    assert (await business.get_delivery(delivery))["fulfilledBy"] == "self"


async def test_audit_log_names_the_auto_handoff_rule(
    business, change_settings, run_dispatch, clock
):
    await change_settings(autoHandoffMinutes=5)
    delivery = await business.create_delivery(mode="hybrid")

    clock.advance(minutes=5)
    await run_dispatch()

    actors = await list_audit_actors(business, delivery, "delivery.handed_off")
    assert actors == ["Auto-handoff rule"]


async def test_take_back_restarts_the_handoff_delay(business, change_settings, run_dispatch, clock):
    await change_settings(autoHandoffMinutes=5)
    delivery = await business.create_delivery(mode="hybrid")
    clock.advance(minutes=5)
    await run_dispatch()

    (await business.dispatcher.post(f"/deliveries/{delivery['id']}/take-back")).raise_for_status()
    clock.advance(minutes=4)
    await run_dispatch()

    assert (await business.get_delivery(delivery))["fulfilledBy"] == "self"
