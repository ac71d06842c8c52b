from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from dropline.auth.dependencies import DeveloperManager
from dropline.core.dependencies import Uow
from dropline.core.pagination import PageQuery
from dropline.webhooks import endpoints, messages
from dropline.webhooks.models import WebhookEndpoint
from dropline.webhooks.schemas import (
    QueuedWebhookEvent,
    QueuedWebhookEvents,
    WebhookAttemptPage,
    WebhookAttemptQuery,
    WebhookCreate,
    WebhookDetail,
    WebhookPage,
    WebhookReplay,
    WebhookResponse,
    WebhookUpdate,
    WebhookWithSecret,
)

router = APIRouter(prefix="/webhooks", tags=["Webhooks"])


async def load_endpoint(uow: Uow, caller: DeveloperManager, endpoint_id: UUID) -> WebhookEndpoint:
    return await endpoints.get_endpoint(uow, caller, endpoint_id)


async def lock_endpoint(uow: Uow, caller: DeveloperManager, endpoint_id: UUID) -> WebhookEndpoint:
    return await endpoints.get_endpoint(uow, caller, endpoint_id, for_update=True)


Endpoint = Annotated[WebhookEndpoint, Depends(load_endpoint)]
LockedEndpoint = Annotated[WebhookEndpoint, Depends(lock_endpoint)]


@router.get("")
async def list_webhooks(
    uow: Uow, caller: DeveloperManager, query: Annotated[PageQuery, Query()]
) -> WebhookPage:
    return await endpoints.list_endpoints(uow, caller, query)


@router.post("", status_code=201)
async def create_webhook(
    uow: Uow, caller: DeveloperManager, body: WebhookCreate
) -> WebhookWithSecret:
    return await endpoints.create_endpoint(uow, caller, body)


@router.get("/{endpoint_id}")
async def get_webhook(uow: Uow, endpoint: Endpoint) -> WebhookDetail:
    return WebhookDetail(
        **dict(WebhookResponse.model_validate(endpoint)),
        replayable_count=await messages.count_replayable_messages(uow, endpoint),
    )


@router.patch("/{endpoint_id}")
async def update_webhook(
    uow: Uow, caller: DeveloperManager, endpoint: LockedEndpoint, body: WebhookUpdate
) -> WebhookResponse:
    await endpoints.update_endpoint(uow, caller, endpoint, body)
    return WebhookResponse.model_validate(endpoint)


@router.delete("/{endpoint_id}", status_code=204)
async def delete_webhook(uow: Uow, caller: DeveloperManager, endpoint: LockedEndpoint) -> None:
    await endpoints.delete_endpoint(uow, caller, endpoint)


@router.post("/{endpoint_id}/rotate-secret")
async def rotate_webhook_secret(
    uow: Uow, caller: DeveloperManager, endpoint: LockedEndpoint
) -> WebhookWithSecret:
    """For the next 24 hours, requests are signed with both the new and the previous secret."""
    return await endpoints.rotate_secret(uow, caller, endpoint)


@router.post("/{endpoint_id}/test", status_code=202)
async def send_webhook_test_event(
    uow: Uow, caller: DeveloperManager, endpoint: LockedEndpoint
) -> QueuedWebhookEvent:
    """Send one signed `webhook.test` event, which is not retried."""
    return QueuedWebhookEvent(event_id=await messages.send_test_event(uow, caller, endpoint))


@router.get("/{endpoint_id}/attempts")
async def list_webhook_attempts(
    uow: Uow, endpoint: Endpoint, query: Annotated[WebhookAttemptQuery, Query()]
) -> WebhookAttemptPage:
    return await messages.list_attempts(uow, endpoint, query)


@router.post("/{endpoint_id}/attempts/{attempt_id}/redeliver", status_code=202)
async def redeliver_webhook_attempt(
    uow: Uow, caller: DeveloperManager, endpoint: LockedEndpoint, attempt_id: UUID
) -> QueuedWebhookEvent:
    """Send the attempt's event again, with the same event id and a new signature."""
    event_id = await messages.redeliver_attempt(uow, caller, endpoint, attempt_id)
    return QueuedWebhookEvent(event_id=event_id)


@router.post("/{endpoint_id}/replay", status_code=202)
async def replay_webhook_events(
    uow: Uow, caller: DeveloperManager, endpoint: LockedEndpoint, body: WebhookReplay
) -> QueuedWebhookEvents:
    """Send every event from `since` on that failed, or arose while the endpoint was inactive."""
    event_count = await messages.replay_messages(uow, caller, endpoint, body.since)
    return QueuedWebhookEvents(event_count=event_count)
