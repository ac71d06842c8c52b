import pytest

from dropline.deliveries.changes import DISPATCH_JOB
from tests.support.portal import open_courier_portal, open_rider_portal


@pytest.fixture
async def rider(runtime, create_client, business):
    return await open_rider_portal(runtime, create_client, business)


@pytest.fixture
def add_courier(runtime, create_client):
    """Add a courier who is on shift `distance_km` from the pickup."""

    async def add(name="Test Courier", distance_km=1, **fields):
        courier = await open_courier_portal(runtime, create_client, name=name, **fields)
        await courier.start_shift(distance_km)
        return courier

    return add


@pytest.fixture
def run_dispatch(run_job):
    return lambda: run_job(DISPATCH_JOB)


@pytest.fixture
def create_job(business, run_dispatch):
    """Create a platform delivery, run the dispatch, and return the delivery."""

    async def create(**fields):
        delivery = await business.create_delivery(mode="platform", **fields)
        await run_dispatch()
        return await business.get_delivery(delivery)

    return create


@pytest.fixture
def change_settings(business):
    async def patch_partner(**fields):
        (await business.owner.patch("/partner", json=fields)).raise_for_status()

    return patch_partner
