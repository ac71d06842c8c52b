"""Lists attempts, and sends messages on a member's request."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, update

from dropline.auth.caller import Caller
from dropline.core.errors import NotFoundError
from dropline.core.pagination import fetch_page
from dropline.core.runtime import UnitOfWork
from dropline.webhooks.endpoints import audit_endpoint
from dropline.webhooks.errors import WebhookInactiveError
from dropline.webhooks.models import (
    IS_UNDELIVERED,
    TEST_EVENT_TYPE,
    WebhookAttempt,
    WebhookEndpoint,
    WebhookMessage,
    WebhookMessageState,
)
from dropline.webhooks.outbox import enqueue_send_job, queue_test_event
from dropline.webhooks.schemas import (
    MAX_REPORTED_COUNT,
    WebhookAttemptPage,
    WebhookAttemptQuery,
    WebhookAttemptResponse,
)

# Missed, failed, or waiting for a retry.
IS_REPLAYABLE = and_(
    IS_UNDELIVERED,
    WebhookMessage.event_type != TEST_EVENT_TYPE,
    or_(WebhookMessage.state != WebhookMessageState.PENDING, WebhookMessage.failure_count > 0),
)


async def list_attempts(
    uow: UnitOfWork, endpoint: WebhookEndpoint, query: WebhookAttemptQuery
) -> WebhookAttemptPage:
    statement = select(WebhookAttempt).where(WebhookAttempt.endpoint_id == endpoint.id)
    if query.state:
        statement = statement.where(WebhookAttempt.state == query.state)
    attempts, next_cursor = await fetch_page(
        uow.session,
        statement,
        query,
        order_by=[WebhookAttempt.at, WebhookAttempt.id],
        descending=True,
    )
    return WebhookAttemptPage(
        items=[WebhookAttemptResponse.model_validate(attempt) for attempt in attempts],
        next_cursor=next_cursor,
    )


async def count_replayable_messages(uow: UnitOfWork, endpoint: WebhookEndpoint) -> int:
    messages = (
        select(WebhookMessage.event_id)
        .where(WebhookMessage.endpoint_id == endpoint.id, IS_REPLAYABLE)
        .limit(MAX_REPORTED_COUNT)
        .subquery()
    )
    return (await uow.session.execute(select(func.count()).select_from(messages))).scalar_one()


async def send_test_event(uow: UnitOfWork, caller: Caller, endpoint: WebhookEndpoint) -> str:
    _require_active(endpoint)
    await audit_endpoint(uow, caller, "tested", endpoint)
    return queue_test_event(uow, endpoint.id)


async def redeliver_attempt(
    uow: UnitOfWork, caller: Caller, endpoint: WebhookEndpoint, attempt_id: UUID
) -> str:
    """Send the event of `attempt_id` again, and return the event id."""
    attempt = await uow.session.get(WebhookAttempt, attempt_id)
    if attempt is None or attempt.endpoint_id != endpoint.id:
        raise NotFoundError(f"Webhook attempt {attempt_id} does not exist")
    await _restart_messages(uow, endpoint, WebhookMessage.event_id == attempt.event_id)
    after = {"event": attempt.message.event_type}
    await audit_endpoint(uow, caller, "redelivered", endpoint, after=after)
    return attempt.event_id


async def replay_messages(
    uow: UnitOfWork, caller: Caller, endpoint: WebhookEndpoint, since: datetime
) -> int:
    """Send the failed and missed events from `since` on again, and return their count."""
    condition = and_(IS_REPLAYABLE, WebhookMessage.created_at >= since)
    event_count = await _restart_messages(uow, endpoint, condition)
    await audit_endpoint(uow, caller, "replayed", endpoint, after={"eventCount": event_count})
    return event_count


async def _restart_messages(
    uow: UnitOfWork, endpoint: WebhookEndpoint, condition: ColumnElement[bool]
) -> int:
    """Make the matching messages due, oldest first, with their whole retry schedule ahead."""
    _require_active(endpoint)
    connection = await uow.session.connection()
    result = await connection.execute(
        update(WebhookMessage)
        .where(WebhookMessage.endpoint_id == endpoint.id, condition)
        .values(
            state=WebhookMessageState.PENDING,
            next_attempt_at=WebhookMessage.created_at,
            failure_count=0,
            first_sent_at=None,
        )
    )
    enqueue_send_job(uow, [endpoint.id])
    return result.rowcount


def _require_active(endpoint: WebhookEndpoint) -> None:
    if not endpoint.active:
        raise WebhookInactiveError(f"Webhook endpoint {endpoint.id} is inactive")
