"""Runs the writes of every domain against one partner at once."""

import asyncio
import json
import random
from itertools import count

import pytest
import structlog

from dropline.billing.models import Subscription
from dropline.deliveries.changes import DISPATCH_JOB
from dropline.deliveries.models import Delivery
from dropline.order_imports.conversion import CONVERT_JOB_NAME
from tests.support.billing import change_plan, finish_platform_delivery
from tests.support.business import DROP_OFF, STATUS_FIELDS
from tests.support.database import count_rows, read_rows, update_partner
from tests.support.portal import open_courier_portal, open_rider_portal
from tests.support.store_orders import Store, build_shopify_order

WRITE_COUNT = 300
NEXT_STATUSES = {"assigned": "picked_up", "picked_up": "in_transit", "in_transit": "delivered"}
CSV_HEADER = "Order number,Customer name,Phone,Address,Latitude,Longitude"


@pytest.fixture
def logged_errors():
    errors = []

    def record_error(logger, method_name, event):
        if method_name in {"error", "exception"}:
            errors.append(event["event"])
        return event

    # The list is changed in place, since loggers that are already in use keep a reference to it.
    processors = structlog.get_config()["processors"]
    processors.insert(0, record_error)
    yield errors
    processors.remove(record_error)


@pytest.fixture
def generator():
    return random.Random(1)


@pytest.fixture
async def delivery_ids(runtime, business):
    await change_plan(business, "growth")
    await update_partner(runtime, business, auto_assign_riders=True)
    deliveries = [
        await business.create_delivery(status, mode="hybrid", codAmount="10.00")
        for status in ["created", "assigned", "in_transit"] * 4
    ]
    return [delivery["id"] for delivery in deliveries]


@pytest.fixture
async def dispatcher_writes(business, live_key_client, delivery_ids, generator):
    owner, key = business.owner, live_key_client
    rider_ids = [
        (await owner.post("/riders", json={"name": name, "phone": "099000002"})).json()["id"]
        for name in "ABC"
    ]

    def pick_path(action=""):
        return f"/deliveries/{generator.choice(delivery_ids)}{action}"

    def pick_rider():
        return {"riderId": generator.choice(rider_ids)}

    def build_body():
        return business.build_delivery_body(**pick_rider())

    def build_edit():
        return {"reference": f"R{generator.random()}", **pick_rider()}

    def build_bulk_body():
        action = generator.choice(["assign", "send_out", "hand_off"])
        return {"action": action, "deliveryIds": generator.sample(delivery_ids, 3), **pick_rider()}

    def build_status_body():
        status = generator.choice([*NEXT_STATUSES.values(), "failed", "cancelled"])
        return {"status": status, **STATUS_FIELDS.get(status, {})}

    return [
        lambda: owner.post("/deliveries", json=build_body()),
        lambda: key.post("/deliveries", json=build_body(), headers={"Idempotency-Key": "same"}),
        lambda: key.post("/deliveries/batch", json={"items": [build_body() for _ in range(3)]}),
        lambda: key.patch(pick_path(), json=build_edit()),
        lambda: owner.post(pick_path("/assign"), json=pick_rider()),
        lambda: owner.post(pick_path("/handoff")),
        lambda: owner.post(pick_path("/take-back")),
        lambda: owner.post("/deliveries/bulk-actions", json=build_bulk_body()),
        lambda: owner.post(pick_path("/status"), json=build_status_body()),
        lambda: owner.patch(f"/riders/{generator.choice(rider_ids)}", json={"name": "Renamed"}),
        lambda: owner.delete(f"/riders/{generator.choice(rider_ids)}"),
        lambda: owner.patch(f"/locations/{business.location.id}", json={"label": "Renamed"}),
        lambda: owner.delete(f"/locations/{business.location.id}"),
    ]


@pytest.fixture
async def portal_writes(runtime, create_client, business, generator, run_job):
    rider = await open_rider_portal(runtime, create_client, business)
    courier = await open_courier_portal(runtime, create_client, name="Test Courier")
    portals = [rider, courier]
    for portal in portals:
        await portal.start_shift()

    async def change_stop_status(portal):
        if stops := await portal.list_stops():
            stop = generator.choice(stops)
            await portal.post_status(stop, NEXT_STATUSES[stop["status"]])

    async def decline_stop():
        if stops := await courier.list_stops():
            await courier.post_decline(generator.choice(stops))

    return [
        lambda: change_stop_status(generator.choice(portals)),
        decline_stop,
        lambda: generator.choice(portals).post_position(),
        lambda: generator.choice(portals).start_shift(),
        courier.end_shift,
        lambda: run_job(DISPATCH_JOB),
    ]


@pytest.fixture
async def import_writes(business, anonymous_client, generator, run_job):
    location = {"locationId": str(business.location.id)}
    body = {"platform": "shopify", "secret": "issued-by-shopify", **location}
    connection = (await business.owner.post("/store-connections", json=body)).json()
    store = Store(connection, anonymous_client)
    order_numbers = count()

    def send_store_order():
        cancelled_at = generator.choice([None, None, "2027-03-10T11:00:00-03:00"])
        order = build_shopify_order(id=generator.randrange(1, 6), cancelled_at=cancelled_at)
        return store.send_body(json.dumps(order).encode())

    def upload_file():
        row = "F-{},Ana,099555014,Colonia 1,{dropLat},{dropLng}"
        content = f"{CSV_HEADER}\n{row.format(next(order_numbers), **DROP_OFF)}".encode()
        return business.owner.post("/order-imports/csv", data=location, files={"file": content})

    return [
        send_store_order,
        upload_file,
        lambda: business.owner.post("/order-imports/recheck"),
        lambda: run_job(CONVERT_JOB_NAME),
    ]


@pytest.fixture
async def account_writes(runtime, business, generator):
    owner = business.owner
    await finish_platform_delivery(runtime, business)

    async def settle_cash():
        for balance in (await owner.get("/cash/balances")).json()["items"]:
            body = {name: balance[name] for name in ("riderId", "outstanding")}
            await owner.post("/cash/settlements", json=body)

    def pick_settings():
        return {"timeZone": generator.choice(["Asia/Kolkata", "Pacific/Auckland"])}

    return [
        settle_cash,
        lambda: owner.post("/billing/plan", json={"planId": generator.choice(["free", "scale"])}),
        lambda: owner.post("/billing/invoices"),
        lambda: owner.patch("/partner", json=pick_settings()),
        lambda: owner.post("/partner/deletion", json={"confirmation": business.partner.name}),
    ]


async def test_concurrent_mix_of_all_writes_never_deadlocks(
    runtime,
    generator,
    dispatcher_writes,
    portal_writes,
    import_writes,
    account_writes,
    logged_errors,
):
    writes = [*dispatcher_writes, *portal_writes, *import_writes, *account_writes]
    # Below the size of the connection pool, since the dispatch job holds two connections.
    concurrency = asyncio.Semaphore(runtime.settings.database_pool_size - 2)

    async def run_write(write):
        async with concurrency:
            await write()

    await asyncio.gather(*map(run_write, generator.choices(writes, k=WRITE_COUNT)))

    # PostgreSQL ends a deadlock by failing one transaction, which routes and jobs log as an error.
    assert logged_errors == []
    [subscription] = await read_rows(runtime, Subscription)
    assert subscription.used_deliveries == await count_rows(runtime, Delivery)
