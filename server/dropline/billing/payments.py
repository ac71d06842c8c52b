"""What follows when an invoice is paid, voided or left unpaid."""

from uuid import UUID

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.billing.alerts import build_overdue_alert, build_past_due_alert
from dropline.billing.errors import InvoiceClosedError
from dropline.billing.invoices import list_open_invoices
from dropline.billing.models import Invoice, InvoiceStatus, Subscription, SubscriptionStatus
from dropline.billing.plans import apply_plan_limit
from dropline.billing.subscriptions import BILLING_ACTOR, lock_subscription
from dropline.core.runtime import UnitOfWork
from dropline.notifications.service import notify_members
from dropline.partners.models import Partner


async def close_invoice(uow: UnitOfWork, invoice: Invoice, status: InvoiceStatus) -> None:
    """Mark an open invoice paid or void. The fees on a void invoice are not billed again."""
    subscription = await lock_subscription(uow, invoice.partner_id)
    await uow.session.refresh(invoice)
    if invoice.status == status:
        return
    if invoice.status != InvoiceStatus.OPEN:
        raise InvoiceClosedError(
            f"Invoice {invoice.number} is {invoice.status} and cannot become {status}"
        )
    invoice.status, invoice.closed_at = status, uow.now()

    caller = Caller(await uow.session.get_one(Partner, invoice.partner_id), BILLING_ACTOR)
    event = AuditEvent(
        AuditCategory.ACCOUNT,
        "invoice.paid" if status == InvoiceStatus.PAID else "invoice.voided",
        invoice.id,
        invoice.number,
        before={"status": InvoiceStatus.OPEN},
        after={"status": status},
    )
    await record_audit_events(uow, caller, event)
    await _update_subscription_status(uow, caller, subscription)


async def process_overdue_invoices(uow: UnitOfWork, partner_id: UUID) -> None:
    subscription = await lock_subscription(uow, partner_id)
    partner = await uow.session.get_one(Partner, partner_id)
    for invoice in await list_open_invoices(uow, partner_id):
        if invoice.is_overdue(uow.now()) and invoice.overdue_alerted_at is None:
            invoice.overdue_alerted_at = uow.now()
            await notify_members(uow, partner, build_overdue_alert(partner, invoice))
    await _update_subscription_status(uow, Caller(partner, BILLING_ACTOR), subscription)


async def _update_subscription_status(
    uow: UnitOfWork, caller: Caller, subscription: Subscription
) -> None:
    open_invoices = await list_open_invoices(uow, subscription.partner_id)
    is_past_due = any(invoice.past_due_at <= uow.now() for invoice in open_invoices)
    status = SubscriptionStatus.PAST_DUE if is_past_due else SubscriptionStatus.ACTIVE
    if status == subscription.status:
        return
    event = AuditEvent(
        AuditCategory.ACCOUNT,
        "subscription.restricted" if is_past_due else "subscription.restored",
        before={"status": subscription.status},
        after={"status": status},
    )
    subscription.status = status
    apply_plan_limit(subscription)
    await record_audit_events(uow, caller, event)
    if is_past_due:
        await notify_members(uow, caller.partner, build_past_due_alert(open_invoices[0]))
