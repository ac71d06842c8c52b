"""API keys, logged requests and webhook endpoints. The requests and answers are invented."""

from datetime import timedelta

from pydantic import AnyHttpUrl
from sqlalchemy import select

from dev.seed.business import Demo
from dev.webhook_receiver import RECEIVER_URL
from dropline.api_keys.models import ApiKey, ApiKeyEnv
from dropline.api_keys.request_log import RequestLogEntry, RequestLogWriter
from dropline.api_keys.schemas import ApiKeyCreate
from dropline.api_keys.service import create_key, revoke_key
from dropline.core.database import generate_id
from dropline.deliveries.events import DeliveryEventType
from dropline.members.models import Role
from dropline.webhooks.endpoints import create_endpoint
from dropline.webhooks.leases import claim_messages, find_due_endpoint_ids
from dropline.webhooks.models import WebhookFailure, WebhookMessage
from dropline.webhooks.outcomes import Outcome, record_outcomes
from dropline.webhooks.schemas import WebhookCreate
from dropline.webhooks.transport import SendResult

# Minutes ago, key name, method, path, status code and error code.
REQUESTS = [
    (95, "Staging shop", "POST", "/deliveries/batch", 200, None),
    (41, "Old website", "POST", "/deliveries", 401, "api_key_revoked"),
    (34, "Counter POS", "POST", "/deliveries", 201, None),
    (21, "Counter POS", "GET", "/geo/search", 200, None),
    (20, "Counter POS", "POST", "/deliveries", 422, "outside_hyperlocal_range"),
    (19, "Counter POS", "POST", "/deliveries", 201, None),
    (9, "Counter POS", "POST", "/quotes", 200, None),
    (4, "Counter POS", "POST", "/deliveries", 201, None),
    (2, "Counter POS", "GET", "/deliveries", 200, None),
]
FAILED_RESULT = SendResult(212, WebhookFailure.HTTP_STATUS, 500, "The receiver answered 500")
FAILED_EVENT_INDEX = -5


async def seed_api_keys(demo: Demo) -> None:
    owner = demo.callers[Role.OWNER]
    async with demo.runtime.begin() as uow:
        old_key = await create_key(uow, owner, ApiKeyCreate(name="Old website", env=ApiKeyEnv.LIVE))
        await revoke_key(uow, owner, old_key.id)
        await create_key(uow, owner, ApiKeyCreate(name="Staging shop", env=ApiKeyEnv.TEST))
        await create_key(uow, owner, ApiKeyCreate(name="Counter POS", env=ApiKeyEnv.LIVE))


async def seed_webhook_endpoints(demo: Demo) -> None:
    """Runs before the active deliveries are seeded, so that their events reach the outbox."""
    requests = [
        WebhookCreate(url=AnyHttpUrl(f"{RECEIVER_URL}/hooks/demo"), events=list(DeliveryEventType)),
        WebhookCreate(
            url=AnyHttpUrl(f"{RECEIVER_URL}/hooks/accounting"),
            events=[DeliveryEventType.CREATED, DeliveryEventType.DELIVERED],
            active=False,
        ),
    ]
    async with demo.runtime.begin() as uow:
        for request in requests:
            await create_endpoint(uow, demo.callers[Role.OWNER], request)


async def seed_webhook_attempts(demo: Demo) -> None:
    """Answer each message when it is due. One fails, and succeeds on its retry."""
    async with demo.runtime.begin() as uow:
        [endpoint_id] = await find_due_endpoint_ids(uow)
        due_times = await uow.session.scalars(
            select(WebhookMessage.created_at)
            .where(WebhookMessage.endpoint_id == endpoint_id)
            .order_by(WebhookMessage.created_at)
        )
        times = list(due_times)
        failure_time = times[FAILED_EVENT_INDEX]
        for due_at in sorted([*times, failure_time + timedelta(minutes=1)]):
            demo.clock.current_time = due_at
            duration_ms = demo.generator.randrange(40, 180)
            success = SendResult(duration_ms, None, 200, "The receiver answered 200")
            result = FAILED_RESULT if due_at == failure_time else success
            messages = await claim_messages(uow, {endpoint_id: 1})
            await record_outcomes(uow, [Outcome(message, due_at, result) for message in messages])
    demo.clock.current_time = demo.now


async def seed_request_log(demo: Demo) -> None:
    async with demo.runtime.begin() as uow:
        keys = await uow.session.scalars(select(ApiKey).where(ApiKey.partner_id == demo.partner.id))
        secret_hashes = {key.name: key.secret_hash for key in keys}
    writer = RequestLogWriter(demo.runtime)
    for age_minutes, key_name, method, path, status_code, error_code in REQUESTS:
        demo.clock.current_time = demo.now - timedelta(minutes=age_minutes)
        entry = RequestLogEntry(
            id=generate_id(),
            secret_hash=secret_hashes[key_name],
            request_id=f"req_{generate_id().hex}",
            method=method,
            path=path,
            status_code=status_code,
            error_code=error_code,
            duration_ms=demo.generator.randrange(4, 30),
            at=demo.clock.now(),
        )
        await writer.write_entry(entry)
    demo.clock.current_time = demo.now
