"""Counts what a plan limits besides deliveries."""

from uuid import UUID

from sqlalchemy import func, select

from dropline.api_keys.models import ApiKey, ApiKeyStatus
from dropline.core.runtime import UnitOfWork
from dropline.webhooks.models import WebhookEndpoint


async def count_active_keys(uow: UnitOfWork, partner_id: UUID) -> int:
    statement = select(func.count()).where(
        ApiKey.partner_id == partner_id, ApiKey.status == ApiKeyStatus.ACTIVE
    )
    return (await uow.session.execute(statement)).scalar_one()


async def count_webhook_endpoints(uow: UnitOfWork, partner_id: UUID) -> int:
    statement = select(func.count()).where(
        WebhookEndpoint.partner_id == partner_id, WebhookEndpoint.deleted_at.is_(None)
    )
    return (await uow.session.execute(statement)).scalar_one()
