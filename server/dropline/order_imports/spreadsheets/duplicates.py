"""Finds the orders of a file that have been seen before."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from dropline.auth.caller import Caller
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import Delivery
from dropline.order_imports.drafts import OrderDraft, compute_fingerprint
from dropline.order_imports.models import OrderImport, OrderState
from dropline.order_imports.spreadsheets.files import (
    FileOrder,
)


@dataclass(frozen=True)
class KnownOrders:
    duplicate_fingerprints: set[str]
    # Orders of earlier files that still wait for review, and that a corrected file replaces.
    waiting_ids: dict[str, UUID]


async def find_known_orders(
    uow: UnitOfWork, caller: Caller, orders: Sequence[FileOrder]
) -> KnownOrders:
    """Look among the orders of earlier files and of stores, and among all deliveries."""
    known_orders = KnownOrders(set(), {})
    earlier_orders = select(
        OrderImport.id, OrderImport.fingerprint, OrderImport.state, OrderImport.connection_id
    ).where(
        OrderImport.partner_id == caller.partner.id,
        OrderImport.fingerprint.in_([order.fingerprint for order in orders]),
        ~OrderImport.is_test,
    )
    for order_id, fingerprint, state, connection_id in await uow.session.execute(earlier_orders):
        if state is OrderState.NEEDS_REVIEW and connection_id is None:
            known_orders.waiting_ids[fingerprint] = order_id
        else:
            known_orders.duplicate_fingerprints.add(fingerprint)

    deliveries = select(Delivery.reference, Delivery.customer_name).where(
        Delivery.partner_id == caller.partner.id,
        ~Delivery.is_test,
        Delivery.reference.in_({order.parsed.draft.reference for order in orders}),
    )
    known_orders.duplicate_fingerprints.update(
        compute_fingerprint(OrderDraft(reference=reference, customer_name=customer_name))
        for reference, customer_name in await uow.session.execute(deliveries)
    )
    return known_orders
