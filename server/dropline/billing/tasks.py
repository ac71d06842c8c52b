from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import Select, and_, or_, select

from dropline.billing.models import (
    GRACE_PERIOD,
    Invoice,
    InvoiceStatus,
    Subscription,
    SubscriptionStatus,
)
from dropline.billing.payments import process_overdue_invoices
from dropline.billing.renewal import lock_current_subscription
from dropline.core.runtime import Job, Runtime, UnitOfWork

logger = structlog.get_logger()


async def renew_subscriptions(runtime: Runtime) -> None:
    partner_ids = select(Subscription.partner_id).where(
        Subscription.period_end <= runtime.clock.now()
    )
    await _process_partners(runtime, partner_ids, lock_current_subscription)


async def check_overdue_invoices(runtime: Runtime) -> None:
    now = runtime.clock.now()
    needs_alert = and_(Invoice.due_at <= now, Invoice.overdue_alerted_at.is_(None))
    needs_restriction = and_(
        Invoice.due_at <= now - GRACE_PERIOD, Subscription.status != SubscriptionStatus.PAST_DUE
    )
    partner_ids = (
        select(Invoice.partner_id)
        .join(Subscription, Subscription.partner_id == Invoice.partner_id)
        .where(Invoice.status == InvoiceStatus.OPEN, or_(needs_alert, needs_restriction))
        .distinct()
    )
    await _process_partners(runtime, partner_ids, process_overdue_invoices)


async def _process_partners(
    runtime: Runtime,
    statement: Select[UUID],
    operation: Callable[[UnitOfWork, UUID], Awaitable[object]],
) -> None:
    """Use a transaction for each partner, so that one failure does not stop the others."""
    async with runtime.begin() as uow:
        partner_ids = list(await uow.session.scalars(statement))
    for partner_id in partner_ids:
        try:
            async with runtime.begin() as uow:
                await operation(uow, partner_id)
        except Exception:
            logger.exception("billing_job_failed", partner_id=str(partner_id))


JOBS = [
    Job("billing.renew_subscriptions", renew_subscriptions, timedelta(minutes=1)),
    Job("billing.check_overdue_invoices", check_overdue_invoices, timedelta(minutes=15)),
]
