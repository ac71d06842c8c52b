"""Sends the outbox's messages on the event loop of a worker process.

A job only wakes the sender and returns, so a slow receiver holds a socket and never a process.
"""

import asyncio
from collections import Counter
from collections.abc import Iterable
from functools import cache
from uuid import UUID

import structlog

from dropline.core.crypto import decrypt_text
from dropline.core.runtime import Runtime
from dropline.webhooks.concurrency import ConcurrencyLimits
from dropline.webhooks.leases import ClaimedMessage, claim_messages
from dropline.webhooks.outcomes import Outcome, record_outcomes
from dropline.webhooks.signing import build_signature_headers
from dropline.webhooks.transport import WebhookTransport

# Under load, this pause lets one transaction claim or record many messages.
BATCH_INTERVAL_SECONDS = 0.01

logger = structlog.get_logger()


class WebhookSender:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._transport = WebhookTransport(runtime.destination_policy)
        self._limits = ConcurrencyLimits()
        self._due_endpoint_ids: set[UUID] = set()
        self._send_tasks: set[asyncio.Task[None]] = set()
        self._outcomes: list[Outcome] = []
        self._has_work = asyncio.Event()
        self._loop_task: asyncio.Task[None] | None = None
        self._is_closing = False

    def wake_endpoints(self, endpoint_ids: Iterable[UUID]) -> None:
        """Start sending the due messages of `endpoint_ids`, without waiting for it."""
        self._due_endpoint_ids.update(endpoint_ids)
        self._has_work.set()
        if self._loop_task is None or self._loop_task.done():
            self._loop_task = asyncio.create_task(self._run_loop())

    async def wait_until_idle(self) -> None:
        if self._loop_task:
            await self._loop_task

    async def close(self) -> None:
        """Finish and record the open requests, and claim no more."""
        self._is_closing = True
        await self.wait_until_idle()
        await self._transport.close()

    async def _run_loop(self) -> None:
        while self._send_tasks or self._has_work.is_set():
            await self._has_work.wait()
            self._has_work.clear()
            try:
                await self._start_due_sends()
                await self._record_finished_sends()
            except Exception:
                # The messages stay in the outbox, where the periodic job finds them again.
                logger.exception("webhook_batch_failed")
            await asyncio.sleep(BATCH_INTERVAL_SECONDS)

    async def _start_due_sends(self) -> None:
        slot_counts = self._limits.allocate_slots(self._due_endpoint_ids)
        if self._is_closing or not slot_counts:
            return
        # Removed before the claim, so that a wake-up that arrives during it is kept.
        self._due_endpoint_ids -= slot_counts.keys()
        async with self._runtime.begin() as uow:
            messages = await claim_messages(uow, slot_counts)

        for message in messages:
            self._limits.acquire_slot(message.endpoint_id)
            task = asyncio.create_task(self._send_message(message))
            self._send_tasks.add(task)
            task.add_done_callback(self._finish_send_task)
        # An endpoint that filled all its slots may have more due messages.
        claimed_counts = Counter(message.endpoint_id for message in messages)
        self._due_endpoint_ids.update(
            endpoint_id
            for endpoint_id, slot_count in slot_counts.items()
            if claimed_counts[endpoint_id] == slot_count
        )
        # Endpoints that got no slot can use the slots that this claim left unused.
        if self._limits.allocate_slots(self._due_endpoint_ids):
            self._has_work.set()

    async def _send_message(self, message: ClaimedMessage) -> None:
        try:
            sent_at = self._runtime.clock.now()
            body = message.payload.encode()
            headers = build_signature_headers(
                self._decrypt_secrets(message),
                event_id=message.event_id,
                body=body,
                sent_at=sent_at,
            )
            result = await self._transport.send_request(message.url, body, headers)
            self._limits.observe_result(message.endpoint_id, result)
            self._outcomes.append(Outcome(message, sent_at, result))
        except Exception:
            logger.exception("webhook_send_failed", event_id=message.event_id)
        finally:
            self._limits.release_slot(message.endpoint_id)

    def _finish_send_task(self, task: asyncio.Task[None]) -> None:
        self._send_tasks.remove(task)
        self._has_work.set()

    def _decrypt_secrets(self, message: ClaimedMessage) -> list[str]:
        ciphertexts = [message.encrypted_secret, message.encrypted_previous_secret]
        return [decrypt_text(self._runtime.settings, text) for text in ciphertexts if text]

    async def _record_finished_sends(self) -> None:
        outcomes, self._outcomes = self._outcomes, []
        if outcomes:
            async with self._runtime.begin() as uow:
                await record_outcomes(uow, outcomes)


@cache
def get_sender(runtime: Runtime) -> WebhookSender:
    """Return the one sender of `runtime`, which closes with it."""
    sender = WebhookSender(runtime)
    runtime.exit_stack.push_async_callback(sender.close)
    return sender
