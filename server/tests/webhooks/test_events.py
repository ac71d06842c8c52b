import pytest

from dropline.deliveries.events import DeliveryEventType


async def test_event_carries_the_delivery_with_its_version(webhook, business, send_webhooks):
    delivery = await business.create_delivery()

    await send_webhooks()

    [event] = webhook.get_received_events()
    assert list(event) == ["id", "type", "timestamp", "isTest", "data"]
    assert (event["type"], event["isTest"]) == ("delivery.created", False)
    assert (event["data"]["id"], event["data"]["version"]) == (delivery["id"], delivery["version"])


async def test_each_status_emits_its_event(create_webhook, business, send_webhooks):
    webhook = await create_webhook(*DeliveryEventType)
    await business.create_delivery(status="delivered")

    await send_webhooks()

    assert sorted(webhook.get_received_types()) == [
        "delivery.assigned",
        "delivery.created",
        "delivery.delivered",
        "delivery.in_transit",
        "delivery.picked_up",
    ]


@pytest.mark.parametrize("status", ["cancelled", "failed"])
async def test_cancel_and_failure_in_the_app_emit_their_event(
    create_webhook, business, send_webhooks, status
):
    webhook = await create_webhook(f"delivery.{status}")
    await business.create_delivery(status=status)

    await send_webhooks()

    assert webhook.get_received_types() == [f"delivery.{status}"]


async def test_cancel_by_api_emits_its_event(
    create_webhook, business, live_key_client, send_webhooks
):
    webhook = await create_webhook("delivery.cancelled")
    delivery = await business.create_delivery()
    await live_key_client.post(f"/deliveries/{delivery['id']}/status", json={"status": "cancelled"})

    await send_webhooks()

    assert webhook.get_received_types() == ["delivery.cancelled"]


async def test_handoff_emits_its_event(create_webhook, business, send_webhooks):
    webhook = await create_webhook("delivery.handed_off")
    delivery = await business.create_delivery(mode="hybrid")
    await business.dispatcher.post(f"/deliveries/{delivery['id']}/handoff")

    await send_webhooks()

    assert webhook.get_received_types() == ["delivery.handed_off"]


async def test_refused_write_emits_nothing(create_webhook, business, send_webhooks):
    delivery = await business.create_delivery()
    webhook = await create_webhook(*DeliveryEventType)
    assert (await business.post_status(delivery, "delivered")).status_code == 409

    await send_webhooks()

    assert webhook.get_received_events() == []


async def test_event_of_another_partner_is_not_sent(webhook, other_business, send_webhooks):
    await other_business.create_delivery()

    await send_webhooks()

    assert webhook.get_received_events() == []


@pytest.mark.parametrize(("include_test_events", "expected_flags"), [(True, [True]), (False, [])])
async def test_test_delivery_is_sent_only_on_request(
    create_webhook, business, test_key_client, send_webhooks, include_test_events, expected_flags
):
    webhook = await create_webhook(includeTestEvents=include_test_events)
    await test_key_client.post("/deliveries", json=business.build_delivery_body())

    await send_webhooks()

    assert [event["isTest"] for event in webhook.get_received_events()] == expected_flags


async def test_batch_emits_one_event_for_each_delivery(
    webhook, business, live_key_client, send_webhooks
):
    items = [business.build_delivery_body()] * 80
    await live_key_client.post("/deliveries/batch", json={"items": items})

    await send_webhooks()

    delivery_ids = [event["data"]["id"] for event in webhook.get_received_events()]
    assert len(delivery_ids) == len(set(delivery_ids)) == 80


async def test_test_event_is_sent_whatever_the_subscription(webhook, send_webhooks):
    queued = await webhook.post_action("test")

    await send_webhooks()

    [event] = webhook.get_received_events()
    assert (event["id"], event["type"]) == (queued["eventId"], "webhook.test")
