from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, or_, select, tuple_

from dropline.auth.caller import Caller
from dropline.core.runtime import Job, Runtime, UnitOfWork
from dropline.notifications.models import AlertKind
from dropline.notifications.service import Alert, notify_members
from dropline.partners.models import Partner
from dropline.webhooks.endpoints import audit_endpoint, deactivate_endpoint, get_host
from dropline.webhooks.leases import find_due_endpoint_ids
from dropline.webhooks.models import WebhookEndpoint, WebhookMessage
from dropline.webhooks.outbox import SEND_JOB
from dropline.webhooks.sender import get_sender

DISABLE_DELAY = timedelta(days=3)
MESSAGE_RETENTION = timedelta(days=30)
DELETED_ENDPOINT_RETENTION = timedelta(hours=1)
PURGE_CHUNK_SIZE = 5000


async def send_messages(runtime: Runtime, *endpoint_ids: str) -> None:
    get_sender(runtime).wake_endpoints(map(UUID, endpoint_ids))


async def send_due_messages(runtime: Runtime) -> None:
    """Find retries, expired leases, and the messages whose wake-up Redis has lost."""
    async with runtime.begin() as uow:
        endpoint_ids = await find_due_endpoint_ids(uow)
    if endpoint_ids:
        get_sender(runtime).wake_endpoints(endpoint_ids)


async def disable_failing_endpoints(runtime: Runtime) -> None:
    async with runtime.begin() as uow:
        rows = await uow.session.execute(
            select(WebhookEndpoint, Partner)
            .join(Partner)
            .where(
                WebhookEndpoint.active, WebhookEndpoint.failing_since <= uow.now() - DISABLE_DELAY
            )
            .with_for_update(of=WebhookEndpoint, key_share=True, skip_locked=True)
        )
        for endpoint, partner in rows.all():
            await _disable_endpoint(uow, endpoint, partner)


async def purge_expired_rows(runtime: Runtime) -> None:
    """Delete old messages with their attempts, then the endpoints that members have deleted."""
    cutoff = runtime.clock.now() - MESSAGE_RETENTION
    message_key = (WebhookMessage.endpoint_id, WebhookMessage.event_id)
    expired_keys = (
        select(*message_key)
        .where(
            WebhookMessage.created_at < cutoff,
            or_(
                WebhookMessage.next_attempt_at.is_(None),
                WebhookMessage.endpoint_id.not_in(
                    select(WebhookEndpoint.id).where(WebhookEndpoint.active)
                ),
            ),
        )
        .limit(PURGE_CHUNK_SIZE)
    )
    delete_chunk = delete(WebhookMessage).where(tuple_(*message_key).in_(expired_keys))
    deleted_count = PURGE_CHUNK_SIZE
    while deleted_count == PURGE_CHUNK_SIZE:
        async with runtime.engine.begin() as connection:
            deleted_count = (await connection.execute(delete_chunk)).rowcount

    is_expired = WebhookEndpoint.deleted_at < runtime.clock.now() - DELETED_ENDPOINT_RETENTION
    async with runtime.engine.begin() as connection:
        await connection.execute(delete(WebhookEndpoint).where(is_expired))


async def _disable_endpoint(uow: UnitOfWork, endpoint: WebhookEndpoint, partner: Partner) -> None:
    await deactivate_endpoint(uow, endpoint)
    endpoint.disabled_at = uow.now()
    await audit_endpoint(
        uow,
        Caller(partner, actor="Dropline"),
        "disabled",
        endpoint,
        before={"active": True},
        after={"active": False},
    )
    alert = Alert(
        AlertKind.WEBHOOK_DISABLED,
        title="A webhook was turned off",
        body=(
            f"{get_host(endpoint)} has been failing for {DISABLE_DELAY.days} days. Fix it, turn it "
            f"back on and replay what it missed. Events are kept for {MESSAGE_RETENTION.days} days."
        ),
        subject_id=endpoint.id,
    )
    await notify_members(uow, partner, alert)


JOBS = [
    Job(SEND_JOB, send_messages),
    Job("webhooks.send_due_messages", send_due_messages, timedelta(seconds=5)),
    Job("webhooks.disable_failing_endpoints", disable_failing_endpoints, timedelta(minutes=5)),
    Job("webhooks.purge_expired_rows", purge_expired_rows, timedelta(hours=1)),
]
