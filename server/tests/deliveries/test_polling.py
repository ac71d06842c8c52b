import asyncio

from sqlalchemy import update

from dropline.auth.caller import Caller
from dropline.deliveries.creation import create_delivery
from dropline.deliveries.requests import DeliveryCreate
from dropline.riders.models import Rider
from tests.support.database import record_statements


async def get_sync_time(business):
    return (await business.viewer.get("/deliveries")).json()["syncedAt"]


async def poll_page(business, synced_at, **query):
    response = await business.viewer.get("/deliveries", params={"updatedSince": synced_at, **query})
    return response.raise_for_status().json()


async def report_position(runtime, rider):
    async with runtime.begin() as uow:
        await uow.session.execute(
            update(Rider)
            .where(Rider.id == rider.id)
            .values(last_lat=-34.91, last_lng=-56.16, last_seen_at=uow.now())
        )


async def test_poll_returns_changes_of_every_status_oldest_first(business):
    first, second = await business.create_delivery(), await business.create_delivery()
    synced_at = await get_sync_time(business)
    await business.post_status(second, "cancelled")
    await business.post_status(first, "cancelled")

    page = await poll_page(business, synced_at, statusGroup="active")

    assert [item["id"] for item in page["items"]] == [second["id"], first["id"]]


async def test_unchanged_poll_returns_the_given_sync_time(business):
    await business.create_delivery()
    synced_at = await get_sync_time(business)

    page = await poll_page(business, synced_at)

    assert (page["items"], page["syncedAt"]) == ([], synced_at)


async def test_unchanged_poll_runs_at_most_three_statements(runtime, business):
    await business.create_delivery("in_transit")
    await report_position(runtime, business.rider)
    synced_at = await get_sync_time(business)

    with record_statements(runtime) as statements:
        await poll_page(business, synced_at)

    assert len(statements) <= 3


async def test_poll_has_positions_only_for_active_deliveries(runtime, business):
    await business.create_delivery("delivered")
    active_delivery = await business.create_delivery("in_transit")
    await report_position(runtime, business.rider)

    page = await poll_page(business, await get_sync_time(business))

    assert [item["deliveryId"] for item in page["courierPositions"]] == [active_delivery["id"]]


async def test_old_position_gives_no_live_eta(runtime, business, clock):
    delivery = await business.create_delivery("in_transit")
    await report_position(runtime, business.rider)
    assert (await business.get_delivery(delivery))["liveEtaAt"] is not None

    clock.advance(minutes=11)

    assert (await business.get_delivery(delivery))["liveEtaAt"] is None


async def test_polling_loses_no_late_commit_across_pages(runtime, business):
    request = DeliveryCreate.model_validate(business.build_delivery_body())
    synced_at = await get_sync_time(business)
    polled_ids = []

    async def create_and_commit_late(writer_index):
        created_ids = []
        for _ in range(10):
            async with runtime.begin() as uow:
                delivery = await create_delivery(uow, Caller(business.partner, "test"), request)
                await asyncio.sleep(0.002 * writer_index)
            created_ids.append(str(delivery.id))
        return created_ids

    async def poll_all_pages():
        nonlocal synced_at
        has_next_page = True
        while has_next_page:
            page = await poll_page(business, synced_at, limit=2)
            polled_ids.extend(item["id"] for item in page["items"])
            synced_at, has_next_page = page["syncedAt"], page["nextCursor"] is not None

    writers = asyncio.gather(*map(create_and_commit_late, range(6)))
    while not writers.done():
        await poll_all_pages()
    await poll_all_pages()

    assert sorted(polled_ids) == sorted(id_ for ids in writers.result() for id_ in ids)
