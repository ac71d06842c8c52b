"""Platform delivery fees, which are billed in arrears."""

from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select, update

from dropline.billing.models import InvoiceLine, InvoiceLineKind
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import HAS_UNINVOICED_FEE, Delivery


class FeeTotal(NamedTuple):
    delivery_count: int
    amount: Decimal


async def sum_uninvoiced_fees(uow: UnitOfWork, partner_id: UUID) -> FeeTotal:
    statement = select(func.count(), func.coalesce(func.sum(Delivery.fee_final), 0)).where(
        Delivery.partner_id == partner_id, HAS_UNINVOICED_FEE
    )
    return FeeTotal._make((await uow.session.execute(statement)).one())


async def claim_fees(uow: UnitOfWork, partner_id: UUID, invoice_id: UUID) -> InvoiceLine | None:
    """Record `invoice_id` on each delivery with an uninvoiced fee, and return their line."""
    # Deliveries precede the subscription in the lock order, so waiting for one could deadlock.
    # A skipped delivery goes on the next invoice.
    uninvoiced_ids = (
        select(Delivery.id)
        .where(Delivery.partner_id == partner_id, HAS_UNINVOICED_FEE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    claimed = (
        update(Delivery)
        .where(Delivery.id.in_(uninvoiced_ids))
        .values(invoice_id=invoice_id)
        .returning(Delivery.fee_final, Delivery.completed_at)
        .cte()
    )
    statement = select(
        func.count().label("quantity"),
        func.sum(claimed.c.fee_final).label("amount"),
        func.min(claimed.c.completed_at).label("period_start"),
        func.max(claimed.c.completed_at).label("period_end"),
    )
    totals = (await uow.session.execute(statement)).one()
    if totals.quantity == 0:
        return None
    return InvoiceLine(
        kind=InvoiceLineKind.DELIVERY_FEES, description="Platform deliveries", **totals._asdict()
    )
