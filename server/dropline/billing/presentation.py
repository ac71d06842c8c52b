from dataclasses import asdict
from decimal import Decimal

from dropline.billing.fees import sum_uninvoiced_fees
from dropline.billing.invoices import sum_lines
from dropline.billing.links import HostedPage, create_page_url
from dropline.billing.models import Invoice, PlanId, Subscription
from dropline.billing.plan_changes import PlanChange, build_upgrade_lines, classify_plan_change
from dropline.billing.plans import PLANS, get_effective_plan
from dropline.billing.schemas import (
    InvoiceLineResponse,
    InvoiceResponse,
    PlanOption,
    PlanResponse,
    SubscriptionResponse,
)
from dropline.billing.usage import count_active_keys, count_webhook_endpoints
from dropline.core.runtime import UnitOfWork
from dropline.partners.models import Partner


async def build_subscription_response(
    uow: UnitOfWork, partner: Partner, subscription: Subscription
) -> SubscriptionResponse:
    fees = await sum_uninvoiced_fees(uow, partner.id)
    limits, next_plan_id = get_effective_plan(subscription), subscription.next_plan_id
    return SubscriptionResponse(
        plan_id=subscription.plan_id,
        plan=to_plan_response(subscription.plan_id, partner.currency),
        next_plan=to_plan_response(next_plan_id, partner.currency) if next_plan_id else None,
        status=subscription.status,
        currency=partner.currency,
        period_start=subscription.period_start,
        period_end=subscription.period_end,
        used_deliveries=subscription.used_deliveries,
        used_api_keys=await count_active_keys(uow, partner.id),
        used_webhooks=await count_webhook_endpoints(uow, partner.id),
        monthly_delivery_limit=subscription.monthly_delivery_limit,
        api_key_limit=limits.api_key_limit,
        webhook_limit=limits.webhook_limit,
        uninvoiced_delivery_count=fees.delivery_count,
        uninvoiced_fees=fees.amount,
    )


def to_plan_response(plan_id: PlanId, currency: str) -> PlanResponse:
    plan = PLANS[plan_id]
    return PlanResponse(**asdict(plan), price=plan.get_price(currency))


def to_plan_option(
    uow: UnitOfWork, subscription: Subscription, plan_id: PlanId, currency: str
) -> PlanOption:
    change = classify_plan_change(subscription, plan_id)
    amount_due_now = Decimal(0)
    if change == PlanChange.UPGRADE:
        lines = build_upgrade_lines(subscription, plan_id, currency=currency, now=uow.now())
        amount_due_now = sum_lines(lines)
    return PlanOption(
        **dict(to_plan_response(plan_id, currency)), change=change, amount_due_now=amount_due_now
    )


def to_invoice_response(uow: UnitOfWork, invoice: Invoice) -> InvoiceResponse:
    return InvoiceResponse(
        id=invoice.id,
        number=invoice.number,
        amount=invoice.amount,
        currency=invoice.currency,
        status=invoice.status,
        is_overdue=invoice.is_overdue(uow.now()),
        issued_at=invoice.issued_at,
        due_at=invoice.due_at,
        lines=[InvoiceLineResponse.model_validate(line) for line in invoice.lines],
        hosted_url=create_page_url(uow, HostedPage.INVOICE, invoice.id),
    )
