"""Writes events into the outbox, in the transaction of the change that they report."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Generic, TypeVar
from uuid import UUID

import orjson
from pydantic import Field
from sqlalchemy import text

from dropline.core.database import generate_id
from dropline.core.runtime import UnitOfWork
from dropline.core.schemas import Schema
from dropline.deliveries.events import DeliveryChange
from dropline.deliveries.schemas import DeliveryData
from dropline.webhooks.models import TEST_EVENT_TYPE, WebhookMessage, WebhookMessageState

SEND_JOB = "webhooks.send_messages"

INSERT_MESSAGES = text("""
    WITH message AS (
        INSERT INTO webhook_messages (
            endpoint_id, event_id, event_type, payload, state, next_attempt_at, created_at)
        SELECT endpoint.id, event.id, event.type, event.payload,
            CASE WHEN endpoint.active THEN 'pending' ELSE 'missed' END,
            CASE WHEN endpoint.active THEN CAST(:now AS timestamptz) END,
            :now
        FROM webhook_endpoints AS endpoint
        JOIN json_to_recordset(CAST(:events AS json))
            AS event(id text, type text, is_test boolean, payload text)
            ON event.type = ANY (endpoint.events)
                AND (endpoint.include_test_events OR NOT event.is_test)
        WHERE endpoint.partner_id = :partner_id AND endpoint.deleted_at IS NULL
        RETURNING endpoint_id, state
    )
    SELECT DISTINCT endpoint_id FROM message WHERE state = 'pending'
""")

DataT = TypeVar("DataT")


def generate_event_id() -> str:
    return f"evt_{generate_id().hex}"


class Event(Schema, Generic[DataT]):
    """The body of a webhook request."""

    id: str = Field(
        default_factory=generate_event_id,
        description="The same in every retry and redelivery.",
        examples=["evt_0195f3a27c4e7b10a5d2c8e41f6b9a03"],
    )
    type: str = Field(examples=["delivery.delivered"])
    timestamp: datetime = Field(description="When the change happened.")
    is_test: bool
    data: DataT


class DeliveryEvent(Event[DeliveryData]):
    pass


async def queue_delivery_events(
    uow: UnitOfWork, partner_id: UUID, changes: Sequence[DeliveryChange]
) -> None:
    """Write one message for each change and each endpoint that subscribes to its type."""
    now = uow.now()
    events = (
        DeliveryEvent(
            type=change.type, timestamp=now, is_test=change.delivery.is_test, data=change.after
        )
        for change in changes
    )
    rows = [
        {
            "id": event.id,
            "type": event.type,
            "is_test": event.is_test,
            "payload": event.model_dump_json(),
        }
        for event in events
    ]
    connection = await uow.session.connection()
    endpoint_ids = await connection.scalars(
        INSERT_MESSAGES,
        {"partner_id": partner_id, "now": now, "events": orjson.dumps(rows).decode()},
    )
    enqueue_send_job(uow, endpoint_ids)


def queue_test_event(uow: UnitOfWork, endpoint_id: UUID) -> str:
    """Write a message that reports no delivery, and return its event id."""
    now = uow.now()
    event = Event[dict[str, UUID]](
        type=TEST_EVENT_TYPE, timestamp=now, is_test=True, data={"endpointId": endpoint_id}
    )
    uow.session.add(
        WebhookMessage(
            endpoint_id=endpoint_id,
            event_id=event.id,
            event_type=event.type,
            payload=event.model_dump_json(),
            state=WebhookMessageState.PENDING,
            next_attempt_at=now,
            created_at=now,
        )
    )
    enqueue_send_job(uow, [endpoint_id])
    return event.id


def enqueue_send_job(uow: UnitOfWork, endpoint_ids: Iterable[UUID]) -> None:
    # Sorted arguments let the queue merge the wake-ups of consecutive writes.
    if arguments := sorted(map(str, endpoint_ids)):
        uow.enqueue_job(SEND_JOB, *arguments)
