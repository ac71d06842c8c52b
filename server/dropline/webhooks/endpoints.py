"""Creates, changes and deletes webhook endpoints."""

from datetime import timedelta
from urllib.parse import urlsplit
from uuid import UUID

from pydantic import AnyHttpUrl
from sqlalchemy import Select, select, update

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.billing.errors import WebhookLimitError
from dropline.billing.models import Subscription
from dropline.billing.plans import get_effective_plan
from dropline.billing.subscriptions import lock_subscription
from dropline.billing.usage import count_webhook_endpoints
from dropline.core.crypto import encrypt_text
from dropline.core.database import JsonObject, generate_id
from dropline.core.destinations import ForbiddenDestinationError
from dropline.core.errors import NotFoundError
from dropline.core.pagination import PageQuery, fetch_page
from dropline.core.runtime import UnitOfWork
from dropline.webhooks.errors import WebhookUrlError
from dropline.webhooks.models import WebhookEndpoint, WebhookMessage, WebhookMessageState
from dropline.webhooks.schemas import (
    WebhookCreate,
    WebhookPage,
    WebhookResponse,
    WebhookUpdate,
    WebhookWithSecret,
)
from dropline.webhooks.signing import generate_secret

ROTATION_OVERLAP = timedelta(hours=24)


async def list_endpoints(uow: UnitOfWork, caller: Caller, query: PageQuery) -> WebhookPage:
    endpoints, next_cursor = await fetch_page(
        uow.session,
        _select_endpoints(caller),
        query,
        order_by=[WebhookEndpoint.created_at, WebhookEndpoint.id],
    )
    subscription = await uow.session.get_one(Subscription, caller.partner.id)
    return WebhookPage(
        items=[WebhookResponse.model_validate(endpoint) for endpoint in endpoints],
        next_cursor=next_cursor,
        endpoint_count=await count_webhook_endpoints(uow, caller.partner.id),
        endpoint_limit=get_effective_plan(subscription).webhook_limit,
    )


async def get_endpoint(
    uow: UnitOfWork, caller: Caller, endpoint_id: UUID, *, for_update: bool = False
) -> WebhookEndpoint:
    statement = _select_endpoints(caller).where(WebhookEndpoint.id == endpoint_id)
    endpoint = await uow.session.scalar(
        statement.with_for_update(key_share=True) if for_update else statement
    )
    if endpoint is None:
        raise NotFoundError(f"Webhook endpoint {endpoint_id} does not exist")
    return endpoint


async def create_endpoint(
    uow: UnitOfWork, caller: Caller, body: WebhookCreate
) -> WebhookWithSecret:
    url = _validate_url(uow, body.url)
    plan = get_effective_plan(await lock_subscription(uow, caller.partner.id))
    if await count_webhook_endpoints(uow, caller.partner.id) >= plan.webhook_limit:
        raise WebhookLimitError(
            f"The webhook endpoint limit of the {plan.name} plan is {plan.webhook_limit}"
        )

    secret = generate_secret()
    endpoint = WebhookEndpoint(
        id=generate_id(),
        partner_id=caller.partner.id,
        url=url,
        events=list(body.events),
        include_test_events=body.include_test_events,
        active=body.active,
        encrypted_secret=encrypt_text(uow.settings, secret),
        created_at=uow.now(),
    )
    uow.session.add(endpoint)
    await audit_endpoint(uow, caller, "created", endpoint, after=_get_audit_fields(endpoint))
    return _add_secret(endpoint, secret)


async def update_endpoint(
    uow: UnitOfWork, caller: Caller, endpoint: WebhookEndpoint, body: WebhookUpdate
) -> None:
    previous_url, before = endpoint.url, _get_audit_fields(endpoint)
    if body.url is not None:
        endpoint.url = _validate_url(uow, body.url)
    if body.events is not None:
        endpoint.events = list(body.events)
    if body.include_test_events is not None:
        endpoint.include_test_events = body.include_test_events
    if body.active is False:
        await deactivate_endpoint(uow, endpoint)
    elif body.active and not endpoint.active:
        endpoint.active, endpoint.failing_since, endpoint.disabled_at = True, None, None

    after = _get_audit_fields(endpoint)
    if after != before or endpoint.url != previous_url:
        await audit_endpoint(uow, caller, "updated", endpoint, before=before, after=after)


async def delete_endpoint(uow: UnitOfWork, caller: Caller, endpoint: WebhookEndpoint) -> None:
    await audit_endpoint(uow, caller, "deleted", endpoint, before=_get_audit_fields(endpoint))
    await deactivate_endpoint(uow, endpoint)
    endpoint.deleted_at = uow.now()


async def rotate_secret(
    uow: UnitOfWork, caller: Caller, endpoint: WebhookEndpoint
) -> WebhookWithSecret:
    secret = generate_secret()
    endpoint.encrypted_previous_secret = endpoint.encrypted_secret
    endpoint.previous_secret_expires_at = uow.now() + ROTATION_OVERLAP
    endpoint.encrypted_secret = encrypt_text(uow.settings, secret)
    await audit_endpoint(uow, caller, "secret_rotated", endpoint)
    return _add_secret(endpoint, secret)


async def deactivate_endpoint(uow: UnitOfWork, endpoint: WebhookEndpoint) -> None:
    """Stop sending. The pending messages are kept for a replay."""
    endpoint.active = False
    await uow.session.execute(
        update(WebhookMessage)
        .where(
            WebhookMessage.endpoint_id == endpoint.id, WebhookMessage.next_attempt_at.is_not(None)
        )
        .values(state=WebhookMessageState.MISSED, next_attempt_at=None)
    )


async def audit_endpoint(
    uow: UnitOfWork,
    caller: Caller,
    verb: str,
    endpoint: WebhookEndpoint,
    *,
    before: JsonObject | None = None,
    after: JsonObject | None = None,
) -> None:
    event = AuditEvent(
        AuditCategory.INTEGRATION, f"webhook.{verb}", endpoint.id, get_host(endpoint), before, after
    )
    await record_audit_events(uow, caller, event)


def get_host(endpoint: WebhookEndpoint) -> str:
    return urlsplit(endpoint.url).netloc


def _select_endpoints(caller: Caller) -> Select[WebhookEndpoint]:
    return select(WebhookEndpoint).where(
        WebhookEndpoint.partner_id == caller.partner.id, WebhookEndpoint.deleted_at.is_(None)
    )


def _validate_url(uow: UnitOfWork, url: AnyHttpUrl) -> str:
    if url.username or url.password:
        raise WebhookUrlError("url must not hold a user name or password", field="url")
    try:
        uow.runtime.destination_policy.check_url(str(url))
    except ForbiddenDestinationError as error:
        raise WebhookUrlError(str(error), field="url") from error
    return str(url)


def _get_audit_fields(endpoint: WebhookEndpoint) -> JsonObject:
    return {
        # The query can hold a token.
        "url": endpoint.url.partition("?")[0],
        "events": endpoint.events,
        "includeTestEvents": endpoint.include_test_events,
        "active": endpoint.active,
    }


def _add_secret(endpoint: WebhookEndpoint, secret: str) -> WebhookWithSecret:
    return WebhookWithSecret(**dict(WebhookResponse.model_validate(endpoint)), secret=secret)
