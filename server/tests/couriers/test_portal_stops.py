import asyncio
import io

import pytest
from PIL import Image

RACE_COUNT = 10


def post_photo(portal, delivery):
    photo = io.BytesIO()
    Image.new("RGB", (40, 30)).save(photo, "JPEG")
    files = {"file": ("door.jpg", photo.getvalue())}
    return portal.client.post(f"/portal/stops/{delivery['id']}/photo", files=files)


async def test_rider_sees_only_their_own_active_stops(business, other_business, rider):
    own_delivery = await business.create_delivery("assigned")
    await business.create_delivery("created")
    await business.create_delivery("delivered")
    await other_business.create_delivery("assigned")

    assert [stop["id"] for stop in await rider.list_stops()] == [own_delivery["id"]]


async def test_stop_holds_neither_the_tracking_token_nor_the_pin(business, rider, change_settings):
    await change_settings(requiresDeliveryPin=True)
    delivery = await business.create_delivery("in_transit")

    [stop] = await rider.list_stops()

    assert stop["requiresPin"] is True
    assert "pin" not in stop
    assert delivery["trackingUrl"].rpartition("/")[2] not in str(stop)


async def test_rider_records_the_cash_collected(business, rider):
    delivery = await business.create_delivery("in_transit", codAmount="19.99")

    await rider.post_status(delivery, "delivered", codCollected="15.00")

    assert (await business.get_delivery(delivery))["codCollected"] == "15.00"


async def test_photo_replaces_the_recipient_name_as_proof(business, rider):
    delivery = await business.create_delivery("in_transit")

    await post_photo(rider, delivery)
    response = await rider.post_status(delivery, "delivered", recipientName=None)

    assert response.json()["stops"] == []


async def test_timeline_names_the_rider(business, rider):
    delivery = await business.create_delivery("assigned")

    await rider.post_status(delivery, "picked_up")

    events = (await business.get_delivery(delivery))["statusEvents"]
    assert events[-1]["actor"] == "Test Rider (rider)"


async def test_repeated_delivered_writes_one_event(business, rider):
    delivery = await business.create_delivery("in_transit")

    responses = await asyncio.gather(*(rider.post_status(delivery, "delivered") for _ in range(3)))

    events = (await business.get_delivery(delivery))["statusEvents"]
    assert [response.status_code for response in responses] == [200, 200, 200]
    assert [event["status"] for event in events].count("delivered") == 1


async def test_late_picked_up_leaves_a_delivered_order_unchanged(business, rider):
    delivery = await business.create_delivery("delivered")

    response = await rider.post_status(delivery, "picked_up")

    assert response.status_code == 409
    assert (await business.get_delivery(delivery))["status"] == "delivered"


async def test_rider_cannot_cancel(business, rider):
    delivery = await business.create_delivery("assigned")

    assert (await rider.post_status(delivery, "cancelled")).status_code == 409


async def test_rider_cannot_override_the_pin(business, rider, change_settings):
    await change_settings(requiresDeliveryPin=True)
    delivery = await business.create_delivery("in_transit")

    response = await rider.post_status(delivery, "delivered", pinOverrideReason="No phone")

    assert response.status_code == 403


@pytest.mark.parametrize(
    "send_request",
    [
        lambda portal, delivery: portal.post_status(delivery, "picked_up"),
        lambda portal, delivery: portal.post_decline(delivery),
        post_photo,
    ],
    ids=["status", "decline", "photo"],
)
async def test_stop_that_is_no_longer_the_riders_is_not_found(business, rider, send_request):
    delivery = await business.create_delivery("assigned", mode="hybrid")
    await business.dispatcher.post(f"/deliveries/{delivery['id']}/handoff")

    assert (await send_request(rider, delivery)).status_code == 404


async def test_handoff_racing_a_pickup_has_exactly_one_winner(business, rider):
    for _ in range(RACE_COUNT):
        delivery = await business.create_delivery("assigned", mode="hybrid")

        handoff, pickup = await asyncio.gather(
            business.dispatcher.post(f"/deliveries/{delivery['id']}/handoff"),
            rider.post_status(delivery, "picked_up"),
        )

        result = await business.get_delivery(delivery)
        assert (handoff.status_code, pickup.status_code, result["status"]) in {
            (200, 404, "created"),
            (409, 200, "picked_up"),
        }


async def test_take_back_racing_a_pickup_has_exactly_one_winner(
    business, add_courier, run_dispatch
):
    courier = await add_courier(capacity=RACE_COUNT)
    for _ in range(RACE_COUNT):
        delivery = await business.create_delivery(mode="hybrid")
        await business.dispatcher.post(f"/deliveries/{delivery['id']}/handoff")
        await run_dispatch()

        take_back, pickup = await asyncio.gather(
            business.dispatcher.post(f"/deliveries/{delivery['id']}/take-back"),
            courier.post_status(delivery, "picked_up"),
        )

        assert (take_back.status_code, pickup.status_code) in {(200, 404), (409, 200)}
