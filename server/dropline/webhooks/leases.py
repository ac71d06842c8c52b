"""Claims due messages. If the claiming worker dies, they are due again when their lease ends."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select, text

from dropline.core.runtime import UnitOfWork
from dropline.webhooks.models import WebhookEndpoint, WebhookMessage

# Three times the time limit of a request.
LEASE_DURATION = timedelta(seconds=30)

CLAIM_MESSAGES = text("""
    WITH due AS MATERIALIZED (
        SELECT endpoint.*, message.event_id
        FROM unnest(CAST(:endpoint_ids AS uuid[]), CAST(:max_counts AS integer[]))
            AS request(id, max_count)
        JOIN webhook_endpoints AS endpoint USING (id)
        CROSS JOIN LATERAL (
            SELECT event_id FROM webhook_messages
            WHERE endpoint_id = endpoint.id AND next_attempt_at <= :now
            ORDER BY next_attempt_at
            LIMIT request.max_count
            FOR NO KEY UPDATE SKIP LOCKED
        ) AS message
        WHERE endpoint.active
    )
    UPDATE webhook_messages AS message
    SET next_attempt_at = :lease_end,
        attempt_count = attempt_count + 1,
        first_sent_at = coalesce(first_sent_at, :now)
    FROM due
    WHERE message.endpoint_id = due.id AND message.event_id = due.event_id
    RETURNING message.endpoint_id, message.event_id, event_type, payload, attempt_count,
        failure_count, first_sent_at, url, encrypted_secret,
        CASE WHEN previous_secret_expires_at > :now THEN encrypted_previous_secret END
            AS encrypted_previous_secret
""")


@dataclass(frozen=True)
class ClaimedMessage:
    endpoint_id: UUID
    event_id: str
    event_type: str
    payload: str
    attempt_count: int
    failure_count: int
    first_sent_at: datetime
    url: str
    encrypted_secret: str
    # Set only during the overlap after a rotation.
    encrypted_previous_secret: str | None


async def claim_messages(uow: UnitOfWork, max_counts: Mapping[UUID, int]) -> list[ClaimedMessage]:
    """Lease up to `max_counts[endpoint_id]` due messages of each endpoint, oldest first."""
    now = uow.now()
    rows = await uow.session.execute(
        CLAIM_MESSAGES,
        {
            "endpoint_ids": list(max_counts),
            "max_counts": list(max_counts.values()),
            "now": now,
            "lease_end": now + LEASE_DURATION,
        },
    )
    messages = [ClaimedMessage(**row) for row in rows.mappings()]
    return sorted(messages, key=lambda message: message.event_id)


async def find_due_endpoint_ids(uow: UnitOfWork) -> list[UUID]:
    has_due_message = exists().where(
        WebhookMessage.endpoint_id == WebhookEndpoint.id,
        WebhookMessage.next_attempt_at <= uow.now(),
    )
    statement = select(WebhookEndpoint.id).where(WebhookEndpoint.active, has_due_message)
    return list(await uow.session.scalars(statement))
