import asyncio
from uuid import UUID, uuid4

from dropline.webhooks.concurrency import (
    DEFAULT_ENDPOINT_BOUND,
    MAX_OPEN_REQUESTS,
    RESPONSIVE_ENDPOINT_BOUND,
    ConcurrencyLimits,
)
from dropline.webhooks.leases import LEASE_DURATION, claim_messages
from dropline.webhooks.models import WebhookFailure
from dropline.webhooks.outcomes import Outcome, record_outcomes
from dropline.webhooks.sender import WebhookSender
from dropline.webhooks.transport import SendResult

TIMEOUT_RESULT = SendResult(10_000, WebhookFailure.TIMEOUT)
SUCCESS_RESULT = SendResult(100, None, 200)


async def claim_without_sending(runtime, webhook):
    async with runtime.begin() as uow:
        [message] = await claim_messages(uow, {UUID(webhook.id): 1})
    return message


async def test_event_is_sent_although_its_wake_up_was_lost(webhook, business, send_due_webhooks):
    await business.create_delivery()

    await send_due_webhooks()

    assert webhook.get_received_types() == ["delivery.created"]


async def test_leased_message_is_not_sent_by_another_worker(
    webhook, business, runtime, send_due_webhooks
):
    await business.create_delivery()
    await claim_without_sending(runtime, webhook)

    await send_due_webhooks()

    assert webhook.get_received_events() == []


async def test_message_of_a_killed_worker_is_sent_after_its_lease(
    webhook, business, runtime, clock, send_due_webhooks
):
    await business.create_delivery()
    await claim_without_sending(runtime, webhook)
    clock.advance(seconds=LEASE_DURATION.total_seconds())

    await send_due_webhooks()

    assert webhook.get_received_types() == ["delivery.created"]


async def test_outcome_of_an_expired_lease_does_not_undo_a_success(
    webhook, business, runtime, clock, send_due_webhooks
):
    await business.create_delivery()
    stale_outcome = Outcome(
        await claim_without_sending(runtime, webhook), clock.now(), TIMEOUT_RESULT
    )
    clock.advance(seconds=LEASE_DURATION.total_seconds())
    await send_due_webhooks()

    async with runtime.begin() as uow:
        await record_outcomes(uow, [stale_outcome])

    assert {attempt["eventState"] for attempt in await webhook.list_attempts()} == {"success"}


async def test_two_senders_send_each_message_once(webhook, runtime):
    event_ids = [(await webhook.post_action("test"))["eventId"] for _ in range(20)]
    senders = [WebhookSender(runtime), WebhookSender(runtime)]

    for sender in senders:
        sender.wake_endpoints([UUID(webhook.id)])
    for sender in senders:
        await sender.wait_until_idle()
        await sender.close()

    assert sorted(event["id"] for event in webhook.get_received_events()) == sorted(event_ids)


async def test_hung_endpoint_does_not_delay_another(
    create_webhook, business, receiver_server, run_queued_jobs
):
    hung_webhook = await create_webhook()
    hung_webhook.set_answer(delay_seconds=3600)
    await business.create_delivery()
    await run_queued_jobs()
    healthy_webhook = await create_webhook()

    await business.create_delivery()
    await run_queued_jobs()
    async with asyncio.timeout(30):
        while not await healthy_webhook.list_attempts():
            pass

    assert await hung_webhook.list_attempts() == []
    await receiver_server.close()


def test_endpoint_gets_the_high_bound_after_a_quick_answer():
    limits, endpoint_id = ConcurrencyLimits(), uuid4()

    limits.observe_result(endpoint_id, SUCCESS_RESULT)

    assert limits.allocate_slots([endpoint_id]) == {endpoint_id: RESPONSIVE_ENDPOINT_BOUND}


def test_endpoint_loses_the_high_bound_after_a_timeout():
    limits, endpoint_id = ConcurrencyLimits(), uuid4()
    limits.observe_result(endpoint_id, SUCCESS_RESULT)

    limits.observe_result(endpoint_id, TIMEOUT_RESULT)

    assert limits.allocate_slots([endpoint_id]) == {endpoint_id: DEFAULT_ENDPOINT_BOUND}


def test_endpoint_at_its_bound_gets_no_slot():
    limits, endpoint_id = ConcurrencyLimits(), uuid4()

    for _ in range(DEFAULT_ENDPOINT_BOUND):
        limits.acquire_slot(endpoint_id)

    assert limits.allocate_slots([endpoint_id]) == {}


def test_slots_of_all_endpoints_stay_within_the_total_bound():
    slot_counts = ConcurrencyLimits().allocate_slots([uuid4() for _ in range(1000)])

    assert sum(slot_counts.values()) == MAX_OPEN_REQUESTS
