import pytest


async def replay_since(webhook, since):
    return (await webhook.post_action("replay", since=since.isoformat()))["eventCount"]


@pytest.fixture
async def missed_webhook(create_webhook, business, send_webhooks):
    """An endpoint that is active again after it has missed one event."""
    webhook = await create_webhook(active=False)
    await business.create_delivery()
    await webhook.update_endpoint(active=True)
    await send_webhooks()
    return webhook


async def test_missed_event_waits_for_a_replay(missed_webhook, send_due_webhooks):
    await send_due_webhooks()

    assert missed_webhook.get_received_events() == []
    assert (await missed_webhook.get_endpoint())["replayableCount"] == 1


async def test_replay_sends_a_missed_event(missed_webhook, clock, send_webhooks):
    await replay_since(missed_webhook, clock.now())

    await send_webhooks()

    assert missed_webhook.get_received_types() == ["delivery.created"]


async def test_replay_leaves_out_events_before_since(missed_webhook, clock):
    clock.advance(seconds=1)

    assert await replay_since(missed_webhook, clock.now()) == 0


async def test_replay_leaves_out_delivered_events(webhook, business, clock, send_webhooks):
    await business.create_delivery()
    await send_webhooks()

    assert await replay_since(webhook, clock.now()) == 0


async def test_replay_sends_an_event_that_used_all_retries(
    failed_once_webhook, clock, run_all_retries, send_webhooks
):
    since = clock.now()
    await run_all_retries()
    failed_once_webhook.set_answer(status_code=200)

    await replay_since(failed_once_webhook, since)
    await send_webhooks()

    attempt = (await failed_once_webhook.list_attempts())[0]
    assert (attempt["attempt"], attempt["state"]) == (7, "success")


async def test_deactivation_stops_the_retries(failed_once_webhook, run_all_retries):
    await failed_once_webhook.update_endpoint(active=False)

    await run_all_retries()

    [attempt] = await failed_once_webhook.list_attempts()
    assert attempt["eventState"] == "missed"


async def test_redelivery_sends_the_same_body(failed_once_webhook, send_webhooks):
    [attempt] = await failed_once_webhook.list_attempts()

    await failed_once_webhook.post_action(f"attempts/{attempt['id']}/redeliver")
    await send_webhooks()

    first_request, second_request = failed_once_webhook.hook.requests
    assert second_request.body == first_request.body


async def test_attempt_of_another_endpoint_cannot_be_redelivered(
    failed_once_webhook, create_webhook
):
    [attempt] = await failed_once_webhook.list_attempts()
    other = await create_webhook()

    response = await other.client.post(f"{other.path}/attempts/{attempt['id']}/redeliver")

    assert response.status_code == 404


@pytest.mark.parametrize("action", ["test", "replay"])
async def test_inactive_endpoint_refuses_to_send(create_webhook, clock, action):
    webhook = await create_webhook(active=False)

    response = await webhook.client.post(
        f"{webhook.path}/{action}", json={"since": clock.now().isoformat()}
    )

    assert (response.status_code, response.json()["code"]) == (409, "webhook_inactive")


@pytest.mark.parametrize(("age_days", "expected_count"), [(30, 1), (31, 0)])
async def test_missed_event_is_kept_for_30_days(
    missed_webhook, clock, run_job, age_days, expected_count
):
    clock.advance(days=age_days)

    await run_job("webhooks.purge_expired_rows")

    assert (await missed_webhook.get_endpoint())["replayableCount"] == expected_count


async def test_old_attempts_are_purged(webhook, business, clock, send_webhooks, run_job):
    await business.create_delivery()
    await send_webhooks()
    clock.advance(days=31)

    await run_job("webhooks.purge_expired_rows")

    assert await webhook.list_attempts() == []
