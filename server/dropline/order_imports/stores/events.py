"""The inbox of store webhooks: each is stored first, and applied until that succeeds."""

import base64
import hashlib
import hmac
import re
from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

import structlog
from pydantic import ValidationError
from sqlalchemy import delete, select

from dropline.core.crypto import decrypt_text
from dropline.core.database import generate_id
from dropline.core.errors import NotFoundError
from dropline.core.runtime import Runtime, UnitOfWork
from dropline.order_imports.conversion import CONVERSION_FAILED_ISSUE
from dropline.order_imports.drafts import (
    OrderDraft,
    OrderIssue,
    ParsedOrder,
    ReviewReason,
    clean_text,
)
from dropline.order_imports.errors import InvalidSignatureError
from dropline.order_imports.locks import lock_order_imports
from dropline.order_imports.models import StoreConnection, StoreEvent, StorePlatform
from dropline.order_imports.stores.orders import apply_store_order
from dropline.order_imports.stores.payloads import StoreOrder
from dropline.order_imports.stores.platforms import ADAPTERS
from dropline.order_imports.stores.woocommerce import PING_BODY

MAX_FAILURE_COUNT = 3
RETRY_DELAY = timedelta(seconds=30)
RETENTION = timedelta(days=30)
MAX_EVENTS_PER_RUN = 1000

logger = structlog.get_logger()


def compute_signature(secret: str, body: bytes) -> str:
    return base64.b64encode(hmac.digest(secret.encode(), body, "sha256")).decode()


async def receive_webhook(
    uow: UnitOfWork, connection_id: UUID, headers: Mapping[str, str], body: bytes
) -> StoreEvent | None:
    """Verify and store a webhook. Return None for a ping or a topic that holds no order."""
    connection = await uow.session.get(StoreConnection, connection_id)
    if connection is None or connection.deleted_at:
        raise NotFoundError(f"Store connection {connection_id} does not exist")
    if connection.platform is StorePlatform.WOOCOMMERCE and PING_BODY.fullmatch(body):
        return None

    adapter = ADAPTERS[connection.platform]
    if not _is_signature_valid(uow, connection, headers.get(adapter.signature_header, ""), body):
        connection.rejected_at = uow.now()
        await uow.commit()
        raise InvalidSignatureError(f"{adapter.signature_header} does not match the body")
    connection.rejected_at = None

    topic = headers.get(adapter.topic_header)
    if topic and topic not in adapter.order_topics:
        return None
    host = re.sub(r"^https?://", "", clean_text(headers.get(adapter.host_header, ""))).rstrip("/")
    connection.store_host = connection.store_host or host or None
    connection.last_order_at = now = uow.now()
    event = StoreEvent(
        id=generate_id(), connection_id=connection.id, body=body, due_at=now, received_at=now
    )
    uow.session.add(event)
    return event


async def apply_event(runtime: Runtime, event_id: UUID) -> None:
    """Apply the event and mark it in one transaction, or else schedule another attempt."""
    try:
        async with runtime.begin() as uow:
            await _apply_event_once(uow, event_id)
    except Exception:
        logger.exception("store_event_failed", event_id=str(event_id))
        async with runtime.begin() as uow:
            event = await uow.session.get(StoreEvent, event_id, with_for_update=True)
            if event and event.due_at:
                event.failure_count += 1
                event.due_at = uow.now() + RETRY_DELAY


async def apply_due_events(runtime: Runtime) -> None:
    """Apply the events whose process failed or was killed."""
    async with runtime.begin() as uow:
        statement = (
            select(StoreEvent.id)
            .where(StoreEvent.due_at <= uow.now())
            .order_by(StoreEvent.due_at)
            .limit(MAX_EVENTS_PER_RUN)
        )
        event_ids = list(await uow.session.scalars(statement))
    for event_id in event_ids:
        await apply_event(runtime, event_id)


async def purge_applied_events(runtime: Runtime) -> None:
    async with runtime.begin() as uow:
        await uow.session.execute(
            delete(StoreEvent).where(
                StoreEvent.due_at.is_(None), StoreEvent.received_at < uow.now() - RETENTION
            )
        )


def _is_signature_valid(
    uow: UnitOfWork, connection: StoreConnection, signature: str, body: bytes
) -> bool:
    if connection.encrypted_secret is None:
        return False
    secret = decrypt_text(uow.settings, connection.encrypted_secret)
    return hmac.compare_digest(compute_signature(secret, body).encode(), signature.encode())


async def _apply_event_once(uow: UnitOfWork, event_id: UUID) -> None:
    statement = (
        select(StoreEvent)
        .where(StoreEvent.id == event_id, StoreEvent.due_at.is_not(None))
        .with_for_update(skip_locked=True)
    )
    event = await uow.session.scalar(statement)
    if event is None:
        return
    connection = await uow.session.get_one(StoreConnection, event.connection_id)
    await lock_order_imports(uow, connection.partner_id)
    await apply_store_order(uow, connection, _parse_event(connection, event))
    event.due_at = None


def _parse_event(connection: StoreConnection, event: StoreEvent) -> StoreOrder:
    """Turn what cannot be read or converted into an order that waits for a dispatcher."""
    try:
        order = ADAPTERS[connection.platform].parse_order(event.body)
    except ValidationError:
        message = "The shop sent a message that we can’t read. Look for the order in your shop."
        parsed = ParsedOrder(
            OrderDraft(), [OrderIssue(reason=ReviewReason.UNREADABLE, message=message)]
        )
        # A repeat of the same body is the same order.
        return StoreOrder(f"unreadable:{hashlib.sha256(event.body).hexdigest()}", None, parsed)
    if event.failure_count >= MAX_FAILURE_COUNT:
        order.parsed.issues.append(CONVERSION_FAILED_ISSUE)
    return order
