import random

import pytest
from sqlalchemy import update

from dev.simulator.orders import MIN_ASSIGNED_COUNT, add_order_if_needed
from dev.simulator.riders import STEP_INTERVAL, load_simulated_riders
from dev.simulator.tokens import derive_portal_token
from dropline.core.crypto import hash_token
from dropline.riders.models import Rider
from tests.support.database import update_subscription

STEP_COUNT = 40


@pytest.fixture
async def simulated_rider(runtime, rider, anonymous_client):
    await rider.start_shift()
    token_hash = hash_token(derive_portal_token(runtime.settings, rider.rider_id))
    async with runtime.begin() as uow:
        await uow.session.execute(update(Rider).values(portal_token_hash=token_hash))
    [simulated_rider] = await load_simulated_riders(runtime, anonymous_client)
    return simulated_rider


async def supply_order(runtime, business):
    """Let the simulator add an order, and return how many deliveries the business has."""
    async with runtime.begin() as uow:
        await add_order_if_needed(uow, business.partner, random.Random(1))
    return len((await business.owner.get("/deliveries")).json()["items"])


async def test_simulated_rider_delivers_through_the_portal(
    business, simulated_rider, change_settings, clock
):
    await change_settings(requiresDeliveryPin=True)
    delivery = await business.create_delivery("assigned", dropLat=-34.9115, dropLng=-56.164)

    for _ in range(STEP_COUNT):
        clock.advance(seconds=STEP_INTERVAL.total_seconds())
        await simulated_rider.run_step()

    assert (await business.get_delivery(delivery))["status"] == "delivered"


async def test_rider_with_a_dispatchers_link_is_not_simulated(runtime, rider, anonymous_client):
    await rider.start_shift()

    assert await load_simulated_riders(runtime, anonymous_client) == []


async def test_quiet_demo_gets_an_order(runtime, business):
    assert await supply_order(runtime, business) == 1


async def test_busy_demo_gets_no_order(runtime, business):
    for _ in range(MIN_ASSIGNED_COUNT):
        await business.create_delivery("assigned")

    assert await supply_order(runtime, business) == MIN_ASSIGNED_COUNT


async def test_simulator_leaves_half_of_the_quota(runtime, business):
    await update_subscription(runtime, business, used_deliveries=50)

    assert await supply_order(runtime, business) == 0
