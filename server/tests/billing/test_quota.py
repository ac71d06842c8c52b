import asyncio

from tests.support.billing import change_plan, get_billing, list_alert_kinds, set_used_deliveries
from tests.support.mail import read_queued_mails


async def test_a_new_business_is_on_the_free_plan(business):
    billing = await get_billing(business)

    limits = [billing[name] for name in ("monthlyDeliveryLimit", "apiKeyLimit", "webhookLimit")]
    assert (billing["planId"], billing["status"], limits) == ("free", "active", [100, 2, 1])


async def test_usage_counts_live_deliveries_only(business, test_key_client):
    await business.create_delivery()
    response = await test_key_client.post("/deliveries", json=business.build_delivery_body())
    response.raise_for_status()

    assert (await get_billing(business))["usedDeliveries"] == 1


async def test_usage_counts_active_keys(business, live_key_client, test_key_client):
    key = (await business.owner.get("/keys")).json()["items"][0]
    (await business.owner.delete(f"/keys/{key['id']}")).raise_for_status()

    assert (await get_billing(business))["usedApiKeys"] == 1


async def test_the_owner_is_warned_once_at_80_percent(runtime, business):
    await set_used_deliveries(runtime, business, 78)
    await business.create_delivery()
    assert await list_alert_kinds(business.owner) == []

    await business.create_delivery()
    await business.create_delivery()

    assert await list_alert_kinds(business.owner) == ["delivery_limit_near"]


async def test_the_owner_is_mailed_once_at_the_limit(runtime, business):
    await set_used_deliveries(runtime, business, 99)

    statuses = [(await business.post_delivery()).status_code for _ in range(3)]

    assert statuses == [201, 402, 402]
    mails = await read_queued_mails(runtime)
    assert [mail.subject for mail in mails] == ["Monthly delivery limit reached"]


async def test_the_limit_alert_repeats_in_the_next_period(runtime, business, clock, run_job):
    for _ in range(2):
        await set_used_deliveries(runtime, business, 99)
        await business.create_delivery()
        clock.advance(days=31)
        await run_job("billing.renew_subscriptions")

    assert await list_alert_kinds(business.owner) == ["delivery_limit_reached"] * 2


async def test_an_active_delivery_can_finish_at_the_limit(runtime, business):
    delivery = await business.create_delivery("in_transit")
    await set_used_deliveries(runtime, business, 100)

    assert (await business.post_status(delivery, "delivered")).status_code == 200


async def test_an_upgrade_lifts_the_limit_at_once(runtime, business):
    await set_used_deliveries(runtime, business, 100)

    await change_plan(business, "growth")

    assert (await business.post_delivery()).status_code == 201


async def test_the_quota_resets_even_if_the_renewal_job_is_late(runtime, business, clock):
    await set_used_deliveries(runtime, business, 100)
    clock.advance(days=31)

    await business.create_delivery()

    assert (await get_billing(business))["usedDeliveries"] == 1


async def test_creations_that_race_the_renewal_count_in_the_new_period(
    runtime, business, clock, run_job
):
    await set_used_deliveries(runtime, business, 50)
    clock.advance(days=31)

    creations = [business.create_delivery() for _ in range(6)]
    await asyncio.gather(*creations, run_job("billing.renew_subscriptions"))

    assert (await get_billing(business))["usedDeliveries"] == 6


async def test_a_refused_creation_uses_no_reference_number(runtime, business):
    await set_used_deliveries(runtime, business, 100)
    await business.post_delivery()
    await change_plan(business, "growth")

    assert (await business.create_delivery())["reference"] == "1001"
