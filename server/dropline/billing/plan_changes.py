"""An upgrade applies at once and is prorated. A downgrade applies at renewal."""

from datetime import datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.billing.errors import SubscriptionPastDueError
from dropline.billing.invoices import issue_invoice
from dropline.billing.models import (
    InvoiceLine,
    InvoiceLineKind,
    PlanId,
    Subscription,
    SubscriptionStatus,
)
from dropline.billing.periods import count_days
from dropline.billing.plans import PLANS
from dropline.billing.renewal import lock_current_subscription, switch_plan
from dropline.core.database import generate_id
from dropline.core.runtime import UnitOfWork
from dropline.core.schemas import CENT


class PlanChange(StrEnum):
    NONE = "none"
    UPGRADE = "upgrade"
    DOWNGRADE = "downgrade"


def classify_plan_change(subscription: Subscription, plan_id: PlanId) -> PlanChange:
    if plan_id == subscription.plan_id:
        return PlanChange.NONE
    ranking = list(PLANS)
    is_higher = ranking.index(plan_id) > ranking.index(subscription.plan_id)
    return PlanChange.UPGRADE if is_higher else PlanChange.DOWNGRADE


async def change_plan(uow: UnitOfWork, caller: Caller, plan_id: PlanId) -> Subscription:
    """Choosing the current plan cancels a scheduled downgrade."""
    subscription = await lock_current_subscription(uow, caller.partner.id)
    match classify_plan_change(subscription, plan_id):
        case PlanChange.UPGRADE:
            await _upgrade_plan(uow, caller, subscription, plan_id)
        case PlanChange.DOWNGRADE:
            await _set_next_plan(uow, caller, subscription, plan_id)
        case PlanChange.NONE:
            await _set_next_plan(uow, caller, subscription, None)
    return subscription


def build_upgrade_lines(
    subscription: Subscription, plan_id: PlanId, *, currency: str, now: datetime
) -> list[InvoiceLine]:
    """Charge the new plan and credit the current one for the rest of the period, today included."""
    period_days = count_days(subscription.period_start, subscription.period_end)
    remaining_days = min(count_days(now, subscription.period_end), period_days)

    def build_line(kind: InvoiceLineKind, label: str, monthly_amount: Decimal) -> InvoiceLine:
        return InvoiceLine(
            kind=kind,
            description=f"{label}, {remaining_days} of {period_days} days",
            period_start=subscription.period_end - timedelta(days=remaining_days),
            period_end=subscription.period_end,
            quantity=1,
            amount=(monthly_amount * remaining_days / period_days).quantize(CENT, ROUND_HALF_UP),
        )

    old_plan, new_plan = PLANS[subscription.plan_id], PLANS[plan_id]
    old_price, new_price = old_plan.get_price(currency), new_plan.get_price(currency)
    return [
        build_line(InvoiceLineKind.PLAN, f"{new_plan.name} plan", new_price),
        build_line(InvoiceLineKind.PLAN_CREDIT, f"Unused {old_plan.name} plan", -old_price),
    ]


async def _upgrade_plan(
    uow: UnitOfWork, caller: Caller, subscription: Subscription, plan_id: PlanId
) -> None:
    if subscription.status == SubscriptionStatus.PAST_DUE:
        raise SubscriptionPastDueError(
            f"The subscription is past_due; pay the overdue invoices before changing to {plan_id}"
        )
    currency = caller.partner.currency
    lines = build_upgrade_lines(subscription, plan_id, currency=currency, now=uow.now())
    await switch_plan(uow, caller, subscription, plan_id)
    await issue_invoice(uow, caller, lines, invoice_id=generate_id())


async def _set_next_plan(
    uow: UnitOfWork, caller: Caller, subscription: Subscription, plan_id: PlanId | None
) -> None:
    if plan_id == subscription.next_plan_id:
        return
    previous_plan = PLANS[subscription.next_plan_id or subscription.plan_id]
    next_plan = PLANS[plan_id or subscription.plan_id]
    subscription.next_plan_id = plan_id
    event = AuditEvent(
        AuditCategory.ACCOUNT,
        "plan.downgrade_scheduled" if plan_id else "plan.downgrade_cancelled",
        target_label=(next_plan if plan_id else previous_plan).name,
        before={"planAtRenewal": previous_plan.name},
        after={"planAtRenewal": next_plan.name},
    )
    await record_audit_events(uow, caller, event)
