from uuid import UUID

from sqlalchemy import func, select

from dropline.core.runtime import UnitOfWork


async def lock_order_imports(uow: UnitOfWork, partner_id: UUID) -> None:
    """Serialize the partner's order imports until the transaction ends.

    A row lock cannot guard an order that has no row yet, and a file and a webhook can bring the
    same order at once. This lock precedes every lock that a delivery write takes.
    """
    lock_key = func.hashtextextended(f"order_imports:{partner_id}", 0)
    await uow.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
