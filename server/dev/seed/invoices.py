from datetime import timedelta

from dev.seed.business import Demo
from dropline.billing.invoices import list_open_invoices
from dropline.billing.models import InvoiceStatus
from dropline.billing.payments import close_invoice

PAYMENT_DELAY = timedelta(days=3)


async def pay_past_invoices(demo: Demo) -> None:
    """Pay the invoices that the history's renewals issued, except the latest."""
    async with demo.runtime.begin() as uow:
        *past_invoices, _latest = await list_open_invoices(uow, demo.partner.id)
        for invoice in past_invoices:
            demo.clock.current_time = invoice.issued_at + PAYMENT_DELAY
            await close_invoice(uow, invoice, InvoiceStatus.PAID)
    demo.clock.current_time = demo.now
