"""Records what a send returned: the attempt, the retry schedule and the endpoint's health."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, insert, select, update

from dropline.core.database import JsonObject
from dropline.core.runtime import UnitOfWork
from dropline.webhooks.leases import ClaimedMessage
from dropline.webhooks.models import (
    TEST_EVENT_TYPE,
    WebhookAttempt,
    WebhookAttemptState,
    WebhookEndpoint,
    WebhookMessage,
    WebhookMessageState,
)
from dropline.webhooks.transport import SendResult

RETRY_DELAYS = (
    timedelta(minutes=1),
    timedelta(minutes=5),
    timedelta(minutes=30),
    timedelta(hours=2),
    timedelta(hours=12),
)

LOCK_ENDPOINTS = (
    select(WebhookEndpoint)
    .where(WebhookEndpoint.id.in_(bindparam("endpoint_ids", expanding=True)))
    .order_by(WebhookEndpoint.id)
    .with_for_update(key_share=True)
)
INSERT_ATTEMPT = insert(WebhookAttempt)
UPDATE_CLAIMED_MESSAGE = update(WebhookMessage).where(
    WebhookMessage.endpoint_id == bindparam("claimed_endpoint_id"),
    WebhookMessage.event_id == bindparam("claimed_event_id"),
    WebhookMessage.attempt_count == bindparam("claimed_attempt_count"),
)


@dataclass(frozen=True)
class Outcome:
    message: ClaimedMessage
    sent_at: datetime
    result: SendResult


async def record_outcomes(uow: UnitOfWork, outcomes: Sequence[Outcome]) -> None:
    endpoint_ids = list({outcome.message.endpoint_id for outcome in outcomes})
    endpoints = {
        endpoint.id: endpoint
        for endpoint in await uow.session.scalars(LOCK_ENDPOINTS, {"endpoint_ids": endpoint_ids})
    }
    attempt_rows, message_rows = [], []
    for outcome in outcomes:
        endpoint = endpoints.get(outcome.message.endpoint_id)
        # The partner was deleted during the send.
        if endpoint is None:
            continue
        state, next_retry_at = _get_next_step(endpoint, outcome)
        _update_health(endpoint, outcome, state)
        attempt_rows.append(_build_attempt_row(outcome, next_retry_at))
        message_rows.append(_build_message_row(outcome, state, next_retry_at))
    if attempt_rows:
        connection = await uow.session.connection()
        await connection.execute(UPDATE_CLAIMED_MESSAGE, message_rows)
        await connection.execute(INSERT_ATTEMPT, attempt_rows)


def _get_next_step(
    endpoint: WebhookEndpoint, outcome: Outcome
) -> tuple[WebhookMessageState, datetime | None]:
    """Return the message's new state and the time of its next retry."""
    message = outcome.message
    if outcome.result.failure is None:
        return WebhookMessageState.SUCCESS, None
    if message.event_type == TEST_EVENT_TYPE or message.failure_count >= len(RETRY_DELAYS):
        return WebhookMessageState.FAILED, None
    if not endpoint.active:
        return WebhookMessageState.MISSED, None
    return WebhookMessageState.PENDING, outcome.sent_at + RETRY_DELAYS[message.failure_count]


def _update_health(endpoint: WebhookEndpoint, outcome: Outcome, state: WebhookMessageState) -> None:
    if state == WebhookMessageState.SUCCESS:
        endpoint.last_success_at = max(outcome.sent_at, endpoint.last_success_at or outcome.sent_at)
        endpoint.failing_since = None
        return
    endpoint.last_failure_at = outcome.sent_at
    has_used_all_retries = outcome.message.failure_count >= len(RETRY_DELAYS)
    has_succeeded_since = (
        endpoint.last_success_at is not None
        and endpoint.last_success_at > outcome.message.first_sent_at
    )
    if has_used_all_retries and not has_succeeded_since and endpoint.failing_since is None:
        endpoint.failing_since = outcome.sent_at


def _build_attempt_row(outcome: Outcome, next_retry_at: datetime | None) -> JsonObject:
    message, result = outcome.message, outcome.result
    return {
        "endpoint_id": message.endpoint_id,
        "event_id": message.event_id,
        "attempt": message.attempt_count,
        "state": WebhookAttemptState.FAILED if result.failure else WebhookAttemptState.SUCCESS,
        "failure": result.failure,
        "status_code": result.status_code,
        "response_excerpt": result.response_excerpt,
        "duration_ms": result.duration_ms,
        "next_retry_at": next_retry_at,
        "at": outcome.sent_at,
    }


def _build_message_row(
    outcome: Outcome, state: WebhookMessageState, next_retry_at: datetime | None
) -> JsonObject:
    message = outcome.message
    return {
        "claimed_endpoint_id": message.endpoint_id,
        "claimed_event_id": message.event_id,
        "claimed_attempt_count": message.attempt_count,
        "state": state,
        "next_attempt_at": next_retry_at,
        "failure_count": message.failure_count + (1 if outcome.result.failure else 0),
    }
