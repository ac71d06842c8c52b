import itertools

import pytest
from aiohttp.test_utils import TestServer

from dev.webhook_receiver import WebhookReceiver
from dropline.billing.models import PlanId
from dropline.core.destinations import DestinationPolicy
from dropline.webhooks.outbox import SEND_JOB
from dropline.webhooks.outcomes import RETRY_DELAYS
from dropline.webhooks.sender import get_sender
from tests.support.database import update_subscription
from tests.support.webhooks import Webhook, create_fake_resolver


@pytest.fixture
def receiver():
    return WebhookReceiver()


@pytest.fixture
async def receiver_server(receiver):
    async with TestServer(receiver.app, host="127.0.0.1") as server:
        yield server


@pytest.fixture
async def sender(runtime, receiver_server):
    runtime.destination_policy = DestinationPolicy(
        allows_loopback=True, resolve_host=create_fake_resolver({})
    )
    get_sender.cache_clear()
    sender = get_sender(runtime)
    yield sender
    await sender.close()
    get_sender.cache_clear()


@pytest.fixture
def send_webhooks(sender, runtime, run_job):
    """Do what the wake-up jobs of the preceding requests cause."""

    async def send():
        while runtime.job_queue.requests:
            request = runtime.job_queue.requests.pop()
            if request.name == SEND_JOB:
                await run_job(request.name, *request.arguments)
        await sender.wait_until_idle()

    return send


@pytest.fixture
def send_due_webhooks(sender, run_job):
    """Do what the periodic job causes."""

    async def send():
        await run_job("webhooks.send_due_messages")
        await sender.wait_until_idle()

    return send


@pytest.fixture
async def create_webhook(business, runtime, receiver, receiver_server, sender):
    await update_subscription(runtime, business, plan_id=PlanId.ENTERPRISE)
    names = map(str, itertools.count())

    async def create(*events, **fields):
        name = next(names)
        url = str(receiver_server.make_url(f"/hooks/{name}"))
        body = {"url": url, "events": events or ["delivery.created"], **fields}
        endpoint = (await business.owner.post("/webhooks", json=body)).raise_for_status().json()
        return Webhook(business.owner, endpoint["id"], endpoint["secret"], receiver.hooks[name])

    return create


@pytest.fixture
async def webhook(create_webhook):
    return await create_webhook()


@pytest.fixture
async def failed_once_webhook(webhook, business, send_webhooks):
    """An endpoint that answers 500, after the first attempt of one event."""
    webhook.set_answer(status_code=500)
    await business.create_delivery()
    await send_webhooks()
    return webhook


@pytest.fixture
def run_all_retries(clock, send_due_webhooks):
    async def run():
        for delay in RETRY_DELAYS:
            clock.advance(seconds=delay.total_seconds())
            await send_due_webhooks()

    return run
