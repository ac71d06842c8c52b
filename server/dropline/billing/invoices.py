"""Issues and reads invoices. Whoever issues one holds the subscription's lock."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.billing.alerts import build_issued_alert
from dropline.billing.errors import NothingToInvoiceError
from dropline.billing.fees import claim_fees
from dropline.billing.models import PAYMENT_TERM, Invoice, InvoiceLine, InvoiceStatus
from dropline.billing.subscriptions import lock_subscription
from dropline.core.database import generate_id
from dropline.core.errors import NotFoundError
from dropline.core.runtime import UnitOfWork
from dropline.notifications.service import notify_members


async def issue_invoice(
    uow: UnitOfWork,
    caller: Caller,
    lines: Sequence[InvoiceLine],
    *,
    invoice_id: UUID,
    renewed_period_start: datetime | None = None,
) -> Invoice | None:
    """Store the invoice and alert the owners. Return None if `lines` add up to zero."""
    amount = sum_lines(lines)
    if amount == 0:
        return None
    billed_lines = [line for line in lines if line.amount != 0]
    for position, line in enumerate(billed_lines):
        line.position = position
    partner, now = caller.partner, uow.now()
    invoice = Invoice(
        id=invoice_id,
        partner_id=partner.id,
        renewed_period_start=renewed_period_start,
        partner_name=partner.name,
        currency=partner.currency,
        amount=amount,
        status=InvoiceStatus.OPEN,
        issued_at=now,
        due_at=now + PAYMENT_TERM,
        lines=billed_lines,
    )
    uow.session.add(invoice)
    await uow.session.flush()

    fields = {"amount": f"{amount:.2f}", "dueAt": invoice.due_at.isoformat()}
    event = AuditEvent(
        AuditCategory.ACCOUNT, "invoice.issued", invoice.id, invoice.number, after=fields
    )
    await record_audit_events(uow, caller, event)
    await notify_members(uow, partner, build_issued_alert(partner, invoice))
    return invoice


async def issue_fee_invoice(uow: UnitOfWork, caller: Caller) -> Invoice:
    """Invoice the delivery fees ahead of the renewal, as a business must before its deletion."""
    await lock_subscription(uow, caller.partner.id)
    invoice_id = generate_id()
    fee_line = await claim_fees(uow, caller.partner.id, invoice_id)
    lines = [fee_line] if fee_line else []
    invoice = await issue_invoice(uow, caller, lines, invoice_id=invoice_id)
    if invoice is None:
        raise NothingToInvoiceError("No delivery has an uninvoiced feeFinal")
    return invoice


async def get_invoice(uow: UnitOfWork, caller: Caller, invoice_id: UUID) -> Invoice:
    invoice = await uow.session.get(Invoice, invoice_id)
    if invoice is None or invoice.partner_id != caller.partner.id:
        raise NotFoundError(f"No invoice has the id {invoice_id}")
    return invoice


async def list_open_invoices(uow: UnitOfWork, partner_id: UUID) -> list[Invoice]:
    """Return them oldest first."""
    statement = (
        select(Invoice)
        .where(Invoice.partner_id == partner_id, Invoice.status == InvoiceStatus.OPEN)
        .order_by(Invoice.serial_number)
    )
    return list(await uow.session.scalars(statement))


def sum_lines(lines: Sequence[InvoiceLine]) -> Decimal:
    return sum((line.amount for line in lines), Decimal(0))
