from uuid import UUID

from sqlalchemy import exists, func, select

from dropline.audit.models import AuditEntry
from dropline.audit.schemas import AuditQuery
from dropline.auth.caller import Caller
from dropline.auth.permissions import Permission
from dropline.core.errors import ForbiddenError, NotFoundError
from dropline.core.local_days import match_local_days
from dropline.core.pagination import fetch_page
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import Delivery


async def fetch_audit_page(
    uow: UnitOfWork, caller: Caller, query: AuditQuery
) -> tuple[list[AuditEntry], str | None]:
    if Permission.READ_AUDIT not in caller.permissions:
        await _require_delivery_target(uow, caller, query.target_id)

    statement = select(AuditEntry).where(
        AuditEntry.partner_id == caller.partner.id,
        match_local_days(AuditEntry.at, query.from_date, query.to_date, caller.partner.time_zone),
    )
    if query.category:
        statement = statement.where(AuditEntry.category == query.category)
    if query.actor:
        statement = statement.where(AuditEntry.actor == query.actor)
    if query.target_id:
        statement = statement.where(AuditEntry.target_id == query.target_id)
    return await fetch_page(
        uow.session, statement, query, order_by=[AuditEntry.at, AuditEntry.id], descending=True
    )


async def fetch_actors(uow: UnitOfWork, partner_id: UUID) -> list[str]:
    """Step through the index from one actor to the next, where DISTINCT would read every entry."""
    first_actor = select(func.min(AuditEntry.actor).label("actor")).where(
        AuditEntry.partner_id == partner_id
    )
    actors = first_actor.cte("actors", recursive=True)
    next_actor = first_actor.where(AuditEntry.actor > actors.c.actor).correlate(actors)
    actors = actors.union_all(
        select(next_actor.scalar_subquery()).where(actors.c.actor.is_not(None))
    )
    return list(
        await uow.session.scalars(select(actors.c.actor).where(actors.c.actor.is_not(None)))
    )


async def _require_delivery_target(uow: UnitOfWork, caller: Caller, target_id: UUID | None) -> None:
    if target_id is None:
        raise ForbiddenError(
            f"Without the permission {Permission.READ_AUDIT}, targetId must name a delivery"
        )
    is_delivery = exists().where(Delivery.id == target_id, Delivery.partner_id == caller.partner.id)
    if not await uow.session.scalar(select(is_delivery)):
        raise NotFoundError(f"Delivery {target_id} does not exist")
