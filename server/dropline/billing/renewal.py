"""Rolls a subscription over into its next period."""

from uuid import UUID

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.billing.fees import claim_fees
from dropline.billing.invoices import issue_invoice
from dropline.billing.models import InvoiceLine, InvoiceLineKind, PlanId, Subscription
from dropline.billing.periods import get_period_end
from dropline.billing.plans import PLANS, apply_plan_limit
from dropline.billing.subscriptions import BILLING_ACTOR, lock_subscription
from dropline.core.database import generate_id
from dropline.core.runtime import UnitOfWork
from dropline.partners.models import Partner


async def lock_current_subscription(uow: UnitOfWork, partner_id: UUID) -> Subscription:
    """Lock the subscription and renew it for each period that has ended.

    Requests call this as well as the periodic job, so a late job delays no renewal.
    """
    subscription = await lock_subscription(uow, partner_id)
    while subscription.period_end <= uow.now():
        partner = await uow.session.get_one(Partner, partner_id)
        await _renew_subscription(uow, Caller(partner, BILLING_ACTOR), subscription)
    return subscription


async def get_current_subscription(uow: UnitOfWork, partner_id: UUID) -> Subscription:
    """Return the subscription, and take its lock only if it must be renewed first."""
    subscription = await uow.session.get(Subscription, partner_id)
    if subscription is None or subscription.period_end <= uow.now():
        return await lock_current_subscription(uow, partner_id)
    return subscription


async def switch_plan(
    uow: UnitOfWork, caller: Caller, subscription: Subscription, plan_id: PlanId
) -> None:
    event = AuditEvent(
        AuditCategory.ACCOUNT,
        "plan.changed",
        target_label=PLANS[plan_id].name,
        before={"plan": PLANS[subscription.plan_id].name},
        after={"plan": PLANS[plan_id].name},
    )
    subscription.plan_id, subscription.next_plan_id = plan_id, None
    apply_plan_limit(subscription)
    await record_audit_events(uow, caller, event)


async def _renew_subscription(uow: UnitOfWork, caller: Caller, subscription: Subscription) -> None:
    if subscription.next_plan_id:
        await switch_plan(uow, caller, subscription, subscription.next_plan_id)
    subscription.period_start = subscription.period_end
    subscription.period_end = get_period_end(subscription.anchor_at, subscription.period_start)
    subscription.used_deliveries = 0
    await uow.session.flush()

    plan = PLANS[subscription.plan_id]
    plan_line = InvoiceLine(
        kind=InvoiceLineKind.PLAN,
        description=f"{plan.name} plan",
        period_start=subscription.period_start,
        period_end=subscription.period_end,
        quantity=1,
        amount=plan.get_price(caller.partner.currency),
    )
    invoice_id = generate_id()
    fee_line = await claim_fees(uow, caller.partner.id, invoice_id)
    await issue_invoice(
        uow,
        caller,
        [plan_line, fee_line] if fee_line else [plan_line],
        invoice_id=invoice_id,
        renewed_period_start=subscription.period_start,
    )
