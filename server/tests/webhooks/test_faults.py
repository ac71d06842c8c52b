"""The quick cases of benchmarks/faults.py."""

import socket

import pytest
from sqlalchemy import text

from dropline.core.jobs import CeleryJobQueue
from dropline.deliveries import group_commit
from dropline.deliveries.models import Delivery
from dropline.webhooks.models import WebhookMessage
from tests.support.database import count_rows


@pytest.fixture
def unreachable_job_queue(runtime, settings):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{closed_socket.getsockname()[1]}"
        runtime.job_queue = CeleryJobQueue(settings.model_copy(update={"redis_url": redis_url}))
        yield
        runtime.job_queue.close()


async def test_webhook_of_a_create_without_redis_follows_later(
    business, webhook, unreachable_job_queue, send_due_webhooks
):
    await business.create_delivery()

    await send_due_webhooks()

    assert len(webhook.hook.requests) == 1


async def test_create_that_loses_its_connection_is_stored_once_when_repeated(
    runtime, business, webhook, monkeypatch
):
    async def terminate_connection(uow, *arguments):
        monkeypatch.undo()
        await uow.session.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    monkeypatch.setattr(group_commit, "store_responses", terminate_connection)
    request = {"json": business.build_delivery_body(), "headers": {"Idempotency-Key": "order-1"}}

    responses = [await business.owner.post("/deliveries", **request) for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 201]
    assert [await count_rows(runtime, model) for model in (Delivery, WebhookMessage)] == [1, 1]
