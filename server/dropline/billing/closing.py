from dropline.billing.errors import UninvoicedFeesError, UnpaidInvoicesError
from dropline.billing.fees import sum_uninvoiced_fees
from dropline.billing.invoices import list_open_invoices
from dropline.billing.subscriptions import lock_subscription
from dropline.core.runtime import UnitOfWork
from dropline.partners.models import Partner


async def check_account_is_settled(uow: UnitOfWork, partner: Partner) -> None:
    """Raise if the partner owes money. The lock keeps a renewal from issuing an invoice next."""
    await lock_subscription(uow, partner.id)
    fees = await sum_uninvoiced_fees(uow, partner.id)
    if fees.delivery_count:
        raise UninvoicedFeesError(
            f"Delivery fees of {fees.amount} {partner.currency} are not invoiced; "
            "call POST /billing/invoices and pay that invoice"
        )
    if open_invoices := await list_open_invoices(uow, partner.id):
        numbers = ", ".join(invoice.number for invoice in open_invoices)
        raise UnpaidInvoicesError(f"These invoices are open and must be paid first: {numbers}")
