"""The alerts that owners get about their quota and invoices."""

from dropline.billing.formatting import format_amount, format_local_date
from dropline.billing.models import Invoice, PlanId, Subscription
from dropline.billing.plans import PLANS
from dropline.notifications.models import AlertKind
from dropline.notifications.service import Alert
from dropline.partners.models import Partner


def build_usage_alert(partner: Partner, subscription: Subscription) -> Alert:
    used_count, limit = subscription.used_deliveries, subscription.monthly_delivery_limit
    renewal_date = format_local_date(subscription.period_end, partner.time_zone)
    if used_count >= limit:
        kind, title = AlertKind.DELIVERY_LIMIT_REACHED, "Monthly delivery limit reached"
        body = (
            f"You’ve used all {limit:,} deliveries. New ones are refused until you upgrade or "
            f"your plan renews on {renewal_date}. Active deliveries carry on."
        )
    else:
        kind, title = AlertKind.DELIVERY_LIMIT_NEAR, "You’re close to your delivery limit"
        body = (
            f"You’ve used {used_count:,} of {limit:,} deliveries, and your plan renews on "
            f"{renewal_date}. Upgrade to keep taking orders."
        )
    dedupe_key = f"{kind}:{subscription.period_start.isoformat()}:{limit}"
    return Alert(kind, title, body, dedupe_key=dedupe_key)


def build_issued_alert(partner: Partner, invoice: Invoice) -> Alert:
    return Alert(
        AlertKind.INVOICE_ISSUED,
        f"Invoice {invoice.number} is ready",
        f"Please pay {format_amount(invoice.amount, invoice.currency)} by bank transfer by "
        f"{format_local_date(invoice.due_at, partner.time_zone)}.",
        subject_id=invoice.id,
    )


def build_overdue_alert(partner: Partner, invoice: Invoice) -> Alert:
    return Alert(
        AlertKind.INVOICE_OVERDUE,
        f"Invoice {invoice.number} is overdue",
        f"{format_amount(invoice.amount, invoice.currency)} was due on "
        f"{format_local_date(invoice.due_at, partner.time_zone)}. Pay it by "
        f"{format_local_date(invoice.past_due_at, partner.time_zone)} to keep your plan’s limits.",
        subject_id=invoice.id,
    )


def build_past_due_alert(invoice: Invoice) -> Alert:
    return Alert(
        AlertKind.INVOICE_OVERDUE,
        "Your account is past due",
        f"Invoice {invoice.number} is still unpaid, so you’re limited to "
        f"{PLANS[PlanId.FREE].monthly_delivery_limit} deliveries a month until your payment "
        "arrives. Active deliveries carry on.",
        subject_id=invoice.id,
    )
